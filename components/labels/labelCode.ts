import type { SheetJob } from "@/services/labels/sheet";
import { loadLetterer } from "@/services/platform/drawLabel";
import { fetchSkiaFiles } from "@/services/platform/skia";
import { letScreenDraw } from "@/utils/letScreenDraw";

export async function makeLabelPdf(job: SheetJob): Promise<Uint8Array> {
	const letter = await loadLetterer();
	await letScreenDraw();
	const { writeSheets } = await import("@/services/labels/sheet");
	return writeSheets(job, letter);
}

export function fetchLabelCode(): void {
	__prefetchImport("@/services/labels/sheet");
	fetchSkiaFiles();
}
