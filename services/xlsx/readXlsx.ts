import { damaged, MAX_UNPACKED_MB, unreadable } from "@/services/xlsx/limits";
import { numberFormatsIn } from "@/services/xlsx/numberFormats";
import { scanCells, scanStrings } from "@/services/xlsx/scanCells";
import { struckStylesIn } from "@/services/xlsx/struckStyles";
import type { IncomingSheet } from "@/services/xlsx/workbook";
import { openXlsxPackage, type XlsxPackage } from "@/services/xlsx/xlsxPackage";
import { elementsIn, type XmlSink } from "@/services/xlsx/xmlScan";
import { ZipFault } from "@/services/zip/zipFault";
import { Refusal } from "@/utils/failure";
import { Cancelled, type OnProgress, restIfDue } from "@/utils/progress";

type Link = { id: string | undefined; type: string | undefined; path: string };

function resolvePath(folder: string, target: string): string {
	const steps: string[] = [];
	for (const step of (target[0] === "/" ? target : folder + target).split(
		"/",
	)) {
		if (step === "..") steps.pop();
		else if (step !== "" && step !== ".") steps.push(step);
	}
	return steps.join("/");
}

/** The parts that a part links to. No part has a fixed name, so each is found this way. */
async function linksOf(xlsx: XlsxPackage, path: string): Promise<Link[]> {
	const folder = path.slice(0, path.lastIndexOf("/") + 1);
	const xml = await xlsx.text(
		`${folder}_rels/${path.slice(folder.length)}.rels`,
	);
	return elementsIn(xml, "Relationship").map(({ Id, Type, Target = "" }) => ({
		id: Id,
		type: Type?.split("/").pop(),
		path: resolvePath(folder, Target),
	}));
}

const pathOf = (links: Link[], type: string) =>
	links.find((link) => link.type === type)?.path;

function notAWorkbook(xlsx: XlsxPackage): Refusal {
	const what = xlsx.has("content.xml")
		? "an OpenDocument file (.ods)"
		: "not an .xlsx workbook";
	return unreadable(`It is ${what}. Save it as .xlsx or as CSV UTF-8.`);
}

async function readTab(
	xlsx: XlsxPackage,
	wanted: string | undefined,
): Promise<IncomingSheet> {
	const path =
		pathOf(await linksOf(xlsx, ""), "officeDocument") ?? "xl/workbook.xml";
	const workbook = path.endsWith(".bin") ? "" : await xlsx.text(path);
	const tabs = elementsIn(workbook, "sheet");
	if (tabs.length === 0) throw notAWorkbook(xlsx);

	const links = await linksOf(xlsx, path);
	const linkById = new Map(links.map((link) => [link.id, link]));
	const visible = tabs.flatMap(({ id, name = "", state = "visible" }) => {
		const link = linkById.get(id);
		return state === "visible" && link?.type === "worksheet"
			? { name, path: link.path }
			: [];
	});
	const names = visible.map(({ name }) => name);
	const sheet = visible.find(({ name }) => name === (wanted ?? name));
	if (!sheet) {
		throw unreadable(
			names.length > 0
				? `It has no sheet called “${wanted}”, only “${names.join("”, “")}”.`
				: "It has no visible sheet of cells.",
		);
	}

	const dateSystem = elementsIn(workbook, "workbookPr")[0]?.date1904;
	const is1904 = dateSystem === "1" || dateSystem === "true";
	const styles = await xlsx.text(pathOf(links, "styles"));

	const found: IncomingSheet = {
		name: sheet.name,
		tabs: names,
		rows: [],
		merges: [],
		format: "xlsx",
		is1904,
	};
	const strings: string[] = [];
	const parts: [string, XmlSink][] = [
		[
			sheet.path,
			scanCells(
				found,
				strings,
				numberFormatsIn(styles, is1904),
				struckStylesIn(styles),
			),
		],
	];
	const stringsPath = pathOf(links, "sharedStrings");
	if (stringsPath && xlsx.has(stringsPath))
		parts.unshift([stringsPath, scanStrings(strings)]);
	await xlsx.stream(parts);
	return found;
}

/** The visible worksheet called `tab`, or else the first. */
export async function readXlsx(
	bytes: Uint8Array,
	onProgress: OnProgress = restIfDue,
	tab?: string,
): Promise<IncomingSheet> {
	try {
		return await readTab(await openXlsxPackage(bytes, onProgress), tab);
	} catch (error) {
		if (error instanceof Refusal || error instanceof Cancelled) throw error;
		if (error instanceof ZipFault && error.kind === "overflows") {
			throw unreadable(
				`It holds more than it declares, so it is damaged or over the limit of ${MAX_UNPACKED_MB} MB once unpacked. Save it again as .xlsx.`,
			);
		}
		throw damaged();
	}
}
