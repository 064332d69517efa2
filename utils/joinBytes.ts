import sumBy from "lodash/sumBy";

export function joinBytes(parts: readonly Uint8Array[]): Uint8Array {
	const joined = new Uint8Array(sumBy(parts, ({ length }) => length));
	let offset = 0;
	for (const part of parts) {
		joined.set(part, offset);
		offset += part.length;
	}
	return joined;
}
