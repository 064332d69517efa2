import clamp from "lodash/clamp";
import type { LucideIcon } from "lucide-react-native";
import { useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
	type SharedValue,
	useAnimatedStyle,
} from "react-native-reanimated";
import { Icon } from "@/components/ui/Icon";
import { acceptTouch, noteTouch } from "@/components/ui/tapGuard";
import { colors, RADIUS, space, TOUCH_SIZE } from "@/constants/theme";

type SliderProps = {
	label: string;
	icon: LucideIcon;
	/** From 0 to 1: where the thumb is, and where it was last let go. */
	position: SharedValue<number>;
	value: number;
	onMove: (value: number) => void;
	onRelease: (value: number) => void;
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

export function Slider({
	label,
	icon,
	position,
	value,
	onMove,
	onRelease,
}: SliderProps) {
	const width = useRef(0);
	const step = (name: string) =>
		STEPS[name] && onRelease(clamp(value + STEPS[name], 0, 1));
	const valueAt = (x: number) =>
		clamp((x - THUMB / 2) / (width.current - THUMB), 0, 1);
	const drag = Gesture.Pan()
		.withTestId(label)
		.runOnJS(true)
		.minDistance(2)
		.onUpdate(({ x }) => onMove(valueAt(x)))
		.onFinalize(({ x }, wasDragged) => {
			if (acceptTouch() || wasDragged) onRelease(valueAt(x));
		});
	const filled = useAnimatedStyle(() => ({
		width: `${position.get() * 100}%`,
	}));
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
					// iOS does not let a screen reader adjust `role="slider"`.
					accessibilityRole="adjustable"
					onStartShouldSetResponderCapture={noteTouch}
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
						<Animated.View style={[styles.filled, filled]} />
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
