import { ledger } from "@/config/ledger";
import { localDay } from "@/domain/days";
import type { Device } from "@/domain/device";
import { shareFile } from "@/services/platform/share";
import type { OnProgress } from "@/services/spreadsheet/pace";
import type { OutgoingSheet } from "@/services/spreadsheet/workbook";
import { fileNameFrom } from "@/utils/text";

const XLSX_TYPE =
	"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

export function fetchSpreadsheetCode(): void {
	__prefetchImport("@/services/spreadsheet/writeXlsx");
	__prefetchImport("@/services/spreadsheet/deviceSheet");
	__prefetchImport("@/services/spreadsheet/importer");
}

export const loadImporter = () => import("@/services/spreadsheet/importer");

/** Writes `sheet` as an .xlsx file and opens the share sheet. */
export async function shareSheet(
	fileTitle: string,
	sheet: OutgoingSheet,
	onProgress?: OnProgress,
): Promise<void> {
	const { writeXlsx } = await import("@/services/spreadsheet/writeXlsx");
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
	const { deviceSheet } = await import("@/services/spreadsheet/deviceSheet");
	const today = localDay(ledger.now());
	const { currencyDecimals } = ledger.settings();
	const sheet = await deviceSheet(devices, currencyDecimals, today);
	await shareSheet(`Equipment ${today}`, sheet, onProgress);
}
