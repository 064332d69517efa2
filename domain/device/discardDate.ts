import { formatDay } from "@/domain/days";
import {
	type DeviceInput,
	isDiscardedBeforePurchase,
} from "@/domain/device/device";

type Dates = Pick<DeviceInput, "status" | "purchaseDate" | "discardedOn">;

/** Refuses a discard before the purchase, at the date that was `entered`. Stored dates that are out of order block nothing else. */
export function datesOutOfOrder(
	entered: Partial<Dates>,
	stored: Partial<Dates> | undefined,
): { key: "discardedOn" | "purchaseDate"; problem: string } | undefined {
	const { status, purchaseDate, discardedOn } = { ...stored, ...entered };
	if (
		status !== "Discarded" ||
		!purchaseDate ||
		!discardedOn ||
		!isDiscardedBeforePurchase({ purchaseDate, discardedOn })
	)
		return undefined;
	if (entered.discardedOn) {
		return {
			key: "discardedOn",
			problem: `Choose a day on or after the purchase, ${formatDay(purchaseDate)}.`,
		};
	}
	return entered.purchaseDate
		? {
				key: "purchaseDate",
				problem: `Choose a day on or before the discard, ${formatDay(discardedOn)}.`,
			}
		: undefined;
}
