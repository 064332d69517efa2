import type { Guide } from "@/tests/tour/guide";

export async function listLeg({ app, look, dialog }: Guide) {
	await look("List");
	await dialog("Sort");
	await dialog("More", "Close");
	await app.search().fill("nothing");
	await app.text("No matches").waitFor();
	await look("No matches");
	await app.tap("Clear");

	await app.open([]);
	await look("Empty list");
}
