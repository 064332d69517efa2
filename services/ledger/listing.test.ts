import fc from "fast-check";
import { KINDS } from "@/domain/device/kinds";
import { STATUS_LABELS, STATUSES } from "@/domain/device/statuses";
import { describeFilter } from "@/domain/list/listFilter";
import { captionOf, lookalikesAmong, reasonsFor } from "@/domain/list/rowText";
import { termsOf } from "@/domain/list/search";
import { SORT_KEYS } from "@/domain/list/sort";
import { changeDevices, editing } from "@/services/ledger/batch";
import { byScan, checkDevice } from "@/services/ledger/checks";
import { deleteDevice, editDevice } from "@/services/ledger/devices";
import { facetCounts, listingOf } from "@/services/ledger/listing";
import { addOwnField, changeOwnField } from "@/services/ledger/ownFields";
import { finishRound, startRound } from "@/services/ledger/rounds";
import { updateSettings } from "@/services/ledger/settings";
import { add, memoryLedger } from "@/tests/support/ledgers";

const namesIn = (ledger, filter) =>
	listingOf(ledger, { query: "", ...filter }).rows.map(
		({ device }) => device.name,
	);

const counts = (ledger, filter, key) =>
	Object.fromEntries(
		facetCounts(ledger, { query: "", ...filter }, key).map(
			({ label, count }) => [label, count],
		),
	);

const reasons = (ledger, filter, device) =>
	reasonsFor(
		{ query: "", ...filter },
		ledger.settings(),
		ledger.fields(),
	)(device, captionOf(device));

test("a filter takes whole values, and its counts leave its own choice aside", () => {
	const ledger = memoryLedger();
	add(ledger, "A", { location: "Room 1", user: "Kim" });
	add(ledger, "B", { location: "room 1", status: "UnderMaintenance" });
	add(ledger, "C", { location: "Room 10" });
	add(ledger, "D", { location: "Room 2", user: "Kim" });
	expect(namesIn(ledger, { location: "Room 1" })).toEqual(["A", "B"]);
	expect(namesIn(ledger, { user: null })).toEqual(["B", "C"]);

	const filter = {
		query: "",
		location: "Room 1",
		status: "InOperation",
	} as const;
	expect(counts(ledger, filter, "status")).toEqual({
		"In Operation": 1,
		"Under Maintenance": 1,
		Discarded: 0,
	});
	expect(Object.entries(counts(ledger, filter, "location"))).toEqual([
		["No location", 0],
		["Room 1", 1],
		["Room 2", 1],
		["Room 10", 1],
	]);
	expect(
		describeFilter(
			{ ...filter, kind: "PC", user: null, query: " dell " },
			ledger.fields(),
		),
	).toBe("PC · Room 1 · In Operation · No user · “dell”");
});

test("Not found lists what the last round missed, until it is checked", () => {
	const ledger = memoryLedger();
	const [found, missed] = ["Found", "Missed"].map((name) => add(ledger, name));
	const filter = { query: "", notFound: "yes" } as const;
	const listed = () =>
		listingOf(ledger, filter).rows.map(({ device }) => device.name);
	startRound(ledger, "First");
	checkDevice(ledger, found.id, byScan(null));
	expect(listed()).toEqual([]);
	finishRound(ledger);
	expect(listed()).toEqual(["Missed"]);
	expect(counts(ledger, {}, "notFound")).toEqual({ "Not found": 1 });
	startRound(ledger, "Second");
	expect(listed()).toEqual(["Missed"]);
	checkDevice(ledger, missed.id, byScan(null));
	expect(listed()).toEqual([]);
});

test.each([
	["kim", ""],
	["gi1/0", "Port: Gi1/0/7"],
	["dell 204", "Manufacturer: Dell"],
	["aabbcc", "MAC address: AA:BB:CC:00:00:01"],
	["000001", "QR ID: EQ-000001"],
	["po-55", "Notes: …the second order, PO-5512. Keep the box."],
])("a search for %s says where it matched: %s", (text, line) => {
	const ledger = memoryLedger();
	const device = add(ledger, "Monitor", {
		user: "Kim",
		location: "Room 204",
		manufacturer: "Dell",
		port: "Gi1/0/7",
		mac: "AA:BB:CC:00:00:01",
		notes:
			"Bought with a stand, as part of the second order, PO-5512.\nKeep the box.",
	});
	expect(reasons(ledger, { query: text, byWords: true }, device)).toBe(line);
});

test("a warranty covers its last day, and the 90 days follow the calendar", () => {
	const ledger = memoryLedger();
	ledger.now = () => new Date(2027, 0, 6, 23, 59);
	const days = ["2027-01-05", "2027-01-06", "2027-04-06", "2027-04-07"];
	const [first] = days.map((day) => add(ledger, day, { warrantyEnds: day }));
	add(ledger, "None");
	expect(counts(ledger, {}, "warranty")).toEqual({
		Ended: 1,
		"Ends within 90 days": 2,
		"Ends later": 1,
		None: 1,
	});
	expect(reasons(ledger, { warranty: "ended" }, first)).toBe(
		"Warranty ends: 5 Jan 2027",
	);
	const filter = { query: "", warranty: "ending" };
	const listed = () =>
		listingOf(ledger, filter).rows.map(({ device }) => device.name);
	expect(listed()).toEqual(days.slice(1, 3));
	ledger.now = () => new Date(2027, 0, 7);
	expect(listed()).toEqual(days.slice(2));
});

test("Shared serial lists every holder, with the serial", () => {
	const ledger = memoryLedger();
	const [first] = ["SN1", "sn1", "SN2", null, null].map((serial, at) =>
		add(ledger, `PC ${at}`, { serial }),
	);
	expect(namesIn(ledger, { sharedSerial: "yes" })).toEqual(["PC 0", "PC 1"]);
	expect(reasons(ledger, { sharedSerial: "yes" }, first)).toBe(
		"Serial number: SN1",
	);
});

test("an own field is searched, filtered and shown like a built-in one", () => {
	const ledger = memoryLedger();
	const [dept, floor] = ["Dept", "Floor"].map(
		(name) => addOwnField(ledger, name).id,
	);
	const [first, second] = ["Sales", "SALES", "Pre-sales", null].map(
		(value, at) =>
			editDevice(ledger, add(ledger, `PC ${at}`).id, {
				[dept]: value,
				[floor]: "Étage",
			}),
	);
	expect(namesIn(ledger, { query: "sales" })).toEqual(["PC 0", "PC 1", "PC 2"]);
	expect(namesIn(ledger, { query: "etage" })).toHaveLength(4);
	for (const query of [
		"sales etage",
		"etage sales",
		"dept",
		first.own.split("\n")[0],
	])
		expect(namesIn(ledger, { query })).toEqual([]);
	expect(counts(ledger, {}, dept)).toEqual({
		"No Dept": 1,
		"Pre-sales": 1,
		Sales: 2,
	});
	expect(
		reasons(ledger, { query: "sal", [dept]: "Sales", [floor]: "Étage" }, first),
	).toBe("Dept: Sales · Floor: Étage");

	editDevice(ledger, second.id, { [dept]: "Legal" });
	expect(namesIn(ledger, { query: "legal" })).toEqual(["PC 1"]);
	expect(namesIn(ledger, { [dept]: "Sales" })).toEqual(["PC 0"]);
	changeOwnField(ledger, dept, { name: "Team" });
	expect(describeFilter({ query: "", [dept]: "Sales" }, ledger.fields())).toBe(
		"Team: Sales",
	);
});

test.each([
	["nameAsc", /^$/],
	["purchased", /^Purchase date: 1 Mar 2024$/],
	["updated", /^Updated: \d+ \w+ \d{4}, \d\d:\d\d$/],
] as const)("sorted by %s, a row shows %s", (sortKey, line) => {
	const ledger = memoryLedger();
	const device = add(ledger, "PC", { purchaseDate: "2024-03-01" });
	updateSettings(ledger, { sortKey });
	expect(reasons(ledger, {}, device)).toMatch(line);
});

test("only rows that would read alike need their ID", () => {
	const ledger = memoryLedger();
	const devices = ["Store", "Store", "Lab"].map((location) =>
		add(ledger, "Dell P2422H", { location }),
	);
	const hasLookalike = lookalikesAmong(devices);
	expect(
		devices.map((device) => captionOf(device, hasLookalike(device))),
	).toEqual(["EQ-000001 · Store", "EQ-000002 · Store", "Lab"]);
});

// The plain model: no keys, no caches, and the platform's own collation.
const TEXTS = [
	"name",
	"user",
	"ip",
	"location",
	"qrId",
	"manufacturer",
	"model",
	"serial",
	"os",
	"port",
	"notes",
];
const fold = (text) =>
	text
		?.normalize("NFKD")
		.replace(/\p{M}/gu, "")
		.replace("’", "'")
		.replace("–", "-")
		.toLowerCase() ?? null;

function has(device, text) {
	const digits = /^[\da-f: -]+$/.test(text) && text.replace(/[: -]/g, "");
	return (
		TEXTS.some((key) => fold(device[key])?.includes(text)) ||
		(digits && fold(device.mac)?.replaceAll(":", "").includes(digits)) ||
		device.ip?.replace(/\d+/g, (part) => part.padStart(3, "0")) === text
	);
}

const { compare } = new Intl.Collator("en", {
	numeric: true,
	sensitivity: "base",
});
const by =
	(key, sign = 1) =>
	(a, b) =>
		Number(a[key] === null) - Number(b[key] === null) ||
		sign * compare(a[key], b[key]);
const ORDERS = {
	nameAsc: by("name"),
	nameDesc: by("name", -1),
	type: (a, b) => KINDS.indexOf(a.type) - KINDS.indexOf(b.type),
	ip: by("ip"),
	user: by("user"),
	location: by("location"),
	purchased: by("purchaseDate", -1),
	updated: by("updatedAt", -1),
};

function modelled(
	devices,
	{ query, byWords, kind, status, location, user },
	sortKey,
) {
	const text = fold(query).trim();
	const wanted = byWords ? text.split(/ +/) : [text];
	return devices
		.filter((device) => wanted.every((part) => has(device, part)))
		.filter(
			(device) =>
				device.type === (kind ?? device.type) &&
				device.status === (status ?? device.status) &&
				(location === undefined || fold(device.location) === fold(location)) &&
				(user === undefined || fold(device.user) === fold(user)),
		)
		.sort(
			(a, b) => ORDERS[sortKey](a, b) || by("name")(a, b) || by("qrId")(a, b),
		);
}

test("search, filters, kind and sort agree with a plain model, through edits and batches", () => {
	const oneOf = fc.constantFrom;
	const rarely = (values) =>
		fc.oneof({ arbitrary: oneOf(undefined), weight: 2 }, values);
	const locations = oneOf(
		null,
		"Room 1",
		"room 1",
		"Room 10",
		"Room 204",
		"Köln",
	);
	const users = oneOf(null, "Kim", "Kimberly", "O’Brien");
	const kinds = oneOf(...KINDS.slice(0, 3));
	const statuses = oneOf(...STATUSES);
	const fields = fc.record({
		name: oneOf("PC-2", "pc-10", "Dell P2422H", "Ärger"),
		type: kinds,
		status: statuses,
		location: locations,
		user: users,
		manufacturer: oneOf(null, "Dell", "HP"),
		model: oneOf(null, "T14", "Room kit"),
		serial: oneOf(null, "SN-77"),
		os: oneOf(null, "Windows 11"),
		port: oneOf(null, "Gi1/0/1", "Gi1/0/12"),
		ip: oneOf(null, "192.168.1.10", "192.168.1.100", "192.168.1.9"),
		mac: oneOf(null, "AA:BB:CC:20:40:01"),
		notes: oneOf(null, "Order PO-5512\nfrom Dell"),
		purchaseDate: oneOf(null, "2024-03-01", "2025-12-31"),
	});
	const words = oneOf(
		..."dell,DELL,del,204,room,room 1,1,kim,o’b,koln,gi1/0/1,po–55,windows,t14,sn-77,bb-cc,192.168.001.010,192.168.1.1,000003,zzz".split(
			",",
		),
	);
	const step = fc.record({
		does: oneOf("nothing", "add", "edit", "delete", "batch", "sort"),
		index: fc.nat(),
		fields,
		sortKey: oneOf(...SORT_KEYS),
		filter: fc.option(
			fc.record({
				query: fc.array(words, { maxLength: 2 }).map((some) => some.join(" ")),
				byWords: oneOf(undefined, true),
				kind: rarely(kinds),
				status: rarely(statuses),
				location: rarely(locations),
				user: rarely(fc.oneof(users, oneOf("o'brien"))),
			}),
			{ freq: 2 },
		),
	});
	const seen = { rows: 0, inexact: 0 };
	fc.assert(
		fc.property(
			fc.array(fields, { minLength: 25, maxLength: 40 }),
			fc.array(step, { minLength: 20, maxLength: 20 }),
			(first, steps) => {
				const ledger = memoryLedger();
				for (const some of first) add(ledger, "", some);
				let filter: any = { query: "" };
				for (const { does, index, fields, sortKey, ...asked } of steps) {
					const ids = ledger.store.list("devices").map(({ id }) => id);
					const { user, status } = fields;
					({
						nothing: () => {},
						add: () => add(ledger, "", fields),
						edit: () =>
							editDevice(
								ledger,
								ids[index % ids.length],
								index % 2 ? fields : { status },
							),
						delete: () => deleteDevice(ledger, ids[index % ids.length]),
						batch: () =>
							changeDevices(
								ledger,
								ids.slice(index % ids.length),
								editing(ledger, index % 2 ? fields : { user }),
							),
						sort: () => updateSettings(ledger, { sortKey }),
					})[does]();
					filter = asked.filter ?? filter;
					const model = (parts = {}) =>
						modelled(
							ledger.store.list("devices"),
							{ ...filter, ...parts },
							ledger.settings().sortKey,
						);
					const { rows, kindCounts } = listingOf(ledger, filter);
					expect(rows.map(({ device }) => device)).toEqual(model());
					expect(listingOf(ledger, filter).rows).toBe(rows);
					expect(kindCounts.PC).toBe(model({ kind: "PC" }).length);
					expect(counts(ledger, filter, "status")[STATUS_LABELS[status]]).toBe(
						model({ status }).length,
					);
					for (const { value, count } of facetCounts(
						ledger,
						filter,
						"location",
					))
						expect(count).toBe(model({ location: value }).length);
					seen.rows += Number(rows.length > 1);
					seen.inexact += Number(rows.length > 0 && termsOf(filter).length > 1);
				}
			},
		),
		{ seed: 14, numRuns: 50 },
	);
	expect(seen.rows).toBeGreaterThan(300);
	expect(seen.inexact).toBeGreaterThan(30);
});
