import { ledger } from "@/config/ledger";
import { localDay } from "@/domain/days";
import type { Device } from "@/domain/device";
import { shareFile } from "@/services/platform/share";
import type { OutgoingSheet } from "@/services/xlsx/workbook";
import type { OnProgress } from "@/services/zip/drainPaced";
import { fileNameFrom } from "@/utils/text";

const XLSX_TYPE =
	"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

export function fetchSpreadsheetCode(): void {
	__prefetchImport("@/services/xlsx/writeXlsx");
	__prefetchImport("@/services/reports/deviceSheet");
	__prefetchImport("@/services/import/importer");
}

export const loadImporter = () => import("@/services/import/importer");

/** Writes `sheet` as an .xlsx file and opens the share sheet. */
export async function shareSheet(
	fileTitle: string,
	sheet: OutgoingSheet,
	onProgress?: OnProgress,
): Promise<void> {
	const { writeXlsx } = await import("@/services/xlsx/writeXlsx");
	await shareFile({
		name: fileNameFrom(fileTitle, "xlsx"),
		mimeType: XLSX_TYPE,
		bytes: await writeXlsx(sheet, onProgress),
	});
}

export async function shareDevices(
	devices: readonly Device[],
	onProgress: OnProgress,
): Promise<void> {
	const { deviceSheet } = await import("@/services/reports/deviceSheet");
	const today = localDay(ledger.now());
	const { currencyDecimals } = ledger.settings();
	const sheet = await deviceSheet(devices, currencyDecimals, today);
	await shareSheet(`Equipment ${today}`, sheet, onProgress);
}
