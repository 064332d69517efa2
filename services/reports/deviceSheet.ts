import type { Day } from "@/domain/days";
import { depreciationOn } from "@/domain/depreciation";
import type { Device } from "@/domain/device";
import { FIELD_KEYS, type FieldKey } from "@/domain/fields";
import { STATUS_LABELS } from "@/domain/statuses";
import type { OutgoingCell, OutgoingSheet } from "@/services/xlsx/workbook";
import { eachPaced } from "@/services/zip/drainPaced";

/** One row for each device: its fields, then its book value on `today`. */
export async function deviceSheet(
	devices: readonly Device[],
	decimals: number,
	today: Day,
): Promise<OutgoingSheet> {
	const amount = (minorUnits: number | null) =>
		minorUnits === null ? null : { minorUnits, decimals };

	function cellOf(device: Device, key: FieldKey): OutgoingCell {
		switch (key) {
			case "status":
				return STATUS_LABELS[device.status];
			case "purchaseDate":
				return device.purchaseDate && { day: device.purchaseDate };
			case "purchasePrice":
				return amount(device.purchasePrice);
			default:
				return device[key];
		}
	}

	const rows: OutgoingCell[][] = [];
	await eachPaced(devices, (device) =>
		rows.push([
			device.id,
			...FIELD_KEYS.map((key) => cellOf(device, key)),
			{ moment: device.createdAt },
			{ moment: device.updatedAt },
			amount(depreciationOn(device, today)?.bookValue ?? null),
		]),
	);
	const headings = ["id", ...FIELD_KEYS, "createdAt", "updatedAt", "bookValue"];
	return { name: "Devices", headings, rows };
}
