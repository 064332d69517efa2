import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import type { Unsaved } from "@/components/round/useRoundScans";
import { ScanCard } from "@/components/scan/ScanCard";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { useSpoken } from "@/components/ui/SpokenText";
import { colors, RADIUS, space } from "@/constants/theme";
import { NAMED_ON_SCREEN, namesInBrief } from "@/domain/round/roundScope";
import { dotted } from "@/utils/text";

type UnsavedCardProps = {
	unsaved: Unsaved[];
	/** A later scan has the card, so this shrinks to a line. */
	isBrief: boolean;
	onDismiss: () => void;
};

/** The scans that could not be stored. */
export function UnsavedCard({ unsaved, isBrief, onDismiss }: UnsavedCardProps) {
	const names = namesInBrief(
		unsaved.map(({ subject }) => subject),
		NAMED_ON_SCREEN,
	);
	const problem = unsaved[unsaved.length - 1]?.problem;
	useSpoken(dotted("Not saved", names, problem), true);
	const retry = (
		<Button
			tone="plain"
			label="Try again"
			onPress={() => {
				for (const failure of unsaved) failure.retry();
			}}
		/>
	);
	return isBrief ? (
		<View style={styles.line}>
			<AppText variant="label" numberOfLines={2} style={styles.names}>
				{`Not saved: ${names}`}
			</AppText>
			{retry}
		</View>
	) : (
		<ScanCard
			icon={TriangleAlert}
			color={colors.text}
			fill={colors.danger}
			verdict="Not saved"
			subject={names}
			detail={problem}
			onDismiss={onDismiss}
		>
			{retry}
		</ScanCard>
	);
}

const styles = StyleSheet.create({
	line: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.small,
		padding: space.hair,
		paddingLeft: space.medium,
		borderRadius: RADIUS + space.hair,
		backgroundColor: colors.danger,
	},
	names: { flex: 1 },
});
