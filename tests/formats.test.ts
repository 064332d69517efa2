import { readFileSync } from "node:fs";
import attempt from "lodash/attempt";
import range from "lodash/range";
import sortBy from "lodash/sortBy";
import { checkLedger } from "@/services/ledger/checkLedger";
import { keepUndo, undoKeptAct } from "@/services/ledger/keptUndo";
import { updateSettings } from "@/services/ledger/settings";
import { recordAct } from "@/services/ledger/undo";
import { tablesOf } from "@/services/ledger/wholeLedger";
import { unpackWrite } from "@/services/storage/format";
import { isInFormat, TABLE_NAMES } from "@/services/storage/tables";
import { FORMAT_VERSION } from "@/services/storage/upgrades";
import { keptBy, mapFiles, restore } from "@/tests/support/backups";
import {
	add,
	contentsOf,
	launch,
	mapInstance,
	mapStorage,
	memoryLedger,
	withRoom,
} from "@/tests/support/ledgers";

// Users hold data like these files. Never rewrite one: a new format gets a folder of its own.
const read = (format: number, name: string) =>
	readFileSync(`${__dirname}/fixtures/format-${format}/${name}`);
const json = (format: number, name: string) =>
	JSON.parse(read(format, name).toString());

function storageOf(format: number, copies = 1, edit = (text: string) => text) {
	const entries = Object.entries<string>(json(format, "stored.json").keys);
	const instance = () =>
		mapInstance(new Map(entries.map(([key, text]) => [key, edit(text)])));
	return {
		instances: Array.from({ length: copies }, instance),
		marker: mapInstance(),
	} as any;
}

/** What format 1's fixture holds, in today's terms. Its one Discarded device was added so, and has no date. */
function upgraded({ devices, settings, ...rest }) {
	return {
		...rest,
		settings: { ...settings, yearEndMonth: 12 },
		devices: devices.map(({ discardedAt, ...device }) => ({
			...device,
			discardedOn: null,
			statusSince: null,
			revision: 0,
		})),
		history: [],
		lastSeen: [
			{
				deviceId: devices[0].id,
				checkedAt: "2027-01-06T09:00:07.000Z",
				missingIn: null,
			},
			// The round missed a device that has since been deleted.
			{ checkedAt: null },
		],
	};
}

/** Format 2 noted a device that stays in the round as "NotFound". */
const withMembers = ({ roundNotes, ...rest }) => ({
	...rest,
	roundNotes: sortBy(
		JSON.parse(JSON.stringify(roundNotes).replaceAll("NotFound", "Member")),
		"id",
	),
});

/** Format 2 summed up no rounds for the fixture's deleted device. */
const withDeletedSeen = ({ lastSeen, ...rest }) => ({
	...rest,
	lastSeen: [...lastSeen, { deviceId: "00000000-0000-4000-8000-000000000006" }],
});

const RELEASED: [number, object][] = [
	[1, upgraded(json(1, "contents.json"))],
	[2, withMembers(withDeletedSeen(json(2, "contents.json")))],
	[3, json(3, "contents.json")],
];

test("every released format has fixtures, with rows in each of its tables", () => {
	const formats = RELEASED.map(([format]) => format);
	// The format that is being written gets its fixtures when it is released.
	expect(formats).toEqual(expect.arrayContaining(range(1, FORMAT_VERSION)));
	const latest = Math.max(...formats);
	const { store } = launch(storageOf(latest)).ledger;
	expect(
		TABLE_NAMES.filter(
			(table) => isInFormat(table, latest) && store.list(table).length === 0,
		),
	).toEqual([]);
});

test("a kept import of an older format that adopted a currency can be undone", () => {
	const { ledger } = launch(mapStorage());
	const before = ledger.settings();
	const { undo } = recordAct(ledger, () =>
		updateSettings(ledger, { currencySymbol: "€" }),
	);
	keepUndo(ledger, "import", undo.steps, "");
	const kept = ledger.store.get("keptUndos", "import");
	ledger.store.put("keptUndos", { ...kept, format: 2 });
	undoKeptAct(ledger, "import");
	expect(ledger.settings()).toEqual(before);
});

test("format 2's words become codes", () => {
	const note = (id, outcome, reason) => [
		"roundNotes",
		id,
		{ id, check: null, row: { qrId: "A", outcome, reason } },
	];
	const [member, checked, unchecked, gone] = [
		note("NotFound:a", "NotFound", null),
		note("Removed:b", "Removed", "Deleted after being checked"),
		note("Removed:c", "Removed", "Deleted without being checked"),
		["roundNotes", "NotFound:d", null],
	].map((write) => unpackWrite(write as any, 2) as any);
	expect(member).toMatchObject({
		id: "Member:a",
		row: { id: "Member:a", row: { outcome: "Member" } },
	});
	expect([checked, unchecked].map(({ row }) => row.row.hadCheck)).toEqual([
		true,
		false,
	]);
	expect(gone.id).toBe("Member:d");
});

test.each([2, 3])(
	"an import that format %i kept can still be undone",
	(format) => {
		const { ledger } = launch(storageOf(format));
		undoKeptAct(ledger, "import");
		expect(ledger.index.byQrId("EQ-000001").user).toBe("Front desk");
		expect(ledger.store.list("devices").map(({ name }) => name)).not.toContain(
			"Tablet-01",
		);
	},
);

describe.each(RELEASED)("format %i", (format, contents) => {
	test("a stored ledger opens whole, journal included, and again once it has been rewritten", async () => {
		const storage = storageOf(format);
		const photos = mapFiles();
		for (const [path, hex] of Object.entries<string>(
			json(format, "stored.json").files,
		))
			await photos.write(path, Buffer.from(hex, "hex"));
		for (let launches = 0; launches < 3; launches++) {
			const { ledger, stored, compact } = launch(storage);
			expect(stored.problem()).toBeUndefined();
			expect(keptBy(ledger, photos)).toMatchObject(contents);
			await checkLedger(tablesOf(ledger));
			if (launches > 0) compact();
		}
		expect(JSON.parse(storage.instances[0].getString("head")).format).toBe(
			FORMAT_VERSION,
		);
	});

	test("a backup restores whole", async () => {
		const [ledger, files] = [memoryLedger(), mapFiles()];
		await restore(ledger, files, read(format, "backup.zip"));
		expect(keptBy(ledger, files)).toMatchObject(contents);
	});
});

describe("the upgrade from format 1", () => {
	const whole = contentsOf(launch(storageOf(1)).ledger);

	test("turns the moment of a later discard into its day", () => {
		const edit = (text) =>
			text.replace(
				'"2027-01-06T09:00:03.000Z"]',
				'"2027-02-10T12:00:00.000Z"]',
			);
		const { index } = launch(storageOf(1, 1, edit)).ledger;
		expect(index.byQrId("EQ-000004").discardedOn).toBe("2027-02-10");
	});

	test("does not take a kind that no release knew", () => {
		const edit = (text) => text.replace('"Printer",', '"PX",');
		expect(launch(storageOf(1, 2, edit)).stored.problem()).toMatch(/damaged/);
	});

	test.each([
		["one copy, left as it was", 1, false],
		["two copies, the one being written erased", 2, true],
	])(
		"killed at any write, with %s, leaves a ledger that opens whole",
		(_how, copies, erases) => {
			let fatal = 0;
			for (let wasKilled = true; wasKilled; fatal++) {
				const storage = storageOf(1, copies);
				let writes = 0;
				const mortal = (instance, write) => (key, value) => {
					if (writes++ === fatal && erases) instance.values.clear();
					if (writes > fatal) throw new Error("dead");
					write(key, value);
				};
				const instances = storage.instances.map((it) => ({
					...it,
					set: mortal(it, it.set),
					remove: mortal(it, it.remove),
				}));
				attempt(launch({ ...storage, instances }).compact);
				wasKilled = writes > fatal;
				const { ledger, stored } = launch(storage);
				expect(stored.problem()).toBeUndefined();
				expect(contentsOf(ledger)).toEqual(whole);
			}
			expect(fatal).toBeGreaterThan(15 * copies);
		},
	);

	test("with any amount of room, leaves a ledger that opens whole, and keeps what it then stores", () => {
		const formats = new Set();
		for (let room = 0; room < 4000; room += 50) {
			const storage = storageOf(1);
			const tight = {
				...storage,
				instances: [withRoom(storage.instances[0], room)],
			};
			const { ledger, compact } = launch(tight);
			expect(contentsOf(ledger)).toEqual(whole);
			attempt(() => add(ledger, "New"));
			attempt(compact);
			formats.add(JSON.parse(storage.instances[0].getString("head")).format);
			expect(contentsOf(launch(tight).ledger)).toEqual(contentsOf(ledger));
		}
		expect([...formats]).toEqual([1, FORMAT_VERSION]);
	});
});
