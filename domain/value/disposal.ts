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
import { bookValueOn, termsOf } from "@/domain/value/depreciation";

/** The day on which a device leaves the books. Older data may hold a discard before the purchase, which counts as on it. */
export function disposalDayOf(device: DeviceFields): Day | null {
	return device.discardedOn !== null && isDiscardedBeforePurchase(device)
		? device.purchaseDate
		: device.discardedOn;
}

export type WriteOff = { day: Day; amount: number };

/** A discarded device is written off at its book value on that day. */
export function writeOffOf(device: DeviceFields): WriteOff | undefined {
	const day = disposalDayOf(device);
	const terms = termsOf(device);
	return terms && day ? { day, amount: bookValueOn(terms, day) } : undefined;
}

/** Nobody can say at which dates it was still owned, so it is in no total. */
export function lacksDiscardDate(device: DeviceFields): boolean {
	return device.status === "Discarded" && device.discardedOn === null;
}

/** What keeps a device out of the totals, the most pressing first. */
export function missingForTotals(device: DeviceFields): BuiltInKey[] {
	const missing = missingPurchaseFields(device);
	return lacksDiscardDate(device) ? ["discardedOn", ...missing] : missing;
}

export function lacksOnlyLife(device: DeviceFields): boolean {
	return missingForTotals(device).join() === "usefulLifeYears";
}

export function describeMissing(device: DeviceFields): string {
	const labels = missingForTotals(device).map((key) =>
		FIELDS[key].label.toLowerCase(),
	);
	return `No ${labels.join(", ")}`;
}
