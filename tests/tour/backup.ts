import { backupOf } from "@/tests/support/backups";
import { add, memoryLedger } from "@/tests/support/ledgers";
import type { Guide } from "@/tests/tour/guide";

/** Years old, and further on in its numbering than the tour's ledger. */
async function lostPhoneBackup() {
	const ledger = { ...memoryLedger(), now: () => new Date(2020, 0, 6) };
	add(ledger, "Sales-01", { qrId: "EQ-000500" });
	const buffer = await backupOf(ledger);
	return { name: "backup.zip", mimeType: "application/zip", buffer };
}

export async function backupLeg({ app, page, look, dialog, confirm }: Guide) {
	await app.button("Back up").waitFor();
	await look("Backup reminder");
	await app.download("Back up");
	await app.button("Save to folder instead").waitFor();
	await look("Did you save it");
	await confirm("No");
	await app.tap("Remind me in a week");

	await app.menu("Settings");
	await app.download("Save to folder");
	await app.text(/^Backup saved as/).waitFor();
	await look("Backup saved");
	await app.pickFile("Restore a backup", await lostPhoneBackup());
	await app.button("Replace all data").waitFor();
	await look("Restore dialog");
	await page.getByRole("checkbox", { name: /^Number new devices/ }).click();
	await confirm("Cancel");

	await page.evaluate(() => localStorage.setItem("ledger-a\\head", "{"));
	await page.reload();
	await app.button("Share raw data").waitFor();
	await look("Unreadable ledger");
	await dialog("Start afresh", "Start afresh");
	await app.text("No equipment yet").waitFor();
	await look("Afresh");
}
