import { sharePdf } from "@/actions/sharePdf";
import { ledger } from "@/config/ledger";
import { localDay } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import type { Report } from "@/services/pdf/report";
import { loadPen } from "@/services/platform/pen";
import { regionPaper } from "@/services/platform/regionPaper";
import { handOverSheets } from "@/services/reports/handOverSheet";

/** Hands over reports as one PDF, on the paper of the phone's region. */
export const shareReports = (fileTitle: string, makeReports: () => Report[]) =>
	sharePdf(fileTitle, async (onProgress) => {
		const reports = makeReports();
		await onProgress(0, 1);
		const { writeReports } = await import("@/services/reports/pdfWriters");
		return writeReports({ reports, paper: regionPaper(), onProgress }, loadPen);
	});

export function shareHandOverSheets(devices: readonly Device[]) {
	const today = localDay(ledger.now());
	const { handOverTerms } = ledger.settings();
	const sheets = handOverSheets(devices, today, handOverTerms);
	const user = sheets.length === 1 && devices[0]?.user;
	return shareReports(`Hand-over ${today} ${user || ""}`, () => sheets);
}
