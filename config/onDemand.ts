import { fetchBackupCode } from "@/config/backup";
import { fetchLabelCode } from "@/config/labels";
import { fetchSpreadsheetCode } from "@/config/spreadsheets";
import { prepareDecoder } from "@/services/platform/decoder";

/**
 * Heavy code sits behind `import()`, and runs when first used. The browser build fetches each such file
 * here, once the first screen is up, so that it then works offline. Every `import()` needs its line.
 */
export function fetchOnDemandCode(): void {
	void prepareDecoder();
	fetchLabelCode();
	fetchSpreadsheetCode();
	fetchBackupCode();
}
