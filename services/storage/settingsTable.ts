import { z } from "zod";
import { SORT_KEYS } from "@/domain/list/sort";
import { DECIMAL_CHOICES, SETTINGS_ID, type Settings } from "@/domain/settings";
import {
	blank,
	count,
	kind,
	life,
	moment,
	type TableSpec,
	text,
} from "@/services/storage/tableSpec";

/** Far enough below 2^53 that counting on always ends. */
export const MAX_QR_COUNTER = 1e15;

export const settings: TableSpec<Settings> = {
	schema: z.object({
		id: z.literal(SETTINGS_ID),
		currencySymbol: z.string(),
		currencyDecimals: z.literal(DECIMAL_CHOICES),
		qrPrefix: z.string().regex(/^\P{Cc}*$/u),
		lastQrSeq: count.max(MAX_QR_COUNTER),
		defaultLife: z.record(kind, life),
		sortKey: z.enum(SORT_KEYS),
		lastBackupAt: blank(moment),
		yearEndMonth: z.int().min(1).max(12),
		handOverTerms: text,
	}),
};
