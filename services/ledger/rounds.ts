import sortBy from "lodash/sortBy";
import { formatDay, localDay, type Moment } from "@/domain/days";

import { roomsOf } from "@/domain/rooms";
import type { Progress, ResultRow, Round } from "@/domain/round";
import { isCheckedRow, resultRowsOf } from "@/domain/roundResults";
import type { Ledger } from "@/services/ledger/ledger";
import { openRound } from "@/services/ledger/roundMembership";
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
		store.put("roundResults", {
			id: open.id,
			rows: [...resultRows(ledger, open)],
		});
		store.put("rounds", finished);
		for (const { deviceId } of store.list("checks"))
			store.delete("checks", deviceId);
		for (const { id } of store.list("roundNotes"))
			store.delete("roundNotes", id);
	});
	return finished;
}

/** The newest first. */
export function finishedRounds(rounds: readonly Round[]): Round[] {
	return sortBy(
		rounds.filter(({ state }) => state === "Finished"),
		"finishedAt",
	).reverse();
}

export function deleteFinishedRound({ store }: Ledger, roundId: string): void {
	store.transaction(() => {
		store.delete("roundResults", roundId);
		store.delete("rounds", roundId);
	});
}

/** When a finished round last found the device. It reads rounds only as far back as it has to. */
export function lastFound(
	ledger: Ledger,
	deviceId: string,
): Moment | undefined {
	for (const round of finishedRounds(ledger.store.list("rounds"))) {
		const row = resultRows(ledger, round).find(
			(each) => each.deviceId === deviceId && isCheckedRow(each),
		);
		if (row?.at) return row.at;
	}
	return undefined;
}
