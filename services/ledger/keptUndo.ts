import chunk from "lodash/chunk";
import pick from "lodash/pick";
import type { RoundNote } from "@/domain/round/round";
import type { Ledger } from "@/services/ledger/ledger";
import { openRound } from "@/services/ledger/roundMembership";
import {
	NO_LONGER_UNDOABLE,
	openRoundId,
	type Undo,
	type Undone,
	undoAct,
} from "@/services/ledger/undo";
import {
	type PackedWrite,
	packWrite,
	unpackWrite,
	type Write,
} from "@/services/storage/format";
import type { Row, Rows } from "@/services/storage/tables";
import { FORMAT_VERSION } from "@/services/storage/upgrades";
import { Refusal } from "@/utils/failure";

type KeptStep = Rows["keptUndos"]["steps"][number];

/** A long Undo takes several rows, so that it is never one text of many megabytes. */
const STEPS_PER_ROW = 500;

const keptId = (name: string, place: number) =>
	place === 0 ? name : `${name}-${place}`;

function keptRows({ store }: Ledger, name: string) {
	const rows: Rows["keptUndos"][] = [];
	for (;;) {
		const row = store.get("keptUndos", keptId(name, rows.length));
		if (!row) return rows;
		rows.push(row);
	}
}

export function dropKeptUndo(ledger: Ledger, name: string): void {
	const { store } = ledger;
	store.transaction(() => {
		for (const { id } of keptRows(ledger, name)) store.delete("keptUndos", id);
	});
}

/** Stores an act's Undo under `name`, in place of the last. It goes in the act's transaction, which must delete no photo. */
export function keepUndo(
	ledger: Ledger,
	name: string,
	steps: Undo["steps"],
	summary: string,
): void {
	const { store } = ledger;
	const at = ledger.now().toISOString();
	dropKeptUndo(ledger, name);
	for (const [place, some] of chunk(steps, STEPS_PER_ROW).entries()) {
		store.add("keptUndos", {
			id: keptId(name, place),
			summary,
			at,
			roundId: openRoundId(ledger),
			format: FORMAT_VERSION,
			steps: some.map((step) => ({
				...step,
				writes: step.writes.map(packWrite),
			})),
		});
	}
}

/** A kept write to the settings holds only those that changed, so today's stand in for the rest while it is read. */
function unpackKept(ledger: Ledger, write: PackedWrite, format: number): Write {
	const [table, id, changed] = write;
	if (table !== "settings") return unpackWrite(write, format);
	const whole = { ...ledger.settings(), ...(changed as object) };
	const { row } = unpackWrite([table, id, whole], format);
	return { table, id, row: pick(row, Object.keys(changed as object)) as Row };
}

/** A stamp holds the device's notes in the round as its format wrote them. */
function upgradeStamp({ deviceId, stamp }: KeptStep, format: number): string {
	if (deviceId === null || format === FORMAT_VERSION) return stamp;
	const [roundId, [revision, check, photos, notes, ...rest]] =
		JSON.parse(stamp);
	const upgraded = notes?.map(
		(note: RoundNote) => unpackWrite(["roundNotes", note.id, note], format).row,
	);
	return JSON.stringify([
		roundId,
		[revision, check, photos, upgraded, ...rest],
	]);
}

/** Format 2 did not keep the round, so there the clock decides. */
function roundOfKept(
	ledger: Ledger,
	{ format, roundId, at }: Rows["keptUndos"],
) {
	if (format > 2) return roundId;
	const round = openRound(ledger);
	return round && round.startedAt <= at ? round.id : null;
}

/** One that takes nothing back is kept: it may work once a later act is undone. */
export function undoKeptAct(ledger: Ledger, name: string): Undone {
	const kept = keptRows(ledger, name);
	if (!kept[0]) throw new Refusal(NO_LONGER_UNDOABLE);
	const roundId = roundOfKept(ledger, kept[0]);
	const steps = kept.flatMap(({ steps, format }) =>
		steps.map((step) => ({
			...step,
			stamp: upgradeStamp(step, format),
			writes: step.writes.map((write) => unpackKept(ledger, write, format)),
		})),
	);
	const undo = { era: ledger.undoEra, roundId, yearsAsOf: kept[0].at, steps };
	return ledger.store.transaction(() => {
		const undone = undoAct(ledger, undo);
		if (undone.undone > 0)
			for (const { id } of kept) ledger.store.delete("keptUndos", id);
		return undone;
	});
}
