export function joinBytes(chunks: readonly Uint8Array[]): Uint8Array {
	const whole = new Uint8Array(
		chunks.reduce((size, chunk) => size + chunk.length, 0),
	);
	let offset = 0;
	for (const chunk of chunks) {
		whole.set(chunk, offset);
		offset += chunk.length;
	}
	return whole;
}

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
		wrap(start: string, end: string): Uint8Array {
			flush();
			return joinBytes([
				encoder.encode(start),
				...chunks.splice(0),
				encoder.encode(end),
			]);
		},
	};
}
