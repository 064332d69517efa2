import sumBy from "lodash/sumBy";
import type { Device } from "@/domain/device/device";
import { FIELD_KEYS, FIELDS } from "@/domain/device/fields";
import { packRows } from "@/services/storage/format";
import { textOf } from "@/services/storage/seal";
import type { Change } from "@/services/storage/store";
import { Refusal } from "@/utils/failure";

/** The devices are one stored value, and one sheet of an export. Up to here, both can be read back. */
export const MAX_DEVICE_CHARACTERS = 40_000_000;

const TEXT_KEYS = [
	...FIELD_KEYS.filter((key) =>
		["words", "code", "paragraph", "qrId"].includes(FIELDS[key].input),
	),
	"own" as const,
];

const textIn = (device: Device | undefined) =>
	device ? textOf(TEXT_KEYS.map((key) => device[key] ?? "")).length : 0;

const sizes = new WeakMap<Device, number>();

function storedSizeOf(device: Device | undefined): number {
	if (!device) return 0;
	const size =
		sizes.get(device) ?? textOf(packRows("devices", [device])).length + 1;
	sizes.set(device, size);
	return size;
}

const growthIn = (
	changes: readonly Change[],
	sizeOf: (device: Device | undefined) => number,
) =>
	sumBy(changes, ({ table, before, after }) =>
		table === "devices" ? sizeOf(after) - sizeOf(before) : 0,
	);

/**
 * Gives the function that is told each run of a transaction's changes, while `devices` shows that run alone. It
 * refuses only what adds text: never a status, a check, a delete, or shortening a ledger that is past the limit.
 */
export function createSizeGuard(devices: () => Iterable<Device>) {
	let unmeasured: (readonly Change[])[] = [];
	let sizeBefore: number | undefined;
	let addedSize = 0;
	let addedText = 0;
	let isCheck = false;

	return (changes: readonly Change[], sizeAtMost: number): void => {
		unmeasured.push(changes);
		// So an ordinary ledger is never measured.
		if (sizeAtMost <= MAX_DEVICE_CHARACTERS) return;
		for (const run of unmeasured) {
			isCheck ||= run.some(({ table, after }) => table === "checks" && after);
			addedText += growthIn(run, textIn);
			addedSize += growthIn(run, storedSizeOf);
		}
		unmeasured = [];
		if (isCheck || addedText <= 0) return;
		sizeBefore ??=
			sumBy(Array.from(devices()), storedSizeOf) -
			growthIn(changes, storedSizeOf);
		if (sizeBefore + addedSize > MAX_DEVICE_CHARACTERS) {
			throw new Refusal(
				`The devices' records hold at most ${MAX_DEVICE_CHARACTERS / 1e6} MB, so this was not saved. Shorten long notes, or delete devices that you no longer need.`,
			);
		}
	};
}
