// Run as a process of its own, because jest cannot change the time zone. Reads cases, and prints what the app makes of them.
import { readFileSync } from "node:fs";
import { formatDay, localDay } from "@/domain/days";
import { draftOf, parseDraft } from "@/domain/device/draft";
import { depreciationOn } from "@/domain/value/depreciation";
import {
	lastFinishedYearEnd,
	yearEndingWith,
} from "@/domain/value/financialYear";
import { rowsOfYear, yearEndFigures } from "@/domain/value/yearEnd";
import { editDevice } from "@/services/ledger/devices";
import { add, DOLLARS, memoryLedger } from "@/tests/support/ledgers";

const { cases, devices, years } = JSON.parse(readFileSync(0, "utf8"));

const results = cases.map(({ price, life, purchaseDate, today }) => {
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
});

const owner = memoryLedger();
for (const device of devices) {
	const status = device.discardedOn ? "Discarded" : "InOperation";
	add(owner, device.name, { ...device, status });
}

/** As Year opens a second after the year has ended. */
function yearThatEnds(yearEnds: string) {
	const now = new Date(Date.parse(`${yearEnds}T23:59:59`) + 2000);
	const year = yearEndingWith(
		lastFinishedYearEnd(localDay(now), Number(yearEnds.slice(5, 7))),
	);
	const { all } = yearEndFigures(
		rowsOfYear(owner.store.list("devices"), year),
		year,
	);
	return { yearEnds: year.lastDay, ...all };
}

console.log(
	JSON.stringify({
		offset: new Date(2027, 0, 6).getTimezoneOffset(),
		results,
		years: years.map(({ yearEnds }) => yearThatEnds(yearEnds)),
	}),
);
