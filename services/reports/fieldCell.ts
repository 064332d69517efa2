import { type FieldKey, type FieldValue, ruleOf } from "@/domain/device/fields";
import { STATUS_LABELS, type Status } from "@/domain/device/statuses";
import { LAST_DAY_FROM_A_YEAR } from "@/services/xlsx/dateSerials";
import type { OutgoingCell } from "@/services/xlsx/outgoingSheet";

/** A field's value as a spreadsheet holds it. */
export function fieldCell(
	key: FieldKey,
	value: FieldValue,
	decimals: number,
): OutgoingCell {
	if (value === null) return null;
	switch (ruleOf(key).input) {
		case "status":
			return STATUS_LABELS[value as Status];
		case "day":
			// In a date cell, an import would take so early a day for a mistyped year.
			return value > LAST_DAY_FROM_A_YEAR ? { day: String(value) } : value;
		case "amount":
			return { minorUnits: Number(value), decimals };
		default:
			return value;
	}
}
