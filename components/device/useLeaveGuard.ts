import {
	type NavigationAction,
	useNavigation,
	usePreventRemove,
} from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

/** Holds the screen while it has unsaved changes, against Back, a swipe and the hardware button alike. */
export function useLeaveGuard(hasChanges: boolean) {
	const navigation = useNavigation();
	const [heldAction, setHeldAction] = useState<NavigationAction>();
	const [exit, setExit] = useState<() => void>();

	usePreventRemove(hasChanges && !exit, ({ data }) => {
		Keyboard.dismiss();
		setHeldAction(data.action);
	});
	// The guard must be down before the navigation starts, so it waits for the next render.
	useEffect(() => exit?.(), [exit]);

	const leaveBy = (navigate: () => void) => setExit(() => navigate);
	return {
		isAsking: heldAction !== undefined,
		stay: () => setHeldAction(undefined),
		discard: () => heldAction && leaveBy(() => navigation.dispatch(heldAction)),
		leaveBy,
	};
}
