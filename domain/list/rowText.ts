import uniqBy from "lodash/uniqBy";
import type { Device } from "@/domain/device/device";
import { FIELDS } from "@/domain/device/fields";
import {
	excerptOf,
	fieldWith,
	type SearchedField,
	type Term,
} from "@/domain/list/search";
import { dotted } from "@/utils/text";

const ALWAYS_SHOWN: SearchedField[] = ["name", "user", "ip", "location"];

/** The ID leads, since the end of a long caption is cut off. */
export function captionOf(
	{ qrId, user, ip, location }: Device,
	withId = false,
): string {
	return dotted(withId && qrId, user, ip, location) || qrId;
}

/** Gives the test of whether another of `devices` has a row that reads the same. */
export function lookalikesAmong(devices: readonly Device[]) {
	const byName = new Map<string, Device[]>();
	for (const device of devices) {
		const namesakes = byName.get(device.name);
		if (namesakes) namesakes.push(device);
		else byName.set(device.name, [device]);
	}
	return ({ id, name, user, ip, location }: Device): boolean =>
		(byName.get(name) ?? []).some(
			(other) =>
				other.user === user &&
				other.ip === ip &&
				other.location === location &&
				other.id !== id,
		);
}

/** Such as "Port: Gi1/0/12": the matches of a search in fields that the row does not show. */
export function hiddenMatchOf(
	device: Device,
	terms: readonly Term[],
	caption: string,
): string {
	const hidden = terms.flatMap((term) => {
		const key = fieldWith(device, term);
		const isShown =
			!key ||
			ALWAYS_SHOWN.includes(key) ||
			(key === "qrId" && caption.includes(device.qrId));
		return isShown ? [] : { key, term };
	});
	return dotted(
		...uniqBy(hidden, "key").map(
			({ key, term }) =>
				`${FIELDS[key].label}: ${excerptOf(device[key] ?? "", term)}`,
		),
	);
}
