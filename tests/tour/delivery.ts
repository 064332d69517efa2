import { showBox } from "@/tests/support/barcodes";
import type { Guide } from "@/tests/tour/guide";

export async function deliveryLeg({ app, look, dialog, confirm }: Guide) {
	await app.tap("Add");
	await app.fill({ Name: "Reception laptop 01" });
	await app.tap("Scan the serial number");
	await showBox(app, "1P20W0004PUS", "SPF3K9Z2A");
	await app.row("20W0004PUS").waitFor();
	await app.row("PF3K9Z2A").waitFor();
	await look("Scan into a field");
	await app.showCodes();
	await app.tap("PF3K9Z2A");

	await app.tap("Add several");
	await look("Add several");
	await showBox(app, "1P20W0004PUS", "SPF4M1X7B");
	await app.row("20W0004PUS").waitFor();
	await app.row("PF4M1X7B").waitFor();
	await look("Choice of code");
	await app.tap("PF4M1X7B");
	await showBox(app, "CNK8181G2C");
	await app.row("CNK8181G2C").waitFor();
	await look("Doubtful code");
	await app.showCodes();
	await app.tap("CNK8181G2C");
	await look("Three devices");
	await dialog("1 code left out");
	await dialog("Reception laptop 03");
	await dialog("Give a number");
	await app.tap("Back");
	await look("Leave dialog");
	await confirm("Keep adding");
	await app.tap("Save all 3");
	await look("Devices added");
	await app.tap("Done");
}
