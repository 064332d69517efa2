import type { Locator } from "@playwright/test";
import type { Device } from "@/domain/device/device";
import type { BrowserApp } from "@/tests/support/browserApp";
import { seededDevices } from "@/tests/support/seededDevices";

/** 120 devices: a room of 26 with look-alike rooms beside it, and a leaver with a near namesake. */
export const DEVICES: Device[] = seededDevices(120, 14).map((device, at) => ({
	...device,
	status: "InOperation",
	discardedOn: null,
	location: at < 26 ? "Room 1" : at < 40 ? "Room 10" : device.location,
	user:
		at >= 40 && at < 45 ? "Dana Okafor" : at === 45 ? "Dana Ito" : device.user,
}));

const HOLD_MS = 900;

export async function longPress(row: Locator) {
	const { x, y, height } = await row.boundingBox();
	const page = row.page();
	const touch = await page.context().newCDPSession(page);
	const send = (type, touchPoints) =>
		touch.send("Input.dispatchTouchEvent", { type, touchPoints });
	await send("touchStart", [{ x: x + 12, y: y + height / 2 }]);
	await page.waitForTimeout(HOLD_MS);
	await send("touchEnd", []);
}

export async function scanSeveral(app: BrowserApp, devices: Device[]) {
	await app.tap("Scan");
	await app.page.getByRole("switch", { name: "Scan several" }).click();
	for (const [at, { qrId }] of devices.entries()) {
		await app.showCodes(qrId);
		await app.text(`${at + 1} scanned`).waitFor();
	}
}

export async function pickNew(app: BrowserApp, name: string) {
	await app.dialog().getByRole("searchbox").fill(name);
	await app.tap(name);
}
