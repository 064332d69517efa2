import type { Device } from "@/domain/device";
import type { ResultRow, RoundResult } from "@/domain/round";
import type { Change, Rows, Table } from "@/services/storage/store";

/** Raise it with any change to what is stored, and migrate from the older one: see docs/format.md. */
export const FORMAT_VERSION = 1;

// The two big kinds of row are stored as arrays, which halves their size and their parsing time.
const packDevice = (d: Device) =>
	[
		d.id,
		d.qrId,
		d.type,
		d.name,
		d.manufacturer,
		d.model,
		d.serial,
		d.os,
		d.ip,
		d.mac,
		d.port,
		d.user,
		d.location,
		d.status,
		d.purchaseDate,
		d.purchasePrice,
		d.usefulLifeYears,
		d.notes,
		d.createdAt,
		d.updatedAt,
		d.discardedAt,
	] as const;

function unpackDevice(row: ReturnType<typeof packDevice>): Device {
	if (row.length !== 21) throw new Error("A device is incomplete.");
	return {
		id: row[0],
		qrId: row[1],
		type: row[2],
		name: row[3],
		manufacturer: row[4],
		model: row[5],
		serial: row[6],
		os: row[7],
		ip: row[8],
		mac: row[9],
		port: row[10],
		user: row[11],
		location: row[12],
		status: row[13],
		purchaseDate: row[14],
		purchasePrice: row[15],
		usefulLifeYears: row[16],
		notes: row[17],
		createdAt: row[18],
		updatedAt: row[19],
		discardedAt: row[20],
	};
}

const packResultRow = (r: ResultRow) =>
	[
		r.deviceId,
		r.qrId,
		r.name,
		r.type,
		r.user,
		r.location,
		r.foundAt,
		r.outcome,
		r.reason,
		r.at,
	] as const;

const unpackResultRow = (row: ReturnType<typeof packResultRow>): ResultRow => ({
	deviceId: row[0],
	qrId: row[1],
	name: row[2],
	type: row[3],
	user: row[4],
	location: row[5],
	foundAt: row[6],
	outcome: row[7],
	reason: row[8],
	at: row[9],
});

const packResult = ({ id, rows }: RoundResult) => ({
	id,
	rows: rows.map(packResultRow),
});

const unpackResult = ({
	id,
	rows,
}: ReturnType<typeof packResult>): RoundResult => ({
	id,
	rows: rows.map(unpackResultRow),
});

type Row = Rows[Table];
type Codec = { pack(row: Row): unknown; unpack(stored: unknown): Row };

const AS_IS: Codec = { pack: (row) => row, unpack: (stored) => stored as Row };

const CODECS: Record<Table, Codec> = {
	settings: AS_IS,
	devices: { pack: packDevice, unpack: unpackDevice },
	photos: AS_IS,
	rounds: AS_IS,
	checks: AS_IS,
	roundNotes: AS_IS,
	roundResults: { pack: packResult, unpack: unpackResult },
};

const escapeUnit = (unit: string) =>
	`\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`;

/** One non-ASCII character would make the engine hold the whole text at two bytes each. */
const asciiJson = (value: unknown) =>
	JSON.stringify(value).replace(/[\u0080-\uffff]/g, escapeUnit);

export function encodeRows(table: Table, rows: readonly Row[]): string {
	return asciiJson(rows.map(CODECS[table].pack));
}

export function decodeRows(table: Table, text: string): Row[] {
	return (JSON.parse(text) as unknown[]).map(CODECS[table].unpack);
}

export function encodeJournalEntry(changes: readonly Change[]): string {
	// A row written twice, like the counter during an import, is stored once.
	const writes = new Map<string, unknown>();
	for (const { table, id, after } of changes) {
		writes.set(table + id, [
			table,
			id,
			after ? CODECS[table].pack(after) : null,
		]);
	}
	return asciiJson(Array.from(writes.values()));
}

export function decodeJournalEntry(
	text: string,
): { table: Table; id: string; row: Row | undefined }[] {
	return (JSON.parse(text) as [Table, string, unknown][]).map(
		([table, id, stored]) => ({
			table,
			id,
			row: stored === null ? undefined : CODECS[table].unpack(stored),
		}),
	);
}
