import { storedLedger } from "@/config/ledger";
import { shareFile } from "@/services/platform/share";

export const shareRawData = () =>
	shareFile({
		name: "ledger-raw-data.json",
		mimeType: "application/json",
		bytes: new TextEncoder().encode(storedLedger.rawData()),
	});
