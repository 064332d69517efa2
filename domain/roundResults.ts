import { type Device, isActive } from "@/domain/device";
import {
	type Check,
	type Outcome,
	type ResultRow,
	type RoundNote,
	resultRowOf,
} from "@/domain/round";
import { looseKey } from "@/utils/text";

export const DEFAULT_REASON = "manual";
export const USUAL_REASONS = ["Label missing", "With remote user", "In repair"];

export function isSamePlace(first: string, second: string): boolean {
	return looseKey(first) === looseKey(second);
}

export function isFoundElsewhere({
	location,
	foundAt,
}: Pick<ResultRow, "location" | "foundAt">): boolean {
	return (
		location !== null && foundAt !== null && !isSamePlace(location, foundAt)
	);
}

/** The results as they stand: a row for each device in the round, then one for each note. */
export function resultRowsOf(
	devices: readonly Device[],
	checkOf: (deviceId: string) => Check | undefined,
	notes: readonly RoundNote[],
): ResultRow[] {
	const rows = devices.filter(isActive).map((device) => {
		const check = checkOf(device.id);
		return resultRowOf(
			device,
			!check ? "NotFound" : check.method === "Scan" ? "Scanned" : "Manual",
			{
				foundAt: check?.foundAt ?? null,
				reason: check?.reason ?? null,
				at: check?.checkedAt ?? null,
			},
		);
	});
	return [...rows, ...notes.map(({ row }) => row)];
}

export function isCheckedRow({ outcome }: ResultRow): boolean {
	return outcome === "Scanned" || outcome === "Manual";
}

export const AFTER_A_CHECK = "after being checked";

/** Also true of a device that left the round after its check. */
export function wasChecked(row: ResultRow): boolean {
	return (
		isCheckedRow(row) ||
		(row.outcome === "Removed" && Boolean(row.reason?.endsWith(AFTER_A_CHECK)))
	);
}

/** In the order that results are shown: what needs attention first. */
export const OUTCOME_LABELS: Record<Outcome, string> = {
	NotFound: "Not found",
	Removed: "Removed during round",
	UnknownSeen: "Unknown code seen",
	DiscardedSeen: "Discarded device seen",
	Manual: "Checked by hand",
	Scanned: "Checked by scan",
};

export const FOUND_ELSEWHERE = "Found elsewhere";

/** An open round has not yet failed to find anything. */
export function outcomeLabel(outcome: Outcome, isOpen: boolean): string {
	return isOpen && outcome === "NotFound"
		? "Not checked yet"
		: OUTCOME_LABELS[outcome];
}
