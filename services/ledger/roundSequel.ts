import type { Moment } from "@/domain/days";
import { type Device, isActive } from "@/domain/device/device";
import type { ResultRow, Round } from "@/domain/round/round";
import {
	type Sequel,
	type SinceTheRound,
	summariseEndings,
} from "@/domain/round/sequel";
import { editDevice } from "@/services/ledger/devices";
import { historyOf } from "@/services/ledger/history";
import {
	hasTurnedUp,
	lastCheckedAt,
	lastRoomOf,
} from "@/services/ledger/lastSeen";
import type { Ledger } from "@/services/ledger/ledger";
import { isSameValue } from "@/utils/searchKey";

/** The row's device today. That of an unknown code is the one that has been given it since. */
export const deviceOfRow = ({ store, index }: Ledger, row: ResultRow) =>
	row.deviceId === null
		? index.byQrId(row.qrId)
		: store.get("devices", row.deviceId);

/** It may have been moved and put back, which only its history tells. */
function wasMovedAfter(ledger: Ledger, device: Device, moment: Moment) {
	return (
		device.updatedAt > moment &&
		historyOf(ledger, device.id).some(
			({ at, changes }) =>
				at > moment &&
				changes.some(
					([field, from, to]) =>
						field === "location" &&
						!isSameValue(from as string | null, to as string | null),
				),
		)
	);
}

function sequelOfFinding(
	ledger: Ledger,
	{ finishedAt }: Round,
	row: ResultRow,
	device: Device,
): Sequel {
	if (isSameValue(device.location, row.foundAt)) return "Moved";
	if (!isActive(device)) return "Discarded";
	if (
		row.finding === "MovedSince" ||
		!isSameValue(device.location, row.location) ||
		(finishedAt && wasMovedAfter(ledger, device, finishedAt))
	)
		return "Relocated";
	return isSameValue(lastRoomOf(ledger, device), row.foundAt)
		? "ToMove"
		: "SeenElsewhere";
}

/** What the latest evidence says of a row's device, where there is anything to say. Screen, Move and reports all go by it. */
export function sequelOf(
	ledger: Ledger,
	round: Round,
	row: ResultRow,
): Sequel | undefined {
	const device = deviceOfRow(ledger, row);
	if (row.deviceId === null) return device && "Registered";
	const wasMissed = row.outcome === "NotFound" && round.finishedAt !== null;
	if (wasMissed && hasTurnedUp(ledger, round, row.deviceId)) return "TurnedUp";
	if (!device) return row.outcome === "Removed" ? undefined : "Deleted";
	if (row.finding) return sequelOfFinding(ledger, round, row, device);
	if (!wasMissed) return undefined;
	return isActive(device) ? "StillMissing" : "Discarded";
}

export const rowsToMove = (
	ledger: Ledger,
	round: Round,
	rows: readonly ResultRow[],
) =>
	rows.filter(
		(row) => row.finding && sequelOf(ledger, round, row) === "ToMove",
	);

/** Records each device where its row found it, unless later evidence says otherwise. Returns how many moved. */
export function moveFound(
	ledger: Ledger,
	round: Round,
	rows: readonly ResultRow[],
): number {
	const movable = rowsToMove(ledger, round, rows);
	ledger.store.transaction(() => {
		for (const { deviceId, foundAt } of movable)
			editDevice(ledger, deviceId as string, { location: foundAt }, "round");
	});
	return movable.length;
}

/** What has become of the devices that a round did not find. Undefined while it is open, or if it found them all. */
export function sinceTheRound(
	ledger: Ledger,
	round: Round,
	rows: readonly ResultRow[],
): SinceTheRound | undefined {
	const missing = rows.filter(({ outcome }) => outcome === "NotFound");
	if (!round.progress || missing.length === 0) return undefined;
	const endings = missing.map((row) => ({
		row,
		sequel: sequelOf(ledger, round, row) ?? "StillMissing",
		lastCheckedAt: lastCheckedAt(ledger, row.deviceId ?? ""),
	}));
	return summariseEndings(round.progress, endings, ledger.now().toISOString());
}
