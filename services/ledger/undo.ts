import isMatch from "lodash/isMatch";
import omit from "lodash/omit";
import partition from "lodash/partition";
import pick from "lodash/pick";
import type { Moment } from "@/domain/days";
import { type Device, MAX_DEVICES } from "@/domain/device/device";
import { AMOUNT_KEYS } from "@/domain/device/fields";
import { qrKey } from "@/domain/device/qrId";
import type { Settings } from "@/domain/settings";
import {
	closedYearRemark,
	hasClosedYears,
	lastClosedAt,
} from "@/services/ledger/closedYears";
import {
	deviceIn,
	inverseOf,
	stampOf,
	type UndoStep,
} from "@/services/ledger/inverse";
import type { Ledger } from "@/services/ledger/ledger";
import { noteOn, openRound } from "@/services/ledger/roundMembership";
import {
	claimStrayCodes,
	followDeviceInRound,
} from "@/services/ledger/roundUpkeep";
import {
	dropAddedField,
	isOfOwnField,
	putBack,
	restoreField,
	restoreValue,
	valuesWaitingFor,
	withinFields,
} from "@/services/ledger/undoOwnFields";
import type { Write } from "@/services/storage/format";
import type { Change } from "@/services/storage/store";
import type { Table } from "@/services/storage/tables";
import { Refusal } from "@/utils/failure";

/** The exact inverse of one act. Run it at most once. */
export type Undo = {
	era: number;
	/** The round that was open after the act. */
	roundId: string | null;
	/** A year closed after this moment was closed with the act in it. */
	yearsAsOf: Moment;
	steps: readonly UndoStep[];
};

export const NO_LONGER_UNDOABLE = "This can no longer be undone.";

export const openRoundId = (ledger: Ledger) => openRound(ledger)?.id ?? null;

/** In devices. An act that touched none counts as one. */
export type Undone = {
	undone: number;
	skipped: number;
	/** Where it moved a year that has been closed since the act. */
	remark?: string;
};

/** What an act, or one turn of a long one, wrote. `undo` is undefined where it changed nothing. */
export type Recorded = { changes: readonly Change[]; undo: Undo | undefined };

/** Runs one act of the user's as one transaction. */
export function recordAct<Result>(
	ledger: Ledger,
	act: () => Result,
): Recorded & { result: Result } {
	const { result, changes } = ledger.store.record(act);
	const steps = inverseOf(ledger, changes);
	if (steps.length === 0) return { result, changes, undo: undefined };
	const undo: Undo = {
		era: ledger.undoEra,
		roundId: openRoundId(ledger),
		yearsAsOf: lastClosedAt(ledger),
		steps,
	};
	return { result, changes, undo };
}

export const canUndo = (ledger: Ledger, { era }: Pick<Undo, "era">) =>
	era === ledger.undoEra;

/** For an act that has no Undo, and after which the earlier ones would be wrong. */
export function endUndos(ledger: Ledger): void {
	ledger.store.whenStored(() => ledger.undoEra++);
	for (const { id } of ledger.store.list("keptUndos"))
		ledger.store.delete("keptUndos", id);
}

/** Whether putting a device back would break a rule of the ledger. */
function isBlocked(ledger: Ledger, step: UndoStep): boolean {
	const { store, index } = ledger;
	const device = deviceIn(step);
	if (!device) return false;
	const present = store.get("devices", device.id);
	if (!present && store.count("devices") >= MAX_DEVICES) return true;
	// A value cannot come back before its field does.
	if (present && withinFields(ledger, device) !== device) return true;
	const holder =
		present?.qrId === device.qrId ? undefined : index.byQrId(device.qrId);
	return (
		holder !== undefined && holder.id !== device.id && holder.id !== step.twinId
	);
}

const CURRENCY = ["currencySymbol", "currencyDecimals"] as const;

/** A currency stays once a price or a closed year is in it. When it does go, so do the Undos that could bring back such a price. */
function restoreSettings(ledger: Ledger, earlier: Partial<Settings>): void {
	const now = ledger.settings();
	const isInUse =
		hasClosedYears(ledger) ||
		ledger.store
			.list("devices")
			.some((device) => AMOUNT_KEYS.some((key) => device[key] !== null));
	const settings = {
		...now,
		...(isInUse ? omit(earlier, CURRENCY) : earlier),
	};
	ledger.store.put("settings", settings);
	if (!isMatch(settings, pick(now, CURRENCY))) endUndos(ledger);
}

function apply(ledger: Ledger, { table, id, row }: Write): void {
	if (!row) ledger.store.delete(table, id);
	else if (table === "settings") restoreSettings(ledger, row as Settings);
	else if (table === "devices") putBack(ledger, row as Device);
	else ledger.store.put<Table>(table, row);
}

/** Takes an act back in one transaction. A device that has changed since, or whose ID is now taken, is skipped. */
export function undoAct(ledger: Ledger, undo: Undo): Undone {
	if (!canUndo(ledger, undo)) throw new Refusal(NO_LONGER_UNDOABLE);
	const { result, changes } = ledger.store.record(() => takeBack(ledger, undo));
	return lastClosedAt(ledger) > undo.yearsAsOf
		? { ...result, remark: closedYearRemark(ledger, changes) }
		: result;
}

function takeBack(ledger: Ledger, undo: Undo): Undone {
	const isRoundLater = openRoundId(ledger) !== undo.roundId;
	const unchanged = new Set(
		undo.steps.filter(
			(step) => stampOf(ledger, step, isRoundLater) === step.stamp,
		),
	);
	const devices = undo.steps.filter(({ deviceId }) => deviceId !== null);
	// An act that was worked out in turns can have several.
	const [ofFields, rest] = partition(
		undo.steps.filter(({ deviceId }) => deviceId === null),
		isOfOwnField,
	);
	const fields = ofFields.filter((step) => unchanged.has(step));
	const values = valuesWaitingFor(ledger, fields);

	return ledger.store.transaction(() => {
		function take(step: UndoStep): boolean {
			if (!unchanged.has(step) || isBlocked(ledger, step)) return false;
			const device = () => ledger.store.get("devices", step.deviceId ?? "");
			const present = device();
			for (const write of step.writes) apply(ledger, write);
			// To a round that began after the act, its Undo is a change like any other.
			if (isRoundLater && device() !== present)
				followDeviceInRound(ledger, present, device());
			return true;
		}
		const restored = fields.filter((step) => restoreField(ledger, step));
		const undone =
			devices.filter(take).length +
			values.filter((value) => restoreValue(ledger, value)).length;
		const skipped = devices.length + values.length - undone;
		const dropped = fields.filter((step) => dropAddedField(ledger, step));
		const others = skipped === 0 ? rest.filter(take) : [];
		const isRestUndone = [...restored, ...dropped, ...others].length > 0;
		// An ID that comes back may have been scanned meanwhile, as an unknown code.
		claimStrayCodes(
			ledger,
			devices.map((step) => {
				const device = deviceIn(step);
				return device && noteOn(ledger, "UnknownSeen", qrKey(device.qrId));
			}),
		);
		return undone + skipped > 0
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
