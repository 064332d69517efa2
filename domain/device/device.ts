import type { Day, Moment } from "@/domain/days";
import type { Kind } from "@/domain/device/kinds";
import type { OwnKey, OwnValues } from "@/domain/device/ownValues";
import type { Status } from "@/domain/device/statuses";
import { groupDigits, looseKey } from "@/utils/text";

/** With the highest price, this keeps every total an exact integer. */
export const MAX_DEVICES = 50_000;
export const LEDGER_IS_FULL = `The ledger holds at most ${groupDigits(MAX_DEVICES)} devices.`;

/** The built-in fields. A blank is always `null`. */
export type DeviceFields = {
	qrId: string;
	type: Kind;
	name: string;
	manufacturer: string | null;
	model: string | null;
	serial: string | null;
	os: string | null;
	ip: string | null;
	mac: string | null;
	port: string | null;
	user: string | null;
	location: string | null;
	status: Status;
	purchaseDate: Day | null;
	/** In minor units of the ledger's currency. */
	purchasePrice: number | null;
	usefulLifeYears: number | null;
	notes: string | null;
	/** Only a Discarded device has one. It leaves the books on that day. */
	discardedOn: Day | null;
	/** The last day of cover. */
	warrantyEnds: Day | null;
	dueBack: Day | null;
	/** Only a Discarded device has one. In minor units. */
	salePrice: number | null;
};

type OwnChanges = { [key: OwnKey]: string | null };

/** Some fields' values by their keys, built-in and own alike. */
export type FieldValues = Partial<DeviceFields> & OwnChanges;

export type Device = DeviceFields & {
	id: string;
	own: OwnValues;
	createdAt: Moment;
	updatedAt: Moment;
	/** Blank where the status was set before history was kept. */
	statusSince: Moment | null;
	/** How many changes its history holds. */
	revision: number;
	/** How often its dated notes were written to, so that an Undo can tell without reading them. Blank if never. */
	noteRevision: number | null;
};

/** Checked input. A null `qrId` asks for the next free one. */
export type DeviceInput = Omit<DeviceFields, "qrId"> & {
	qrId: string | null;
	own: OwnValues;
};

/** `FieldValues` as they were typed, where the QR ID may be blank. */
export type EnteredValues = Partial<Omit<DeviceInput, "own">> & OwnChanges;

export const BLANK_INPUT: DeviceInput = {
	qrId: null,
	type: "PC",
	name: "",
	manufacturer: null,
	model: null,
	serial: null,
	os: null,
	ip: null,
	mac: null,
	port: null,
	user: null,
	location: null,
	status: "InOperation",
	purchaseDate: null,
	purchasePrice: null,
	usefulLifeYears: null,
	notes: null,
	discardedOn: null,
	warrantyEnds: null,
	dueBack: null,
	salePrice: null,
	own: null,
};

export function isActive(device: Device | undefined): boolean {
	return device !== undefined && device.status !== "Discarded";
}

/** As in "Dell Latitude 5440", whether or not the model names the maker. */
export function makeAndModel({
	manufacturer,
	model,
}: Pick<FieldValues, "manufacturer" | "model">): string {
	const isMakeInModel =
		manufacturer &&
		looseKey(`${model} `).startsWith(`${looseKey(manufacturer)} `);
	return [!isMakeInModel && manufacturer, model].filter(Boolean).join(" ");
}

/** The date for a device that is discarded without one: today, but never before its purchase. */
export function discardDayOf(
	{ purchaseDate }: Pick<Device, "purchaseDate">,
	today: Day,
): Day {
	return purchaseDate !== null && purchaseDate > today ? purchaseDate : today;
}

/** For dates that are being entered. A ledger may already hold such a pair. */
export function isDiscardedBeforePurchase({
	purchaseDate,
	discardedOn,
}: Pick<Device, "purchaseDate" | "discardedOn">): boolean {
	return (
		purchaseDate !== null && discardedOn !== null && discardedOn < purchaseDate
	);
}
