import countBy from "lodash/countBy";
import { useState } from "react";
import { offerUndo, undoAtOnce } from "@/actions/undo";
import { ledger } from "@/config/ledger";
import type { Device } from "@/domain/device/device";
import { findingOf } from "@/domain/round/placing";
import type { Sighting } from "@/domain/round/round";
import {
	acceptedSuggestion,
	type DeviceScan,
	type Scan,
	type ScanSource,
} from "@/domain/scan/scan";
import {
	byScan,
	dismissCode,
	type RoundScan,
	recordScan,
	seeDevice,
	sightingOf,
} from "@/services/ledger/checks";
import { editDevice } from "@/services/ledger/devices";
import { placingInOpenRound } from "@/services/ledger/lastSeen";
import { openRound } from "@/services/ledger/roundMembership";
import { recordAct } from "@/services/ledger/undo";
import { type Pulse, pulse } from "@/services/platform/haptics";
import { showToast, tryOrReport } from "@/stores/toast";
import { placeIn } from "@/stores/whereabouts";
import { describeFailure } from "@/utils/failure";
import { countOf, dotted } from "@/utils/text";

export type ShownScan =
	RoundScan | { kind: "undone"; deviceId: string; verdict: string };

/** A write that failed. `key` is its device's ID or its code, and `subject` names that. */
export type Unsaved = {
	key: string;
	subject: string;
	problem: string;
	retry(): void;
};

/** Runs a write about a device, given by its ID, or about a code, and shows what it returns. `deed` says what it did to that device. */
type Attempt = (key: string, write: () => RoundScan, deed?: string) => void;

const DEEDS: Record<RoundScan["kind"], string> = {
	checked: "checked",
	repeat: "seen again",
	outside: "seen outside the round",
	discarded: "seen, though Discarded",
	unknown: "noted as an unknown code",
	unusable: "not an equipment code",
};

const subjectOf = (key: string) =>
	ledger.store.get("devices", key)?.name ?? key;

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

const isMisplaced = ({ device }: DeviceScan) =>
	findingOf(placingInOpenRound(ledger, device), device.location) ===
	"Misplaced";

/** Stores a picture's labels as one act, and says what they came to. */
function recordPicture(sure: DeviceScan[], skipped: number): string {
	const place = placeIn(openRound(ledger)?.id);
	const kinds = sure.map(
		(scan) => recordScan(ledger, scan, sightingOf(scan, "photo", place)).kind,
	);
	const misplaced = sure.filter(isMisplaced).length;
	return dotted(
		...Object.entries(countBy(kinds, (kind) => DEEDS[kind])).map(
			([deed, count]) => `${countOf(count, "device")} ${deed}`,
		),
		misplaced > 0 && `${misplaced} found elsewhere`,
		skipped > 0 && `${countOf(skipped, "code")} skipped`,
	);
}

/** Stores each scan of a round, then pulses and shows it: feedback follows the write. */
export function useRoundScans() {
	const [shown, setShown] = useState<ShownScan>();
	const [changeId, setChangeId] = useState<number>();
	const [sighting, setSighting] = useState<Sighting>(byScan(null));
	// They stay while other labels pass, until each has been stored or put away.
	const [unsaved, setUnsaved] = useState<Unsaved[]>([]);

	function show(key: string, write: () => ShownScan): void {
		const others = (all: Unsaved[]) => all.filter((it) => it.key !== key);
		try {
			const result = write();
			setUnsaved(others);
			pulse(PULSES[result.kind]);
			setShown(result);
		} catch (error) {
			const failure = {
				key,
				subject: subjectOf(key),
				problem: describeFailure(error),
				retry: () => show(key, write),
			};
			setUnsaved((all) => [...others(all), failure]);
			pulse("error");
			setShown(undefined);
		}
	}

	const attempt: Attempt = (key, write, deed) =>
		show(key, () => {
			const recorded = recordAct(ledger, write);
			const { result } = recorded;
			const subject = subjectOf("deviceId" in result ? result.deviceId : key);
			const description = `${subject}: ${deed ?? DEEDS[result.kind]}`;
			setChangeId(offerUndo(description, [recorded], { hasCard: true }));
			return result;
		});

	function record(scan: Scan, source: ScanSource): void {
		const seen = sightingOf(scan, source, placeIn(openRound(ledger)?.id));
		attempt(keyOf(scan), () => {
			setSighting(seen);
			return recordScan(ledger, scan, seen);
		});
	}

	function recordAll(sure: DeviceScan[], skipped: number): void {
		setShown(undefined);
		const done = tryOrReport(() =>
			recordAct(ledger, () => recordPicture(sure, skipped)),
		);
		pulse(done ? "success" : "error");
		// Labels that were all seen before change nothing, and still get an answer.
		if (done && !offerUndo(done.result, [done])) showToast(done.result);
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

	/** Does an act to the card's device, which stays on the card. */
	function amend(write: (deviceId: string) => unknown, deed: string): void {
		if (!deviceId || !shown || shown.kind === "undone") return;
		attempt(
			deviceId,
			() => {
				write(deviceId);
				// A move can bring it into the scope.
				const hasJoined =
					shown.kind === "outside" && ledger.store.get("checks", deviceId);
				return hasJoined ? { kind: "checked", deviceId } : { ...shown };
			},
			deed,
		);
	}

	return {
		shown,
		/** How the code on the card was seen, for the card's own buttons. */
		sighting,
		unsaved,
		record,
		recordAll,
		accept,
		attempt,
		/** For a label that was caught before its room was named. */
		seeIn: (room: string) =>
			amend(
				(id) => seeDevice(ledger, id, { ...sighting, foundAt: room }),
				`seen in ${room}`,
			),
		moveTo: (room: string) =>
			amend(
				(id) => editDevice(ledger, id, { location: room }, "round"),
				`moved to ${room}`,
			),
		clearCard: () => setShown(undefined),
		forgetUnsaved: () => setUnsaved([]),
		/** Takes back what the card shows, where that changed a device or its check. */
		undo:
			changeId && deviceId
				? () =>
						show(deviceId, () => ({
							kind: "undone",
							deviceId,
							verdict: undoAtOnce(changeId),
						}))
				: undefined,
	};
}

export type RoundScans = ReturnType<typeof useRoundScans>;
