import isEqual from "lodash/isEqual";
import pick from "lodash/pick";
import pickBy from "lodash/pickBy";
import sortBy from "lodash/sortBy";
import uniqBy from "lodash/uniqBy";
import without from "lodash/without";
import type { Device } from "@/domain/device/device";
import type { Ledger } from "@/services/ledger/ledger";
import { openRound } from "@/services/ledger/roundMembership";
import type { Write } from "@/services/storage/format";
import type { Change } from "@/services/storage/store";
import {
	DEVICE_OWNED_TABLES,
	deviceIdIn,
	idOf,
	type Row,
	type Rows,
	type Table,
} from "@/services/storage/tables";

/** What takes back one device's share of an act or, without a device, one own field's or all the rest of it. */
export type UndoStep = {
	deviceId: string | null;
	/** How it stood after the act. With another stamp, it has changed since. */
	stamp: string;
	/** A device that shared its QR ID before the act, and so does not stand in its way. */
	twinId?: string;
	/** A write to the settings holds only the ones that changed. */
	writes: Write[];
};

const ownerOf = ({ table, id, before, after }: Change): string | null =>
	table === "devices" ? id : deviceIdIn((after ?? before) as Row);

/** Photos have a place of their own in the stamps that are already stored, and a tap must not read notes. */
const ALSO_STAMPED: Table[] = [
	"finds",
	...without(DEVICE_OWNED_TABLES, "photos", "datedNotes"),
];

/** A device's revision stands for its fields and its history, and its `noteRevision` for its notes. */
function deviceStamp(
	{ store, index }: Ledger,
	deviceId: string,
	isRoundLater: boolean,
): unknown[] {
	const ifAny = <Item>(rows: readonly Item[]) =>
		rows.length > 0 ? rows : undefined;
	// Only another Undo can have left these in a later round without a new revision.
	const notes = index
		.rowsOf("roundNotes", deviceId)
		.filter(
			({ row }) =>
				!(isRoundLater && ["Member", "Removed"].includes(row.outcome)),
		);
	const device = store.get("devices", deviceId);
	const stamp: unknown[] = [
		device?.revision,
		store.get("checks", deviceId),
		ifAny(index.rowsOf("photos", deviceId)),
		ifAny(notes),
	];
	const others = ALSO_STAMPED.flatMap((table) => index.rowsOf(table, deviceId));
	if (others.length > 0) stamp.push(...sortBy(others, idOf));
	if (device?.noteRevision) stamp.push(device.noteRevision);
	return stamp;
}

function restStamp(ledger: Ledger, writes: readonly Write[]): unknown[] {
	const { store } = ledger;
	return writes.map(({ table, id, row }) => {
		if (table === "settings")
			return pick(ledger.settings(), Object.keys(row ?? {}));
		// A round cannot be taken back once it holds anything new.
		const contents = table === "rounds" && [
			store.count("checks"),
			store.list("roundNotes"),
		];
		return [store.get(table, id), contents];
	});
}

export function stampOf(
	ledger: Ledger,
	{ deviceId, writes }: Pick<UndoStep, "deviceId" | "writes">,
	isRoundLater = false,
): string {
	const isOfRound = writes.some(
		({ table }) => table === "checks" || table === "roundNotes",
	);
	const state =
		deviceId === null
			? restStamp(ledger, writes)
			: deviceStamp(ledger, deviceId, isRoundLater);
	return JSON.stringify([isOfRound && openRound(ledger)?.id, state]);
}

/** The ID counter alone stays up: a label may have been printed meanwhile. */
function changedSettings(ledger: Ledger, before: Rows["settings"]) {
	const now: Record<string, unknown> = ledger.settings();
	return pickBy(
		before,
		(value, key) => key !== "lastQrSeq" && !isEqual(value, now[key]),
	);
}

/** The device as the step would put it back, if it writes one. */
export const deviceIn = ({ writes }: Pick<UndoStep, "writes">) =>
	writes.find(({ table }) => table === "devices")?.row as Device | undefined;

/** The steps that take back `changes`, which have just been made. The device that was written last comes first. */
export function inverseOf(
	ledger: Ledger,
	changes: readonly Change[],
): UndoStep[] {
	const byOwner = new Map<string | null, Write[]>();
	for (const change of changes) {
		const { table, id } = change;
		// An own field stays or goes by itself, as a device does.
		const owner = table === "ownFields" ? id : ownerOf(change);
		const writes = byOwner.get(owner) ?? [];
		byOwner.set(owner, writes);
		writes.push({ table, id, row: change.before });
	}

	const steps: UndoStep[] = [];
	for (const [owner, all] of byOwner) {
		const deviceId = all[0]?.table === "ownFields" ? null : owner;
		// A row that was written twice goes back to how it was first.
		const writes = uniqBy(all, ({ table, id }) => table + id).flatMap(
			(write) => {
				if (write.table !== "settings") return write;
				const row = changedSettings(ledger, write.row as Rows["settings"]);
				return Object.keys(row).length > 0 ? { ...write, row: row as Row } : [];
			},
		);
		if (writes.length === 0) continue;
		const step: UndoStep = {
			deviceId,
			writes,
			stamp: stampOf(ledger, { deviceId, writes }),
		};
		const qrId = deviceIn(step)?.qrId;
		const holder = qrId === undefined ? undefined : ledger.index.byQrId(qrId);
		if (holder && !byOwner.has(holder.id)) step.twinId = holder.id;
		steps.push(step);
	}
	return steps.reverse();
}
