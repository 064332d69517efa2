import uniqBy from "lodash/uniqBy";
import type { Device } from "@/domain/device";
import { isEquipmentCode, isSecret, qrKey } from "@/domain/qrId";

/** What a decoder reports. Android adds `raw`, and shortens structured payloads in `data`. */
export type Decoded = { data?: string | null; raw?: string | null };

/** A typed ID opens a device like a scan, but does not prove that its label was seen. */
export type ScanSource = "camera" | "photo" | "typed";

export type Scan =
	| { kind: "device"; device: Device }
	| { kind: "unknown"; code: string }
	| { kind: "unusable" };

/** Android reports a missing value as the word "null". */
const spellingsOf = ({ raw, data }: Decoded) =>
	[raw, data]
		.map((text) => text?.trim() ?? "")
		.filter((text) => text !== "" && text !== "null");

/** The spellings of a payload that could be a new QR ID, the most faithful first. */
export function codesIn(decoded: Decoded): string[] {
	const spellings = spellingsOf(decoded);
	// Android's shortened spelling of a Wi-Fi code drops the prefix, and keeps the password.
	return spellings.some(isSecret) ? [] : spellings.filter(isEquipmentCode);
}

export function interpretScan(
	decoded: Decoded,
	findDevice: (qrId: string) => Device | undefined,
): Scan {
	const codes = codesIn(decoded);
	// An ID that an earlier release stored still opens, even if it could not be entered today.
	const device = spellingsOf(decoded).map(findDevice).find(Boolean);
	if (device) return { kind: "device", device };
	return codes[0] ? { kind: "unknown", code: codes[0] } : { kind: "unusable" };
}

/**
 * The one scan that a picture of several codes stands for: a device's label comes before
 * a maker's sticker beside it. `labels` counts the different codes that had as good a claim.
 */
export function interpretPicture(scans: Scan[]): {
	scan: Scan;
	labels: number;
} {
	const known = scans.filter((scan) => scan.kind === "device");
	const unknown = scans.filter((scan) => scan.kind === "unknown");
	const best =
		known.length > 0
			? uniqBy(known, ({ device }) => device.id)
			: uniqBy(unknown, ({ code }) => qrKey(code));
	return { scan: best[0] ?? { kind: "unusable" }, labels: best.length };
}
