import {
	FlashList,
	type FlashListProps,
	type FlashListRef,
} from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/constants/theme";

type RowListProps<Item> = FlashListProps<Item> & {
	/** The list goes back to its top when this changes. */
	resetKey?: string;
};

const NO_ANCHORING = { disabled: true };

/** A long list in the screen's gutter. Only rows on screen are mounted, and they are reused, so keep them stateless. */
export function RowList<Item>({ resetKey, ...props }: RowListProps<Item>) {
	const list = useRef<FlashListRef<Item>>(null);

	useEffect(() => {
		list.current?.scrollToOffset({ offset: 0, animated: false });
	}, [resetKey]);
	return (
		<FlashList
			ref={list}
			maintainVisibleContentPosition={NO_ANCHORING}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.content}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: space.gutter, paddingBottom: space.medium },
});
