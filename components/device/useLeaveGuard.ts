import {
	type NavigationAction,
	useNavigation,
	usePreventRemove,
} from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";

/** Holds the screen while it has unsaved changes, against Back, a swipe and the hardware button alike. */
export function useLeaveGuard(hasChanges: boolean) {
	const navigation = useNavigation();
	const [heldAction, setHeldAction] = useState<NavigationAction>();
	const isLeaving = useRef(false);

	usePreventRemove(hasChanges, ({ data }) => {
		// An action that has been held once is let through the second time.
		if (isLeaving.current) return navigation.dispatch(data.action);
		Keyboard.dismiss();
		setHeldAction(data.action);
	});

	function leaveBy(navigate: () => void) {
		isLeaving.current = true;
		navigate();
	}
	return {
		isAsking: heldAction !== undefined,
		stay: () => setHeldAction(undefined),
		discard: () => heldAction && leaveBy(() => navigation.dispatch(heldAction)),
		leaveBy,
	};
}
