import { looseKey } from "@/utils/text";

type Named = { name: string; model: string | null };

const COUNTER = /^(.*?)(?<!\d)(\d{1,15})$/s;

/** How products end: "ThinkPad T14", "840 G8", "Latitude 5420". A counter there would be padded, or shorter. */
const LIKE_A_MODEL = /\S (?:[a-z][1-9]\d*|[1-9]\d{3,})$/i;

const wordsOf = (text: string) => looseKey(text).match(/[\p{L}\p{N}]+/gu) ?? [];

function endsWithModel({ name, model }: Named): boolean {
	if (model === null) return LIKE_A_MODEL.test(name);
	const words = wordsOf(name);
	// A small number alone proves nothing: "PC-3" may well be a Surface Go 3.
	const ending = words.slice(/(?:^|\W)\d\d?$/.test(name) ? -2 : -1).join("");
	return new RegExp(`(?<!\\d)${ending}(?!\\d)`).test(wordsOf(model).join(""));
}

/** The ledger has the number's neighbour, or the series' start. A product's name, in contrast, is on several devices. */
function isInSeries(stem: string, number: number, names: string[]): boolean {
	const key = looseKey(stem);
	const numbers = names.flatMap((name) => {
		const [, start = "", digits] = COUNTER.exec(name) ?? [];
		return digits && looseKey(start) === key ? Number(digits) : [];
	});
	const others = numbers.filter((other) => other !== number);
	return (
		numbers.length - others.length <= 1 &&
		others.some((other) => other === 1 || Math.abs(other - number) === 1)
	);
}

/**
 * Each call gives the next name after `first` that no device has: `LT-08` leads to `LT-09`. Only a plain counter
 * counts: it ends the name, is not the model's, and is padded, joined by a hyphen or in a series that `devices`
 * have. Without one, every call gives the name as it is.
 */
export function nameSeries(
	first: Named,
	devices: readonly Pick<Named, "name">[],
): () => string {
	const [, stem = "", digits] = COUNTER.exec(first.name) ?? [];
	if (digits === undefined || endsWithModel(first)) return () => first.name;
	const names = devices.map(({ name }) => name);
	let counter = Number(digits);
	const isMarked = /^0\d/.test(digits) || /[-‐‑–]$/.test(stem);
	if (!isMarked && !isInSeries(stem, counter, names)) return () => first.name;
	const taken = new Set(names.map(looseKey));
	return () => {
		for (;;) {
			const name = stem + String(++counter).padStart(digits.length, "0");
			if (!taken.has(looseKey(name))) return name;
		}
	};
}
