import { type Guide, LONG_NAME } from "@/tests/tour/guide";

export async function listLeg(guide: Guide) {
	const { app, look, dialog } = guide;
	await look("List");
	await dialog("Sort");
	await dialog("More", "Close");
	await app.search().fill("drawer warranty");
	await app.text("No matches").waitFor();
	await look("Near matches offered");
	await app.button(/with all of these words$/).click();
	await look("Near matches");
	await app.search().fill("nothing");
	await app.text("No matches").waitFor();
	await look("No matches");
	await app.tap("Clear");

	await app.tap("Filter");
	await look("Filter");
	await app.tap("In Operation");
	await app.tap("Filter");
	await app.tap("Location");
	await look("Filter by location");
	await app.tap(`1 ${LONG_NAME}`);
	await look("Filtered");
	await app.tap("Filter");
	await app.tap("Other fields");
	await look("Filter by another field");
	await app.tap("Cancel");
	await app.tap("Filter");
	await app.tap("Warranty");
	await look("Filter by warranty");
	await app.tap("Cancel");
	await app.tap("Clear");

	await selection(guide);
	await scanSeveral(guide);

	await app.open([]);
	await look("Empty list");
}

async function selection({ app, look, dialog }: Guide) {
	await app.menu("Select");
	await app.row(LONG_NAME).click();
	await look("One selected");
	await app.tap("Select all");
	await app.radio(/^PC /).click();
	await look("Some hidden");
	await dialog("User");
	await dialog("Location");
	await dialog("More", "Close");
	await app.tap("More");
	await app.tap("Change a field");
	await look("Change a field");
	await app.tap("OS");
	await look("OS of a selection");
	await app.tap("Cancel");
	await app.tap("Discard date");
	await app.button(/^15 /).click();
	await look("Refused by some");
	await app.tap("Cancel");
	await app.tap("Status");
	await look("Status of a selection");
	await app.radio("Under Maintenance").click();
	await look("Changed");
	await app.tap("Undo");
	await app.tap("End selection");
	await app.page.reload();
}

async function scanSeveral({ app, page, look, dialog, card, devices }: Guide) {
	await app.tap("Scan");
	await page.getByRole("switch", { name: "Scan several" }).click();
	await look("Scan several");
	await card(devices[2].qrId, "1 scanned");
	await card(devices[0].qrId, "2 scanned");
	await app.showCodes();
	await dialog("Show list", "Close");
	await dialog("Scan options", "Close");
	await card("EQ-999999", "Unknown code, skipped");
	await app.showCodes();
	await dialog("Back", "Keep scanning");
	await app.tap("Status");
	await app.radio("Under Maintenance").click();
	await card(devices[1].qrId, "New selection");
	await app.showCodes();
	await app.tap("Add to the last 2");
	await look("Added to the last");
}
