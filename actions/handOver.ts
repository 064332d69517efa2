import { ledger } from "@/config/ledger";
import { pickFolder } from "@/services/platform/folder";
import {
	type OutgoingFile,
	type ReadyFile,
	saveFile,
	shareFile,
} from "@/services/platform/share";
import { dismissToast, reportFailure, showToast } from "@/stores/toast";

async function saveToFolder({ saveTo }: ReadyFile): Promise<void> {
	dismissToast();
	const folder = await pickFolder();
	if (folder) showToast(`Saved as ${await saveTo(folder)}`);
}

/** Opens the share sheet at once, and then offers a folder: on many Android phones the sheet cannot save. */
export async function handOverReady(
	name: string,
	file: ReadyFile,
): Promise<void> {
	await file.share();
	showToast(name, {
		staysOnScreen: true,
		action: {
			label: "Save to folder",
			onPress: () => saveToFolder(file).catch(reportFailure),
		},
	});
}

export async function handOver(file: OutgoingFile): Promise<void> {
	ledger.store.refuseIfStale();
	await handOverReady(file.name, {
		share: () => shareFile(file),
		saveTo: (folder) => saveFile(file, folder),
	});
}
