import type { OutgoingFile, ReadyFile } from "@/services/platform/share";

export function download(name: string, blob: Blob): void {
	const link = document.createElement("a");
	link.href = URL.createObjectURL(blob);
	link.download = name;
	link.click();
	setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export async function shareFile({
	name,
	mimeType,
	bytes,
}: OutgoingFile): Promise<void> {
	download(name, new Blob([bytes as BlobPart], { type: mimeType }));
}

export const saveFile = (outgoing: OutgoingFile) =>
	shareFile(outgoing).then(() => outgoing.name);

export async function streamOutgoingFile<Result>(
	{ name, mimeType }: Omit<OutgoingFile, "bytes">,
	fill: (write: (bytes: Uint8Array) => Promise<void>) => Promise<Result>,
): Promise<ReadyFile & { result: Result }> {
	// The browser holds a Blob outside the page's memory.
	const parts: Blob[] = [];
	const result = await fill(async (bytes) => {
		parts.push(new Blob([bytes as BlobPart]));
	});
	const file = new Blob(parts, { type: mimeType });
	const share = async () => download(name, file);
	return { result, share, saveTo: () => share().then(() => name) };
}

export function clearOutbox(): void {}
