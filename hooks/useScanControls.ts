import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import type { ScanControls } from "@/components/ScanView";
import { ledger } from "@/config/ledger";
import {
	type Decoded,
	interpretScan,
	type Scan,
	type ScanSource,
} from "@/domain/scan";
import { createScanGate } from "@/domain/scanGate";
import { useCameraAccess } from "@/hooks/useCameraAccess";
import { useJob } from "@/hooks/useJob";
import { prepareDecoder } from "@/services/platform/decoder";
import { pickImage } from "@/services/platform/pickImage";
import { readCodesIn } from "@/services/platform/readImage";
import { reportFailure } from "@/stores/toast";

/** Calls `onScan` once for each label that the camera or a picked photo shows. */
export function useScanControls(
	onScan: (scan: Scan, source: ScanSource) => void,
): ScanControls {
	const navigation = useNavigation();
	const { access, isInFront, openSettings } = useCameraAccess();
	const [hasDecoder, setHasDecoder] = useState(false);
	const [gate] = useState(createScanGate);
	const photoJob = useJob();
	// The browser's camera keeps the first callback that it was given.
	const latestOnScan = useRef(onScan);
	latestOnScan.current = onScan;

	useEffect(() => {
		prepareDecoder().then(() => setHasDecoder(true), reportFailure);
	}, []);

	const isOn =
		access === "granted" && hasDecoder && isInFront && !photoJob.isBusy;
	useEffect(() => {
		if (isOn) gate.resume(Date.now());
	}, [isOn, gate]);

	const report = (decoded: Decoded, source: ScanSource) =>
		latestOnScan.current(interpretScan(decoded, ledger.index.byQrId), source);

	return {
		camera: isOn ? "on" : access === "denied" ? "denied" : "off",
		onFrame(decoded) {
			// Frames still arrive just after a scan has opened another screen.
			if (navigation.isFocused() && gate.admits(decoded, Date.now()))
				report(decoded, "camera");
		},
		onCameraReady: () => gate.resume(Date.now()),
		onFromPhoto: () =>
			photoJob.run(async () => {
				const image = await pickImage();
				if (image) report((await readCodesIn(image))[0] ?? {}, "photo");
			}),
		onOpenSettings: openSettings,
	};
}
