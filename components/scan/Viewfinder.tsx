import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import type { Lens } from "@/components/scan/useLens";
import { colors, RADIUS, space } from "@/constants/theme";

type ViewfinderProps = { lens: Lens };

const LARGEST_SIDE = 264;
/** Spreading two fingers this many times apart crosses the whole zoom range. */
const FULL_PINCH = 5;
const STROKE = 4;

/** A dimmed mask with a rounded window, which zooms when pinched. It guides the aim: the whole picture is scanned. */
export function Viewfinder({ lens }: ViewfinderProps) {
	const [side, setSide] = useState(0);
	const zoomAt = (scale: number) =>
		lens.savedZoom + Math.log(scale) / Math.log(FULL_PINCH);
	const pinch = Gesture.Pinch()
		.runOnJS(true)
		.onUpdate(({ scale }) => lens.onZoom(zoomAt(scale)))
		.onEnd(({ scale }) => lens.onZoomEnd(zoomAt(scale)));

	return (
		<GestureDetector gesture={pinch} touchAction="pan-y">
			<View
				style={styles.finder}
				onLayout={({ nativeEvent: { layout } }) => {
					const room = Math.min(
						layout.width * 0.7,
						layout.height - space.medium,
					);
					setSide(Math.floor(Math.min(room, LARGEST_SIDE)));
				}}
			>
				<View style={StyleSheet.absoluteFill}>
					<View style={styles.dim} />
					<View style={styles.row}>
						<View style={styles.dim} />
						{side > 0 && <Window side={side} />}
						<View style={styles.dim} />
					</View>
					<View style={styles.dim} />
				</View>
			</View>
		</GestureDetector>
	);
}

function Window({ side }: { side: number }) {
	const radius = Math.min(RADIUS, side / 5);
	const edge = STROKE / 2;
	const bend = radius - edge;
	const arm = side / 10;
	const turned = (angle: number) => `rotate(${angle} ${side / 2} ${side / 2})`;
	return (
		<Svg aria-hidden width={side} height={side}>
			{[0, 90, 180, 270].flatMap((angle) => [
				<Path
					key={`corner ${angle}`}
					transform={turned(angle)}
					d={`M0 0V${radius}A${radius} ${radius} 0 0 1 ${radius} 0Z`}
					fill={colors.scrim}
				/>,
				<Path
					key={`bracket ${angle}`}
					transform={turned(angle)}
					d={`M${edge} ${radius + arm}v${-arm}a${bend} ${bend} 0 0 1 ${bend} ${-bend}h${arm}`}
					fill="none"
					stroke={colors.link}
					strokeWidth={STROKE}
					strokeLinecap="round"
				/>,
			])}
		</Svg>
	);
}

const styles = StyleSheet.create({
	finder: { flexGrow: 1, minHeight: 80, overflow: "hidden" },
	row: { flexDirection: "row" },
	dim: { flex: 1, backgroundColor: colors.scrim },
});
