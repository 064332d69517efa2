import type { JSZipStreamHelper } from "jszip";

/**
 * Runs a jszip stream to its end, or until either callback throws. jszip steps with `setImmediate`, which never
 * lets the screen draw on Hermes, so a watch in the same queue holds it for as long as `pause` asks.
 */
export function drainPaced(
	stream: JSZipStreamHelper<Uint8Array>,
	onChunk: (chunk: Uint8Array) => void,
	pause: () => unknown,
): Promise<void> {
	return new Promise((resolve, reject) => {
		let isOver = false;
		function fail(error: unknown) {
			isOver = true;
			stream.pause();
			reject(error);
		}
		async function watch() {
			const rest = !isOver && pause();
			if (rest) {
				stream.pause();
				await rest;
				if (!isOver) stream.resume();
			}
			if (!isOver) watchSoon();
		}
		const watchSoon = () => setImmediate(() => watch().catch(fail));
		stream
			.on("data", (chunk) => {
				try {
					if (!isOver) onChunk(chunk);
				} catch (error) {
					fail(error);
				}
			})
			.on("error", (cause) => fail(new StreamBroke("", { cause })))
			.on("end", () => {
				isOver = true;
				resolve();
			})
			.resume();
		watchSoon();
	});
}

/** jszip's own failure, as against one that a callback threw. */
export class StreamBroke extends Error {}
