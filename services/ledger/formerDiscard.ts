import { subDays } from "date-fns/subDays";
import { type Day, formatDay } from "@/domain/days";
import {
	type Device,
	discardDayOf,
	type FieldValues,
	isActive,
} from "@/domain/device/device";
import type { FieldKey } from "@/domain/device/fields";
import { isStorable, shifted } from "@/domain/money/decimals";
import { formatAmount } from "@/domain/money/money";
import { historyOf } from "@/services/ledger/history";
import type { Ledger } from "@/services/ledger/ledger";
import { countOf, dotted } from "@/utils/text";

const REMEMBERED_DAYS = 7;

type Discard = Pick<Device, "discardedOn" | "salePrice">;

/** `lostPrice` is a sale price, as it was shown, that today's decimals cannot hold. It is left out, never rounded. */
type Regained = { discard: Discard; lostPrice?: string };

/**
 * What a device gets back if `fields` are written to it: they discard it with no date of their own, and it has
 * lately left Discarded, which was then most likely a slip.
 */
function regainedBy(
	ledger: Ledger,
	device: Device,
	fields: FieldValues,
): Regained | undefined {
	if (!isActive(device) || fields.status !== "Discarded" || fields.discardedOn)
		return undefined;
	const since = subDays(ledger.now(), REMEMBERED_DAYS).toISOString();
	// It spares a large batch the reading of every history.
	if (!device.statusSince || device.statusSince < since) return undefined;
	const left = historyOf(ledger, device.id).find(({ changes }) =>
		changes.some(([key, from]) => key === "status" && from === "Discarded"),
	);
	if (!left || left.at < since) return undefined;

	const former = (field: FieldKey) =>
		left.changes.find(([key]) => key === field)?.[1] ?? null;
	const day = former("discardedOn") as Day | null;
	const price = former("salePrice") as number | null;
	const discardedOn = day && discardDayOf({ ...device, ...fields }, day);
	if (fields.salePrice != null || price === null)
		return { discard: { discardedOn, salePrice: fields.salePrice ?? null } };

	const settings = ledger.settings();
	const salePrice = shifted(price, settings.currencyDecimals - left.decimals);
	return isStorable(salePrice)
		? { discard: { discardedOn, salePrice } }
		: {
				discard: { discardedOn, salePrice: null },
				lostPrice: formatAmount(price, {
					...settings,
					currencyDecimals: left.decimals,
				}),
			};
}

export const formerDiscard = (
	ledger: Ledger,
	device: Device,
	fields: FieldValues,
) => regainedBy(ledger, device, fields)?.discard;

/** For the message of the act that is about to write `fields`. */
export function describeRegained(
	ledger: Ledger,
	device: Device,
	fields: FieldValues,
): string | undefined {
	const regained = regainedBy(ledger, device, fields);
	if (!regained) return undefined;
	const { discardedOn, salePrice } = regained.discard;
	const date = discardedOn
		? `Discard date back to ${formatDay(discardedOn)}`
		: "No discard date, as before";
	if (regained.lostPrice)
		return `${date}, without its sale price: ${regained.lostPrice} does not fit today's decimals`;
	return salePrice === null ? date : `${date}, with its sale price`;
}

/** The same for several devices, each with the fields that are about to be written to it. */
export function describeRegaining(
	ledger: Ledger,
	edits: readonly { device: Device; changes: FieldValues }[],
): string | undefined {
	const regained = edits.flatMap(
		({ device, changes }) => regainedBy(ledger, device, changes) ?? [],
	);
	if (regained.length === 0) return undefined;
	const isSold = regained.some(({ discard }) => discard.salePrice !== null);
	const lost = regained.filter(({ lostPrice }) => lostPrice).length;
	return dotted(
		`Former discard date${isSold ? " and sale price" : ""} back on ${countOf(regained.length, "device")}`,
		lost > 0 &&
			`${countOf(lost, "sale price does", "sale prices do")} not fit today's decimals`,
	);
}
