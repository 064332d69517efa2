import { readFileSync } from "node:fs";
import { summariseRound } from "@/domain/round/roundSummary";
import { foundInTheEnd } from "@/domain/round/sequel";
import {
	byScan,
	markFound,
	recordScan,
	seeDevice,
} from "@/services/ledger/checks";
import { deleteDevice, editDevice } from "@/services/ledger/devices";
import { undoKeptAct } from "@/services/ledger/keptUndo";
import { lastCheckedAt, roundThatMissed } from "@/services/ledger/lastSeen";
import { listingOf } from "@/services/ledger/listing";
import { openRound } from "@/services/ledger/roundMembership";
import {
	moveFound,
	sequelOf,
	sinceTheRound,
} from "@/services/ledger/roundSequel";
import {
	deleteFinishedRound,
	finishRound,
	openProgress,
	resultRows,
	startFollowUp,
	startRound,
} from "@/services/ledger/rounds";
import { roundReport } from "@/services/reports/roundReport";
import { roundSheets } from "@/services/reports/roundSheet";
import { unpackWrite } from "@/services/storage/format";
import { backupOf, mapFiles, restore } from "@/tests/support/backups";
import {
	add,
	contentsOf,
	launch,
	mapInstance,
	memoryLedger,
	setStatus,
	undoable,
} from "@/tests/support/ledgers";

const LAB = { locations: ["Lab"], kinds: [] };

function office(scope = null) {
	const ledger = memoryLedger();
	const [a, b, c, d] = ["A", "B", "C", "D"].map((name) =>
		add(ledger, name, { location: "Office" }),
	);
	startRound(ledger, "Spring", scope);
	const rows = (round = openRound(ledger)) => resultRows(ledger, round);
	const rowOf = ({ id }, round?) =>
		rows(round).find((it) => it.deviceId === id);
	return {
		ledger,
		a,
		b,
		c,
		d,
		rows,
		rowOf,
		see: ({ id }, room = null) => seeDevice(ledger, id, byScan(room)),
		put: ({ id }, location) => editDevice(ledger, id, { location }),
		sequel: (device, round = openRound(ledger)) =>
			sequelOf(ledger, round, rowOf(device, round)),
		moveAll: (round = openRound(ledger)) =>
			moveFound(ledger, round, rows(round)),
		locationOf: ({ id }) => ledger.store.get("devices", id).location,
	};
}

function reportOf(ledger, round) {
	const rows = resultRows(ledger, round);
	return roundReport(
		round,
		summariseRound(round, rows),
		ledger.now().toISOString(),
		sinceTheRound(ledger, round, rows),
	);
}

const readFixture = (name: string) =>
	JSON.parse(
		readFileSync(`${__dirname}/../../tests/fixtures/format-2/${name}`, "utf8"),
	);

function ledgerOfFormat2() {
	const { keys } = readFixture("stored.json");
	const instance = mapInstance(new Map(Object.entries<string>(keys)));
	return launch({ instances: [instance], marker: mapInstance() }).ledger;
}

describe.each([
	["counted", null],
	["also seen", LAB],
])("Move, for a device that was %s,", (_how, scope) => {
	test("leaves out what a later round has seen in another room, while that is open and after", () => {
		const { ledger, a, b, c, see, sequel, moveAll, locationOf } = office(scope);
		for (const device of [a, b, c]) see(device, "Hall");
		const first = finishRound(ledger);
		startRound(ledger, "Summer", scope);
		see(a, "Office");
		see(b, "Store");
		see(c);
		const sequels = () => [a, b, c].map((it) => sequel(it, first));
		expect(sequels()).toEqual(["SeenElsewhere", "SeenElsewhere", "ToMove"]);
		finishRound(ledger);
		expect(sequels()).toEqual(["SeenElsewhere", "SeenElsewhere", "ToMove"]);
		expect(moveAll(first)).toBe(1);
		expect([a, b, c].map(locationOf)).toEqual(["Office", "Office", "Hall"]);
	});

	test("leaves out what was moved and put back, until it is seen there again", () => {
		const { ledger, a, b, c, see, put, sequel, moveAll } = office(scope);
		for (const device of [a, b, c]) see(device, "Hall");
		for (const room of ["Hall", "Office"])
			for (const device of [a, b]) put(device, room);
		see(b, "Hall");
		expect([a, b].map((it) => sequel(it))).toEqual(["Relocated", "ToMove"]);
		const round = finishRound(ledger);
		expect(moveAll(round)).toBe(2);
		put(c, "Office");
		expect([a, b, c].map((it) => sequel(it, round))).toEqual([
			"Relocated",
			"Moved",
			"Relocated",
		]);
		expect(moveAll(round)).toBe(0);
	});

	test("follows a sighting that comes after a move", () => {
		const { ledger, a, see, moveAll, locationOf } = office(scope);
		see(a, "Hall");
		moveAll();
		see(a, "Store");
		moveAll(finishRound(ledger));
		expect(locationOf(a)).toBe("Store");
	});

	test("fills in a blank location", () => {
		const { ledger, a, see, put, rowOf, moveAll, locationOf } = office(scope);
		put(a, null);
		see(a, "Hall");
		expect(rowOf(a).finding).toBe("Misplaced");
		expect(moveAll()).toBe(1);
		expect(locationOf(a)).toBe("Hall");
		expect(rowOf(a, finishRound(ledger))).toMatchObject({
			location: null,
			reason: "Location filled in",
		});
	});

	test("is called done only if the device is recorded where it was found", () => {
		const { ledger, a, b, c, see, put, sequel } = office(scope);
		for (const device of [a, b, c]) see(device, "Hall");
		const round = finishRound(ledger);
		put(a, "hall");
		put(b, "Store");
		put(c, "OFFICE");
		expect([a, b, c].map((it) => sequel(it, round))).toEqual([
			"Moved",
			"Relocated",
			"ToMove",
		]);
	});
});

test("a label seen while its device was Discarded is evidence too", () => {
	const { ledger, a, see, sequel } = office();
	see(a, "Hall");
	const first = finishRound(ledger);
	startRound(ledger, "Summer");
	setStatus(ledger, a.id, "Discarded");
	see(a, "Office");
	finishRound(ledger);
	setStatus(ledger, a.id, "InOperation");
	expect(sequel(a, first)).toBe("SeenElsewhere");
});

test("an Also seen row is frozen as its device was at the finish", () => {
	const { ledger, a, see, rowOf } = office(LAB);
	see(a, "Hall");
	editDevice(ledger, a.id, {
		name: "Renamed",
		user: "Desk 2",
		location: "Hall",
	});
	const round = finishRound(ledger);
	editDevice(ledger, a.id, { name: "Later" });
	expect(rowOf(a, round)).toMatchObject({
		outcome: "AlsoSeen",
		name: "Renamed",
		user: "Desk 2",
		location: "Office",
		foundAt: "Hall",
		reason: "Moved from Office",
	});
});

describe("Found it", () => {
	test("is a check with its time, which Undo takes back and a backup keeps", async () => {
		const { ledger, a, sequel } = office();
		const round = finishRound(ledger);
		const before = contentsOf(ledger);
		undoable(ledger, () => markFound(ledger, a.id))();
		expect(contentsOf(ledger)).toEqual(before);

		ledger.now = () => new Date("2027-02-01T10:00:00.000Z");
		markFound(ledger, a.id);
		expect(sequel(a, round)).toBe("TurnedUp");
		expect(ledger.store.get("devices", a.id)).toBe(a);
		const restored = memoryLedger();
		await restore(restored, mapFiles(), await backupOf(ledger));
		expect(roundThatMissed(restored, a.id)).toBeUndefined();
		expect(lastCheckedAt(restored, a.id)).toBe("2027-02-01T10:00:00.000Z");
	});

	test("outlasts the round that it answered, and does not answer for a later one, whatever the clock says", () => {
		const { ledger, a, rowOf, sequel } = office();
		const first = finishRound(ledger);
		startRound(ledger, "Summer");
		const second = finishRound(ledger);
		markFound(ledger, a.id);
		deleteFinishedRound(ledger, second.id);
		expect(roundThatMissed(ledger, a.id)).toBeUndefined();

		ledger.now = () => new Date(2020, 0, 1);
		startRound(ledger, "Autumn");
		const third = finishRound(ledger);
		expect(roundThatMissed(ledger, a.id).name).toBe("Autumn");
		expect(rowOf(a, third).reason).toBeNull();
		expect([first, third].map((it) => sequel(a, it))).toEqual([
			"TurnedUp",
			"StillMissing",
		]);
	});

	test("counts in an open round that is looking for the device, and leaves any other alone", () => {
		const { ledger, a, b, put, rows } = office();
		finishRound(ledger);
		put(a, "Lab");
		startRound(ledger, "Summer", LAB);
		for (const { id } of [a, b]) markFound(ledger, id);
		expect(openProgress(ledger)).toEqual({ checked: 1, total: 1 });
		expect(rows()).toHaveLength(1);
		expect([a, b].map(({ id }) => roundThatMissed(ledger, id))).toEqual([
			undefined,
			undefined,
		]);
	});

	test("does not answer for a round that format 2 began and that finishes later", () => {
		const ledger = ledgerOfFormat2();
		const { id } = ledger.index.byQrId("EQ-000003");
		// It stands in for a device that the open round did not yet count.
		ledger.store.put("finds", {
			deviceId: id,
			at: ledger.now().toISOString(),
			afterRound: 0,
		});
		expect(roundThatMissed(ledger, id)).toBeUndefined();
		finishRound(ledger);
		expect(roundThatMissed(ledger, id).name).toBe("Winter");
	});
});

test("the report and the export say how the round ended, and keep its counts", () => {
	const { ledger, a, b, c, d, see, rows } = office();
	const [e, f] = ["E", "F"].map((name) => add(ledger, name));
	see(a);
	const round = finishRound(ledger);
	const signed = reportOf(ledger, round);
	expect(signed.tables.at(-1)).toMatchObject({
		rows: [],
		note: "Still missing: 5",
	});

	markFound(ledger, b.id);
	setStatus(ledger, d.id, "Discarded");
	deleteDevice(ledger, e.id);
	expect(startFollowUp(ledger, round).scope).toMatchObject({
		deviceIds: [c.id, f.id],
	});
	see(c);
	const endings = [
		["B", "Turned up since"],
		["C", "Turned up since"],
		["D", "Discarded since"],
		["E", "Deleted since"],
		["F", "Still missing"],
	];
	const report = reportOf(ledger, round);
	const part = report.tables.at(-1);
	expect(part.title).toBe("Since the round");
	expect(part.lead).toMatch(/^3 of 6 found in the end, as of [56] Jan 2027/);
	expect(part.rows.map((row) => [row[1], row[3]])).toEqual(endings);
	expect(report.headline).toBe(signed.headline);
	expect(report.tables.slice(0, -1)).toEqual(signed.tables.slice(0, -1));

	const since = sinceTheRound(ledger, round, rows(round));
	const [, summary, sheet] = roundSheets(round, rows(round), [], since);
	expect(sheet.name).toBe("Since the round");
	expect(sheet.rows.map((row) => [row[1], row[5]])).toEqual(endings);
	expect(summary.rows).toEqual(
		expect.arrayContaining([
			["Not found", 5],
			["Found in the end", 3],
			["Still missing", 1],
		]),
	);
	expect(foundInTheEnd(since)).toBe("3 of 6 found in the end");
});

test("a device that turned up stays found once it is deleted, also after a restore", async () => {
	const { ledger, a, b, c, d, see } = office();
	const round = finishRound(ledger);
	const answer = (from) =>
		foundInTheEnd(sinceTheRound(from, round, resultRows(from, round)));
	markFound(ledger, a.id);
	startFollowUp(ledger, round);
	see(b);
	see(c);
	deleteDevice(ledger, c.id);
	expect(answer(ledger)).toBe("3 of 4 found in the end");
	finishRound(ledger);
	for (const { id } of [a, b, d]) deleteDevice(ledger, id);
	expect(answer(ledger)).toBe("3 of 4 found in the end");
	const restored = memoryLedger();
	await restore(restored, mapFiles(), await backupOf(ledger));
	expect(answer(restored)).toBe("3 of 4 found in the end");
});

test("a follow-up's exceptions are its missing and the misplaced, and its rows do not repeat its scope", () => {
	const { ledger, a, b, c, d, see, rowOf } = office();
	see(a);
	see(b);
	startFollowUp(ledger, finishRound(ledger));
	see(a, "Office");
	see(b, "Hall");
	see(c, "Office");
	const round = finishRound(ledger);
	const { headline, tables } = reportOf(ledger, round);
	expect(headline).toBe("1 of 2 devices checked, with 2 exceptions");
	expect(tables.find(({ title }) => title === "Also seen (1)").rows[0][1]).toBe(
		"B",
	);
	expect(rowOf(d, round).reason).toBeNull();
	startRound(ledger, "Summer");
	expect(rowOf(d).reason).toBe("Also missing last time");
});

test("rounds that earlier formats finished read as they did", () => {
	const headlines = (ledger) =>
		ledger.store
			.list("rounds")
			.filter(({ finishedAt }) => finishedAt)
			.map((round) => reportOf(ledger, round).headline);
	expect(headlines(ledgerOfFormat2())).toEqual([
		"2 of 5 devices checked, with 5 exceptions",
		"1 of 3 devices checked, with 3 exceptions",
	]);
	const read = (location, foundAt, outcome = "Scanned") => {
		const cells = ["a", "A", "A", "PC", null, location, foundAt, outcome];
		const { rows } = unpackWrite(
			["roundResults", "r", { id: "r", rows: [cells] }],
			2,
		).row as any;
		const { sections } = summariseRound(
			{ number: 0, state: "Finished" } as any,
			rows,
		);
		return sections
			.filter((it) => it.exceptions.length > 0)
			.map(({ key }) => key);
	};
	expect([
		read(null, "Hall"),
		read("Lab", "Hall"),
		read("Lab", "lab", "AlsoSeen"),
	]).toEqual([[], ["Elsewhere"], ["AlsoSeen"]]);
});

test("a code that is given to a device later does not outweigh a newer sighting of it", () => {
	const { ledger, a, see, rowOf } = office();
	recordScan(ledger, { kind: "unknown", code: "SERIAL-A" }, byScan("Hall"));
	see(a, "Office");
	editDevice(ledger, a.id, { serial: "SERIAL-A" });
	expect(rowOf(a)).toMatchObject({ foundAt: "Office", finding: null });
});

test("the list's Not found follows Found it", () => {
	const { ledger, a } = office();
	finishRound(ledger);
	const filter = { query: "", notFound: "yes" } as const;
	expect(listingOf(ledger, filter).rows).toHaveLength(4);
	markFound(ledger, a.id);
	expect(listingOf(ledger, filter).rows).toHaveLength(3);
});

test("an Undo that format 2 kept still knows its checked and its also seen devices as unchanged", () => {
	const ledger = ledgerOfFormat2();
	const { checks, roundNotes } = readFixture("contents.json");
	const steps = [checks[0].deviceId, roundNotes[0].row.deviceId].map(
		(deviceId) => {
			const { revision } = ledger.store.get("devices", deviceId);
			const check = checks.find((it) => it.deviceId === deviceId);
			const photos = ledger.index.rowsOf("photos", deviceId);
			const notes = roundNotes.filter(({ row }) => row.deviceId === deviceId);
			const state = [revision, check, photos.length > 0 ? photos : null, notes];
			return { deviceId, stamp: JSON.stringify([false, state]), writes: [] };
		},
	);
	ledger.store.put("keptUndos", {
		...ledger.store.get("keptUndos", "import"),
		steps,
	});
	expect(undoKeptAct(ledger, "import")).toEqual({ undone: 2, skipped: 0 });
});
