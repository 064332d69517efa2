// Run as a process of its own, because jest cannot change the time zone. Reads cases, and prints what the app makes of them.
import { readFileSync } from "node:fs";
import { formatDay, localDay } from "@/domain/days";
import { depreciationOn } from "@/domain/depreciation";
import { draftOf, parseDraft } from "@/domain/draft";
import { editDevice } from "@/services/ledger/devices";
import { add, DOLLARS, memoryLedger } from "@/tests/support/ledgers";

const results = JSON.parse(readFileSync(0, "utf8")).map(
	({ price, life, purchaseDate, today }) => {
		const ledger = memoryLedger();
		let device = add(ledger, "A", {
			purchasePrice: price,
			usefulLifeYears: life,
			purchaseDate,
		});
		for (let save = 0; save < 3; save++) {
			device = editDevice(
				ledger,
				device.id,
				parseDraft(draftOf(device, DOLLARS), DOLLARS).input,
			);
		}
		return {
			shownDate: formatDay(device.purchaseDate),
			figures: ["00:00:01", "23:59:59"].map((time) =>
				depreciationOn(device, localDay(new Date(`${today}T${time}`))),
			),
		};
	},
);
console.log(
	JSON.stringify({ offset: new Date(2027, 0, 6).getTimezoneOffset(), results }),
);
