import { memo, type Ref, useEffect, useRef, useState } from "react";
import { Platform, type TextInput, type TextInputProps } from "react-native";
import { ScanFieldButton } from "@/components/camera/ScanFieldButton";
import { KindField } from "@/components/device/KindField";
import { KindPicker } from "@/components/device/KindPicker";
import { StatusControl } from "@/components/device/StatusControl";
import { Chip, ChipStrip } from "@/components/ui/Chip";
import { DayField } from "@/components/ui/DayField";
import { TextField } from "@/components/ui/TextField";
import { ledger } from "@/config/ledger";
import { localDay } from "@/domain/days";
import { type Field, type FieldKey, ruleOf } from "@/domain/device/fields";
import type { Kind } from "@/domain/device/kinds";
import type { Status } from "@/domain/device/statuses";
import { upcomingQrId } from "@/services/ledger/devices";
import { suggestValues } from "@/services/ledger/knownValues";

type DeviceFieldInputProps = Pick<
	TextInputProps,
	"autoFocus" | "onSubmitEditing"
> & {
	fieldKey: FieldKey;
	text: string;
	onChange: (key: FieldKey, text: string) => void;
	/** It belongs to a device that is being added. */
	isNew?: boolean;
	problem?: string;
	note?: string;
	/** Each new value of one brings the field to the top, and of the other gives it the focus. */
	revealKey?: unknown;
	focusKey?: unknown;
};

const SUGGESTIONS = 6;

const PLAIN_LETTERS = Platform.select({
	ios: "ascii-capable",
	android: "visible-password",
} as const);

const KEYBOARDS: Partial<Record<Field["input"], TextInputProps>> = {
	words: { autoCapitalize: "words" },
	code: { autoCapitalize: "characters" },
	qrId: { autoCapitalize: "characters" },
	// IPv6 needs letters and colons, which a number pad lacks.
	ip: {
		autoCapitalize: "none",
		keyboardType:
			Platform.OS === "ios" ? "numbers-and-punctuation" : PLAIN_LETTERS,
	},
	mac: { autoCapitalize: "characters", keyboardType: PLAIN_LETTERS },
	amount: { inputMode: "decimal" },
	years: { inputMode: "numeric" },
	paragraph: { multiline: true, autoCorrect: true, onSubmitEditing: undefined },
};

function placeholderOf(key: FieldKey, isNew?: boolean): string | undefined {
	const { example } = ruleOf(key);
	if (key === "qrId" && isNew) return `Automatic: ${upcomingQrId(ledger).qrId}`;
	return example && `e.g. ${example}`;
}

function unitOf(input: Field["input"]): string | undefined {
	if (input === "amount") return ledger.settings().currencySymbol;
	return input === "years" ? "years" : undefined;
}

/** The control that a field's entry in the table asks for. */
export const DeviceFieldInput = memo(function DeviceFieldInput({
	fieldKey,
	text,
	onChange,
	isNew,
	problem,
	note,
	revealKey,
	focusKey,
	...typing
}: DeviceFieldInputProps) {
	const { label, input, suggests } = ledger.fields().of(fieldKey);
	const frame = { label, problem, note, revealKey };
	const change = (changed: string) => onChange(fieldKey, changed);
	// Suggestions outlast the focus: a tap on one, or on the next field, must not land on a shifted form.
	const [offersValues, setOffersValues] = useState(false);
	// A field that was opened to be changed offers the other values, until something is typed.
	const [opening] = useState(typing.autoFocus ? text : undefined);
	const control = useRef<{ focus(): void }>(null);
	useEffect(() => {
		if (focusKey) control.current?.focus();
	}, [focusKey]);

	if (input === "status")
		return <StatusControl status={text as Status} onChoose={change} />;
	if (input === "kind") {
		const Picker = isNew ? KindPicker : KindField;
		return <Picker kind={text as Kind} onChoose={change} />;
	}
	if (input === "day") {
		return (
			<DayField
				{...frame}
				ref={control}
				day={text || null}
				today={localDay(ledger.now())}
				onChange={(day) => change(day ?? "")}
			/>
		);
	}

	const suggestions =
		suggests && offersValues
			? suggestValues(
					ledger,
					fieldKey,
					text === opening ? "" : text,
					SUGGESTIONS,
				).filter((value) => value !== text)
			: [];
	function pick(value: string) {
		setOffersValues(false);
		change(value);
	}
	function type(typed: string) {
		setOffersValues(true);
		change(typed);
	}
	return (
		<TextField
			{...frame}
			{...typing}
			{...KEYBOARDS[input]}
			ref={control as Ref<TextInput>}
			value={text}
			onChangeText={type}
			onFocus={suggests && (() => setOffersValues(true))}
			placeholder={placeholderOf(fieldKey, isNew)}
			unit={unitOf(input)}
			trailing={<ScanFieldButton fieldKey={fieldKey} onScan={change} />}
			below={
				suggestions.length > 0 && (
					<ChipStrip>
						{suggestions.map((value) => (
							<Chip key={value} label={value} onPress={() => pick(value)} />
						))}
					</ChipStrip>
				)
			}
		/>
	);
});
