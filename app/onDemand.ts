import { fetchPdfCode } from "@/actions/sharePdf";
import { fetchSpreadsheetCode } from "@/actions/shareWorkbook";
import { fetchBackupCode } from "@/components/backup/backupCode";
import { prepareDecoder } from "@/services/platform/decoder";

/**
 * Heavy code sits behind `import()`, and runs when first used. The browser build fetches each such file
 * here, once the first screen is up, so that it then works offline. Every `import()` needs its line.
 */
export function fetchOnDemandCode(): void {
	void prepareDecoder();
	fetchPdfCode();
	fetchSpreadsheetCode();
	fetchBackupCode();
}
