import { addNote } from "@/services/ledger/datedNotes";
import { editDevice } from "@/services/ledger/devices";
import { addOwnField, removeOwnField } from "@/services/ledger/ownFields";
import { changeDecimals } from "@/services/ledger/settings";
import { historySheet } from "@/services/reports/historySheet";
import { writeXlsx } from "@/services/xlsx/writeXlsx";
import { add, launch, mapStorage, memoryLedger } from "@/tests/support/ledgers";
import { Cancelled } from "@/utils/progress";

async function rowsFor(ledger, devices = ledger.store.list("devices")) {
	const { rows } = await historySheet(ledger, devices);
	return Array.from({ length: rows.length }, (_, index) => rows.at(index));
}

const someMoment = { moment: expect.stringMatching(/^2027-01-06T09/) };

test("it has a row for each changed field and each note, the oldest first", async () => {
	const ledger = memoryLedger();
	const laptop = add(ledger, "Laptop", { user: "Dana", dueBack: "2027-01-20" });
	const dock = add(ledger, "Dock");
	const field = addOwnField(ledger, "PO");
	editDevice(
		ledger,
		dock.id,
		{ purchasePrice: 9900, [field.id]: "007" },
		"import",
	);
	addNote(ledger, laptop.id, { text: "=1+1" }, "batch");
	editDevice(ledger, laptop.id, { user: null, status: "UnderMaintenance" });
	addNote(ledger, dock.id, { text: "Delivered", day: "2026-12-01" });
	removeOwnField(ledger, field.id);
	changeDecimals(ledger, 0);

	const ofLaptop = [someMoment, "EQ-000001", "Laptop"];
	const ofDock = [someMoment, "EQ-000002", "Dock"];
	expect(await rowsFor(ledger)).toEqual([
		[
			{ day: "2026-12-01" },
			"EQ-000002",
			"Dock",
			"Dated note",
			null,
			"Delivered",
			"Edit",
		],
		[
			...ofDock,
			"Purchase price",
			null,
			{ minorUnits: 9900, decimals: 2 },
			"Import",
		],
		[...ofDock, "PO (removed)", null, "007", "Import"],
		[...ofLaptop, "Dated note", null, "=1+1", "Batch"],
		[...ofLaptop, "User", "Dana", null, "Edit"],
		[...ofLaptop, "Status", "In Operation", "Under Maintenance", "Edit"],
		[...ofLaptop, "Due back", { day: "2027-01-20" }, null, "Edit"],
		[...ofDock, "PO (removed)", "007", null, "Batch"],
	]);
	expect(await rowsFor(ledger, [laptop])).toHaveLength(4);
});

test("it reports its progress, and stops at a Cancel in either half", async () => {
	const ledger = memoryLedger();
	const devices = ["A", "B", "C"].map((name) => add(ledger, name));
	for (const { id } of devices) addNote(ledger, id, { text: "Seen" });
	const onProgress = jest.fn();
	const sheet = await historySheet(ledger, devices, onProgress);
	expect(onProgress.mock.calls).toEqual([0, 1, 2, 3, 4, 5].map((n) => [n, 6]));
	const cancel = () => {
		throw new Cancelled();
	};
	await expect(historySheet(ledger, devices, cancel)).rejects.toThrow(
		Cancelled,
	);
	await expect(writeXlsx(sheet, cancel)).rejects.toThrow(Cancelled);
});

test("its last row says so if stored notes are damaged", async () => {
	const storage = mapStorage(1);
	const { ledger, compact } = launch(storage);
	addNote(ledger, add(ledger, "Laptop").id, { text: "Seen" });
	compact();
	const { values } = storage.instances[0];
	for (const [key, value] of values)
		if (key.startsWith("datedNotes"))
			values.set(key, value.replace("Seen", "S"));
	expect(await rowsFor(launch(storage).ledger)).toEqual([
		[{ remark: expect.stringContaining("damaged") }],
	]);
});
