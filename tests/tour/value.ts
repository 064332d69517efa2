import type { Guide } from "@/tests/tour/guide";

export async function valueLeg({ app, look }: Guide) {
	await app.menu("Book value");
	await app.radio("Month end").click();
	await look("Book value");
	await app.tap(/left out,/);
	await look("Left out");
	await app.tap("Back");
	await app.tap("Back");
}
