import { getDocumentAsync } from "expo-document-picker";
import type { PickedDocument } from "@/services/platform/pickDocument";

export async function pickDocument(): Promise<PickedDocument | undefined> {
	const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
	const file = assets?.[0]?.file;
	return (
		file && {
			name: file.name,
			size: file.size,
			read: async (offset, length) =>
				new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
			release() {},
		}
	);
}

export function clearInbox(): void {}
