import { startRound } from "@/services/ledger/rounds";
import { expect, test } from "@/tests/support/browserTest";
import { add } from "@/tests/support/ledgers";
import { rowsOf } from "@/tests/support/readSheet";

const id = (number: number) => `EQ-${String(number).padStart(6, "0")}`;

function threeAndOneDiscarded(ledger) {
	for (const name of ["First", "Second", "Third"])
		add(ledger, name, { location: "Room 1" });
	add(ledger, "Old", { status: "Discarded", location: "Store" });
}

test("check 9: two of three scanned, and the third is under Unchecked", async ({
	app,
}) => {
	await app.open([], threeAndOneDiscarded);
	await app.tab("Inventory").click();
	await app.tap("Start round");
	await app.tap("Scan");
	await app.showCodes(id(1));
	await expect(app.text("1 / 3")).toBeVisible();
	await app.showCodes(id(2));
	await expect(app.text("2 / 3")).toBeVisible();
	await app.tap("Back");
	await expect(app.text("2 / 3")).toBeVisible();
	await expect(app.tab("Unchecked 1")).toHaveAttribute("aria-selected", "true");
	await expect(app.button("Room 1, 1 of 3 left")).toBeVisible();
	await expect(app.row("Third")).toBeVisible();
	await expect(app.row("First")).toBeHidden();
	await app.tab("List").click();
	await expect(app.row("First")).toHaveAccessibleName(/· checked$/);
	await expect(app.row("Third")).toHaveAccessibleName(/not checked$/);
});

test("a walk past 50 labels, with repeats, strangers and a reload, exports the right rows", async ({
	app,
	page,
}) => {
	await app.open([], (ledger) => {
		for (let number = 1; number <= 52; number++)
			add(ledger, `PC-${number}`, {
				location: "Floor 1",
				user: `Desk ${number}`,
				serial: `SN-${number}`,
			});
		add(ledger, "Old", { status: "Discarded" });
		startRound(ledger, "Spring");
	});
	const openScanner = async () => {
		await app.tab("Inventory").click();
		await app.tap("Scan");
	};
	const show = async (code: string, text: string) => {
		await app.showCodes(code);
		await expect(app.text(text)).toBeVisible();
	};
	await openScanner();
	for (let number = 1; number <= 50; number++) {
		await show(id(number), `${number} / 52`);
		if (number % 20 === 0) await show(id(number - 19), "Already checked");
		if (number === 10) await show(id(53), "Discarded, not counted");
		if (number === 30) await show("STICKER-7", "Unknown code");
		if (number === 25) {
			await page.reload();
			await openScanner();
		}
	}
	await app.tap("Back");
	await app.tap("Check PC-51 by hand");
	await app.tap("In repair");
	await app.tap("Finish round");
	await expect(app.dialog()).toContainText("1 device is unchecked");
	await app.dialog().getByRole("button", { name: "Finish round" }).click();
	await expect(app.text("51 / 52")).toBeVisible();

	const rows = await rowsOf(await app.download("Export round results"));
	expect(
		rows.map((row) => [
			row["QR ID"],
			row.Name,
			row.Result,
			row.Method,
			row.Reason,
			row.Time instanceof Date,
		]),
	).toEqual([
		[id(52), "PC-52", "Not found", null, null, false],
		["STICKER-7", null, "Unknown code seen", null, null, true],
		[id(53), "Old", "Discarded device seen", null, null, true],
		[id(51), "PC-51", "Checked", "Manual", "In repair", true],
		...Array.from({ length: 50 }, (_, index) => [
			id(index + 1),
			`PC-${index + 1}`,
			"Checked",
			"Scan",
			null,
			true,
		]),
	]);
	expect(rows[4]).toMatchObject({
		Serial: "SN-1",
		Type: "PC",
		User: "Desk 1",
		Location: "Floor 1",
	});
});

test("two labels in view count once each, and the card holds still", async ({
	app,
	page,
}) => {
	await app.open([], (ledger) => [
		threeAndOneDiscarded(ledger),
		startRound(ledger, ""),
	]);
	await app.tab("Inventory").click();
	await app.tap("Scan");
	await app.showCodes(id(1), id(2));
	await expect(app.text("2 / 3")).toBeVisible();
	const card = page.getByRole("status").filter({ hasText: "Checked" });
	const shown = await card.innerText();
	for (let look = 0; look < 12; look++) {
		await app.readFrames(1);
		expect(await card.innerText()).toBe(shown);
	}
});

test("a device in the wrong room is flagged, and moves with one tap", async ({
	app,
}) => {
	await app.open([], (ledger) => [
		threeAndOneDiscarded(ledger),
		startRound(ledger, ""),
	]);
	await app.tab("Inventory").click();
	await app.tap("Scan");
	await app.tap("Set where you are");
	await app.search().fill("Room 2");
	await app.tap("Room 2, New");
	await app.showCodes(id(1));
	await expect(app.text("Checked, but recorded elsewhere")).toBeVisible();
	await app.tap("Move to Room 2");
	await app.showCodes(id(2));
	await expect(app.text("2 / 3")).toBeVisible();
	await app.tap("Back");
	await app.tap("Results so far");
	await expect(app.button("Found elsewhere, 2")).toBeVisible();
	await expect(app.row("First")).toContainText("Moved from Room 1");
	await expect(app.button("Move Second to Room 2")).toBeVisible();
	const { index } = await app.storedLedger();
	expect([1, 2].map((number) => index.byQrId(id(number)).location)).toEqual([
		"Room 2",
		"Room 1",
	]);
});

test("Detail checks by hand, and shows the last check after the round", async ({
	app,
}) => {
	await app.open([], (ledger) => [
		threeAndOneDiscarded(ledger),
		startRound(ledger, "Spring"),
	]);
	await app.row("First").click();
	await expect(app.text("Never")).toBeVisible();
	await app.tap("Mark checked");
	await app.dialog().getByRole("button", { name: "Mark checked" }).click();
	await expect(app.button("Mark unchecked")).toContainText("manual");
	await app.tap("Back");
	await app.tab("Inventory").click();
	await app.tap("Finish round");
	await app.dialog().getByRole("button", { name: "Finish round" }).click();
	await app.tap("Back");
	await expect(app.row("Spring")).toContainText("1 / 3");
	await app.tab("List").click();
	await app.row("First").click();
	await expect(app.text("Last checked")).toBeVisible();
	await expect(app.text("Never")).toBeHidden();
});

const setRoom = async (app, room: string) => {
	await app.tap(/^(Set where you are|In )/);
	await app.search().fill(room);
	await app.tap(room);
};

test("a label that stays in view is not read again when the room changes", async ({
	app,
	page,
}) => {
	await app.open([], (ledger) => [
		threeAndOneDiscarded(ledger),
		startRound(ledger, ""),
	]);
	await app.tab("Inventory").click();
	await app.tap("Scan");
	await setRoom(app, "Sales office");
	await app.showCodes(id(1));
	await expect(app.button("Move to Sales office")).toBeVisible();
	await app.tap("In Sales office");
	// Longer than a label may be out of view.
	await page.waitForTimeout(2000);
	await app.search().fill("Server room");
	await app.tap("Server room, New");
	await app.readFrames(5);
	await expect(app.button("It is in Server room")).toBeVisible();
	await app.tap("Back");
	await app.tap("Finish round");
	await app.dialog().getByRole("button", { name: "Finish round" }).click();
	await app.tap("Move all, Found elsewhere");
	await expect(app.row("First")).toContainText("Moved");
	const { index } = await app.storedLedger();
	expect(index.byQrId(id(1)).location).toBe("Sales office");
});

test("on a small phone, the card tells long rooms apart and shows its last button whole", async ({
	app,
	page,
}) => {
	const [north, east, west] = ["north", "east", "west"].map(
		(side) => `Main building, second floor, open-plan office ${side}`,
	);
	// 667 points, less the status bar.
	await page.setViewportSize({ width: 375, height: 667 - 20 });
	await app.open([], (ledger) => {
		for (const location of [north, east, west])
			add(ledger, "Reception desk laptop with the long name", {
				location,
				user: "Accounts payable and receivable, second desk",
			});
		startRound(ledger, "");
	});
	await app.tab("Inventory").click();
	await app.tap("Scan");
	await setRoom(app, east);
	await app.showCodes(id(1));
	await expect(app.button(`Move to ${east}`)).toHaveText(/east$/);
	await expect(app.text(/Recorded in .*north$/)).toBeVisible();
	const expectWhole = async (name: string) => {
		const hidden = await app.button(name).evaluate((button) => {
			const { left, bottom, width } = button.getBoundingClientRect();
			return !button.contains(
				document.elementFromPoint(left + width / 2, bottom - 1),
			);
		});
		expect(hidden).toBe(false);
	};
	await expectWhole("1 left in this room");
	await setRoom(app, west);
	await expect(app.button(`It is in ${west}`)).toHaveText(/west$/);
	await expectWhole(`It is in ${west}`);
});
