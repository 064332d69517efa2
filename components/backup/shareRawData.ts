import { handOverReady } from "@/actions/handOver";
import { storedLedger } from "@/config/ledger";
import { streamOutgoingFile } from "@/services/platform/share";
import { restIfDue } from "@/utils/progress";

export async function shareRawData(): Promise<void> {
	const name = "ledger-raw-data.json";
	const file = await streamOutgoingFile(
		{ name, mimeType: "application/json" },
		async (write) => {
			for (const text of storedLedger.rawData()) {
				await write(new TextEncoder().encode(text));
				await restIfDue();
			}
		},
	);
	await handOverReady(name, file);
}
