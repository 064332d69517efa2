import { expect, test } from "@/tests/support/browserTest";

const csv = (text: string) => ({
	name: "rooms.csv",
	mimeType: "text/csv",
	buffer: Buffer.from(text),
});

test("columns are joined, and a slip in an answer is put right", async ({
	app,
	page,
}) => {
	await app.open();
	await app.tap("Import");
	await app.pickFile(
		"Choose a file",
		csv(
			"Sticker,Make,Model,Building,Room\nEQ-000777,Dell,P24,North,101\nEQ-000778,HP,Q24,South,101",
		),
	);
	await app.radio("Yes, use it").click();
	await app.radio("No, give new IDs").click();
	await expect(app.button("Sticker, EQ-000777: New field")).toBeVisible();
	await app.radio("Yes, use it").click();
	await expect(app.button("Sticker, EQ-000777: QR ID")).toBeVisible();
	await expect(app.button("Building, North: Part of Location")).toBeVisible();

	await app.tap(/^Make,/);
	await page.getByRole("checkbox", { name: "Model (now Model)" }).click();
	await page.getByRole("checkbox", { name: /^Join with Model/ }).click();
	await app.tap("Done");
	await app.tap("Preview");
	await app.tap("Confirm");
	await app.heading("Import finished").waitFor();
	const ledger = await app.storedLedger();
	expect(ledger.store.list("devices")).toMatchObject([
		{ qrId: "EQ-000777", model: "Dell P24", location: "North 101" },
		{ qrId: "EQ-000778", model: "HP Q24", location: "South 101" },
	]);
	expect(ledger.fields().own).toEqual([]);
});

test("hidden and struck rows are asked about before the preview", async ({
	app,
}) => {
	await app.open();
	await app.tap("Import");
	await app.pickFile("Choose a file", "tests/fixtures/not-all-devices.xlsx");
	await expect(app.button("Answer above to preview")).toBeDisabled();
	await app.radio("No, leave it out").first().click();
	await app.radio("Yes, as Discarded").last().click();
	await app.tap("Preview");
	await app.tap("Confirm");
	await app.heading("Import finished").waitFor();
	expect((await app.storedLedger()).store.list("devices")).toMatchObject([
		{ qrId: "K-1", status: "InOperation" },
		{ qrId: "K-3", status: "Discarded" },
		{ qrId: "K-4", status: "InOperation" },
	]);
});
