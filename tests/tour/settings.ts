import { type Guide, LONG_NAME } from "@/tests/tour/guide";

const FIELD = "A field with the longest name ".padEnd(40, "W");

async function ownFieldsLeg({ app, look, dialog, confirm }: Guide) {
	await app.menu("Settings");
	await app.tap("Add a field");
	await app.fill({ "Field name": FIELD });
	await look("New field");
	await confirm("Save");
	await app.tap("Back");
	await app.row(LONG_NAME).click();
	await app.tap("Fill or add a field");
	await look("Which field");
	await confirm(FIELD);
	await app.fill({ [FIELD]: LONG_NAME });
	await confirm("Save");
	await app.button("Add a field").scrollIntoViewIfNeeded();
	await look("Own fields");
	await app.tap("Back");
	await app.menu("Settings");
	await app.tap(FIELD);
	await look("Field panel");
	await dialog("Rename");
	await app.tap(FIELD);
	await dialog("Remove");
	await app.tap("Back");
}

export async function settingsLeg(guide: Guide) {
	const { app, look, dialog } = guide;
	await ownFieldsLeg(guide);
	await app.menu("Settings");
	await look("Settings");
	for (const setting of [
		/^Currency symbol/,
		/^Decimals/,
		/^QR ID prefix/,
		/^PC,/,
		"Delete all data",
	])
		await dialog(setting);
}
