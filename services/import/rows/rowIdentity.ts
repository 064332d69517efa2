import type { Device } from "@/domain/device/device";
import { qrKey } from "@/domain/device/qrId";
import type { Mapping } from "@/services/import/choices";
import type { Fault } from "@/services/import/rows/readRow";
import type { HeadedSheet } from "@/services/import/sheet/headedSheet";
import { isExported } from "@/services/import/sheet/ownExport";
import { isPlaceholder } from "@/services/import/words/placeholders";
import type { Ledger } from "@/services/ledger/ledger";
import { isError, type SheetRow, textOf } from "@/services/xlsx/workbook";
import { fileUnder } from "@/utils/fileUnder";
import { eachPaced, type OnProgress } from "@/utils/progress";
import { groupDigits } from "@/utils/text";

/** Which stored device a row says that it is. */
export type Identity = {
	/** The one with the row's QR ID. */
	device?: Device;
	/** The one that the row was exported from, if its QR ID has been changed in the sheet. */
	former?: Device;
	/** The comparison key of its QR ID. */
	key?: string;
	/** It has a QR ID, or was exported from a stored device, so nothing else makes it a stored device. */
	isIdentified: boolean;
	fault?: Fault;
};

export async function identifyRows(
	{ store, index }: Ledger,
	{ rows, own }: HeadedSheet,
	mapping: Mapping,
	onProgress: OnProgress,
): Promise<Identity[]> {
	function identify(row: SheetRow): Identity {
		const cell = row.cells[mapping.qrId ?? -1];
		const text = isError(cell) ? "" : textOf(cell);
		const key = qrKey(text);
		const source = own && store.get("devices", textOf(row.cells[own.id]));
		if (!key || (!isExported(own, row) && isPlaceholder("qrId", text)))
			return { former: source, isIdentified: source !== undefined };
		const device = source?.qrId === text ? source : index.byQrId(text);
		if (!source || !device || device === source)
			return {
				key,
				device,
				former: device ? undefined : source,
				isIdentified: true,
			};
		const problem = `This row was exported from ${source.name}, and its QR ID belongs to ${device.name}.`;
		return { key, device, isIdentified: true, fault: { problem } };
	}
	const identities: Identity[] = [];
	await eachPaced(rows, (row) => identities.push(identify(row)), onProgress);

	// A copy of a row that is still there, or of one that was copied before, is another device.
	const spokenFor = new Set(identities.map(({ device }) => device));
	for (const identity of identities) {
		const { former, key } = identity;
		if (!former) continue;
		const isCopy = spokenFor.has(former);
		spokenFor.add(former);
		// A blank erases nothing, the ID included.
		if (!isCopy && !key) identity.device = former;
		if (isCopy || !key) identity.former = undefined;
	}
	return identities;
}

const NAMED_ROWS = 5;

function sharedIdFault(others: number[], count: number): Fault {
	const unnamed = count - others.length;
	const rows = `${others.length > 1 ? "rows" : "row"} ${others.join(", ")}`;
	return {
		problem: `The same QR ID is in ${rows}${unnamed ? ` and ${groupDigits(unnamed)} more` : ""}.`,
	};
}

type Row = Identity & { row: number; leftOut?: string; faults: Fault[] };

/** Makes errors of the rows that share a QR ID. One that is left out at first spoils no other that is not. */
export function refuseSharedIds(rows: readonly Row[]): void {
	// By the device where there is one, so that stored twins do not clash.
	const byId = new Map<Device | string, Row[]>();
	for (const row of rows) {
		const id = row.key && (row.device ?? row.key);
		if (id) fileUnder(byId, id, row);
	}
	for (const sharers of byId.values()) {
		if (sharers.length === 1) continue;
		const taken = sharers.filter(({ leftOut }) => !leftOut);
		for (const sharer of sharers) {
			const rivals = sharer.leftOut ? sharers : taken;
			const others = rivals
				.slice(0, NAMED_ROWS + 1)
				.flatMap((other) => (other === sharer ? [] : other.row))
				.slice(0, NAMED_ROWS);
			if (others.length > 0)
				sharer.faults.push(sharedIdFault(others, rivals.length - 1));
		}
	}
}
