import { readFileSync } from "node:fs";
import { expect, test } from "@/tests/support/browserTest";
import { accessFaults } from "@/tests/support/pageFaults";
import { importUntidyLedger } from "@/tests/support/untidyLedger";

const EXPORT = "tests/fixtures/management-export.csv";

test("a management tool's export refreshes the ledger, and next month's takes six taps", async ({
	app,
	page,
}) => {
	const tick = (name: RegExp) => page.getByRole("checkbox", { name });
	const bySerial = async (serial: string) =>
		(await app.storedLedger()).index.bySerial(serial)[0];
	await app.open();
	await importUntidyLedger(app);
	await app.tap("Done");

	await app.menu("Import / Export");
	await app.pickFile("Choose a file", EXPORT);
	await app.radio("No, give new IDs").click();
	await app.tap("Preview");
	await expect(
		app.text(/^187 rows .* in the ledger, matched by serial number\.$/),
	).toBeVisible();
	await app.radio("Update them").click();
	await tick(/^Replace Name, .*: 9$/).click();
	await tick(/^Replace User, .*: 6$/).click();
	await expect(tick(/^Replace OS, Windows 11 → Windows/)).not.toBeChecked();
	await expect(app.tab("Updates")).toHaveAttribute("aria-selected", "true");
	expect(await accessFaults(page)).toEqual([]);
	await app.tap("Confirm");
	await app.tap("Done");
	await expect(app.radio("All 432")).toBeVisible();

	const later = readFileSync(EXPORT, "utf8").replace("LT-001", "LT-901");
	await app.tap("More");
	await app.tap("Import / Export");
	await app.pickFile("Choose a file", {
		name: "february.csv",
		mimeType: "text/csv",
		buffer: Buffer.from(later),
	});
	await expect(app.text(/^Matched as for management-export/)).toBeVisible();
	await app.tap("Preview");
	await expect(
		app.text(/^Answered and ticked as for management-export/),
	).toBeVisible();
	await app.tap("Confirm");
	await app.tap("Done");
	expect(await bySerial("PQ570E6")).toMatchObject({
		name: "LT-901",
		os: "Windows 11",
		model: "ThinkPad T14",
	});

	await page.reload();
	await app.menu("Import / Export");
	await app.tap("Undo import");
	await app.dialog().getByRole("button", { name: "Undo import" }).click();
	await expect(app.text(/^Undone/)).toBeVisible();
	expect((await bySerial("PQ570E6")).name).toBe("LT-001");
});
