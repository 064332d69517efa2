import groupBy from "lodash/groupBy";
import type { Device, DeviceFields } from "@/domain/device";
import type { FieldKey } from "@/domain/fields";
import { looseKey } from "@/utils/text";

type Values = Partial<DeviceFields>;

const fingerprint = (values: Values, keys: FieldKey[]) =>
	looseKey(keys.map((key) => values[key]).join("\0"));

/** Tells whether a row with no QR ID is a stored device again: its name with its serial, its MAC, or all of its cells. */
export function createRepeatCheck(
	devices: readonly Device[],
): (values: Values) => boolean {
	let byName: Record<string, Device[]> | undefined;
	// By name and set of fields, so that a thousand devices of one name are not searched for each row.
	const fingerprints = new Map<string, Set<string>>();
	const nameKey = ({ name = "" }: Values) => `:${looseKey(name)}`;

	function isStored(values: Values, keys: FieldKey[]): boolean {
		byName ??= groupBy(devices, nameKey);
		const namesakes = byName[nameKey(values)];
		if (!namesakes) return false;
		const group = keys.join() + nameKey(values);
		const known =
			fingerprints.get(group) ??
			new Set(namesakes.map((device) => fingerprint(device, keys)));
		fingerprints.set(group, known);
		return known.has(fingerprint(values, keys));
	}

	return (values) =>
		(values.serial !== undefined && isStored(values, ["serial"])) ||
		(values.mac !== undefined && isStored(values, ["mac"])) ||
		isStored(values, Object.keys(values) as FieldKey[]);
}
