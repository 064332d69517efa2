import { handOver } from "@/actions/handOver";
import { ledger } from "@/config/ledger";
import { localDay } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import type { OutgoingBook } from "@/services/xlsx/outgoingSheet";
import { withProgress } from "@/stores/job";
import { fileNameFrom } from "@/utils/text";

const XLSX_TYPE =
	"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

export function fetchSpreadsheetCode(): void {
	__prefetchImport("@/services/xlsx/writeXlsx");
	__prefetchImport("@/services/reports/deviceSheet");
	__prefetchImport("@/services/reports/historySheet");
	__prefetchImport("@/services/import/importer");
}

export const loadImporter = () => import("@/services/import/importer");

/** Writes one sheet, or several, as an .xlsx file and hands it over. */
export async function shareWorkbook(
	fileTitle: string,
	makeSheet: () => OutgoingBook | Promise<OutgoingBook>,
): Promise<void> {
	const bytes = await withProgress("Writing the file", async (onProgress) => {
		const { writeXlsx } = await import("@/services/xlsx/writeXlsx");
		return writeXlsx(await makeSheet(), onProgress);
	});
	await handOver({
		name: fileNameFrom(fileTitle, "xlsx"),
		mimeType: XLSX_TYPE,
		bytes,
	});
}

/** A part of the ledger never takes the file name of the whole. */
export async function shareDevices(
	devices: readonly Device[],
	filter?: string,
): Promise<void> {
	const { deviceSheet } = await import("@/services/reports/deviceSheet");
	const today = localDay(ledger.now());
	const { currencyDecimals } = ledger.settings();
	const isAll = devices.length === ledger.store.count("devices");
	const part = filter ? `filtered ${filter}` : isAll ? "" : "selection";
	await shareWorkbook(`Equipment ${today} ${part}`, () =>
		deviceSheet(devices, currencyDecimals, today, ledger.fields().own),
	);
}

export async function shareHistory(
	devices: readonly Device[],
	filter?: string,
): Promise<void> {
	const sheet = await withProgress(
		"Reading the history",
		async (onProgress) => {
			const { historySheet } = await import("@/services/reports/historySheet");
			return historySheet(ledger, devices, onProgress);
		},
	);
	const part = filter ? `filtered ${filter}` : "";
	await shareWorkbook(`History ${localDay(ledger.now())} ${part}`, () => sheet);
}
