import { changeDevices } from "@/services/ledger/batch";
import { givingDefaultLife } from "@/services/ledger/valueBatches";
import {
	add,
	contentsOf,
	memoryLedger,
	undoable,
} from "@/tests/support/ledgers";

const BOUGHT = { purchasePrice: 100, purchaseDate: "2022-01-10" };
const column = (ledger, key) =>
	ledger.store.list("devices").map((it) => it[key]);
const changeAll = (ledger, change) =>
	changeDevices(ledger, column(ledger, "id"), change);

test("only a device that lacks nothing else gets its kind's life, and Undo takes it back", () => {
	const ledger = memoryLedger();
	add(ledger, "PC", BOUGHT);
	add(ledger, "Switch", { ...BOUGHT, type: "Network" });
	add(ledger, "Has one", { ...BOUGHT, usefulLifeYears: 2 });
	add(ledger, "No price", { ...BOUGHT, purchasePrice: null });
	const before = contentsOf(ledger);
	const undo = undoable(ledger, () =>
		changeAll(ledger, givingDefaultLife(ledger)),
	);
	expect(column(ledger, "usefulLifeYears")).toEqual([4, 10, 2, null]);
	undo();
	expect(contentsOf(ledger)).toEqual(before);
});
