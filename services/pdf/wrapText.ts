/** A word with the space or hyphen that ends it. */
const WORD = /[^ -]*[ -]*/g;
/** A letter with its accents. */
const LETTER = /\P{M}\p{M}*|\p{M}+/gu;

/** Breaks text into lines that `fits` accepts: between words where it can, and inside a word that is too long. */
export function wrapText(
	text: string,
	fits: (line: string) => boolean,
): string[] {
	if (fits(text)) return [text];
	const lines: string[] = [];
	let line = "";
	function add(piece: string) {
		if (line && !fits((line + piece).trimEnd())) {
			lines.push(line.trimEnd());
			line = "";
		}
		line += piece;
	}
	for (const word of text.match(WORD) ?? []) {
		if (fits(word.trimEnd())) add(word);
		else word.match(LETTER)?.forEach(add);
	}
	return [...lines, line.trimEnd()];
}
