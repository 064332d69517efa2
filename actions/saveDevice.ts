import { saveWithUndo } from "@/actions/undo";
import { ledger } from "@/config/ledger";
import type { Device, FieldValues } from "@/domain/device/device";
import {
	type FieldKey,
	labelInSentence,
	ruleOf,
	showField,
} from "@/domain/device/fields";
import { editDevice, requireDevice } from "@/services/ledger/devices";
import { describeRegained } from "@/services/ledger/formerDiscard";
import { dotted } from "@/utils/text";

function describeEdit(device: Device, keys: FieldKey[]): string {
	const [key, another] = keys;
	if (!key || another || key === "name" || ruleOf(key).input === "paragraph")
		return `Saved ${device.name}`;
	const value = showField(device, key, ledger.settings());
	if (key === "status") return `${device.name} is now ${value}`;
	return `${device.name}: ${labelInSentence(ledger.fields().of(key))} ${value === null ? "cleared" : `is now ${value}`}`;
}

export function saveEdit(deviceId: string, fields: FieldValues): Device {
	const regained = describeRegained(
		ledger,
		requireDevice(ledger, deviceId),
		fields,
	);
	return saveWithUndo(
		() => editDevice(ledger, deviceId, fields),
		(device) =>
			dotted(describeEdit(device, Object.keys(fields) as FieldKey[]), regained),
	);
}
