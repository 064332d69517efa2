import { readFileSync } from "node:fs";
import { expect, test } from "@/tests/support/browserTest";
import { add } from "@/tests/support/ledgers";
import { rowsOf } from "@/tests/support/readSheet";

const CASES = JSON.parse(
	readFileSync("tests/cases/year-end-cases.json", "utf8"),
);
const OLD_PC = {
	purchasePrice: 120_000,
	usefulLifeYears: 4,
	purchaseDate: "2025-01-10",
};

test.beforeEach(({ page }) => page.clock.setSystemTime("2027-01-06T09:00:00Z"));

test("Year opens on the last finished year, as a sum that leads to its devices", async ({
	app,
}) => {
	await app.open([], (ledger) => {
		for (const device of CASES.devices) {
			const status = device.discardedOn ? "Discarded" : "InOperation";
			add(ledger, device.name, { ...device, status });
		}
	});
	await app.menu("Book value");
	await app.radio("Year").click();
	await expect(app.text("Book value on 31 Dec 2026")).toBeVisible();
	await app.tap("Year ends with");
	await app.radio("March").click();
	await expect(app.text("Apr 2025 to Mar 2026")).toBeVisible();
	for (const line of [
		"Opening$3,877.56",
		"− Depreciation$1,066.96",
		"= Closing$2,102.59",
	])
		await expect(app.text(line)).toBeVisible();
	await expect(app.button("Additions, 4 devices, $1,380.00")).toBeVisible();
	await expect(app.text(/^Forecast/)).toHaveCount(0);

	await app.tap("Disposals, 5 devices, $2,088.01");
	await app.tap("discarded in the year");
	await expect(app.text("Written off on 20 Sep 2025")).toBeVisible();
	await app.tap("Year by year");
	await expect(
		app.text(
			/^2025\/26Opening\s\$330− Expense\s\$50− Written off\s\$280= Closing\s\$0$/,
		),
	).toBeVisible();
	await app.tap("Back");
	await app.tap("Back");
	await app.tap("Next year");
	await expect(app.text("Forecast: this year has not ended")).toBeVisible();
});

test("one tap gives the default life to all that lack only that, and Undo takes it back", async ({
	app,
}) => {
	await app.open([], (ledger) => {
		const noLife = { ...OLD_PC, usefulLifeYears: null };
		add(ledger, "Laptop", { ...noLife, location: "Room 1" });
		add(ledger, "Switch", { ...noLife, type: "Network" });
		add(ledger, "No date", { ...noLife, purchaseDate: null });
	});
	await app.menu("Book value");
	await app.tap("3 devices left out");
	await expect(app.text("EQ-000001 · Room 1")).toBeVisible();
	await expect(app.text("PC 4 years · Network 10 years")).toBeVisible();
	await app.tap("Give 2 devices the default life");
	await expect(app.row("Laptop")).toHaveCount(0);
	await app.tap("Back");
	await expect(app.text("$1,560")).toBeVisible();
	await app.tap("Undo");
	await expect(app.button("3 devices left out")).toBeVisible();
});

test("a selection's discard date moves its devices out of the past", async ({
	app,
}) => {
	await app.open([], (ledger) => {
		add(ledger, "Old-1", { ...OLD_PC, status: "Discarded" });
		add(ledger, "Old-2", { ...OLD_PC, status: "Discarded" });
		add(ledger, "Kept", OLD_PC);
	});
	await app.row("Old-1").click({ delay: 800 });
	await app.tap("Select all");
	await app.tap("More");
	await app.tap("Change a field");
	await app.tap("Discard date");
	await app.tap("Previous year");
	await app.tap("15 Jan 2026");
	await app.tap("Change the other 2");
	await expect(
		app.text(
			"2 devices: discard date is now 15 Jan 2026 · 1 could not take it",
		),
	).toBeVisible();
	await app.page.reload();
	await app.menu("Book value");
	await app.radio("Year").click();
	await expect(app.button("Disposals, 2 devices, $1,800")).toBeVisible();
});

test("a discard date comes by import, and is corrected on Detail and in the form", async ({
	app,
}) => {
	await app.open();
	await app.tap("Import");
	await app.pickFile("Choose a file", {
		name: "old.csv",
		mimeType: "text/csv",
		buffer: Buffer.from(
			"Name,Status,Purchase date,Price,Useful life,Disposal Date\nOld PC,Disposed,2025-01-10,1200,4,2026-06-30\n",
		),
	});
	for (const step of ["Preview", "Confirm", "Done", "Book value"])
		await app.tap(step);
	await app.radio("Year").click();
	await app.tap("Disposals, 1 device, $775");
	await app.tap("Old PC");
	await app.tap("Discard date, 30 Jun 2026");
	await app.tap("Previous month");
	await app.tap("4 May 2026");
	await expect(app.text("Written off on 4 May 2026")).toBeVisible();
	await app.tap("Edit");
	await app.tap("Discard date, 4 May 2026");
	await app.tap("Previous month");
	await app.tap("7 Apr 2026");
	await app.tap("Save");
	await expect(app.text("Written off on 7 Apr 2026")).toBeVisible();
	await app.tap("Back");
	await app.tap("Back");
	await expect(app.button("Disposals, 1 device, $825")).toBeVisible();
});

test("after a left-out device's date is picked, the form stays on the purchase fields", async ({
	app,
}) => {
	await app.open([], (ledger) => add(ledger, "Bare"));
	await app.tap("Book value");
	await app.tap("1 device left out");
	await app.tap("Bare");
	await app.tap("4 Jan 2027");
	await expect(app.button("Purchase date, 4 Jan 2027")).toBeInViewport();
	await app.page.waitForTimeout(1000);
	await expect(app.field("Purchase price")).toBeInViewport();
});

test("the replacement budget exports its list", async ({ app }) => {
	await app.open([], (ledger) => {
		add(ledger, "Overdue", { ...OLD_PC, usefulLifeYears: 1 });
		add(ledger, "Due", {
			...OLD_PC,
			usefulLifeYears: 3,
			purchasePrice: 50_000,
		});
		add(ledger, "Gift", { ...OLD_PC, usefulLifeYears: 3, purchasePrice: null });
	});
	await app.menu("Book value");
	await expect(app.button("Past their life, 1 device, $1,200")).toBeVisible();
	await expect(app.button("1 device due, with no price")).toBeVisible();
	const rows = await rowsOf(await app.download("Export the budget"), "Devices");
	expect(rows.map((row) => [row.Name, row["Purchase price"]])).toEqual([
		["Overdue", 1200],
		["Due", 500],
		["Gift", null],
	]);
});
