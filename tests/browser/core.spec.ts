import { execFileSync } from "node:child_process";
import { qrPicture } from "@/tests/support/browserApp";
import { expect, test } from "@/tests/support/browserTest";
import { add } from "@/tests/support/ledgers";
import { seededDevices } from "@/tests/support/seededDevices";

const withSales = (ledger) => {
	add(ledger, "Sales-01", { ip: "10.0.0.5" });
	add(ledger, "Sales-02", { mac: "AA:BB:CC:DD:EE:FF", type: "Printer" });
};

test("check 1: an empty start offers Add and Import", async ({ app }) => {
	await app.open();
	await expect(app.text("No equipment yet")).toBeVisible();
	await expect(app.button("Add")).toBeVisible();
	await expect(app.button("Import")).toBeVisible();
});

test("check 2: a new device gets the first ID, and survives a reload", async ({
	app,
	page,
}) => {
	await app.open();
	await app.tap("Add");
	await app.fill({ Name: "Sales-01", "IP address": "10.0.0.5" });
	// Twice, before the screen can change.
	await app
		.button("Save")
		.evaluate((save: HTMLElement) => [save.click(), save.click()]);
	await expect(app.heading("Sales-01")).toBeVisible();
	await expect(app.text("EQ-000001")).toBeVisible();
	await expect(app.radio("In Operation")).toBeChecked();
	await page.reload();
	await expect(app.row("Sales-01")).toContainText("10.0.0.5");
	expect((await app.storedLedger()).store.count("devices")).toBe(1);
});

test("check 3: an invalid MAC blocks saving", async ({ app, page }) => {
	await app.open();
	await app.tap("Add");
	await app.fill({ "MAC address": "12:34", Name: "Sales-01" });
	await app.tap("Save");
	await expect(page.getByRole("alert")).toContainText(
		"MAC address of 12 hex digits",
	);
	await expect(app.field("MAC address")).toBeFocused();
	expect((await app.storedLedger()).store.count("devices")).toBe(0);
});

test("check 4: the shared label opens its device, and zbarimg reads it", async ({
	app,
}) => {
	await app.open([], withSales);
	await app.row("Sales-01").click();
	const label = await app.download("Share/Print QR");
	expect(
		execFileSync("zbarimg", [
			"--quiet",
			"--raw",
			"--nodbus",
			label.path,
		]).toString(),
	).toBe("EQ-000001\n");
	await app.tap("Back");
	await app.tap("Scan");
	await app.showPictures(
		`data:image/png;base64,${label.bytes.toString("base64")}`,
	);
	await expect(app.heading("Sales-01")).toBeVisible();

	await app.tap("Back");
	await app.readFrames(10);
	await expect(
		app.heading("Scan a label"),
		"the label in view does not reopen",
	).toBeVisible();
	await app.showCodes(" eq-000002\n");
	await expect(app.heading("Sales-02")).toBeVisible();
});

test("check 5: an unknown code can be registered", async ({ app }) => {
	await app.open();
	await app.tap("Scan");
	await app.showCodes("EQ-999999");
	await app.tap("Register new device with this ID");
	await expect(app.field("QR ID")).toHaveValue("EQ-999999");
	await app.fill({ Name: "Found" });
	await app.tap("Save");
	await expect(app.heading("Found")).toBeVisible();
	expect((await app.storedLedger()).settings().lastQrSeq).toBe(0);
});

test("check 7: search finds a MAC without its separators", async ({ app }) => {
	await app.open([], withSales);
	await app.search().fill("aabbcc");
	await expect(app.row("Sales-01")).toBeHidden();
	await expect(app.row("Sales-02")).toBeVisible();
	await app.radio("PC 0").click();
	await expect(app.text("No matches")).toBeVisible();
	await app.tap("Clear");
	await expect(app.row("Sales-01")).toBeVisible();
});

test("check 8: one tap sets the status, and Undo takes it back", async ({
	app,
}) => {
	await app.open([], withSales);
	await app.row("Sales-01").click();
	await app.radio("Discarded").click();
	await app.tap("Undo");
	await expect(app.radio("In Operation")).toBeChecked();
	await app.radio("Under Maintenance").click();
	await app.tap("Back");
	await expect(app.row("Sales-01")).toContainText("Under Maintenance");
});

test("an edit asks before it is dropped, and a failed write keeps the form", async ({
	app,
	page,
}) => {
	await app.open([], withSales);
	await app.row("Sales-01").click();
	await app.tap("Edit");
	await app.fill({ User: "Front desk", "MAC address": "aabb.ccdd.eeff" });
	await expect(app.text("Sales-02 has the same MAC address.")).toBeVisible();
	await app.tap("Back");
	await app.tap("Keep editing");

	await page.evaluate(() => {
		const { setItem } = Storage.prototype;
		Storage.prototype.setItem = () => {
			Storage.prototype.setItem = setItem;
			throw new Error("The disk is full.");
		};
	});
	await app.tap("Save");
	await expect(page.getByRole("alert")).toContainText("Storage is full");
	await expect(app.field("User")).toHaveValue("Front desk");
	await app.tap("Save");
	await expect(app.heading("Sales-01")).toBeVisible();
	await expect(app.text("Front desk")).toBeVisible();

	await app.tap("Edit");
	await app.fill({ Name: "Dropped" });
	await app.tap("Back");
	await app.tap("Discard");
	await expect(app.heading("Sales-01")).toBeVisible();
});

test("another like this, then delete", async ({ app }) => {
	await app.open([], (ledger) =>
		add(ledger, "Desk-09", { user: "Payroll", location: "Room 1" }),
	);
	await app.row("Desk-09").click();
	await app.tap("Add another like this");
	await expect(app.field("Name")).toHaveValue("Desk-10");
	await expect(app.field("Location")).toHaveValue("Room 1");
	await expect(app.field("User")).toHaveValue("");
	await app.field("User").click();
	await app.tap("Payroll");
	await expect(app.field("User")).toHaveValue("Payroll");
	await app.tap("Save");
	await expect(app.text("EQ-000002")).toBeVisible();
	await app.tap("Delete");
	await app.dialog().getByRole("button", { name: "Delete" }).click();
	await expect(app.row("Desk-09")).toBeVisible();
	await expect(app.row("Desk-10")).toBeHidden();
});

test("the sort is remembered, and a long list keeps its place under Detail", async ({
	app,
	page,
}) => {
	await app.open(seededDevices(4000));
	await app.tap("Sort");
	await app.radio("IP address").click();
	await page.reload();
	const rows = page.getByRole("button", {
		name: /(Operation|Maintenance|Discarded),/,
	});
	await expect(rows.first()).toContainText("10.0.0.");
	await rows.first().hover();
	await page.mouse.wheel(0, 100_000);
	await expect(rows.filter({ hasText: "10.0.0." })).toHaveCount(0);
	const rowInView = () =>
		page.evaluate(
			() => document.elementFromPoint(150, 430)?.closest("button")?.ariaLabel,
		);
	await page.waitForTimeout(500);
	const before = await rowInView();
	await page.mouse.click(150, 430);
	await app.tap("Back");
	await expect.poll(rowInView).toBe(String(before));
	expect(await rows.count()).toBeLessThan(60);
});

test("with the camera denied, From photo still opens a device", async ({
	app,
	page,
}) => {
	await page.addInitScript("window.cameraError = 'NotAllowedError'");
	await app.open([], withSales);
	await app.tap("Scan");
	await expect(app.button("Open settings")).toBeVisible();
	const buffer = Buffer.from(
		(await qrPicture("EQ-000002")).split(",")[1],
		"base64",
	);
	await app.pickFile("From photo", {
		name: "label.png",
		mimeType: "image/png",
		buffer,
	});
	await expect(app.heading("Sales-02")).toBeVisible();
});

test("unreadable data is neither shown as empty nor overwritten", async ({
	app,
	page,
}) => {
	await app.open([], withSales);
	const damaged = await page.evaluate(() => {
		const key = String(
			Object.keys(localStorage).find((name) => name.includes("devices@")),
		);
		localStorage[key] = localStorage[key].slice(0, 140);
		return { ...localStorage };
	});
	await page.reload();
	await expect(app.heading("Your ledger could not be opened")).toBeVisible();
	expect((await app.download("Share raw data")).bytes.toString()).toContain(
		"Sales-01",
	);
	expect(await page.evaluate(() => ({ ...localStorage }))).toEqual(damaged);
});
