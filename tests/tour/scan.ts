import { type Guide, LONG_NAME } from "@/tests/tour/guide";

export async function scanLeg({
	app,
	page,
	look,
	dialog,
	confirm,
	card,
}: Guide) {
	await app.tap("Scan");
	await look("Scanner");
	await dialog("Type the ID");
	await card("STICKER-7", "Unknown code");
	await app.tap("Use for an existing device");
	await app.dialog().getByRole("searchbox").fill("very");
	await look("Device picker");
	await app.row(LONG_NAME).click();
	await look("Replace label dialog");
	await confirm("Cancel");
	await app.showCodes();
	await app.tap("Back");

	await page.addInitScript("window.cameraError = 'NotAllowedError'");
	await page.reload();
	await app.tap("Scan");
	await app.button("Open settings").waitFor();
	await look("Camera denied");
}
