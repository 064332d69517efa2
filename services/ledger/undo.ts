import chunk from "lodash/chunk";
import pick from "lodash/pick";
import { MAX_DEVICES } from "@/domain/device/device";
import { qrKey } from "@/domain/device/qrId";
import {
	deviceIn,
	inverseOf,
	stampOf,
	type UndoStep,
} from "@/services/ledger/inverse";
import type { Ledger } from "@/services/ledger/ledger";
import { noteOn } from "@/services/ledger/roundMembership";
import { claimStrayCodes } from "@/services/ledger/roundUpkeep";
import {
	type PackedWrite,
	packWrite,
	unpackWrite,
	type Write,
} from "@/services/storage/format";
import type { Change } from "@/services/storage/store";
import type { Row, Rows } from "@/services/storage/tables";
import { FORMAT_VERSION } from "@/services/storage/upgrades";
import { Refusal } from "@/utils/failure";

/** The exact inverse of one act. Run it at most once. */
export type Undo = { era: number; steps: readonly UndoStep[] };

/** In devices. An act that touched none counts as one. */
export type Undone = { undone: number; skipped: number };

/** What an act, or one turn of a long one, wrote. `undo` is undefined where it changed nothing. */
export type Recorded = { changes: readonly Change[]; undo: Undo | undefined };

/** Runs one act of the user's as one transaction. */
export function recordAct<Result>(
	ledger: Ledger,
	act: () => Result,
): Recorded & { result: Result } {
	const { result, changes } = ledger.store.record(act);
	const steps = inverseOf(ledger, changes);
	return {
		result,
		changes,
		undo: steps.length > 0 ? { era: ledger.undoEra, steps } : undefined,
	};
}

export const canUndo = (ledger: Ledger, { era }: Undo) =>
	era === ledger.undoEra;

/** For an act that has no Undo, and after which the earlier ones would be wrong. */
export function endUndos(ledger: Ledger): void {
	ledger.undoEra++;
	for (const { id } of ledger.store.list("keptUndos"))
		ledger.store.delete("keptUndos", id);
}

/** Whether putting a device back would break a rule of the ledger. */
function isBlocked({ store, index }: Ledger, step: UndoStep): boolean {
	const device = deviceIn(step);
	if (!device) return false;
	const present = store.get("devices", device.id);
	if (!present && store.count("devices") >= MAX_DEVICES) return true;
	const holder =
		present?.qrId === device.qrId ? undefined : index.byQrId(device.qrId);
	return (
		holder !== undefined && holder.id !== device.id && holder.id !== step.twinId
	);
}

/** Other decimals would change the meaning of every price that has been entered since. */
function wouldRescale({ store }: Ledger, { writes }: UndoStep): boolean {
	return (
		writes.some(({ row }) => row && "currencyDecimals" in row) &&
		store.list("devices").some(({ purchasePrice }) => purchasePrice !== null)
	);
}

function apply(ledger: Ledger, { table, id, row }: Write): void {
	if (!row) ledger.store.delete(table, id);
	else
		ledger.store.put(
			table,
			table === "settings" ? { ...ledger.settings(), ...row } : row,
		);
}

/** Takes an act back in one transaction. A device that has changed since, or whose ID is now taken, is skipped. */
export function undoAct(ledger: Ledger, undo: Undo): Undone {
	if (!canUndo(ledger, undo))
		throw new Refusal("This can no longer be undone.");
	const unchanged = new Set(
		undo.steps.filter((step) => stampOf(ledger, step) === step.stamp),
	);
	const devices = undo.steps.filter(({ deviceId }) => deviceId !== null);
	// An act that was worked out in turns can have several.
	const rest = undo.steps.filter(({ deviceId }) => deviceId === null);

	return ledger.store.transaction(() => {
		function take(step: UndoStep): boolean {
			if (
				!unchanged.has(step) ||
				isBlocked(ledger, step) ||
				wouldRescale(ledger, step)
			)
				return false;
			for (const write of step.writes) apply(ledger, write);
			return true;
		}
		const undone = devices.filter(take).length;
		const skipped = devices.length - undone;
		const isRestUndone = skipped === 0 && rest.filter(take).length > 0;
		// An ID that comes back may have been scanned meanwhile, as an unknown code.
		claimStrayCodes(
			ledger,
			devices.map((step) => {
				const device = deviceIn(step);
				return device && noteOn(ledger, "UnknownSeen", qrKey(device.qrId));
			}),
		);
		return devices.length > 0
			? { undone, skipped }
			: { undone: Number(isRestUndone), skipped: Number(!isRestUndone) };
	});
}

/** The files of the photos that an act deleted. They stay for as long as it can be undone. */
export function filesHeldBy({ steps }: Undo): string[] {
	return steps.flatMap(({ writes }) =>
		writes.flatMap(({ row }) => (row && "filePath" in row ? row.filePath : [])),
	);
}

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

/** Stores an act's Undo under `name`, in place of the last. It goes in the act's transaction, which must delete no photo. */
export function keepUndo(
	ledger: Ledger,
	name: string,
	steps: Undo["steps"],
	summary: string,
): void {
	const { store } = ledger;
	const at = ledger.now().toISOString();
	for (const { id } of keptRows(ledger, name)) store.delete("keptUndos", id);
	for (const [place, some] of chunk(steps, STEPS_PER_ROW).entries()) {
		store.add("keptUndos", {
			id: keptId(name, place),
			summary,
			at,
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

export function undoKeptAct(ledger: Ledger, name: string): Undone {
	const kept = keptRows(ledger, name);
	if (kept.length === 0) throw new Refusal("This can no longer be undone.");
	const steps = kept.flatMap(({ steps, format }) =>
		steps.map((step) => ({
			...step,
			writes: step.writes.map((write) => unpackKept(ledger, write, format)),
		})),
	);
	return ledger.store.transaction(() => {
		for (const { id } of kept) ledger.store.delete("keptUndos", id);
		return undoAct(ledger, { era: ledger.undoEra, steps });
	});
}
