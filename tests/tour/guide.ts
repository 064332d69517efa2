import { editDevice } from "@/services/ledger/devices";
import { finishRound, startRound } from "@/services/ledger/rounds";
import type { BrowserApp } from "@/tests/support/browserApp";
import { seededDevices } from "@/tests/support/seededDevices";

export const LONG_NAME = `A-${"very long name ".repeat(4)}`.padEnd(100, "W");

/** A leg of the tour visits one feature's screens and dialogs, and calls `look` at each. */
export type Guide = Awaited<ReturnType<typeof guideFor>>;

/** Opens the list on a ledger in which one device has the longest name and the highest price allowed. */
export async function guideFor(
	app: BrowserApp,
	look: (place: string) => Promise<void>,
) {
	const { page } = app;
	const dialog = async (opener: string | RegExp, closer = "Cancel") => {
		await app.button(opener).first().click();
		await look(`${opener} dialog`);
		await app
			.dialog()
			.getByRole("button", { name: closer, exact: true })
			.click();
	};
	const confirm = (name: string) =>
		app.dialog().getByRole("button", { name, exact: true }).click();
	const card = async (code: string, verdict: string) => {
		await app.showCodes(code);
		await app.text(verdict).waitFor();
		await look(`${verdict} card`);
	};
	/** Rows that are far below have not been mounted yet. */
	const reach = async (control) => {
		await page.mouse.move(150, 330);
		for (let turn = 0; turn < 20 && (await control.count()) === 0; turn++) {
			await page.mouse.wheel(0, 200);
			await page.waitForTimeout(100);
		}
		await control.first().click();
	};

	const devices = seededDevices(30);
	await app.open(devices, (ledger) => {
		editDevice(ledger, devices[0].id, {
			name: LONG_NAME,
			type: "PC",
			status: "InOperation",
			user: LONG_NAME,
			location: `1 ${LONG_NAME}`,
			purchasePrice: 99_999_999_999,
			purchaseDate: "2025-03-01",
			warrantyEnds: "2028-09-28",
		});
		editDevice(ledger, devices[1].id, {
			status: "Discarded",
			purchaseDate: null,
		});
		startRound(ledger, LONG_NAME);
		finishRound(ledger);
	});
	return { app, page, look, dialog, confirm, card, reach, devices };
}
