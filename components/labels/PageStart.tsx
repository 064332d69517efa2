import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import {
	PagePreview,
	type PagePreviewProps,
} from "@/components/labels/PagePreview";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { SpokenText } from "@/components/ui/SpokenText";
import { colors, space } from "@/constants/theme";
import { labelsPerPage } from "@/domain/label/labelStock";

/** Where on a part-used page the labels start. */
export function PageStart(props: PagePreviewProps) {
	const { stock, skipped, disabled, onSkip } = props;
	return (
		<View style={styles.section}>
			<View style={styles.stepper}>
				<View style={styles.text}>
					<SpokenText variant="strong">{`Start at label ${skipped + 1}`}</SpokenText>
					<AppText variant="caption" color={colors.muted}>
						Or tap the first free label below.
					</AppText>
				</View>
				<IconButton
					label="Start earlier"
					icon={Minus}
					repeats
					fill={colors.panel}
					disabled={disabled || skipped === 0}
					onPress={() => onSkip(skipped - 1)}
				/>
				<IconButton
					label="Start later"
					icon={Plus}
					repeats
					fill={colors.panel}
					disabled={disabled || skipped === labelsPerPage(stock) - 1}
					onPress={() => onSkip(skipped + 1)}
				/>
			</View>
			<PagePreview {...props} />
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: space.small },
	stepper: { flexDirection: "row", alignItems: "center", gap: space.small },
	text: { flex: 1 },
});
