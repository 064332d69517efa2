import { randomUUID } from "expo-crypto";
import { initialSettings } from "@/domain/settings";
import { createLedger } from "@/services/ledger/ledger";
import { phoneRegion, regionCurrency } from "@/services/platform/region";
import { openLedgerStorage } from "@/services/platform/storage";
import { openStoredLedger } from "@/services/storage/storedLedger";
import { setRegion } from "@/utils/region";

setRegion(phoneRegion());

export const storedLedger = openStoredLedger(
	openLedgerStorage(),
	initialSettings(regionCurrency()),
);

/** The one ledger that the app runs on. */
export const ledger = createLedger({
	store: storedLedger.store,
	now: () => new Date(),
	newId: randomUUID,
});
