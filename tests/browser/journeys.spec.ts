import { execFileSync } from "node:child_process";
import sumBy from "lodash/sumBy";
import { isActive } from "@/domain/device/device";
import { formatAmount } from "@/domain/money/money";
import { depreciationOn } from "@/domain/value/depreciation";
import { browserApp } from "@/tests/support/browserApp";
import { expect, test, watchForFaults } from "@/tests/support/browserTest";
import { PHONE } from "@/tests/support/chromium";
import { contentsOf, DOLLARS } from "@/tests/support/ledgers";
import { messyCsv } from "@/tests/support/messyLedger";
import { rowsOf } from "@/tests/support/readSheet";
import { seededDevices } from "@/tests/support/seededDevices";

async function importFile(app, text: string) {
	await app.pickFile("Choose a file", {
		name: "ledger.csv",
		mimeType: "text/csv",
		buffer: Buffer.from(text),
	});
	await app.tap("Preview");
	await app.tap("Confirm");
	await app.tap("Done");
}

const pngUrl = (bytes: Buffer) =>
	`data:image/png;base64,${bytes.toString("base64")}`;

test("check 12: with the network cut, add, scan, import and export all succeed", async ({
	app,
}) => {
	await app.open();
	await app.goOffline();

	await app.tap("Add");
	await app.fill({ Name: "営業-01" });
	await app.tap("Save");
	const label = await app.download("Share/Print QR");
	await app.tap("Back");
	await app.tap("Scan");
	await app.showPictures(pngUrl(label.bytes));
	await expect(app.heading("営業-01")).toBeVisible();
	await app.tap("Back");
	await app.tap("Back");

	await app.menu("Import / Export");
	await importFile(app, "qrId,name\nEQ-000777,Imported");
	await app.menu("Import / Export");
	const rows = await rowsOf(await app.download("Export all devices"));
	expect(rows.map(({ name }) => name)).toEqual(["Imported", "営業-01"]);
	await app.tap("Back");

	await app.menu("Print labels");
	expect(
		(await app.download("Share PDF")).bytes.subarray(0, 4).toString(),
	).toBe("%PDF");
	await app.tap("Back");
	await app.menu("Settings");
	await app.pickFile(
		"Restore a backup",
		(await app.download("Save to folder")).path,
	);
	await app.tap("Replace all data");
	await expect(app.row("Imported")).toBeVisible();
});

test("a week's work: import, label, scan, edit, count, value, back up and move", async ({
	app,
	page,
	browser,
	baseURL,
}) => {
	test.slow();
	await page.clock.setSystemTime("2027-01-06T09:00:00Z");
	const devices = seededDevices(400, 52);

	await test.step("import a messy ledger", async () => {
		await app.open();
		await app.tap("Import");
		await importFile(app, messyCsv(devices));
		await expect(app.radio("All 400")).toBeVisible();
		const { index } = await app.storedLedger();
		for (const {
			qrId,
			name,
			type,
			ip,
			mac,
			user,
			location,
			status,
			purchaseDate,
			purchasePrice,
			usefulLifeYears,
		} of devices) {
			expect(index.byQrId(qrId)).toMatchObject({
				name,
				type,
				ip,
				mac,
				user,
				location,
				status,
				purchaseDate,
				purchasePrice,
				usefulLifeYears,
			});
		}
	});

	const route =
		await test.step("print its labels, in the order of the rooms", async () => {
			await app.tap("Sort");
			await app.radio("Location").click();
			await app.menu("Print labels");
			await app.radio(/^Avery L7160/).click();
			const { path } = await app.download("Share PDF");
			await app.tap("Back");
			const inOrder = (await app.storedLedger()).list.sorted();
			// The first sheet, cut into its 21 stickers at 10 pixels to the millimetre.
			return inOrder.slice(0, 21).flatMap((device, place) => {
				const [x, y] = [
					72 + 660 * (place % 3),
					152 + 381 * Math.floor(place / 3),
				];
				const sticker = execFileSync("pdftoppm", [
					...`-png -r 254 -l 1 -x ${x} -y ${y} -W 635 -H 381`.split(" "),
					path,
				]);
				return isActive(device) ? [{ device, sticker: pngUrl(sticker) }] : [];
			});
		});

	await test.step("scan and edit, and change a status", async () => {
		await app.tap("Scan");
		await app.showPictures(route[0].sticker);
		await expect(app.heading(route[0].device.name)).toBeVisible();
		await app.tap("Edit");
		await app.fill({ Name: "Reception-PC" });
		await app.tap("Save");
		await app.tap("Back");
		await app.showPictures(route[1].sticker);
		await expect(app.heading(route[1].device.name)).toBeVisible();
		await app.radio("Discarded").click();
		await app.showPictures();
		await app.tap("Back");
		await app.tap("Back");
		await expect(app.row(route[1].device.name)).toContainText("Discarded");
	});

	await test.step("run a round, with interruptions", async () => {
		const total = devices.filter(isActive).length - 1;
		await app.tab("Inventory").click();
		await app.tap("Start round");
		for (const [index, { sticker }] of route.slice(2, 14).entries()) {
			if (index % 5 === 0) {
				await page.reload();
				await app.tab("Inventory").click();
				await app.tap("Scan");
			}
			await app.showPictures(sticker);
			await expect(app.text(`${index + 1} / ${total}`).first()).toBeVisible();
		}
		await app.tap("Back");
		await app.tap("Finish round");
		await app.dialog().getByRole("button", { name: "Finish round" }).click();
		const rows = await rowsOf(await app.download("Export round results"));
		expect([
			rows.length,
			rows.filter(({ Result }) => Result === "Checked").length,
		]).toEqual([total, 12]);
		await app.tap("Back");
		await app.tab("List").click();
	});

	await test.step("give finance the year-end values", async () => {
		const expected = sumBy(
			devices.filter(
				({ status, discardedOn }) =>
					status !== "Discarded" || discardedOn > "2026-12-31",
			),
			(device) => depreciationOn(device, "2027-01-01")?.bookValue ?? 0,
		);
		await app.menu("Book value");
		await app.radio("Month end").click();
		await expect(app.text(formatAmount(expected, DOLLARS))).toBeVisible();
		const rows = await rowsOf(await app.download("Export"), "Devices");
		expect(
			sumBy(rows, (row) =>
				Math.round(row["Book value on 31 Dec 2026, through Dec 2026"] * 100),
			),
		).toBe(expected);
		await app.tap("Back");
	});

	await test.step("back up, and restore into an empty profile", async () => {
		await app.menu("Settings");
		const backup = await app.download("Create backup");
		const second = browserApp(await browser.newPage({ ...PHONE, baseURL }));
		const faults = watchForFaults(second.page, baseURL);
		await second.open();
		await second.menu("Settings");
		await second.pickFile("Restore a backup", backup.path);
		await second.tap("Replace all data");
		await second.search().fill("recep");
		await expect(second.row("Reception-PC")).toBeVisible();
		const ledgers = [await app.storedLedger(), await second.storedLedger()];
		const [{ settings: _old, ...before }, { settings, ...after }] =
			ledgers.map(contentsOf);
		// How files were imported stays on the phone.
		expect(after).toEqual({ ...before, importedFiles: [] });
		expect(settings).toMatchObject([{ lastQrSeq: 400, sortKey: "location" }]);
		expect(faults).toEqual([]);
	});
});
