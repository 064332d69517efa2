import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { colors } from "@/constants/theme";
import { formatDay } from "@/domain/days";
import type { DatedNote } from "@/domain/device/datedNote";
import { dotted } from "@/utils/text";

type NoteRowProps = {
	note: DatedNote;
	/** Long text is cut to this many lines. */
	lines?: number;
	style?: StyleProp<ViewStyle>;
	onCorrect: (note: DatedNote) => void;
};

/** A dated note among the changes. A tap corrects it. */
export function NoteRow({ note, lines, style, onCorrect }: NoteRowProps) {
	const caption = dotted(formatDay(note.day), "Note");
	return (
		<Touchable
			label={`${note.text}, ${caption}`}
			onPress={() => onCorrect(note)}
			style={[styles.row, style]}
		>
			<AppText variant="note" numberOfLines={lines}>
				{note.text}
			</AppText>
			<AppText variant="caption" color={colors.link}>
				{caption}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: 44, justifyContent: "center" },
});
