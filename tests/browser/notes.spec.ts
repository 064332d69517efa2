import { execFileSync } from "node:child_process";
import { copyFileSync, mkdtempSync, readFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { addNote } from "@/services/ledger/datedNotes";
import { editDevice } from "@/services/ledger/devices";
import type { BrowserApp } from "@/tests/support/browserApp";
import { expect, test } from "@/tests/support/browserTest";
import { add, contentsOf } from "@/tests/support/ledgers";
import { DEVICES, pickNew, scanSeveral } from "@/tests/support/office";

const NOW = new Date(2027, 0, 6, 14, 5);

test.beforeEach(({ page }) => page.clock.setFixedTime(NOW));

async function scanOne(app: BrowserApp) {
	await app.page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
	await app.open([], (ledger) => {
		add(ledger, "Sales-01", {
			manufacturer: "Lenovo",
			model: "ThinkPad T14",
			warrantyEnds: "2028-09-28",
		});
		add(ledger, "Sales-02", { user: "Lee" });
	});
	await app.tap("Scan");
	await app.showCodes("EQ-000001");
	await app.heading("Sales-01").waitFor();
}

/** One tap, on a control that needs no scroll. */
async function tapInView(control) {
	await expect(control).toBeInViewport({ ratio: 1 });
	await control.click();
}

async function sheetOf(app: BrowserApp) {
	await app.tap("More");
	const { name, path } = await app.download("Hand-over sheet");
	const text = String(execFileSync("pdftotext", ["-layout", path, "-"]));
	return { name, pages: text.replace(/ +/g, " ").split("\f").slice(0, -1) };
}

test("after a scan, a repair and its reason take three taps, and outlive a restart", async ({
	app,
	page,
}) => {
	await scanOne(app);
	await tapInView(app.radio("Under Maintenance"));
	await tapInView(app.button("Add note"));
	await expect(app.field("What happened")).toBeFocused();
	await page.keyboard.type("Keyboard dead, sent back");
	await tapInView(app.button("Save"));
	await page.reload();
	await app.row("Sales-01").click();
	await expect(
		app.text("Since 6 Jan 2027 · Keyboard dead, sent back"),
	).toBeInViewport();
	await expect(app.button(/^In warranty/)).toBeInViewport({ ratio: 1 });

	await app.tap("Show all history");
	await app.tap(/, 6 Jan 2027 · Note$/);
	await app.tap("Date");
	await app.tap("7 Jan 2027");
	await expect(app.text("Choose today or an earlier day.")).toBeVisible();
	await app.tap("4 Jan 2027");
	await app.tap("Save");
	await expect(app.button(/, 4 Jan 2027 · Note$/)).toBeVisible();
});

test("after a scan, a loan takes four taps, and is overdue once its day has ended", async ({
	app,
	page,
}) => {
	await scanOne(app);
	await expect(app.button("Due back")).toHaveCount(0);
	await tapInView(app.button("User"));
	await tapInView(app.button("Lee"));
	await tapInView(app.button("Due back"));
	await tapInView(app.button("20 Jan 2027"));
	await expect(app.button("Due back, 20 Jan 2027")).toBeVisible();

	const alarm = app.button("Overdue: due 20 Jan 2027");
	for (const [moment, count] of [
		[new Date(2027, 0, 20, 23, 59, 59), 0],
		[new Date(2027, 0, 21), 1],
	] as const) {
		await page.clock.setFixedTime(moment);
		await page.evaluate(() =>
			document.dispatchEvent(new Event("visibilitychange")),
		);
		await expect(alarm).toHaveCount(count);
	}
	await expect(app.button(/^In warranty/)).toBeInViewport({ ratio: 1 });
	await page.reload();
	await app.tap("Remind me in a week");
	await app.tap("1 overdue");
	await expect(app.text("Due back: 20 Jan 2027")).toBeVisible();
	await expect(app.row("Sales-02")).toHaveCount(0);
});

test("one act puts a note on 29 discarded devices, and one Undo removes it", async ({
	app,
}) => {
	await app.open(
		DEVICES.map((device, at) =>
			at < 29 ? { ...device, status: "Discarded" } : device,
		),
	);
	const before = contentsOf(await app.storedLedger());
	await app.tap("Filter");
	await app.page.getByText("Discarded").last().click();
	await app.menu("Select");
	await app.tap("Select all");
	await app.menu("Add note");
	await app.fill({ "What happened": "Recycled, certificate 77" });
	await app.tap("Save");
	await expect(app.text("Note added to 29 devices")).toBeVisible();
	expect(contentsOf(await app.storedLedger()).datedNotes).toHaveLength(29);
	await app.tap("Undo");
	expect(contentsOf(await app.storedLedger())).toEqual(before);
});

test("a new hire's sheet is More and one tap from Scan several", async ({
	app,
}) => {
	const four = DEVICES.slice(0, 4);
	await app.open(DEVICES);
	await scanSeveral(app, four);
	await app.tap("User");
	await pickNew(app, "Noor Haddad");
	const { name, pages } = await sheetOf(app);
	expect(name).toBe("Hand-over-2027-01-06-Noor-Haddad.pdf");
	expect(pages).toHaveLength(1);
	for (const text of [
		"Noor Haddad",
		"6 Jan 2027",
		"Issued by",
		"Received by",
		"Returned on",
		...four.map(({ qrId }) => qrId),
	])
		expect(pages[0]).toContain(text);
});

test("each user's sheet starts a page, and reads back with a Japanese name, 40 devices and long terms", async ({
	app,
}) => {
	const hostile = ") Tj ET \\ <b>=1+1</b>";
	const clauses = Array.from(
		{ length: 150 },
		(_, at) => `Clause-${at} applies to all of it.`,
	);
	const terms = `Example GmbH\n\n${clauses.join(" ")}\n貸与品は大切に扱うこと。\n${hostile}`;
	const forty = DEVICES.slice(0, 40).map((device) => ({
		...device,
		user: "山田 太郎",
		dueBack: "2027-03-31",
	}));
	await app.open(forty, (ledger) => {
		add(ledger, hostile, { user: "Zoë" });
		add(ledger, "Her dock", { user: "ZOE" });
		add(ledger, "Spare");
	});
	await app.menu("Settings");
	await app.tap("Company and terms");
	await app.fill({ "Company and terms": terms });
	await app.tap("Save");
	await app.tap("Back");
	await app.goOffline();
	await app.menu("Select");
	await app.tap("Select all");
	const { pages } = await sheetOf(app);
	const [zoe, yamada, nobody, ...more] = pages
		.join("\f")
		.split(/\f(?=[^\f]*Page 1 of)/);
	expect(more).toEqual([]);
	expect(zoe).toContain("2 devices");
	expect(zoe.split(hostile)).toHaveLength(3);
	expect(nobody).toContain("Name: ____");
	expect(yamada).toMatch(/^山田 太郎$/m);
	for (const { qrId, serial } of forty) {
		expect(yamada).toMatch(new RegExp(`${qrId} .*31 Mar 2027`));
		expect(yamada).toContain(serial ?? "");
	}
	for (const sheet of [zoe, yamada, nobody]) {
		const sheetPages = sheet.split("\f");
		expect(sheet.replace(/-\s+/g, "-").match(/Clause-\d+/g)).toHaveLength(150);
		expect(sheetPages.at(-1)).toMatch(
			new RegExp(
				`貸与品は大切に扱うこと。.*Received by.*Page ${sheetPages.length} of ${sheetPages.length}`,
				"s",
			),
		);
	}
});

test("the history opens in LibreOffice with users' text as text, and follows the filter if asked", async ({
	app,
}) => {
	await app.open([], (ledger) => {
		const laptop = add(ledger, "=1+1", { user: "Dana" });
		editDevice(ledger, laptop.id, { user: "007" });
		addNote(ledger, laptop.id, { text: "@SUM(A1)", day: "2026-12-24" });
		addNote(ledger, add(ledger, "Dock").id, { text: "画面割れ" });
	});
	await app.goOffline();
	await app.search().fill("dock");
	await app.menu("Import / Export");
	async function exported() {
		const { name, path } = await app.download("Export the history");
		const folder = mkdtempSync(join(tmpdir(), "history-"));
		copyFileSync(path, join(folder, "history.xlsx"));
		execFileSync("soffice", [
			`-env:UserInstallation=file://${folder}/profile`,
			"--headless",
			"--convert-to",
			"csv:Text - txt - csv (StarCalc):44,34,76",
			"--outdir",
			folder,
			join(folder, "history.xlsx"),
		]);
		const csv = readFileSync(join(folder, "history.csv"), "utf8");
		return {
			name,
			rows: csv
				.replace(/ \d\d:\d\d,/g, " hh:mm,")
				.trim()
				.split("\n"),
		};
	}
	const rows = [
		"Time,QR ID,Name,Field,From,To,Way",
		"2026-12-24,EQ-000001,=1+1,Dated note,,@SUM(A1),Edit",
		"2027-01-06 hh:mm,EQ-000001,=1+1,User,Dana,007,Edit",
		"2027-01-06 hh:mm,EQ-000002,Dock,Dated note,,画面割れ,Edit",
	];
	expect(await exported()).toEqual({ name: "History-2027-01-06.xlsx", rows });
	await app.page
		.getByRole("checkbox", { name: "Only the filtered list" })
		.click();
	expect(await exported()).toEqual({
		name: "History-2027-01-06-filtered-dock.xlsx",
		rows: [rows[0], rows[3]],
	});
});
