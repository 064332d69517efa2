import { type Guide, LONG_NAME } from "@/tests/tour/guide";

export async function importLeg({ app, look, confirm, reach, devices }: Guide) {
	const CSV = [
		LONG_NAME,
		"Asset Tag;Name;Category;Status;Purchased;Cost (£);RAM",
		`N-1;${LONG_NAME};Laptop;Lost;05/06/2024;;16 GB`,
		"N-2;Tablet;Slate;In use;soon;;",
		`;${LONG_NAME};Monitor;Spare;05/06/2024;189;`,
		"EQ-000002;Renamed;;;;;",
		"N-3;Dock;Dock;;05/06/2024;165;",
		"Total;;;;;189;",
	].join("\n");
	const pick = async (file) => {
		await app.pickFile("Choose a file", file);
		await app.heading("Match columns").waitFor();
	};

	await app.menu("Import / Export");
	await look("Import / Export");
	await pick("tests/fixtures/three-tabs.xlsx");
	await app.tap(/^Sheet/);
	await look("Sheet dialog");
	await app.radio("In use").click();
	await app.button(/^Sheet “In use”/).waitFor();
	await app.tap(/^Headings in row/);
	await look("Headings dialog");
	await confirm("Cancel");
	await app.tap("Back");

	await pick("tests/fixtures/not-all-devices.xlsx");
	await look("Hidden and struck rows");
	await app.tap("Back");

	await pick({
		name: "office.csv",
		mimeType: "text/csv",
		buffer: Buffer.from(CSV),
	});
	await look("Match columns");
	await app.radio(/^Day first/).click();
	await app.radio(/^Take the numbers/).click();
	await reach(app.button(/^Asset Tag,/));
	await look("Column dialog");
	await confirm("Done");
	await app.tab(/^Unknown words/).click();
	await look("Unknown words");
	await app.tap("Preview");
	await app.heading("Preview").waitFor();
	await look("Preview");
	for (const list of ["Errors", "New", "Skipped"]) {
		await app.tab(list).click();
		await look(`Preview of ${list}`);
	}
	await app.tap("Confirm");
	await app.heading("Import finished").waitFor();
	await look("Import finished");
	await app.tap("Undo import");
	await look("Undo import dialog");
	await confirm("Undo import");
	await app.heading("Import / Export").waitFor();

	const { serial } = devices.find(
		(device) => device.serial && device.status !== "Discarded",
	);
	await pick({
		name: "tool.csv",
		mimeType: "text/csv",
		buffer: Buffer.from(
			`Name,Serial,Health\n${LONG_NAME.toLowerCase().slice(1)},${serial},ok`,
		),
	});
	await look("Columns of a refresh");
	await app.tap("Preview");
	await app.radio("Update them").click();
	await app.page.getByRole("checkbox", { name: /^Replace Name/ }).click();
	await look("Preview of a refresh");
	await app.tap("Confirm");
	await app.tap("Done");
}
