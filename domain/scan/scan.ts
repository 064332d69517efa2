import uniqBy from "lodash/uniqBy";
import type { Device } from "@/domain/device/device";
import { isEquipmentCode, isSecret, qrKey } from "@/domain/device/qrId";

/** What a decoder reports. Android adds `raw`, and shortens structured payloads in `data`. */
export type Decoded = {
	data?: string | null;
	raw?: string | null;
	type?: string | number;
};

/** A typed ID opens a device like a scan, but does not prove that its label was seen. */
export type ScanSource = "camera" | "photo" | "typed";

export type Scan =
	| {
			kind: "device";
			device: Device;
			/** Absent where the code was the device's ID. */
			matchedBy?: "serial" | "mac";
	  }
	| {
			kind: "unknown";
			code: string;
			/** No QR code, so it is as likely to be a serial as an ID. */
			isBarcode?: boolean;
			/** The code ends with this device's serial. It opens, or counts, only after a tap: see `acceptedSuggestion`. */
			suggestion?: Device;
	  }
	| { kind: "unusable" };

export type DeviceScan = Extract<Scan, { kind: "device" }>;

export type CodeIndex = {
	byQrId(qrId: string): Device | undefined;
	bySerial(serial: string): readonly Device[];
	byMac(mac: string): readonly Device[];
};

export const BARCODE_TYPES = ["code128", "code39", "datamatrix"] as const;
type Symbology = "qr" | (typeof BARCODE_TYPES)[number];

// iOS gives Code 39 its own name, and Android gives a picture's codes ML Kit's numbers.
const SYMBOLOGIES: Record<string, Symbology> = {
	qr: "qr",
	code128: "code128",
	code39: "code39",
	datamatrix: "datamatrix",
	"org.iso.Code39": "code39",
	1: "code128",
	2: "code39",
	16: "datamatrix",
	256: "qr",
};

export const symbologyOf = ({ type = "qr" }: Decoded): Symbology =>
	SYMBOLOGIES[type] ?? "qr";

/** For live codes. Asked for Code 39, iOS also reports a parcel's PDF417 or Codabar. */
export function wasAskedFor({ type = "qr" }: Decoded, readsBarcodes: boolean) {
	return readsBarcodes ? type in SYMBOLOGIES : SYMBOLOGIES[type] === "qr";
}

/** A shorter serial ends other codes by chance. */
const SHORTEST_SUGGESTED_SERIAL = 7;

export const isUrl = (code: string) =>
	/^(?:[a-z][a-z\d+.-]*:\/\/|www\.)/i.test(code);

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

/** Reads a code as an ID alone. */
export function interpretScan(
	decoded: Decoded,
	findDevice: CodeIndex["byQrId"],
): Scan {
	// An ID that an earlier release stored still opens, even if it could not be entered today.
	const device = spellingsOf(decoded).map(findDevice).find(Boolean);
	if (device) return { kind: "device", device };
	const [code] = codesIn(decoded);
	return code ? { kind: "unknown", code } : { kind: "unusable" };
}

/** Makers put a prefix before the serial. The longest serial that ends the code is the likeliest. */
function deviceEnding(code: string, index: CodeIndex): Device | undefined {
	if (isUrl(code)) return undefined;
	for (let at = 1; code.length - at >= SHORTEST_SUGGESTED_SERIAL; at++) {
		const ending = code.slice(at).trim();
		const [device] = index.bySerial(ending);
		if (device && ending.length >= SHORTEST_SUGGESTED_SERIAL) return device;
	}
	return undefined;
}

/** Reads a code as an ID, then a serial, then a MAC. It gives several scans only where devices share the code. */
export function lookUpCode(decoded: Decoded, index: CodeIndex): Scan[] {
	const scan = interpretScan(decoded, index.byQrId);
	if (scan.kind !== "unknown") return [scan];
	for (const matchedBy of ["serial", "mac"] as const) {
		const find = matchedBy === "serial" ? index.bySerial : index.byMac;
		const devices = codesIn(decoded)
			.map(find)
			.find((found) => found.length > 0);
		if (devices)
			return devices.map((device) => ({ kind: "device", device, matchedBy }));
	}
	return [
		{
			...scan,
			isBarcode: symbologyOf(decoded) !== "qr",
			suggestion: deviceEnding(scan.code, index),
		},
	];
}

/** What a suggestion becomes once the user has tapped it. */
export const acceptedSuggestion = (device: Device): Scan => ({
	kind: "device",
	device,
	matchedBy: "serial",
});

/** Tells one device, or one unknown code, from another. */
export function scanKey(scan: Scan): string {
	if (scan.kind === "device") return `device ${scan.device.id}`;
	return scan.kind === "unknown" ? `code ${qrKey(scan.code)}` : "unusable";
}

/** What codes that were seen together may stand for, each once. A device's label hides the makers' stickers beside it. */
export function choicesAmong(scans: Scan[]): Scan[] {
	const known = scans.filter((scan) => scan.kind === "device");
	const unknown = scans.filter((scan) => scan.kind === "unknown");
	const best: Scan[] =
		known.length > 0
			? [...known.filter(({ matchedBy }) => !matchedBy), ...known]
			: [...unknown.filter(({ suggestion }) => suggestion), ...unknown];
	return best.length > 0 ? uniqBy(best, scanKey) : [{ kind: "unusable" }];
}

/** Whether a code is a maker's sticker on one of the devices that are in view with it, and so no news. */
export function isStickerBeside(scan: Scan, others: Scan[]): boolean {
	if (scan.kind !== "unknown") return false;
	const { code, isBarcode, suggestion } = scan;
	return others.some(
		(other) =>
			other.kind === "device" &&
			(suggestion
				? suggestion.id === other.device.id
				: isBarcode || isUrl(code)),
	);
}

/** Whether a code that is in view with a device may be its maker's, since nothing marks it as a label of this ledger. */
export function isOtherCodeBeside(
	scan: Scan,
	others: Scan[],
	qrPrefix: string,
): boolean {
	const isLabel = ({ code, suggestion }: Extract<Scan, { kind: "unknown" }>) =>
		suggestion || (qrPrefix !== "" && qrKey(code).startsWith(qrKey(qrPrefix)));
	return (
		others.some(({ kind }) => kind === "device") &&
		(scan.kind === "unusable" || (scan.kind === "unknown" && !isLabel(scan)))
	);
}

/** The devices that a picture's codes, each looked up, name for sure, and how many other labels it shows. */
export function labelsAmong(lookedUp: Scan[][]) {
	const sure = uniqBy(
		lookedUp.flatMap(([scan, another]) =>
			scan?.kind === "device" && !another ? [scan] : [],
		),
		scanKey,
	);
	const keys = new Set(sure.map(scanKey));
	const isAccountedFor = (scan: Scan) =>
		keys.has(scanKey(scan)) || isStickerBeside(scan, sure);
	const others = lookedUp.filter((scans) => !scans.some(isAccountedFor));
	return {
		sure,
		skipped: new Set(others.map((scans) => scans.map(scanKey).join())).size,
	};
}
