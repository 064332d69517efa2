import type { Guide } from "@/tests/tour/guide";

export async function valueLeg({ app, look, dialog }: Guide) {
	const list = async (line: RegExp, place: string) => {
		await app.tap(line);
		await look(place);
		await app.tap("Back");
	};
	await app.menu("Book value");
	await app.radio("Month end").click();
	await look("Book value");
	await list(/left out,/, "Left out");
	await list(/^Past their life,/, "Past their life");
	await app.radio("Year").click();
	await look("Year");
	await dialog(/^Year ends with/);
	await list(/^Additions,/, "Additions");
	await app.tap("Back");
}
