// Photographs the web build for the README, on a generated ledger.
import { inBrowser } from "@/bench/browser";
import { type Device, isActive } from "@/domain/device";
import { byScan, checkDevice } from "@/services/ledger/checks";
import { editDevice } from "@/services/ledger/devices";
import { startRound } from "@/services/ledger/rounds";
import { updateSettings } from "@/services/ledger/settings";
import { seededDevices } from "@/tests/support/seededDevices";

const devices = seededDevices(400);
const laptop = devices.find(
	({ model, user, status }) =>
		model === "ThinkPad T14" && user && status === "InOperation",
) as Device;

void inBrowser(async (newApp) => {
	const app = await newApp();
	const { page } = app;
	async function photograph(name: string): Promise<void> {
		await page.waitForTimeout(500);
		await page.screenshot({ path: `docs/screenshots/${name}.png` });
	}

	await page.clock.setSystemTime("2027-01-06T10:00:00Z");
	await app.open(devices, (ledger) => {
		editDevice(ledger, laptop.id, {
			name: "Sales-01",
			purchaseDate: "2025-04-14",
		});
		updateSettings(ledger, { sortKey: "updated" });
	});
	await photograph("list");
	await app.row("Sales-01").click();
	await photograph("detail");
	const label = await app.download("Share/Print QR");
	await app.tap("Back");
	await app.menu("Book value");
	await app.radio("Month end").click();
	await photograph("book-value");

	await app.open(devices, (ledger) => {
		editDevice(ledger, laptop.id, { name: "Sales-01" });
		startRound(ledger, "Winter round");
		for (const { id } of devices.slice(200).filter(isActive))
			checkDevice(ledger, id, byScan(null));
	});
	await app.tab("Inventory").click();
	await app.tap("Scan");
	await app.showPictures(
		`data:image/png;base64,${label.bytes.toString("base64")}`,
	);
	await app.text("Checked").waitFor();
	// Further from the lens, so that the whole label fits the window.
	await page.evaluate(
		"Object.assign(window, { pictureHeight: 56, pictureTop: 163 })",
	);
	await photograph("round");
});
