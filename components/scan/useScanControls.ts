import { useState } from "react";
import { z } from "zod";
import {
	type CodeReader,
	useCodeReader,
} from "@/components/camera/useCodeReader";
import type { DevicePickerProps } from "@/components/scan/DevicePicker";
import type { ScanChoicesProps } from "@/components/scan/ScanChoices";
import { ledger } from "@/config/ledger";
import {
	choicesAmong,
	type Decoded,
	type DeviceScan,
	isOtherCodeBeside,
	isStickerBeside,
	labelsAmong,
	lookUpCode,
	type Scan,
	type ScanSource,
	scanKey,
} from "@/domain/scan/scan";
import type { CodesInView } from "@/domain/scan/scanGate";
import { useRemembered } from "@/hooks/useRemembered";
import { suggestDevices } from "@/services/ledger/suggestDevices";
import { PICTURE_LIMIT } from "@/services/platform/readImage";
import { useScanHolds } from "@/stores/scanHold";
import { showToast } from "@/stores/toast";

export type ScanControls = CodeReader & {
	/** Present while the user types an ID. */
	typing: DevicePickerProps | undefined;
	/** Present while the user picks among devices that share a code, or among a picture's codes. */
	choosing: (ScanChoicesProps & { onClose: () => void }) | undefined;
	onTypeId: () => void;
	onBarcodes: () => void;
};

// Off at first: Android reports one code for each frame, so a maker's barcode can hide the label beside it.
const BARCODES = z.boolean().catch(false);

const lookUp = (codes: Decoded[]) =>
	codes.flatMap((code) => lookUpCode(code, ledger.index));

const isAmong = (scan: Scan, codes: Decoded[]) =>
	lookUp(codes).some((other) => scanKey(other) === scanKey(scan));

type Gatherers = {
	/**
	 * Given, the camera gathers each frame's codes. Only a lone device that has just come into view then goes to
	 * `onScan`. Whatever else it sees comes here, whenever that changes, as do a picture's several codes.
	 */
	onSight?: (scans: Scan[]) => void;
	/** Given, a code that names no device is told here, and not to `onScan`, while a device's label is in view. */
	onBeside?: () => void;
	/** Given, a picture of several labels gives all their devices at once, and how many labels named none for sure. */
	onPictured?: (sure: DeviceScan[], skipped: number) => void;
};

/**
 * Calls `onScan` once for each label that the camera or a picked photo shows, and for each typed ID, with no wait.
 * Where devices share a code, the user first picks one.
 */
export function useScanControls(
	onScan: (scan: Scan, source: ScanSource) => void,
	{ onSight, onBeside, onPictured }: Gatherers = {},
): ScanControls {
	const [readsBarcodes, setBarcodes] = useRemembered(
		"camera.barcodes",
		BARCODES,
	);
	const [isTyping, setTyping] = useState(false);
	const [choice, setChoice] = useState<{ scans: Scan[]; source: ScanSource }>();
	const isHeld = useScanHolds((holds) => holds > 0);

	function offer(scans: Scan[], source: ScanSource) {
		const [scan, another] = scans;
		if (scan && !another) onScan(scan, source);
		else if (onSight) onSight(scans);
		else setChoice({ scans, source });
	}

	function onCode(code: Decoded, earlier: Decoded[]) {
		const scans = lookUp([code]);
		const others = lookUp(earlier);
		// A device's label, its serial and its maker's stickers, side by side, are one showing of it.
		const isOld = (scan: Scan) =>
			isAmong(scan, earlier) || isStickerBeside(scan, others);
		if (scans.every(isOld)) return;
		const [scan] = scans;
		if (
			onBeside &&
			scan &&
			isOtherCodeBeside(scan, others, ledger.settings().qrPrefix)
		)
			onBeside();
		else offer(scans, "camera");
	}

	function onPicture(codes: Decoded[]) {
		const { sure, skipped } = labelsAmong(codes.map((code) => lookUp([code])));
		if (onPictured && sure.length > 0 && sure.length + skipped > 1)
			onPictured(sure, skipped);
		else offer(choicesAmong(lookUp(codes)), "photo");
		if (PICTURE_LIMIT && codes.length === 0) showToast(PICTURE_LIMIT);
	}

	function onView({ codes, earlier }: CodesInView) {
		const scans = choicesAmong(lookUp(codes));
		const [scan, another] = scans;
		if (scan?.kind === "device" && !another && !isAmong(scan, earlier))
			onScan(scan, "camera");
		else onSight?.(scans);
	}

	const reader = useCodeReader({
		readsBarcodes,
		isPaused: isTyping || isHeld || choice !== undefined,
		onCode,
		onView: onSight && onView,
		onPicture,
		// A quick look may find only some of several labels.
		isWanted: (code) => !onPictured && lookUp([code])[0]?.kind === "device",
	});

	function finishTyping(scan: Scan) {
		setTyping(false);
		onScan(scan, "typed");
	}

	return {
		...reader,
		typing: isTyping
			? {
					suggest: (typed, byWords) => suggestDevices(ledger, typed, byWords),
					onPick: (device) => finishTyping({ kind: "device", device }),
					onUnknown: (code) => finishTyping({ kind: "unknown", code }),
					onClose: () => setTyping(false),
				}
			: undefined,
		choosing: choice && {
			scans: choice.scans,
			onPick(scan) {
				setChoice(undefined);
				onScan(scan, choice.source);
			},
			onClose: () => setChoice(undefined),
		},
		onTypeId: () => setTyping(true),
		onBarcodes: () => setBarcodes(!readsBarcodes),
	};
}
