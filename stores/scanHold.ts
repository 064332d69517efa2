import { useEffect } from "react";
import { create } from "zustand";

/** How many questions stand in front of the camera. A label that drifts into view must not answer them. */
export const useScanHolds = create(() => 0);

/** The camera keeps running, but reports nothing while the calling component is mounted. */
export function useScanHold(): void {
	useEffect(() => {
		useScanHolds.setState((holds) => holds + 1);
		return () => useScanHolds.setState((holds) => holds - 1);
	}, []);
}
