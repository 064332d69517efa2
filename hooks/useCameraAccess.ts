import { useIsFocused } from "@react-navigation/native";
import { Camera } from "expo-camera";
import { useEffect, useState } from "react";
import { AppState, Linking } from "react-native";
import { reportFailure } from "@/stores/toast";

type CameraPermission = {
	access: "asking" | "granted" | "denied";
	isAppActive: boolean;
	openSettings(): void;
};

// A browser has no such function.
const openSettings = () => void Linking.openSettings?.()?.catch(reportFailure);

/** Asks for the camera on first use, and follows what the user later does in system settings. */
export function useCameraPermission(): CameraPermission {
	const [isAppActive, setAppActive] = useState(
		AppState.currentState !== "background",
	);
	const [access, setAccess] = useState<CameraPermission["access"]>("asking");

	useEffect(() => {
		const follow = ({ granted }: { granted: boolean }) =>
			setAccess(granted ? "granted" : "denied");
		// Asking pauses an Android app even where the answer is already yes.
		Camera.getCameraPermissionsAsync()
			.then((permission) =>
				permission.granted
					? permission
					: Camera.requestCameraPermissionsAsync(),
			)
			.then(follow, () => setAccess("denied"));

		const appState = AppState.addEventListener("change", (state) => {
			setAppActive(state === "active");
			if (state !== "active") return;
			// Only read: Android's question pauses the app, so asking on each return would never end.
			Camera.getCameraPermissionsAsync().then((permission) => {
				if (permission.status !== "undetermined") follow(permission);
			}, reportFailure);
		});
		return () => appState.remove();
	}, []);

	return { access, isAppActive, openSettings };
}

/** `isInFront`: the screen is focused and the app is active. Mount a camera only then. */
export function useCameraAccess() {
	const { isAppActive, ...permission } = useCameraPermission();
	return { ...permission, isInFront: useIsFocused() && isAppActive };
}
