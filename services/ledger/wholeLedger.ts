import type { Ledger } from "@/services/ledger/ledger";
import { emptyTables, type Tables } from "@/services/storage/store";
import { countOf } from "@/utils/text";

export function tablesOf({ store }: Pick<Ledger, "store">): Tables {
	return {
		settings: store.list("settings"),
		devices: store.list("devices"),
		photos: store.list("photos"),
		rounds: store.list("rounds"),
		checks: store.list("checks"),
		roundNotes: store.list("roundNotes"),
		roundResults: store.list("roundResults"),
	};
}

/** "2 devices, 1 photo and 0 rounds" */
export function describeContents(
	count: (table: "devices" | "photos" | "rounds") => number,
): string {
	return `${countOf(count("devices"), "device")}, ${countOf(count("photos"), "photo")} and ${countOf(count("rounds"), "round")}`;
}

/** The settings stay, and the QR counter with them: printed labels outlive records. */
export function deleteAllData(ledger: Ledger): void {
	ledger.store.replaceAll(emptyTables(ledger.settings()));
}
