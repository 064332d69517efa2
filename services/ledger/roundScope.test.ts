import { readFileSync } from "node:fs";
import { isFoundElsewhere } from "@/domain/round/roundResults";
import { chosenScope, describeScope } from "@/domain/round/roundScope";
import { summariseRound } from "@/domain/round/roundSummary";
import { lookUpCode } from "@/domain/scan/scan";
import {
	byHand,
	checkDevice,
	dismissCode,
	recordScan,
	sightingOf,
} from "@/services/ledger/checks";
import { deleteDevice, editDevice } from "@/services/ledger/devices";
import { lastCheckedAt, roundThatMissed } from "@/services/ledger/lastSeen";
import { openRound } from "@/services/ledger/roundMembership";
import { moveFound, sinceTheRound } from "@/services/ledger/roundSequel";
import {
	finishRound,
	leftIn,
	openProgress,
	resultRows,
	startFollowUp,
	startRound,
} from "@/services/ledger/rounds";
import { roundSheets } from "@/services/reports/roundSheet";
import {
	add,
	launch,
	mapInstance,
	memoryLedger,
	setStatus,
	undoable,
} from "@/tests/support/ledgers";

const OFFICE = { locations: ["office"], kinds: [] };

function office(scope = null) {
	const ledger = memoryLedger();
	const a = add(ledger, "A", { location: "Office", serial: "SERIAL-A" });
	const b = add(ledger, "B", { location: "Office", mac: "AA:BB:CC:DD:EE:FF" });
	const c = add(ledger, "C", { location: "Lab", type: "Printer" });
	startRound(ledger, "Spring", scope);
	const scan = (data, place = null, source = "camera" as any) => {
		const [found] = lookUpCode({ data }, ledger.index);
		return recordScan(ledger, found, sightingOf(found, source, place)).kind;
	};
	const edit = ({ id }, fields) => editDevice(ledger, id, fields);
	return { ledger, a, b, c, scan, edit };
}

/** Each section that has rows, with their names and reasons. */
function results(ledger, round = openRound(ledger)) {
	const { sections } = summariseRound(round, resultRows(ledger, round));
	return Object.fromEntries(
		sections
			.filter(({ rows }) => rows.length > 0)
			.map(({ key, rows }) => [
				key,
				rows.map(({ name, qrId, reason }) =>
					reason ? `${name ?? qrId}: ${reason}` : (name ?? qrId),
				),
			]),
	);
}

test("a scope is named in words", () => {
	const area = { locations: ["A", "B", "C", null], kinds: ["PC", "Display"] };
	expect([
		describeScope(null),
		describeScope(area as any),
		describeScope(area as any, 2),
		describeScope(chosenScope(["1"])),
		describeScope(chosenScope(["1", "2"], "Spring")),
	]).toEqual([
		"All devices",
		"A, B, C, No location · PC, Display",
		"A, B and 2 more · PC, Display",
		"1 chosen device",
		"2 devices not found in Spring",
	]);
});

test("a device that moves out stays in the round, and one seen outside joins checked when it moves in", () => {
	const { ledger, a, c, scan, edit } = office(OFFICE);
	edit(a, { location: "Lab" });
	expect(scan(c.qrId, "Office")).toBe("outside");
	expect(openProgress(ledger)).toEqual({ checked: 0, total: 2 });
	expect(results(ledger)).toEqual({ NotFound: ["A", "B"], AlsoSeen: ["C"] });
	expect(() => checkDevice(ledger, c.id, byHand(""))).toThrow("not in this");
	edit(c, { location: "Office" });
	expect(results(ledger)).toEqual({
		NotFound: ["A", "B"],
		Elsewhere: ["C: Moved from Lab"],
	});
	expect(["office", "Lab", "Hall"].map((it) => leftIn(ledger, it))).toEqual([
		1,
		1,
		undefined,
	]);
});

test("a round of chosen devices gains none, and keeps only their number once finished", () => {
	const ledger = memoryLedger();
	startRound(ledger, "", chosenScope([add(ledger, "A").id]));
	add(ledger, "B");
	expect(finishRound(ledger)).toMatchObject({
		progress: { checked: 0, total: 1 },
		scope: { deviceIds: [], chosen: 1 },
	});
});

test.each([
	["added", ({ ledger }) => add(ledger, "D", { qrId: "x-1" }), "D"],
	["given as an ID", ({ edit, c }) => edit(c, { qrId: "X-1" }), "C"],
	[
		"given as a serial",
		({ edit, c }) => edit(c, { serial: "X-1" }),
		"C: Matched by serial",
	],
])("an unknown code that is later %s has one row", (_how, act, row) => {
	const app = office();
	app.scan("X-1");
	act(app);
	expect(results(app.ledger).Scanned).toEqual([row]);
	expect(results(app.ledger).UnknownSeen).toBeUndefined();
});

test("a deleted device's label has one row, and checks it if the delete is undone", () => {
	const { ledger, a, scan } = office(OFFICE);
	const undo = undoable(ledger, () => deleteDevice(ledger, a.id));
	scan(a.qrId);
	expect(results(ledger)).toEqual({
		NotFound: ["B"],
		Removed: ["A: Deleted without being checked · Label seen since"],
	});
	undo();
	expect(results(ledger)).toEqual({ NotFound: ["B"], Scanned: ["A"] });
});

test("an edit after the check neither makes nor erases a finding", () => {
	const { ledger, a, b, c, scan, edit } = office();
	scan(a.qrId, "Office");
	edit(a, { location: "Lab" });
	scan(b.qrId, "Lab", "typed");
	edit(b, { location: "Lab" });
	scan(b.qrId, "Lab");
	scan(c.qrId, "Office");
	edit(c, { location: "Office" });
	expect(results(ledger, finishRound(ledger))).toEqual({
		Elsewhere: ["B: Moved from Office", "C: Moved from Lab"],
		Scanned: ["A"],
	});
});

test("the results say that a serial or a MAC made the check, and hold no secret or dismissed code", () => {
	const { ledger, scan } = office(OFFICE);
	const codes = ["serial-a", "aabbccddeeff", "WIFI:S:Net;P:hunter2;;", "X-1"];
	expect(codes.map((code) => scan(code))).toEqual([
		"checked",
		"checked",
		"unusable",
		"unknown",
	]);
	dismissCode(ledger, "x-1");
	expect(results(ledger)).toEqual({
		Scanned: ["A: Matched by serial", "B: Matched by MAC"],
	});
});

test("Move all, after the finish, leaves alone what has been moved since, and the round too", () => {
	const { ledger, a, b, c, scan, edit } = office(OFFICE);
	for (const { qrId } of [a, b, c]) scan(qrId, "Hall");
	const round = finishRound(ledger);
	const before = results(ledger, round);
	edit(b, { location: "Store" });
	expect(moveFound(ledger, round, resultRows(ledger, round))).toBe(2);
	expect(ledger.store.list("devices").map(({ location }) => location)).toEqual([
		"Hall",
		"Store",
		"Hall",
	]);
	expect(results(ledger, round)).toEqual(before);
});

test("a follow-up counts what is still missing, and the first round shows what turned up", () => {
	const { ledger, a, b, c, scan } = office();
	const first = finishRound(ledger);
	setStatus(ledger, c.id, "Discarded");
	startFollowUp(ledger, first);
	scan(a.qrId);
	expect(results(ledger, finishRound(ledger))).toEqual({
		NotFound: ["B"],
		Scanned: ["A"],
	});
	expect(results(ledger, first)).toEqual({ NotFound: ["A", "B", "C"] });
	expect(sinceTheRound(ledger, first, resultRows(ledger, first)).found).toEqual(
		{ checked: 1, total: 3 },
	);

	startRound(ledger, "", { locations: ["Lab"], kinds: [] });
	scan(b.qrId);
	finishRound(ledger);
	expect(roundThatMissed(ledger, b.id)).toBeUndefined();
});

test("the last check of a device that was then discarded is the time of its check", () => {
	const { ledger, a, scan } = office();
	scan(a.qrId);
	const { checkedAt } = ledger.store.get("checks", a.id);
	setStatus(ledger, a.id, "Discarded");
	finishRound(ledger);
	expect(lastCheckedAt(ledger, a.id)).toBe(checkedAt);
});

test("what the rounds say of a device outlasts a quick Delete and Undo", () => {
	const { ledger, a, b, c, scan } = office();
	const answers = () =>
		[a, b, c].map(({ id }) => [
			lastCheckedAt(ledger, id) !== null,
			roundThatMissed(ledger, id)?.name,
		]);
	scan(a.qrId);
	finishRound(ledger);
	startRound(ledger, "Summer", OFFICE);
	scan(b.qrId);
	finishRound(ledger);
	const expected = [
		[true, "Summer"],
		[true, undefined],
		[false, "Spring"],
	];
	expect(answers()).toEqual(expected);
	undoable(ledger, () => deleteDevice(ledger, a.id))();
	expect(answers()).toEqual(expected);
});

test("spellings of a room that the Filter takes for one are one to a round", () => {
	const { ledger, scan } = office();
	const desk = add(ledger, "Desk", { location: "Bob's office" });
	scan(desk.qrId, "bob’s office");
	const rows = resultRows(ledger, finishRound(ledger));
	expect(rows.find(({ name }) => name === "Desk").foundAt).toBe("bob’s office");
	expect(rows.filter(isFoundElsewhere)).toEqual([]);
});

test("with the clock set back, a round does not finish before it starts", () => {
	const { ledger } = office();
	ledger.now = () => new Date(2020, 0, 1);
	const { startedAt, finishedAt } = finishRound(ledger);
	expect(finishedAt).toBe(startedAt);
});

test("the spreadsheet's summary names the scope, and counts by location", () => {
	const { ledger, a, scan } = office({ locations: [], kinds: ["PC"] });
	scan(a.qrId, "Lab");
	const round = finishRound(ledger);
	const [, { rows }] = roundSheets(round, resultRows(ledger, round));
	expect(rows).toEqual(
		expect.arrayContaining([
			["Scope", { remark: "PC" }],
			["Not found", 1],
			["Found elsewhere", 1],
			["Office", 2, 1, 1, 1],
		]),
	);
});

test("rounds from format 1 show the counts that they did", () => {
	const { keys } = JSON.parse(
		readFileSync(
			`${__dirname}/../../tests/fixtures/format-1/stored.json`,
			"utf8",
		),
	);
	const { ledger } = launch({
		instances: [mapInstance(new Map(Object.entries<string>(keys)))],
		marker: mapInstance(),
	});
	const counts = ledger.store.list("rounds").map((round) => {
		const summary = summariseRound(round, resultRows(ledger, round));
		return [summary.scope, summary.progress];
	});
	expect(counts).toEqual([
		["All devices", { checked: 1, total: 2 }],
		["All devices", { checked: 1, total: 2 }],
	]);
});
