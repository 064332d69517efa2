import { z } from "zod";
import { KINDS } from "@/domain/device/kinds";
import type { Find, LastSeen } from "@/domain/round/lastSeen";
import {
	type Check,
	FINDINGS,
	OUTCOMES,
	type ResultRow,
	type Round,
	type RoundNote,
	type RoundResult,
} from "@/domain/round/round";
import {
	asColumns,
	blank,
	count,
	id,
	kind,
	moment,
	ownValues,
	shardOfDevice,
	type TableSpec,
	text,
} from "@/services/storage/tableSpec";

const scope = z.union([
	z.object({ locations: z.array(z.string().nullable()), kinds: z.array(kind) }),
	z.object({ deviceIds: z.array(id), chosen: count, followUpOf: text }),
]);

export const rounds: TableSpec<Round> = {
	schema: z.object({
		id,
		name: z.string(),
		startedAt: moment,
		finishedAt: blank(moment),
		state: z.enum(["Open", "Finished"]),
		progress: blank(z.object({ checked: count, total: count })),
		scope: blank(scope),
		number: count,
	}),
};

export const checks: TableSpec<Check> = {
	schema: z.object({
		roundId: id,
		deviceId: id,
		checkedAt: moment,
		method: z.enum(["Scan", "Manual"]),
		reason: text,
		foundAt: text,
		moved: blank(z.object({ from: text })),
	}),
};

const resultRow = z.object({
	deviceId: blank(id),
	qrId: z.string(),
	name: text,
	type: blank(kind),
	user: text,
	location: text,
	foundAt: text,
	outcome: z.enum(OUTCOMES),
	reason: text,
	at: blank(moment),
	serial: text,
	hadCheck: z.boolean(),
	own: ownValues,
	finding: blank(z.enum(FINDINGS)),
});

const resultColumns = asColumns<ResultRow>(
	(cells) => ({
		deviceId: cells[0],
		qrId: cells[1],
		name: cells[2],
		type: cells[3],
		user: cells[4],
		location: cells[5],
		foundAt: cells[6],
		outcome: cells[7],
		reason: cells[8],
		at: cells[9],
		serial: cells[10],
		hadCheck: cells[11],
		own: cells[12],
		finding: cells[13],
	}),
	({ type, outcome }) =>
		(type === null || KINDS.includes(type)) && OUTCOMES.includes(outcome),
);

export const roundNotes: TableSpec<RoundNote> = {
	schema: z.object({
		id: z.string(),
		row: resultRow.extend({ outcome: z.enum([...OUTCOMES, "Member"]) }),
		check: blank(checks.schema),
	}),
};

export const roundResults: TableSpec<RoundResult> = {
	schema: z.object({ id, rows: z.array(resultRow) }),
	packing: {
		pack: ({ id, rows }) => ({ id, rows: rows.map(resultColumns.pack) }),
		unpack(stored) {
			const { id, rows } = stored as { id: string; rows: unknown[] };
			return { id, rows: rows.map(resultColumns.unpack) };
		},
	},
	partOf: (roundId) => roundId,
};

/** Like the rounds that they follow, finds and `lastSeen` outlive their device. */
export const finds: TableSpec<Find> = {
	schema: z.object({ deviceId: id, at: moment, afterRound: count }),
	addedIn: 3,
};

export const lastSeen: TableSpec<LastSeen> = {
	schema: z.object({
		deviceId: id,
		checkedAt: blank(moment),
		missingIn: blank(id),
		misplacedIn: text,
	}),
	packing: asColumns<LastSeen>((cells) => ({
		deviceId: cells[0],
		checkedAt: cells[1],
		missingIn: cells[2],
		misplacedIn: cells[3],
	})),
	partOf: shardOfDevice,
	addedIn: 2,
	isDerived: true,
	staysOnPhone: true,
};
