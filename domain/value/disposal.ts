import type { Day } from "@/domain/days";
import {
	type DeviceFields,
	isDiscardedBeforePurchase,
} from "@/domain/device/device";
import {
	type BuiltInKey,
	FIELDS,
	missingPurchaseFields,
} from "@/domain/device/fields";
import type { Money } from "@/domain/money/money";
import { bookValueOn, termsOf } from "@/domain/value/depreciation";

/** All that a device's figures follow from. */
export type Valued = Pick<
	DeviceFields,
	| "type"
	| "status"
	| "purchaseDate"
	| "purchasePrice"
	| "usefulLifeYears"
	| "discardedOn"
	| "salePrice"
>;

/** The day on which a device leaves the books. Older data may hold a discard before the purchase, which counts as on it. */
export function disposalDayOf(device: Valued): Day | null {
	return device.discardedOn !== null && isDiscardedBeforePurchase(device)
		? device.purchaseDate
		: device.discardedOn;
}

export type WriteOff = { day: Day; amount: number };

/** A discarded device is written off at its book value on that day. */
export function writeOffOf(device: Valued): WriteOff | undefined {
	const day = disposalDayOf(device);
	const terms = termsOf(device);
	return terms && day ? { day, amount: bookValueOn(terms, day) } : undefined;
}

/** What was written off, once the device has left the books. */
export function writtenOffBy(device: Valued, today: Day): number | undefined {
	const writeOff = device.status === "Discarded" && writeOffOf(device);
	return writeOff && writeOff.day <= today ? writeOff.amount : undefined;
}

/** Below 0, a loss. Undefined without a sale price: blank is not 0. */
export const gainOn = (
	{ salePrice }: Valued,
	writtenOff: number,
): number | undefined =>
	salePrice === null ? undefined : salePrice - writtenOff;

export const describeGain = (money: Money, gain: number) =>
	`${gain < 0 ? "loss" : "gain"} ${money(Math.abs(gain))}`;

/** Nobody can say at which dates it was still owned, so it is in no total. */
export function lacksDiscardDate(device: Valued): boolean {
	return device.status === "Discarded" && device.discardedOn === null;
}

/** What keeps a device out of the totals, the most pressing first. */
export function missingForTotals(device: Valued): BuiltInKey[] {
	const missing = missingPurchaseFields(device);
	return lacksDiscardDate(device) ? ["discardedOn", ...missing] : missing;
}

export function lacksOnlyLife(device: Valued): boolean {
	return missingForTotals(device).join() === "usefulLifeYears";
}

export function describeMissing(device: Valued): string {
	const labels = missingForTotals(device).map((key) =>
		FIELDS[key].label.toLowerCase(),
	);
	return `No ${labels.join(", ")}`;
}
