import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { ActionRow } from "@/components/ui/ActionRow";
import { DayField } from "@/components/ui/DayField";
import { SavePanel } from "@/components/ui/SavePanel";
import { TextField } from "@/components/ui/TextField";
import { colors } from "@/constants/theme";
import {
	type NoteInput,
	parseNoteText,
	problemWithNoteDay,
} from "@/domain/device/datedNote";
import { useToday } from "@/hooks/useToday";
import { describeFailure } from "@/utils/failure";

type NotePanelProps = {
	message?: string;
	/** The one to correct. Without it, the panel adds one. */
	note?: NoteInput;
	/** What was typed before, and not stored. */
	unsaved?: NoteInput;
	/** If either throws, the panel stays open with the cause and the text. */
	onSave: (note: NoteInput) => void;
	onDelete?: () => void;
	onClose: () => void;
};

export function NotePanel({
	note,
	unsaved,
	onSave,
	onDelete,
	...panel
}: NotePanelProps) {
	const today = useToday();
	const [initial] = useState(note ?? { text: "", day: today });
	const [text, setText] = useState((unsaved ?? initial).text);
	const [day, setDay] = useState((unsaved ?? initial).day);
	const [problem, setProblem] = useState<string>();

	function closeAfter(write: () => void) {
		try {
			write();
			panel.onClose();
		} catch (error) {
			setProblem(describeFailure(error));
		}
	}

	function save() {
		const parsed = parseNoteText(text);
		if (parsed.problem !== undefined) setProblem(parsed.problem);
		else closeAfter(() => onSave({ text: parsed.value, day }));
	}

	function edit(typed: string) {
		setText(typed);
		setProblem(undefined);
	}

	return (
		<SavePanel
			{...panel}
			title={note ? "Correct the note" : "Add note"}
			isChanged={text !== initial.text || day !== initial.day}
			onSave={save}
		>
			<TextField
				multiline
				autoCorrect
				autoFocus={!note}
				label="What happened"
				value={text}
				problem={problem}
				onChangeText={edit}
			/>
			<DayField
				label="Date"
				day={day}
				today={today}
				canClear={false}
				problemWith={(chosen) => problemWithNoteDay(chosen, today)}
				onChange={(chosen) => setDay(chosen ?? day)}
			/>
			{onDelete && (
				<ActionRow
					label="Delete note"
					icon={Trash2}
					color={colors.error}
					onPress={() => closeAfter(onDelete)}
				/>
			)}
		</SavePanel>
	);
}
