import compact from "lodash/compact";
import uniqBy from "lodash/uniqBy";
import { formatMoment } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import { type FieldKey, showField } from "@/domain/device/fields";
import type { FieldTable } from "@/domain/device/ownFields";
import { facetsIn, type ListFilter } from "@/domain/list/listFilter";
import { excerptOf, fieldWith, termsOf } from "@/domain/list/search";
import { SORT_ORDERS, type SortKey } from "@/domain/list/sort";
import type { Currency } from "@/domain/money/money";
import { fileUnder } from "@/utils/fileUnder";
import { dotted } from "@/utils/text";

const ALWAYS_SHOWN: FieldKey[] = ["name", "user", "ip", "location"];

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
	for (const device of devices) fileUnder(byName, device.name, device);
	return ({ id, name, user, ip, location }: Device): boolean =>
		(byName.get(name) ?? []).some(
			(other) =>
				other.user === user &&
				other.ip === ip &&
				other.location === location &&
				other.id !== id,
		);
}

/** Gives a row's further line, such as "Port: Gi1/0/12": what it was found, sorted or filtered by, where the caption lacks that. */
export function reasonsFor(
	filter: ListFilter,
	settings: Currency & { sortKey: SortKey },
	fields: FieldTable,
) {
	const terms = termsOf(filter);
	const sortedBy = SORT_ORDERS[settings.sortKey].shows;
	const asked = compact([
		sortedBy !== "updatedAt" && sortedBy,
		...facetsIn(filter, fields).map(({ facet }) => facet.shows),
	]);
	return (device: Device, caption: string): string => {
		const reasons = [
			...terms.map((term) => ({ key: fieldWith(device, term), term })),
			...asked.map((key) => ({ key, term: undefined })),
		];
		const lines = uniqBy(reasons, "key").map(({ key, term }) => {
			const isShown =
				!key ||
				ALWAYS_SHOWN.includes(key) ||
				(key === "qrId" && caption.includes(device.qrId));
			const value = !isShown && showField(device, key, settings);
			return (
				value &&
				`${fields.of(key).label}: ${term ? excerptOf(value, term) : value}`
			);
		});
		return dotted(
			...lines,
			sortedBy === "updatedAt" && `Updated: ${formatMoment(device.updatedAt)}`,
		);
	};
}
