import { roomsOf } from "@/domain/round/rooms";
import { isFoundElsewhere } from "@/domain/round/roundResults";
import { interpretScan } from "@/domain/scan/scan";
import {
	byHand,
	byScan,
	checkDevice,
	recordScan,
	returnToRound,
} from "@/services/ledger/checks";
import { deleteDevice } from "@/services/ledger/devices";
import { openRound } from "@/services/ledger/roundMembership";
import { moveFound } from "@/services/ledger/roundSequel";
import {
	deleteFinishedRound,
	finishRound,
	openProgress,
	resultRows,
	startRound,
} from "@/services/ledger/rounds";
import { add, memoryLedger } from "@/tests/support/ledgers";

const scan = (ledger, data, place = null) =>
	recordScan(
		ledger,
		interpretScan({ data }, ledger.index.byQrId),
		byScan(place),
	).kind;
const outcomes = (ledger, round = openRound(ledger)) =>
	resultRows(ledger, round).map(
		({ name, qrId, outcome }) => `${name ?? qrId} ${outcome}`,
	);

function roundOfThree() {
	const ledger = memoryLedger();
	const devices = ["A", "B", "C"].map((name) =>
		add(ledger, name, { location: "Room 1" }),
	);
	const old = add(ledger, "Old", { status: "Discarded" });
	startRound(ledger, " ");
	return { ledger, devices, old };
}

test("one round is open at a time, and is named for the date", () => {
	const { ledger } = roundOfThree();
	expect(openRound(ledger).name).toMatch(/^[56] Jan 2027$/);
	expect(() => startRound(ledger, "Second")).toThrow("already open");
});

test("repeats and discarded devices are not counted", () => {
	const { ledger, old } = roundOfThree();
	const codes = [
		"EQ-000001",
		"EQ-000001",
		"eq-000001",
		"EQ-000001",
		old.qrId,
		"X-1",
		"x-1",
		"",
	];
	expect(codes.map((code) => scan(ledger, code))).toEqual([
		"checked",
		"repeat",
		"repeat",
		"repeat",
		"discarded",
		"unknown",
		"unknown",
		"unusable",
	]);
	expect(openProgress(ledger)).toEqual({ checked: 1, total: 3 });
	expect(outcomes(ledger)).toEqual([
		"A Scanned",
		"B NotFound",
		"C NotFound",
		"Old DiscardedSeen",
		"X-1 UnknownSeen",
	]);

	returnToRound(ledger, old.id, byScan(null));
	add(ledger, "New", { qrId: "X-1" });
	scan(ledger, "X-1");
	expect(outcomes(ledger)).toEqual([
		"A Scanned",
		"B NotFound",
		"C NotFound",
		"New Scanned",
		"Old Scanned",
	]);
});

test("deleting a checked device shows in an open round, and never in a finished one", () => {
	const open = roundOfThree();
	const closed = roundOfThree();
	for (const { ledger } of [open, closed])
		for (const code of ["EQ-000001", "EQ-000002"]) scan(ledger, code);
	const finished = finishRound(closed.ledger);
	for (const { ledger, devices } of [open, closed])
		deleteDevice(ledger, devices[0].id);

	expect(openProgress(open.ledger)).toEqual({ checked: 1, total: 2 });
	expect(outcomes(open.ledger)).toEqual([
		"B Scanned",
		"C NotFound",
		"A Removed",
	]);
	expect(closed.ledger.store.get("rounds", finished.id).progress).toEqual({
		checked: 2,
		total: 3,
	});
	expect(outcomes(closed.ledger, finished)).toEqual([
		"A Scanned",
		"B Scanned",
		"C NotFound",
	]);
});

test("a scan upgrades a check by hand, keeps its time, and leaves the device alone", () => {
	const {
		ledger,
		devices: [device],
	} = roundOfThree();
	checkDevice(ledger, device.id, byHand(" "));
	const manual = ledger.store.get("checks", device.id);
	expect(manual).toMatchObject({ method: "Manual", reason: "manual" });
	scan(ledger, device.qrId);
	expect(ledger.store.get("checks", device.id)).toEqual({
		...manual,
		method: "Scan",
		reason: null,
	});
	expect(ledger.store.get("devices", device.id)).toBe(device);
});

test("a device in the wrong room is flagged, and moves only when asked", () => {
	const {
		ledger,
		devices: [first, second],
	} = roundOfThree();
	scan(ledger, first.qrId, "Room 2");
	scan(ledger, second.qrId, "room 1");
	expect(resultRows(ledger, openRound(ledger)).map(isFoundElsewhere)).toEqual([
		true,
		false,
		false,
	]);
	expect(ledger.store.get("devices", first.id).location).toBe("Room 1");
	moveFound(ledger, openRound(ledger), resultRows(ledger, openRound(ledger)));
	expect(resultRows(ledger, openRound(ledger))[0]).toMatchObject({
		location: "Room 1",
		foundAt: "Room 2",
		reason: "Moved from Room 1",
	});
});

test("rooms are in natural order, whatever their case, with no location last", () => {
	const ledger = memoryLedger();
	for (const location of [null, "Room 10", "room 2", "Room 2"])
		add(ledger, "A", { location });
	const rooms = roomsOf(ledger.list.sorted());
	expect(rooms.map(({ location, items }) => [location, items.length])).toEqual([
		["room 2", 2],
		["Room 10", 1],
		[null, 1],
	]);
});

const lastFound = (ledger, id) =>
	ledger.store.get("lastSeen", id)?.checkedAt ?? undefined;

test("the last check is found in earlier rounds, until they are deleted", () => {
	const {
		ledger,
		devices: [first, second],
	} = roundOfThree();
	scan(ledger, first.qrId);
	const { checkedAt } = ledger.store.get("checks", first.id);
	const earlier = finishRound(ledger);
	startRound(ledger, "Later");
	finishRound(ledger);
	expect([lastFound(ledger, first.id), lastFound(ledger, second.id)]).toEqual([
		checkedAt,
		undefined,
	]);
	deleteFinishedRound(ledger, earlier.id);
	expect(lastFound(ledger, first.id)).toBeUndefined();
});
