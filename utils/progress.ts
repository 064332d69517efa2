import { letScreenDraw } from "@/utils/letScreenDraw";

/** A long job calls this often, and awaits what it returns. It may let the screen draw, or throw to stop the job. */
export type OnProgress = (done: number, total: number) => unknown;

export class Cancelled extends Error {}

/** A rest costs a frame on a phone, so a job works this long between two. */
const TURN_MS = 40;
const ITEMS_PER_STEP = 16;

let turnStart = 0;

/** Lets the screen draw if jobs have held it for a turn. Otherwise it gives nothing to wait for. */
export function restIfDue(): Promise<void> | undefined {
	if (Math.abs(performance.now() - turnStart) <= TURN_MS) return undefined;
	return letScreenDraw().then(() => {
		turnStart = performance.now();
	});
}

/** `forEach` for long lists: the screen draws between turns. */
export async function eachPaced<Item>(
	items: Pick<readonly Item[], "length" | "at">,
	work: (item: Item, index: number) => void,
	onProgress: OnProgress = restIfDue,
): Promise<void> {
	for (let index = 0; index < items.length; index++) {
		const rest =
			index % ITEMS_PER_STEP === 0 && onProgress(index, items.length);
		if (rest) await rest;
		work(items.at(index) as Item, index);
	}
}
