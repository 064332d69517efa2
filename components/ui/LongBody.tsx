import {
	Children,
	type ReactNode,
	startTransition,
	use,
	useCallback,
	useEffect,
	useRef,
	useState,
} from "react";
import {
	AccessibilityInfo,
	Platform,
	ScrollView,
	StyleSheet,
	View,
} from "react-native";
import { bodyContentStyle } from "@/components/ui/Screen";
import { IsCovered } from "@/components/ui/ScreenFrame";

type LongBodyProps = {
	/** How many of the sections usually fill a phone's screen. */
	atFirst: number;
	children: ReactNode;
};

const UNMEASURED = Number.POSITIVE_INFINITY;

/** Longer than a scan, a tap and Back take, so that those never pay for what is out of sight. */
const STAY_MS = 1200;

/** Scrolling sections. Those in view mount at once, and the rest when the user scrolls or stays. */
export function LongBody({ atFirst, children }: LongBodyProps) {
	const [mounted, setMounted] = useState(atFirst);
	const [wantsAll, setWantsAll] = useState(false);
	const wantAll = useCallback(() => setWantsAll(true), []);
	const edges = useRef({ fold: 0, end: UNMEASURED });
	const sections = Children.toArray(children);
	const isWhole = mounted >= sections.length;

	// One at a time, and in a transition, so that a tap never waits for them.
	useEffect(() => {
		if (wantsAll && !isWhole) startTransition(() => setMounted(mounted + 1));
	}, [wantsAll, isWhole, mounted]);

	function fillView(measured: Partial<typeof edges.current>) {
		const { fold, end } = Object.assign(edges.current, measured);
		if (end >= fold || wantsAll) return;
		edges.current.end = UNMEASURED;
		setMounted(mounted + 1);
	}

	return (
		<ScrollView
			contentContainerStyle={bodyContentStyle}
			keyboardShouldPersistTaps="handled"
			scrollEventThrottle={100}
			onScroll={wantsAll ? undefined : wantAll}
			onLayout={({ nativeEvent }) =>
				fillView({ fold: nativeEvent.layout.height })
			}
		>
			{sections.slice(0, mounted)}
			{!isWhole && (
				<Rest
					key={mounted}
					onPlaced={(end) => fillView({ end })}
					onWanted={wantAll}
				/>
			)}
		</ScrollView>
	);
}

type RestProps = { onPlaced: (top: number) => void; onWanted: () => void };

/** Holds the place of the sections that are not mounted, so that there is something to scroll to. */
function Rest({ onPlaced, onWanted }: RestProps) {
	const isCovered = use(IsCovered);
	useEffect(() => {
		if (isCovered) return;
		const timer = setTimeout(onWanted, STAY_MS);
		// A browser always claims a screen reader.
		if (Platform.OS !== "web")
			void AccessibilityInfo.isScreenReaderEnabled().then(
				(isOn) => isOn && onWanted(),
			);
		return () => clearTimeout(timer);
	}, [isCovered, onWanted]);
	return (
		<View
			testID="unmounted-sections"
			onLayout={({ nativeEvent }) => onPlaced(nativeEvent.layout.y)}
			style={styles.rest}
		/>
	);
}

const styles = StyleSheet.create({
	rest: { height: 1200 },
});
