import { formatDay, localDay } from "@/domain/days";
import { type Device, isActive } from "@/domain/device/device";
import type { Search } from "@/domain/list/search";
import { type Room, roomsOf } from "@/domain/round/rooms";
import {
	inStartingOrder,
	type Progress,
	type ResultRow,
	type Round,
} from "@/domain/round/round";
import {
	checkedRowOf,
	missingRowOf,
	noteRowsOf,
} from "@/domain/round/roundResults";
import {
	chosenScope,
	finishedScope,
	fitsScope,
	isFollowUp,
	type Scope,
} from "@/domain/round/roundScope";
import {
	addToLastSeen,
	lastFinishedNumber,
	rebuildLastSeen,
	roundThatMissed,
} from "@/services/ledger/lastSeen";
import type { Ledger } from "@/services/ledger/ledger";
import {
	isInRound,
	memberCount,
	memberRooms,
	openRound,
	requireOpenRound,
} from "@/services/ledger/roundMembership";
import { sequelOf } from "@/services/ledger/roundSequel";
import { claimStrayCodes } from "@/services/ledger/roundUpkeep";
import { endUndos } from "@/services/ledger/undo";
import { Refusal } from "@/utils/failure";
import { isSameValue } from "@/utils/searchKey";

const todayInWords = (ledger: Ledger) => formatDay(localDay(ledger.now()));

export function startRound(
	ledger: Ledger,
	name: string,
	scope: Scope | null = null,
): Round {
	if (openRound(ledger))
		throw new Refusal("A round is already open. Finish it first.");
	const round: Round = {
		id: ledger.newId(),
		name: name.trim() || todayInWords(ledger),
		startedAt: ledger.now().toISOString(),
		finishedAt: null,
		state: "Open",
		progress: null,
		scope,
		number: lastFinishedNumber(ledger) + 1,
	};
	ledger.store.put("rounds", round);
	return round;
}

/** The devices that a round of this scope would start with. */
export function devicesInScope({ store }: Ledger, scope: Scope | null) {
	return store
		.list("devices")
		.filter((device) => isActive(device) && fitsScope(scope, device));
}

/** Those of the devices that a round can count. */
export const countable = ({ store }: Ledger, deviceIds: readonly string[]) =>
	deviceIds.filter((id) => isActive(store.get("devices", id)));

export function startFollowUp(ledger: Ledger, round: Round): Round {
	const stillMissing = resultRows(ledger, round).flatMap((row) =>
		row.outcome === "NotFound" &&
		sequelOf(ledger, round, row) === "StillMissing"
			? (row.deviceId ?? [])
			: [],
	);
	return startRound(
		ledger,
		`Follow-up ${todayInWords(ledger)}`,
		chosenScope(stillMissing, round.name),
	);
}

export function openProgress(ledger: Ledger): Progress {
	const round = openRound(ledger);
	return {
		checked: ledger.store.count("checks"),
		total: round ? memberCount(ledger, round) : 0,
	};
}

function devicesInRound(
	ledger: Ledger,
	{ query, byWords }: Search = { query: "" },
): Device[] {
	const round = openRound(ledger);
	const devices: Device[] = [];
	if (!round) return devices;
	for (const { device } of ledger.list.search(query, undefined, byWords))
		if (isInRound(ledger, device, round)) devices.push(device);
	return devices;
}

function splitByCheck({ store }: Ledger, { location, items }: Room<Device>) {
	const checked: Device[] = [];
	const unchecked: Device[] = [];
	for (const device of items)
		(store.get("checks", device.id) ? checked : unchecked).push(device);
	return { location, checked, unchecked };
}

/** The open round's devices that match a search, room by room. */
export function openRooms(ledger: Ledger, search?: Search) {
	return roomsOf(devicesInRound(ledger, search)).map((room) =>
		splitByCheck(ledger, room),
	);
}

/** How many devices are still to be checked in a room. Undefined where the round has none there. */
export function leftIn(ledger: Ledger, place: string): number | undefined {
	const round = openRound(ledger);
	const rooms = round ? memberRooms(ledger, round) : [];
	const room = rooms.find(({ location }) => isSameValue(location, place));
	return room && splitByCheck(ledger, room).unchecked.length;
}

/** A finished round's frozen rows, or the open round's as they stand. */
export function resultRows(ledger: Ledger, round: Round): readonly ResultRow[] {
	const { store } = ledger;
	if (round.state === "Finished")
		return store.get("roundResults", round.id)?.rows ?? [];
	// Of a follow-up, its scope says so once for all of them.
	const wasMissing = ({ id }: Device) =>
		!isFollowUp(round.scope) && roundThatMissed(ledger, id) !== undefined;
	return devicesInRound(ledger)
		.map((device) => {
			const check = store.get("checks", device.id);
			return check
				? checkedRowOf(device, check)
				: missingRowOf(device, wasMissing(device));
		})
		.concat(
			noteRowsOf(store.list("roundNotes"), (id) => store.get("devices", id)),
		);
}

export function finishRound(ledger: Ledger): Round {
	const { store } = ledger;
	const open = requireOpenRound(ledger);
	// The clock may have been set back.
	const end = Math.max(ledger.now().getTime(), Date.parse(open.startedAt));
	return store.transaction(() => {
		claimStrayCodes(ledger, store.list("roundNotes"));
		const finished: Round = {
			...open,
			// One that format 2 began has none yet.
			number: open.number || lastFinishedNumber(ledger) + 1,
			state: "Finished",
			finishedAt: new Date(end).toISOString(),
			progress: openProgress(ledger),
			scope: finishedScope(open.scope),
		};
		const result = { id: open.id, rows: [...resultRows(ledger, open)] };
		store.add("roundResults", result);
		addToLastSeen(ledger, result);
		endUndos(ledger);
		store.put("rounds", finished);
		for (const { deviceId } of store.list("checks"))
			store.delete("checks", deviceId);
		for (const { id } of store.list("roundNotes"))
			store.delete("roundNotes", id);
		return finished;
	});
}

/** The newest first. */
export function finishedRounds(rounds: readonly Round[]): Round[] {
	return inStartingOrder(rounds)
		.filter(({ state }) => state === "Finished")
		.reverse();
}

export function deleteFinishedRound(ledger: Ledger, roundId: string): void {
	const { store } = ledger;
	store.transaction(() => {
		store.delete("roundResults", roundId);
		store.delete("rounds", roundId);
		rebuildLastSeen(ledger);
	});
}
