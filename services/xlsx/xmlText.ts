const ENTITIES: Record<string, string> = {
	"&": "&amp;",
	"<": "&lt;",
	">": "&gt;",
	'"': "&quot;",
};

// What XML cannot hold or would alter is written as _xHHHH_, and so is the start of text that looks like that.
const UNSAFE =
	/[&<>"\ufffe\uffff\p{Cs}]|[^\P{Cc}\t\n]|_(?=x(?:[\dA-Fa-f]{4}|[\dA-Fa-f]{1,3}_))/gu;
const PLAIN = /^[ !#-%'-;=?-^`-~]*$/;

const escaped = (character: string) =>
	ENTITIES[character] ??
	`_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`;

export function escapeText(text: string): string {
	return PLAIN.test(text) ? text : text.replace(UNSAFE, escaped);
}

const CHARACTERS: Record<string, string> = {
	amp: "&",
	lt: "<",
	gt: ">",
	quot: '"',
	apos: "'",
};
const ENTITY = /&(?:(amp|lt|gt|quot|apos)|#(\d{1,7}|x[\dA-Fa-f]{1,6}));/g;
const LAST_CODE_POINT = 0x10ffff;

function characterOf(entity: string, name?: string, code?: string): string {
	if (name) return CHARACTERS[name] as string;
	const codePoint = Number(`0${code}`);
	return codePoint > LAST_CODE_POINT ? entity : String.fromCodePoint(codePoint);
}

export function unescapeText(xml: string): string {
	const text = xml.includes("&") ? xml.replace(ENTITY, characterOf) : xml;
	return text.includes("_x")
		? text.replace(/_x([\dA-Fa-f]{4})_/g, (_escape, code) =>
				String.fromCharCode(Number.parseInt(code, 16)),
			)
		: text;
}
