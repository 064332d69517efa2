import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";

/** Closes a screen whose subject has gone, as by a delete or an Undo. A covered one closes when it is back in front. */
export function useLeaveOnceGone(exists: boolean): void {
	const navigation = useNavigation();
	const existed = useRef(false);
	useEffect(() => {
		existed.current ||= exists;
		if (exists || !existed.current) return;
		const leave = () => navigation.goBack();
		if (!navigation.isFocused()) return navigation.addListener("focus", leave);
		leave();
	}, [exists, navigation]);
}
