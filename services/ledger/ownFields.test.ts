import { anotherLike } from "@/domain/device/anotherLike";
import { readField } from "@/domain/device/fields";
import { showChanges } from "@/domain/device/historyText";
import { valuationDate } from "@/domain/value/valuation";
import { checkLedger } from "@/services/ledger/checkLedger";
import { deleteDevice, editDevice } from "@/services/ledger/devices";
import { historyOf } from "@/services/ledger/history";
import { undoInTurns } from "@/services/ledger/longBatch";
import {
	addOwnField,
	changeOwnField,
	removeFieldInTurns,
	removeOwnField,
} from "@/services/ledger/ownFields";
import { finishRound, resultRows, startRound } from "@/services/ledger/rounds";
import { changeDecimals } from "@/services/ledger/settings";
import { deleteAllData, tablesOf } from "@/services/ledger/wholeLedger";
import { bookToExport } from "@/services/ledger/yearBooks";
import { bookValueReport } from "@/services/reports/bookValueReport";
import { budgetReport } from "@/services/reports/budgetReport";
import { roundSheets } from "@/services/reports/roundSheet";
import { yearEndReport } from "@/services/reports/yearEndReport";
import {
	add,
	contentsOf,
	DOLLARS,
	memoryLedger,
	undoable,
} from "@/tests/support/ledgers";

function withDept() {
	const ledger = memoryLedger();
	const dept = addOwnField(ledger, "Dept").id;
	const [first, second] = ["A", "B"].map(
		(name) => editDevice(ledger, add(ledger, name).id, { [dept]: "Sales" }).id,
	);
	const valueOn = (id, key = dept) =>
		readField(ledger.store.get("devices", id), key);
	const names = () => ledger.fields().own.map(({ name }) => name);
	return { ledger, dept, first, second, valueOn, names };
}

test.each([
	[" ", /Enter a name/],
	["x".repeat(41), /at most 40 characters/],
	["serial NUMBER", /The app already has/],
	["purchasePrice", /The app already has/],
	["updatedAt", /The app already has/],
	["ＤÉPT\u200b", /already have a field named “Dept”/],
])("a field cannot be named %j", (name, refusal) => {
	const { ledger, names } = withDept();
	expect(() => addOwnField(ledger, name)).toThrow(refusal);
	const { id } = addOwnField(ledger, "💻".repeat(40));
	expect(() => changeOwnField(ledger, id, { name })).toThrow(refusal);
	expect(names()).toEqual(["Dept", "💻".repeat(40)]);
});

test("a 41st field is refused until one is removed", () => {
	const { ledger, dept } = withDept();
	for (let n = 2; n <= 40; n++) addOwnField(ledger, `Field ${n}`);
	expect(() => addOwnField(ledger, "One more")).toThrow(/at most 40 fields/);
	removeOwnField(ledger, dept);
	expect(addOwnField(ledger, "Dept").id).not.toBe(dept);
});

test("history follows a rename, and still names a field that was removed", () => {
	const { ledger, dept, first } = withDept();
	const texts = () =>
		historyOf(ledger, first)
			.flatMap((entry) => showChanges(entry, DOLLARS, ledger.fields()))
			.map(({ text }) => text);
	changeOwnField(ledger, dept, { name: "Team" });
	expect(texts()).toEqual(["Team: Blank → Sales"]);
	expect(removeOwnField(ledger, dept)).toBe(2);
	expect(texts()[0]).toBe("Team (removed): Sales → Blank");
	expect(() => editDevice(ledger, first, { [dept]: "Ops" })).toThrow(
		/no longer/,
	);
});

test("a removal in turns is stored whole or not at all, and its Undo brings every value back", async () => {
	const { ledger, dept, names } = withDept();
	for (let n = 0; n < 250; n++)
		editDevice(ledger, add(ledger, `PC-${n}`).id, { [dept]: `Team ${n}` });
	const before = contentsOf(ledger);
	const cancelAtEnd = (done, total) =>
		done === total ? Promise.reject(new Error("Cancelled")) : undefined;
	await expect(removeFieldInTurns(ledger, dept, cancelAtEnd)).rejects.toThrow();
	expect([names(), contentsOf(ledger)]).toEqual([["Dept"], before]);

	const { batch, turns } = await removeFieldInTurns(ledger, dept, () => {});
	expect([batch.changed, turns.length, names()]).toEqual([252, 3, []]);
	await checkLedger(tablesOf(ledger));
	const undos = turns.map(({ undo }) => undo);
	expect(undos.map(({ steps }) => steps.length)).toEqual([101, 100, 52]);
	expect(await undoInTurns(ledger, undos, () => {})).toEqual({
		undone: 252,
		skipped: 0,
	});
	expect([names(), contentsOf(ledger)]).toEqual([["Dept"], before]);
});

describe("a late Undo", () => {
	test("of clearing a value waits until its field is back", () => {
		const { ledger, dept, first, valueOn } = withDept();
		const undo = undoable(ledger, () =>
			editDevice(ledger, first, { [dept]: null }),
		);
		const undoRemoval = undoable(ledger, () => removeOwnField(ledger, dept));
		expect(undo()).toEqual({ undone: 0, skipped: 1 });
		undoRemoval();
		undo();
		expect(valueOn(first)).toBe("Sales");
	});

	test("of adding a field leaves one that has been filled since", () => {
		const { ledger, first, names } = withDept();
		const undo = undoable(ledger, () => addOwnField(ledger, "Floor"));
		editDevice(ledger, first, { [ledger.fields().own[1].id]: "3" });
		expect(undo()).toEqual({ undone: 0, skipped: 1 });
		expect(names()).toEqual(["Dept", "Floor"]);
	});

	test("of an act that added several keeps only those that are still in use", () => {
		const { ledger, first, second, names, valueOn } = withDept();
		let floor;
		const undo = undoable(ledger, () => {
			floor = addOwnField(ledger, "Floor").id;
			editDevice(ledger, first, { [floor]: "3" });
			editDevice(ledger, second, { [addOwnField(ledger, "IMEI").id]: "1" });
		});
		editDevice(ledger, first, { user: "Kim" });
		expect(undo()).toEqual({ undone: 1, skipped: 1 });
		expect([names(), valueOn(first, floor)]).toEqual([["Dept", "Floor"], "3"]);
	});

	test("of a removal brings the field back though a device has changed", () => {
		const { ledger, dept, first, second, names, valueOn } = withDept();
		const undo = undoable(ledger, () => removeOwnField(ledger, dept));
		editDevice(ledger, first, { user: "Kim" });
		expect(undo()).toEqual({ undone: 1, skipped: 1 });
		expect([names(), valueOn(second)]).toEqual([["Dept"], "Sales"]);
	});

	test("of a removal waits until the name is free again", () => {
		const { ledger, dept, first, valueOn } = withDept();
		const undo = undoable(ledger, () => removeOwnField(ledger, dept));
		const { id } = addOwnField(ledger, "dept");
		const before = contentsOf(ledger);
		expect(undo).toThrow(/Dept cannot come back/);
		expect(contentsOf(ledger)).toEqual(before);
		changeOwnField(ledger, id, { name: "Team" });
		undo();
		expect(valueOn(first)).toBe("Sales");
	});

	test("of a delete brings no value of a field that has gone", () => {
		const { ledger, dept, first } = withDept();
		const undo = undoable(ledger, () => deleteDevice(ledger, first));
		removeOwnField(ledger, dept);
		undo();
		expect(ledger.store.get("devices", first).own).toBeNull();
	});

	test("of a removal gives its value to a device that came back meanwhile, or counts it", () => {
		const { ledger, dept, first, second, valueOn } = withDept();
		const floor = addOwnField(ledger, "Floor").id;
		const before = editDevice(ledger, first, { [floor]: "3" });
		const undoDeletes = undoable(ledger, () =>
			[first, second].map((id) => deleteDevice(ledger, id)),
		);
		const [undoDept, undoFloor] = [dept, floor].map((key) =>
			undoable(ledger, () => removeOwnField(ledger, key)),
		);
		undoDeletes();
		editDevice(ledger, second, { user: "Kim" });
		expect(undoDept()).toEqual({ undone: 1, skipped: 1 });
		expect([valueOn(first), valueOn(first, floor)]).toEqual(["Sales", null]);
		undoFloor();
		expect(ledger.store.get("devices", first)).toEqual(before);
	});
});

test.each([
	[
		"a value of no field",
		(tables) => ({ ownFields: tables.ownFields.slice(1) }),
		/EQ-000001 has a value of no field/,
	],
	[
		"twin names",
		({ ownFields: [dept] }) => ({
			ownFields: [dept, { ...dept, id: "own-ffff", name: "DEPT" }],
		}),
		/Two fields are named/,
	],
	[
		"more lines than fields",
		({ devices }) => ({
			devices: devices.map((it) => ({ ...it, own: `${it.own}\nOps` })),
		}),
		/invalid own/,
	],
	[
		"more fields than lines",
		({ devices }) => ({
			devices: devices.map((it) => ({
				...it,
				own: it.own.replace("\n", " ffff\n"),
			})),
		}),
		/invalid own/,
	],
])("a backup with %s is refused", async (_, damage, refusal) => {
	const tables = tablesOf(withDept().ledger);
	await expect(checkLedger({ ...tables, ...damage(tables) })).rejects.toThrow(
		refusal,
	);
});

test("Delete all data takes the fields too", () => {
	const { ledger, names } = withDept();
	deleteAllData(ledger);
	expect(names()).toEqual([]);
});

test("another like this copies an own value only if a second device has it, and never a loan or a sale", () => {
	const { ledger, dept, first } = withDept();
	const imei = addOwnField(ledger, "IMEI").id;
	const original = editDevice(ledger, first, {
		[imei]: "0044",
		status: "Discarded",
		salePrice: 100,
		dueBack: "2027-02-01",
	});
	const copy = anotherLike(original, ledger.store.list("devices"));
	expect(
		[dept, imei, "salePrice", "dueBack"].map((key) =>
			readField(copy, key as any),
		),
	).toEqual(["Sales", null, null, null]);
});

test("only a Discarded device has a sale price, and it keeps its value with other decimals", () => {
	const ledger = memoryLedger();
	expect(add(ledger, "Kept", { salePrice: 100 }).salePrice).toBeNull();
	const { id } = add(ledger, "Sold", { status: "Discarded", salePrice: 4550 });
	expect(() => changeDecimals(ledger, 0)).toThrow(/Sold was sold for \$45.50/);
	changeDecimals(ledger, 3);
	expect(ledger.store.get("devices", id).salePrice).toBe(45_500);
	expect(
		editDevice(ledger, id, { status: "InOperation" }).salePrice,
	).toBeNull();
});

const lastColumn = ({ headings, rows }) => [
	headings.at(-1),
	...rows.map((row) => row[headings.length - 1] ?? null),
];

test("finance's exports end with the ticked fields, for a device that is left out too", async () => {
	const { ledger, dept, first } = withDept();
	addOwnField(ledger, "IMEI");
	editDevice(ledger, first, {
		purchaseDate: "2020-01-10",
		purchasePrice: 1200,
		usefulLifeYears: 4,
	});
	const today = "2027-01-06";
	async function lastColumns() {
		const [devices, own] = [ledger.list.sorted(), ledger.fields().inReports];
		const reports = [
			await bookValueReport(devices, valuationDate(today), DOLLARS, today, own),
			await yearEndReport(bookToExport(ledger, 2026 * 12 + 11), today),
			budgetReport(devices, valuationDate(today), DOLLARS, today, own),
		];
		return reports.map(({ sheets }) => lastColumn(sheets[1]));
	}
	expect((await lastColumns()).map(([heading]) => heading)).toEqual([
		"Note",
		"Noted on",
		"Purchase price",
	]);
	changeOwnField(ledger, dept, { isInReports: true });
	expect(await lastColumns()).toEqual([
		["Dept", "Sales", "Sales"],
		["Dept", "Sales", "Sales"],
		["Dept", "Sales", "Sales"],
	]);
});

test("a finished round exports the values of its finish, even of a field that is ticked later", () => {
	const { ledger, dept, first, second } = withDept();
	startRound(ledger, "Spring");
	const round = finishRound(ledger);
	editDevice(ledger, first, { [dept]: "Ops" });
	deleteDevice(ledger, second);
	changeOwnField(ledger, dept, { isInReports: true });
	const [sheet] = roundSheets(
		round,
		resultRows(ledger, round),
		ledger.fields().inReports,
	);
	expect(lastColumn(sheet)).toEqual(["Dept", "Sales", "Sales"]);
});
