import { type Guide, LONG_NAME } from "@/tests/tour/guide";

export async function deviceLeg({ app, look, dialog }: Guide) {
	await app.row(LONG_NAME).click();
	await look("Detail");
	await app.radio("Under Maintenance").click();
	await look("Undo");
	await app.tap("Undo");
	await app.tap("Year by year");
	await look("Schedule");
	await dialog("Delete");
	await app.tap("Edit");
	await look("Form");
	await app.tap("More fields");
	await app.fill({ "MAC address": "12:34", User: "e" });
	await app.tap("Save");
	await look("Form with an error");
	await dialog("Purchase date");
	await dialog("Back", "Discard");
	await app.tap("Back");
}
