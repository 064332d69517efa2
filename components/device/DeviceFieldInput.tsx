import { type Ref, useState } from "react";
import { Platform, type TextInput, type TextInputProps } from "react-native";
import { StatusControl } from "@/components/device/StatusControl";
import { Chip, ChipStrip } from "@/components/ui/Chip";
import { DayField } from "@/components/ui/DayField";
import { TextField } from "@/components/ui/TextField";
import type { Day } from "@/domain/days";
import { FIELDS, type Field, type FieldKey } from "@/domain/fields";
import type { Status } from "@/domain/statuses";

export type Focusable = { focus(): void };

type DeviceFieldInputProps = {
	fieldKey: FieldKey;
	text: string;
	onChange: (text: string) => void;
	problem?: string;
	note?: string;
	revealKey?: unknown;
	placeholder?: string;
	currencySymbol: string;
	today: Day;
	suggest: (typed: string) => string[];
	ref: Ref<Focusable>;
};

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
	paragraph: { multiline: true, autoCorrect: true },
};

/** The control that a field's entry in the table asks for. */
export function DeviceFieldInput({
	fieldKey,
	text,
	onChange,
	placeholder,
	currencySymbol,
	today,
	suggest,
	ref,
	...frame
}: DeviceFieldInputProps) {
	const { label, input, example, suggests } = FIELDS[fieldKey];
	// Suggestions outlast the focus: a tap on one, or on the next field, must not land on a shifted form.
	const [offersValues, setOffersValues] = useState(false);

	if (input === "status")
		return <StatusControl status={text as Status} onChoose={onChange} />;
	if (input === "day") {
		return (
			<DayField
				{...frame}
				ref={ref}
				label={label}
				day={text || null}
				today={today}
				onChange={(day) => onChange(day ?? "")}
			/>
		);
	}

	const suggestions = suggests && offersValues ? suggest(text) : [];
	function pick(value: string) {
		setOffersValues(false);
		onChange(value);
	}
	function type(typed: string) {
		setOffersValues(true);
		onChange(typed);
	}
	return (
		<TextField
			{...frame}
			{...KEYBOARDS[input]}
			ref={ref as Ref<TextInput>}
			label={label}
			value={text}
			onChangeText={type}
			onFocus={() => setOffersValues(true)}
			placeholder={placeholder ?? (example && `e.g. ${example}`)}
			unit={
				input === "amount"
					? currencySymbol
					: input === "years"
						? "years"
						: undefined
			}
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
}
