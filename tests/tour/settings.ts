import type { Guide } from "@/tests/tour/guide";

export async function settingsLeg({ app, look, dialog }: Guide) {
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
}
