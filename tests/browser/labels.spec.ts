import { execFileSync } from "node:child_process";
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { BrowserApp } from "@/tests/support/browserApp";
import { expect, test } from "@/tests/support/browserTest";
import { devicesInUse } from "@/tests/support/devicesInUse";
import { add } from "@/tests/support/ledgers";

// Millimetres, written out apart from the app's own table: paper, label, across and down, margins, pitches.
const PUBLISHED = {
	5160: [215.9, 279.4, 66.68, 25.4, 3, 10, 4.78, 12.7, 69.85, 25.4],
	L7160: [210, 297, 63.5, 38.1, 3, 7, 7.2, 15.15, 66.04, 38.1],
	L7651: [210, 297, 38.1, 21.17, 5, 13, 4.67, 10.9, 40.64, 21.17],
	L6009: [210, 297, 45.72, 21.17, 4, 12, 9.75, 21.41, 48.26, 21.17],
};

const dots = (mm: number) => Math.round((mm * 300) / 25.4);
const inkIn = (greys: Buffer) =>
	greys.reduce((ink, grey) => ink + Number(grey < 250), 0);

/** Prints a PDF at 300 dpi and cuts it into the stock's cells. Ink within 1 mm of a cell's edge counts as stray. */
function printed(pdf: string, stock: string) {
	const [
		paperWidth,
		paperHeight,
		width,
		height,
		across,
		down,
		left,
		top,
		stepX,
		stepY,
	] = PUBLISHED[stock];
	const folder = test.info().outputPath("pages");
	mkdirSync(folder, { recursive: true });
	execFileSync("pdftoppm", ["-r", "300", "-gray", pdf, join(folder, "page")]);
	const cells: { greys: Buffer; path: string }[] = [];
	let strayInk = 0;
	for (const name of readdirSync(folder).sort()) {
		const file = readFileSync(join(folder, name));
		const [, pageWidth, pageHeight] = file
			.toString("latin1", 0, 20)
			.split(/\s/)
			.map(Number);
		expect(Math.abs(pageWidth - dots(paperWidth))).toBeLessThanOrEqual(1);
		expect(Math.abs(pageHeight - dots(paperHeight))).toBeLessThanOrEqual(1);
		const page = file.subarray(-pageWidth * pageHeight);
		for (let place = 0; place < across * down; place++) {
			const x = dots(left + (place % across) * stepX);
			const y = dots(top + Math.floor(place / across) * stepY);
			const rows = Array.from({ length: dots(height) }, (_, row) => {
				const start = (y + row) * pageWidth + x;
				return page.subarray(start, start + dots(width));
			});
			const greys = Buffer.concat(rows);
			const path = join(folder, `cell-${cells.length}.pgm`);
			writeFileSync(
				path,
				Buffer.concat([
					Buffer.from(`P5 ${dots(width)} ${rows.length} 255\n`),
					greys,
				]),
			);
			cells.push({ greys, path });
			for (const row of rows.slice(dots(1), -dots(1)))
				row.fill(255, dots(1), row.length - dots(1));
		}
		strayInk += inkIn(page);
	}
	return { cells, strayInk };
}

const codesIn = (cells: { path: string }[]) =>
	execFileSync("zbarimg", [
		"--quiet",
		"--raw",
		"--nodbus",
		"-Sdisable",
		"-Sqrcode.enable",
		...cells.map(({ path }) => path),
	])
		.toString()
		.trimEnd()
		.split("\n");

async function sharedSheet(app: BrowserApp, stock: string, skipped = 0) {
	await app.menu("Print labels");
	await app.radio(new RegExp(`^Avery ${stock},`)).click();
	for (let place = 0; place < skipped; place++) await app.tap("Start later");
	return printed((await app.download("Share PDF")).path, stock);
}

for (const [stock, skipped] of [
	["5160", 0],
	["L7160", 20],
	["L7651", 7],
	["L6009", 0],
] as const) {
	test(`400 labels on ${stock} from place ${skipped + 1} each read, inside their cells`, async ({
		app,
	}) => {
		test.slow();
		await app.open(devicesInUse(397), (ledger) => {
			add(ledger, "W".repeat(100));
			add(ledger, "会議室のプロジェクター".repeat(9));
			add(ledger, "Ǻgjy ".repeat(20).trim(), {
				qrId: "https://it.example/hardware/42",
			});
		});
		const listed = (await app.storedLedger()).list.search("");
		const { cells, strayInk } = await sharedSheet(app, stock, skipped);
		const used = cells.splice(skipped, 400);
		expect(codesIn(used)).toEqual(listed.map(({ device }) => device.qrId));
		expect(cells.filter(({ greys }) => inkIn(greys) > 0)).toEqual([]);
		expect(strayInk).toBe(0);
	});
}

test("a sheet follows the list's search, kind and sort, and the stock is remembered", async ({
	app,
	page,
}) => {
	await app.open([], (ledger) => {
		add(ledger, "Sales-01", { location: "Room 9" });
		add(ledger, "Sales-02", { location: "Room 1" });
		add(ledger, "Sales-03", { type: "Printer" });
		add(ledger, "Legal-01");
	});
	await app.tap("Sort");
	await app.radio("Location").click();
	await app.search().fill("sales");
	await app.radio("PC 2").click();
	const { cells } = await sharedSheet(app, "L6009");
	expect(codesIn(cells.filter(({ greys }) => inkIn(greys) > 0))).toEqual([
		"EQ-000002",
		"EQ-000001",
	]);
	await page.reload();
	await app.menu("Print labels");
	await expect(app.radio(/^Avery L6009/)).toBeChecked();
});

for (const pair of [
	["営業-01", "営繕-01"],
	["Łódź", "Łódż"],
]) {
	test(`${pair.join(" and ")} print differently, alone and on a sheet`, async ({
		app,
	}) => {
		// One device, renamed, so that nothing but the letter differs.
		await app.open([], (ledger) => add(ledger, "Unnamed"));
		const prints: Buffer[][] = [];
		for (const name of [...pair, pair[0]]) {
			await app
				.row(prints.length ? pair[prints.length - 1] : "Unnamed")
				.click();
			await app.tap("Edit");
			await app.fill({ Name: name });
			await app.tap("Save");
			const single = await app.download("Share/Print QR");
			await app.tap("Back");
			await app.menu("Print labels");
			const { path } = await app.download("Share PDF");
			await app.tap("Back");
			prints.push([
				single.bytes,
				execFileSync("pdftoppm", [
					"-r",
					"300",
					"-gray",
					"-W",
					"900",
					"-H",
					"500",
					path,
				]),
			]);
		}
		const sameAsFirst = (other: Buffer[]) =>
			other.map((print, form) => print.equals(prints[0][form]));
		expect(sameAsFirst(prints[1])).toEqual([false, false]);
		expect(sameAsFirst(prints[2])).toEqual([true, true]);
	});
}

test("a long job shows its progress and can be cancelled", async ({
	app,
	page,
}) => {
	const downloads: unknown[] = [];
	page.on("download", (download) => downloads.push(download));
	await app.open(devicesInUse(4000));
	await app.menu("Print labels");
	await app.tap("Share PDF");
	await expect(page.getByRole("progressbar")).toHaveAttribute(
		"aria-valuenow",
		/^[1-9]/,
	);
	await page.touchscreen.tap(200, 100);
	await page.keyboard.press("Escape");
	await app.tap("Cancel");
	await expect(app.text("Making the PDF was cancelled")).toBeVisible();
	expect(downloads).toEqual([]);
});

test("the first sheet is made with the network already cut", async ({
	app,
}) => {
	await app.open(devicesInUse(3));
	await app.goOffline();
	const { cells } = await sharedSheet(app, "L7651");
	expect(codesIn(cells.slice(0, 3))).toHaveLength(3);
});

test("a list past the limit is refused at once", async ({ app }) => {
	await app.open(devicesInUse(5001));
	await app.menu("Print labels");
	await expect(
		app.text(/up to 5,000 labels, and these are 5,001/),
	).toBeVisible();
	await expect(app.button("Share PDF")).toBeHidden();
});

test("one device goes on any place of a sheet, even if it is Discarded", async ({
	app,
}) => {
	await app.open(devicesInUse(5), (ledger) =>
		add(ledger, "AAA old", { status: "Discarded" }),
	);
	await app.row("AAA old").click();
	await app.tap("Print on a sheet or roll");
	await expect(app.heading("1 label on 1 sheet")).toBeVisible();
	await app.tap("Start later");
	const { cells } = printed((await app.download("Share PDF")).path, "5160");
	expect(cells.filter(({ greys }) => inkIn(greys) > 0)).toEqual([cells[1]]);
	expect(codesIn([cells[1]])).toEqual(["EQ-000006"]);
});

test("a selection gets just its labels, without the Discarded", async ({
	app,
}) => {
	await app.open([], (ledger) => {
		for (const name of ["A", "B", "C"]) add(ledger, name);
		add(ledger, "D", { status: "Discarded" });
	});
	await app.menu("Select");
	for (const name of ["C", "A", "D"]) await app.row(name).click();
	await app.tap("Labels");
	await expect(app.text("1 Discarded device left out")).toBeVisible();
	const { cells } = printed((await app.download("Share PDF")).path, "5160");
	expect(codesIn(cells.filter(({ greys }) => inkIn(greys) > 0))).toEqual([
		"EQ-000001",
		"EQ-000003",
	]);
});

test("a stored ID with half a surrogate pair opens, and costs a sheet no label", async ({
	app,
}) => {
	const [broken, ...others] = devicesInUse(3);
	await app.open([{ ...broken, name: "AAA", qrId: "EQ-\ud83d" }, ...others]);
	const { cells } = await sharedSheet(app, "5160");
	expect(codesIn(cells.slice(1, 3)).sort()).toEqual(["EQ-000002", "EQ-000003"]);
	await app.tap("Back");
	await app.row("AAA").click();
	expect((await app.download("Share/Print QR")).name).toBe("label-EQ.png");
});
