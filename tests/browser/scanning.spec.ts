import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import type { BrowserApp } from "@/tests/support/browserApp";
import { expect, test } from "@/tests/support/browserTest";
import { add } from "@/tests/support/ledgers";

const SAMPLES = "../shared/samples/qr";

const withSales = (ledger) => {
	add(ledger, "Sales-01", { serial: "PF3K9Z" });
	add(ledger, "Sales-02");
};

/** Runs ImageMagick on a picture. */
const altered = (picture: Buffer, steps: string, format = "png"): Buffer =>
	execFileSync("convert", ["-", ...steps.split(" "), `${format}:-`], {
		input: picture,
		maxBuffer: 2 ** 27,
	});

async function openWithoutCamera(app: BrowserApp) {
	await app.page.addInitScript("window.cameraError = 'NotAllowedError'");
	await app.open([], withSales);
}

/** The label of Sales-01 as the app shares it. It leaves the Scanner open. */
async function ownLabel(app: BrowserApp): Promise<Buffer> {
	await openWithoutCamera(app);
	await app.row("Sales-01").click();
	const { bytes } = await app.download("Share/Print QR");
	await app.tap("Back");
	await app.tap("Scan");
	return bytes;
}

const pick = (app: BrowserApp, buffer: Buffer) =>
	app.pickFile("From photo", { name: "a.png", mimeType: "image/png", buffer });

async function expectToOpen(app: BrowserApp, picture: Buffer, why: string) {
	await pick(app, picture);
	await expect(app.heading("Sales-01"), why).toBeVisible({ timeout: 40_000 });
	await app.tap("Back");
}

test("the app's own label reads when shrunk, turned, blurred and partly covered", async ({
	app,
}) => {
	const label = await ownLabel(app);
	const covered = ["-fill", "white", "-draw", "rectangle 380,380 520,520"];
	const torn = execFileSync("convert", ["-", ...covered, "png:-"], {
		input: label,
	});
	const turn = "-background gray -rotate";
	for (const [why, picture] of Object.entries({
		shrunk: altered(label, "-resize 12%"),
		turned: altered(label, `${turn} 33`),
		"upside down": altered(label, `${turn} 180`),
		blurred: altered(label, "-blur 0x7"),
		covered: torn,
		"all at once": altered(torn, `${turn} 200 -resize 30% -blur 0x1.2`),
	}))
		await expectToOpen(app, picture, why);
});

test("a label a twentieth of the width of a 12-megapixel photo reads, also turned and badly lit", async ({
	app,
}) => {
	test.slow();
	const label = await ownLabel(app);
	const photo = (turn: number, at: string, light: string) =>
		altered(
			label,
			`-resize 200x -background none -rotate ${turn} ( -seed 5 -size 400x300 plasma: -scale 4000x3000 ) +swap -geometry ${at} -composite ${light} -quality 85`,
			"jpg",
		);
	for (const [why, picture] of Object.entries({
		upright: photo(0, "+2900+600", "-blur 0x0.5"),
		turned: photo(37, "+1500+1130", "-blur 0x0.8"),
		dim: photo(110, "+300+2500", "-blur 0x0.7 +level 2%,14%"),
		"nearly black": photo(15, "+3500+2000", "-blur 0x0.7 +level 1%,7%"),
		"washed out": photo(250, "+2000+300", "-blur 0x0.7 +level 88%,96%"),
	}))
		await expectToOpen(app, picture, why);
});

test("From photo reads at least 43 of 50 outside photographs, and invents nothing", async ({
	app,
	page,
}) => {
	test.skip(!existsSync(SAMPLES), `${SAMPLES} is absent`);
	test.slow();
	await openWithoutCamera(app);
	await app.tap("Scan");
	// Listens to the decoder, since most of these payloads are no equipment codes.
	await page.waitForFunction("window.BarcodeDetector");
	await page.evaluate(`{
		const { detect } = BarcodeDetector.prototype;
		window.decoded = [];
		BarcodeDetector.prototype.detect = async function (picture) {
			const codes = await detect.call(this, picture);
			decoded.push(...codes.map((code) => code.rawValue));
			return codes;
		};
	}`);
	const tidy = (text: string) => text.replaceAll("\r\n", "\n").trim();
	const { files } = JSON.parse(
		readFileSync(`${SAMPLES}/expected.json`, "utf8"),
	);
	const read = { photo: 0, graphic: 0 };
	for (const [name, { kind, text }] of Object.entries<any>(files)) {
		await app.pickFile("From photo", `${SAMPLES}/${name}`);
		await app.tap("Dismiss");
		const texts = await page.evaluate<string[]>("decoded.splice(0)");
		const wrong = texts.filter((got) => !text || tidy(got) !== tidy(text));
		expect(wrong, name).toEqual([]);
		if (texts.length > 0) read[kind]++;
	}
	console.log("Sample pictures read:", read);
	expect(read.photo).toBeGreaterThanOrEqual(43);
});

test("a picture without a code is told apart from a file that is no picture", async ({
	app,
	page,
}) => {
	await openWithoutCamera(app);
	await app.tap("Scan");
	await pick(app, Buffer.from("not a picture"));
	await expect(page.getByRole("alert")).toContainText("could not be opened");
	await expect(app.text("Not an equipment code")).toBeHidden();
	await pick(
		app,
		execFileSync("convert", ["-size", "1x1", "xc:gray", "png:-"]),
	);
	await expect(app.text("Not an equipment code")).toBeVisible();
	await expect(page.getByRole("alert")).toBeHidden();
});

test("a typed serial opens its device, and a label in view does not interrupt the typing", async ({
	app,
	page,
}) => {
	await app.open([], withSales);
	await app.tap("Scan");
	await app.tap("Type the ID");
	await expect(app.search()).toBeFocused();
	await app.showCodes("EQ-000002");
	await app.readFrames(4);
	await page.keyboard.type("pf3k");
	await expect(app.row("Sales-02")).toBeHidden();
	await app.row("Sales-01").click();
	await expect(app.heading("Sales-01")).toBeVisible();
});

test("a pre-printed sticker replaces a device's label", async ({ app }) => {
	await app.open([], withSales);
	await app.tap("Scan");
	await app.showCodes("ASSET 7731");
	await app.tap("Use for an existing device");
	await app.row("Sales-02").click();
	await expect(app.dialog()).toContainText("EQ-000002, stops working");
	await app.tap("Replace label");
	await expect(app.text("Label replaced")).toBeVisible();
	expect((await app.storedLedger()).index.byQrId("asset 7731")?.name).toBe(
		"Sales-02",
	);
	await app.showCodes("EQ-000002");
	await expect(app.text("Unknown code")).toBeVisible();
});

test("the slider and a pinch zoom, and torch and zoom survive a reload", async ({
	app,
	page,
}) => {
	await app.open([], withSales);
	await app.tap("Scan");
	const slider = page.getByRole("slider", { name: "Zoom" });
	const zoom = async () => Number(await slider.getAttribute("aria-valuenow"));
	await slider.click();
	await expect.poll(zoom).toBe(50);
	await slider.press("ArrowLeft");
	await expect.poll(zoom).toBe(40);

	const devtools = await page.context().newCDPSession(page);
	for (let reach = 30; reach <= 90; reach += 5) {
		await devtools.send("Input.dispatchTouchEvent", {
			type: reach === 30 ? "touchStart" : "touchMove",
			touchPoints: [-1, 1].map((side) => ({ x: 195 + side * reach, y: 350 })),
		});
	}
	await devtools.send("Input.dispatchTouchEvent", {
		type: "touchEnd",
		touchPoints: [],
	});
	await expect.poll(zoom).toBeGreaterThan(60);

	const torch = page.getByRole("switch", { name: "Torch" });
	await torch.click();
	const pinched = await zoom();
	await page.reload();
	await app.tap("Scan");
	await expect(torch).toBeChecked();
	expect(await zoom()).toBe(pinched);
});

test("a camera that fails says so, and can be tried again", async ({
	app,
	page,
}) => {
	await app.open([], withSales);
	await app.tap("Scan");
	await page.waitForFunction("document.querySelector('video')?.srcObject");
	await page.evaluate("window.cameraError = 'NotReadableError'");
	await page.getByRole("switch", { name: "Front camera" }).click();
	await expect(app.heading("The camera did not start")).toBeVisible();
	await page.evaluate("window.cameraError = undefined");
	await app.showCodes("EQ-000001");
	await app.tap("Try again");
	await expect(app.heading("Sales-01")).toBeVisible();
});
