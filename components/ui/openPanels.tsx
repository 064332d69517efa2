import { type ReactNode, useEffect } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { create } from "zustand";

const useOpenPanels = create<{ ids: string[] }>(() => ({ ids: [] }));

// `aria-modal` does nothing on a phone's plain view. A browser's dialog hides the rest itself.
const useIsBehind = (id?: string) =>
	useOpenPanels(
		({ ids }) =>
			Platform.OS !== "web" && ids.length > 0 && ids[ids.length - 1] !== id,
	);

/** Counts a panel as open while it is mounted, and says whether another is in front of it. */
export function usePanelIsBehind(id: string): boolean {
	useEffect(() => {
		useOpenPanels.setState(({ ids }) => ({ ids: [...ids, id] }));
		return () =>
			useOpenPanels.setState(({ ids }) => ({
				ids: ids.filter((open) => open !== id),
			}));
	}, [id]);
	return useIsBehind(id);
}

/** Keeps a screen reader out of the screens while a panel is open. */
export function BehindPanels({ children }: { children: ReactNode }) {
	return (
		<View aria-hidden={useIsBehind()} collapsable={false} style={styles.fill}>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
