import type { Instance } from "@/services/storage/instance";

const entriesOf = (instance: Instance) =>
	instance
		.getAllKeys()
		.map((key) => [key, instance.getString(key) ?? ""] as const);

export function rawDataOf(instances: readonly Instance[]): string {
	return JSON.stringify(
		instances.map((instance) => Object.fromEntries(entriesOf(instance))),
	);
}

/** The highest QR counter that can still be made out in data that does not load. */
export function highestCounterIn(instances: readonly Instance[]): number {
	let highest = 0;
	const values = instances.flatMap((instance) =>
		instance
			.getAllKeys()
			.filter((key) => /^(settings|journal)@/.test(key))
			.map((key) => instance.getString(key) ?? ""),
	);
	for (const value of values) {
		for (const [, digits] of value.matchAll(/"lastQrSeq":(\d{1,12})[,}]/g))
			highest = Math.max(highest, Number(digits));
	}
	return highest;
}
