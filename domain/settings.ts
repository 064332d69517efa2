import type { Moment } from "@/domain/days";
import type { Kind } from "@/domain/kinds";
import type { Currency } from "@/domain/money";
import type { SortKey } from "@/domain/sort";

export const SETTINGS_ID = "settings";

export type Settings = Currency & {
	id: typeof SETTINGS_ID;
	qrPrefix: string;
	lastQrSeq: number;
	defaultLife: Record<Kind, number>;
	sortKey: SortKey;
	lastBackupAt: Moment | null;
};

export function initialSettings(currency: Currency): Settings {
	return {
		id: SETTINGS_ID,
		...currency,
		qrPrefix: "EQ-",
		lastQrSeq: 0,
		defaultLife: {
			PC: 4,
			Display: 5,
			Printer: 5,
			Network: 10,
			Peripheral: 5,
			Other: 5,
		},
		sortKey: "nameAsc",
		lastBackupAt: null,
	};
}
