import type { Device, DeviceFields } from "@/domain/device/device";
import type { BuiltInKey } from "@/domain/device/fields";
import { eachPaced, type OnProgress } from "@/utils/progress";
import { looseKey } from "@/utils/text";

type Values = Partial<DeviceFields>;
type Row = { values: Values; device?: Device; isRepeat: boolean };

/** What a new device has where its cell is blank. */
const DEFAULTS: Values = { type: "Other", status: "InOperation" };

/** An import adds lines to the notes, so only their first is the row's own. */
const fingerprint = (values: Values, keys: BuiltInKey[]) =>
	keys
		.map((key) => String(values[key] ?? DEFAULTS[key] ?? "").split("\n", 1)[0])
		.map((text = "") => looseKey(text))
		.join("\0");

/**
 * Marks the rows with no QR ID that are stored devices again: a name with its serial or its MAC, or every mapped
 * cell. Each stored device answers for one row, and for none if another row has its ID.
 */
export async function markRepeats(
	rows: readonly Row[],
	devices: readonly Device[],
	mapped: BuiltInKey[],
	onProgress: OnProgress,
): Promise<void> {
	const answered = new Set(rows.map(({ device }) => device));
	// A life may have been filled in by default.
	const cells = mapped.filter(
		(key) => !["qrId", "usefulLifeYears", "notes"].includes(key),
	);
	const likenesses: [needed: BuiltInKey, compared: BuiltInKey[]][] = [
		["serial", ["serial"]],
		["mac", ["mac"]],
		["notes", [...cells, "notes"]],
		["name", cells],
	];
	for (const [needed, compared] of likenesses) {
		const open = rows.filter(
			({ values, device, isRepeat }) =>
				!device &&
				!isRepeat &&
				!values.qrId &&
				values[needed] &&
				!(needed === "name" && values.notes),
		);
		if (open.length === 0) continue;
		const keys: BuiltInKey[] = ["name", ...compared];
		const alike = new Map<string, Device[]>();
		function file(device: Device) {
			if (answered.has(device) || !device[needed]) return;
			const print = fingerprint(device, keys);
			if (!alike.get(print)?.push(device)) alike.set(print, [device]);
		}
		function match(row: Row) {
			const device = alike.get(fingerprint(row.values, keys))?.pop();
			if (!device) return;
			answered.add(device);
			row.isRepeat = true;
		}
		await eachPaced(devices, file, onProgress);
		if (alike.size > 0) await eachPaced(open, match, onProgress);
	}
}
