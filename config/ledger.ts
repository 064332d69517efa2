import { randomUUID } from "expo-crypto";
import { initialSettings } from "@/domain/settings";
import { createLedger } from "@/services/ledger/ledger";
import { regionCurrency } from "@/services/platform/region";
import { openLedgerStorage } from "@/services/platform/storage";
import { openStoredLedger } from "@/services/storage/storedLedger";

export const storedLedger = openStoredLedger(
	openLedgerStorage(),
	initialSettings(regionCurrency()),
);

/** The one ledger that the app runs on. */
export const ledger = createLedger({
	store: storedLedger.store,
	storedOrder: storedLedger.storedOrder,
	now: () => new Date(),
	newId: randomUUID,
});
