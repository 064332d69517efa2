import { formatDay, formatMonth } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import { lastMonthOfLifeOf } from "@/domain/value/depreciation";
import {
	describeMissing,
	lacksOnlyLife,
	writeOffOf,
} from "@/domain/value/disposal";
import type { ValuedList } from "@/domain/value/valuedLists";

type ListLook = {
	title: string;
	/** Why the device is on this list. */
	say(device: Device): string;
	amountOf?(device: Device): number | null | undefined;
	orderOf(device: Device): unknown;
	/** A tap opens the form at what is missing. */
	isToFill?: boolean;
};

const priceOf = ({ purchasePrice }: Device) => purchasePrice;

const bought = (title: string): ListLook => ({
	title,
	say: ({ purchaseDate }) =>
		purchaseDate ? `Bought ${formatDay(purchaseDate)}` : "",
	amountOf: priceOf,
	orderOf: ({ purchaseDate }) => purchaseDate,
});

const gone = (title: string): ListLook => ({
	title,
	say: ({ discardedOn }) =>
		discardedOn ? `Written off ${formatDay(discardedOn)}` : "",
	amountOf: (device) => writeOffOf(device)?.amount,
	orderOf: ({ discardedOn }) => discardedOn,
});

const due = (title: string): ListLook => ({
	title,
	say(device) {
		const lastMonth = lastMonthOfLifeOf(device);
		return lastMonth ? `Life to ${formatMonth(lastMonth)}` : "";
	},
	amountOf: priceOf,
	orderOf: lastMonthOfLifeOf,
});

export const LIST_LOOKS: Record<ValuedList["list"], ListLook> = {
	additions: bought("Additions"),
	boughtLater: bought("Bought later"),
	disposals: gone("Disposals"),
	discarded: gone("Discarded"),
	ending: due("Next 12 months"),
	pastLife: due("Past their life"),
	unpriced: { ...due("Due, with no price"), isToFill: true },
	leftOut: {
		title: "Left out",
		say: describeMissing,
		// Those that the button would fill come first.
		orderOf: (device) => (lacksOnlyLife(device) ? "" : describeMissing(device)),
		isToFill: true,
	},
};
