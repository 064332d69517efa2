import { CameraView } from "expo-camera";
import Camera from "lucide-react-native/icons/camera";
import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { CameraTurn } from "@/components/camera/CameraTurn";
import { NoCamera } from "@/components/camera/NoCamera";
import { keepPhoto } from "@/components/photo/photoCare";
import { takeWhenReady } from "@/components/photo/takeWhenReady";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import type { ScreenProps } from "@/constants/routes";
import { useCameraAccess } from "@/hooks/useCameraAccess";
import { useJob } from "@/hooks/useJob";
import { showToast } from "@/stores/toast";

export default function PhotoCameraScreen({
	navigation,
	route,
}: ScreenProps<"PhotoCamera">) {
	const { access, isInFront, openSettings } = useCameraAccess();
	const { isBusy, run } = useJob();
	const camera = useRef<CameraView>(null);
	const isReady = useRef(false);
	const [hasFailed, setFailed] = useState(false);
	const isShown = access === "granted" && isInFront && !hasFailed;
	// A camera that is mounted anew has to start again.
	useEffect(() => {
		if (!isShown) isReady.current = false;
	}, [isShown]);

	const take = () =>
		run(async () => {
			const uri = await takeWhenReady(camera, () => isReady.current);
			if (!uri) return;
			await keepPhoto(route.params.deviceId, uri);
			if (navigation.isFocused()) navigation.goBack();
			showToast("Photo added");
		});

	return (
		<Screen
			title="Take a photo"
			onBack={navigation.goBack}
			footer={
				isShown && (
					<Button
						label="Take photo"
						icon={Camera}
						isBusy={isBusy}
						onPress={take}
					/>
				)
			}
		>
			{isShown && (
				<CameraTurn>
					<CameraView
						ref={camera}
						testID="photo-camera"
						style={styles.camera}
						onCameraReady={() => {
							isReady.current = true;
						}}
						onMountError={() => setFailed(true)}
					/>
				</CameraTurn>
			)}
			{(access === "denied" || hasFailed) && (
				<NoCamera
					camera={access === "denied" ? "denied" : "failed"}
					otherwise="go back and choose a saved picture"
					onOpenSettings={openSettings}
					onRetry={() => setFailed(false)}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	camera: { flex: 1 },
});
