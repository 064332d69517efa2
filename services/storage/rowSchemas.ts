import { z } from "zod";
import { isDay } from "@/domain/days";
import { MAX_LIFE_YEARS } from "@/domain/draft";
import { KINDS } from "@/domain/kinds";
import { MAX_PRICE } from "@/domain/money";
import { normaliseIp } from "@/domain/network";
import { isEquipmentCode } from "@/domain/qrId";
import { OUTCOMES } from "@/domain/round";
import { DECIMAL_CHOICES, parseQrPrefix, SETTINGS_ID } from "@/domain/settings";
import { SORT_KEYS } from "@/domain/sort";
import { STATUSES } from "@/domain/statuses";
import type { Rows, Table } from "@/services/storage/store";

// IDs become storage keys and names in the next backup, so they hold nothing like a path.
const id = z.string().regex(/^[\w-]{1,64}$/);
// Lengths are the form's concern: a limit tightened later must not lock out an older backup.
const text = z.string().nullable();
const count = z.int().min(0);
const kind = z.enum(KINDS);
const life = z.int().min(1).max(MAX_LIFE_YEARS);
export const moment = z.iso.datetime();

const check = z.object({
	roundId: id,
	deviceId: id,
	checkedAt: moment,
	method: z.enum(["Scan", "Manual"]),
	reason: text,
	foundAt: text,
});

const resultRow = z.object({
	deviceId: id.nullable(),
	qrId: z.string(),
	name: text,
	type: kind.nullable(),
	user: text,
	location: text,
	foundAt: text,
	outcome: z.enum(OUTCOMES),
	reason: text,
	at: moment.nullable(),
});

export const ROW_SCHEMAS: { [Name in Table]: z.ZodType<Rows[Name]> } = {
	settings: z.object({
		id: z.literal(SETTINGS_ID),
		currencySymbol: z.string(),
		currencyDecimals: z.literal(DECIMAL_CHOICES),
		qrPrefix: z.string().refine((it) => parseQrPrefix(it).value === it),
		// Far enough below 2^53 that counting on always ends.
		lastQrSeq: count.max(1e15),
		defaultLife: z.record(kind, life),
		sortKey: z.enum(SORT_KEYS),
		lastBackupAt: moment.nullable(),
	}),
	devices: z.object({
		id,
		qrId: z.string().refine((it) => isEquipmentCode(it.trim())),
		type: kind,
		name: z.string().min(1),
		manufacturer: text,
		model: text,
		serial: text,
		os: text,
		ip: text.refine((it) => it === null || normaliseIp(it) !== undefined),
		mac: z.mac().nullable(),
		port: text,
		user: text,
		location: text,
		status: z.enum(STATUSES),
		purchaseDate: z.string().refine(isDay).nullable(),
		purchasePrice: count.max(MAX_PRICE).nullable(),
		usefulLifeYears: life.nullable(),
		notes: text,
		createdAt: moment,
		updatedAt: moment,
		discardedAt: moment.nullable(),
	}),
	photos: z.object({
		id,
		deviceId: id,
		filePath: z.string(),
		caption: text,
		takenAt: moment,
	}),
	rounds: z.object({
		id,
		name: z.string(),
		startedAt: moment,
		finishedAt: moment.nullable(),
		state: z.enum(["Open", "Finished"]),
		progress: z.object({ checked: count, total: count }).nullable(),
	}),
	checks: check,
	roundNotes: z.object({
		id: z.string(),
		row: resultRow,
		check: check.nullable(),
	}),
	roundResults: z.object({ id, rows: z.array(resultRow) }),
};
