import { type Guide, LONG_NAME } from "@/tests/tour/guide";

// Messages wait for the tour, however slow the machine.
const MESSAGES_STAY = `{
	const later = setTimeout;
	window.setTimeout = (run, ms, ...rest) => (ms >= 5000 ? 0 : later(run, ms, ...rest));
}`;

/** Carries the longest message through the screens that it can reach. */
export async function undoLeg({
	app,
	page,
	look,
	card,
	confirm,
	devices,
}: Guide) {
	const lookWithMessage = async (place: string) => {
		await page.getByTestId("message").waitFor();
		await look(`${place} with a message`);
	};
	await page.evaluate(MESSAGES_STAY);
	await app.menu("Recent changes");
	await look("No recent changes");
	await app.tap("Back");

	await app.row(LONG_NAME).click();
	await app.radio("Under Maintenance").click();
	await lookWithMessage("Detail");
	await app.button("Delete").scrollIntoViewIfNeeded();
	await lookWithMessage("End of Detail");
	await app.tap("Edit");
	await lookWithMessage("Form");
	await app.tap("Back");
	await app.tap("Back");
	await lookWithMessage("List");
	for (const screen of ["Import / Export", "Print labels", "Settings"]) {
		await app.menu(screen);
		await lookWithMessage(screen);
		await app.tap("Back");
	}

	await app.tap("Scan");
	await card("STICKER-7", "Unknown code");
	await app.tap("Use for an existing device");
	await app.dialog().getByRole("searchbox").fill(devices[2].qrId);
	await app.row(devices[2].name).click();
	await confirm("Replace label");
	await lookWithMessage("New label");
	await app.showCodes();
	await app.tap("Back");

	await app.tab("Inventory").click();
	await app.tap("Start round");
	await lookWithMessage("Round");
	await app.tap("Scan");
	await lookWithMessage("Round scanner");
	await app.tap("Back");
	await app.tab("List").click();

	await app.menu("Recent changes");
	await app.button(/^Undo, Started/).click();
	await lookWithMessage("Recent changes");
}
