import { useNavigation } from "@react-navigation/native";
import attempt from "lodash/attempt";
import { useEffect, useRef, useState } from "react";
import type { ScanControls } from "@/components/scan/ScanView";
import { useLens } from "@/components/scan/useLens";
import { ledger } from "@/config/ledger";
import {
	type Decoded,
	interpretPicture,
	interpretScan,
	type Scan,
	type ScanSource,
} from "@/domain/scan";
import { createScanGate } from "@/domain/scanGate";
import { useCameraAccess } from "@/hooks/useCameraAccess";
import { useJob } from "@/hooks/useJob";
import { suggestDevices } from "@/services/ledger/suggestDevices";
import { dropCachedImage } from "@/services/platform/cachedImage";
import { prepareDecoder } from "@/services/platform/decoder";
import { pickImage } from "@/services/platform/pickImage";
import { readCodesIn } from "@/services/platform/readImage";
import { useScanHolds } from "@/stores/scanHold";
import { reportFailure, showToast } from "@/stores/toast";

const interpret = (decoded: Decoded) =>
	interpretScan(decoded, ledger.index.byQrId);

/** Calls `onScan` once for each label that the camera or a picked photo shows, and for each typed ID. */
export function useScanControls(
	onScan: (scan: Scan, source: ScanSource) => void,
): ScanControls {
	const navigation = useNavigation();
	const { access, isInFront, openSettings } = useCameraAccess();
	const lens = useLens();
	const [hasDecoder, setHasDecoder] = useState(false);
	const [hasFailed, setFailed] = useState(false);
	const [isTyping, setTyping] = useState(false);
	const isHeld = useScanHolds((holds) => holds > 0);
	const [gate] = useState(createScanGate);
	const photoJob = useJob();

	const isWanted =
		access === "granted" && hasDecoder && isInFront && !photoJob.isBusy;
	const isListening = isWanted && !hasFailed && !isTyping && !isHeld;
	// The browser's camera keeps the first callback that it was given.
	const latest = useRef({ onScan, isListening });
	latest.current = { onScan, isListening };

	useEffect(() => {
		prepareDecoder().then(() => setHasDecoder(true), reportFailure);
	}, []);

	// Coming back to the screen, or flipping, gives a camera that failed another try.
	useEffect(() => setFailed(false), [isInFront, lens.isFront]);

	useEffect(() => {
		if (!isListening) return;
		gate.resume(Date.now());
		return () => gate.forgetPassed(Date.now());
	}, [isListening, gate]);

	async function scanPhoto() {
		const image = await pickImage();
		if (!image) return;
		const codes = await readCodesIn(
			image.uri,
			(code) => interpret(code).kind === "device",
		).finally(() => attempt(dropCachedImage, image.uri));
		if (!navigation.isFocused()) return;
		const { scan, labels } = interpretPicture(codes.map(interpret));
		latest.current.onScan(scan, "photo");
		if (labels > 1)
			showToast(
				`The picture shows ${labels} labels, and one was used. Crop it to use another.`,
			);
	}

	function finishTyping(scan: Scan) {
		setTyping(false);
		onScan(scan, "typed");
	}

	return {
		camera:
			access === "denied"
				? "denied"
				: hasFailed
					? "failed"
					: isWanted
						? "on"
						: "off",
		lens,
		isReadingPhoto: photoJob.isBusy,
		typing: isTyping
			? {
					suggest: (typed) => suggestDevices(ledger, typed),
					onPick: (device) => finishTyping({ kind: "device", device }),
					onUnknown: (code) => finishTyping({ kind: "unknown", code }),
					onClose: () => setTyping(false),
				}
			: undefined,
		onFrame(decoded) {
			// Frames still arrive just after a scan has opened another screen.
			if (!latest.current.isListening || !navigation.isFocused()) return;
			if (gate.admits(decoded, Date.now()))
				latest.current.onScan(interpret(decoded), "camera");
		},
		onCameraReady: () => gate.resume(Date.now()),
		onCameraError: () => setFailed(true),
		onRetry: () => setFailed(false),
		onFromPhoto: () => void photoJob.run(scanPhoto),
		onTypeId: () => setTyping(true),
		onOpenSettings: openSettings,
	};
}
