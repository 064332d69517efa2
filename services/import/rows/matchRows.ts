import countBy from "lodash/countBy";
import type { Device, FieldValues } from "@/domain/device/device";
import {
	type FieldKey,
	type FieldValue,
	readField,
} from "@/domain/device/fields";
import { isOwnKey } from "@/domain/device/ownValues";
import { qrKey } from "@/domain/device/qrId";
import type { Ledger } from "@/services/ledger/ledger";
import { fileUnder } from "@/utils/fileUnder";
import { eachPaced, type OnProgress } from "@/utils/progress";
import { searchKey } from "@/utils/searchKey";

/** What makes a row with no QR ID a stored device. */
export type Likeness = "serial" | "mac" | "cells" | "name";

export type Match =
	{ by: Likeness; device: Device } | { by: "several"; device?: undefined };

type Row = {
	values: FieldValues;
	defaultName?: string;
	leftOut?: string;
	device?: Device;
	former?: Device;
	/** The row says which device it is, even if the ledger lacks that one. */
	isIdentified: boolean;
	match?: Match;
};

type Search = {
	ledger: Ledger;
	rows: readonly Row[];
	/** Each stored device answers for one row. */
	answered: Set<Device | undefined>;
	onProgress: OnProgress;
};

const SEVERAL: Match = { by: "several" };

const isOpen = ({ isIdentified, match }: Row) =>
	!isIdentified && !match?.device;

function differs({ values }: Row, device: Device, key: "serial" | "mac") {
	const [given, stored] = [values[key], device[key]];
	return Boolean(given && stored && qrKey(given) !== qrKey(stored));
}

function pair({ answered }: Search, row: Row, by: Likeness, device: Device) {
	answered.add(device);
	row.match = { by, device };
}

async function byCode(search: Search, key: "serial" | "mac") {
	const { ledger, rows, answered, onProgress } = search;
	const open = rows.filter((row) => isOpen(row) && row.values[key]);
	if (open.length === 0) return;
	const codeOf = ({ values }: Row) => qrKey(values[key] ?? "");
	const rowsWith = new Map<string, number>();
	function count(row: Row) {
		const code = codeOf(row);
		if (!row.leftOut) rowsWith.set(code, (rowsWith.get(code) ?? 0) + 1);
	}
	function match(row: Row) {
		const find = key === "serial" ? ledger.index.bySerial : ledger.index.byMac;
		const holders = find(row.values[key] as string);
		const device = holders.find((one) => !differs(row, one, "serial"));
		if (!device) return;
		const others = (rowsWith.get(codeOf(row)) ?? 0) - (row.leftOut ? 0 : 1);
		// A MAC may choose among the devices that share a serial, but not go past them.
		const isPast = row.match && !device.serial;
		if (holders.length > 1 || others > 0 || answered.has(device) || isPast)
			row.match = SEVERAL;
		else pair(search, row, key, device);
	}
	await eachPaced(rows, count, onProgress);
	await eachPaced(open, match, onProgress);
}

/** What a new device has where its cell is blank. */
const DEFAULTS: FieldValues = { type: "Other", status: "InOperation" };

/** An import adds lines to the notes, so only their first is the row's own. */
const printOf = (
	keys: FieldKey[],
	read: (key: FieldKey) => FieldValue | undefined,
) =>
	keys
		.map((key) => String(read(key) ?? DEFAULTS[key] ?? ""))
		.map((text) => searchKey(text.split("\n", 1)[0] as string))
		.join("\0");

/** The unanswered devices that share each key. */
async function devicesBy(search: Search, keyOf: (device: Device) => string) {
	const alike = new Map<string, Device[]>();
	function file(device: Device) {
		if (!search.answered.has(device)) fileUnder(alike, keyOf(device), device);
	}
	await eachPaced(search.ledger.store.list("devices"), file, search.onProgress);
	return alike;
}

async function byCells(search: Search, open: Row[], keys: FieldKey[]) {
	if (open.length === 0) return;
	const alike = await devicesBy(search, (device) =>
		printOf(keys, (key) => readField(device, key)),
	);
	const crowded = new Set(
		[...alike.values()].filter(({ length }) => length > 1),
	);
	function match(row: Row) {
		const { values, defaultName } = row;
		const devices = alike.get(
			printOf(
				keys,
				(key) => values[key] ?? (key === "name" ? defaultName : null),
			),
		);
		const device = devices?.pop();
		if (!devices || !device) return;
		pair(search, row, "cells", device);
		if (crowded.has(devices)) row.match = SEVERAL;
	}
	await eachPaced(open, match, search.onProgress);
}

async function byName(search: Search) {
	const open = search.rows.filter(
		(row) => isOpen(row) && !row.match && row.values.name,
	);
	if (open.length === 0) return;
	const nameOf = ({ values }: Row) => searchKey(values.name as string);
	const rowsWith = new Map(Object.entries(countBy(open, nameOf)));
	const namesakes = await devicesBy(search, ({ name }) => searchKey(name));
	function match(row: Row) {
		if (rowsWith.get(nameOf(row)) !== 1) return;
		const [device, second] = (namesakes.get(nameOf(row)) ?? []).filter(
			(one) => !differs(row, one, "serial") && !differs(row, one, "mac"),
		);
		if (device && !second) pair(search, row, "name", device);
	}
	await eachPaced(open, match, search.onProgress);
}

/** Finds the stored device of each row that has no QR ID: by serial, by MAC, by all of its `mapped` cells, or by name. */
export async function matchRows(
	ledger: Ledger,
	rows: readonly Row[],
	mapped: FieldKey[],
	onProgress: OnProgress,
): Promise<void> {
	const devices = ledger.store.list("devices");
	if (devices.length === 0) return;
	const answered = new Set(rows.map(({ device, former }) => device ?? former));
	const search = { ledger, rows, answered, onProgress };
	await byCode(search, "serial");
	await byCode(search, "mac");

	const open = rows.filter(isOpen);
	if (open.length === 0) return;
	// The first import of this file may have given a default life, and had no field for some of its columns.
	const isCompared = (key: FieldKey) =>
		isOwnKey(key) || key === "warrantyEnds"
			? devices.some((device) => readField(device, key) !== null)
			: !["qrId", "name", "usefulLifeYears", "notes"].includes(key);
	const cells: FieldKey[] = ["name", ...mapped.filter(isCompared)];
	const hasNotes = ({ values }: Row) => Boolean(values.notes);
	await byCells(search, open.filter(hasNotes), [...cells, "notes"]);
	await byCells(
		search,
		open.filter((row) => !hasNotes(row)),
		cells,
	);
	await byName(search);
}
