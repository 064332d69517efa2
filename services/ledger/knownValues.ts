import sortBy from "lodash/sortBy";
import type { Device } from "@/domain/device/device";
import { type FieldKey, readField } from "@/domain/device/fields";
import type { Ledger } from "@/services/ledger/ledger";
import { searchKey } from "@/utils/searchKey";

type Known = { value: string; loose: string; uses: number };

// Keyed by the store's array of devices, which is replaced whenever a device changes.
const cache = new WeakMap<readonly Device[], Map<FieldKey, Known[]>>();

/** The distinct values of a field, the most used first. */
export function knownValues(ledger: Ledger, key: FieldKey): Known[] {
	const devices = ledger.store.list("devices");
	const byField = cache.get(devices) ?? new Map<FieldKey, Known[]>();
	cache.set(devices, byField);
	let known = byField.get(key);
	if (!known) {
		const byValue = new Map<string, Known>();
		for (const device of devices) {
			const value = readField(device, key);
			if (typeof value !== "string") continue;
			const seen = byValue.get(value);
			if (seen) seen.uses++;
			else byValue.set(value, { value, loose: searchKey(value), uses: 1 });
		}
		known = sortBy(Array.from(byValue.values()), ({ uses }) => -uses);
		byField.set(key, known);
	}
	return known;
}

export function suggestValues(
	ledger: Ledger,
	key: FieldKey,
	typed: string,
	limit: number,
): string[] {
	const wanted = searchKey(typed.trim());
	return knownValues(ledger, key)
		.filter(
			({ value, loose }) => value !== typed.trim() && loose.includes(wanted),
		)
		.slice(0, limit)
		.map(({ value }) => value);
}

/** Another device whose field has this value, in any letter case. */
export function otherHolder(
	ledger: Ledger,
	key: FieldKey,
	value: string,
	ownId?: string,
): Device | undefined {
	const wanted = value.toLowerCase();
	return ledger.store.list("devices").find((device) => {
		const held = readField(device, key);
		return (
			typeof held === "string" &&
			held.length === value.length &&
			held.toLowerCase() === wanted &&
			device.id !== ownId
		);
	});
}
