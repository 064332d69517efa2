import sumBy from "lodash/sumBy";
import type { Device } from "@/domain/device/device";
import { FIELD_KEYS, FIELDS } from "@/domain/device/fields";
import { packRows } from "@/services/storage/format";
import { textOf } from "@/services/storage/seal";
import type { Change } from "@/services/storage/store";
import { Refusal } from "@/utils/failure";

/** The devices are one stored value, and one sheet of an export. Up to here, both can be read back. */
export const MAX_DEVICE_CHARACTERS = 40_000_000;

const TEXT_KEYS = FIELD_KEYS.filter((key) =>
	["words", "code", "paragraph", "qrId"].includes(FIELDS[key].input),
);

const textIn = (device: Device | undefined) =>
	device ? textOf(TEXT_KEYS.map((key) => device[key] ?? "")).length : 0;

const sizes = new WeakMap<Device, number>();

function storedSizeOf(device: Device): number {
	const size =
		sizes.get(device) ?? textOf(packRows("devices", [device])).length + 1;
	sizes.set(device, size);
	return size;
}

/** Refuses only what adds text: never a status, a check, a delete, or shortening a ledger that is past the limit. */
export function refuseIfTooMuchText(
	changes: readonly Change[],
	devices: Iterable<Device>,
): void {
	const isCheck = changes.some(
		({ table, after }) => table === "checks" && after,
	);
	const growth = sumBy(changes, ({ table, before, after }) =>
		table === "devices" ? textIn(after) - textIn(before) : 0,
	);
	if (isCheck || growth <= 0) return;
	if (sumBy(Array.from(devices), storedSizeOf) > MAX_DEVICE_CHARACTERS) {
		throw new Refusal(
			`The devices' records hold at most ${MAX_DEVICE_CHARACTERS / 1e6} MB, so this was not saved. Shorten long notes, or delete devices that you no longer need.`,
		);
	}
}
