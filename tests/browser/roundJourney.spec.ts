import { execFileSync } from "node:child_process";
import { expect, test } from "@/tests/support/browserTest";
import { add } from "@/tests/support/ledgers";

const id = (number: number) => `EQ-${String(number).padStart(6, "0")}`;

function twoFloors(ledger) {
	const rooms = { "1F Sales": 4, "1F Lab": 4, "2F Office": 12 };
	let number = 0;
	for (const [location, count] of Object.entries(rooms))
		for (let each = 0; each < count; each++)
			add(ledger, `PC-${++number}`, { location, serial: `SN-${number}` });
}

test("one floor is checked, the misplaced are moved, and a follow-up finds one more", async ({
	app,
	page,
}) => {
	const confirm = (name: string) =>
		app.dialog().getByRole("button", { name, exact: true }).click();
	const show = async (number: number, text: string) => {
		await app.showCodes(id(number));
		await expect(app.text(text)).toBeVisible();
	};
	const finish = async () => {
		await app.showCodes();
		await app.tap("Back");
		await app.tap("Finish round");
		await confirm("Finish round");
	};
	const reload = async () => {
		await page.reload();
		await app.tab("Inventory").click();
	};
	const expectSections = async (...headings: string[]) => {
		for (const heading of headings)
			await expect(app.button(heading)).toBeVisible();
	};

	await page.setViewportSize({ width: 390, height: 1100 });
	await app.open([], twoFloors);
	await app.tab("Inventory").click();
	await app.fill({ "Round name": "Spring" });
	await app.tap("Locations");
	await page.getByRole("checkbox", { name: /^1F Sales/ }).click();
	await page.getByRole("checkbox", { name: /^1F Lab/ }).click();
	await confirm("Done");
	await expect(app.text(/^There are 8 devices to find/)).toBeVisible();
	await app.tap("Start round");
	await expect(app.text("Spring · 1F Lab, 1F Sales")).toBeVisible();

	await app.tap("Scan");
	await app.tap("Set where you are");
	await app.tap("1F Sales, 4 left");
	await show(1, "3 left in this room");
	await show(2, "2 left in this room");
	await show(9, "Also seen, not in this round");
	await show(5, "Checked, but recorded elsewhere");
	await expect(app.text("3 / 8")).toBeVisible();
	await app.showCodes();

	await reload();
	await app.tap("Scan");
	await app.tap("Set where you are");
	await app.tap("1F Lab, 3 left");
	for (const number of [6, 7, 8]) await show(number, `${number - 2} / 8`);
	await finish();
	await expect(app.text("6 / 8")).toBeVisible();
	const sections = [
		"Not found, 2",
		"Found elsewhere, 1",
		"Also seen, 1",
		"Checked by scan, 5",
	];
	await expectSections(...sections);

	const { path } = await app.download("Round report");
	const report = String(execFileSync("pdftotext", ["-layout", path, "-"]));
	for (const line of [
		/1F Lab, 1F Sales/,
		/Not found +2/,
		/EQ-000003 +PC-3 +SN-3/,
		/EQ-000005 +PC-5 +SN-5/,
		/EQ-000009 +PC-9 +SN-9/,
	])
		expect(report).toMatch(line);

	await app.tap("Move all, Found elsewhere");
	await app.tap("Move PC-9 to 1F Sales");
	await expect(app.button(/^Move/)).toHaveCount(0);
	const { index } = await app.storedLedger();
	expect([5, 9].map((number) => index.byQrId(id(number)).location)).toEqual([
		"1F Sales",
		"1F Sales",
	]);
	await app.row("PC-3").click();
	await expect(app.text("SN-3")).toBeVisible();
	await app.tap("Back");

	await app.tap("Follow-up round");
	await expect(app.text(/2 devices not found in Spring$/)).toBeVisible();
	await app.tap("Scan");
	await show(3, "1 / 2");
	await finish();
	await expect(app.row("PC-4")).not.toContainText("Also missing last time");

	await reload();
	await expect(app.button(/^Follow-up \d/)).toContainText("1 / 2");
	await app.row("Spring").click();
	await expect(app.text("6 / 8")).toBeVisible();
	await expectSections(...sections);
	await expect(app.row("PC-3")).toContainText("Turned up since");
	await expect(app.row("PC-4")).not.toContainText("Turned up since");
	await app.row("PC-4").click();
	await expect(app.text(/Not found/)).toBeVisible();
	await app.tap("Found it");
	await app.tap("Back");
	await expect(app.text("8 of 8 found in the end")).toBeVisible();
	await expect(app.row("PC-4")).toContainText("Turned up since");
	await expect(app.text("6 / 8")).toBeVisible();
	await app.tap("Delete round");
	await confirm("Delete");
	await expect(app.button("Start round")).toBeVisible();
	await expect(app.row("Spring")).toBeHidden();
});

test("the open round shows six whole rows on a phone with its bars", async ({
	app,
	page,
}) => {
	// 844 points, less the status bar and the home bar.
	await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
	await app.open([], (ledger) => {
		for (let number = 1; number <= 12; number++)
			add(ledger, `PC-${number}`, { location: "Office" });
	});
	await app.tab("Inventory").click();
	await app.tap("Start round");
	// The message about the start takes a row's room while it shows.
	await page.reload();
	await app.tab("Inventory").click();
	await expect(app.row("PC-6")).toBeInViewport({ ratio: 0.95 });
});

test("the default name follows midnight", async ({ app, page }) => {
	await page.clock.install({ time: new Date(2027, 2, 9, 23, 58) });
	await app.open([]);
	await app.tab("Inventory").click();
	await expect(app.field("Round name")).toHaveValue("9 Mar 2027");
	await page.clock.fastForward("03:00");
	await expect(app.field("Round name")).toHaveValue("10 Mar 2027");
});
