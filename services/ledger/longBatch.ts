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
import { letScreenDraw } from "@/utils/letScreenDraw";
import type { OnProgress } from "@/utils/progress";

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

/** `changeDevices` for more than the screen can wait for. */
export async function changeInTurns(
	ledger: Ledger,
	deviceIds: readonly string[],
	change: BatchChange,
	onProgress: OnProgress,
): Promise<{ batch: Batch; turns: Recorded[] }> {
	const turns = await inTurns(
		ledger,
		chunk(deviceIds, DEVICES_PER_TURN),
		(some) => recordAct(ledger, () => changeDevices(ledger, some, change)),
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
	const turns = await inTurns(
		ledger,
		undos,
		(undo) => undoAct(ledger, undo),
		onProgress,
	);
	return { undone: sumBy(turns, "undone"), skipped: sumBy(turns, "skipped") };
}
