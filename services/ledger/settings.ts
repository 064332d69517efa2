import type { Device } from "@/domain/device";
import { formatAmount, MAX_PRICE } from "@/domain/money";
import type { Settings } from "@/domain/settings";
import type { Ledger } from "@/services/ledger/ledger";
import { endUndos } from "@/services/ledger/undo";
import { Refusal } from "@/utils/failure";
import { countOf } from "@/utils/text";

/** The decimals are left out: changing them has to rescale every price. */
export function updateSettings(
	ledger: Ledger,
	changes: Partial<Omit<Settings, "id" | "currencyDecimals">>,
): void {
	ledger.store.put("settings", { ...ledger.settings(), ...changes });
}

function rescaledPrice(
	{ name, purchasePrice }: Device,
	settings: Settings,
	decimals: number,
): number | null {
	if (purchasePrice === null) return null;
	const shift = decimals - settings.currencyDecimals;
	const price =
		shift >= 0 ? purchasePrice * 10 ** shift : purchasePrice / 10 ** -shift;
	if (Number.isInteger(price) && price <= MAX_PRICE) return price;
	throw new Refusal(
		`${name} costs ${formatAmount(purchasePrice, settings)}, which ${price > MAX_PRICE ? "is too large" : "cannot be kept"} with ${countOf(decimals, "decimal")}. Change that price first.`,
	);
}

/** Keeps every price as it is shown, or refuses. No device counts as edited. */
export function changeDecimals(ledger: Ledger, decimals: number): void {
	const { store } = ledger;
	const settings = ledger.settings();
	if (decimals === settings.currencyDecimals) return;
	store.transaction(() => {
		for (const device of store.list("devices")) {
			const purchasePrice = rescaledPrice(device, settings, decimals);
			if (purchasePrice !== device.purchasePrice)
				store.put("devices", { ...device, purchasePrice });
		}
		store.put("settings", { ...settings, currencyDecimals: decimals });
		endUndos(ledger);
	});
}
