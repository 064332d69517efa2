import { fetchSkiaFiles } from "@/services/platform/skia";

export function fetchLabelCode(): void {
	fetchSkiaFiles();
}
