import type { Device } from "@/domain/device/device";
import { useJob } from "@/hooks/useJob";
import { drawLabel } from "@/services/labels/drawLabel";
import { saveToGallery } from "@/services/platform/gallery";
import { shareFile } from "@/services/platform/share";
import { showToast } from "@/stores/toast";
import { fileNameFrom } from "@/utils/text";

const labelFileOf = async (device: Device) => ({
	name: fileNameFrom(`label ${device.qrId}`, "png"),
	mimeType: "image/png",
	bytes: await drawLabel(device),
});

export function useLabelActions(device: Device) {
	const { isBusy, run } = useJob();
	return {
		isBusy,
		share: () => run(async () => shareFile(await labelFileOf(device))),
		save: () =>
			run(async () => {
				await saveToGallery(await labelFileOf(device));
				showToast("Label saved");
			}),
	};
}
