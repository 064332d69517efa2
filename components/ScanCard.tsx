import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Icon } from "@/components/ui/Icon";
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
	/** Buttons. */
	children?: ReactNode;
};

/** The result of a scan, large enough to read at arm's length. It never blocks the camera. */
export function ScanCard({
	icon,
	color,
	fill = colors.card,
	verdict,
	subject,
	detail,
	children,
}: ScanCardProps) {
	return (
		<View style={[styles.card, { backgroundColor: fill, borderColor: color }]}>
			<View role="status" style={styles.text}>
				<View style={styles.verdict}>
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
			{children ? <ButtonRow>{children}</ButtonRow> : null}
		</View>
	);
}

const styles = StyleSheet.create({
	card: {
		gap: 12,
		padding: space.medium,
		borderRadius: RADIUS,
		borderWidth: 2,
	},
	text: { gap: space.hair },
	verdict: { flexDirection: "row", alignItems: "center", gap: space.small },
});
