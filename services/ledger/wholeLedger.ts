import type { Ledger } from "@/services/ledger/ledger";
import { emptyTables, perTable, type Tables } from "@/services/storage/tables";
import { countOf } from "@/utils/text";

/** Every row at once, so not for a ledger of many years. */
export function tablesOf({ store }: Pick<Ledger, "store">): Tables {
	return perTable((table) => store.list(table)) as Tables;
}

/** "2 devices, 1 photo and 0 rounds", and the closed years if there are any. */
export function describeContents(
	count: (table: "devices" | "photos" | "rounds" | "closedYears") => number,
): string {
	const counts = [
		countOf(count("devices"), "device"),
		countOf(count("photos"), "photo"),
		countOf(count("rounds"), "round"),
	];
	if (count("closedYears") > 0)
		counts.push(countOf(count("closedYears"), "closed year"));
	const last = counts.pop();
	return `${counts.join(", ")} and ${last}`;
}

/** The settings stay, and the QR counter with them: printed labels outlive records. */
export function deleteAllData(ledger: Ledger): void {
	ledger.store.replaceAll(
		emptyTables({ ...ledger.settings(), lastBackupAt: null }),
	);
}
