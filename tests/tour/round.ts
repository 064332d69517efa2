import { type Guide, LONG_NAME } from "@/tests/tour/guide";

export async function roundLeg({
	app,
	page,
	look,
	dialog,
	confirm,
	card,
	reach,
	devices,
}: Guide) {
	await app.tab("Inventory").click();
	await look("New round");
	await dialog("Locations");
	await app.tap("Kinds");
	await page.getByRole("checkbox", { name: /^PC/ }).click();
	await look("Kinds dialog");
	await confirm("Done");
	await app.fill({ "Round name": LONG_NAME });
	await app.tap("Start round");
	await look("Round");
	await app.tap("Search the round");
	await look("Round search");
	await app.tap("Close search");
	await app.tap("Past rounds");
	await look("Past rounds");
	await app.tap("Back");
	await reach(app.button(/by hand$/));
	await look("By hand dialog");
	await confirm("Cancel");
	await app.tap("Scan");
	await app.tap("Set where you are");
	await look("Place dialog");
	await app
		.button(/^Room.* left$/)
		.first()
		.click();
	await card(devices[0].qrId, "Checked, but recorded elsewhere");
	await dialog(/left in this room$/, "Close");
	await app.tap(/^In Room/);
	await app
		.button(/^Room.* left$/)
		.nth(1)
		.click();
	await look("Card from the last room");
	await card(devices[1].qrId, "Discarded, not counted");
	const outsider = devices
		.slice(2)
		.find(({ type, status }) => type !== "PC" && status !== "Discarded");
	await card(outsider.qrId, "Also seen, not in this round");
	await card("STICKER-8", "Unknown code");
	await app.showCodes();
	await app.tap("Back");
	await dialog("Finish round", "Finish round");
	await look("Round results");
	await reach(app.button("Not found"));
	await reach(app.button("Move all"));
	await look("Round results, moved");
	await dialog("Delete round");
	await app.tap("Back");
	await app.tab("List").click();
}
