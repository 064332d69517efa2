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
	const style = [styles.main, action ? styles.fill : styles.ruled];
	// A list redraws a screenful of these on every keystroke, so there is no view that layout can do without.
	const content = (
		<>
			{icon}
			<View style={styles.text}>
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
				<AppText
					variant="caption"
					color={colors.muted}
					numberOfLines={1}
					style={styles.ownLine}
				>
					{caption}
				</AppText>
				{detail ? (
					<AppText
						variant="caption"
						color={colors.onSelected}
						style={styles.ownLine}
					>
						{detail}
					</AppText>
				) : null}
			</View>
		</>
	);
	const main = onPress ? (
		<Touchable label={label} onPress={onPress} style={style}>
			{content}
		</Touchable>
	) : (
		<View accessible style={style}>
			{content}
		</View>
	);
	if (!action) return main;
	return (
		<View style={[styles.withAction, styles.ruled]}>
			{main}
			{action}
		</View>
	);
}

const styles = StyleSheet.create({
	main: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.medium,
		paddingVertical: 12,
	},
	ruled: { borderBottomWidth: 1, borderBottomColor: colors.panel },
	withAction: { flexDirection: "row", alignItems: "center", gap: space.small },
	fill: { flex: 1 },
	text: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: space.small,
	},
	ownLine: { width: "100%" },
	badge: {
		paddingHorizontal: space.small,
		paddingVertical: 2,
		borderRadius: 11,
		overflow: "hidden",
	},
});
