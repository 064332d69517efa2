import { execFileSync } from "node:child_process";
import { expect, test } from "@/tests/support/browserTest";
import { seededDevices } from "@/tests/support/seededDevices";

test("Save brings the error of the focused field clear of the footer", async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 360, height: 480 });
	await app.open();
	await app.tap("Add");
	await app.fill({ Name: "A", "MAC address": "12:34" });
	await app
		.field("MAC address")
		.evaluate((input) => input.scrollIntoView({ block: "end" }));
	await app.button("Save").dispatchEvent("click");
	await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
});

test("a transparent picture is stored on white", async ({ app }) => {
	const [device] = seededDevices(1);
	await app.open([device]);
	await app.row(device.name).click();
	await app.tap("Add photo");
	const buffer = execFileSync("convert", [
		"-size",
		"40x40",
		"xc:none",
		"png32:-",
	]);
	await app.pickFile("Choose a picture", {
		name: "clear.png",
		mimeType: "image/png",
		buffer,
	});
	const red = await app
		.button("Photo 1")
		.locator("img")
		.evaluate(async (image: HTMLImageElement) => {
			await image.decode();
			const pen = new OffscreenCanvas(1, 1).getContext("2d");
			pen.drawImage(image, 0, 0);
			return pen.getImageData(0, 0, 1, 1).data[0];
		});
	expect(red).toBeGreaterThan(250);
});
