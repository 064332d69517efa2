import { format } from "date-fns/format";
import { subMonths } from "date-fns/subMonths";
import { browserApp } from "@/tests/support/browserApp";
import { expect, test } from "@/tests/support/browserTest";
import { PHONE } from "@/tests/support/chromium";
import { contentsOf } from "@/tests/support/ledgers";
import { seededDevices } from "@/tests/support/seededDevices";
import { guideFor } from "@/tests/tour/guide";
import { LEGS } from "@/tests/tour/legs";

const GAPS_MS = [80, 200, 350];
const STEPPER = /Previous|Next|Start (earlier|later)/;

/** Own values start with their fields' random codes, and follow their order. */
const withoutCodes = (key, value) =>
	key === "own" ? value?.split("\n").slice(1).sort() : value;

/** The ledger without what differs from run to run. */
async function ledgerOf(app) {
	const tables = await app.storedLedger().then(contentsOf, () => ({}));
	return Object.values<unknown[]>(tables).map((rows) =>
		rows
			.map((row) =>
				JSON.stringify(row, withoutCodes).replace(
					/[\da-f]{8}-[\da-f-]{27}|own-[\da-f]+|\d{4}-\d\d-\d\dT[\d:.]+Z/g,
					"",
				),
			)
			.sort(),
	);
}

const screenOf = ({ page }) =>
	page
		.getByRole("heading")
		.or(
			page.locator(
				"[aria-checked=true], [aria-selected=true], [aria-expanded=true]",
			),
		)
		.filter({ visible: true })
		.allInnerTexts();

for (const [feature, leg] of LEGS)
	test(`${feature}: with every tap doubled, each screen and the ledger are as after single taps`, async ({
		app,
		page,
	}) => {
		test.setTimeout(240_000);
		const seen = [];
		await leg(
			await guideFor(app, async (place) => {
				await page.waitForTimeout(300);
				seen.push({
					place,
					screen: await screenOf(app),
					ledger: await ledgerOf(app),
				});
			}),
		);

		const second = browserApp(
			await (
				await page
					.context()
					.browser()
					.newContext({ ...PHONE, baseURL: page.url() })
			).newPage(),
		);
		const locators = Object.getPrototypeOf(page.locator("body"));
		const { click } = locators;
		let taps = 0;
		locators.click = async function (...options) {
			await click.apply(this, options);
			if (STEPPER.test(String(this))) return;
			const gap = GAPS_MS[taps++ % GAPS_MS.length];
			await second.page.waitForTimeout(gap);
			await second.tapAgain(gap);
		};
		try {
			await leg(
				await guideFor(second, async (place) => {
					const look = async () => ({
						place,
						screen: await screenOf(second),
						ledger: await ledgerOf(second),
					});
					await expect.poll(look).toEqual(seen.shift());
				}),
			);
		} finally {
			locators.click = click;
			await second.page.context().close();
		}
		expect(taps).toBeGreaterThan(1);
	});

test("a double tap on a day, a backdrop or Delete all data does no more than one", async ({
	app,
	page,
}) => {
	await app.open(seededDevices(3));
	await app.menu("Settings");
	await app.tap("Delete all data");
	const confirm = await app.button("Delete everything").boundingBox();
	await app.tap("Cancel");
	await app.button("Delete all data").click({ position: { x: 250, y: 10 } });
	await app.heading("Delete all data?").waitFor();
	await app.tapAgain(200);
	expect(await page.evaluate(() => (window as any).lastTap.x)).toBeGreaterThan(
		confirm.x,
	);
	await expect(app.heading("Delete all data?")).toBeVisible();

	// The backdrop lies over Back.
	await page.touchscreen.tap(36, 32);
	await expect(app.dialog()).toHaveCount(0);
	await app.tapAgain(200);
	await expect(app.heading("Settings")).toBeVisible();
	await app.tap("Back");

	await app.tap("Add");
	await app.tap("Purchase date");
	await app.tap("Previous month");
	await app.tapAgain(80);
	await app.tapAgain(80);
	const month = subMonths(new Date(), 3);
	await app.tap(format(month, "'10' MMM yyyy"));
	await app.tapAgain(200);
	await expect(app.dialog()).toHaveCount(0);
	await expect(
		app.button(`Purchase date, ${format(month, "'10' MMM yyyy")}`),
	).toBeVisible();
	expect((await app.storedLedger()).store.count("devices")).toBe(3);
});

test("quick taps on different places all count, and so does a key", async ({
	app,
	page,
}) => {
	await app.open(seededDevices(1));
	await app.row(seededDevices(1)[0].name).click();
	await app.radio("Under Maintenance").click();
	await app.tapAgain(80, 110);
	await expect(app.radio("Discarded")).toBeChecked();
	await app.radio("In Operation").focus();
	await page.keyboard.press("Enter");
	await expect(app.radio("In Operation")).toBeChecked();
});

test("the second half of a double tap does not put the cursor in a text field, but a tap elsewhere does", async ({
	app,
	page,
}) => {
	await page.clock.install();
	await app.open(seededDevices(3));
	await app.tap("Sort");
	const { x, y } = await page.locator("input").boundingBox();
	const cursors = page.locator("input:focus");
	await page.clock.pauseAt(Date.now() + 60_000);
	// The backdrop lies over the search field.
	await page.touchscreen.tap(x + 20, y + 20);
	await expect(app.dialog()).toHaveCount(0);
	await app.tapAgain(200);
	await expect(cursors).toHaveCount(0);
	await app.tapAgain(50, 60);
	await expect(cursors).toHaveCount(1);
});
