import type { Day } from "@/domain/days";
import {
	type Device,
	type FieldValues,
	makeAndModel,
} from "@/domain/device/device";
import { datesOutOfOrder } from "@/domain/device/discardDate";
import { parseField } from "@/domain/device/draft";
import { FIELDS, showValue } from "@/domain/device/fields";
import type { Currency } from "@/domain/money/money";
import type { RowReading } from "@/services/import/rows/readRow";

// The rules that tie one field of a row to another.

/** What names a new device whose name is blank: its make and model or, failing those, its tag. */
export function defaultNameFor(
	values: FieldValues,
	currency: Currency,
): string | undefined {
	if (values.name) return undefined;
	return [makeAndModel(values), values.qrId ?? ""]
		.map((text) => parseField("name", text, currency).value)
		.find(Boolean);
}

/** A discard date and a sale price belong to a Discarded device, and the date not before its purchase. */
export function settleDisposal(
	{ values, noteLines, faults }: RowReading,
	stored: Device | undefined,
	{
		today,
		currency,
		isTrusted,
	}: { today: Day; currency: Currency; isTrusted: boolean },
): void {
	const given = values.discardedOn;
	if (given && given <= today) values.status ??= "Discarded";
	if ((values.status ?? stored?.status) !== "Discarded") {
		for (const key of ["discardedOn", "salePrice"] as const) {
			const value = values[key];
			if (value)
				noteLines.push(
					`${FIELDS[key].label}: ${showValue(key, value, currency)}`,
				);
			delete values[key];
		}
		return;
	}
	const late = !isTrusted && datesOutOfOrder(values, stored);
	if (!late) return;
	const { key, problem } = late;
	faults.push({
		label: FIELDS[key].label,
		text: values[key] ?? undefined,
		problem,
		isBadCell: true,
	});
	delete values[key];
}
