import type { Guide } from "@/tests/tour/guide";

export async function labelsLeg({ app, look }: Guide) {
	await app.menu("Print labels");
	await look("Print labels");
	await app.radio("Rolls and tapes").click();
	await look("Print labels on a roll");
	await app.tap("Back");
}
