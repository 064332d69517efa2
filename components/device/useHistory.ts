import { useMemo } from "react";
import { ledger } from "@/config/ledger";
import { amongChanges } from "@/domain/device/datedNote";
import { useDevice } from "@/hooks/useLedger";
import { notesOf } from "@/services/ledger/datedNotes";
import { historyOf } from "@/services/ledger/history";

/** A device with its changes and notes, the newest first. Every change to those is a change to the device. */
export function useHistory(deviceId: string) {
	const device = useDevice(deviceId);
	return useMemo(() => {
		const entries = device ? historyOf(ledger, device.id) : [];
		const notes = device ? notesOf(ledger, device.id) : [];
		return { device, entries, notes, happenings: amongChanges(entries, notes) };
	}, [device]);
}
