import clamp from "lodash/clamp";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

type PagerProps<Item> = {
	label: string;
	items: readonly Item[];
	index: number;
	onSwipe: (index: number) => void;
	renderItem: (item: Item) => ReactNode;
};

/** Pages that are swiped sideways. Only the one in view and its neighbours are drawn. */
export function Pager<Item extends { id: string }>({
	label,
	items,
	index,
	onSwipe,
	renderItem,
}: PagerProps<Item>) {
	const scroller = useRef<ScrollView>(null);
	const [width, setWidth] = useState(0);
	/** The page in view. Undefined until the pages have their size and the first has been put in place. */
	const inView = useRef<number>(undefined);

	function jumpTo(page: number) {
		inView.current = page;
		scroller.current?.scrollTo({ x: page * width, animated: false });
	}

	useEffect(() => {
		if (inView.current !== undefined && inView.current !== index) jumpTo(index);
	});

	return (
		<ScrollView
			ref={scroller}
			testID="pager"
			role="group"
			aria-label={label}
			tabIndex={0}
			horizontal
			pagingEnabled
			showsHorizontalScrollIndicator={false}
			scrollEventThrottle={16}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
			onContentSizeChange={() => width > 0 && jumpTo(index)}
			onScroll={({ nativeEvent: { contentOffset } }) => {
				const nearest = Math.round(contentOffset.x / width);
				const page = clamp(nearest, 0, items.length - 1);
				if (inView.current === undefined || page === inView.current) return;
				inView.current = page;
				onSwipe(page);
			}}
			style={styles.pager}
		>
			{items.map((item, place) => (
				<View
					key={item.id}
					aria-hidden={place !== index}
					style={[styles.page, { width }]}
				>
					{Math.abs(place - index) <= 1 && renderItem(item)}
				</View>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	pager: { flex: 1 },
	page: { height: "100%" },
});
