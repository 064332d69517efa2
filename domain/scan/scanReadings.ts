import sortBy from "lodash/sortBy";
import { normaliseMac } from "@/domain/device/network";
import { codesIn, type Decoded, isUrl, symbologyOf } from "@/domain/scan/scan";

export type ScannedField = "serial" | "mac" | "qrId";

/** One way to take a code: whole, or without a maker's prefix. */
export type Reading = {
	code: string;
	symbology: string;
	/** What the field would hold. */
	text: string;
	/** Which kind of prefix was removed, if one was. */
	removed?: Prefix;
};

type Prefix = { pattern: RegExp; field: ScannedField; marks?: string };

// Mostly data identifiers, which a barcode holds and its printed line omits. The first that fits is offered.
const PREFIXES: Prefix[] = [
	{ field: "serial", pattern: /^S\/?N[:\s#]\s*(?=\S{4})/i },
	// Lenovo: the model stands between 1S and the serial's eight characters.
	{ field: "serial", pattern: /^1S[A-Z\d]{7,10}(?=[A-Z\d]{8}$)/ },
	{ field: "serial", pattern: /^1?S(?=[A-Z\d-]{6,}$)/ },
	{ field: "serial", pattern: /^1P(?=\S{4,}$)/, marks: "a product number" },
	{ field: "mac", pattern: /^(?:23S|MAC[:\s]*)/i },
];

/** What a code could mean for a field, the whole code first. None, where the field cannot hold it. */
export function readingsOf(decoded: Decoded, field: ScannedField): Reading[] {
	const [code] = codesIn(decoded);
	if (code === undefined) return [];
	const whole = { code, symbology: symbologyOf(decoded), text: code };
	const removed = PREFIXES.find(
		(prefix) => prefix.field === field && prefix.pattern.test(code),
	);
	const readings: Reading[] = removed
		? [whole, { ...whole, removed, text: code.replace(removed.pattern, "") }]
		: [whole];
	if (field !== "mac") return readings;
	return readings.flatMap((reading) => {
		const text = normaliseMac(reading.text);
		return text ? [{ ...reading, text }] : [];
	});
}

/** A code as a serial: whole, and without a maker's prefix if it may have one. */
export const serialsIn = (code: string) => readingsOf({ data: code }, "serial");

/** Helps the user to choose among a box's codes. */
export function describeReading({ code, removed }: Reading): string {
	if (!removed)
		return normaliseMac(code) ? "Has the form of a MAC address" : "As scanned";
	const without = `Without the prefix ${removed.pattern.exec(code)?.[0].trim()}`;
	return removed.marks ? `${without}, which marks ${removed.marks}` : without;
}

/** Codes that say they are something else go last, so that the serial is in view without scrolling. */
export function likeliestFirst(readings: Reading[]): Reading[] {
	const isMarked = (code: string) =>
		PREFIXES.some(({ marks, pattern }) => marks && pattern.test(code));
	return sortBy(readings, ({ code }) =>
		isMarked(code) ? 2 : normaliseMac(code) ? 1 : 0,
	);
}

/** The code may be taken without a tap, if it stays alone: it has one reading, and is no web address. */
export const plainReading = ([first, second]: Reading[]) =>
	first && !second && !first.removed && !isUrl(first.code) ? first : undefined;
