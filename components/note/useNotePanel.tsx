import { useState } from "react";
import { saveWithUndo } from "@/actions/undo";
import { NotePanel } from "@/components/note/NotePanel";
import { ledger } from "@/config/ledger";
import type { DatedNote, NoteInput } from "@/domain/device/datedNote";
import { addNote, correctNote, deleteNote } from "@/services/ledger/datedNotes";
import { requireDevice } from "@/services/ledger/devices";

/** The panel that adds a note to one device, or corrects one of its notes. */
export function useNotePanel(deviceId: string) {
	const [open, setOpen] = useState<{ note?: DatedNote }>();
	const note = open?.note;

	const act = (deed: string, write: () => unknown) =>
		saveWithUndo(
			write,
			() => `${requireDevice(ledger, deviceId).name}: note ${deed}`,
		);
	const save = (input: NoteInput) =>
		note
			? act("corrected", () => correctNote(ledger, note.id, input))
			: act("added", () => addNote(ledger, deviceId, input));

	return {
		add: () => setOpen({}),
		correct: (chosen: DatedNote) => setOpen({ note: chosen }),
		panel: open && (
			<NotePanel
				message={ledger.store.get("devices", deviceId)?.name}
				note={note}
				onSave={save}
				onDelete={
					note && (() => act("deleted", () => deleteNote(ledger, note.id)))
				}
				onClose={() => setOpen(undefined)}
			/>
		),
	};
}
