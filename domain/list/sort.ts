import type { Device } from "@/domain/device/device";
import { KINDS } from "@/domain/device/kinds";
import { ipKey } from "@/domain/device/network";
import { naturalKey } from "@/utils/text";

export const SORT_KEYS = [
	"nameAsc",
	"nameDesc",
	"type",
	"ip",
	"user",
	"location",
	"purchased",
	"updated",
] as const;

export type SortKey = (typeof SORT_KEYS)[number];

type SortOrder = {
	label: string;
	direction: "asc" | "desc";
	/** Compared with plain `<`. Blanks get the key that comes last. */
	keyOf: (device: Device) => string;
	/** What a row has to show besides, for the order to make sense. */
	shows?: "purchaseDate" | "updatedAt";
};

const AFTER_ALL_TEXT = "\uffff";

export const textSortKey = (text: string | null): string =>
	text === null ? AFTER_ALL_TEXT : naturalKey(text);

export const SORT_ORDERS: Record<SortKey, SortOrder> = {
	// The tie-break is the name order itself.
	nameAsc: { label: "Name A–Z", direction: "asc", keyOf: () => "" },
	nameDesc: {
		label: "Name Z–A",
		direction: "desc",
		keyOf: ({ name }) => naturalKey(name),
	},
	type: {
		label: "Type",
		direction: "asc",
		keyOf: ({ type }) => String(KINDS.indexOf(type)),
	},
	ip: {
		label: "IP address",
		direction: "asc",
		keyOf: ({ ip }) => (ip === null ? AFTER_ALL_TEXT : ipKey(ip)),
	},
	user: {
		label: "User",
		direction: "asc",
		keyOf: ({ user }) => textSortKey(user),
	},
	location: {
		label: "Location",
		direction: "asc",
		keyOf: ({ location }) => textSortKey(location),
	},
	purchased: {
		label: "Purchase date, newest",
		direction: "desc",
		keyOf: ({ purchaseDate }) => purchaseDate ?? "",
		shows: "purchaseDate",
	},
	updated: {
		label: "Updated, newest",
		direction: "desc",
		keyOf: ({ updatedAt }) => updatedAt,
		shows: "updatedAt",
	},
};

/** Name, then QR ID. No two devices share this key, so every order is total. */
export function tieKeyOf({
	name,
	qrId,
}: Pick<Device, "name" | "qrId">): string {
	return `${naturalKey(name)}\0${naturalKey(qrId)}\0${qrId}`;
}
