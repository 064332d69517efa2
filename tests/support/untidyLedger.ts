import type { BrowserApp } from "@/tests/support/browserApp";

/** Imports all 429 rows, from the empty list to "Import finished". Gives the taps that follow picking the file. */
export async function importUntidyLedger(app: BrowserApp): Promise<number> {
	await app.tap("Import");
	await app.pickFile("Choose a file", "tests/fixtures/untidy-ledger.csv");
	const taps = [
		app.radio("Use £ for the ledger"),
		app.tab(/^Unknown words/),
		app.button(/^Lost,/),
		app.radio("Discarded"),
		app.button("Preview"),
		app.page.getByRole("checkbox", { name: /^Import 1 row with a bad cell/ }),
		app.button("Confirm"),
	];
	for (const control of taps) await control.click();
	await app.heading("Import finished").waitFor();
	return taps.length;
}
