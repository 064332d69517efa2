import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import JSZip from "jszip";
import { readSheet } from "read-excel-file/node";
import { deleteDevice, editDevice } from "@/services/ledger/devices";
import { closeYear } from "@/services/ledger/yearBooks";
import { columnName } from "@/services/xlsx/cellNames";
import { expect, test } from "@/tests/support/browserTest";
import { december } from "@/tests/support/closedYears";
import { add } from "@/tests/support/ledgers";
import { seededDevices } from "@/tests/support/seededDevices";

test.beforeEach(({ page }) => page.clock.setSystemTime("2027-01-06T09:00:00Z"));

/** Has LibreOffice turn a workbook into `format`, and gives the path of what it wrote. */
function convert(bytes: Uint8Array, format: string): string {
	const { outputDir, outputPath } = test.info();
	const path = outputPath.call(test.info(), `as-${format}.xlsx`);
	writeFileSync(path, bytes);
	execFileSync("soffice", [
		`-env:UserInstallation=file://${outputDir}/profile`,
		...["--headless", "--convert-to", format, "--outdir", outputDir, path],
	]);
	return `${outputDir}/as-${format}.${format}`;
}

/** For each amount of the Summary, LibreOffice's sum of its rows less that amount. */
async function sumsLessSummary(bytes: Buffer): Promise<number[]> {
	const [columns] = await readSheet(bytes, "Devices");
	const formulas = [];
	let headings;
	(await readSheet(bytes, "Summary")).forEach((row, index) => {
		if (String(row[1]).startsWith("Devices")) headings = row;
		else if (typeof row[2] === "number") {
			for (let at = 2; headings[at]; at++) {
				const name = columnName(columns.indexOf(headings[at]));
				const range = `Devices!${name}:${name}`;
				const sum =
					row[0] === "Total"
						? `SUM(${range})`
						: `SUMIF(Devices!C:C,A${index + 1},${range})`;
				formulas.push(`ROUND(${sum}-${columnName(at)}${index + 1},3)`);
			}
		}
	});
	const zip = await JSZip.loadAsync(bytes);
	const part = "xl/worksheets/sheet1.xml";
	const added = formulas.map(
		(formula, index) =>
			`<row r="${100 + index}"><c r="A${100 + index}"><f>${formula}</f></c></row>`,
	);
	const xml = await zip.file(part).async("string");
	zip.file(part, xml.replace("</sheetData>", `${added.join("")}$&`));
	const csv = convert(await zip.generateAsync({ type: "nodebuffer" }), "csv");
	const lines = readFileSync(csv, "utf8").trim().split("\n");
	return lines.slice(99).map((line) => Number.parseFloat(line));
}

const pagesOf = (bytes: Buffer) =>
	execFileSync("pdftotext", ["-layout", convert(bytes, "pdf"), "-"], {
		encoding: "utf8",
	})
		.split("\f")
		.slice(0, -1);

const SOLD = {
	purchasePrice: 120_000,
	usefulLifeYears: 4,
	purchaseDate: "2024-01-10",
	status: "Discarded",
} as const;

function closeAndCorrect(ledger) {
	const late = add(ledger, "Sold late", { ...SOLD, discardedOn: "2025-07-15" });
	add(ledger, "Sold", {
		...SOLD,
		discardedOn: "2026-07-15",
		salePrice: 30_000,
	});
	closeYear(ledger, december(2025));
	const [repriced, deleted, retyped, emptied] = ledger.store
		.list("devices")
		.filter((it) => !it.discardedOn && it.purchasePrice && it.usefulLifeYears)
		.filter(({ purchaseDate }) => /^202[45]/.test(purchaseDate));
	editDevice(ledger, repriced.id, { purchasePrice: 999_999 });
	deleteDevice(ledger, deleted.id);
	editDevice(ledger, retyped.id, {
		type: retyped.type === "PC" ? "Other" : "PC",
	});
	editDevice(ledger, emptied.id, { usefulLifeYears: null });
	editDevice(ledger, late.id, { salePrice: 5000 });
}

for (const [segment, button, sums, widestRow] of [
	[
		"Year",
		"Draft",
		16 * 7 + 3,
		/^Book value +Devices held +Opening +Corrections .* Closing$/m,
	],
	["Month end", "Export", 4 * 7, /^Total +\d+( +[\d,.]+){4}$/m],
] as const) {
	test(`LibreOffice sums the rows of ${segment}'s export to its Summary, and prints that on one page across`, async ({
		app,
	}) => {
		await app.open(seededDevices(400), closeAndCorrect);
		await app.menu("Book value");
		await app.radio(segment).click();
		const { bytes } = await app.download(button);
		expect(await sumsLessSummary(bytes)).toEqual(Array(sums).fill(0));
		const [summary, ...later] = pagesOf(bytes);
		expect(summary).toMatch(widestRow);
		expect(later.at(-1)).toMatch(/^QR ID/);
	});
}
