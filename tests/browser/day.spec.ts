import sortBy from "lodash/sortBy";
import { BLANK_INPUT } from "@/domain/device/device";
import { editDevice } from "@/services/ledger/devices";
import { showBox } from "@/tests/support/barcodes";
import type { BrowserApp } from "@/tests/support/browserApp";
import { expect, test } from "@/tests/support/browserTest";
import { contentsOf } from "@/tests/support/ledgers";
import {
	DEVICES,
	longPress,
	pickNew,
	scanSeveral,
} from "@/tests/support/office";

const SERIALS = ["PF2K8X1A", "PF3M9Y2B", "PF4N7Z3C"];
const SLIP = DEVICES[90];
const anyMoment = expect.stringMatching(/^\d{4}-.*Z$/);

async function twoHires(app: BrowserApp) {
	await scanSeveral(app, DEVICES.slice(60, 64));
	await app.tap("User");
	await pickNew(app, "Noor Haddad");
	await app.tap("Location");
	await app.tap("Room 10");
	for (const [at, { qrId }] of DEVICES.slice(64, 66).entries()) {
		await app.showCodes(qrId);
		await app.text(`${at + 1} scanned`).waitFor();
	}
	await app.tap("User");
	await pickNew(app, "Omar Said");
	await app.showCodes();
	await app.tap("Back");
}

async function deleteBySlip(app: BrowserApp) {
	await app.search().fill(SLIP.qrId);
	await app.radio("All 1").waitFor();
	await app.row(SLIP.name).click();
	await app.tap("Delete");
	await app.dialog().getByRole("button", { name: "Delete" }).click();
	await app.text(`Deleted ${SLIP.name}`).waitFor();
}

async function leaverAndRoom(app: BrowserApp) {
	await app.search().fill("okafor");
	await app.radio("All 5").waitFor();
	await longPress(app.row(DEVICES[40].name));
	await app.tap("Select all");
	await app.tap("User");
	await app.tap("Nobody");

	await app.tap("Erase text");
	await app.tap("Filter");
	await app.tap("Location");
	await app.tap("Room 1, 26");
	await longPress(app.button(/, In Operation, .*Room 1\b/).first());
	await app.tap("Select all");
	await app.tap("Location");
	await pickNew(app, "Annex 2");
	await app.text("26 devices moved to Annex 2").waitFor();
	await app.tap("End selection");
}

async function delivery(app: BrowserApp) {
	await app.tap("Add");
	await app.fill({
		Name: "NEW-01",
		Model: "ThinkPad T14",
		"Purchase price": "1200",
	});
	await app.tap("Add several");
	for (const [index, serial] of SERIALS.entries()) {
		await showBox(app, "1P20W0004PUS", `S${serial}`);
		if (index === 0) await app.row(serial).click();
		await app.text(`Added ${serial}`).waitFor();
	}
	await app.showCodes();
	await app.tap("Save all 3");
}

/** The ledger that those jobs should leave, worked out without the app's own writes. */
function meantAfter(before) {
	const devices = new Map<string, any>(
		before.devices.map((device) => [device.id, { ...device }]),
	);
	const history = [...before.history];
	for (const [from, to, key, value] of [
		[60, 64, "user", "Noor Haddad"],
		[60, 64, "location", "Room 10"],
		[64, 66, "user", "Omar Said"],
		[40, 45, "user", null],
		[0, 26, "location", "Annex 2"],
	] as const)
		for (const { id } of DEVICES.slice(from, to)) {
			const device = devices.get(id);
			history.push({
				id: `${id}:${++device.revision}`,
				at: anyMoment,
				way: "batch",
				changes: [[key, device[key], value]],
				decimals: 2,
			});
			Object.assign(device, { [key]: value, updatedAt: anyMoment });
		}
	const arrivals = SERIALS.map((serial, at) => ({
		...BLANK_INPUT,
		id: expect.any(String),
		qrId: `EQ-000${121 + at}`,
		name: `NEW-0${at + 1}`,
		model: "ThinkPad T14",
		serial,
		purchasePrice: 120_000,
		usefulLifeYears: 4,
		createdAt: anyMoment,
		updatedAt: anyMoment,
		statusSince: anyMoment,
		revision: 0,
		noteRevision: null,
	}));
	return {
		...before,
		settings: [{ ...before.settings[0], lastQrSeq: 123 }],
		devices: [...devices.values(), ...arrivals],
		history,
	};
}

const inOrder = (tables) => ({
	...tables,
	devices: sortBy(tables.devices, "qrId"),
	history: sortBy(tables.history, "id"),
});

test("a day's jobs, back to back with no reload, leave the ledger that was meant", async ({
	app,
}) => {
	test.slow();
	await app.open(DEVICES, (ledger) => {
		editDevice(ledger, SLIP.id, { notes: "Its history must return" });
	});
	const stored = async () => contentsOf(await app.storedLedger());
	const before = await stored();

	await twoHires(app);
	await deleteBySlip(app);
	await leaverAndRoom(app);
	await delivery(app);
	await app.tap("Done");
	expect((await app.storedLedger()).index.byQrId(SLIP.qrId)).toBeUndefined();
	await app.menu("Recent changes");
	await app.tap(`Undo, Deleted ${SLIP.name}`);
	await app.button(`Undo, Deleted ${SLIP.name}`).waitFor({ state: "detached" });

	expect(inOrder(await stored())).toEqual(inOrder(meantAfter(before)));
});

test("the Undo of a delivery, tapped on Print labels, leaves no labels", async ({
	app,
}) => {
	await app.open(DEVICES);
	await delivery(app);
	await app.tap("Print labels");
	await app.heading(/^3 labels/).waitFor();
	await app.tap("Undo");
	await expect(app.heading("No labels to print")).toBeVisible();
});
