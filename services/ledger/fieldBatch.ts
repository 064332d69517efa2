import {
	type Device,
	type FieldValues,
	isActive,
} from "@/domain/device/device";
import { textOf } from "@/domain/device/draft";
import { type FieldKey, type FieldValue, ruleOf } from "@/domain/device/fields";
import { hasDueBack } from "@/domain/device/loan";
import { STATUS_LABELS } from "@/domain/device/statuses";
import { type BatchChange, editing } from "@/services/ledger/batch";
import { reviewDraft } from "@/services/ledger/deviceDraft";
import type { Ledger } from "@/services/ledger/ledger";

/** The first two name one device, and a selection has a button for each of the others. */
const NOT_OFFERED: FieldKey[] = ["qrId", "name", "user", "location", "status"];

/** Why a device can have no value in a field, if it cannot. */
function whyNot(device: Device, key: FieldKey): string | undefined {
	const { onlyWhen } = ruleOf(key);
	if (onlyWhen && device.status !== onlyWhen)
		return `It is not ${STATUS_LABELS[onlyWhen]}.`;
	if (key !== "dueBack" || hasDueBack(device)) return undefined;
	return isActive(device) ? "It has no user." : "It is Discarded.";
}

/** The fields that can be given one value for all of `devices`. */
export const batchFieldsOf = (ledger: Ledger, devices: readonly Device[]) =>
	ledger
		.fields()
		.keys.filter(
			(key) =>
				!NOT_OFFERED.includes(key) &&
				!ruleOf(key).identifies &&
				devices.some((device) => !whyNot(device, key)),
		);

export type Refused = { device: Device; problem: string };

type FieldBatch = {
	/** Those that Detail would not let have the value. The change passes over them. */
	refused: Refused[];
	change: BatchChange;
};

export function planFieldBatch(
	ledger: Ledger,
	devices: readonly Device[],
	key: FieldKey,
	value: FieldValue,
): FieldBatch {
	const typed = { [key]: textOf(key, value, ledger.settings()) };
	const problemOf = (device: Device) =>
		(value !== null && whyNot(device, key)) ||
		reviewDraft(ledger, typed, device, device).problems[key];
	const refused = devices.flatMap((device) => {
		const problem = problemOf(device);
		return problem ? { device, problem } : [];
	});
	const passedOver = new Set(refused.map(({ device }) => device.id));
	const edit = editing(ledger, { [key]: value } as FieldValues);
	return {
		refused,
		change: (device) => !passedOver.has(device.id) && edit(device),
	};
}
