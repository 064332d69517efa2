import type { Device } from "@/domain/device/device";
import { qrKey } from "@/domain/device/qrId";
import type { Mapping } from "@/services/import/choices";
import type { Fault } from "@/services/import/rows/readRow";
import type { HeadedSheet } from "@/services/import/sheet/headedSheet";
import { isExported } from "@/services/import/sheet/ownExport";
import { isPlaceholder } from "@/services/import/words/placeholders";
import type { Ledger } from "@/services/ledger/ledger";
import { isError, type SheetRow, textOf } from "@/services/xlsx/workbook";
import { eachPaced, type OnProgress } from "@/utils/progress";
import { groupDigits } from "@/utils/text";

/** Which stored device a row is about. */
export type Identity = {
	/** The one with the row's QR ID. */
	device?: Device;
	/** The one that the row was exported from, if its QR ID has been changed in the sheet. */
	former?: Device;
	/** Every row with this QR ID. */
	sharers?: number[];
};

type Identities = {
	byRow: Identity[];
	/** The comparison keys of the file's QR IDs, those of its bad rows included. None may be generated. */
	reserved: Set<string>;
};

export async function identifyRows(
	{ store, index }: Ledger,
	{ rows, own }: HeadedSheet,
	mapping: Mapping,
	onProgress: OnProgress,
): Promise<Identities> {
	const reserved = new Set<string>();
	// By the device where there is one, so that stored twins do not clash.
	const rowsById = new Map<Device | string, number[]>();

	function identify(row: SheetRow): Identity {
		const cell = row.cells[mapping.qrId ?? -1];
		const text = isError(cell) ? "" : textOf(cell);
		const key = qrKey(text);
		if (!key || (!isExported(own, row) && isPlaceholder("qrId", text)))
			return {};
		reserved.add(key);
		const source = own && store.get("devices", textOf(row.cells[own.id]));
		const device = source?.qrId === text ? source : index.byQrId(text);
		const sharers = rowsById.get(device ?? key) ?? [];
		rowsById.set(device ?? key, sharers);
		sharers.push(row.number);
		return { device, former: device ? undefined : source, sharers };
	}
	const byRow: Identity[] = [];
	await eachPaced(rows, (row) => byRow.push(identify(row)), onProgress);

	// A copy of a row that is still there, or of one that was copied before, is another device.
	const spokenFor = new Set<unknown>(rowsById.keys());
	for (const identity of byRow) {
		if (spokenFor.has(identity.former)) identity.former = undefined;
		else spokenFor.add(identity.former);
	}
	return { byRow, reserved };
}

const NAMED_ROWS = 5;

export function sharedIdFault(row: number, sharers: number[]): Fault {
	const others = sharers
		.slice(0, NAMED_ROWS + 1)
		.filter((other) => other !== row)
		.slice(0, NAMED_ROWS);
	const unnamed = sharers.length - 1 - others.length;
	const rows = `${others.length > 1 ? "rows" : "row"} ${others.join(", ")}`;
	return {
		problem: `The same QR ID is in ${rows}${unnamed ? ` and ${groupDigits(unnamed)} more` : ""}.`,
	};
}
