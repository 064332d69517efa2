import { formatDay, localDay } from "@/domain/days";
import { roomsOf } from "@/domain/rooms";
import type { Progress, ResultRow, Round } from "@/domain/round";
import { resultRowsOf } from "@/domain/roundResults";
import { noteLastSeen, rebuildLastSeen } from "@/services/ledger/lastSeen";
import type { Ledger } from "@/services/ledger/ledger";
import { openRound } from "@/services/ledger/roundMembership";
import { endUndos } from "@/services/ledger/undo";
import { Refusal } from "@/utils/failure";

function defaultRoundName(ledger: Ledger): string {
	return formatDay(localDay(ledger.now()));
}

export function requireOpenRound(ledger: Ledger): Round {
	const round = openRound(ledger);
	if (!round) throw new Refusal("No round is open.");
	return round;
}

export function startRound(ledger: Ledger, name: string): Round {
	if (openRound(ledger))
		throw new Refusal("A round is already open. Finish it first.");
	const round: Round = {
		id: ledger.newId(),
		name: name.trim() || defaultRoundName(ledger),
		startedAt: ledger.now().toISOString(),
		finishedAt: null,
		state: "Open",
		progress: null,
	};
	ledger.store.put("rounds", round);
	return round;
}

export function openProgress({ store, index }: Ledger): Progress {
	return { checked: store.count("checks"), total: index.activeCount() };
}

/** The open round's devices that match a search, room by room. */
export function openRooms({ store, list }: Ledger, query = "") {
	return roomsOf(
		list.search(query),
		(id) => store.get("checks", id) !== undefined,
	);
}

/** A finished round's frozen rows, or the open round's as they stand. */
export function resultRows(
	{ store, list }: Ledger,
	round: Round,
): readonly ResultRow[] {
	if (round.state === "Finished")
		return store.get("roundResults", round.id)?.rows ?? [];
	return resultRowsOf(
		list.order().devices,
		(id) => store.get("checks", id),
		store.list("roundNotes"),
	);
}

export function finishRound(ledger: Ledger): Round {
	const { store } = ledger;
	const open = requireOpenRound(ledger);
	const finished: Round = {
		...open,
		state: "Finished",
		finishedAt: ledger.now().toISOString(),
		progress: openProgress(ledger),
	};
	store.transaction(() => {
		const rows = [...resultRows(ledger, open)];
		store.add("roundResults", { id: open.id, rows });
		noteLastSeen(ledger, open.id, rows);
		endUndos(ledger);
		store.put("rounds", finished);
		for (const { deviceId } of store.list("checks"))
			store.delete("checks", deviceId);
		for (const { id } of store.list("roundNotes"))
			store.delete("roundNotes", id);
	});
	return finished;
}

/** The newest first, by the order in which they were started: the clock may have been wrong. */
export function finishedRounds(rounds: readonly Round[]): Round[] {
	return rounds.filter(({ state }) => state === "Finished").reverse();
}

export function deleteFinishedRound(ledger: Ledger, roundId: string): void {
	const { store } = ledger;
	store.transaction(() => {
		store.delete("roundResults", roundId);
		store.delete("rounds", roundId);
		rebuildLastSeen(ledger);
	});
}
