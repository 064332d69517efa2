import { handOver } from "@/actions/handOver";
import { fetchSkiaFiles } from "@/services/platform/skia";
import { withProgress } from "@/stores/job";
import type { OnProgress } from "@/utils/progress";
import { fileNameFrom } from "@/utils/text";

export function fetchPdfCode(): void {
	__prefetchImport("@/services/reports/pdfWriters");
	fetchSkiaFiles();
}

/** Makes a PDF behind a progress bar, and hands it over. */
export async function sharePdf(
	fileTitle: string,
	write: (onProgress: OnProgress) => Promise<Uint8Array>,
): Promise<void> {
	const bytes = await withProgress("Making the PDF", async (onProgress) => {
		const pdf = await write(onProgress);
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
