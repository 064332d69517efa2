/** Gets a run of a list's items, as the JSON text between the brackets. */
type OnItems = (items: string) => void;

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_MAP, CLOSE_MAP] =
	Array.from('"\\,[]{}', (sign) => sign.charCodeAt(0));

/** As in `{"tables":{"devices":[`. */
const LIST_DEPTH = 3;

/**
 * Takes JSON too long to parse at once, in any layout, and hands on the items of its third-level lists as they come.
 * `readerFor` gets the text up to a list's bracket, without the items that were cut. A list that it declines stays whole.
 */
export function createListCutter(
	readerFor: (outline: string) => OnItems | undefined,
) {
	let outline = "";
	let unfinishedItem = "";
	let reader: OnItems | undefined;
	let depth = 0;
	let isInString = false;
	let isEscaped = false;

	function feed(text: string): void {
		let from = 0;
		let lastComma = -1;
		function handOn(end: number): void {
			reader?.(unfinishedItem + text.slice(from, end));
			unfinishedItem = "";
		}

		for (let at = 0; at < text.length; at++) {
			const code = text.charCodeAt(at);
			if (isEscaped) isEscaped = false;
			else if (code === QUOTE) isInString = !isInString;
			else if (isInString) isEscaped = code === BACKSLASH;
			else if (code === COMMA) {
				if (reader && depth === LIST_DEPTH) lastComma = at;
			} else if (code === OPEN_LIST || code === OPEN_MAP) {
				if (++depth !== LIST_DEPTH || code !== OPEN_LIST) continue;
				outline += text.slice(from, at + 1);
				from = at + 1;
				reader = readerFor(outline);
			} else if (code === CLOSE_LIST || code === CLOSE_MAP) {
				if (depth-- !== LIST_DEPTH || !reader) continue;
				handOn(at);
				[from, lastComma, reader] = [at, -1, undefined];
			}
		}

		if (lastComma >= 0) {
			handOn(lastComma);
			from = lastComma + 1;
		}
		if (reader) unfinishedItem += text.slice(from);
		else outline += text.slice(from);
	}

	return { feed, outline: () => outline };
}
