import { useState } from "react";
import { describeUndone } from "@/actions/undo";
import { ledger } from "@/config/ledger";
import type { Device } from "@/domain/device/device";
import type { Sighting } from "@/domain/round/round";
import {
	acceptedSuggestion,
	type Scan,
	type ScanSource,
} from "@/domain/scan/scan";
import {
	byScan,
	dismissCode,
	isPlaceInDoubt,
	type RoundScan,
	recordScan,
	seeDevice,
	sightingOf,
} from "@/services/ledger/checks";
import { openRound } from "@/services/ledger/roundMembership";
import { recordAct, type Undo, undoAct } from "@/services/ledger/undo";
import { type Pulse, pulse } from "@/services/platform/haptics";
import { dismissToast, useToast } from "@/stores/toast";
import { placeIn, useWhereabouts } from "@/stores/whereabouts";
import { describeFailure } from "@/utils/failure";

export type ShownScan =
	RoundScan | { kind: "undone"; deviceId: string; verdict: string };

/** A write that failed. `key` is its device's ID or its code, and `subject` names that. */
export type Unsaved = {
	key: string;
	subject: string;
	problem: string;
	retry(): void;
};

/** Runs a write about a device, given by its ID, or about a code, and shows what it returns. */
type Attempt = (key: string, write: () => ShownScan) => void;

const PULSES: Record<ShownScan["kind"], Pulse> = {
	checked: "success",
	repeat: "light",
	outside: "warning",
	undone: "light",
	discarded: "heavy",
	unknown: "warning",
	unusable: "error",
};

const keyOf = (scan: Scan) =>
	scan.kind === "device"
		? scan.device.id
		: scan.kind === "unknown"
			? scan.code
			: "";

/** The device on the card, if the round holds a sighting of it. */
export const seenDeviceOn = (shown: ShownScan | undefined) =>
	shown?.kind === "checked" ||
	shown?.kind === "repeat" ||
	shown?.kind === "outside"
		? shown.deviceId
		: undefined;

/** Stores each scan of a round, then pulses and shows it: feedback follows the write. */
export function useRoundScans() {
	const [shown, setShown] = useState<ShownScan>();
	const [undo, setUndo] = useState<Undo>();
	const [sighting, setSighting] = useState<Sighting>(byScan(null));
	// They stay while other labels pass, until each has been stored or put away.
	const [unsaved, setUnsaved] = useState<Unsaved[]>([]);

	const attempt: Attempt = (key, write) => {
		const others = (all: Unsaved[]) => all.filter((it) => it.key !== key);
		try {
			const { result, undo: inverse } = recordAct(ledger, write);
			setUndo(result.kind === "undone" ? undefined : inverse);
			// An earlier act's Undo would lie over the card, and be taken for this one's.
			if (inverse && !useToast.getState().toast?.isFailure) dismissToast();
			setUnsaved(others);
			pulse(PULSES[result.kind]);
			setShown(result);
		} catch (error) {
			const failure = {
				key,
				subject: ledger.store.get("devices", key)?.name ?? key,
				problem: describeFailure(error),
				retry: () => attempt(key, write),
			};
			setUnsaved((all) => [...others(all), failure]);
			pulse("error");
			setShown(undefined);
		}
	};

	function record(scan: Scan, source: ScanSource): void {
		const seen = sightingOf(scan, source, placeIn(openRound(ledger)?.id));
		attempt(keyOf(scan), () => {
			setSighting(seen);
			return recordScan(ledger, scan, seen);
		});
	}

	/** Takes an unknown code for the serial of the device that it suggested. */
	function accept(code: string, device: Device): void {
		const scan = acceptedSuggestion(device);
		const seen = sightingOf(scan, "camera", sighting.foundAt);
		attempt(device.id, () => {
			setSighting(seen);
			dismissCode(ledger, code);
			return recordScan(ledger, scan, seen);
		});
	}

	const deviceId = seenDeviceOn(shown);

	/** Stores the card's device as seen in `place`, and then does `more` in the same act. */
	function seeIn(place: string, more?: (deviceId: string) => void): void {
		if (!deviceId || !shown) return;
		attempt(deviceId, () => {
			const { kind } = seeDevice(ledger, deviceId, {
				...sighting,
				foundAt: place,
			});
			more?.(deviceId);
			if (kind !== "outside") return { ...shown };
			// A move can bring it into the scope.
			const isCounted = ledger.store.get("checks", deviceId);
			return { kind: isCounted ? "checked" : kind, deviceId };
		});
	}

	function setPlace(place: string | null): void {
		useWhereabouts.setState({ roundId: openRound(ledger)?.id, place });
		if (place === null) return;
		// A device that was seen where it belongs stays so: the user is walking on to the next room.
		if (deviceId && isPlaceInDoubt(ledger, deviceId)) seeIn(place);
	}

	return {
		shown,
		/** How the code on the card was seen, for the card's own buttons. */
		sighting,
		unsaved,
		record,
		accept,
		attempt,
		seeIn,
		setPlace,
		clearCard: () => setShown(undefined),
		forgetUnsaved: () => setUnsaved([]),
		/** Takes back what the card shows, where that changed a device or its check. */
		undo:
			undo && deviceId
				? () =>
						attempt(deviceId, () => ({
							kind: "undone",
							deviceId,
							verdict: describeUndone(undoAct(ledger, undo)),
						}))
				: undefined,
	};
}

export type RoundScans = ReturnType<typeof useRoundScans>;
