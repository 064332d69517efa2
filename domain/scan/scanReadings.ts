import sortBy from "lodash/sortBy";
import { normaliseMac } from "@/domain/device/network";
import { codesIn, type Decoded, symbologyOf } from "@/domain/scan/scan";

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

/** What the user took as the serial on earlier boxes, and the codes that were passed over. */
export type BoxChoice = { taken: Reading[]; passed: Reading[] };

const shapeOf = ({ code, symbology }: Reading) =>
	`${symbology} ${code.length} ${normaliseMac(code) !== undefined}`;

function sharedStart(one: string, other: string): number {
	let length = 0;
	while (length < one.length && one[length] === other[length]) length++;
	return length;
}

/** Two codes that share fewer first characters do so by chance. */
const TELLING_START = 2;

/**
 * Applies the choice to a code on a later box. A code that is shaped like the serials is never dropped in silence:
 * where it may be something else, it is `doubtful`, and the user is asked.
 */
export function judgeCode(
	{ taken, passed }: BoxChoice,
	readings: Reading[],
): { verdict: "serial" | "doubtful"; reading: Reading } | undefined {
	const [whole] = readings;
	if (!whole) return undefined;
	const shapedAlike = (samples: Reading[]) =>
		samples.filter((sample) => shapeOf(sample) === shapeOf(whole));
	const likeness = (samples: Reading[]) =>
		Math.max(0, ...samples.map(({ code }) => sharedStart(code, whole.code)));
	const readLike = (samples: Reading[]) =>
		readings.find(({ removed }) =>
			samples.some((sample) => sample.removed === removed),
		);
	const [serials, rivals] = [shapedAlike(taken), shapedAlike(passed)];
	const reading = readLike(serials);
	if (!reading)
		return rivals.length > 0 && serials.length === 0
			? undefined
			: { verdict: "doubtful", reading: readLike(taken) ?? whole };
	const isRival =
		likeness(rivals) >= TELLING_START && likeness(rivals) > likeness(serials);
	return { verdict: isRival ? "doubtful" : "serial", reading };
}
