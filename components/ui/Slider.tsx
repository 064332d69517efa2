import clamp from "lodash/clamp";
import type { LucideIcon } from "lucide-react-native";
import { useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Icon } from "@/components/ui/Icon";
import { colors, RADIUS, space, TOUCH_SIZE } from "@/constants/theme";

type SliderProps = {
	label: string;
	icon: LucideIcon;
	/** From 0 to 1. */
	value: number;
	onChange: (value: number) => void;
};

const THUMB = 24;
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];
/** By the name of a screen reader's action, or of a key. */
const STEPS: Record<string, number> = {
	increment: 0.1,
	ArrowRight: 0.1,
	ArrowUp: 0.1,
	decrement: -0.1,
	ArrowLeft: -0.1,
	ArrowDown: -0.1,
};

export function Slider({ label, icon, value, onChange }: SliderProps) {
	const width = useRef(0);
	const change = (wanted: number) => onChange(clamp(wanted, 0, 1));
	const step = (name: string) => STEPS[name] && change(value + STEPS[name]);
	const follow = ({ x }: { x: number }) =>
		change((x - THUMB / 2) / (width.current - THUMB));
	const drag = Gesture.Pan()
		.runOnJS(true)
		.minDistance(0)
		.onBegin(follow)
		.onUpdate(follow);
	const keys = Platform.OS === "web" && {
		onKeyDown: ({ key }: { key: string }) => step(key),
	};
	const percent = Math.round(value * 100);

	return (
		<View style={styles.pill}>
			<Icon of={icon} size="medium" />
			<GestureDetector gesture={drag}>
				<View
					accessible
					role="slider"
					tabIndex={0}
					aria-label={label}
					aria-valuemin={0}
					aria-valuemax={100}
					aria-valuenow={percent}
					accessibilityActions={ACTIONS}
					onAccessibilityAction={(event) => step(event.nativeEvent.actionName)}
					{...(keys as object)}
					onLayout={({ nativeEvent }) => {
						width.current = nativeEvent.layout.width;
					}}
					style={styles.reach}
				>
					<View style={styles.track}>
						<View style={[styles.filled, { width: `${percent}%` }]} />
						<View style={styles.thumb} />
					</View>
				</View>
			</GestureDetector>
		</View>
	);
}

const styles = StyleSheet.create({
	pill: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: space.small,
		paddingHorizontal: 14,
		borderRadius: RADIUS,
		backgroundColor: colors.selected,
	},
	reach: { flex: 1, height: TOUCH_SIZE, justifyContent: "center" },
	track: {
		flexDirection: "row",
		alignItems: "center",
		height: 4,
		marginHorizontal: THUMB / 2,
		borderRadius: 2,
		backgroundColor: colors.screen,
	},
	filled: { height: 4, borderRadius: 2, backgroundColor: colors.link },
	thumb: {
		width: THUMB,
		height: THUMB,
		marginHorizontal: -THUMB / 2,
		borderRadius: THUMB / 2,
		backgroundColor: colors.text,
	},
});
