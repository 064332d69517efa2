import JSZip from "jszip";
import { loadFile } from "@/services/import/sheet/readSheet";
import { deviceSheet } from "@/services/reports/deviceSheet";
import { writeXlsx } from "@/services/xlsx/writeXlsx";
import { seededDevices, seededRandom } from "@/tests/support/seededDevices";
import {
	cellsOf,
	importFile,
	openFile,
	rowXml,
	sheetOf,
	workbookParts,
	zipOf,
} from "@/tests/support/spreadsheets";
import { Refusal } from "@/utils/failure";

const workbook = (rows: string, formats?: string[]) =>
	zipOf(workbookParts(rows, formats));

/** Rewrites the unpacked size that the archive's directory gives for its sheet. */
function declaring(size: number, archive: Uint8Array): Uint8Array {
	const bytes = Buffer.from(archive);
	bytes.writeUInt32LE(size, bytes.lastIndexOf("xl/sheet.xml") - 46 + 24);
	return new Uint8Array(bytes);
}

describe("workbooks", () => {
	test("one altered digit is refused, not imported", async () => {
		const bytes = Buffer.from(
			await writeXlsx({ name: "Sheet", headings: ["price"], rows: [[123456]] }),
		);
		expect(await cellsOf(new Uint8Array(bytes))).toMatchObject({ A2: 123456 });
		bytes.write("9", bytes.indexOf("123456"));
		await expect(cellsOf(new Uint8Array(bytes))).rejects.toThrow(/damaged/);
	});

	test("inline text wins over a number that is kept beside it", async () => {
		const row = rowXml({
			xml: '<c t="inlineStr"><v>1.0</v><is><t>1.</t></is></c>',
		});
		expect(await cellsOf(await workbook(row))).toEqual({ A1: "1." });
	});

	test("attributes may come in any order and either quotes", async () => {
		const rows = `<row spans="1:3" r='7'><c t='str' r='C7'><f>A1</f><v>a &amp; b</v></c><c s="0"/><c><v>2</v></c></row>`;
		expect(await cellsOf(await workbook(rows))).toEqual({ C7: "a & b", E7: 2 });
	});

	test("comments and CDATA hold no cells, wherever the file is cut for reading", async () => {
		const decoy = '<row><c r="Z9"><v>9</v></c></row>'.repeat(2000);
		const rows = `<!--${decoy}-->${rowXml(`<![CDATA[${decoy}]]>`, "東京".repeat(9000))}`;
		expect(await cellsOf(await workbook(rows))).toEqual({
			A1: decoy,
			B1: "東京".repeat(9000),
		});
	});

	test.each([
		["d/m/yy", 45383.75, "2024-04-01"],
		["mmm", 45383, "2024-04-01"],
		["yyyy-mm-dd", 1, "1900-01-01"],
		["yyyy-mm-dd", 0, 0],
		["[h]:mm", 2.5, 2.5],
		['0 "days"', 30, 30],
		["[Red]#,##0.00", 45383, 45383],
		["Standard", 45383, 45383],
	])("under the format %s, %s is %s", async (format, number, value) => {
		const row = rowXml({ xml: `<c s="1"><v>${number}</v></c>` });
		expect(await cellsOf(await workbook(row, [format]))).toEqual({ A1: value });
	});

	test("a sheet that stops short is refused, not read in part", async () => {
		const parts = workbookParts(rowXml("a") + rowXml("b"));
		parts["xl/sheet.xml"] = parts["xl/sheet.xml"].replace(
			/<row>(?!.*<row>).*/,
			"",
		);
		await expect(cellsOf(await zipOf(parts))).rejects.toThrow(/damaged/);
	});
});

describe("CSV", () => {
	test("a quoted cell may span lines and batches, and rows keep the sheet's numbers", async () => {
		const long = 'line, "one"\n'.repeat(20_000);
		const text = `Name,Notes\r\nA,"${long.replaceAll('"', '""')}"\r\r\nB,="007"`;
		expect(await cellsOf(text)).toEqual({
			A1: "Name",
			B1: "Notes",
			A2: "A",
			B2: long,
			A4: "B",
			B4: "007",
		});
	});

	test("a quote that is never closed is refused with its row", () =>
		expect(cellsOf('Name,Model\nA,x\nB,"24 inch\nC,y\n')).rejects.toThrow(
			/quotation mark in row 3/,
		));
});

test.each([
	[
		"ledger.csv",
		Buffer.from("Name\nK\xf6ln", "latin1"),
		/encoding is not UTF-8/,
	],
	["ledger.csv", Buffer.from("Name\nKoln", "utf16le"), /encoding is not UTF-8/],
	[
		"ledger.csv",
		Buffer.from("Name\r\nA\r\nK\0ln"),
		/Line 3 holds a NUL character/,
	],
	["ledger.csv", Buffer.from(""), /It is empty/],
	[
		"ledger.xls",
		Buffer.from("<html><table>"),
		/not an \.xlsx workbook or a CSV/,
	],
	[
		"photo.png",
		Buffer.from([0x89, 0x50, 0]),
		/not an \.xlsx workbook or a CSV/,
	],
	["ledger.xlsx", Buffer.from("PK\x03\x04cut"), /damaged/],
])("%s is refused with its cause (%#)", (name, bytes, cause) =>
	expect(cellsOf(new Uint8Array(bytes), name)).rejects.toThrow(cause),
);

describe("limits", () => {
	test("a file over 50 MB is refused unread", async () => {
		const read = jest.fn();
		await expect(
			loadFile({ name: "big.xlsx", size: 50 * 2 ** 20 + 1, read }),
		).rejects.toThrow(/limit of 50 MB/);
		expect(read).not.toHaveBeenCalled();
	});

	test.each([129 * 2 ** 20, 2 ** 32 - 2])(
		"a declared size of %i is refused",
		async (size) =>
			expect(cellsOf(declaring(size, await workbook("")))).rejects.toThrow(
				/It is over the limit of 128 MB once unpacked/,
			),
	);

	test("unpacking stops where an archive passes the size that it declares", async () =>
		expect(
			cellsOf(declaring(1000, await workbook(rowXml("a".repeat(200_000))))),
		).rejects.toThrow(/more than it declares.*128 MB/));

	test("50,000 devices are read, under a title too, and one more is refused", async () => {
		const csv = (rows: number) =>
			`Ledger\nName,User\n${"a,b\n\n".repeat(rows)}Total`;
		expect((await openFile(csv(50_000))).table.deviceRows).toHaveLength(50_000);
		await expect(openFile(csv(50_001))).rejects.toThrow(/limit of 50,000 rows/);
		await expect(
			cellsOf(await zipOf(workbookParts(rowXml(1).repeat(56_000)), "STORE")),
		).rejects.toThrow(/limit of 50,000 rows/);
	});

	test("what costs memory counts, with or without data", async () => {
		const refused = async (file, limit: RegExp) =>
			expect(sheetOf(await file)).rejects.toThrow(limit);
		const stored = (parts) =>
			zipOf({ ...workbookParts(""), ...parts }, "STORE");
		const emptyRows = `Name${",\r\n".repeat(1_100_000)}`;
		expect((await sheetOf(emptyRows)).rows).toHaveLength(1);
		await refused(`${emptyRows}A`, /1,048,576 rows/);
		await refused(`a${",".repeat(900_000)}\n`.repeat(9), /8,000,000 cells/);
		await refused(
			",".repeat(3_000_000),
			/Row 1 is over the limit of 1,000,000 characters/,
		);
		await refused(
			stored(workbookParts(`<row>${"<c/>".repeat(17_000)}</row>`)),
			/256 columns/,
		);
		await refused(
			stored({
				"xl/styles.xml": `<cellXfs>${"<xf/>".repeat(100_001)}</cellXfs>`,
			}),
			/100,000 styles/,
		);
		const sharing = workbookParts(
			'<row><c t="s"><v>0</v></c></row>'.repeat(3000),
		);
		await refused(
			stored({
				...sharing,
				"xl/_rels/workbook.xml.rels": sharing[
					"xl/_rels/workbook.xml.rels"
				].replace(
					"</",
					'<Relationship Id="s" Type="x/sharedStrings" Target="s.xml"/></',
				),
				"xl/s.xml": `<sst><si><t>${"a".repeat(30_000)}</t></si></sst>`,
			}),
			/64,000,000 characters/,
		);
	});

	test("256 columns are read, and data in the next is refused", async () => {
		const row = (cell: string) =>
			workbook(`<row><c r="${cell}"><v>1</v></c><c r="XFD1" s="0"/></row>`);
		expect(await cellsOf(await row("IV1"))).toEqual({ IV1: 1 });
		await expect(cellsOf(await row("IW1"))).rejects.toThrow(/256 columns/);
		expect(await cellsOf(`${",".repeat(255)}a,,`)).toEqual({ IV1: "a" });
		await expect(cellsOf(`${",".repeat(256)}a`)).rejects.toThrow(/256 columns/);
	});

	test("rows that a sheet only claims cost nothing", async () => {
		const rows = `${rowXml("a")}<row r="1048576"><c><v>1</v></c></row>`;
		const sheet = await sheetOf(await workbook(rows));
		expect(sheet.rows.map(({ number }) => number)).toEqual([1, 1_048_576]);
	});
});

test("a workbook changed at random is imported or refused, and nothing else", async () => {
	const { below, pick } = seededRandom(6);
	const original = await writeXlsx(
		await deviceSheet(seededDevices(5), 2, "2027-01-06"),
	);
	const parts: Record<string, string> = {};
	for (const entry of (await JSZip.loadAsync(original)).file(/./))
		parts[entry.name] = await entry.async("string");
	const packed = await zipOf(parts);
	const scraps = ["", "<", ">", '"', "&#x110000;", "<!--", "<![CDATA[", "<row>"]
		.concat(["</c>", "<c>", "-1", "9".repeat(400), "1e999", "../", "__proto__"])
		.concat(["<c ".repeat(3000), " a".repeat(3000)]);

	function changeBytes() {
		const bytes = pick([original, packed]).slice();
		for (let left = 1 + below(4); left > 0; left--)
			bytes[below(bytes.length)] = below(256);
		return below(5) ? bytes : bytes.slice(0, below(bytes.length));
	}
	function changeXml() {
		const path = below(2)
			? "xl/worksheets/sheet1.xml"
			: pick(Object.keys(parts));
		let xml = parts[path];
		for (let left = 1 + below(3); left > 0; left--) {
			const at = below(xml.length);
			xml = xml.slice(0, at) + pick(scraps) + xml.slice(at + below(12));
		}
		return zipOf({ ...parts, [path]: xml }, "STORE");
	}

	const outcomes = { imported: 0, refused: 0 };
	for (let run = 0; run < 300; run++) {
		try {
			await importFile(await (run % 2 ? changeBytes() : changeXml()));
			outcomes.imported++;
		} catch (error) {
			expect(error).toBeInstanceOf(Refusal);
			outcomes.refused++;
		}
	}
	expect(Math.min(outcomes.imported, outcomes.refused)).toBeGreaterThan(50);
});
