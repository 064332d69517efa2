import sumBy from "lodash/sumBy";
import { ledger } from "@/config/ledger";
import { type Day, formatDay, formatMonth } from "@/domain/days";
import { type Currency, type Money, signed } from "@/domain/money/money";
import { lastMonthOfLifeOf } from "@/domain/value/depreciation";
import {
	describeGain,
	describeMissing,
	gainOn,
	lacksOnlyLife,
	writeOffOf,
} from "@/domain/value/disposal";
import { formatYear } from "@/domain/value/financialYear";
import { valuationDate, valuationOf } from "@/domain/value/valuation";
import type {
	DateLine,
	ValuedList,
	YearLine,
} from "@/domain/value/valuedLists";
import {
	closingChangeOf,
	type Difference,
	type Differing,
	movementsIn,
} from "@/domain/value/yearDifferences";
import {
	type BookedDevice,
	type YearRow,
	yearEndFigures,
} from "@/domain/value/yearEnd";
import { differencesFromToday, yearBookOf } from "@/services/ledger/yearBooks";
import { dotted } from "@/utils/text";

/** One device on a list. */
export type Entry = {
	device: BookedDevice;
	order: unknown;
	/** Its share of the list's total. */
	amount?: number | null;
	/** The other amounts that `say` shows. */
	besides?: number[];
	/** Why it is on the list. */
	say(money: Money): string;
};

type Listing = {
	title: string;
	period: string;
	entries: Entry[];
	total: number | undefined;
	currency: Currency;
	/** A tap opens the form at what is missing. */
	isToFill: boolean;
};

/** `why` is put into words only for the rows that are drawn. */
function priced(
	device: BookedDevice,
	order: unknown,
	why: () => string | null,
): Entry {
	const amount = device.purchasePrice;
	return {
		device,
		order,
		amount,
		say: (money) => dotted(why(), amount !== null && money(amount)),
	};
}

function bought(device: BookedDevice): Entry {
	const day = device.purchaseDate;
	return priced(device, day, () => day && `Bought ${formatDay(day)}`);
}

function due(device: BookedDevice): Entry {
	const month = lastMonthOfLifeOf(device);
	return priced(device, month, () =>
		month ? `Life to ${formatMonth(month)}` : null,
	);
}

function gone(
	device: BookedDevice,
	amount = writeOffOf(device)?.amount,
): Entry {
	const { discardedOn: day, salePrice } = device;
	const gain = amount === undefined ? undefined : gainOn(device, amount);
	return {
		device,
		order: day,
		amount,
		besides: [salePrice ?? 0],
		say: (money) =>
			dotted(
				day && `Written off ${formatDay(day)}`,
				amount !== undefined && money(amount),
			) +
			(salePrice === null
				? ""
				: `\n${dotted(`Sold for ${money(salePrice)}`, gain !== undefined && describeGain(money, gain))}`),
	};
}

const lacking = (device: BookedDevice): Entry => ({
	device,
	// Those that the button would fill come first.
	order: lacksOnlyLife(device) ? "" : describeMissing(device),
	say: () => describeMissing(device),
});

function corrected({ device, standing, movements }: YearRow): Entry {
	const { corrections, costCorrections } = movements;
	return {
		device,
		order: 0,
		amount: corrections,
		besides: [costCorrections],
		say: (money) =>
			dotted(
				standing === "Retyped" && `Was ${device.type}`,
				`Book value ${signed(money, corrections)}`,
				costCorrections !== 0 && `cost ${signed(money, costCorrections)}`,
			),
	};
}

function soldLate({ device, movements: { lateProceeds } }: YearRow): Entry {
	const { discardedOn: day } = device;
	return {
		device,
		order: day,
		amount: lateProceeds,
		say: (money) =>
			dotted(
				day && `Written off ${formatDay(day)}`,
				signed(money, lateProceeds),
			),
	};
}

const FIGURE_NAMES: Record<Differing, string> = {
	closing: "Book value",
	closingCost: "Cost",
	disposals: "Written off",
	depreciation: "Depreciation",
	additions: "Added",
	disposedCost: "Cost disposed",
	proceeds: "Proceeds",
	type: "Type",
};

function differing(difference: Difference): Entry {
	const { device, closed, present, differsIn } = difference;
	const figures = [closed, present].map((row) =>
		differsIn === "type" ? row?.device.type : movementsIn(row)[differsIn],
	);
	return {
		device,
		order: 0,
		amount: closingChangeOf(difference),
		besides: figures.filter((figure) => typeof figure === "number"),
		say(money) {
			const [then, now] = figures.map((figure) =>
				typeof figure === "number" ? money(figure) : figure,
			);
			return `${FIGURE_NAMES[differsIn]}: closed ${then}, now ${now}`;
		},
	};
}

const DATE_LISTS: Record<
	DateLine["list"],
	[title: string, entryOf: (device: BookedDevice) => Entry]
> = {
	boughtLater: ["Bought later", bought],
	discarded: ["Discarded", (device) => gone(device)],
	ending: ["Next 12 months", due],
	pastLife: ["Past their life", due],
	unpriced: ["Due, with no price", due],
	undated: ["No date or life", lacking],
	leftOut: ["Left out", lacking],
};

const TO_FILL: ValuedList["list"][] = ["unpriced", "undated", "leftOut"];

function listingAtDate({ list, monthEnd }: DateLine, today: Day) {
	const date = valuationDate(today, monthEnd);
	const valuation = valuationOf(ledger.store.list("devices"), date);
	const [title, entryOf] = DATE_LISTS[list];
	const periods: Partial<Record<DateLine["list"], string>> = {
		boughtLater: `After ${formatDay(date.day)}`,
		discarded: `By ${formatDay(date.day)}`,
		ending: `${formatMonth(date.valuedInMonth)} to ${formatMonth(date.valuedInMonth + 11)}`,
		pastLife: `Life ended by ${formatMonth(date.throughMonth)}`,
		unpriced: `Due by the end of ${formatMonth(date.valuedInMonth + 11)}`,
	};
	return {
		title,
		period: periods[list] ?? `On ${formatDay(date.day)}`,
		entries: { ...valuation, ...valuation.budget }[list].map(entryOf),
		currency: ledger.settings(),
		isClosed: false,
	};
}

const YEAR_LISTS: Record<
	Exclude<YearLine["list"], "differing">,
	[title: string, entryOf: (row: YearRow) => Entry]
> = {
	additions: ["Additions", ({ device }) => bought(device)],
	disposals: [
		"Disposals",
		({ device, movements }) => gone(device, movements.disposals),
	],
	leftOut: ["Left out", ({ device }) => lacking(device)],
	corrected: ["Corrections", corrected],
	soldLate: ["Late proceeds", soldLate],
};

function listingInYear({ list, yearEnd }: YearLine) {
	const read = yearBookOf(ledger, yearEnd);
	const book = "lost" in read ? undefined : read;
	const isClosed = book?.closed !== undefined;
	const heading = {
		period: `${formatYear(yearEnd)}${isClosed ? ", closed" : ""}`,
		currency: book?.currency ?? ledger.settings(),
		isClosed,
	};
	if (list === "differing") {
		const differences = book ? differencesFromToday(ledger, book) : [];
		const entries = differences.map(differing);
		return { ...heading, title: "Differences", entries };
	}
	const [title, entryOf] = YEAR_LISTS[list];
	const rows = book ? yearEndFigures(book.rows, book.year)[list] : [];
	return { ...heading, title, entries: rows.map(entryOf) };
}

export function listingOf(line: ValuedList, today: Day): Listing {
	const { isClosed, ...listing } =
		"yearEnd" in line ? listingInYear(line) : listingAtDate(line, today);
	const lacks = TO_FILL.includes(line.list);
	return {
		...listing,
		total: lacks
			? undefined
			: sumBy(listing.entries, ({ amount }) => amount ?? 0),
		isToFill: lacks && !isClosed,
	};
}
