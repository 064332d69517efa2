import { useMemo } from "react";
import { ledger } from "@/config/ledger";
import { useDevice } from "@/hooks/useLedger";
import { historyOf } from "@/services/ledger/history";

/** A device and its history, the newest first. Every change to the one is a change to the other. */
export function useHistory(deviceId: string) {
	const device = useDevice(deviceId);
	const entries = useMemo(
		() => (device ? historyOf(ledger, device.id) : []),
		[device],
	);
	return { device, entries };
}
