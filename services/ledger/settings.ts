import isEmpty from "lodash/isEmpty";
import { type Day, localDay } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import { AMOUNT_KEYS } from "@/domain/device/fields";
import { isStorable, shifted } from "@/domain/money/decimals";
import { formatAmount, MAX_PRICE } from "@/domain/money/money";
import type { Settings } from "@/domain/settings";
import { lastFinishedYearEnd } from "@/domain/value/financialYear";
import { valuationDate, valuationOf } from "@/domain/value/valuation";
import { refuseIfClosed } from "@/services/ledger/closedYears";
import type { Ledger } from "@/services/ledger/ledger";
import { endUndos } from "@/services/ledger/undo";
import { Refusal } from "@/utils/failure";
import { countOf } from "@/utils/text";

/** The decimals are left out: changing them has to rescale every price. */
export function updateSettings(
	ledger: Ledger,
	changes: Partial<Omit<Settings, "id" | "currencyDecimals">>,
): void {
	const settings = { ...ledger.settings(), ...changes };
	if (settings.yearEndMonth !== ledger.settings().yearEndMonth)
		refuseIfClosed(ledger, "The year's last month");
	ledger.store.put("settings", settings);
}

const PRICE_VERBS = { purchasePrice: "costs", salePrice: "was sold for" };

/** The device with its prices in other decimals, or itself where that changes nothing. */
function rescaled(
	device: Device,
	settings: Settings,
	decimals: number,
): Device {
	const shift = decimals - settings.currencyDecimals;
	const prices: Partial<Device> = {};
	for (const key of AMOUNT_KEYS) {
		const amount = device[key];
		if (!amount) continue;
		const price = shifted(amount, shift);
		prices[key] = price;
		if (isStorable(price)) continue;
		throw new Refusal(
			`${device.name} ${PRICE_VERBS[key]} ${formatAmount(amount, settings)}, which ${price > MAX_PRICE ? "is too large" : "cannot be kept"} with ${countOf(decimals, "decimal")}. Change that price first.`,
		);
	}
	return isEmpty(prices) ? device : { ...device, ...prices };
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
	const changed = devices.map((device) => rescaled(device, settings, decimals));
	const today = localDay(ledger.now());
	const yearEnd = lastFinishedYearEnd(today, settings.yearEndMonth);
	return [valuationDate(today), valuationDate(today, yearEnd)].flatMap(
		(date) => {
			const { all } = valuationOf(devices, date);
			const after = valuationOf(changed, date).all.bookValue;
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
	refuseIfClosed(ledger, "The decimals");
	store.transaction(() => {
		for (const device of store.list("devices"))
			store.put("devices", rescaled(device, settings, decimals));
		store.put("settings", { ...settings, currencyDecimals: decimals });
		endUndos(ledger);
	});
}
