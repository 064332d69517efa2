import { expect, test } from "@/tests/support/browserTest";
import { add } from "@/tests/support/ledgers";
import { accessFaults } from "@/tests/support/pageFaults";
import { rowsOf } from "@/tests/support/readSheet";

const LAPTOP = {
	purchasePrice: 12_000_000,
	usefulLifeYears: 4,
	purchaseDate: "2026-01-06",
};

test.beforeEach(({ page }) => page.clock.setSystemTime("2027-01-06T09:00:00Z"));

test("check 6: 120,000 over 4 years, bought 12 months ago", async ({ app }) => {
	await app.open();
	await app.tap("Add");
	await app.fill({ Name: "Sales-01", "Purchase price": "120,000" });
	await expect(app.field("Useful life")).toHaveValue("4");
	await app.tap("Purchase date");
	await app.tap("Previous year");
	await app.tap("6 Jan 2026");
	await expect(app.text("$90,000"), "the form's own preview").toBeVisible();
	await app.tap("Save");
	await expect(app.heading("Sales-01")).toBeVisible();
	for (const text of [
		"$2,500",
		"$30,000",
		"$90,000",
		"12 months, through Dec 2026",
		"Reaches $0.01",
	]) {
		await expect(app.text(text).first()).toBeVisible();
	}
	await app.tap("Year by year");
	await expect(
		app.text(
			/^2029Opening\s\$30,000.00− Expense\s\$29,999.99= Closing\s\$0.01$/,
		),
	).toBeVisible();
});

test("a missing figure leads to its field, and a bad one is refused beside it", async ({
	app,
	page,
}) => {
	await app.open([], (ledger) =>
		add(ledger, "Sales-01", { ...LAPTOP, purchasePrice: null }),
	);
	await app.row("Sales-01").click();
	await app.tap("Enter price, date and life");
	await expect(app.field("Purchase price")).toBeFocused();
	await app.fill({ "Purchase price": "-5", "Useful life": "51" });
	await app.tap("Save");
	await expect(page.getByRole("alert")).toHaveText([
		"Enter 0 or more.",
		"Enter whole years from 1 to 50.",
	]);
	await app.fill({ "Purchase price": "0", "Useful life": "4" });
	await app.tap("Save");
	await expect(app.text("Fully depreciated")).toBeVisible();
});

test("Detail catches up with a new month when the app comes back", async ({
	app,
	page,
}) => {
	await app.open([], (ledger) => add(ledger, "Sales-01", LAPTOP));
	await app.row("Sales-01").click();
	await expect(app.text("$90,000")).toHaveCount(2);
	await page.clock.setSystemTime("2027-02-01T07:00:00Z");
	await page.evaluate(() =>
		document.dispatchEvent(new Event("visibilitychange")),
	);
	await expect(app.text("$87,500")).toHaveCount(2);
});

test("the ledger's value at a month end shows its gaps, and exports the same figures", async ({
	app,
}) => {
	await app.open([], (ledger) => {
		add(ledger, "Laptop", LAPTOP);
		add(ledger, "Switch", {
			...LAPTOP,
			type: "Network",
			purchaseDate: "2026-02-10",
			usefulLifeYears: 1,
		});
		add(ledger, "Later", { ...LAPTOP, purchaseDate: "2026-04-01" });
		add(ledger, "No price", { ...LAPTOP, purchasePrice: null });
	});
	await app.menu("Book value");
	await expect(app.text("$197,500.00")).toBeVisible();
	await app.radio("Month end").click();
	await app.tap("Previous year");
	for (let month = 0; month < 3; month++) await app.tap("Next month");
	await expect(app.text("Book value on 31 Mar 2026")).toBeVisible();
	await expect(app.text("$212,500")).toBeVisible();
	await expect(app.button("Next 12 months, 1 device, $120,000")).toBeVisible();
	await app.radio("Today").click();
	await app.radio("Month end").click();

	const file = await app.download("Export");
	expect(file.name).toBe("Book-value-2026-03-31-through-Mar-2026.xlsx");
	const rows = await rowsOf(file, "Devices");
	expect(
		rows.map((row) => [
			row.Name,
			row["Expense for Mar 2026"],
			row["Book value on 31 Mar 2026, through Mar 2026"],
			row.Note,
		]),
	).toEqual([
		["Laptop", 2500, 112_500, null],
		["No price", null, null, "Left out. No purchase price"],
		["Switch", 10_000, 100_000, null],
	]);

	await app.tap("1 device left out");
	await app.row("No price").click();
	await app.fill({ "Purchase price": "48" });
	await app.tap("Save");
	await app.tap("Back");
	await expect(app.text("$212,545")).toBeVisible();
});

test("a change of decimals shows the totals first, and waits for a yes", async ({
	app,
}) => {
	await app.open([], (ledger) =>
		add(ledger, "Switch", {
			purchasePrice: 100_000,
			usefulLifeYears: 10,
			purchaseDate: "2017-04-01",
		}),
	);
	await app.menu("Settings");
	for (const [answer, decimals] of [
		["Cancel", 2],
		["Change decimals", 0],
	] as const) {
		await app.tap("Decimals");
		await app.radio(/^0 decimals/).click();
		await expect(app.text("$25.39 becomes $64")).toHaveCount(2);
		expect(await accessFaults(app.page)).toEqual([]);
		await app.tap(answer);
		await expect(app.button(`Decimals, ${decimals}`)).toBeVisible();
	}
});

test.describe("in a German region", () => {
	test.use({ locale: "de-DE" });

	test("1.299,5 is read, shown and saved again the German way", async ({
		app,
	}) => {
		await app.open([], (ledger) =>
			add(ledger, "Sales-01", { ...LAPTOP, purchasePrice: null }),
		);
		await app.row("Sales-01").click();
		await app.tap("Enter price, date and life");
		await app.fill({ "Purchase price": "1.299,5" });
		await app.tap("Save");
		await expect(app.text("1.299,50 $")).toBeVisible();
		await app.tap("Edit");
		await expect(app.field("Purchase price")).toHaveValue("1299,50");
		await app.fill({ "Purchase price": "120.000" });
		await app.tap("Save");
		await expect(app.text("90.000 $").first()).toBeVisible();
		const stored = await app.storedLedger();
		expect(stored.store.list("devices")[0].purchasePrice).toBe(12_000_000);
	});
});
