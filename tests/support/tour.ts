import { editDevice } from "@/services/ledger/devices";
import { finishRound, startRound } from "@/services/ledger/rounds";
import type { BrowserApp } from "@/tests/support/browserApp";
import { seededDevices } from "@/tests/support/seededDevices";

const LONG_NAME = `A-${"very long name ".repeat(4)}`.padEnd(100, "W");
const PICTURE = "assets/icon.png";
const CSV = `Asset Tag;Name;Category;Status;Purchased;RAM\nN-1;${LONG_NAME};Laptop;Lost;05/06/2024;16 GB\nN-2;Tablet;Slate;In use;tbd;\nEQ-000002;Renamed;;;;`;

/** Visits every screen and dialog, and calls `look` at each. One device has the longest name and highest price allowed. */
export async function tour(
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

	await app.open();
	await look("Empty list");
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
		});
		editDevice(ledger, devices[1].id, {
			status: "Discarded",
			purchaseDate: null,
		});
		startRound(ledger, LONG_NAME);
		finishRound(ledger);
	});
	await look("List");
	await dialog("Sort");
	await dialog("More", "Close");
	await app.search().fill("nothing");
	await app.text("No matches").waitFor();
	await look("No matches");
	await app.tap("Clear");

	await app.row(LONG_NAME).click();
	await look("Detail");
	await app.radio("Under Maintenance").click();
	await look("Undo");
	await app.tap("Undo");
	await app.tap("Year by year");
	await look("Schedule");
	await dialog("Delete");
	await dialog("Add photo");
	await app.tap("Add photo");
	await app.tap("Take a photo");
	await look("Photo camera");
	await app.tap("Back");
	await app.tap("Add photo");
	await app.pickFile("Choose a picture", PICTURE);
	await app.tap("Photo 1");
	await look("Photo viewer");
	await dialog("Edit caption");
	await dialog("Delete photo");
	await app.tap("Back");

	await app.tap("Edit");
	await look("Form");
	await app.tap("More fields");
	await app.fill({ "MAC address": "12:34", User: "e" });
	await app.tap("Save");
	await look("Form with an error");
	await dialog("Purchase date");
	await dialog("Back", "Discard");
	await app.tap("Back");

	await app.tap("Scan");
	await look("Scanner");
	await dialog("Type the ID");
	await card("STICKER-7", "Unknown code");
	await app.tap("Use for an existing device");
	await app.dialog().getByRole("searchbox").fill("very");
	await look("Device picker");
	await app.row(LONG_NAME).click();
	await look("Replace label dialog");
	await confirm("Cancel");
	await app.showCodes();
	await app.tap("Back");

	await app.tab("Inventory").click();
	await look("New round");
	await app.fill({ "Round name": LONG_NAME });
	await app.tap("Start round");
	await look("Round");
	await reach(app.button(/by hand$/));
	await look("By hand dialog");
	await confirm("Cancel");
	await app.tap("Past rounds");
	await look("Past rounds");
	await app.tap("Back");
	await app.tap("Scan");
	await app.tap("Set where you are");
	await look("Place dialog");
	await app.button(/^Room/).first().click();
	await card(devices[0].qrId, "Checked, but recorded elsewhere");
	await card(devices[1].qrId, "Discarded, not counted");
	await card("STICKER-8", "Unknown code");
	await app.showCodes();
	await app.tap("Back");
	await dialog("Finish round", "Finish round");
	await reach(app.button(/^Found elsewhere/));
	await look("Round results");
	await dialog("Delete round");
	await app.tap("Back");
	await app.tab("List").click();

	await app.menu("Book value");
	await app.radio("Month end").click();
	await look("Book value");
	await app.tap(/left out,/);
	await look("Left out");
	await app.tap("Back");
	await app.tap("Back");

	await app.menu("Print labels");
	await look("Print labels");
	await app.tap("Back");

	await app.menu("Import / Export");
	await look("Import / Export");
	await app.pickFile("Choose a file", {
		name: "office.csv",
		mimeType: "text/csv",
		buffer: Buffer.from(CSV),
	});
	await app.heading("Match columns").waitFor();
	await look("Match columns");
	await app.radio(/^Day first/).click();
	await reach(app.button(/^Asset Tag,/));
	await look("Column dialog");
	await confirm("Done");
	await app.tab(/^Unknown words/).click();
	await look("Unknown words");
	await app.tap("Preview");
	await app.heading("Preview").waitFor();
	await look("Preview");
	await app.tap("Confirm");
	await app.heading("Import finished").waitFor();
	await look("Import finished");
	await app.tap("Done");

	await app.menu("Settings");
	await look("Settings");
	for (const setting of [
		/^Currency symbol/,
		/^Decimals/,
		/^QR ID prefix/,
		/^PC,/,
		"Delete all data",
	])
		await dialog(setting);
	await app.pickFile("Restore a backup", "tests/fixtures/format-1/backup.zip");
	await app.button("Replace all data").waitFor();
	await look("Restore dialog");
	await confirm("Cancel");

	await page.addInitScript("window.cameraError = 'NotAllowedError'");
	await page.reload();
	await app.tap("Scan");
	await app.button("Open settings").waitFor();
	await look("Camera denied");

	await page.evaluate(() => localStorage.setItem("ledger-a\\head", "{"));
	await page.reload();
	await app.button("Share raw data").waitFor();
	await look("Unreadable ledger");
}
