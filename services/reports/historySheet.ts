import { isOfItsDay, momentOfNote } from "@/domain/device/datedNote";
import type { Device } from "@/domain/device/device";
import { deviceIdOfEntry, type Way } from "@/domain/device/history";
import { WAY_LABELS } from "@/domain/device/historyText";
import type { Ledger } from "@/services/ledger/ledger";
import { fieldCell } from "@/services/reports/fieldCell";
import { partOf, type Table } from "@/services/storage/tables";
import { MAX_ROWS } from "@/services/xlsx/limits";
import type { LongSheet, OutgoingCell } from "@/services/xlsx/outgoingSheet";
import { Refusal } from "@/utils/failure";
import { type OnProgress, restIfDue } from "@/utils/progress";
import { groupDigits } from "@/utils/text";

const HEADINGS = ["Time", "QR ID", "Name", "Field", "From", "To", "Way"];

const DAMAGED =
	"Some changes or notes are missing: the stored history is damaged.";

/** A row, as small as it can wait to be sorted. The stored entries would take several times the memory. */
type Line = {
	time: number;
	/** Stands for the time of a note that was given another day. */
	day: string | null;
	device: Device;
	field: string;
	from: OutgoingCell;
	to: OutgoingCell;
	way: Way;
};

const cellsOf = ({ time, day, device, field, from, to, way }: Line) => [
	day ? { day } : { moment: new Date(time).toISOString() },
	device.qrId,
	device.name,
	field,
	from,
	to,
	WAY_LABELS[way],
];

/** A row for each changed field and each note of `devices`, the oldest first. It reads one stored part at a time. */
export async function historySheet(
	{ store, fields }: Ledger,
	devices: readonly Device[],
	onProgress: OnProgress = restIfDue,
): Promise<LongSheet> {
	const byId = new Map(devices.map((device) => [device.id, device]));
	const lines: Line[] = [];
	let isDamaged = false;

	function rowsIn<Name extends Table>(table: Name, part: string) {
		const { rows, hasLostRows } = store.passOverPart(table, part);
		isDamaged ||= hasLostRows;
		return rows;
	}

	function readChanges(part: string) {
		for (const entry of rowsIn("history", part)) {
			const device = byId.get(deviceIdOfEntry(entry));
			if (!device) continue;
			for (const [key, from, to] of entry.changes)
				lines.push({
					time: Date.parse(entry.at),
					day: null,
					device,
					field: fields().of(key).label,
					from: fieldCell(key, from, entry.decimals),
					to: fieldCell(key, to, entry.decimals),
					way: entry.way,
				});
		}
	}

	function readNotes(part: string) {
		for (const note of rowsIn("datedNotes", part)) {
			const device = byId.get(note.deviceId);
			if (!device) continue;
			lines.push({
				time: Date.parse(momentOfNote(note)),
				day: isOfItsDay(note) ? null : note.day,
				device,
				field: "Dated note",
				from: null,
				to: note.text,
				way: note.way,
			});
		}
	}

	const steps = (
		[
			["history", readChanges],
			["datedNotes", readNotes],
		] as const
	).flatMap(([table, read]) =>
		Array.from(new Set(devices.map(({ id }) => partOf(table, id))), (part) => ({
			part,
			read,
		})),
	);
	for (const [done, { part, read }] of steps.entries()) {
		await onProgress(done, steps.length);
		read(part);
		if (lines.length >= MAX_ROWS - 1)
			throw new Refusal(
				`The history has more than the ${groupDigits(MAX_ROWS)} rows that a spreadsheet holds. Filter the list, and export it in parts.`,
			);
	}
	lines.sort((first, second) => first.time - second.time);
	return {
		name: "History",
		headings: HEADINGS,
		rows: {
			length: lines.length + Number(isDamaged),
			at(index) {
				const line = lines[index];
				return line ? cellsOf(line) : [{ remark: DAMAGED }];
			},
		},
	};
}
