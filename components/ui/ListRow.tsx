import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { colors, space } from "@/constants/theme";

type ListRowProps = {
	title: string;
	caption: string;
	/** A further line, which wraps. */
	detail?: string;
	icon: ReactNode;
	/** Stands after the title. */
	badge?: { text: string; color: string; fill: string };
	/** What the icons say, for a screen reader. */
	spoken?: string;
	/** A control of its own at the end of the row. */
	action?: ReactNode;
	onPress?: () => void;
};

export function ListRow({
	title,
	caption,
	detail,
	icon,
	badge,
	spoken,
	action,
	onPress,
}: ListRowProps) {
	const label = [title, badge?.text, caption, detail, spoken]
		.filter(Boolean)
		.join(", ");
	const content = (
		<>
			{icon}
			<View style={styles.text}>
				<View style={styles.titleLine}>
					<AppText numberOfLines={1}>{title}</AppText>
					{badge && (
						<AppText
							variant="caption"
							color={badge.color}
							numberOfLines={1}
							style={[styles.badge, { backgroundColor: badge.fill }]}
						>
							{badge.text}
						</AppText>
					)}
				</View>
				<AppText variant="caption" color={colors.muted} numberOfLines={1}>
					{caption}
				</AppText>
				{detail ? (
					<AppText variant="caption" color={colors.onSelected}>
						{detail}
					</AppText>
				) : null}
			</View>
		</>
	);
	return (
		<View style={styles.row}>
			{onPress ? (
				<Touchable label={label} onPress={onPress} style={styles.main}>
					{content}
				</Touchable>
			) : (
				<View accessible style={styles.main}>
					{content}
				</View>
			)}
			{action}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.small,
		borderBottomWidth: 1,
		borderBottomColor: colors.panel,
	},
	main: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: space.medium,
		paddingVertical: 12,
	},
	text: { flex: 1 },
	badge: {
		paddingHorizontal: space.small,
		paddingVertical: 2,
		borderRadius: 11,
		overflow: "hidden",
	},
	titleLine: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: space.small,
	},
});
