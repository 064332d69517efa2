import { normaliseMac } from "@/domain/device/network";
import { plainReading, type Reading } from "@/domain/scan/scanReadings";

/** A code that was seen on a delivery's boxes. */
export type BoxCode = {
	whole: Reading;
	readings: Reading[];
	/** How often it has come into view. */
	showings: number;
	/** The codes that were in the picture with it. */
	beside: Set<BoxCode>;
	/** Those, and the codes read just before or after it: Android reports one at a time. */
	near: Set<BoxCode>;
	/** How it stands in the list, if it does. */
	serial?: Reading;
};

/** What the boxes so far have taught. */
type Precedent = {
	serials: BoxCode[];
	/** The user chose another code, or none. */
	passed: BoxCode[];
	/** The ID on the first device's pre-printed sticker. */
	label: string | null;
};

/** A `likely` code is the serial if it stays alone. The user is asked about a `doubtful` one. */
type Verdict =
	| { kind: "serial" | "likely"; reading: Reading }
	| { kind: "doubtful" | "other" };

const DOUBTFUL: Verdict = { kind: "doubtful" };
const OTHER: Verdict = { kind: "other" };

/** Two codes that share fewer characters at their start or end do so by chance. */
const TELLING = 2;

const isMac = ({ whole }: BoxCode) => normaliseMac(whole.code) !== undefined;
const isNumber = ({ whole }: BoxCode) => /^\d+$/.test(whole.code);

const isShapedAlike = (one: BoxCode, other: BoxCode) =>
	one.whole.code.length === other.whole.code.length &&
	one.whole.symbology === other.whole.symbology &&
	isNumber(one) === isNumber(other) &&
	(isNumber(one) || isMac(one) === isMac(other));

/** The longest start or end that `text` shares with one of the others of its length. */
function likeness(text: string, others: string[]): number {
	let most = 0;
	for (const other of others) {
		if (other.length !== text.length) continue;
		let [start, end] = [0, 0];
		while (start < text.length && text[start] === other[start]) start++;
		while (end < text.length && text.at(-1 - end) === other.at(-1 - end)) end++;
		most = Math.max(most, start, end);
	}
	return most;
}

const textOf = ({ serial, whole }: BoxCode) => (serial ?? whole).text;
const codeOf = ({ whole }: BoxCode) => whole.code;

export const areAkin = (one: BoxCode, other: BoxCode) =>
	isShapedAlike(one, other) &&
	likeness(codeOf(one), [codeOf(other)]) >= TELLING;

export const serialsAmong = (codes: Set<BoxCode>) =>
	[...codes].filter(({ serial }) => serial);

/** Two serials that were in one picture may be a stack, with a third box between them. */
function spanTwoBoxes(codes: Set<BoxCode>): boolean {
	const serials = serialsAmong(codes);
	return serials.some((one) =>
		serials.some((other) => other !== one && !one.beside.has(other)),
	);
}

const cameWithAnotherBox = (code: BoxCode) =>
	code.showings > 1 && spanTwoBoxes(code.near);

export const isOnSeveralBoxes = (code: BoxCode) =>
	spanTwoBoxes(code.beside) || cameWithAnotherBox(code);

/** For a code with the shape of `alike`, which are serials, and their prefix. */
function judgeSerialShaped(
	code: BoxCode,
	reading: Reading,
	alike: BoxCode[],
	rivals: BoxCode[],
): Verdict {
	const texts = alike.map(textOf);
	const toRivals = likeness(codeOf(code), rivals.map(codeOf));
	const isRival =
		toRivals >= TELLING && toRivals > likeness(codeOf(code), alike.map(codeOf));
	if (likeness(reading.text, texts) >= TELLING) {
		if (!isRival) return { kind: "serial", reading };
		return cameWithAnotherBox(code) ? OTHER : DOUBTFUL;
	}
	// Some makers' serials have nothing in common but their length.
	const areVaried = texts.some(
		(text) => likeness(text, texts.slice(0, 1)) < TELLING,
	);
	if (areVaried && !isRival && code.serial) return { kind: "likely", reading };
	if (isOnSeveralBoxes(code)) return OTHER;
	return areVaried && !isRival ? { kind: "likely", reading } : DOUBTFUL;
}

/** Whether a code is its box's serial. Its length alone never rules it out. */
export function judgeCode(code: BoxCode, precedent: Precedent): Verdict {
	const shapedAlike = (codes: BoxCode[]) =>
		codes.filter((other) => isShapedAlike(code, other));
	const alike = shapedAlike(precedent.serials).filter((it) => it !== code);
	const rivals = shapedAlike(precedent.passed);
	const reading = code.readings.find(({ removed }) =>
		alike.some(({ serial }) => serial?.removed === removed),
	);
	if (reading) return judgeSerialShaped(code, reading, alike, rivals);
	if (isOnSeveralBoxes(code) || rivals.includes(code)) return OTHER;
	if (precedent.serials.length === 0) {
		const isSticker =
			likeness(codeOf(code), [precedent.label ?? ""]) >= TELLING;
		return plainReading(code.readings) && !isMac(code) && !isSticker
			? { kind: "likely", reading: code.whole }
			: DOUBTFUL;
	}
	if (rivals.length === 0) return DOUBTFUL;
	if (isMac(code) && !isNumber(code)) return OTHER;
	// Like a code that was passed over, and its box has a serial already.
	const isFamiliar = isNumber(code) || rivals.some((it) => areAkin(code, it));
	return serialsAmong(isFamiliar ? code.near : code.beside).length > 0
		? OTHER
		: DOUBTFUL;
}
