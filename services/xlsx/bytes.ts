const BATCH = 64;

/** Collects text as UTF-8 a batch at a time, so that no long string is held or encoded in one go. */
export function createByteWriter() {
	const encoder = new TextEncoder();
	const chunks: Uint8Array[] = [];
	let batch: string[] = [];
	function flush() {
		chunks.push(encoder.encode(batch.join("")));
		batch = [];
	}
	return {
		write(text: string): void {
			if (batch.push(text) === BATCH) flush();
		},
		/** All that was written, between `start` and `end`. */
		wrap(start: string, end: string): Uint8Array[] {
			flush();
			return [encoder.encode(start), ...chunks, encoder.encode(end)];
		},
	};
}
