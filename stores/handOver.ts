import { pickFolder } from "@/services/platform/folder";
import {
	type OutgoingFile,
	saveFile,
	shareFile,
} from "@/services/platform/share";
import { dismissToast, reportFailure, showToast } from "@/stores/toast";

async function saveToFolder(file: OutgoingFile): Promise<void> {
	dismissToast();
	const folder = await pickFolder();
	if (folder) showToast(`Saved as ${await saveFile(file, folder)}`);
}

/** Opens the share sheet at once, and then offers a folder: on many Android phones the sheet cannot save. */
export async function handOver(file: OutgoingFile): Promise<void> {
	await shareFile(file);
	showToast(file.name, {
		action: {
			label: "Save to folder",
			onPress: () => saveToFolder(file).catch(reportFailure),
		},
	});
}
