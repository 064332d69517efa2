import { useState } from "react";
import type { TextInputProps } from "react-native";
import { SavePanel } from "@/components/ui/SavePanel";
import { TextField } from "@/components/ui/TextField";
import { describeFailure } from "@/utils/failure";
import type { Parsed } from "@/utils/parsed";

type EditPanelProps<Value> = Pick<
	TextInputProps,
	"inputMode" | "autoCapitalize" | "multiline"
> & {
	title: string;
	message?: string;
	label: string;
	unit?: string;
	initial: string;
	parse: (typed: string) => Parsed<Value>;
	/** If it throws, the panel stays open with the cause and the text. */
	onSave: (value: Value) => void;
	onClose: () => void;
};

/** Edits one text. */
export function EditPanel<Value>({
	title,
	message,
	initial,
	parse,
	onSave,
	onClose,
	...field
}: EditPanelProps<Value>) {
	const [typed, setTyped] = useState(initial);
	const [problem, setProblem] = useState<string>();

	function save() {
		const parsed = parse(typed);
		if (parsed.problem !== undefined) return setProblem(parsed.problem);
		try {
			onSave(parsed.value);
			onClose();
		} catch (error) {
			setProblem(describeFailure(error));
		}
	}

	function edit(text: string) {
		setTyped(text);
		setProblem(undefined);
	}

	return (
		<SavePanel
			title={title}
			message={message}
			isChanged={typed !== initial}
			onSave={save}
			onClose={onClose}
		>
			{/* Uncontrolled: a portal redraws a moment late, which would move the cursor. */}
			<TextField
				{...field}
				autoFocus
				defaultValue={typed}
				problem={problem}
				onChangeText={edit}
				{...(!field.multiline && {
					returnKeyType: "done",
					onSubmitEditing: save,
				})}
			/>
		</SavePanel>
	);
}
