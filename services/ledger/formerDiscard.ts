import { subDays } from "date-fns/subDays";
import { type Day, formatDay } from "@/domain/days";
import {
	type Device,
	discardDayOf,
	type FieldValues,
	isActive,
} from "@/domain/device/device";
import type { FieldKey } from "@/domain/device/fields";
import { historyOf } from "@/services/ledger/history";
import type { Ledger } from "@/services/ledger/ledger";
import { countOf } from "@/utils/text";

const REMEMBERED_DAYS = 7;

type Discard = Pick<Device, "discardedOn" | "salePrice">;

/**
 * What a device gets back if `fields` are written to it: they discard it with no date of their own, and it has
 * lately left Discarded, which was then most likely a slip.
 */
export function formerDiscard(
	ledger: Ledger,
	device: Device,
	fields: FieldValues,
): Discard | undefined {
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
	const scale = 10 ** (ledger.settings().currencyDecimals - left.decimals);
	return {
		discardedOn: day && discardDayOf({ ...device, ...fields }, day),
		salePrice: fields.salePrice ?? (price && Math.round(price * scale)),
	};
}

/** For the message of the act that gave it back. */
export function describeRegained({ discardedOn, salePrice }: Discard): string {
	const date = discardedOn
		? `Discard date back to ${formatDay(discardedOn)}`
		: "No discard date, as before";
	return salePrice === null ? date : `${date}, with its sale price`;
}

/** The same for several devices, each with the fields that are about to be written to it. */
export function describeRegaining(
	ledger: Ledger,
	edits: readonly { device: Device; changes: FieldValues }[],
): string | undefined {
	const regained = edits.flatMap(
		({ device, changes }) => formerDiscard(ledger, device, changes) ?? [],
	);
	if (regained.length === 0) return undefined;
	const isSold = regained.some(({ salePrice }) => salePrice !== null);
	return `Former discard date${isSold ? " and sale price" : ""} back on ${countOf(regained.length, "device")}`;
}
