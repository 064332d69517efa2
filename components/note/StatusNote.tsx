import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useNotePanel } from "@/components/note/useNotePanel";
import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/TextButton";
import { Touchable } from "@/components/ui/Touchable";
import { ledger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import { formatDay, localDay } from "@/domain/days";
import { noteBesideStatus } from "@/domain/device/datedNote";
import { type Device, isActive } from "@/domain/device/device";
import { oneLine } from "@/domain/device/draft";
import { latestNote } from "@/services/ledger/datedNotes";
import { dotted } from "@/utils/text";

/** Under the status of a device that is out of operation: since when, the latest note, and Add note. */
export function StatusNote({ device }: { device: Device }) {
	const { add, correct, panel } = useNotePanel(device.id);
	const note = useMemo(() => latestNote(ledger, device.id), [device]);
	const { statusSince, discardedOn } = device;
	const since = isActive(device)
		? statusSince && localDay(new Date(statusSince))
		: discardedOn;
	// The discard date has a row of its own.
	const line = dotted(
		isActive(device) && since && `Since ${formatDay(since)}`,
		note && oneLine(noteBesideStatus(note, since)),
	);
	const words = (
		<AppText
			variant="note"
			color={note ? colors.onSelected : colors.muted}
			numberOfLines={2}
		>
			{line}
		</AppText>
	);
	return (
		<View style={styles.row}>
			{note ? (
				<Touchable
					label={line}
					onPress={() => correct(note)}
					style={styles.words}
				>
					{words}
				</Touchable>
			) : (
				<View style={styles.words}>{words}</View>
			)}
			<TextButton label="Add note" onPress={add} />
			{panel}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingLeft: 12 },
	words: { flex: 1, minHeight: 44, justifyContent: "center" },
});
