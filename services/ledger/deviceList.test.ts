import fc from "fast-check";
import { KINDS } from "@/domain/device/kinds";
import { SORT_KEYS } from "@/domain/list/sort";
import { deleteDevice, editDevice } from "@/services/ledger/devices";
import { updateSettings } from "@/services/ledger/settings";
import {
	add,
	launch,
	mapStorage,
	memoryLedger,
	setStatus,
	tablesWith,
} from "@/tests/support/ledgers";
import { seededDevices } from "@/tests/support/seededDevices";

const shown = (ledger, key = "name", text = "", kind = undefined) =>
	ledger.list.search(text, kind).map(({ device }) => device[key]);

test.each([
	["nameAsc", "name", ["1st", "Äb", "ac", "pc-1", "PC-2", "PC-10"]],
	["nameDesc", "name", ["PC-10", "PC-2", "pc-1"]],
	["type", "type", [...KINDS]],
	[
		"ip",
		"ip",
		[
			"9.0.0.1",
			"10.0.0.9",
			"10.0.0.100",
			"::1",
			"2001:db8::2",
			"2001:db8::10",
			null,
		],
	],
	["user", "user", ["accounts", "Payroll", "総務", null]],
	["location", "location", ["Room 9", "room 10", null]],
	["purchased", "purchaseDate", ["2026-01-02", "2025-12-31", null]],
])("%s is natural, with blanks last", (sortKey, key, expected) => {
	const ledger = memoryLedger();
	for (const value of [...expected].reverse())
		add(ledger, "Same", { [key]: value });
	updateSettings(ledger, { sortKey });
	expect(shown(ledger, key)).toEqual(expected);
});

test("the latest change comes first under Updated, and ties fall to name, then ID", () => {
	const ledger = memoryLedger();
	const [first] = ["B", "A", "A"].map((name) => add(ledger, name));
	updateSettings(ledger, { sortKey: "purchased" });
	expect(shown(ledger, "qrId")).toEqual([
		"EQ-000002",
		"EQ-000003",
		"EQ-000001",
	]);
	updateSettings(ledger, { sortKey: "updated" });
	setStatus(ledger, first.id, "Discarded");
	expect(shown(ledger, "qrId")).toEqual([
		"EQ-000001",
		"EQ-000003",
		"EQ-000002",
	]);
});

test.each([
	["aabbcc", ["Mac"]],
	["bb-cc", ["Mac"]],
	["aabb.cc10", ["Mac"]],
	["10.0", ["Köln"]],
	["KOLN", ["Köln"]],
	["ｋｏｌｎ", ["Köln"]],
	["lodz", ["Köln"]],
	["büro", ["Ten"]],
	["プリンタ", ["Ten"]],
	["sn-77", ["Mac"]],
	["sn77", []],
	["koln łódź", []],
	["koln sn-77", []],
	["dell 204", []],
	["gi1/0/7", ["Mac"]],
	["macos", ["Mac"]],
	["po-5512", ["Mac"]],
	["po–5512", ["Mac"]],
	["o’brien", ["Mac"]],
	['27"', ["Mac"]],
	["27”", ["Mac"]],
	["010.000.000.005", ["Köln"]],
	["10.0.000.", ["Köln"]],
	["192.168.001.010", ["Ten"]],
	["192.168.001", ["Hundred", "Ten"]],
	["eq-000002", ["Mac"]],
])("searching for %s finds %j", (text, names) => {
	const ledger = memoryLedger();
	add(ledger, "Köln", { user: "Łódź", ip: "10.0.0.5" });
	add(ledger, "Mac", {
		mac: "AA:BB:CC:10:00:FF",
		serial: "SN-77",
		manufacturer: "Dell",
		location: "Room 204",
		port: "Gi1/0/7",
		os: "macOS 26",
		model: "Studio 27″",
		notes: "Ask O'Brien.\nOrder PO-5512",
	});
	add(ledger, "Ten", {
		ip: "192.168.1.10",
		location: "Bu\u0308ro",
		model: "ﾌﾟﾘﾝﾀ",
	});
	add(ledger, "Hundred", { ip: "192.168.1.100" });
	expect(shown(ledger, "name", text)).toEqual(names);
});

test("a status tap leaves the array of rows as it was", () => {
	const ledger = memoryLedger(seededDevices(30));
	const rows = ledger.list.search("");
	setStatus(ledger, rows[3].device.id, "Discarded");
	expect(ledger.list.search("")).toBe(rows);
	expect(rows[3].device.status).toBe("Discarded");
});

test("after any edits, compactions and launches, the list equals one built afresh", () => {
	const texts = fc.constantFrom("a", "Sales-2", "sales-10", "ab", "Room 1");
	const action = fc.record({
		does: fc.constantFrom(
			"add",
			"rename",
			"move",
			"status",
			"delete",
			"sort",
			"compact",
			"launch",
			"many",
			"prepare",
		),
		index: fc.nat(),
		text: texts,
		sortKey: fc.constantFrom(...SORT_KEYS),
		kind: fc.constantFrom(...KINDS),
		query: fc.constantFrom(
			"",
			"",
			"a",
			"ab",
			"a:b",
			"sa",
			"sales",
			"1",
			"10.",
			"0a1b.",
			"room 1",
		),
	});
	fc.assert(
		fc.property(
			fc.array(action, { minLength: 15, maxLength: 40 }),
			(actions) => {
				const storage = mapStorage(1);
				let app = launch(storage);
				app.ledger.store.replaceAll(tablesWith(seededDevices(60)));
				for (const { does, index, text, sortKey, kind, query } of actions) {
					const { ledger } = app;
					const devices = ledger.store.list("devices");
					const { id } = devices[index % devices.length];
					({
						add: () => add(ledger, text, { type: kind }),
						rename: () => editDevice(ledger, id, { name: text }),
						move: () => editDevice(ledger, id, { location: text, type: kind }),
						status: () => setStatus(ledger, id, "UnderMaintenance"),
						delete: () => deleteDevice(ledger, id),
						sort: () => updateSettings(ledger, { sortKey }),
						compact: app.compact,
						prepare: ledger.list.prepare,
						launch: () => (app = launch(storage)),
						many: () =>
							ledger.store.transaction(() =>
								devices
									.slice(0, 9)
									.map((device) =>
										editDevice(ledger, device.id, { user: text }),
									),
							),
					})[does]();
					if (index % 3 === 0) continue;
					const fresh = memoryLedger([...app.ledger.store.list("devices")]);
					updateSettings(fresh, { sortKey: app.ledger.settings().sortKey });
					expect(shown(app.ledger, "id", query)).toEqual(
						shown(fresh, "id", query),
					);
					expect(shown(app.ledger, "updatedAt", query, kind)).toEqual(
						shown(fresh, "updatedAt", query, kind),
					);
					expect(app.ledger.list.kindCounts(query)).toEqual(
						fresh.list.kindCounts(query),
					);
				}
			},
		),
		{ seed: 11, numRuns: 60 },
	);
});
