import { formatDay, localDay, type Moment } from "@/domain/days";
import { showValue } from "@/domain/device/fields";
import type { FieldChange, HistoryEntry, Way } from "@/domain/device/history";
import type { FieldTable } from "@/domain/device/ownFields";
import type { Currency } from "@/domain/money/money";

export const WAY_LABELS: Record<Way, string> = {
	edit: "Edit",
	batch: "Batch",
	import: "Import",
	round: "Round",
};

const BLANKS: Partial<Record<FieldChange[0], string>> = {
	user: "Nobody",
	location: "No location",
};

type ShownChange = { label: string; from: string; to: string };

/** An entry's changes as the user reads them. A price is read with the decimals of its time. */
export function showChanges(
	{ changes, decimals }: HistoryEntry,
	currency: Currency,
	fields: FieldTable,
): ShownChange[] {
	const then = { ...currency, currencyDecimals: decimals };
	return changes.map(([key, from, to]) => ({
		label: fields.of(key).label,
		from: showValue(key, from, then) ?? BLANKS[key] ?? "Blank",
		to: showValue(key, to, then) ?? BLANKS[key] ?? "Blank",
	}));
}

export const dayOfMoment = (moment: Moment) =>
	formatDay(localDay(new Date(moment)));

/** Who last gave the device up, and when. `entries` are the newest first. */
export function formerUserIn(
	entries: readonly HistoryEntry[],
): string | undefined {
	for (const { changes, at } of entries) {
		const user = changes.find(([key]) => key === "user")?.[1];
		if (user) return `${user}, until ${dayOfMoment(at)}`;
	}
	return undefined;
}
