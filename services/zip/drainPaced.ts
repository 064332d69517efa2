import type { JSZipStreamHelper } from "jszip";
import { createPace } from "@/utils/pace";

export type OnProgress = (done: number, total: number) => void;

/** `forEach` for long lists: the screen draws between turns. */
export async function eachPaced<Item>(
	items: readonly Item[],
	work: (item: Item, index: number) => void,
	onProgress?: OnProgress,
): Promise<void> {
	const pace = createPace();
	await pace.rest();
	for (let index = 0; index < items.length; index++) {
		work(items[index] as Item, index);
		if (index % 16 === 0 && pace.isDue()) {
			onProgress?.(index, items.length);
			await pace.rest();
		}
	}
}

/**
 * Runs a jszip stream to its end, or until `onChunk` throws. jszip steps with `setImmediate`, which never lets
 * the screen draw on Hermes, so a watch in the same queue pauses it between turns.
 */
export function drainPaced(
	stream: JSZipStreamHelper<Uint8Array>,
	onChunk: (chunk: Uint8Array) => void,
	onRest?: () => void,
): Promise<void> {
	return new Promise((resolve, reject) => {
		const pace = createPace();
		let isOver = false;
		function fail(error: unknown) {
			isOver = true;
			stream.pause();
			reject(error);
		}
		async function watch() {
			if (!isOver && pace.isDue()) {
				stream.pause();
				onRest?.();
				await pace.rest();
				if (!isOver) stream.resume();
			}
			if (!isOver) setImmediate(watch);
		}
		stream
			.on("data", (chunk) => {
				try {
					if (!isOver) onChunk(chunk);
				} catch (error) {
					fail(error);
				}
			})
			.on("error", fail)
			.on("end", () => {
				isOver = true;
				resolve();
			})
			.resume();
		setImmediate(watch);
	});
}
