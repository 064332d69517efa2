import type { Day } from "@/domain/days";
import {
	type Device,
	type DeviceFields,
	type FieldValues,
	isActive,
} from "@/domain/device/device";
import { isSameValue } from "@/utils/searchKey";
import { countOf } from "@/utils/text";

type Lent = Pick<DeviceFields, "user" | "status" | "dueBack">;

/** Whether Due back applies: it can be lent, or an import has given it a date all the same. */
export const hasDueBack = (device: Device) =>
	device.dueBack !== null || (isActive(device) && device.user !== null);

export const isOnLoan = (device: Device) =>
	device.dueBack !== null && isActive(device);

/** The day that it is due is still in time. */
export const isOverdue = (device: Device, today: Day) =>
	isOnLoan(device) && (device.dueBack as Day) < today;

/** Whether a lent device goes to another user, or is discarded, when `fields` are written to it. */
export function endsLoan(
	{ user, status, dueBack }: Lent,
	fields: Pick<FieldValues, "user" | "status">,
): boolean {
	return (
		dueBack !== null &&
		((fields.user !== undefined && !isSameValue(user, fields.user)) ||
			(fields.status === "Discarded" && status !== "Discarded"))
	);
}

/** For the message of the act that ended them. */
export function describeLoansEnded(count: number): string | undefined {
	if (count === 0) return undefined;
	return `Due back cleared${count > 1 ? ` on ${countOf(count, "device")}` : ""}`;
}
