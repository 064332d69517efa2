import { IMPORT_UNDO } from "@/services/import/importUndo";
import { notesOf } from "@/services/ledger/datedNotes";
import { undoKeptAct } from "@/services/ledger/keptUndo";
import { deviceSheet } from "@/services/reports/deviceSheet";
import { writeXlsx } from "@/services/xlsx/writeXlsx";
import { add, contentsOf, memoryLedger } from "@/tests/support/ledgers";
import { importFile, lines } from "@/tests/support/spreadsheets";

const textsOf = (ledger, { id }) => notesOf(ledger, id).map(({ text }) => text);
const SPARE = lines("Asset Tag,Name,Status", "EQ-000001,Laptop,Spare");

test("a new device's status word is a dated note, once, and goes with Undo import", async () => {
	const ledger = memoryLedger();
	const { added } = await importFile(SPARE, { ledger });
	expect(added[0].notes).toBeNull();
	expect(notesOf(ledger, added[0].id)).toMatchObject([
		{ text: "Status: Spare", day: "2027-01-06", way: "import" },
	]);
	const before = contentsOf(ledger);
	await importFile(SPARE, { ledger });
	expect(contentsOf(ledger)).toEqual(before);
	expect(undoKeptAct(ledger, IMPORT_UNDO)).toEqual({ undone: 1, skipped: 0 });
	expect(contentsOf(ledger)).toMatchObject({ devices: [], datedNotes: [] });
});

test.each([
	["the same status", {}, {}, ["Status: Spare"]],
	["another status", { status: "UnderMaintenance" }, {}, ["Status: Spare"]],
	["the word in its Notes", { notes: "Old\nStatus: Spare" }, {}, []],
	[
		"a status that is kept",
		{ status: "Discarded" },
		{ withBlanksOnly: true },
		[],
	],
	["the note unticked", {}, { fieldTicks: { "note:status": false } }, []],
])("a stored device with %s", async (_, fields, options, texts) => {
	const ledger = memoryLedger();
	const device = add(ledger, "Laptop", fields);
	await importFile(SPARE, { ledger, ...options });
	expect(textsOf(ledger, device)).toEqual(texts);
	expect(ledger.store.get("devices", device.id).notes).toBe(device.notes);
});

const LENT = { user: "Kim", dueBack: "2027-01-20" };

test("a row with a new user clears Due back, which the preview and the summary say", async () => {
	const ledger = memoryLedger();
	const { id } = add(ledger, "Laptop", LENT);
	const { plan } = await importFile(lines("Asset Tag,User", "EQ-000001,Lee"), {
		ledger,
	});
	expect(plan.updates[0].taken).toContainEqual(
		expect.objectContaining({ key: "dueBack", from: LENT.dueBack, to: null }),
	);
	expect(ledger.store.get("devices", id).dueBack).toBeNull();
	expect(ledger.store.get("keptUndos", IMPORT_UNDO).summary).toMatch(
		/Due back cleared$/,
	);
});

test("a row that holds the date keeps it, in the app's own export too", async () => {
	const ledger = memoryLedger();
	const device = add(ledger, "Laptop", LENT);
	const edited = await deviceSheet(
		[{ ...device, user: "Lee" }],
		2,
		"2027-01-06",
	);
	for (const [file, user] of [
		[await writeXlsx(edited), "Lee"],
		[lines("Asset Tag,User,Due back", "EQ-000001,Noor,2027-01-20"), "Noor"],
	] as const) {
		await importFile(file, { ledger });
		expect(ledger.store.get("devices", device.id)).toMatchObject({
			...LENT,
			user,
		});
	}
});
