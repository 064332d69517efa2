import type { Guide } from "@/tests/tour/guide";

export async function valueLeg({ app, look, dialog, confirm }: Guide) {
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
	await app.tap("Close and export");
	await look("Close a year");
	await confirm("Close the year");
	await app.button("Save to folder").waitFor();
	await look("A closed year");
	await app.tap("Reopen");
	await look("Reopen a year");
	await confirm("Reopen the year");
	await app.tap("Back");
}
