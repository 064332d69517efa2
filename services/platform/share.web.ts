import type { OutgoingFile } from "@/services/platform/share";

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

export function clearOutbox(): void {}
