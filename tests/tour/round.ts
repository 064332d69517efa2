import { type Guide, LONG_NAME } from "@/tests/tour/guide";

export async function roundLeg({
	app,
	look,
	dialog,
	confirm,
	card,
	reach,
	devices,
}: Guide) {
	await app.tab("Inventory").click();
	await look("New round");
	await app.fill({ "Round name": LONG_NAME });
	await app.tap("Start round");
	await look("Round");
	await reach(app.button(/by hand$/));
	await look("By hand dialog");
	await confirm("Cancel");
	await app.tap("Past rounds");
	await look("Past rounds");
	await app.tap("Back");
	await app.tap("Scan");
	await app.tap("Set where you are");
	await look("Place dialog");
	await app.button(/^Room/).first().click();
	await card(devices[0].qrId, "Checked, but recorded elsewhere");
	await card(devices[1].qrId, "Discarded, not counted");
	await card("STICKER-8", "Unknown code");
	await app.showCodes();
	await app.tap("Back");
	await dialog("Finish round", "Finish round");
	await reach(app.button(/^Found elsewhere/));
	await look("Round results");
	await dialog("Delete round");
	await app.tap("Back");
	await app.tab("List").click();
}
