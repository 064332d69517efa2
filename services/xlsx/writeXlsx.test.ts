import JSZip from "jszip";
import readWorkbook, { readSheet } from "read-excel-file/node";
import { writeXlsx } from "@/services/xlsx/writeXlsx";

const partOf = async (bytes, path) =>
	(await JSZip.loadAsync(bytes)).file(path).async("string");

test("another reader finds text as text, days as dates and amounts as numbers", async () => {
	const bytes = await writeXlsx({
		name: "Devices",
		headings: ["text", "day", "amount", "count"],
		rows: [
			["004210", { day: "2024-04-01" }, { minorUnits: 3140, decimals: 2 }, 4],
			["=2+3", null, { minorUnits: -5, decimals: 0 }, 0],
			['<a> & "東京"\nline', { day: "1900-02-28" }, null, null],
		],
	});
	expect(await readSheet(Buffer.from(bytes))).toEqual([
		["text", "day", "amount", "count"],
		["004210", new Date("2024-04-01"), 31.4, 4],
		["=2+3", null, -5, 0],
		['<a> & "東京"\nline', "1900-02-28", null, null],
	]);
});

test("a tab's name loses what Excel would refuse", async () => {
	const bytes = await writeXlsx({
		name: "R&D 2027/01 [all floors], second count",
		headings: ["a"],
		rows: [],
	});
	expect(await partOf(bytes, "xl/workbook.xml")).toContain(
		'name="R&amp;D 2027 01  all floors , secon"',
	);
});

test("the headings are frozen, and columns fit their text up to a width", async () => {
	const bytes = await writeXlsx({
		name: "Devices",
		headings: ["a", "b", "c"],
		rows: [["x".repeat(20), "東".repeat(10), "x".repeat(500)]],
	});
	const sheet = await partOf(bytes, "xl/worksheets/sheet1.xml");
	expect(sheet).toMatch(/<pane ySplit="1"[^>]*state="frozen"/);
	expect(sheet.match(/(?<= width=")\d+/g)).toEqual(["25", "25", "60"]);
});

test("several sheets keep their order and share their texts, under tabs that differ", async () => {
	const progress = [];
	const bytes = await writeXlsx(
		[
			{
				name: "Rooms",
				headings: ["Summary"],
				rows: [[{ heading: "Room" }, 2], [{ remark: "x".repeat(90) }]],
			},
			{ name: "rooms", headings: ["Room"], rows: [["Summary"]] },
		],
		(done, total) => void progress.push(done / total),
	);
	expect(await readWorkbook(Buffer.from(bytes))).toEqual([
		{
			sheet: "Rooms",
			data: [
				["Summary", null],
				["Room", 2],
				["x".repeat(90), null],
			],
		},
		{ sheet: "2 rooms", data: [["Room"], ["Summary"]] },
	]);
	expect(await partOf(bytes, "xl/worksheets/sheet1.xml")).toContain(
		'max="1" width="11"',
	);
	expect(progress.slice(0, 2)).toEqual([0, 2 / 3]);
});

test.each([
	["stored", 200],
	["compressed", 1900],
])("a %s workbook passes its checksums", async (how, count) => {
	const rows = Array.from({ length: count }, (_, row) => [
		String(row).padEnd(10_000, "x"),
	]);
	const bytes = await writeXlsx({ name: "Notes", headings: ["a"], rows });
	const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
	const texts = await zip.file("xl/sharedStrings.xml").async("uint8array");
	expect(texts.length).toBeGreaterThan(count * 10_000);
	expect(bytes.length > texts.length).toBe(how === "stored");
});
