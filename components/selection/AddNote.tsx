import { useEffect } from "react";
import { changeSelection } from "@/actions/changeSelection";
import { NotePanel } from "@/components/note/NotePanel";
import { ledger } from "@/config/ledger";
import type { NoteInput } from "@/domain/device/datedNote";
import { addNote } from "@/services/ledger/datedNotes";
import { countOf } from "@/utils/text";

type AddNoteProps = { deviceIds: string[]; onClose: () => void };

/** A batch can fail, or be cancelled, after its panel has gone. The next panel then opens with its text. */
let unsaved: NoteInput | undefined;

/** Gives each device of a selection the same note. */
export function AddNote({ deviceIds, onClose }: AddNoteProps) {
	useEffect(() => {
		unsaved = undefined;
	}, []);

	function save(note: NoteInput) {
		unsaved = note;
		changeSelection(
			deviceIds,
			({ id }) => Boolean(addNote(ledger, id, note, "batch")),
			(devices) => {
				unsaved = undefined;
				return `Note added to ${devices}`;
			},
		);
	}

	return (
		<NotePanel
			message={`For ${countOf(deviceIds.length, "device")}`}
			unsaved={unsaved}
			onSave={save}
			onClose={onClose}
		/>
	);
}
