import { useState } from "react";
import type { TextInputProps } from "react-native";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { TextField } from "@/components/ui/TextField";
import { describeFailure } from "@/utils/failure";
import type { Parsed } from "@/utils/parsed";

type EditPanelProps<Value> = Pick<
	TextInputProps,
	"inputMode" | "autoCapitalize"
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

/** Edits one short text. */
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
	const [isLeaving, setLeaving] = useState(false);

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

	if (isLeaving) {
		return (
			<Panel
				key="leaving"
				title="Discard your change?"
				message="What you typed has not been saved."
				closeLabel="Keep editing"
				onClose={() => setLeaving(false)}
				action={<Button tone="danger" label="Discard" onPress={onClose} />}
			/>
		);
	}
	return (
		<Panel
			title={title}
			message={message}
			onClose={typed === initial ? onClose : () => setLeaving(true)}
			action={<Button label="Save" onPress={save} />}
		>
			{/* Uncontrolled: a portal redraws a moment late, which would move the cursor. */}
			<TextField
				{...field}
				autoFocus
				defaultValue={typed}
				problem={problem}
				returnKeyType="done"
				onChangeText={edit}
				onSubmitEditing={save}
			/>
		</Panel>
	);
}
