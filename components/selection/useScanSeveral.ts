import { useCallback, useRef, useState } from "react";
import type { Scan } from "@/domain/scan/scan";
import { announce } from "@/services/platform/announce";
import { type Pulse, pulse } from "@/services/platform/haptics";
import { dotted } from "@/utils/text";

/** What the last scan, or taking one out, came to. */
export type News = {
	outcome: keyof typeof OUTCOMES;
	subject?: string;
	deviceId?: string;
};

export const OUTCOMES = {
	added: { words: "Added", pulse: "success" },
	repeat: { words: "Already in the list", pulse: "light" },
	takenOut: { words: "Taken out", pulse: "light" },
	unknown: { words: "Unknown code, skipped", pulse: "warning" },
	unusable: { words: "Not an equipment code", pulse: "error" },
} satisfies Record<string, { words: string; pulse: Pulse }>;

export type ScanSeveral = ReturnType<typeof useScanSeveral>;

/** Gathers scanned devices, in the order of their scans. They stay while the switch is off, until the Scanner closes. */
export function useScanSeveral() {
	const [isOn, setOn] = useState(false);
	const [shown, setShown] = useState<{ deviceIds: string[]; news?: News }>({
		deviceIds: [],
	});
	// Several labels can arrive between two redraws.
	const gathered = useRef(shown.deviceIds);
	const getDeviceIds = useCallback(() => gathered.current, []);

	function tell(news: News | undefined, deviceIds = gathered.current) {
		gathered.current = deviceIds;
		setShown({ deviceIds, news });
		if (!news) return;
		const outcome = OUTCOMES[news.outcome];
		pulse(outcome.pulse);
		announce(
			dotted(outcome.words, news.subject, `${deviceIds.length} scanned`),
		);
	}

	function onScan(scan: Scan) {
		if (scan.kind === "unusable") return tell({ outcome: "unusable" });
		if (scan.kind === "unknown")
			return tell({ outcome: "unknown", subject: scan.code });
		const { id: deviceId, name: subject } = scan.device;
		if (gathered.current.includes(deviceId))
			return tell({ outcome: "repeat", subject, deviceId });
		tell({ outcome: "added", subject, deviceId }, [
			...gathered.current,
			deviceId,
		]);
	}

	return {
		...shown,
		isOn,
		getDeviceIds,
		onScan,
		toggle: () => setOn(!isOn),
		takeOut: (deviceId: string, subject?: string) =>
			tell(
				{ outcome: "takenOut", subject },
				gathered.current.filter((id) => id !== deviceId),
			),
		takeAllOut: () => tell(undefined, []),
	};
}
