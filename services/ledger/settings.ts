import type { Settings } from "@/domain/settings";
import type { Ledger } from "@/services/ledger/ledger";

/** The decimals are left out: changing them has to rescale every price. */
export function updateSettings(
	ledger: Ledger,
	changes: Partial<Omit<Settings, "id" | "currencyDecimals">>,
): void {
	ledger.store.put("settings", { ...ledger.settings(), ...changes });
}
