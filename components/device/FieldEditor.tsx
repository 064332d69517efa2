import { useState } from "react";
import { DeviceFieldInput } from "@/components/device/DeviceFieldInput";
import { KindPanel } from "@/components/device/KindField";
import { Button } from "@/components/ui/Button";
import { DayPicker } from "@/components/ui/DayPicker";
import { SavePanel } from "@/components/ui/SavePanel";
import { ledger } from "@/config/ledger";
import { localDay } from "@/domain/days";
import type { FieldValues } from "@/domain/device/device";
import type { FieldKey } from "@/domain/device/fields";
import type { Kind } from "@/domain/device/kinds";
import type { Reviewed } from "@/services/ledger/deviceDraft";
import { tryOrReport } from "@/stores/toast";
import { describeFailure } from "@/utils/failure";

type FieldEditorProps = {
	fieldKey: FieldKey;
	/** Whose field it is. */
	title: string;
	message?: string;
	/** The value as a draft holds it. Undefined for several devices that differ. */
	initial: string | undefined;
	review: (text: string) => Reviewed;
	/** If it throws, typed text stays in view with the cause. */
	onSave: (values: FieldValues) => void;
	onClose: () => void;
};

/** Edits one field, of one device or of many. What is picked saves at once. */
export function FieldEditor(props: FieldEditorProps) {
	const { fieldKey, message, initial, review, onSave, onClose } = props;
	const { label, input } = ledger.fields().of(fieldKey);
	const picker = {
		message,
		onClose,
		onChoose: (value: string | null) =>
			tryOrReport(() => onSave({ [fieldKey]: value })),
	};
	if (input === "kind")
		return <KindPanel {...picker} kind={initial as Kind | undefined} />;
	if (input !== "day") return <TypedField {...props} />;
	return (
		<DayPicker
			{...picker}
			title={label}
			day={initial || null}
			canClear={initial !== ""}
			today={localDay(ledger.now())}
			problemWith={(day) => review(day).problems[fieldKey]}
		/>
	);
}

function TypedField({
	fieldKey,
	initial,
	review,
	onSave,
	...panel
}: FieldEditorProps) {
	const [text, setText] = useState(initial ?? "");
	const [showsProblem, setShowsProblem] = useState(false);
	const [failure, setFailure] = useState<string>();
	// A stored value is not held against today's rules.
	const reviewed = text === initial ? undefined : review(text);
	const values = reviewed?.input as FieldValues | undefined;
	// An empty box must not wipe out values that it does not show.
	const problem =
		initial === undefined && values?.[fieldKey] === null
			? "Type a value, or tap Clear all."
			: reviewed?.problems[fieldKey];

	function write(changed: FieldValues | undefined) {
		try {
			if (changed) onSave(changed);
			panel.onClose();
		} catch (error) {
			setFailure(describeFailure(error));
		}
	}
	const save = () => (problem ? setShowsProblem(true) : write(values));

	return (
		<SavePanel {...panel} isChanged={text !== (initial ?? "")} onSave={save}>
			<DeviceFieldInput
				autoFocus
				fieldKey={fieldKey}
				text={text}
				problem={(showsProblem ? problem : undefined) ?? failure}
				note={reviewed?.notes[fieldKey]}
				onChange={(_, typed) => setText(typed)}
				onSubmitEditing={save}
			/>
			{initial === undefined && text.trim() === "" && (
				<Button
					tone="plain"
					label="Clear all"
					onPress={() => write({ [fieldKey]: null })}
				/>
			)}
		</SavePanel>
	);
}
