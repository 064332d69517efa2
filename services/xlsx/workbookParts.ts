import { escapeText } from "@/services/xlsx/xmlText";

export const XML_START =
	'<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = "http://schemas.openxmlformats.org";
export const MAIN_NAMESPACE = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

const sheetFile = (index: number) => `worksheets/sheet${index + 1}.xml`;
export const sheetPath = (index: number) => `xl/${sheetFile(index)}`;
export const STRINGS_PATH = "xl/sharedStrings.xml";

/** Positions in the list of cell formats. An amount's is `amount` plus its decimals. */
export const STYLE = {
	heading: 1,
	overNumbers: 2,
	atRight: 3,
	day: 4,
	moment: 5,
	amount: 6,
};

const FIRST_OWN_FORMAT = 164;
const OWN_FORMATS = [
	"yyyy\\-mm\\-dd",
	"yyyy\\-mm\\-dd\\ hh:mm",
	"#,##0",
	"#,##0.0",
	"#,##0.00",
	"#,##0.000",
	"#,##0.0000",
];

const list = (tag: string, items: string[]) =>
	`<${tag} count="${items.length}">${items.join("")}</${tag}>`;
const font = (weight: string) =>
	`<font>${weight}<sz val="11"/><name val="Calibri"/></font>`;
const fill = (pattern: string) =>
	`<fill><patternFill patternType="${pattern}"/></fill>`;
const AT_RIGHT = '<alignment horizontal="right" wrapText="1"/>';
const cellFormat = (numberFormat: number, fontId = 0, alignment = "") =>
	`<xf numFmtId="${numberFormat}" fontId="${fontId}" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyAlignment="1">${alignment}</xf>`;

const STYLES = [
	list(
		"numFmts",
		OWN_FORMATS.map(
			(code, index) =>
				`<numFmt numFmtId="${FIRST_OWN_FORMAT + index}" formatCode="${code}"/>`,
		),
	),
	list("fonts", [font(""), font("<b/>")]),
	list("fills", [fill("none"), fill("gray125")]),
	list("borders", [
		"<border><left/><right/><top/><bottom/><diagonal/></border>",
	]),
	list("cellStyleXfs", [
		'<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>',
	]),
	list("cellXfs", [
		cellFormat(0),
		cellFormat(0, 1),
		cellFormat(0, 1, AT_RIGHT),
		cellFormat(0, 0, AT_RIGHT),
		...OWN_FORMATS.map((_code, index) => cellFormat(FIRST_OWN_FORMAT + index)),
	]),
	list("cellStyles", ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
].join("");

function relationships(targets: [type: string, target: string][]): string {
	const links = targets.map(
		([type, target], index) =>
			`<Relationship Id="rId${index + 1}" Type="${RELATIONS}/${type}" Target="${target}"/>`,
	);
	return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links.join("")}</Relationships>`;
}

const contentType = (path: string, type: string) =>
	`<Override PartName="/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`;

/** Excel refuses a workbook whose tab has a longer name, or one of these characters. */
function tabName(name: string): string {
	const allowed = name.replace(/[\\/?*[\]:'\p{Cc}]/gu, " ").trim();
	return allowed.slice(0, 31).replace(/\p{Cs}/gu, "") || "Sheet1";
}

/** Nor may two tabs share a name, in any case. */
function tabNames(names: readonly string[]): string[] {
	const taken = new Set<string>();
	return names.map((name, index) => {
		let tab = tabName(name);
		while (taken.has(tab.toLowerCase())) tab = tabName(`${index + 1} ${tab}`);
		taken.add(tab.toLowerCase());
		return tab;
	});
}

/** Every printed page repeats the first column and the headings. */
function printTitles(tab: string, index: number): string {
	const sheet = `'${escapeText(tab.replaceAll("'", "''"))}'`;
	return `<definedName name="_xlnm.Print_Titles" localSheetId="${index}">${sheet}!$A:$A,${sheet}!$1:$1</definedName>`;
}

/** The files of a workbook, other than its cells and their text. */
export function fixedParts(
	sheetNames: readonly string[],
): Record<string, string> {
	const names = tabNames(sheetNames);
	const tabs = names.map(
		(name, index) =>
			`<sheet name="${escapeText(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
	);
	return {
		"[Content_Types].xml": [
			`<Types xmlns="${SCHEMAS}/package/2006/content-types">`,
			'<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
			'<Default Extension="xml" ContentType="application/xml"/>',
			contentType("xl/workbook.xml", "sheet.main"),
			...tabs.map((_tab, index) => contentType(sheetPath(index), "worksheet")),
			contentType(STRINGS_PATH, "sharedStrings"),
			contentType("xl/styles.xml", "styles"),
			"</Types>",
		].join(""),
		"_rels/.rels": relationships([["officeDocument", "xl/workbook.xml"]]),
		"xl/workbook.xml": `<workbook ${MAIN_NAMESPACE} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews><sheets>${tabs.join("")}</sheets><definedNames>${names.map(printTitles).join("")}</definedNames></workbook>`,
		"xl/_rels/workbook.xml.rels": relationships([
			...tabs.map((_tab, index): [string, string] => [
				"worksheet",
				sheetFile(index),
			]),
			["sharedStrings", "sharedStrings.xml"],
			["styles", "styles.xml"],
		]),
		"xl/styles.xml": `<styleSheet ${MAIN_NAMESPACE}>${STYLES}</styleSheet>`,
	};
}
