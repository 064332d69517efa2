export async function readCachedImage(uri: string): Promise<Uint8Array> {
	// biome-ignore lint/style/noRestrictedGlobals: a blob: address is in this page's memory
	return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export function dropCachedImage(uri: string): void {
	URL.revokeObjectURL(uri);
}
