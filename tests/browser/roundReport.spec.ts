import { execFileSync } from "node:child_process";
import {
	byHand,
	byScan,
	checkDevice,
	markFound,
	recordScan,
} from "@/services/ledger/checks";
import { deleteDevice } from "@/services/ledger/devices";
import { finishRound, startRound } from "@/services/ledger/rounds";
import type { BrowserApp } from "@/tests/support/browserApp";
import { expect, test } from "@/tests/support/browserTest";
import { devicesInUse } from "@/tests/support/devicesInUse";
import { add, setStatus } from "@/tests/support/ledgers";

async function openResults(app: BrowserApp) {
	await app.tab("Inventory").click();
	await app.row("Annual 2027").click();
}

async function sharedReport(app: BrowserApp) {
	await openResults(app);
	const { name, path } = await app.download("Round report");
	await test.info().attach(name, { path });
	const text = execFileSync("pdftotext", ["-layout", path, "-"], {
		maxBuffer: 1e8,
	})
		.toString()
		.replace(/ +/g, " ");
	const paper = /Page size:.*\((\w+)\)/.exec(
		execFileSync("pdfinfo", [path]).toString(),
	)?.[1];
	return { name, text, paper, pages: text.split("\f").slice(0, -1) };
}

for (const [locale, paper] of [
	["en-US", "letter"],
	["en-GB", "A4"],
]) {
	test.describe(locale, () => {
		test.use({ locale });
		test(`400 devices with 20 exceptions take at most three pages of ${paper}, whose text has them all`, async ({
			app,
		}) => {
			const devices = devicesInUse(400).map((device, index) => ({
				...device,
				// On A4, each has a desk of its own.
				location: paper === "A4" ? `Desk ${index}` : `Room ${index % 40}`,
			}));
			const [missing, moved, deleted] = [
				devices.slice(0, 12),
				devices.slice(12, 18),
				devices[18],
			];
			await app.open(devices, (ledger) => {
				startRound(ledger, "Annual 2027");
				for (const { id } of moved) checkDevice(ledger, id, byScan("Store"));
				deleteDevice(ledger, deleted.id);
				recordScan(
					ledger,
					{ kind: "unknown", code: "STICKER-8" },
					byScan("Store"),
				);
				for (const { id } of devices.slice(19, 24))
					checkDevice(ledger, id, byHand("In repair"));
				for (const { id } of devices.slice(24))
					checkDevice(ledger, id, byScan(null));
				finishRound(ledger);
				for (const { id } of missing.slice(0, 3)) markFound(ledger, id);
				setStatus(ledger, missing[3].id, "Discarded");
			});
			await app.goOffline();
			const report = await sharedReport(app);
			expect(report).toMatchObject({
				name: "Round-report-Annual-2027.pdf",
				paper,
			});
			expect(report.pages.length).toBeLessThanOrEqual(3);
			for (const [index, page] of report.pages.entries())
				expect(page).toContain(`Page ${index + 1} of ${report.pages.length}`);
			for (const line of [
				"Scope All devices",
				"Started 6 Jan 2027",
				"Finished 6 Jan 2027",
				"387 of 399 devices checked, with 20 exceptions",
				"Not found 12",
				"Found elsewhere 6",
				"Checked by hand 5",
				"Checked by scan 376",
				"In the round 399",
				paper === "A4"
					? "381 locations with everything in place 381 381 0 0"
					: "Room 12 10 10 1 0",
				"All locations 399 387 6 12",
				"Removed during round (1)",
				"STICKER-8 Found in Store",
				"Turned up since: 3 · Discarded since: 1 · Still missing: 8",
			])
				expect(report.text).toContain(line);
			for (const line of [
				"Annual 2027: 387 of 399 devices checked, with 20 exceptions",
				"Not found: 12 · Found elsewhere: 6",
				"390 of 399 found in the end",
				"Counted by (name) Signature Date",
				"Approved by (name) Signature Date",
			])
				expect(report.pages.at(-1)).toContain(line);
			for (const { qrId, name, serial, user, location } of [
				...missing,
				...moved,
				deleted,
			])
				expect(report.text).toContain(
					[qrId, name, serial, user, location].filter(Boolean).join(" "),
				);
			expect(report.text).not.toContain(devices[30].qrId);
		});
	});
}

test("any script, and text that looks like a PDF's own, stays text", async ({
	app,
}) => {
	const names = [
		"Łódź Việt Nam",
		"Сервер Ωmega",
		"会議室のPC",
		") Tj (\\ <41> ET",
		"Büro “€”",
		"नमस्ते",
	];
	await app.open([], (ledger) => {
		for (const name of names) add(ledger, name);
		add(ledger, "W".repeat(100), {
			qrId: "Q".repeat(256),
			user: "Half\ud83d",
			location: "Line\nbreak\u0007",
		});
		startRound(ledger, "Annual 2027");
		finishRound(ledger);
	});
	const { text } = await sharedReport(app);
	for (const name of [...names, "Half\ufffd", "Line break"])
		expect(text).toContain(name);
	expect(text.match(/W/g)).toHaveLength(100);
	expect(text.match(/(?<!E)Q/g)).toHaveLength(256);
});

test("4,000 missing devices are all listed, behind a bar that can be cancelled", async ({
	app,
	page,
}) => {
	await app.open(devicesInUse(4000), (ledger) => {
		startRound(ledger, "Annual 2027");
		finishRound(ledger);
	});
	await openResults(app);
	const devtools = await page.context().newCDPSession(page);
	await devtools.send("Emulation.setCPUThrottlingRate", { rate: 6 });
	await app.tap("Round report");
	await expect(app.dialog().getByRole("progressbar")).toHaveAttribute(
		"aria-valuenow",
		/^[1-9]/,
	);
	await app.tap("Cancel");
	await expect(app.text("Making the PDF was cancelled")).toBeVisible();
	await devtools.send("Emulation.setCPUThrottlingRate", { rate: 1 });
	await app.tap("Back");

	const { text, pages } = await sharedReport(app);
	expect(new Set(text.match(/EQ-\d{6}/g)).size).toBe(4000);
	expect(pages[10]).toMatch(
		/^Not found \(4,000\), continued\s+ID Name Serial User Location/,
	);
});
