import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { writeXlsx } from "@/services/xlsx/writeXlsx";
import { expect, test } from "@/tests/support/browserTest";
import { add } from "@/tests/support/ledgers";
import { messyCsv } from "@/tests/support/messyLedger";
import { accessFaults } from "@/tests/support/pageFaults";
import { seededDevices } from "@/tests/support/seededDevices";
import { importUntidyLedger } from "@/tests/support/untidyLedger";

const upload = (name: string, content: string | Uint8Array) => ({
	name,
	mimeType: "application/octet-stream",
	buffer: Buffer.from(content),
});

test("check 10: an imported row keeps its QR ID", async ({ app }) => {
	const workbook = await writeXlsx({
		name: "Ledger",
		headings: ["qrId", "name"],
		rows: [["EQ-000777", "Sales-07"]],
	});
	await app.open();
	await app.tap("Import");
	await app.pickFile("Choose a file", upload("ledger.xlsx", workbook));
	await expect(app.button("qrId, EQ-000777: QR ID")).toBeVisible();
	await app.tap("Preview");
	await app.tap("Confirm");
	await app.tap("Done");
	await app.row("Sales-07").click();
	await expect(app.text("EQ-000777")).toBeVisible();
	expect((await app.storedLedger()).index.byQrId("EQ-000777").name).toBe(
		"Sales-07",
	);
});

test("a messy file is matched, asked about, previewed and applied", async ({
	app,
	page,
}) => {
	const messy = [
		"IT equipment, head office",
		"",
		"Asset Tag;Model;Category;Status;Purchased;Cost;RAM;Desk",
		"EQ-000001;ThinkPad T14;Laptop;In use;05/06/2024;1.299;16 GB;Room 2",
		"A-2;Galaxy Tab;Tablet;Lost;;;;",
		"A-3;U2723QE;Monitor;Repair;soon;;;",
	].join("\r\n");
	const checkAccess = async () => expect(await accessFaults(page)).toEqual([]);
	const tick = (name: string) =>
		page.getByRole("checkbox", { name, exact: true }).click();
	await app.open([], (ledger) => add(ledger, "Sales-01", { user: "Kim" }));
	await app.menu("Import / Export");
	await checkAccess();
	await app.pickFile("Choose a file", upload("office.csv", messy));

	await expect(app.button(/^Headings in row 3, 3 rows below/)).toBeVisible();
	await expect(app.button("Answer above to preview")).toBeDisabled();
	await checkAccess();
	await app.radio("Day first: 5 Jun 2024").click();
	await app.radio("Thousands: 1299").click();
	await page.mouse.wheel(0, 2000);
	await app.tap("RAM, 16 GB: New field");
	await tick("Add to notes, with its heading");
	await checkAccess();
	await app.tap("Done");
	await app.tap("Desk, Room 2: New field");
	await tick("Location");
	await app.tap("Done");
	await app.tab("Unknown words (2)").click();
	await app.tap("Lost, Status · 1 row: Choose a status");
	await app.radio("Discarded").click();

	await app.tap("Preview");
	await expect(app.heading("Preview")).toBeVisible();
	await app.tap("Back");
	await expect(app.radio("Day first: 5 Jun 2024")).toBeChecked();
	await app.tap("Preview");
	await app.tab("Updates").click();
	await expect(app.text(/Model: blank → ThinkPad T14/)).toBeVisible();
	await checkAccess();
	await app.tap("Confirm");
	await expect(app.heading("Import finished")).toBeVisible();
	await app.tab("Errors").click();
	await expect(app.text("Row 6 “soon”")).toBeVisible();
	await checkAccess();

	const { store, index } = await app.storedLedger();
	expect(store.count("devices")).toBe(2);
	expect(index.byQrId("EQ-000001")).toMatchObject({
		user: "Kim",
		location: "Room 2",
		purchaseDate: "2024-06-05",
		purchasePrice: 129_900,
		notes: "RAM: 16 GB",
	});
	expect(index.byQrId("A-2")).toMatchObject({
		type: "Other",
		status: "Discarded",
		name: "Galaxy Tab",
		notes: null,
		noteRevision: 1,
		own: expect.stringContaining("Tablet"),
	});
});

test("an untidy ledger goes in whole in seven taps, and Undo import outlives a restart", async ({
	app,
	page,
}) => {
	await app.open();
	expect(await importUntidyLedger(app)).toBe(7);
	await expect(app.text("429New")).toBeVisible();
	await expect(app.text(/^225 devices got new QR IDs/)).toBeVisible();

	const stored = await app.storedLedger();
	expect(
		stored.store.list("devices").filter((one) => one.warrantyEnds),
	).toHaveLength(429);
	expect(stored.fields().own.map(({ name }) => name)).toEqual([
		"Dept",
		"Floor",
		"Supplier",
		"PO number",
		"Owned/Leased",
		"IMEI",
		"Subtype",
	]);
	await app.tap("Done");
	await app.search().fill("laptop");
	await expect(app.radio("All 157")).toBeVisible();
	await app.search().fill("");
	await app.menu("Book value");
	await expect(app.text(/^£\d{2,3},\d{3}/).first()).toBeVisible();

	await page.reload();
	await app.menu("Import / Export");
	await app.tap("Undo import");
	await app.dialog().getByRole("button", { name: "Undo import" }).click();
	await expect(app.text("Undone")).toBeVisible();
	await app.tap("Back");
	await expect(app.text("No equipment yet")).toBeVisible();
});

test("a second import of untagged rows asks before it doubles them", async ({
	app,
}) => {
	await app.open([], (ledger) => add(ledger, "Sales-01", { serial: "S1" }));
	await app.menu("Import / Export");
	await app.pickFile(
		"Choose a file",
		upload("again.csv", "Name,Serial\nSales-01,S1\nSales-02,S2"),
	);
	await app.tap("Preview");
	await expect(app.button("Answer above to confirm")).toBeDisabled();
	await app.radio("Skip").click();
	await app.tap("Confirm");
	await app.tap("Done");
	await expect(app.row("Sales-02")).toBeVisible();
	expect((await app.storedLedger()).store.count("devices")).toBe(2);
});

test("with the network cut, an export imported over itself changes nothing", async ({
	app,
}) => {
	await app.open(seededDevices(400));
	await app.goOffline();
	await app.menu("Import / Export");
	const { name, bytes } = await app.download("Export all devices");
	await app.pickFile("Choose a file", upload(name, bytes));
	await app.tap("Preview");
	await expect(app.text("400Skip")).toBeVisible();
	await expect(app.button("Nothing to import")).toBeDisabled();
});

test("LibreOffice opens an export with the right cell types", async ({ app }, {
	outputDir,
}) => {
	await app.open([], (ledger) =>
		add(ledger, "=2+3", {
			serial: "004210",
			purchaseDate: "2024-04-01",
			purchasePrice: 3140,
		}),
	);
	await app.menu("Import / Export");
	const path = test.info().outputPath("export.xlsx");
	writeFileSync(path, (await app.download("Export all devices")).bytes);
	execFileSync("soffice", [
		`-env:UserInstallation=file://${outputDir}/profile`,
		...["--headless", "--convert-to", "fods", "--outdir", outputDir, path],
	]);
	const opened = readFileSync(`${outputDir}/export.fods`, "utf8");
	const cellShowing = (text: string) =>
		opened
			.split("<table:table-cell ")
			.find((cell) => cell.includes(`<text:p>${text}</text:p>`));

	expect(cellShowing("=2+3")).toContain('office:value-type="string"');
	expect(cellShowing("004210")).toContain('office:value-type="string"');
	expect(cellShowing("2024-04-01")).toContain('office:date-value="2024-04-01"');
	expect(cellShowing("31.40")).toContain('office:value="31.4"');
	expect(opened).not.toContain("table:formula");
	// The first style is that of the first cell.
	expect(
		opened.split('style:name="ce1"')[1].split("</style:style>")[0],
	).toContain('fo:font-weight="bold"');
});

test("a long import mounts no list under the screen in front", async ({
	app,
	page,
}) => {
	await app.open();
	await app.tap("Import");
	await app.pickFile(
		"Choose a file",
		upload("ledger.csv", messyCsv(seededDevices(1000))),
	);
	await app.tap("Preview");
	await app.tap("Confirm");
	await expect(app.heading("Import finished")).toBeVisible();
	expect(await page.locator('button[aria-label*="In Operation"]').count()).toBe(
		0,
	);
	await app.tap("Done");
	await expect(app.radio("All 1,000")).toBeVisible();
});
