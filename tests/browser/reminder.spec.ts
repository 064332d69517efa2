import { finishRound, startRound } from "@/services/ledger/rounds";
import type { BrowserApp } from "@/tests/support/browserApp";
import { expect, test } from "@/tests/support/browserTest";
import { add } from "@/tests/support/ledgers";

/** The seeded ledger is made on 6 January 2027, at nine. */
const dayOf = (days: number) => new Date(Date.UTC(2027, 0, 6 + days, 12));

async function returnOn(app: BrowserApp, days: number) {
	await app.page.clock.setSystemTime(dayOf(days));
	await app.page.reload();
	await app.row("Sales-01").waitFor();
}

test("the reminder follows the clock, the changes and the answers", async ({
	app,
	page,
}) => {
	const reminder = app.text(/^No backup/);
	await page.clock.setSystemTime(dayOf(0));
	await app.open([], (ledger) => add(ledger, "Sales-01"));
	await app.row("Sales-01").waitFor();
	await expect(reminder).toBeHidden();

	await returnOn(app, 1);
	await expect(reminder).toHaveText("No backup yet");
	await app.download("Back up");
	await app.tap("No");
	await expect(reminder).toBeVisible();
	await app.download("Back up");
	await app.tap("Yes");
	await expect(reminder).toBeHidden();

	await returnOn(app, 31);
	await expect(reminder).toBeHidden();
	await app.row("Sales-01").click();
	await app.radio("Under Maintenance").click();
	await app.tap("Back");
	await expect(reminder).toHaveText(/^No backup for (29|30) days$/);

	await app.tap("Remind me in a week");
	await expect(reminder).toBeHidden();
	await returnOn(app, 37);
	await expect(reminder).toBeHidden();
	await returnOn(app, 39);
	await expect(reminder).toBeVisible();
});

test("a round that is damaged says so, is left out of a backup, and can be deleted", async ({
	app,
	page,
}) => {
	await app.open([], (ledger) => {
		add(ledger, "Sales-01");
		startRound(ledger, "Autumn");
		finishRound(ledger);
	});
	await page.evaluate(() => {
		const key = Object.keys(localStorage).find((it) =>
			it.includes("roundResults/"),
		);
		localStorage.setItem(key, "[[");
	});
	await page.reload();
	await app.menu("Settings");
	await app.download("Save to folder");
	await expect(
		app.text(/without the results of 1 damaged round$/),
	).toBeVisible();
	await app.tap("Back");
	await app.tab("Inventory").click();
	await app.tap(/^Autumn/);
	await expect(app.text("These results are damaged")).toBeVisible();
	await app.tap("Delete round");
	await app.tap("Delete");
	await expect(app.text("Deleted Autumn")).toBeVisible();
});
