import type { Device } from "@/domain/device/device";
import type { BrowserApp } from "@/tests/support/browserApp";
import { expect, test } from "@/tests/support/browserTest";
import { contentsOf } from "@/tests/support/ledgers";
import {
	DEVICES,
	longPress,
	pickNew,
	scanSeveral,
} from "@/tests/support/office";
import { rowsOf } from "@/tests/support/readSheet";
import { seededDevices } from "@/tests/support/seededDevices";

/** Counts what reaches the glass, so a long press is one tap and typing is none. */
async function openCounting(app: BrowserApp) {
	await app.page.addInitScript(
		"window.taps = 0; addEventListener('pointerdown', () => taps++, true)",
	);
	await app.open(DEVICES);
	return () => app.page.evaluate<number>("taps");
}

const stored = async (app: BrowserApp) => contentsOf(await app.storedLedger());

/** Does `act`, undoes it to the last row, and does it again. Gives the taps of one doing. */
async function undoneAndRedone(
	app: BrowserApp,
	taps,
	act: () => Promise<unknown>,
) {
	const before = await stored(app);
	const start = await taps();
	await act();
	await app.button("Undo").waitFor();
	const taken = (await taps()) - start;
	expect(await stored(app)).not.toEqual(before);
	await app.tap("Undo");
	await app.text("Undone").waitFor();
	expect(await stored(app)).toEqual(before);
	await act();
	await app.button("Undo").waitFor();
	return taken;
}

/** After a reload, these devices have the fields, and no other has changed. */
async function expectKept(
	app: BrowserApp,
	changed: Device[],
	fields: Partial<Device>,
) {
	await app.page.reload();
	await app.heading("Equipment").waitFor();
	const { store } = await app.storedLedger();
	for (const device of DEVICES) {
		const now = store.get("devices", device.id);
		if (changed.includes(device)) expect(now).toMatchObject(fields);
		else expect(now).toEqual(device);
	}
}

test("a new hire gets four scanned devices and a desk within 7 taps", async ({
	app,
}) => {
	const taps = await openCounting(app);
	const kit = DEVICES.slice(60, 64);
	await scanSeveral(app, kit);
	let total = await taps();
	total += await undoneAndRedone(app, taps, async () => {
		await app.tap("User");
		await pickNew(app, "Noor Haddad");
	});
	total += await undoneAndRedone(app, taps, async () => {
		await app.tap("Location");
		await app.tap("Room 10");
	});
	expect(total).toBe(6);
	await expectKept(app, kit, { user: "Noor Haddad", location: "Room 10" });
});

test("thirty scanned devices are discarded in 4 taps", async ({ app }) => {
	const taps = await openCounting(app);
	const pile = DEVICES.slice(70, 100);
	await scanSeveral(app, pile);
	let total = await taps();
	total += await undoneAndRedone(app, taps, async () => {
		await app.tap("Status");
		await app.radio("Discarded").click();
	});
	expect(total).toBe(4);
	await expectKept(app, pile, {
		status: "Discarded",
		discardedOn: expect.any(String) as any,
	});
});

test("a leaver's five devices come back in 5 taps", async ({ app, page }) => {
	const taps = await openCounting(app);
	await app.search().click();
	await page.keyboard.type("okafor");
	await app.radio("All 5").waitFor();
	await longPress(app.row(DEVICES[40].name));
	await app.heading("1 selected").waitFor();
	await app.tap("Select all");
	let total = await taps();
	total += await undoneAndRedone(app, taps, async () => {
		await app.tap("User");
		await app.tap("Nobody");
	});
	expect(total).toBe(5);
	await expect(app.text("5 hidden")).toBeVisible();
	await expectKept(app, DEVICES.slice(40, 45), { user: null });
});

test("a room of 26 moves within 8 taps, and Room 10 stays", async ({ app }) => {
	const taps = await openCounting(app);
	await app.tap("Filter");
	await app.tap("Location");
	await app.tap("Room 1, 26");
	await longPress(app.button(/, In Operation, .*Room 1,/).first());
	await app.tap("Select all");
	await app.heading("26 selected").waitFor();
	let total = await taps();
	total += await undoneAndRedone(app, taps, async () => {
		await app.tap("Location");
		await pickNew(app, "Annex 2");
	});
	expect(total).toBe(7);
	await expectKept(app, DEVICES.slice(0, 26), { location: "Annex 2" });
});

test("labels and the export follow the filter, or the selection", async ({
	app,
	page,
}) => {
	await app.open(
		DEVICES.map((device, at) =>
			at < 2 ? { ...device, status: "Discarded" } : device,
		),
	);
	await app.tap("Filter");
	await app.tap("Location");
	await app.tap("Room 1");
	await app.menu("Print labels");
	await expect(app.text(/^24 labels/)).toBeVisible();
	await expect(app.text(/2 Discarded/i)).toBeVisible();
	await expect(app.text(/^Room 1 · Sorted/)).toBeVisible();
	await app.tap("Back");
	await app.menu("Import / Export");
	await expect(app.text("Room 1: 26 of 120 devices")).toBeVisible();
	await app.tap("Back");

	await app.menu("Select");
	for (const { name } of [DEVICES[5], DEVICES[6], DEVICES[7]]) {
		await app.search().fill(name);
		await app.row(name).click();
	}
	await app.tap("Labels");
	await expect(app.text(/^3 labels/)).toBeVisible();
	await app.tap("Back");
	await app.tap("More");
	const ids = (await rowsOf(await app.download("Export"))).map(({ id }) => id);
	expect(ids.sort()).toEqual(
		DEVICES.slice(5, 8)
			.map(({ id }) => id)
			.sort(),
	);
	await expect(page.getByRole("heading", { name: "3 selected" })).toBeVisible();
});

test("Clear brings the All chip back into view", async ({ app }) => {
	await app.open(DEVICES);
	await app.radio(/^Other /).click();
	await expect(app.radio(/^All /)).not.toBeInViewport();
	await app.search().fill("nothing");
	await app.tap("Clear");
	await expect(app.radio("All 120")).toBeInViewport({ ratio: 1 });
});

test("a change to 1,000 devices shows its progress, and is undone whole", async ({
	app,
}) => {
	await app.open(seededDevices(1000));
	const before = await stored(app);
	await app.menu("Select");
	await app.tap("Select all");
	await app.tap("Location");
	await app.dialog().getByRole("searchbox").fill("Annex");
	await Promise.all([
		app.page.waitForFunction(
			"document.body.innerText.includes('Changing 1,000 devices')",
		),
		app.tap("Annex"),
	]);
	await app.text("1,000 devices moved to Annex").waitFor();
	await expect(app.button(/, In Operation, .*Annex,/).first()).toBeVisible();
	const { devices } = await stored(app);
	expect(
		devices.filter(({ location }: any) => location === "Annex"),
	).toHaveLength(1000);
	await app.tap("Undo");
	await app.text("Undone").waitFor();
	expect(await stored(app)).toEqual(before);
	await expect(app.heading("1,000 selected")).toBeVisible();
});
