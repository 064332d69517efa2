import fc from "fast-check";
import { areaScope } from "@/domain/round/roundScope";
import {
	dropExpiredImportUndo,
	lastImport,
	undoImport,
} from "@/services/import/importUndo";
import { checkLedger } from "@/services/ledger/checkLedger";
import { byScan, checkDevice } from "@/services/ledger/checks";
import { deleteDevice, editDevice } from "@/services/ledger/devices";
import { lastCheckedAt } from "@/services/ledger/lastSeen";
import { openRound } from "@/services/ledger/roundMembership";
import {
	deleteFinishedRound,
	finishRound,
	resultRows,
	startRound,
} from "@/services/ledger/rounds";
import { tablesOf } from "@/services/ledger/wholeLedger";
import {
	add,
	memoryLedger,
	setStatus,
	undoable,
} from "@/tests/support/ledgers";
import { importColumn, importFile, lines } from "@/tests/support/spreadsheets";

const results = (ledger) =>
	resultRows(ledger, openRound(ledger))
		.map(({ name, outcome }) => `${name} ${outcome}`)
		.sort();

const inLab = () => areaScope({ locations: ["Lab"], kinds: [] });

describe("the currency", () => {
	const importEuros = () =>
		importColumn("Price", ["€12.50"], { answers: ["Use € for the ledger"] });

	test.each(["purchasePrice", "salePrice"])(
		"stays once a %s is in it",
		async (key) => {
			const { ledger } = await importEuros();
			add(ledger, "Mouse", { status: "Discarded", [key]: 9000 });
			expect(undoImport(ledger)).toEqual({ undone: 1, skipped: 0 });
			expect(ledger.settings().currencySymbol).toBe("€");
		},
	);

	test("goes back without one, and no later Undo brings a price into it", async () => {
		const { ledger } = await importEuros();
		const { id } = add(ledger, "Mouse", { purchasePrice: 9000 });
		const undoDelete = undoable(ledger, () => deleteDevice(ledger, id));
		undoImport(ledger);
		expect(ledger.settings().currencySymbol).toBe("$");
		expect(undoDelete).toThrow("no longer be undone");
	});
});

describe("Undo import", () => {
	const FILE = lines("Name", "A", "B");

	test("is offered for 30 days", async () => {
		const { ledger } = await importFile(FILE);
		const start = ledger.now().getTime();
		const later = (days) => () => new Date(start + days * 86_400_000);
		ledger.now = later(31);
		expect(lastImport(ledger)).toBeUndefined();
		expect(() => undoImport(ledger)).toThrow("no longer be undone");
		ledger.now = later(30);
		expect(undoImport(ledger).undone).toBe(2);
	});

	test("is no longer stored once it has expired", async () => {
		const { ledger } = await importFile(FILE);
		const start = ledger.now().getTime();
		const keptAfter = (days) => {
			ledger.now = () => new Date(start + days * 86_400_000);
			dropExpiredImportUndo(ledger);
			return ledger.store.count("keptUndos");
		};
		expect([keptAfter(30), keptAfter(31)]).toEqual([1, 0]);
	});

	test("stays on offer when it took nothing back", async () => {
		const { ledger, added } = await importFile(lines("Name", "A"));
		const undoEdit = undoable(ledger, () =>
			editDevice(ledger, added[0].id, { user: "Kim" }),
		);
		expect(undoImport(ledger)).toEqual({ undone: 0, skipped: 1 });
		undoEdit();
		expect(undoImport(ledger)).toEqual({ undone: 1, skipped: 0 });
	});

	describe.each([2, 3])("as format %i keeps it", (format) => {
		function keptAs(ledger) {
			const { roundId, ...kept } = lastImport(ledger);
			if (format === 2) ledger.store.put("keptUndos", { ...kept, format });
			return ledger;
		}

		test("lists its devices as removed from a round begun since", async () => {
			const { ledger, added } = await importFile(FILE);
			startRound(ledger, "");
			checkDevice(ledger, added[1].id, byScan(null));
			expect(undoImport(keptAs(ledger))).toEqual({ undone: 1, skipped: 1 });
			expect(results(ledger)).toEqual(["A Removed", "B Scanned"]);
		});

		test("leaves no trace in the round that it was made in", async () => {
			const ledger = memoryLedger();
			startRound(ledger, "");
			await importFile(FILE, { ledger });
			undoImport(keptAs(ledger));
			expect(results(ledger)).toEqual([]);
		});
	});

	test("of format 2 still knows a device that it moved out of a round's scope", async () => {
		const ledger = memoryLedger();
		const { id, qrId } = add(ledger, "A", { location: "Lab" });
		startRound(ledger, "", inLab());
		await importFile(lines("qrId,name,location", `${qrId},A,Hall`), { ledger });
		const asFormat2 = JSON.stringify({ ...lastImport(ledger), format: 2 })
			.replaceAll("Member", "NotFound")
			.replaceAll(',\\"hadCheck\\":false', "");
		ledger.store.put("keptUndos", JSON.parse(asFormat2));
		expect(undoImport(ledger)).toEqual({ undone: 1, skipped: 0 });
		expect(ledger.store.get("devices", id).location).toBe("Lab");
		expect(ledger.store.count("roundNotes")).toBe(0);
	});
});

describe("in a round begun since", () => {
	const ACTS = {
		move: (ledger, id) => editDevice(ledger, id, { location: "Hall" }),
		moveIn: (ledger, id) => editDevice(ledger, id, { location: "Lab" }),
		discard: (ledger, id) => setStatus(ledger, id, "Discarded"),
		revive: (ledger, id) => setStatus(ledger, id, "InOperation"),
		delete: deleteDevice,
	};

	/** Does the acts, starts a round of the Lab, and undoes them in reverse. */
	function undoneLate(fields, acts) {
		const ledger = memoryLedger();
		const { id } = add(ledger, "A", fields);
		const undos = acts.map(
			(act) =>
				ledger.store.get("devices", id) &&
				undoable(ledger, () => ACTS[act](ledger, id)),
		);
		startRound(ledger, "", inLab());
		const atStart = results(ledger);
		for (const undo of undos.filter(Boolean).reverse())
			expect(undo()).toEqual({ undone: 1, skipped: 0 });
		return { ledger, atStart };
	}

	test.each([
		["brought back joins it", { location: "Lab" }, "delete", "A NotFound"],
		["moved back in joins it", { location: "Lab" }, "move", "A NotFound"],
		[
			"moved back out stays in it",
			{ location: "Hall" },
			"moveIn",
			"A NotFound",
		],
		[
			"discarded again is removed",
			{ location: "Lab", status: "Discarded" },
			"revive",
			"A Removed",
		],
	])("a device that is %s", (_how, fields, act, row) => {
		expect(results(undoneLate(fields, [act]).ledger)).toEqual([row]);
	});

	test("any acts can be undone in reverse, and no device that it began with drops out of its results", () =>
		fc.assert(
			fc.asyncProperty(
				fc.record({
					location: fc.constantFrom("Lab", "Hall"),
					status: fc.constantFrom("InOperation", "Discarded"),
				}),
				fc.array(fc.constantFrom(...Object.keys(ACTS)), { maxLength: 6 }),
				async (fields, acts) => {
					const { ledger, atStart } = undoneLate(fields, acts);
					expect(results(ledger).length).toBeGreaterThanOrEqual(atStart.length);
					await checkLedger(tablesOf(ledger));
				},
			),
			{ seed: 5, numRuns: 150 },
		));
});

test("a device does not come back with a check from a round that has been deleted since", () => {
	const ledger = memoryLedger();
	const { id } = add(ledger, "A");
	startRound(ledger, "");
	checkDevice(ledger, id, byScan(null));
	const round = finishRound(ledger);
	const undo = undoable(ledger, () => deleteDevice(ledger, id));
	deleteFinishedRound(ledger, round.id);
	expect(undo().undone).toBe(1);
	expect(lastCheckedAt(ledger, id)).toBeNull();
});
