import type { Guide } from "@/tests/tour/guide";

export async function backupLeg({ app, page, look, dialog, confirm }: Guide) {
	await app.menu("Settings");
	await app.pickFile("Restore a backup", "tests/fixtures/format-1/backup.zip");
	await app.button("Replace all data").waitFor();
	await look("Restore dialog");
	await confirm("Cancel");

	await page.evaluate(() => localStorage.setItem("ledger-a\\head", "{"));
	await page.reload();
	await app.button("Share raw data").waitFor();
	await look("Unreadable ledger");
	await dialog("Start afresh", "Start afresh");
	await app.text("No equipment yet").waitFor();
	await look("Afresh");
}
