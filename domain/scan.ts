import type { Device } from "@/domain/device";
import { isEquipmentCode } from "@/domain/qrId";

/** What a decoder reports. Android adds `raw`, and shortens structured payloads in `data`. */
export type Decoded = { data?: string | null; raw?: string | null };

/** A typed ID opens a device like a scan, but does not prove that its label was seen. */
export type ScanSource = "camera" | "photo" | "typed";

export type Scan =
	| { kind: "device"; device: Device }
	| { kind: "unknown"; code: string }
	| { kind: "unusable" };

/** The spellings of a payload that could be a QR ID, the most faithful first. */
export function codesIn({ raw, data }: Decoded): string[] {
	return (
		[raw, data]
			.map((text) => text?.trim() ?? "")
			// Android reports a missing value as the word "null".
			.filter((text) => text !== "null" && isEquipmentCode(text))
	);
}

export function interpretScan(
	decoded: Decoded,
	findDevice: (qrId: string) => Device | undefined,
): Scan {
	const codes = codesIn(decoded);
	const device = codes.map(findDevice).find(Boolean);
	if (device) return { kind: "device", device };
	return codes[0] ? { kind: "unknown", code: codes[0] } : { kind: "unusable" };
}
