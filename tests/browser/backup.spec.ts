import { execFileSync, execSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { type BrowserApp, browserApp } from "@/tests/support/browserApp";
import { expect, test } from "@/tests/support/browserTest";
import { PHONE } from "@/tests/support/chromium";
import { add, contentsOf } from "@/tests/support/ledgers";

const outputPath = (...names: string[]) => test.info().outputPath(...names);

const FIXTURE = "tests/fixtures/format-1/backup.zip";

const withTwo = (ledger) => {
	add(ledger, "Sales-01");
	add(ledger, "Sales-02");
};

/** A JPEG whose left half is red and right half blue. */
const jpeg = (width: number, height: number) =>
	execSync(
		`convert -size ${width / 2}x${height} xc:red xc:blue +append jpeg:-`,
	);

/** With Exif data that says "turn me clockwise", and a latitude to the north. */
function asFromCamera(plain: Buffer): Buffer {
	const exif = Buffer.from(
		`ffe1 0040 457869660000 4d4d002a00000008
		0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000
		0001 0001 0002 00000002 4e000000 00000000`.replace(/\s/g, ""),
		"hex",
	);
	return Buffer.concat([plain.subarray(0, 2), exif, plain.subarray(2)]);
}

const identify = (input: Buffer, format: string) =>
	execFileSync("identify", ["-format", format, "-"], { input }).toString();

async function choosePicture(app: BrowserApp, buffer: Buffer) {
	await app.tap("Add photo");
	await app.pickFile("Choose a picture", {
		name: "picture.jpg",
		mimeType: "image/jpeg",
		buffer,
	});
}

/** The files in IndexedDB, in base64, by path. */
const storedFiles = (app: BrowserApp): Promise<Record<string, string>> =>
	app.page.evaluate(`(async () => {
		const answer = (request) => new Promise((resolve) => { request.onsuccess = () => resolve(request.result); });
		const store = (await answer(indexedDB.open("photos"))).transaction("files").objectStore("files");
		const [paths, blobs] = await Promise.all([store.getAllKeys(), store.getAll()].map(answer));
		const base64 = async (blob) => btoa(Array.from(new Uint8Array(await blob.arrayBuffer()), (byte) => String.fromCharCode(byte)).join(""));
		return Object.fromEntries(await Promise.all(paths.map(async (path, place) => [path, await base64(blobs[place])])));
	})()`);

async function devicesAndPhotos(app: BrowserApp) {
	const { devices, photos } = contentsOf(await app.storedLedger()) as any;
	const files = await storedFiles(app);
	return {
		devices,
		photos: photos.map(({ filePath, ...row }) => ({
			...row,
			bytes: files[filePath],
		})),
	};
}

async function restore(app: BrowserApp, path: string) {
	await app.pickFile("Restore a backup", path);
	await app.tap("Replace all data");
	await expect(app.text(/^Restored /)).toBeVisible();
}

const shownWidth = (app: BrowserApp, name: string) =>
	app
		.button(name)
		.locator("img")
		.evaluate((image: HTMLImageElement) =>
			image.decode().then(() => image.naturalWidth),
		);

test("check 11: devices and photos return after deleting all data, and in a second profile", async ({
	app,
	browser,
	baseURL,
}) => {
	await app.open([], withTwo);
	await app.row("Sales-01").click();
	await choosePicture(app, jpeg(800, 600));
	await expect(app.button("Photo 1")).toBeVisible();
	await app.tap("Back");
	await app.row("Sales-02").click();
	await app.tap("Add photo");
	await app.tap("Take a photo");
	await app.tap("Take photo");
	await expect(app.button("Photo 1")).toBeVisible();
	await app.tap("Back");
	const before = await devicesAndPhotos(app);
	expect(before.photos.filter(({ bytes }) => bytes)).toHaveLength(2);

	await app.menu("Settings");
	const backup = await app.download("Create backup");
	await app.tap("Yes");
	expect(backup.name).toMatch(/^equipment-backup-[\d-]{10}\.zip$/);
	expect(execFileSync("unzip", ["-t", backup.path]).toString()).toContain(
		"No errors detected",
	);
	await app.tap("Delete all data");
	await expect(app.dialog()).toContainText("2 devices, 2 photos and 0 rounds");
	await app.tap("Delete everything");
	await expect(app.text("No equipment yet")).toBeVisible();
	await expect.poll(() => storedFiles(app)).toEqual({});

	const second = browserApp(await browser.newPage({ ...PHONE, baseURL }));
	await second.open();
	for (const profile of [app, second]) {
		await profile.menu("Settings");
		await restore(profile, backup.path);
		await profile.page.reload();
		await expect(profile.row("Sales-02")).toBeVisible();
		await profile.row("Sales-01").click();
		expect(await shownWidth(profile, "Photo 1")).toBe(800);
		expect(await devicesAndPhotos(profile)).toEqual(before);
	}
	await second.page.close();
});

test("a backup that zip has packed again restores, however it was packed", async ({
	app,
}) => {
	const cwd = outputPath();
	execFileSync("unzip", ["-q", FIXTURE, "-d", outputPath("Büro backup")]);
	await app.open();
	await app.menu("Settings");
	await restore(app, FIXTURE);
	const expected = await devicesAndPhotos(app);
	for (const [name, command] of Object.entries({
		"flat.zip": "cd B* && zip -qr9 ../flat.zip .",
		"folder.zip": "zip -qr folder.zip B*",
		"piped.zip": "zip -qr - B* | cat > piped.zip",
		"zip64.zip": "zip -qr -fz zip64.zip B*",
	})) {
		execSync(command, { cwd });
		await app.page.reload();
		await app.menu("Settings");
		await restore(app, outputPath(name));
		expect(await devicesAndPhotos(app)).toEqual(expected);
	}
	await expect
		.poll(async () => Object.keys(await storedFiles(app)))
		.toHaveLength(3);
});

test("a truncated archive is refused, and a missing photo is only counted", async ({
	app,
	page,
}) => {
	await app.open([], withTwo);
	const before = contentsOf(await app.storedLedger());
	await app.menu("Settings");
	await app.pickFile("Restore a backup", {
		name: "backup.zip",
		mimeType: "application/zip",
		buffer: readFileSync(FIXTURE).subarray(0, 3000),
	});
	await expect(page.getByRole("alert")).toContainText("cut short");
	expect(contentsOf(await app.storedLedger())).toEqual(before);

	const lacking = outputPath("lacking.zip");
	execFileSync("zip", ["-q", FIXTURE, "-d", "*5.jpg", "--out", lacking]);
	await app.pickFile("Restore a backup", lacking);
	await expect(app.dialog()).toContainText(
		"6 Jan 2027, 09:00, with 3 devices, 3 photos and 2 rounds",
	);
	await expect(app.dialog()).toContainText("1 photo is missing");
	await app.tap("Replace all data");
	await app.row("Printer-01").click();
	await app.tap("Photo 1");
	await expect(app.text("This photo's file is missing.")).toBeVisible();
});

test("a ledger that cannot be read keeps its photos, and offers Restore", async ({
	app,
	page,
}) => {
	await app.open();
	await app.menu("Settings");
	await restore(app, FIXTURE);
	const files = await storedFiles(app);
	await page.evaluate(() => localStorage.setItem("ledger-a\\head", "{"));
	await page.reload();
	await app.pickFile("Restore a backup", FIXTURE);
	await expect(app.dialog()).toContainText("data that could not be opened");
	expect(await storedFiles(app)).toEqual(files);
	await app.tap("Replace all data");
	await app.row("Printer-01").waitFor();
	await page.reload();
	await expect(app.row("Printer-01")).toBeVisible();
});

test("a picture is stored upright, at 1,600 px and without its location", async ({
	app,
	page,
}) => {
	const original = asFromCamera(jpeg(2400, 1800));
	expect(identify(original, "%w %[exif:GPSLatitudeRef]")).toBe("2400 N");
	await app.open([], withTwo);
	await app.row("Sales-01").click();
	await choosePicture(app, Buffer.from("no picture"));
	await expect(page.getByRole("alert")).toContainText("could not be read");
	await choosePicture(app, original);
	await expect(app.button("Photo 1")).toBeVisible();

	const [base64] = Object.values(await storedFiles(app));
	const stored = Buffer.from(base64, "base64");
	const topRightIsRed = "%[fx:round(p{1100,100}.r)]";
	expect(identify(stored, `%m %wx%h ${topRightIsRed}`)).toBe(
		"JPEG 1200x1600 1",
	);
	expect(stored.includes("Exif")).toBe(false);

	await app.tap("Delete");
	await app.dialog().getByRole("button", { name: "Delete" }).click();
	// The file stays for as long as the delete can be undone.
	await expect(app.button("Undo")).toBeVisible();
	const fileCount = async () => Object.keys(await storedFiles(app)).length;
	expect(await fileCount()).toBe(1);
	await page.reload();
	await expect.poll(fileCount).toBe(0);
});

test("the viewer opens on the tapped photo, swipes, and keeps a caption", async ({
	app,
	page,
}) => {
	await app.open([], withTwo);
	await app.row("Sales-01").click();
	for (const count of [1, 2, 3]) {
		await choosePicture(app, jpeg(100 * count, 100));
		await expect(app.button(`Photo ${count}`)).toBeVisible();
	}
	const pager = page.getByRole("group", { name: "Photos" });
	async function expectInView(title: string, width: number) {
		await expect(app.heading(title)).toBeVisible();
		await expect(pager.getByRole("img")).toHaveJSProperty(
			"naturalWidth",
			width,
		);
		await expect(pager.getByRole("img")).toBeInViewport({ ratio: 0.99 });
	}

	await app.tap("Photo 3");
	await expectInView("Photo 3 of 3", 300);
	await pager.hover();
	await page.mouse.wheel(-390, 0);
	await expectInView("Photo 2 of 3", 200);
	await app.tap("Edit caption");
	await expect(app.field("Caption")).toBeFocused();
	await page.keyboard.type("Serial plate\n");
	await expect(app.text("Serial plate")).toBeVisible();
	await app.tap("Previous photo");
	await expectInView("Photo 1 of 3", 100);
	await app.tap("Delete photo");
	await app.tap("Delete");
	await expectInView("Photo 1 of 2", 200);

	await page.reload();
	await app.row("Sales-01").click();
	expect(await shownWidth(app, "Photo 1 · Serial plate")).toBe(200);
});

test("backup and restore work once the network is gone", async ({ app }) => {
	await app.open([], withTwo);
	await app.goOffline();
	await app.menu("Settings");
	await restore(app, (await app.download("Save to folder")).path);
	await expect(app.row("Sales-02")).toBeVisible();
});

test("the strip moves to a new photo, and cuts the fourth to show that there are more", async ({
	app,
	page,
}) => {
	await app.open([], withTwo);
	await app.row("Sales-01").click();
	for (const count of [1, 2, 3, 4, 5, 6]) {
		await choosePicture(app, jpeg(100 * count, 100));
		await expect(app.button(`Photo ${count}`)).toBeInViewport({ ratio: 0.99 });
	}
	await page.reload();
	await app.row("Sales-01").click();
	await app.button("Add photo").scrollIntoViewIfNeeded();
	await expect(app.button("Photo 4")).toBeInViewport({ ratio: 0.3 });
	await expect(app.button("Photo 4")).not.toBeInViewport({ ratio: 0.7 });
	await page.screenshot({ path: outputPath("strip.png") });
});
