import difference from "lodash/difference";
import { formatDay, localDay, type Moment } from "@/domain/days";
import {
	type FieldKey,
	type FieldValue,
	showValue,
} from "@/domain/device/fields";
import type { HistoryEntry, Way } from "@/domain/device/history";
import type { FieldTable } from "@/domain/device/ownFields";
import type { Currency } from "@/domain/money/money";
import { isSameValue } from "@/utils/searchKey";

export const WAY_LABELS: Record<Way, string> = {
	edit: "Edit",
	batch: "Batch",
	import: "Import",
	round: "Round",
};

const BLANKS: Partial<Record<FieldKey, string>> = {
	user: "Nobody",
	location: "No location",
};

const linesOf = (text: FieldValue) =>
	String(text ?? "")
		.split("\n")
		.filter((line) => line.trim() !== "");

/** Only the lines that went and those that came. */
function changedLines(from: FieldValue, to: FieldValue): string {
	const [before, after] = [linesOf(from), linesOf(to)];
	const gone = difference(before, after).join("\n");
	const come = difference(after, before).join("\n");
	if (gone && come) return `${gone} → ${come}`;
	if (gone || come) return gone ? `removed “${gone}”` : `added “${come}”`;
	return "lines rearranged";
}

/** An entry's changes as the user reads them. A price is read with the decimals of its time. */
export function showChanges(
	{ changes, decimals }: HistoryEntry,
	currency: Currency,
	fields: FieldTable,
): { key: FieldKey; text: string }[] {
	const then = { ...currency, currencyDecimals: decimals };
	return changes.map(([key, from, to]) => {
		const { label, input } = fields.of(key);
		const show = (value: FieldValue) =>
			showValue(key, value, then) ?? BLANKS[key] ?? "Blank";
		const change =
			input === "paragraph"
				? changedLines(from, to)
				: `${show(from)} → ${show(to)}`;
		return { key, text: `${label}: ${change}` };
	});
}

export const dayOfMoment = (moment: Moment) =>
	formatDay(localDay(new Date(moment)));

/** Who last gave the device up, and when. `entries` are the newest first. */
export function formerUserIn(
	entries: readonly HistoryEntry[],
): string | undefined {
	for (const { changes, at } of entries) {
		const [, user, next] = changes.find(([key]) => key === "user") ?? [];
		if (user && !isSameValue(user as string, next as string | null))
			return `${user}, until ${dayOfMoment(at)}`;
	}
	return undefined;
}
