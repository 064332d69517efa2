import { damaged, tooMany } from "@/services/xlsx/limits";
import { unescapeText } from "@/services/xlsx/xmlText";

/** Some writers put a namespace before every name, as in `<x:row>`. */
export const PREFIX = "(?:\\w{1,32}:)?";

type Attributes = Record<string, string | undefined>;

const ATTRIBUTE = new RegExp(
	`\\s${PREFIX}(\\w+)\\s*=\\s*(?:"([^"]*)"|'([^']*)')`,
	"g",
);

export function attributesIn(tag: string): Attributes {
	const attributes: Attributes = {};
	for (const [, name, double, single] of tag.matchAll(ATTRIBUTE))
		attributes[name as string] = unescapeText(double ?? single ?? "");
	return attributes;
}

/** Excel itself stops at 65,490 styles. */
const MAX_ELEMENTS = 100_000;

/** The attributes of each element called `name`. */
export function elementsIn(xml: string, name: string): Attributes[] {
	const elements: Attributes[] = [];
	const tags = new RegExp(`<${PREFIX}${name}[\\s/>][^<]*`, "g");
	for (const [tag] of xml.matchAll(tags)) {
		if (elements.push(attributesIn(tag)) > MAX_ELEMENTS)
			throw tooMany(MAX_ELEMENTS, "styles or sheets");
	}
	return elements;
}

/** What stands between the start and the end of the first element called `name`. */
export function insideOf(xml: string, name: string): string {
	return xml.split(new RegExp(`</?${PREFIX}${name}\\b`), 2)[1] ?? "";
}

const RUN = new RegExp(
	`<${PREFIX}(?:t(?:\\s[^<>]*)?>([^<]*)</${PREFIX}t\\s*>|rPh\\b)|</${PREFIX}rPh\\b`,
	"g",
);

/** The runs of a string joined, without the readings that Japanese Excel keeps beside them. */
export function textOfRuns(xml: string): string {
	let text = "";
	let isReading = false;
	RUN.lastIndex = 0;
	for (let run = RUN.exec(xml); run; run = RUN.exec(xml)) {
		if (run[1] === undefined) isReading = run[0][1] !== "/";
		else if (!isReading) text += unescapeText(run[1]);
	}
	return text;
}

/** XML with no comments, and its CDATA as ordinary text. Undefined if one of them is still open. */
function withoutSections(xml: string): string | undefined {
	const opening = /<!(?:--|\[CDATA\[)/g;
	let plain = "";
	let from = 0;
	for (let found = opening.exec(xml); found; found = opening.exec(xml)) {
		const isComment = found[0] === "<!--";
		const end = xml.indexOf(isComment ? "-->" : "]]>", opening.lastIndex);
		if (end < 0) return undefined;
		const text = isComment ? "" : xml.slice(opening.lastIndex, end);
		plain += xml.slice(from, found.index);
		plain += text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
		from = opening.lastIndex = end + 3;
	}
	return plain + xml.slice(from);
}

/** Far more than a cell can hold. */
const MAX_SECTION_LENGTH = 1_000_000;

export type XmlSink = { write(text: string): void; end(): void };

/** Regroups XML as it is unpacked into pieces that hold whole elements called `name`. */
export function inPieces(
	name: string,
	onPiece: (xml: string) => void,
): XmlSink {
	const start = new RegExp(`<${PREFIX}${name}[\\s/>]`);
	let held = "";

	function pass(xml: string): boolean {
		const plain = xml.includes("<!") ? withoutSections(xml) : xml;
		if (plain !== undefined) onPiece(plain);
		return plain !== undefined;
	}

	return {
		write(text) {
			const cut = text.search(start);
			if (cut < 0) held += text;
			else if (pass(held + text.slice(0, cut))) held = text.slice(cut);
			else if (held.length < MAX_SECTION_LENGTH) held += text;
			else throw damaged();
		},
		end() {
			if (!pass(held)) throw damaged();
		},
	};
}
