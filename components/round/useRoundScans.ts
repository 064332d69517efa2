import { useState } from "react";
import { ledger } from "@/config/ledger";
import type { Sighting } from "@/domain/round";
import type { Scan, ScanSource } from "@/domain/scan";
import {
	byHand,
	byScan,
	type RoundScan,
	recordScan,
} from "@/services/ledger/checks";
import { openRound } from "@/services/ledger/roundMembership";
import { type Pulse, pulse } from "@/services/platform/haptics";
import { placeIn } from "@/stores/whereabouts";
import { describeFailure } from "@/utils/failure";

export type ShownScan =
	| RoundScan
	| { kind: "undone"; deviceId: string }
	| { kind: "failed"; problem: string; retry(): void };

const PULSES: Record<ShownScan["kind"], Pulse> = {
	checked: "success",
	repeat: "light",
	undone: "light",
	discarded: "heavy",
	unknown: "warning",
	unusable: "error",
	failed: "error",
};

/** Stores each scan of a round, then pulses and shows it: feedback follows the write. */
export function useRoundScans() {
	const [shown, setShown] = useState<ShownScan>();
	const [sighting, setSighting] = useState<Sighting>(byScan(null));

	function attempt(write: () => ShownScan): void {
		let outcome: ShownScan;
		try {
			outcome = write();
		} catch (error) {
			outcome = {
				kind: "failed",
				problem: describeFailure(error),
				retry: () => attempt(write),
			};
		}
		pulse(PULSES[outcome.kind]);
		setShown(outcome);
	}

	function record(scan: Scan, source: ScanSource): void {
		const place = placeIn(openRound(ledger)?.id);
		const seen = source === "typed" ? byHand("ID typed", place) : byScan(place);
		setSighting(seen);
		attempt(() => recordScan(ledger, scan, seen));
	}

	/** `sighting` is how the code on the card was seen, for the card's own buttons. */
	return { shown, sighting, record, attempt };
}
