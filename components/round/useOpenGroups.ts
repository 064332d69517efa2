import xor from "lodash/xor";
import { useCallback, useState } from "react";

/** Which groups of a list are open: all or none, except those that the user has tapped since. */
export function useOpenGroups(startsOpen: boolean) {
	const [{ areOpen, toggled }, setGroups] = useState({
		areOpen: startsOpen,
		toggled: [] as string[],
	});
	return {
		areOpen,
		isOpen: useCallback(
			(title: string) => areOpen !== toggled.includes(title),
			[areOpen, toggled],
		),
		toggle: (title: string) =>
			setGroups({ areOpen, toggled: xor(toggled, [title]) }),
		toggleAll: () => setGroups({ areOpen: !areOpen, toggled: [] }),
	};
}
