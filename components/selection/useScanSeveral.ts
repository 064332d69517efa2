import { useEffect, useState } from "react";
import { type Device, isActive } from "@/domain/device/device";
import type { DeviceScan, Scan } from "@/domain/scan/scan";
import { announce } from "@/services/platform/announce";
import { type Pulse, pulse } from "@/services/platform/haptics";
import { scanSelection } from "@/stores/selection";
import { countOf, dotted } from "@/utils/text";

/** What the last scan, or taking one out, came to. */
export type News = {
	outcome: keyof typeof OUTCOMES;
	subject?: string;
	/** The one device that it is about, which a tap takes out or, if it is only suggested, adds. */
	device?: Device;
	/** Another code was in view with its label. */
	hasSkipped?: boolean;
};

export const OUTCOMES = {
	added: { words: "Added", pulse: "success" },
	discarded: { words: "Added, but Discarded", pulse: "heavy" },
	repeat: { words: "Already in the list", pulse: "light" },
	takenOut: { words: "Taken out", pulse: "light" },
	suggested: { words: "The code ends with the serial of", pulse: "warning" },
	unknown: { words: "Unknown code, skipped", pulse: "warning" },
	unusable: { words: "Not an equipment code", pulse: "error" },
} satisfies Record<string, { words: string; pulse: Pulse }>;

export type ScanSeveral = ReturnType<typeof useScanSeveral>;

export const scannedIds = () => [...(scanSelection.use.getState().ids ?? [])];

const about = (device: Device) => ({ subject: device.name, device });

/** Gathers scanned devices, in the order of their scans. They stay while the switch is off, until the Scanner closes. */
export function useScanSeveral() {
	const [isOn, setOn] = useState(false);
	const [news, setNews] = useState<News>();
	useEffect(() => scanSelection.end, []);

	function tell(told: News) {
		setNews(told);
		const outcome = OUTCOMES[told.outcome];
		pulse(outcome.pulse);
		announce(
			dotted(outcome.words, told.subject, `${scannedIds().length} scanned`),
		);
	}

	/** Gives whether any of them is new to the list. */
	function gather(devices: Device[]): boolean {
		const before = scanSelection.use.getState().ids;
		scanSelection.add(devices.map(({ id }) => id));
		return devices.some(({ id }) => !before?.has(id));
	}

	function add(device: Device) {
		const added = isActive(device) ? "added" : "discarded";
		tell({ outcome: gather([device]) ? added : "repeat", ...about(device) });
	}

	return {
		isOn,
		news,
		add,
		toggle() {
			scanSelection.endIfSpent();
			setNews(undefined);
			setOn(!isOn);
		},
		onScan(scan: Scan) {
			if (scan.kind === "device") add(scan.device);
			else if (scan.kind === "unusable") tell({ outcome: "unusable" });
			else if (scan.suggestion)
				tell({ outcome: "suggested", ...about(scan.suggestion) });
			else tell({ outcome: "unknown", subject: scan.code });
		},
		/** The card stays with the device, whose scan did count. */
		onBeside: () =>
			setNews((last) => (last?.device ? { ...last, hasSkipped: true } : last)),
		onPictured(sure: DeviceScan[], skipped: number) {
			const devices = sure.map(({ device }) => device);
			tell({
				outcome: gather(devices) ? "added" : "repeat",
				subject: dotted(
					countOf(devices.length, "device"),
					skipped > 0 && `${countOf(skipped, "code")} skipped`,
				),
			});
		},
		takeOut({ id, name }: Device) {
			scanSelection.remove(id);
			tell({ outcome: "takenOut", subject: name });
		},
		takeAllOut() {
			scanSelection.end();
			setNews(undefined);
		},
	};
}
