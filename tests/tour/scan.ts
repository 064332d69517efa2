import { showBox } from "@/tests/support/barcodes";
import { type Guide, LONG_NAME } from "@/tests/tour/guide";

export async function scanLeg({
	app,
	page,
	look,
	dialog,
	confirm,
	card,
	devices,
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

	await app.showCodes(...devices.slice(0, 3).map(({ qrId }) => qrId));
	await app.text("Which of 3 devices?").waitFor();
	await look("Several labels");
	await app.row(LONG_NAME).click();
	await app.showCodes(devices[0].qrId);
	await app.tap("Back");
	await app.text("Still in view").waitFor();
	await look("Label still in view");

	await app.showCodes();
	await page.getByRole("switch", { name: "Barcodes" }).click();
	await showBox(app, "SPF3K9Z2A");
	await app.tap("Register with this serial");
	await look("Prefix dialog");
	await app.showCodes();
	await app.tap("Cancel");
	await showBox(app, "CNK8181G2C");
	await app.text("CNK8181G2C").waitFor();
	await app.button("Register with this serial").waitFor();
	await look("Unknown barcode");
	await app.tap("Use for an existing device");
	await app.row(LONG_NAME).click();
	await look("Serial or ID dialog");
	await app.tap("As its serial");
	await look("Serial saved");
	await app.showCodes();
	await app.tap("Undo");
	await app.tap("Back");

	await page.addInitScript("window.cameraError = 'NotAllowedError'");
	await page.reload();
	await app.tap("Scan");
	await app.button("Open settings").waitFor();
	await look("Camera denied");
}
