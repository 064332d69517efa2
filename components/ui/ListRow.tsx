import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { colors, space } from "@/constants/theme";

type ListRowProps = {
	title: string;
	caption: string;
	/** A further line, which wraps. */
	detail?: string;
	detailLines?: number;
	icon: ReactNode;
	/** Stands after the title. Without a fill it is quiet. */
	badge?: { text: string; color: string; fill?: string };
	/** What the icons say, for a screen reader. */
	spoken?: string;
	/** A control of its own at the end of the row. */
	action?: ReactNode;
	/** Given, the row is one of those that can be selected. */
	isSelected?: boolean;
	onPress?: () => void;
	onLongPress?: () => void;
};

export function ListRow({
	title,
	caption,
	detail,
	detailLines,
	icon,
	badge,
	spoken,
	action,
	isSelected,
	onPress,
	onLongPress,
}: ListRowProps) {
	const label = [title, badge?.text, caption, detail, spoken]
		.filter(Boolean)
		.join(", ");
	const style = [styles.main, action ? styles.fill : styles.ruled];
	// A list redraws a screenful of these on every keystroke, so there is no view that layout can do without.
	const content = (
		<>
			{icon}
			{isSelected !== undefined && (
				<View style={[styles.ring, isSelected && styles.selected]}>
					{isSelected && <Icon of={Check} />}
				</View>
			)}
			<View style={styles.text}>
				<AppText numberOfLines={1}>{title}</AppText>
				{badge && (
					<AppText
						variant="caption"
						color={badge.color}
						numberOfLines={1}
						style={
							badge.fill
								? [styles.badge, { backgroundColor: badge.fill }]
								: undefined
						}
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
						numberOfLines={detailLines}
						style={styles.ownLine}
					>
						{detail}
					</AppText>
				) : null}
			</View>
		</>
	);
	const main = onPress ? (
		<Touchable
			label={label}
			// A phone reads the first, and a browser the second. Another role would remount the row under a long press.
			{...{
				accessibilityState: { selected: isSelected },
				"aria-pressed": isSelected,
			}}
			onPress={onPress}
			onLongPress={onLongPress}
			style={style}
		>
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
	// It lies over the icon, so that starting a selection moves no text.
	ring: {
		position: "absolute",
		left: -8,
		width: 40,
		height: 40,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 20,
		borderWidth: 1,
		borderColor: colors.inputLine,
	},
	selected: { backgroundColor: colors.primary, borderColor: colors.primary },
	ownLine: { width: "100%" },
	badge: {
		paddingHorizontal: space.small,
		paddingVertical: 2,
		borderRadius: 11,
		overflow: "hidden",
	},
});
