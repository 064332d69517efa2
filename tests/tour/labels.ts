import { type Guide, LONG_NAME } from "@/tests/tour/guide";

export async function labelsLeg({ app, look }: Guide) {
	await app.menu("Print labels");
	await look("Print labels");
	await app.radio("Rolls and tapes").click();
	await look("Print labels on a roll");
	await app.tap("Back");
	await app.row(LONG_NAME).click();
	await app.tap("Print on a sheet or roll");
	await app.radio(/^Brother TZe/).click();
	await look("One label on a tape");
	await app.tap("Back");
	await app.tap("Back");
}
