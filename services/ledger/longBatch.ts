import chunk from "lodash/chunk";
import sumBy from "lodash/sumBy";
import {
	type Batch,
	type BatchChange,
	changeDevices,
} from "@/services/ledger/batch";
import type { Ledger } from "@/services/ledger/ledger";
import {
	type Recorded,
	recordAct,
	type Undo,
	type Undone,
	undoAct,
} from "@/services/ledger/undo";
import { isOfOwnField } from "@/services/ledger/undoOwnFields";
import { letScreenDraw } from "@/utils/letScreenDraw";
import type { OnProgress } from "@/utils/progress";

/** More devices would hold the screen for longer than a tap should. */
export const MOST_AT_ONCE = 300;
const DEVICES_PER_TURN = 100;

/** One transaction, worked out between redraws. */
async function inTurns<Item, Result>(
	{ store }: Ledger,
	items: readonly Item[],
	work: (item: Item) => Result,
	onProgress: OnProgress,
): Promise<Result[]> {
	const transaction = store.beginLong();
	const results: Result[] = [];
	for (const item of items) {
		results.push(transaction.add(() => work(item)));
		await onProgress(results.length, items.length);
	}
	// Storing it takes a whole turn, and so does redrawing the list.
	await letScreenDraw();
	await transaction.commit(letScreenDraw);
	await letScreenDraw();
	return results;
}

/** `changeDevices` for more than the screen can wait for. `also` is the rest of the act, and must write no device. */
export async function changeInTurns(
	ledger: Ledger,
	deviceIds: readonly string[],
	change: BatchChange,
	onProgress: OnProgress,
	also?: () => void,
): Promise<{ batch: Batch; turns: Recorded[] }> {
	const shares = chunk(deviceIds, DEVICES_PER_TURN);
	const turns = await inTurns(
		ledger,
		shares,
		(some) =>
			recordAct(ledger, () => {
				const batch = changeDevices(ledger, some, change);
				if (some === shares[0]) also?.();
				return batch;
			}),
		onProgress,
	);
	const total = (key: keyof Batch) => sumBy(turns, ({ result }) => result[key]);
	return {
		batch: {
			changed: total("changed"),
			unchanged: total("unchanged"),
			deleted: total("deleted"),
		},
		turns,
	};
}

/** Takes all the turns back, again in one transaction. */
export async function undoInTurns(
	ledger: Ledger,
	undos: readonly Undo[],
	onProgress: OnProgress,
): Promise<Undone> {
	// A turn does not see what earlier ones wrote, so it is shown a field that they brought back.
	let shown = ledger;
	function undoTurn(undo: Undo): Undone {
		const undone = undoAct(shown, undo);
		if (undo.steps.some(isOfOwnField)) {
			const fields = ledger.fields();
			shown = { ...ledger, fields: () => fields };
		}
		return undone;
	}
	const turns = await inTurns(ledger, undos, undoTurn, onProgress);
	return {
		undone: sumBy(turns, "undone"),
		skipped: sumBy(turns, "skipped"),
		remark: turns.find(({ remark }) => remark)?.remark,
	};
}
