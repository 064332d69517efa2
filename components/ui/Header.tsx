import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { space, TOUCH_SIZE } from "@/constants/theme";

export type HeaderProps = {
	title: string;
	onBack?: () => void;
	/** In Back's place, on a screen that has none. */
	shortcut?: ReactNode;
	/** At most one icon button, on the right. */
	action?: ReactNode;
};

export const Header = memo(function Header({
	title,
	onBack,
	shortcut,
	action,
}: HeaderProps) {
	return (
		<View style={styles.header}>
			<View style={styles.side}>
				{onBack ? (
					<IconButton label="Back" icon={ArrowLeft} onPress={onBack} />
				) : (
					shortcut
				)}
			</View>
			<AppText
				role="heading"
				variant="title"
				centered
				maxFontSizeMultiplier={1.4}
				style={styles.title}
			>
				{title}
			</AppText>
			<View style={styles.side}>{action}</View>
		</View>
	);
});

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		minHeight: 64,
		paddingHorizontal: 12,
		paddingVertical: space.small,
	},
	side: { width: TOUCH_SIZE },
	title: { flex: 1 },
});

export const headerStyle = styles.header;
