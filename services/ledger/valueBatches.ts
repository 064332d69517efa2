import { lacksOnlyLife } from "@/domain/value/disposal";
import { type BatchChange, editing } from "@/services/ledger/batch";
import type { Ledger } from "@/services/ledger/ledger";

/** Each device that lacks only a life gets that of its kind. */
export const givingDefaultLife =
	(ledger: Ledger): BatchChange =>
	(device) =>
		lacksOnlyLife(device) &&
		editing(ledger, {
			usefulLifeYears: ledger.settings().defaultLife[device.type],
		})(device);
