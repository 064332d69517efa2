import {
	Fragment,
	type ReactNode,
	startTransition,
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
import { Card } from "@/components/ui/Card";
import { bodyContentStyle } from "@/components/ui/Screen";
import { space } from "@/constants/theme";

type LongBodyProps = {
	/** What fills a phone's screen. */
	children: ReactNode;
	/** What follows, by heading. Until a section is mounted, its heading holds its place. */
	sections: Record<string, ReactNode>;
	/** The end of the page, which comes with the last section. */
	ending: ReactNode;
};

const ALL = Number.POSITIVE_INFINITY;

/** A scrolling body that mounts what is in view, and the rest once the user scrolls, tabs or listens towards it. */
export function LongBody({ children, sections, ending }: LongBodyProps) {
	const [mounted, setMounted] = useState(0);
	const edges = useRef({ fold: 0, waitingTop: ALL });
	const titles = Object.keys(sections);
	const isWhole = mounted >= titles.length;
	// In a transition, so that a tap never waits for it.
	const mountAll = () => startTransition(() => setMounted(ALL));

	function fillView(measured: Partial<typeof edges.current>) {
		const { fold, waitingTop } = Object.assign(edges.current, measured);
		if (waitingTop >= fold) return;
		edges.current.waitingTop = ALL;
		setMounted((count) => count + 1);
	}

	useEffect(() => {
		// A browser always claims a screen reader. There, one scrolls to the heading that it reads.
		if (Platform.OS === "web") return;
		void AccessibilityInfo.isScreenReaderEnabled().then(
			(isOn) => isOn && setMounted(ALL),
		);
	}, []);

	return (
		<ScrollView
			contentContainerStyle={bodyContentStyle}
			keyboardShouldPersistTaps="handled"
			scrollEventThrottle={100}
			onScroll={isWhole ? undefined : mountAll}
			onLayout={({ nativeEvent }) =>
				fillView({ fold: nativeEvent.layout.height })
			}
		>
			{children}
			{titles.slice(0, mounted).map((title) => (
				<Fragment key={title}>{sections[title]}</Fragment>
			))}
			{isWhole ? (
				ending
			) : (
				<View
					key={mounted}
					testID="waiting-sections"
					tabIndex={0}
					onFocus={mountAll}
					onLayout={({ nativeEvent }) =>
						fillView({ waitingTop: nativeEvent.layout.y })
					}
					style={styles.waiting}
				>
					{titles.slice(mounted).map((title) => (
						<Card key={title} title={title} style={styles.standIn} />
					))}
				</View>
			)}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	waiting: { gap: space.large },
	standIn: { minHeight: 160 },
});
