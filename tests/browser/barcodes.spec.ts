import { existsSync, readFileSync } from "node:fs";
import { startRound } from "@/services/ledger/rounds";
import { barcodePicture, showBox } from "@/tests/support/barcodes";
import { expect, test } from "@/tests/support/browserTest";
import { add } from "@/tests/support/ledgers";

const SAMPLES = "../shared/samples";
const expectedIn = (folder: string) =>
	Object.entries<any>(
		JSON.parse(readFileSync(`${SAMPLES}/${folder}/expected.json`, "utf8"))
			.files,
	);
const pictureOf = (path: string) =>
	`data:image/png;base64,${readFileSync(`${SAMPLES}/${path}`, "base64")}`;
const barcodes = (page) => page.getByRole("switch", { name: "Barcodes" });

test("shown to the camera, each outside photograph of a barcode opens the device with that serial", async ({
	app,
	page,
}) => {
	test.skip(!existsSync(SAMPLES), `${SAMPLES} is absent`);
	test.slow();
	const samples = expectedIn("barcodes");
	await page.addInitScript("window.pictureHeight = 480");
	await app.open([], (ledger) => {
		for (const serial of new Set(samples.map(([, { text }]) => text)))
			add(ledger, `Has ${serial}`, { serial });
	});
	await app.tap("Scan");
	await barcodes(page).click();
	const missed = [];
	for (const [name, { text }] of samples) {
		await page.reload();
		await app.tap("Scan");
		await app.showPictures(pictureOf(`barcodes/${name}`));
		await app
			.heading(`Has ${text}`)
			.waitFor({ timeout: 10_000 })
			.catch(() => missed.push(name));
	}
	expect(missed).toEqual([]);
});

test("with Barcodes on, no outside picture without a code shows a card", async ({
	app,
	page,
}) => {
	test.skip(!existsSync(SAMPLES), `${SAMPLES} is absent`);
	const blanks = expectedIn("qr").filter(([, { text }]) => !text);
	expect(blanks.length).toBeGreaterThan(0);
	await page.addInitScript("window.pictureHeight = 480");
	await app.open([]);
	await app.tap("Scan");
	await barcodes(page).click();
	for (const [name] of blanks) {
		await app.showPictures(pictureOf(`qr/${name}`));
		await app.readFrames(4);
		await expect(app.button("Dismiss"), name).toBeHidden();
	}
	await showBox(app, "STILL-READING");
	await expect(app.text("Unknown code")).toBeVisible();
});

test("a barcode waits for the switch, but From photo reads it without", async ({
	app,
	page,
}) => {
	await app.open([], (ledger) => add(ledger, "Dock", { serial: "FGGQ6D1" }));
	await app.tap("Scan");
	await showBox(app, "FGGQ6D1");
	await app.readFrames(4);
	await expect(app.heading("Scan a label")).toBeVisible();
	await barcodes(page).click();
	await expect(app.heading("Dock")).toBeVisible();
	await app.showCodes();
	await app.tap("Back");
	await barcodes(page).click();
	await app.pickFile("From photo", {
		name: "tag.png",
		mimeType: "image/png",
		buffer: barcodePicture("FGGQ6D1", "CODE39"),
	});
	await expect(app.heading("Dock")).toBeVisible();
});

test("in a round, a MAC's barcode checks its device, and a shared serial asks which", async ({
	app,
	page,
}) => {
	await app.open([], (ledger) => {
		add(ledger, "Switch", { mac: "00:1E:C9:47:D4:9B" });
		add(ledger, "Left", { serial: "TWIN-1" });
		add(ledger, "Right", { serial: "TWIN-1" });
		startRound(ledger, "Round");
	});
	await app.tab("Inventory").click();
	await app.tap("Scan");
	await barcodes(page).click();
	await showBox(app, "001EC947D49B");
	await expect(page.getByRole("status")).toContainText("Switch");
	await showBox(app, "TWIN-1");
	await app.row("Right").click();
	await expect(page.getByRole("status")).toContainText("Right");
	const { store } = await app.storedLedger();
	expect(
		store
			.list("checks")
			.map(({ deviceId }) => store.get("devices", deviceId).name)
			.sort(),
	).toEqual(["Right", "Switch"]);
});

test("on a 360 x 640 phone the tallest card leaves the window clear", async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 360, height: 640 });
	await app.open([], (ledger) =>
		add(ledger, "Sales laptop 01", { serial: "PF3K9Z2A" }),
	);
	await app.tap("Scan");
	await barcodes(page).click();
	await showBox(app, "1S20W0004PUSPF3K9Z2A");
	await expect(app.button("Use for an existing device")).toBeInViewport({
		ratio: 1,
	});
	const card = await page.getByRole("status").boundingBox();
	const window = await page.getByTestId("scan-window").boundingBox();
	expect(window.height).toBeGreaterThanOrEqual(100);
	expect(window.y + window.height).toBeLessThan(card.y);
});

test("a fact's panel on Detail scans a new serial", async ({ app }) => {
	await app.open([], (ledger) => add(ledger, "Dock", { serial: "OLD" }));
	await app.row("Dock").click();
	await app.tap("Serial number");
	await app.tap("Scan the serial number");
	await showBox(app, "CNK8181G2C");
	await expect(app.field("Serial number")).toHaveValue("CNK8181G2C");
	await app.tap("Save");
	await expect(app.button("Serial number, CNK8181G2C")).toBeVisible();
});
