import { type Guide, LONG_NAME } from "@/tests/tour/guide";

export async function notesLeg({ app, look, dialog, confirm }: Guide) {
	await app.row(LONG_NAME).click();
	// The last section to be mounted.
	await app.button("Delete").waitFor();
	await app.radio("Under Maintenance").click();
	await app.tap("Add note");
	await confirm("Save");
	await look("Empty note");
	await app.fill({ "What happened": `${LONG_NAME}\n${LONG_NAME}` });
	await confirm("Save");
	await look("Note under the status");
	await dialog(/^Since /);
	await app.tap("Due back");
	await app.tap("Previous month");
	await app.button(/^15 /).click();
	await look("Overdue");
	await app.tap("Show all history");
	await look("History with a note");
	await app.tap("Back");
	await app.tap("Back");
	await app.page.reload();
	await app.menu("Settings");
	await dialog("Company and terms");
}
