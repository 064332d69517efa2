import { NavigationContext } from "@react-navigation/native";
import attempt from "lodash/attempt";
import { use, useEffect, useRef, useState } from "react";
import type { ScanCameraProps } from "@/components/camera/ScanCamera";
import { useLens } from "@/components/camera/useLens";
import type { Decoded } from "@/domain/scan/scan";
import { type CodesInView, createScanGate } from "@/domain/scan/scanGate";
import { useCameraPermission } from "@/hooks/useCameraAccess";
import { useJob } from "@/hooks/useJob";
import { dropCachedImage } from "@/services/platform/cachedImage";
import { prepareDecoder } from "@/services/platform/decoder";
import { pickImage } from "@/services/platform/pickImage";
import { readCodesIn } from "@/services/platform/readImage";
import { reportFailure } from "@/stores/toast";

export type CodeReader = ScanCameraProps & {
	camera: "off" | "on" | "denied" | "failed";
	isReadingPhoto: boolean;
	onFromPhoto: () => void;
	onOpenSettings: () => void;
	onRetry: () => void;
	/** The codes in view are reported again. */
	forgetSeen: () => void;
};

type Listener = {
	readsBarcodes: boolean;
	/** The camera keeps running, but reports nothing. */
	isPaused: boolean;
	/** At once, for each showing of a code. */
	onCode?: (code: Decoded, earlier: Decoded[]) => void;
	/** In place of `onCode`: whenever the view changes, once the whole frame has arrived. */
	onView?: (view: CodesInView) => void;
	onPicture: (codes: Decoded[]) => void;
	/** Such a code ends the search of a picture. */
	isWanted: (code: Decoded) => boolean;
};

/** A frame's codes arrive in one burst. A phone rounds this up to its next redraw. */
const GATHER_MS = 10;

/** The camera and From photo, as a source of codes. It works on a screen and in a panel. */
export function useCodeReader(listener: Listener): CodeReader {
	const navigation = use(NavigationContext);
	const { access, isAppActive, openSettings } = useCameraPermission();
	const lens = useLens();
	const [hasDecoder, setHasDecoder] = useState(false);
	const [hasFailed, setFailed] = useState(false);
	const [gate] = useState(createScanGate);
	const gathering = useRef<ReturnType<typeof setTimeout>>(undefined);
	const photoJob = useJob();

	const isWanted =
		access === "granted" && hasDecoder && isAppActive && !photoJob.isBusy;
	const isListening = isWanted && !hasFailed && !listener.isPaused;
	// The browser's camera keeps the first callback that it was given.
	const latest = useRef({ ...listener, isListening });
	latest.current = { ...listener, isListening };
	const isCovered = () => navigation?.isFocused() === false;

	useEffect(() => {
		prepareDecoder().then(() => setHasDecoder(true), reportFailure);
		return () => clearTimeout(gathering.current);
	}, []);

	// Coming back to the app, or flipping, gives a camera that failed another try.
	// biome-ignore lint/correctness/useExhaustiveDependencies: the two are its triggers
	useEffect(() => setFailed(false), [isAppActive, lens.isFront]);

	useEffect(() => {
		if (!isListening) return;
		gate.resume(Date.now());
		return () => gate.forgetPassed(Date.now());
	}, [isListening, gate]);

	// Listeners, not state: the screen must not redraw while the next one opens.
	useEffect(
		() => navigation?.addListener("blur", () => gate.forgetPassed(Date.now())),
		[navigation, gate],
	);
	useEffect(
		() =>
			navigation?.addListener("focus", () => {
				gate.resume(Date.now());
				gate.forgetView();
				setFailed(false);
			}),
		[navigation, gate],
	);

	function reportView() {
		gathering.current = undefined;
		const view = gate.takeView();
		if (view && latest.current.isListening && !isCovered())
			latest.current.onView?.(view);
	}

	function onFrame(decoded: Decoded) {
		const { isListening, onCode, onView } = latest.current;
		// Frames still arrive just after a scan has opened another screen. What they show must not open on return.
		if (!isListening || (isCovered() && !onView)) return;
		const isNew = gate.admits(decoded, Date.now());
		// Also without `onView`: a label that has counted is no longer new to it.
		gathering.current ??= setTimeout(reportView, GATHER_MS);
		if (isNew && !onView)
			onCode?.(
				decoded,
				gate.remembered().filter((code) => code !== decoded),
			);
	}

	async function scanPhoto() {
		const image = await pickImage();
		if (!image) return;
		const codes = await readCodesIn(image.uri, listener.isWanted).finally(() =>
			attempt(dropCachedImage, image.uri),
		);
		if (!isCovered()) latest.current.onPicture(codes);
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
		readsBarcodes: listener.readsBarcodes,
		isReadingPhoto: photoJob.isBusy,
		onFrame,
		onCameraReady: () => gate.resume(Date.now()),
		onCameraError: () => setFailed(true),
		onRetry: () => setFailed(false),
		forgetSeen: gate.forgetAll,
		onFromPhoto: () => void photoJob.run(scanPhoto),
		onOpenSettings: openSettings,
	};
}
