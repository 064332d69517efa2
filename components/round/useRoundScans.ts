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
import { recordAct, type Undo, undoAct } from "@/services/ledger/undo";
import { type Pulse, pulse } from "@/services/platform/haptics";
import { describeUndone } from "@/stores/undo";
import { placeIn } from "@/stores/whereabouts";
import { describeFailure } from "@/utils/failure";

export type ShownScan =
	| RoundScan
	| { kind: "undone"; deviceId: string; verdict: string }
	| { kind: "failed"; problem: string; retry(): void };

const PULSES: Record<ShownScan["kind"], Pulse> = {
	checked: "success",
	repeat: "light",
	outside: "warning",
	undone: "light",
	discarded: "heavy",
	unknown: "warning",
	unusable: "error",
	failed: "error",
};

/** Stores each scan of a round, then pulses and shows it: feedback follows the write. */
export function useRoundScans() {
	const [shown, setShown] = useState<ShownScan>();
	const [undo, setUndo] = useState<Undo>();
	const [sighting, setSighting] = useState<Sighting>(byScan(null));

	function attempt(write: () => ShownScan): void {
		let outcome: ShownScan;
		try {
			const act = recordAct(ledger, write);
			outcome = act.result;
			setUndo(outcome.kind === "undone" ? undefined : act.undo);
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

	function takeBack(deviceId: string, last: Undo): void {
		attempt(() => ({
			kind: "undone",
			deviceId,
			verdict: describeUndone(undoAct(ledger, last)),
		}));
	}

	function record(scan: Scan, source: ScanSource): void {
		const place = placeIn(openRound(ledger)?.id);
		const seen = source === "typed" ? byHand("ID typed", place) : byScan(place);
		setSighting(seen);
		attempt(() => recordScan(ledger, scan, seen));
	}

	/** `sighting` is how the code on the card was seen, for the card's own buttons. */
	return {
		shown,
		sighting,
		record,
		attempt,
		/** Takes back what the card shows, where that changed a device or its check. */
		undo:
			undo && (shown?.kind === "checked" || shown?.kind === "repeat")
				? () => takeBack(shown.deviceId, undo)
				: undefined,
	};
}
