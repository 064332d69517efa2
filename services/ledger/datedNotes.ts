import { localDay } from "@/domain/days";
import {
	type DatedNote,
	type NoteInput,
	newestFirst,
	parseNoteText,
} from "@/domain/device/datedNote";
import { entryIdOf, type Way } from "@/domain/device/history";
import { requireDevice } from "@/services/ledger/devices";
import type { Ledger } from "@/services/ledger/ledger";
import { Refusal } from "@/utils/failure";
import { requireValue } from "@/utils/parsed";

/** A device's notes, the latest first. For one that never had any, nothing is read. */
export function notesOf({ store, index }: Ledger, deviceId: string) {
	return store.get("devices", deviceId)?.noteRevision
		? newestFirst(index.rowsOf("datedNotes", deviceId))
		: [];
}

export const latestNote = (
	ledger: Ledger,
	deviceId: string,
): DatedNote | undefined => notesOf(ledger, deviceId)[0];

const requireText = (typed: string) => requireValue(parseNoteText(typed));

/** Every write to a device's notes raises its `noteRevision`, and nothing else in it. */
function revise<Result>(
	ledger: Ledger,
	deviceId: string,
	write: (revision: number) => Result,
): Result {
	const device = requireDevice(ledger, deviceId);
	const noteRevision = (device.noteRevision ?? 0) + 1;
	return ledger.store.transaction(() => {
		ledger.store.put("devices", { ...device, noteRevision });
		return write(noteRevision);
	});
}

/** Without a day, it is of today. */
export function addNote(
	ledger: Ledger,
	deviceId: string,
	{ text, day }: Pick<NoteInput, "text"> & Partial<NoteInput>,
	way: Way = "edit",
): DatedNote {
	const now = ledger.now();
	return revise(ledger, deviceId, (revision) => {
		const note = {
			id: entryIdOf({ id: deviceId, revision }),
			deviceId,
			at: now.toISOString(),
			day: day ?? localDay(now),
			way,
			text: requireText(text),
		};
		ledger.store.add("datedNotes", note);
		return note;
	});
}

function requireNote({ store }: Ledger, id: string): DatedNote {
	const note = store.get("datedNotes", id);
	if (!note) throw new Refusal("This note is no longer in the ledger.");
	return note;
}

export function correctNote(ledger: Ledger, id: string, input: NoteInput) {
	const before = requireNote(ledger, id);
	const after = { ...before, day: input.day, text: requireText(input.text) };
	if (after.day !== before.day || after.text !== before.text)
		revise(ledger, after.deviceId, () => ledger.store.put("datedNotes", after));
}

export function deleteNote(ledger: Ledger, id: string): void {
	const { deviceId } = requireNote(ledger, id);
	revise(ledger, deviceId, () => ledger.store.delete("datedNotes", id));
}
