import { type Guide, LONG_NAME } from "@/tests/tour/guide";

export async function importLeg({ app, look, confirm, reach }: Guide) {
	const CSV = `Asset Tag;Name;Category;Status;Purchased;RAM\nN-1;${LONG_NAME};Laptop;Lost;05/06/2024;16 GB\nN-2;Tablet;Slate;In use;tbd;\nEQ-000002;Renamed;;;;`;

	await app.menu("Import / Export");
	await look("Import / Export");
	await app.pickFile("Choose a file", {
		name: "office.csv",
		mimeType: "text/csv",
		buffer: Buffer.from(CSV),
	});
	await app.heading("Match columns").waitFor();
	await look("Match columns");
	await app.radio(/^Day first/).click();
	await reach(app.button(/^Asset Tag,/));
	await look("Column dialog");
	await confirm("Done");
	await app.tab(/^Unknown words/).click();
	await look("Unknown words");
	await app.tap("Preview");
	await app.heading("Preview").waitFor();
	await look("Preview");
	await app.tap("Confirm");
	await app.heading("Import finished").waitFor();
	await look("Import finished");
	await app.tap("Done");
}
