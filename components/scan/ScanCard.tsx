import truncate from "lodash/truncate";
import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { colors, RADIUS, space } from "@/constants/theme";

export type ScanCardProps = {
	icon: LucideIcon;
	color: string;
	fill?: string;
	/** What happened, such as "Checked". */
	verdict: string;
	/** The device's name, or the code. */
	subject?: string;
	detail?: string;
	onDismiss?: () => void;
	/** Rows to choose from. */
	rows?: ReactNode;
	/** Buttons. */
	children?: ReactNode;
};

/** Keeps a card from growing over the camera. */
export const brief = (text: string | null | undefined) =>
	truncate(text ?? "", { length: 40, omission: "…" });

/** The result of a scan, large enough to read at arm's length. It never blocks the camera. */
export function ScanCard({
	icon,
	color,
	fill = colors.card,
	verdict,
	subject,
	detail,
	onDismiss,
	rows,
	children,
}: ScanCardProps) {
	return (
		<View style={[styles.card, { backgroundColor: fill, borderColor: color }]}>
			<View role="status" style={styles.text}>
				<View style={[styles.verdict, onDismiss && styles.besideDismiss]}>
					<Icon of={icon} color={color} />
					<AppText variant="subtitle" color={color}>
						{verdict}
					</AppText>
				</View>
				{subject ? (
					<AppText variant="title" numberOfLines={2}>
						{subject}
					</AppText>
				) : null}
				{detail ? <AppText color={colors.onSelected}>{detail}</AppText> : null}
			</View>
			{rows ? <View>{rows}</View> : null}
			{children ? <ButtonRow>{children}</ButtonRow> : null}
			{onDismiss && (
				<IconButton
					label="Dismiss"
					icon={X}
					onPress={onDismiss}
					style={styles.dismiss}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	card: {
		gap: space.small,
		paddingVertical: 12,
		paddingHorizontal: space.medium,
		borderRadius: RADIUS,
		borderWidth: 2,
	},
	text: { gap: space.hair },
	verdict: { flexDirection: "row", alignItems: "center", gap: space.small },
	besideDismiss: { paddingRight: space.huge },
	dismiss: { position: "absolute", top: 0, right: space.hair },
});
