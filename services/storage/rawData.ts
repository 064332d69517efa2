import type { Instance } from "@/services/storage/instance";

/** JSON with an object for each instance, a value at a time: years of rounds do not fit in one string. */
export function* rawDataOf(instances: readonly Instance[]): Generator<string> {
	for (const [place, instance] of instances.entries()) {
		yield place === 0 ? "[{" : "},{";
		for (const [index, key] of instance.getAllKeys().entries()) {
			const pair = JSON.stringify({ [key]: instance.getString(key) ?? "" });
			yield `${index > 0 ? "," : ""}${pair.slice(1, -1)}`;
		}
	}
	yield "}]";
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
