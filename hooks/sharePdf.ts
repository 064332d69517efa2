import { fetchSkiaFiles } from "@/services/platform/skia";
import { handOver } from "@/stores/handOver";
import { withProgress } from "@/stores/job";
import type { OnProgress } from "@/utils/progress";
import { fileNameFrom } from "@/utils/text";

export function fetchPdfCode(): void {
	__prefetchImport("@/services/pdf/writers");
	fetchSkiaFiles();
}

type Writers = typeof import("@/services/pdf/writers");

/** Makes a PDF behind a progress bar, and hands it over. */
export async function sharePdf(
	fileTitle: string,
	write: (writers: Writers, onProgress: OnProgress) => Promise<Uint8Array>,
): Promise<void> {
	const bytes = await withProgress("Making the PDF", async (onProgress) => {
		const writers = await import("@/services/pdf/writers");
		await onProgress(0, 1);
		const pdf = await write(writers, onProgress);
		// A Cancel during the last step still counts.
		await onProgress(1, 1);
		return pdf;
	});
	await handOver({
		name: fileNameFrom(fileTitle, "pdf"),
		mimeType: "application/pdf",
		bytes,
	});
}
