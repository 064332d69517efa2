import { type Day, formatDay } from "@/domain/days";
import { isActive, isDiscardedBeforePurchase } from "@/domain/device/device";
import { lacksOnlyLife } from "@/domain/value/disposal";
import { type BatchChange, editing } from "@/services/ledger/batch";
import type { Ledger } from "@/services/ledger/ledger";
import { Refusal } from "@/utils/failure";

/** Each device that lacks only a life gets that of its kind. */
export const givingDefaultLife =
	(ledger: Ledger): BatchChange =>
	(device) =>
		lacksOnlyLife(device) &&
		editing(ledger, {
			usefulLifeYears: ledger.settings().defaultLife[device.type],
		})(device);

/** Dates the Discarded ones. One that was bought after that day refuses the whole batch. */
export const datingDiscard =
	(ledger: Ledger, discardedOn: Day | null): BatchChange =>
	(device) => {
		if (isActive(device)) return false;
		const { name, purchaseDate } = device;
		if (
			purchaseDate &&
			isDiscardedBeforePurchase({ purchaseDate, discardedOn })
		) {
			throw new Refusal(
				`Nothing was changed: ${name} was bought on ${formatDay(purchaseDate)}, and cannot be discarded before that.`,
			);
		}
		return editing(ledger, { discardedOn })(device);
	};
