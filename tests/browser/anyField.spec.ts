import type { Locator } from "@playwright/test";
import type { BrowserApp } from "@/tests/support/browserApp";
import { expect, test } from "@/tests/support/browserTest";
import { contentsOf } from "@/tests/support/ledgers";
import { importUntidyLedger } from "@/tests/support/untidyLedger";

test.beforeEach(async ({ app, page }) => {
	await page.clock.setSystemTime("2027-01-06T09:00:00Z");
	await app.open();
	await importUntidyLedger(app);
	await app.tap("Done");
	await app.heading("Equipment").waitFor();
});

/** The whole way to an answer, so that its length is the count of taps. */
async function tapThrough(app: BrowserApp, ...names: string[]) {
	for (const name of names) await app.tap(name);
}

const expectListed = (app: BrowserApp, count: number) =>
	expect(app.radio(`All ${count}`)).toBeVisible();

const rowWith = (app: BrowserApp, text: RegExp): Locator =>
	app.row(text).first();

test("three taps list the warranties that end within 90 days, each with its day", async ({
	app,
}) => {
	await tapThrough(app, "Filter", "Warranty", "Ends within 90 days");
	await expectListed(app, 22);
	await expect(
		rowWith(app, /Warranty ends: \d+ (Jan|Feb|Mar|Apr) 2027/),
	).toBeVisible();
});

test("four taps list Sales's devices, and a search finds the laptops", async ({
	app,
}) => {
	await tapThrough(app, "Filter", "Other fields", "Dept", "Sales");
	await expectListed(app, 53);
	await expect(rowWith(app, /, Dept: Sales/)).toBeVisible();
	await app.tap("Clear");
	await app.search().fill("laptop");
	await expectListed(app, 157);
});

test("the 30 Windows 10 PCs become Windows 11 in one act, and are undone", async ({
	app,
}) => {
	const before = await app.storedLedger();
	await tapThrough(app, "Filter", "Other fields", "OS", "Windows 10");
	await rowWith(app, /, OS: Windows 10/).click({ delay: 800 });
	await tapThrough(app, "Select all", "More", "Change a field", "OS");
	await app.fill({ OS: "Windows 11" });
	await app.tap("Save");
	await expect(app.text("30 devices: OS is now Windows 11")).toBeVisible();
	await expect(app.heading("None left")).toBeVisible();
	const systems = (await app.storedLedger()).store
		.list("devices")
		.map(({ os }) => os);
	expect(systems).not.toContain("Windows 10");
	expect(systems.filter((os) => os === "Windows 11")).toHaveLength(187);

	await app.tap("Undo");
	await expectListed(app, 30);
	expect(contentsOf(await app.storedLedger())).toEqual(contentsOf(before));
});
