// Run as a process of its own, because jest cannot change the time zone. Prints how many the list
// shows as overdue a millisecond before a moment, and at it.
import { listingOf } from "@/services/ledger/listing";
import { add, memoryLedger } from "@/tests/support/ledgers";

const [dueBack, moment] = process.argv.slice(2);
const ledger = memoryLedger();
add(ledger, "Laptop", { user: "Kim", dueBack });
const filter = { query: "", overdue: "yes" };

const counts = [-1, 0].map((ms) => {
	ledger.now = () => new Date(Date.parse(moment) + ms);
	return listingOf(ledger, filter).rows.length;
});
console.log(JSON.stringify(counts));
