import { type ReactNode, use, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { RevealInForm } from "@/components/ui/FormBody";
import { SpokenText } from "@/components/ui/SpokenText";
import { colors, space, TOUCH_SIZE } from "@/constants/theme";

export type FieldFrameProps = {
	label: string;
	problem?: string;
	/** Worth knowing, but it does not block saving. */
	note?: string;
	/** Each new value scrolls the field and its error into view. */
	revealKey?: unknown;
	/** Such as suggestions. */
	below?: ReactNode;
};

/** A field's label, its box, and what there is to say about it. */
export function FieldFrame({
	label,
	problem,
	note,
	below,
	revealKey,
	children,
}: FieldFrameProps & { children: ReactNode }) {
	const frame = useRef<View>(null);
	const reveal = use(RevealInForm);
	useEffect(() => {
		if (revealKey && frame.current) reveal(frame.current);
	}, [revealKey, reveal]);
	return (
		<View ref={frame} collapsable={false} style={styles.field}>
			<AppText variant="label">{label}</AppText>
			<View style={[styles.box, problem !== undefined && styles.refused]}>
				{children}
			</View>
			{problem !== undefined && (
				<SpokenText isNews role="alert" variant="note" color={colors.error}>
					{problem}
				</SpokenText>
			)}
			{problem === undefined && note !== undefined && (
				<SpokenText isNews variant="note" color={colors.caution}>
					{note}
				</SpokenText>
			)}
			{below}
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: space.small },
	box: {
		flexDirection: "row",
		alignItems: "center",
		minHeight: TOUCH_SIZE,
		borderWidth: 1,
		borderColor: colors.inputLine,
	},
	refused: { borderColor: colors.error },
});
