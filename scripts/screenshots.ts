// Photographs the web build for the README, on the sample ledger.
import { inBrowser } from "@/bench/browser";

void inBrowser(async (newApp) => {
	const app = await newApp();
	const { page } = app;
	async function photograph(name: string): Promise<void> {
		await app.button("Undo").waitFor({ state: "hidden" });
		await page.waitForTimeout(500);
		await page.screenshot({ path: `docs/screenshots/${name}.png` });
	}

	await page.clock.setSystemTime("2027-01-06T10:00:00Z");
	await app.open();
	await app.tap("Import");
	await app.pickFile("Choose a file", "docs/sample-ledger.csv");
	for (const step of ["Preview", "Confirm", "Done"]) await app.tap(step);
	await app.tap("Sort");
	await app.radio("Location").click();
	await photograph("list");

	await app.search().fill("Spare-01");
	await app.row("Spare-01").click();
	await photograph("detail");
	await app.tap("Back");
	await app.menu("Book value");
	await app.radio("Year").click();
	await photograph("book-value");
	await app.tap("Back");

	await app.tab("Inventory").click();
	await app.fill({ "Round name": "Winter round" });
	await app.tap("Start round");
	await app.tap("Scan");
	for (let checked = 1; checked < 10; checked++) {
		await app.showCodes(`EQ-0000${11 + checked}`);
		await app.text(`${checked} / 26`).waitFor();
	}
	await app.showCodes("EQ-000001");
	await app.text("10 / 26").waitFor();
	await page.screenshot({ path: "docs/screenshots/round.png" });
});
