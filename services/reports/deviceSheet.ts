import type { Day } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import { FIELD_KEYS, type FieldKey, readField } from "@/domain/device/fields";
import type { OwnField } from "@/domain/device/ownFields";
import { depreciationOn } from "@/domain/value/depreciation";
import { fieldCell } from "@/services/reports/fieldCell";
import { ownCells, ownHeadings } from "@/services/reports/ownColumns";
import type {
	OutgoingCell,
	OutgoingSheet,
} from "@/services/xlsx/outgoingSheet";
import { eachPaced } from "@/utils/progress";

// Users' formulas point at the first release's columns, so a field added since goes after them all.
const FIRST_KEYS = FIELD_KEYS.slice(0, FIELD_KEYS.indexOf("notes") + 1);
const LATER_KEYS = FIELD_KEYS.slice(FIRST_KEYS.length);

/** One row for each device: its fields, its book value on `today`, and last its own fields. */
export async function deviceSheet(
	devices: readonly Device[],
	decimals: number,
	today: Day,
	own: readonly OwnField[] = [],
): Promise<OutgoingSheet> {
	const amount = (minorUnits: number | null) =>
		minorUnits === null ? null : { minorUnits, decimals };

	const cellOf = (device: Device, key: FieldKey) =>
		fieldCell(key, readField(device, key), decimals);

	const rows: OutgoingCell[][] = [];
	await eachPaced(devices, (device) =>
		rows.push([
			device.id,
			...FIRST_KEYS.map((key) => cellOf(device, key)),
			{ moment: device.createdAt },
			{ moment: device.updatedAt },
			amount(depreciationOn(device, today)?.bookValue ?? null),
			...LATER_KEYS.map((key) => cellOf(device, key)),
			...ownCells(own, device),
		]),
	);
	const headings = [
		"id",
		...FIRST_KEYS,
		"createdAt",
		"updatedAt",
		"bookValue",
		...LATER_KEYS,
		...ownHeadings(own),
	];
	return { name: "Devices", headings, rows };
}
