import groupBy from "lodash/groupBy";
import type { Device } from "@/domain/device/device";
import { type FieldKey, type FieldValue, ruleOf } from "@/domain/device/fields";
import { deviceIdOfEntry } from "@/domain/device/history";
import { shifted } from "@/domain/money/decimals";
import type { Ledger } from "@/services/ledger/ledger";
import { partOf } from "@/services/storage/tables";
import { eachPaced, type OnProgress } from "@/utils/progress";

/** A value that the user has cleared or replaced by hand. */
export type TakenOut = { key: FieldKey; value: FieldValue; isCleared: boolean };

/** What the user took out of each of `devices`, by its ID. Each part of the history is read once. */
export async function takenOutOf(
	ledger: Ledger,
	devices: readonly Device[],
	onProgress: OnProgress,
): Promise<ReadonlyMap<string, TakenOut[]>> {
	const edited = devices.filter(({ revision }) => revision > 0);
	const parts = groupBy(edited, ({ id }) => partOf("history", id));
	const takenOut = new Map(edited.map(({ id }) => [id, [] as TakenOut[]]));
	const { currencyDecimals } = ledger.settings();
	function read(part: string) {
		for (const entry of ledger.store.listPart("history", part)) {
			const list =
				entry.way !== "import" && takenOut.get(deviceIdOfEntry(entry));
			if (!list) continue;
			for (const [key, from, to] of entry.changes) {
				if (from === null) continue;
				const value =
					ruleOf(key).input === "amount"
						? Math.round(
								shifted(Number(from), currencyDecimals - entry.decimals),
							)
						: from;
				list.push({ key, value, isCleared: to === null });
			}
		}
	}
	await eachPaced(Object.keys(parts), read, onProgress);
	return takenOut;
}
