import { type Day, localDay } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import { formatAmount, MAX_PRICE } from "@/domain/money/money";
import type { Settings } from "@/domain/settings";
import { lastFinishedYearEnd } from "@/domain/value/financialYear";
import { valuationDate, valuationOf } from "@/domain/value/valuation";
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

/** In the minor units of before, and of after. */
export type TotalChange = { day: Day; before: number; after: number };

/** The book value today and at the last year-end, if any device counts then. Refuses as `changeDecimals` would. */
export function totalsWithDecimals(
	ledger: Ledger,
	decimals: number,
): TotalChange[] {
	const settings = ledger.settings();
	const devices = ledger.store.list("devices");
	const rescaled = devices.map((device) => ({
		...device,
		purchasePrice: rescaledPrice(device, settings, decimals),
	}));
	const today = localDay(ledger.now());
	const yearEnd = lastFinishedYearEnd(today, settings.yearEndMonth);
	return [valuationDate(today), valuationDate(today, yearEnd)].flatMap(
		(date) => {
			const { all } = valuationOf(devices, date);
			const after = valuationOf(rescaled, date).all.bookValue;
			return all.devices > 0
				? { day: date.day, before: all.bookValue, after }
				: [];
		},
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
