import { looseKey } from "@/utils/text";

type Named = { name: string; model: string | null };

const COUNTER = /^(.*?)(?<!\d)(\d{1,15})$/s;

/** How products end: "ThinkPad T14", "Latitude 5420". A counter there would be padded, or shorter. */
const LIKE_A_MODEL = /\p{L} (?:[a-z]{1,2}[1-9]\d+|[1-9]\d{3,})$/iu;

const wordsOf = (text: string) => looseKey(text).match(/[\p{L}\p{N}]+/gu) ?? [];

function endsWithModel({ name, model }: Named): boolean {
	if (model === null) return LIKE_A_MODEL.test(name);
	const words = wordsOf(name);
	// A small number alone proves nothing: "PC-3" may well be a Surface Go 3.
	const ending = words.slice(/(?:^|\W)\d\d?$/.test(name) ? -2 : -1).join("");
	return new RegExp(`(?<!\\d)${ending}(?!\\d)`).test(wordsOf(model).join(""));
}

/**
 * Each call gives the next name after `first` that no device has: `LT-08` leads to `LT-09`. Only a number that
 * ends the name, and is not the model's, counts. Without one, every call gives the name as it is.
 */
export function nameSeries(
	first: Named,
	devices: readonly Pick<Named, "name">[],
): () => string {
	const [, stem = "", digits] = COUNTER.exec(first.name) ?? [];
	if (digits === undefined || endsWithModel(first)) return () => first.name;
	const taken = new Set(devices.map(({ name }) => looseKey(name)));
	let counter = Number(digits);
	return () => {
		for (;;) {
			const name = stem + String(++counter).padStart(digits.length, "0");
			if (!taken.has(looseKey(name))) return name;
		}
	};
}
