import { type Archive, openArchive } from "@/services/spreadsheet/archive";
import { damaged, unreadable } from "@/services/spreadsheet/limits";
import { numberFormatsIn } from "@/services/spreadsheet/numberFormats";
import type { OnProgress } from "@/services/spreadsheet/pace";
import { scanCells, scanStrings } from "@/services/spreadsheet/scanCells";
import type { IncomingSheet, SheetRow } from "@/services/spreadsheet/workbook";
import { elementsIn, type XmlSink } from "@/services/spreadsheet/xmlScan";
import { Refusal } from "@/utils/failure";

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
async function linksOf(archive: Archive, path: string): Promise<Link[]> {
	const folder = path.slice(0, path.lastIndexOf("/") + 1);
	const xml = await archive.text(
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

function notAWorkbook(archive: Archive): Refusal {
	const what = archive.has("content.xml")
		? "an OpenDocument file (.ods)"
		: "not an .xlsx workbook";
	return unreadable(`It is ${what}. Save it as .xlsx or as CSV UTF-8.`);
}

async function readFirstSheet(
	archive: Archive,
	onProgress?: OnProgress,
): Promise<IncomingSheet> {
	const path =
		pathOf(await linksOf(archive, ""), "officeDocument") ?? "xl/workbook.xml";
	const workbook = path.endsWith(".bin") ? "" : await archive.text(path);
	const tabs = elementsIn(workbook, "sheet");
	if (tabs.length === 0) throw notAWorkbook(archive);

	const links = await linksOf(archive, path);
	const linkById = new Map(links.map((link) => [link.id, link]));
	const sheet = tabs
		.filter(({ state = "visible" }) => state === "visible")
		.map(({ id }) => linkById.get(id))
		.find((link) => !link || link.type === "worksheet");
	if (!sheet) throw unreadable("It has no visible sheet of cells.");

	const dateSystem = elementsIn(workbook, "workbookPr")[0]?.date1904;
	const is1904 = dateSystem === "1" || dateSystem === "true";
	const styles = await archive.text(pathOf(links, "styles"));

	const rows: SheetRow[] = [];
	const strings: string[] = [];
	const parts: [string, XmlSink][] = [
		[sheet.path, scanCells(rows, strings, numberFormatsIn(styles, is1904))],
	];
	const stringsPath = pathOf(links, "sharedStrings");
	if (stringsPath && archive.has(stringsPath))
		parts.unshift([stringsPath, scanStrings(strings)]);
	await archive.stream(parts, onProgress);
	return { rows, format: "xlsx", is1904 };
}

/** The first visible worksheet. */
export async function readXlsx(
	bytes: Uint8Array,
	onProgress?: OnProgress,
): Promise<IncomingSheet> {
	try {
		return await readFirstSheet(await openArchive(bytes), onProgress);
	} catch (error) {
		// jszip and the decoder each have their own words for a broken file.
		throw error instanceof Refusal ? error : damaged();
	}
}
