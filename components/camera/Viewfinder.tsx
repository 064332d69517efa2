import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";
import { LensControls } from "@/components/camera/LensControls";
import type { Lens } from "@/components/camera/useLens";
import { colors, RADIUS, space, TOUCH_SIZE } from "@/constants/theme";

type ViewfinderProps = {
	lens: Lens;
	/** The window is shaped for a barcode. */
	isWide?: boolean;
	/** Gives the height of its middle, from the top of the parent. */
	onWindowMoved?: (middle: number) => void;
};

const LARGEST_SIDE = 264;
/** The corner buttons stand in margins this wide, beside the window. */
const MARGIN = TOUCH_SIZE + 2 * space.small;
const SMALLEST_HEIGHT = 120;
/** Any lower, and the slider gives its room to the window. A pinch still zooms. */
const HEIGHT_FOR_SLIDER = SMALLEST_HEIGHT + MARGIN;
/** Spreading two fingers this many times apart crosses the whole zoom range. */
const FULL_PINCH = 5;
/** Lighter than the bands that carry text, so that the picture stays clear. */
const MASK = `${colors.screen}59`;
const STROKE = 4;

/** How much of the viewfinder's height the slider leaves. */
export const heightForWindow = (height: number) =>
	height >= HEIGHT_FOR_SLIDER ? height - MARGIN : height;

/** A light mask with a rounded window, and the lens's controls around it. It guides the aim: the whole picture is scanned. */
export const Viewfinder = memo(function Viewfinder({
	lens,
	isWide,
	onWindowMoved,
}: ViewfinderProps) {
	const [size, setSize] = useState<{ width: number; height: number }>();
	const hasSlider = !size || size.height >= HEIGHT_FOR_SLIDER;
	const across = Math.floor(
		Math.min((size?.width ?? 0) - 2 * MARGIN, LARGEST_SIDE),
	);
	const down = Math.floor(
		Math.min(heightForWindow(size?.height ?? 0) - space.medium, across),
	);
	const zoomAt = (scale: number) =>
		lens.savedZoom + Math.log(scale) / Math.log(FULL_PINCH);
	const pinch = Gesture.Pinch()
		.runOnJS(true)
		.onUpdate(({ scale }) => lens.onZoom(zoomAt(scale)))
		.onEnd(({ scale }) => lens.onZoomEnd(zoomAt(scale)));

	return (
		<View
			style={styles.finder}
			onLayout={({ nativeEvent: { layout } }) => {
				setSize(layout);
				onWindowMoved?.(layout.y + heightForWindow(layout.height) / 2);
			}}
		>
			<GestureDetector gesture={pinch} touchAction="pan-y">
				<View style={StyleSheet.absoluteFill}>
					<View style={styles.dim} />
					<View style={styles.row}>
						<View style={styles.dim} />
						{down > 0 && (
							<Window width={isWide ? across : down} height={down} />
						)}
						<View style={styles.dim} />
					</View>
					<View style={[styles.dim, hasSlider && styles.underSlider]} />
				</View>
			</GestureDetector>
			<LensControls lens={lens} hasSlider={hasSlider} />
		</View>
	);
});

function Window({ width, height }: { width: number; height: number }) {
	const radius = Math.min(RADIUS, height / 5);
	const edge = STROKE / 2;
	const bend = radius - edge;
	const arm = height / 10;
	const mirrors = [
		"scale(1 1)",
		`translate(${width} 0) scale(-1 1)`,
		`translate(0 ${height}) scale(1 -1)`,
		`translate(${width} ${height}) scale(-1 -1)`,
	];
	return (
		<Svg aria-hidden testID="scan-window" width={width} height={height}>
			{mirrors.flatMap((mirror) => [
				<Path
					key={`corner ${mirror}`}
					transform={mirror}
					d={`M0 0V${radius}A${radius} ${radius} 0 0 1 ${radius} 0Z`}
					fill={MASK}
				/>,
				<Path
					key={`bracket ${mirror}`}
					transform={mirror}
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
	finder: { flexGrow: 1, minHeight: SMALLEST_HEIGHT, overflow: "hidden" },
	row: { flexDirection: "row" },
	dim: { flex: 1, backgroundColor: MASK },
	underSlider: { flexBasis: MARGIN },
});
