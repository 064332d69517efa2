import type { SheetJob } from "@/services/labels/sheet";
import { loadLetterer } from "@/services/platform/drawLabel";
import { fetchSkiaFiles } from "@/services/platform/skia";
import { letScreenDraw } from "@/utils/letScreenDraw";

/** The PDF of a job, or undefined once it is cancelled. */
export async function makeLabelPdf(
	job: SheetJob,
): Promise<Uint8Array | undefined> {
	const letter = await loadLetterer();
	await letScreenDraw();
	const { writeSheets } = await import("@/services/labels/sheet");
	return writeSheets(job, letter);
}

export function fetchLabelCode(): void {
	__prefetchImport("@/services/labels/sheet");
	fetchSkiaFiles();
}
