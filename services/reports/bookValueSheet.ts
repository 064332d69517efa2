import { formatDay, formatMonth } from "@/domain/days";
import { termsOf } from "@/domain/depreciation";
import type { Device } from "@/domain/device";
import {
	figuresOf,
	isBoughtAfter,
	type ValuationDate,
	wasDiscardedBy,
} from "@/domain/valuation";
import type { OutgoingSheet } from "@/services/xlsx/outgoingSheet";

/** A row for each device owned at the date. One that cannot be valued is there too, and says why. */
export function bookValueSheet(
	devices: readonly Device[],
	date: ValuationDate,
	decimals: number,
): OutgoingSheet {
	const amount = (minorUnits: number | undefined) =>
		minorUnits === undefined ? null : { minorUnits, decimals };
	return {
		name: "Book value",
		headings: [
			"QR ID",
			"Name",
			"Type",
			"Location",
			"Discarded",
			"Purchase date",
			"Useful life",
			"Cost",
			"Monthly depreciation",
			`Expense for ${formatMonth(date.month)}`,
			"Depreciation so far",
			`Book value on ${formatDay(date.day)}`,
			"Note",
		],
		rows: devices
			.filter((device) => !isBoughtAfter(device, date))
			.map((device) => {
				const terms = termsOf(device);
				const figures = terms && figuresOf(terms, date);
				return [
					device.qrId,
					device.name,
					device.type,
					device.location,
					device.discardedOn && wasDiscardedBy(device, date)
						? { day: device.discardedOn }
						: null,
					device.purchaseDate === null ? null : { day: device.purchaseDate },
					device.usefulLifeYears,
					amount(figures?.cost),
					amount(terms?.monthly),
					amount(figures?.monthExpense),
					amount(figures?.depreciated),
					amount(figures?.bookValue),
					terms ? null : "Left out: price, date or life is missing",
				];
			}),
	};
}
