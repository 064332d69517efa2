import { byScan, checkDevice } from "@/services/ledger/checks";
import { finishRound, startRound } from "@/services/ledger/rounds";
import { expect, test } from "@/tests/support/browserTest";
import { add } from "@/tests/support/ledgers";

const FULL = {
	manufacturer: "Lenovo",
	model: "ThinkPad T14",
	serial: "PF3ABCD1",
	ip: "10.0.0.5",
	user: "Kim",
	location: "Office 2",
	purchaseDate: "2026-01-15",
	purchasePrice: 120_000,
	usefulLifeYears: 4,
};

test("scan a label, change its user in two taps, reload, and read the former user and the date", async ({
	app,
	page,
}) => {
	await page.clock.setFixedTime(new Date(2027, 1, 3, 14, 5));
	await app.open([], (ledger) => {
		add(ledger, "Sales-01", FULL);
		add(ledger, "Sales-02", { user: "Lee" });
	});
	await app.tap("Scan");
	await app.showCodes("EQ-000001");
	await app.tap("User");
	await app.tap("Lee");
	await expect(app.button("User, Lee")).toBeVisible();

	await page.reload();
	await app.row("Sales-01").click();
	await expect(app.text("Kim, until 3 Feb 2027")).toBeVisible();
	await app.tap("Show all history");
	await expect(app.text("User: Kim → Lee")).toBeVisible();
	await expect(app.text("3 Feb 2027, 14:05 · Edit")).toBeVisible();
});

test("between a phone's bars, a missing device shows all that matters without a scroll", async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
	await app.open([], (ledger) => {
		add(ledger, "Sales-01", FULL);
		const found = add(ledger, "Sales-02");
		startRound(ledger, "Annual 2027");
		checkDevice(ledger, found.id, byScan(null));
		finishRound(ledger);
	});
	await app.row("Sales-01").click();
	for (const part of [
		app.heading("Sales-01"),
		app.text("EQ-000001"),
		app.text("Lenovo ThinkPad T14"),
		app.text(/^In Operation since/),
		app.button("Not found in Annual 2027"),
		app.button("User, Kim"),
		app.button("Location, Office 2"),
		app.button(/^Book value, \$\d/),
	])
		await expect(part).toBeInViewport({ ratio: 1 });
});

test("a long press copies a fact, and does not edit it", async ({
	app,
	page,
	context,
}) => {
	await context.grantPermissions(["clipboard-read", "clipboard-write"]);
	await app.open([], (ledger) => add(ledger, "Sales-01", FULL));
	await app.row("Sales-01").click();
	await app.button("IP address").click({ delay: 700 });
	await app.tap("Copy");
	await expect(app.text("Copied")).toBeVisible();
	await expect(app.dialog()).toBeHidden();
	expect(await page.evaluate("navigator.clipboard.readText()")).toBe(
		"10.0.0.5",
	);
});

test("after a date is picked, the form stays on the purchase fields", async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 360, height: 640 });
	await app.open([], (ledger) => add(ledger, "Sales-01"));
	await app.row("Sales-01").click();
	await app.tap("Enter price, date and life");
	await app.tap(/^15 \w+ 20\d\d$/);
	await expect(app.field("Purchase price")).toBeFocused();
	await expect(app.button(/^Purchase date, 15/)).toBeInViewport({ ratio: 1 });
	await expect(app.field("Purchase price")).toBeInViewport({ ratio: 1 });
});
