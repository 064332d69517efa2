import {
	FlashList,
	type FlashListProps,
	type FlashListRef,
} from "@shopify/flash-list";
import { memo, use, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardSpacer } from "@/components/ui/KeyboardSpacer";
import { IsCovered } from "@/components/ui/ScreenFrame";
import { space } from "@/constants/theme";

type RowListProps<Item> = FlashListProps<Item> & {
	/** The list goes back to its top when this changes. */
	resetKey?: string;
};

const NO_ANCHORING = { disabled: true };
// A screenful in the first pass, and few rows beyond it: each one is redrawn by every search and sort.
const FIRST_PASS = { initialDrawBatchSize: 10 };
// At rest it only needs a row that ends out of view, for a screen reader to move on to.
const DRAW_DISTANCE = { atRest: 2, scrolled: 80 };

// FlashList lays out every row that it is given, at each change. So it gets more only as the user nears their end.
const FIRST_ROWS = 60;
const GROWTH = 4;
const SCREENS_AHEAD = 3;

function List<Item>({ resetKey, data, ...props }: RowListProps<Item>) {
	const list = useRef<FlashListRef<Item>>(null);
	const [grown, setGrown] = useState({ resetKey, limit: FIRST_ROWS });
	const limit = grown.resetKey === resetKey ? grown.limit : FIRST_ROWS;
	const rows = useMemo(() => data?.slice(0, limit), [data, limit]);
	const [hasScrolled, setScrolled] = useState(false);
	const noteScroll = hasScrolled ? undefined : () => setScrolled(true);
	function grow() {
		if (data && data.length > limit)
			setGrown({ resetKey, limit: limit * GROWTH });
	}
	// biome-ignore lint/correctness/useExhaustiveDependencies: `resetKey` is its trigger
	useEffect(() => {
		if (list.current?.getAbsoluteLastScrollOffset())
			list.current.scrollToOffset({ offset: 0, animated: false });
	}, [resetKey]);
	return (
		<FlashList
			ref={list}
			data={rows}
			onEndReached={grow}
			onEndReachedThreshold={SCREENS_AHEAD}
			maintainVisibleContentPosition={NO_ANCHORING}
			overrideProps={FIRST_PASS}
			drawDistance={DRAW_DISTANCE[hasScrolled ? "scrolled" : "atRest"]}
			onScrollBeginDrag={noteScroll}
			onScroll={noteScroll}
			keyboardShouldPersistTaps="handled"
			ListFooterComponent={KeyboardSpacer}
			contentContainerStyle={styles.content}
			{...props}
		/>
	);
}

const SteadyList = memo(List) as typeof List;

/**
 * A long list in the screen's gutter. Only rows on screen are mounted, and they are reused, so keep them stateless.
 * While covered it stays as it was, because it could not measure new rows and would draw them all.
 */
export function RowList<Item>(props: RowListProps<Item>) {
	const shown = useRef<RowListProps<Item>>(undefined);
	if (!use(IsCovered)) shown.current = props;
	return shown.current && <SteadyList {...shown.current} />;
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: space.gutter, paddingBottom: space.medium },
});
