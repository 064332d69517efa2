import xor from "lodash/xor";
import { useCallback, useState } from "react";

/** Which groups of a list are open: all or none, except those that the user has tapped since. */
export function useFolds(startsOpen: boolean) {
	const [{ areOpen, toggled }, setFolds] = useState({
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
			setFolds({ areOpen, toggled: xor(toggled, [title]) }),
		toggleAll: () => setFolds({ areOpen: !areOpen, toggled: [] }),
	};
}
