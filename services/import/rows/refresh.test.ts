import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import countBy from "lodash/countBy";
import omit from "lodash/omit";
import { FIELD_KEYS } from "@/domain/device/fields";
import { undoImport } from "@/services/import/importUndo";
import { tickOf } from "@/services/import/rows/rowChanges";
import { withOwnColumns } from "@/services/import/sheetFields";
import { editDevice } from "@/services/ledger/devices";
import {
	add,
	contentsOf,
	launch,
	mapInstance,
	memoryLedger,
} from "@/tests/support/ledgers";
import { fixture, importFile, lines } from "@/tests/support/spreadsheets";

const MAC = "AA:BB:CC:DD:EE:01";
const refresh = (ledger, text: string | Uint8Array, options = {}) =>
	importFile(text, { ledger, repeats: "update", ...options });
const ticked = (...keys: string[]) => ({
	fieldTicks: Object.fromEntries(keys.map((key) => [`refresh:${key}`, true])),
});
const groupsIn = ({ groups }) =>
	Object.fromEntries(
		groups.map(({ example, count, isTicked }) => [
			tickOf(example),
			[count, isTicked],
		]),
	);
const stored = (ledger, { id }) => ledger.store.get("devices", id);
const undoable = (ledger) => ({
	...omit(contentsOf(ledger), "keptUndos"),
	settings: omit(ledger.settings(), "lastQrSeq"),
});

describe("a row with no QR ID", () => {
	const A = { serial: "S1", mac: MAC };
	test.each([
		["its serial, under a new name", [A], ["New,s1,"], ["serial"]],
		["its MAC", [A], [`New,,aabbccddee01`], ["mac"]],
		["its MAC and another serial", [A], [`PC-0,S2,${MAC}`], [undefined]],
		[
			"a serial that two devices have",
			[A, { serial: "S1" }],
			["New,S1,"],
			["several"],
		],
		[
			"that serial, and the MAC of one",
			[A, { serial: "S1" }],
			[`New,S1,${MAC}`],
			["mac"],
		],
		[
			"that serial, and a third's MAC",
			[{ serial: "S1" }, { serial: "S1" }, { mac: MAC }],
			[`New,S1,${MAC}`],
			["several"],
		],
		[
			"a serial that another row has",
			[A],
			["X,S1,", "Y,S1,"],
			["several", "several"],
		],
		[
			"a MAC that two devices have",
			[A, { mac: MAC }],
			[`New,,${MAC}`],
			["several"],
		],
		[
			"the MAC of a device that another row is",
			[A],
			["X,S1,", `Y,,${MAC}`],
			["serial", "several"],
		],
		["only its name", [A], ["pc-0,,"], ["name"]],
		["its name and another MAC", [A], ["PC-0,,AABBCCDDEE02"], [undefined]],
		["every cell", [{}], ["PC-0,,"], ["cells"]],
	])("with %s", async (_case, devices, rows, matches) => {
		const ledger = memoryLedger();
		devices.forEach((fields, index) => void add(ledger, `PC-${index}`, fields));
		const { checked } = await refresh(
			ledger,
			lines("Name,Serial,MAC", ...rows),
		);
		expect(checked.rows.map(({ match }) => match?.by)).toEqual(matches);
	});

	test("that several devices fit is listed and updates none, and a tick adds it", async () => {
		const ledger = memoryLedger();
		const twins = [add(ledger, "A", A), add(ledger, "B", A)];
		const text = "Name,Serial,User\nC,S1,Kim";
		const { plan } = await refresh(ledger, text);
		expect(plan.skips).toMatchObject([
			{ row: 2, why: expect.stringMatching(/^Several/), isTaken: false },
		]);
		await refresh(ledger, text, { ticks: new Map([[2, true]]) });
		expect(ledger.store.list("devices")).toMatchObject([
			...twins,
			{ name: "C" },
		]);
	});

	test("that shares only its name is left out, until it is ticked or answered for", async () => {
		for (const [options, users] of [
			[{}, [null]],
			[{ ticks: new Map([[2, true]]) }, ["Kim"]],
			[{ namesakes: "update" }, ["Kim"]],
			[{ namesakes: "add" }, [null, "Kim"]],
		]) {
			const ledger = memoryLedger();
			add(ledger, "A");
			await refresh(ledger, "Name,User\nA,Kim", options);
			expect(ledger.store.list("devices").map(({ user }) => user)).toEqual(
				users,
			);
		}
	});

	test("is never matched by the name that its make and model would give, nor renamed to it", async () => {
		const ledger = memoryLedger();
		add(ledger, "P24", { model: "P24", user: "Lee" });
		const named = add(ledger, "Front", { serial: "S1" });
		const { counts } = await refresh(
			ledger,
			lines("Model,Serial,User", "P24,,Kim", "T14,S1,"),
			ticked("name"),
		);
		expect(counts).toMatchObject({ new: 1, update: 1 });
		expect(stored(ledger, named)).toMatchObject({
			name: "Front",
			model: "T14",
		});
	});

	test("needs no name to update its device", async () => {
		const ledger = memoryLedger();
		add(ledger, "A", A);
		const { counts } = await refresh(
			ledger,
			lines("Serial,User", "S1,Kim", "S2,Lee"),
		);
		expect(counts).toEqual({ new: 0, update: 1, skip: 0, error: 1 });
	});
});

describe("a refresh", () => {
	const TEXT =
		"Name,Serial,Make,OS,User,IP\nLT-2,S1,LENOVO,Windows,Kim,10.0.0.1";
	function laptop(fields = {}) {
		const ledger = memoryLedger();
		const device = add(ledger, "LT-1", {
			serial: "S1",
			manufacturer: "Lenovo",
			os: "Windows 11",
			user: "Kim",
			...fields,
		});
		return { ledger, device, now: () => stored(ledger, device) };
	}

	test("fills blanks, and replaces only the fields that are ticked", async () => {
		const { ledger, now } = laptop();
		const { plan } = await refresh(ledger, TEXT, ticked("name"));
		expect(groupsIn(plan)).toEqual({
			"refresh:name": [1, true],
			"refresh:os": [1, false],
			"fill:ip": [1, true],
		});
		expect(now()).toMatchObject({
			name: "LT-2",
			manufacturer: "Lenovo",
			os: "Windows 11",
			ip: "10.0.0.1",
		});
	});

	test.each([null, "Lee"])(
		"does not bring back a user who was changed to %s, unless that is ticked",
		async (user) => {
			const { ledger, device, now } = laptop();
			editDevice(ledger, device.id, { user });
			const { plan } = await refresh(ledger, TEXT, ticked("user"));
			expect([groupsIn(plan)["bringBack:user"], now().user]).toEqual([
				[1, false],
				user,
			]);
			await refresh(ledger, TEXT, { fieldTicks: { "bringBack:user": true } });
			expect(now().user).toBe("Kim");
		},
	);

	test("gives a cleared field another value, and may take back its own", async () => {
		const { ledger, device, now } = laptop({ user: "Lee" });
		editDevice(ledger, device.id, { user: null });
		for (const user of ["Kim", "Sam", "Kim"]) {
			await refresh(ledger, TEXT.replace("Kim", user), ticked("user"));
			expect(now().user).toBe(user);
		}
	});

	test("does not bring back a line that was deleted from the notes", async () => {
		const { ledger, device, now } = laptop({ notes: "Dented\nOn loan" });
		editDevice(ledger, device.id, { notes: "Dented" });
		await refresh(ledger, "Serial,Notes\nS1,On loan");
		expect(now().notes).toBe("Dented");
	});

	test("lists a Discarded device unticked", async () => {
		const { ledger, device, now } = laptop({ status: "Discarded" });
		const { plan } = await refresh(ledger, TEXT, ticked("name"));
		expect(plan.skips).toMatchObject([
			{ why: "Its device is Discarded", isTaken: false },
		]);
		expect(now()).toEqual(device);
	});

	test("gives no discard date where the status is not ticked, and none before the purchase", async () => {
		const { ledger } = laptop({ purchaseDate: "2024-01-01" });
		const text = "Serial,Discard date\nS1,2023-01-01";
		expect((await refresh(ledger, text)).counts).toMatchObject({
			update: 0,
			skip: 1,
		});
		expect(
			(await refresh(ledger, text, ticked("status"))).errors,
		).toMatchObject([
			{ reason: expect.stringContaining("on or after the purchase") },
		]);
	});
});

describe("an update by QR ID", () => {
	const TEXT = "qrId,User,Room,OS,Notes\nEQ-000001,Kim,Hall,Linux,Dented";
	function edited() {
		const ledger = memoryLedger();
		const { id } = add(ledger, "A", {
			user: "Lee",
			location: "Lab",
			notes: "Mine",
		});
		editDevice(ledger, id, { location: null });
		return ledger;
	}

	test.each([
		[{}, { user: "Kim", location: "Hall", os: "Linux", notes: "Mine\nDented" }],
		[
			{ fieldTicks: { "replace:user": false } },
			{ user: "Lee", location: "Hall" },
		],
		[
			{ withBlanksOnly: true },
			{ user: "Lee", location: null, os: "Linux", notes: "Mine" },
		],
	])("with %j", async (options, device) => {
		const ledger = edited();
		await importFile(TEXT, { ledger, ...options });
		expect(ledger.store.list("devices")).toMatchObject([device]);
	});
});

test("a management tool's export keeps the untidy ledger true", async () => {
	const { ledger } = await importFile(fixture("untidy-ledger.csv"), {
		answers: ["Use £ for the ledger"],
		choose: () => ({ statuses: new Map([["lost", "Discarded"]]) }),
		withBadCells: true,
	});
	const file = fixture("management-export.csv");
	const first = { answers: ["No, give new IDs"], ...ticked("name", "user") };
	const before = undoable(ledger);
	const { plan, counts } = await refresh(ledger, file, first);
	const changed = (before as any).devices.flatMap((device) =>
		[...FIELD_KEYS, "own"].filter(
			(key) => stored(ledger, device)[key] !== device[key],
		),
	);
	expect(plan.tally.serial).toBe(187);
	expect(countBy(changed)).toEqual({ name: 9, user: 6 });
	expect([counts.new, ledger.store.count("devices"), plan.newFields]).toEqual([
		3,
		432,
		[],
	]);
	undoImport(ledger);
	expect(undoable(ledger)).toEqual(before);

	await refresh(ledger, file, first);
	const unchanged = { new: 0, update: 0, skip: 190, error: 0 };
	expect((await importFile(file, { ledger })).counts).toEqual(unchanged);
	const handedOver = plan.updates.find(({ changes }) => changes.user).device;
	for (const { id } of [handedOver, ledger.index.bySerial("SZXWRCV")[0]])
		editDevice(ledger, id, { user: null });
	expect((await importFile(file, { ledger })).counts).toEqual(unchanged);

	const later = Buffer.from(file).toString().replace("LT-001", "LT-901");
	const beforeLater = undoable(ledger);
	expect((await importFile(later, { ledger })).plan.updates).toMatchObject([
		{ changes: { name: "LT-901" } },
	]);
	undoImport(ledger);
	expect(undoable(ledger)).toEqual(beforeLater);
});

// Written by version 1.1.0: the file with its other columns in the notes, then edits to five devices.
test("a ledger that 1.1.0 imported gains its fields with Fill blanks only, and no stored value changes", async () => {
	const keys = gunzipSync(
		readFileSync("tests/fixtures/untidy-ledger-format-2.json.gz"),
	);
	const { ledger } = launch({
		instances: [mapInstance(new Map(JSON.parse(keys.toString())))],
		marker: mapInstance(),
	});
	const before = ledger.store.list("devices");
	const { counts } = await refresh(ledger, fixture("untidy-ledger.csv"), {
		choose: ({ fields, choices }) => ({
			mapping: withOwnColumns(fields, choices.mapping, [
				...fields.withheld.keys(),
			]),
			keepsSubtype: true,
			statuses: new Map([["lost", "Discarded"]]),
		}),
		withBadCells: true,
		withBlanksOnly: true,
	});
	expect(counts).toEqual({ new: 0, update: 429, skip: 0, error: 0 });
	expect(ledger.fields().own.map(({ name }) => name)).toEqual([
		"Dept",
		"Floor",
		"Supplier",
		"PO number",
		"Owned/Leased",
		"IMEI",
		"Subtype",
	]);
	const gained = ["own", "warrantyEnds", "updatedAt", "revision"];
	expect(before.map((device) => omit(stored(ledger, device), gained))).toEqual(
		before.map((device) => omit(device, gained)),
	);
	expect(
		ledger.store
			.list("devices")
			.filter(({ own, warrantyEnds }) => own && warrantyEnds),
	).toHaveLength(429);
});
