import type { ReactNode, Ref } from "react";
import { StyleSheet, type TextInput, type TextInputProps } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { FieldFrame, type FieldFrameProps } from "@/components/ui/FieldFrame";
import { GuardedInput } from "@/components/ui/GuardedInput";
import { useOwnText } from "@/components/ui/useOwnText";
import { colors, TOUCH_SIZE, typeScale } from "@/constants/theme";

type TextFieldProps = FieldFrameProps &
	Omit<TextInputProps, "style"> & {
		/** Stands after the text, such as "years". */
		unit?: string;
		/** A control at the end of the box, such as a scan button. */
		trailing?: ReactNode;
		ref?: Ref<TextInput>;
	};

export function TextField({
	label,
	problem,
	note,
	below,
	revealKey,
	unit,
	trailing,
	...input
}: TextFieldProps) {
	const text = useOwnText(input.value, input.onChangeText);
	return (
		<FieldFrame
			label={label}
			problem={problem}
			note={note}
			below={below}
			revealKey={revealKey}
		>
			<GuardedInput
				aria-label={label}
				aria-invalid={problem !== undefined}
				autoComplete="off"
				autoCorrect={false}
				keyboardAppearance="dark"
				placeholderTextColor={colors.muted}
				selectionColor={colors.link}
				{...input}
				{...text}
				style={[styles.input, input.multiline && styles.paragraph]}
			/>
			{unit ? (
				<AppText color={colors.muted} style={styles.unit}>
					{unit}
				</AppText>
			) : null}
			{trailing}
		</FieldFrame>
	);
}

const styles = StyleSheet.create({
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: TOUCH_SIZE,
		padding: 12,
		color: colors.text,
		fontFamily: typeScale.body.fontFamily,
		fontSize: typeScale.body.fontSize,
	},
	paragraph: { minHeight: 2 * TOUCH_SIZE, textAlignVertical: "top" },
	unit: { paddingHorizontal: 12 },
});
