const ENTITIES: Record<string, string> = {
	"&": "&amp;",
	"<": "&lt;",
	">": "&gt;",
	'"': "&quot;",
};

// What XML cannot hold or would alter is written as _xHHHH_, and so is the start of text that looks like that.
const UNSAFE =
	/[&<>"\ufffe\uffff\p{Cs}]|[^\P{Cc}\t\n]|_(?=x[\dA-Fa-f]{1,4}_)/gu;
const PLAIN = /^[ !#-%'-;=?-^`-~]*$/;

const escaped = (character: string) =>
	ENTITIES[character] ??
	`_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`;

export function escapeText(text: string): string {
	return PLAIN.test(text) ? text : text.replace(UNSAFE, escaped);
}
