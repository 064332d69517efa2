import { readField } from "@/domain/device/fields";
import { editDevice } from "@/services/ledger/devices";
import { addOwnField } from "@/services/ledger/ownFields";
import { expect, test } from "@/tests/support/browserTest";
import { add } from "@/tests/support/ledgers";
import { rowsOf } from "@/tests/support/readSheet";

const BOUGHT = {
	purchaseDate: "2026-01-15",
	purchasePrice: 120_000,
	usefulLifeYears: 4,
};

function withFields(ledger) {
	const [dept, imei] = ["Dept", "IMEI", "Floor"].map(
		(name) => addOwnField(ledger, name).id,
	);
	const phone = add(ledger, "Phone-01", {
		...BOUGHT,
		type: "Other",
		manufacturer: "Apple",
		model: "iPhone 16",
		user: "Kim",
		location: "Office 2",
		warrantyEnds: "2027-03-01",
	});
	editDevice(ledger, phone.id, { [dept]: "Sales", [imei]: "004400152020000" });
	editDevice(ledger, add(ledger, "PC-01", { warrantyEnds: "2027-02-02" }).id, {
		[dept]: "Sales",
	});
	add(ledger, "PC-02");
}

async function storedValues(app, name: string) {
	const ledger = await app.storedLedger();
	const device = ledger.store.list("devices").find((it) => it.name === name);
	return Object.fromEntries(
		ledger.fields().own.map(({ id, name }) => [name, readField(device, id)]),
	);
}

test("a scan says whether a device is under warranty, without a scroll", async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
	await page.clock.setFixedTime(new Date(2027, 2, 1, 14, 5));
	await app.open([], withFields);
	await app.tap("Scan");
	await app.showCodes("EQ-000001");
	await expect(app.button("In warranty until 1 Mar 2027")).toBeInViewport({
		ratio: 1,
	});
	await expect(app.button("Book value")).toBeInViewport({ ratio: 1 });
	await app.showCodes();
	await app.tap("Back");
	await app.showCodes("EQ-000002");
	await expect(app.button("Warranty ended 2 Feb 2027")).toBeVisible();
});

test("on a device, fill a field from the ledger's values, and add a new one", async ({
	app,
}) => {
	await app.open([], withFields);
	await app.row("PC-02").click();
	await app.tap("Fill or add a field");
	await app.tap("Dept");
	await app.tap("Sales");
	await app.tap("Save");
	await expect(app.button("Dept, Sales")).toBeVisible();

	await app.tap("Fill or add a field");
	const search = app.dialog().getByRole("searchbox");
	await search.fill("serial number");
	await expect(app.text(/The app already has/)).toBeVisible();
	await search.fill("PO number");
	await app.tap("PO number");
	await app.fill({ "PO number": "=00417" });
	await app.tap("Save");
	await expect(app.button("PO number, =00417")).toBeVisible();
	await expect(app.text("PO number: Blank → =00417")).toBeVisible();
	expect(await storedValues(app, "PC-02")).toEqual({
		Dept: "Sales",
		IMEI: null,
		Floor: null,
		"PO number": "=00417",
	});
});

test("another like this shows and copies the department, but not the IMEI", async ({
	app,
}) => {
	await app.open([], withFields);
	await app.row("Phone-01").click();
	await app.tap("Add another like this");
	await expect(app.field("Dept")).toHaveValue("Sales");
	await app.tap("More fields");
	await app.fill({ Floor: "3" });
	await app.tap("Save");
	await app.heading("Phone-02").waitFor();
	expect(await storedValues(app, "Phone-02")).toEqual({
		Dept: "Sales",
		IMEI: null,
		Floor: "3",
	});
});

test("with a kind's chip chosen, Add starts as that kind, with the serial and model before the addresses", async ({
	app,
	page,
}) => {
	await app.open([], (ledger) => {
		add(ledger, "PC-01");
		add(ledger, "SW-01", { type: "Network" });
	});
	await app.radio(/^Network/).click();
	await app.tap("Add");
	await expect(app.field("Useful life")).toHaveValue("10");
	const labels = await page
		.getByRole("textbox")
		.evaluateAll((all) => all.map((input) => input.ariaLabel));
	expect(labels.slice(0, 6)).toEqual([
		"Name",
		"Location",
		"Serial number",
		"Model",
		"IP address",
		"MAC address",
	]);
	await app.fill({ Name: "SW-02" });
	await app.tap("Save");
	await expect(app.button("Type, Network")).toBeVisible();
});

test("Settings renames a field, removes it with Undo, and puts it into finance's export", async ({
	app,
	page,
}) => {
	await app.open([], withFields);
	await app.menu("Settings");
	await app.tap("Dept, 2 devices");
	await app.tap("Rename");
	await app.fill({ "Field name": "imei" });
	await app.tap("Save");
	await expect(
		app.text("You already have a field named “IMEI”."),
	).toBeVisible();
	await app.fill({ "Field name": "Department" });
	await app.tap("Save");

	await app.tap("Department");
	await app.tap("Remove");
	await expect(app.text(/cleared on 2 devices/)).toBeVisible();
	await app.tap("Remove");
	expect(await storedValues(app, "PC-01")).toEqual({ IMEI: null, Floor: null });
	await app.tap("Undo");
	expect(await storedValues(app, "PC-01")).toMatchObject({
		Department: "Sales",
	});

	await app.tap("Department, 2 devices");
	await page.getByRole("checkbox", { name: /^Show in reports/ }).click();
	await app.tap("Back");
	await app.menu("Book value");
	const rows = await rowsOf(await app.download("Export"), "Devices");
	const phone = rows.find(({ Name }) => Name === "Phone-01");
	expect(phone.Department).toBe("Sales");
	expect(phone).not.toHaveProperty("IMEI");
});
