import type { Device, DeviceInput } from "@/domain/device/device";
import { nameSeries } from "@/domain/device/nameSeries";
import { qrKey } from "@/domain/device/qrId";
import type { Parsed } from "@/utils/parsed";
import { groupDigits, narrow } from "@/utils/text";

export const MAX_UNITS = 1000;

/** What belongs to one unit alone. The rest is the same for the whole delivery. */
const NO_IDENTITY = {
	qrId: null,
	serial: null,
	ip: null,
	mac: null,
	port: null,
};
type Identity = Pick<DeviceInput, keyof typeof NO_IDENTITY>;

/** `name` is one that the user typed. Without it, the unit takes its turn in the series. */
export type Unit = Identity & { key: number; name?: string };

/** Devices that are about to be added together. */
export type Delivery = { shared: DeviceInput; units: Unit[] };

const isBlank = ({ qrId, serial, ip, mac, port, name }: Omit<Unit, "key">) =>
	![qrId, serial, ip, mac, port, name].some(Boolean);

/** Where `first` already identifies one unit, the list starts with it. */
export function startDelivery(first: DeviceInput): Delivery {
	const { qrId, serial, ip, mac, port } = first;
	const unit = { key: 0, qrId, serial, ip, mac, port };
	return {
		shared: { ...first, ...NO_IDENTITY },
		units: isBlank(unit) ? [] : [unit],
	};
}

const nextKey = (units: Unit[]) => (units[units.length - 1]?.key ?? -1) + 1;

export function editUnit(
	{ shared, units }: Delivery,
	key: number,
	{ name, ...fields }: { name?: string; serial: string | null },
): Delivery {
	// The first name is the start of the series.
	const isFirst = units[0]?.key === key;
	return {
		shared: isFirst && name ? { ...shared, name } : shared,
		units: units.map((unit) =>
			unit.key === key
				? {
						...unit,
						...fields,
						...(name && { name: isFirst ? undefined : name }),
					}
				: unit,
		),
	};
}

/** A serial goes to the first unit that lacks one, or else makes a new unit. A full delivery gives nothing. */
export function withSerial(
	delivery: Delivery,
	serial: string,
): Delivery | undefined {
	const { units } = delivery;
	const waiting = units.find((unit) => unit.serial === null);
	if (waiting) return editUnit(delivery, waiting.key, { serial });
	if (units.length >= MAX_UNITS) return undefined;
	const unit = { ...NO_IDENTITY, key: nextKey(units), serial };
	return { ...delivery, units: [...units, unit] };
}

/** As if the serial had never been scanned: those after it move up, so the form's device gets the first real one. */
export function withoutSerial(delivery: Delivery, serial: string): Delivery {
	const scanned = delivery.units.filter((unit) => unit.serial !== null);
	const kept = scanned.map((unit) => unit.serial).filter((it) => it !== serial);
	const units = delivery.units.map((unit) => ({
		...unit,
		serial: kept[scanned.indexOf(unit)] ?? null,
	}));
	const last = units.at(-1);
	const wasMadeByScan = last && isBlank(last) && delivery.units.at(-1)?.serial;
	return { ...delivery, units: wasMadeByScan ? units.slice(0, -1) : units };
}

export const withoutUnit = (delivery: Delivery, key: number): Delivery => ({
	...delivery,
	units: delivery.units.filter((unit) => unit.key !== key),
});

/** Adds blank units, or drops the last blank ones, to make `count`. */
export function withCount(delivery: Delivery, count: number): Delivery {
	const { units } = delivery;
	const surplus = Math.max(0, units.length - count);
	const dropped = new Set(units.filter(isBlank).reverse().slice(0, surplus));
	const added = Array.from({ length: count - units.length }, (_, index) => ({
		...NO_IDENTITY,
		key: nextKey(units) + index,
	}));
	return {
		...delivery,
		units: [...units.filter((unit) => !dropped.has(unit)), ...added],
	};
}

/** A number never drops a unit that has been scanned or edited. */
export function parseCount(typed: string, { units }: Delivery): Parsed<number> {
	const least = Math.max(1, units.filter((unit) => !isBlank(unit)).length);
	const text = narrow(typed).trim();
	const count = /^\d+$/.test(text) ? Number(text) : 0;
	return count >= least && count <= MAX_UNITS
		? { value: count }
		: { problem: `Enter a number from ${least} to ${groupDigits(MAX_UNITS)}.` };
}

export type Arrival = { key: number; input: DeviceInput };

/** The devices as they would be saved, each under the next name that is free. */
export function arrivalsOf(
	{ shared, units }: Delivery,
	stored: readonly Device[],
): Arrival[] {
	const typed = units.flatMap(({ name }) => (name ? { name } : []));
	const nextName = nameSeries(shared, [...stored, ...typed]);
	// A renamed unit keeps its turn, so that the names after it stay as they were.
	return units.map(({ key, name, ...identity }, index) => {
		const inSeries = index === 0 ? shared.name : nextName();
		return { key, input: { ...shared, ...identity, name: name ?? inSeries } };
	});
}

export const hasSerial = ({ input }: Arrival, serial: string) =>
	input.serial !== null && qrKey(input.serial) === qrKey(serial);
