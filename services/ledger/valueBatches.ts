import type { Day } from "@/domain/days";
import { isActive } from "@/domain/device/device";
import { datesOutOfOrder } from "@/domain/device/discardDate";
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
		const late = datesOutOfOrder({ discardedOn }, device);
		if (late)
			throw new Refusal(
				`Nothing was changed, because of ${device.name}. ${late.problem}`,
			);
		return editing(ledger, { discardedOn })(device);
	};
