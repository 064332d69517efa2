import { readSheet } from "read-excel-file/node";
import { closeYear } from "@/services/ledger/yearBooks";
import { expect, test } from "@/tests/support/browserTest";
import { december } from "@/tests/support/closedYears";
import { add } from "@/tests/support/ledgers";

const PC = {
	purchasePrice: 120_000,
	usefulLifeYears: 4,
	purchaseDate: "2025-01-10",
};

test.beforeEach(({ page }) => page.clock.setSystemTime("2027-01-06T09:00:00Z"));

const sheetsOf = ({ bytes }) =>
	Promise.all(["Summary", "Devices"].map((name) => readSheet(bytes, name)));

test("a closed year's file stays the same, and later slips go into the next year", async ({
	app,
	page,
}) => {
	await app.open([], (ledger) => {
		add(ledger, "Laptop", PC);
		add(ledger, "Stolen", {
			...PC,
			status: "Discarded",
			discardedOn: "2026-07-15",
		});
		add(ledger, "Bare");
	});
	await app.menu("Book value");
	await app.radio("Year").click();
	expect((await app.download("Draft")).name).toBe("Year-end-2026-Draft.xlsx");
	await app.tap("Close and export");
	await expect(app.dialog()).toContainText(/31 Dec 2026.*1 device is left out/);
	const closed = await app.download("Close the year");
	expect(closed.name).toBe("Year-end-2026.xlsx");
	await expect(app.text("1 device · closed on 6 Jan 2027")).toBeVisible();
	await app.download("Back up");
	await app.tap("Yes");
	await expect(app.button("Back up")).toHaveCount(0);

	await app.tap("Disposals, 1 device, $750");
	await app.tap("Stolen");
	await app.radio("In Operation").click();
	await expect(
		app.text(/2026 is closed: any difference goes into 2027$/),
	).toBeVisible();
	await expect(app.button("Undo")).toBeVisible();

	await page.clock.setSystemTime("2027-02-10T09:00:00Z");
	await page.reload();
	await app.menu("Book value");
	await app.radio("Month end").click();
	await app.tap("Previous month");
	await expect(
		app.button("Today's records differ by +\u2060$600"),
	).toBeVisible();
	await app.radio("Year").click();
	expect(await sheetsOf(await app.download("Export"))).toEqual(
		await sheetsOf(closed),
	);
	await app.tap("Today's records differ by +\u2060$600");
	await expect(app.text("Book value: closed $0, now $600")).toBeVisible();
	await app.tap("Back");
	await app.tap("Next year");
	await expect(app.text("Opening$600")).toBeVisible();
	await expect(app.button("Corrections, 1 device, +\u2060$600")).toBeVisible();
	await app.tap("Previous year");
	await app.tap("Reopen");
	await app.tap("Reopen the year");
	await expect(app.text("= Closing$1,200")).toBeVisible();
	expect((await app.storedLedger()).store.list("closedRows")).toEqual([]);
});

test("a restore names the closed year that it would lose", async ({ app }) => {
	await app.open([], (ledger) => {
		add(ledger, "Laptop", PC);
		closeYear(ledger, december(2025));
	});
	await app.menu("Settings");
	const backup = await app.download("Create backup");
	await app.tap("Yes");
	await app.tap("Back");
	await app.menu("Book value");
	await app.radio("Year").click();
	await app.tap("Close and export");
	await app.download("Close the year");
	await app.tap("Back");
	await app.menu("Settings");
	await app.pickFile("Restore a backup", backup.path);
	await expect(app.dialog()).toContainText("with which you closed 2026:");
	await expect(app.dialog()).toContainText("and 1 closed year.");
});

test("an import's preview counts the rows that move a closed year", async ({
	app,
}) => {
	await app.open([], (ledger) => {
		add(ledger, "Laptop", PC);
		add(ledger, "Leaving", PC);
		add(ledger, "Found", {
			...PC,
			status: "Discarded",
			discardedOn: "2026-07-15",
		});
		closeYear(ledger, december(2026));
	});
	const rows = [
		"QR ID,Name,Status,Purchase date,Price,Useful life",
		"EQ-000001,Laptop,,,1300,",
		"EQ-000002,Leaving,Discarded,,,",
		"EQ-000003,Found,In Operation,,,",
		",Forgotten,,2026-03-15,500,4",
		",New,,2027-01-04,500,4",
	];
	await app.menu("Import / Export");
	await app.pickFile("Choose a file", {
		name: "late.csv",
		mimeType: "text/csv",
		buffer: Buffer.from(rows.join("\n")),
	});
	await app.tap("Preview");
	await expect(
		app.text(/^3 rows change the figures of a closed year/),
	).toBeInViewport();
	for (const step of ["Confirm", "Done", "Book value"]) await app.tap(step);
	await app.radio("Year").click();
	await expect(
		app.text("3 devices changed since 2026 was closed"),
	).toBeVisible();
});
