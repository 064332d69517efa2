import union from "lodash/union";
import type { Moment } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import {
	FIELD_KEYS,
	type FieldKey,
	type FieldValue,
	readField,
} from "@/domain/device/fields";
import { ownKeysIn } from "@/domain/device/ownValues";

export const WAYS = ["edit", "batch", "import", "round"] as const;

/** By which way a device was changed. */
export type Way = (typeof WAYS)[number];

export type FieldChange = [field: FieldKey, from: FieldValue, to: FieldValue];

/** What one act changed in one device. */
export type HistoryEntry = {
	/** The device's ID and the revision that this change gave it, which orders entries whatever the clock said. */
	id: string;
	at: Moment;
	way: Way;
	changes: FieldChange[];
	/** The currency's decimals at the time, for reading a price. */
	decimals: number;
};

export const entryPrefixOf = (deviceId: string) => `${deviceId}:`;

export const entryIdOf = ({ id, revision }: Pick<Device, "id" | "revision">) =>
	entryPrefixOf(id) + revision;

export const deviceIdOfEntry = ({ id }: Pick<HistoryEntry, "id">) =>
	id.slice(0, id.indexOf(":"));

export const revisionOfEntry = ({ id }: Pick<HistoryEntry, "id">) =>
	Number(id.slice(id.indexOf(":") + 1));

export function changesBetween(before: Device, after: Device): FieldChange[] {
	const keys: FieldKey[] = FIELD_KEYS.filter(
		(key) => before[key] !== after[key],
	);
	if (before.own !== after.own)
		keys.push(...union(ownKeysIn(before.own), ownKeysIn(after.own)));
	return keys
		.map(
			(key): FieldChange => [
				key,
				readField(before, key),
				readField(after, key),
			],
		)
		.filter(([, from, to]) => from !== to);
}
