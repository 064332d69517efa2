import { deleteDevice } from "@/services/ledger/devices";
import { updateSettings } from "@/services/ledger/settings";
import { deleteAllData } from "@/services/ledger/wholeLedger";
import {
	add,
	contentsOf,
	launch,
	mapInstance,
	mapStorage,
	setStatus,
	tablesWith,
	withRoom,
} from "@/tests/support/ledgers";
import { seededDevices } from "@/tests/support/seededDevices";

const DEVICES = seededDevices(5);
const ROUND = {
	id: "r",
	name: "R",
	startedAt: "",
	finishedAt: "",
	state: "Finished",
	progress: null,
} as const;
const ROW = {
	deviceId: null,
	qrId: "営業",
	name: null,
	type: null,
	serial: null,
	user: null,
	location: null,
	foundAt: null,
	outcome: "UnknownSeen",
	reason: null,
	at: null,
	hadCheck: false,
	finding: null,
	own: null,
} as const;
const withId = (id, name) => ({ ...DEVICES[0], id, qrId: id, name });

const STEPS = [
	({ ledger }) => ledger.store.replaceAll(tablesWith(DEVICES)),
	({ ledger }) => ledger.store.put("devices", withId("a", "Köln 営業 😀")),
	({ ledger: { store } }) =>
		store.transaction(() => {
			store.delete("devices", DEVICES[1].id);
			store.put("rounds", ROUND);
			store.put("roundResults", { id: "r", rows: [ROW] });
		}),
	({ compact }) => compact(),
	({ ledger }) => ledger.store.put("devices", withId("b", "Second")),
	({ ledger: { store } }) =>
		store.add("history", {
			id: "a:1",
			at: "",
			way: "edit",
			changes: [],
			decimals: 2,
		}),
	({ compact }) => compact(),
	({ ledger: { store } }) =>
		store.add("history", {
			id: "a:2",
			at: "",
			way: "batch",
			changes: [],
			decimals: 2,
		}),
	({ compact }) => compact(),
	({ ledger }) => updateSettings(ledger, { sortKey: "ip" }),
];

const WITH_UPKEEP = [
	...STEPS.slice(0, 4),
	({ stored }) => stored.tend(),
	({ ledger }) => deleteAllData(ledger),
	({ stored }) => stored.tend(),
];

const DAMAGE = {
	"refuses the write": () => {},
	"is erased": (values) => values.clear(),
	"rolls back": (values, history) => {
		values.clear();
		for (const [key, value] of history[Math.max(0, history.length - 3)])
			values.set(key, value);
	},
};

/** Storage whose numbered writes fail. After a death, no write lands until `revive`. */
function faultyStorage(count, failing: number[], damage, dies: boolean) {
	const state = { writes: 0, isDead: false, failures: 0, upkeep: new Set() };
	const faulty = () => {
		const instance = mapInstance();
		const history = [];
		const guarded = (write) => (key, value) => {
			if (state.isDead) throw new Error("dead");
			history.push(new Map(instance.values));
			if (failing.includes(state.writes++)) {
				state.failures++;
				state.isDead = dies;
				damage(instance.values, history);
				throw new Error("fault");
			}
			write(key, value);
		};
		return {
			...instance,
			set: guarded(instance.set),
			remove: guarded(instance.remove),
			clearAll: guarded(() => [state.upkeep.add("wipe"), instance.clearAll()]),
			trim: guarded(() => [state.upkeep.add("trim"), instance.trim()]),
			fileBytes: () => 32e6,
		};
	};
	return {
		state,
		storage: {
			instances: Array.from({ length: count }, faulty),
			marker: mapInstance(),
		} as any,
	};
}

/** Runs the steps, checking after each what a launch would find. Returns how many writes they took. */
async function survive(count, failing, damage, dies, steps = STEPS) {
	const { state, storage } = faultyStorage(count, failing, damage, dies);
	const copy = () =>
		({
			instances: storage.instances.map(({ values }) =>
				mapInstance(new Map(values)),
			),
			marker: mapInstance(new Map(storage.marker.values)),
		}) as any;
	const relaunch = () => {
		for (;;) {
			const failuresBefore = state.failures;
			state.isDead = false;
			const app = launch(storage);
			if (state.failures === failuresBefore) return app;
		}
	};
	let app = relaunch();
	for (const step of steps) {
		const before = contentsOf(app.ledger);
		const rehearsal = launch(copy());
		await step(rehearsal);
		const after = contentsOf(rehearsal.ledger);
		let threw = false;
		try {
			await step(app);
		} catch (error) {
			if (!/fault|dead/.test((error.cause ?? error).message)) throw error;
			threw = true;
		}
		const reopened = launch(copy());
		expect(reopened.stored.problem()).toBeUndefined();
		expect(threw ? [before, after] : [after]).toContainEqual(
			contentsOf(reopened.ledger),
		);
		if (state.isDead) app = relaunch();
		else expect(contentsOf(app.ledger)).toEqual(threw ? before : after);
	}
	if (steps === WITH_UPKEEP && failing.length === 0)
		expect([...state.upkeep]).toEqual(["wipe", "trim"]);
	return state.writes;
}

describe.each([true, false])(
	"when a write fails (the app dies: %s)",
	(dies) => {
		test.each(Object.keys(DAMAGE))(
			"two instances survive one that %s, also during the repair",
			async (name) => {
				const writes = await survive(2, [], null, dies);
				expect(writes).toBeGreaterThan(40);
				for (let failing = 0; failing < writes; failing++) {
					await survive(2, [failing], DAMAGE[name], dies);
					await survive(
						2,
						[failing, failing + 1 + (failing % 9)],
						DAMAGE[name],
						dies,
					);
				}
			},
		);

		test("two instances survive one that is erased during the wipe or the trim", async () => {
			const run = (failing) =>
				survive(2, failing, DAMAGE["is erased"], dies, WITH_UPKEEP);
			for (let failing = await run([]); failing > 0; failing--)
				await run([failing - 1]);
		});

		test("one instance survives a refused write", async () => {
			const writes = await survive(1, [], null, dies);
			expect(writes).toBeGreaterThan(20);
			for (let failing = 0; failing < writes; failing++)
				await survive(1, [failing], DAMAGE["refuses the write"], dies);
		});
	},
);

function filledStorage(count = 2) {
	const storage = mapStorage(count);
	const app = launch(storage);
	for (const step of STEPS) step(app);
	return { storage, contents: contentsOf(app.ledger) };
}

const rawTextOf = (stored) => [...stored.rawData()].join("");

const keyLike = (instance, start) =>
	instance.getAllKeys().find((key) => key.startsWith(start));

test("a damaged table loads from the other instance, and is repaired", async () => {
	const { storage, contents } = filledStorage();
	const [first, second] = storage.instances;
	first.set(keyLike(first, "devices@"), "[[1]]");
	const { ledger, stored } = launch(storage);
	expect(contentsOf(ledger)).toEqual(contents);
	await stored.tend();
	expect(first.values).toEqual(second.values);
});

test.each([
	["erased", (instance) => instance.values.clear(), /damaged or missing/],
	[
		"cut short",
		(instance) => instance.set(keyLike(instance, "devices@"), "[["),
		/damaged or missing/,
	],
	[
		"without a round's results",
		(instance) => instance.remove(keyLike(instance, "roundResults/")),
		/damaged or missing/,
	],
	[
		"from a newer app",
		(instance) => instance.set("head", '{"format":99}'),
		/newer version/,
	],
])(
	"data that is %s is reported and left alone, until it is replaced",
	async (_name, damage, problem) => {
		const { storage } = filledStorage();
		storage.instances.forEach(damage);
		const { ledger, stored, compact } = launch(storage);
		const raw = rawTextOf(stored);
		expect(JSON.parse(raw)).toEqual(
			storage.instances.map(({ values }) => Object.fromEntries(values)),
		);
		expect(stored.problem()).toMatch(problem);
		expect(() => add(ledger, "New")).toThrow(problem);
		compact();
		await stored.tend();
		expect(rawTextOf(stored)).toBe(raw);

		ledger.store.replaceAll(tablesWith(DEVICES));
		expect(stored.problem()).toBeUndefined();
		expect(launch(storage).ledger.store.count("devices")).toBe(5);
	},
);

test("a second window cannot overwrite what the first wrote", () => {
	const { storage } = filledStorage(1);
	const [first, second] = [launch(storage), launch(storage)];
	add(first.ledger, "Kept");
	expect(() => add(second.ledger, "Late")).toThrow(/another window/);
	first.compact();
	expect(() => second.compact()).toThrow(/another window/);
	expect(contentsOf(launch(storage).ledger)).toEqual(contentsOf(first.ledger));
});

test("a write is as small as its change, and a launch reads no finished round or history", () => {
	const { storage } = filledStorage(1);
	const { ledger, stored, compact } = launch(storage);
	for (const device of seededDevices(500, 2))
		ledger.store.put("devices", { ...device, qrId: device.id });
	expect(stored.journalIsLong()).toBe(true);
	compact();
	const [set, getString] = ["set", "getString"].map((name) =>
		jest.spyOn(storage.instances[0], name),
	);
	setStatus(ledger, "a", "Discarded");
	deleteDevice(ledger, "b");
	expect(set.mock.calls.map(([, text]) => text.length < 700)).toEqual([
		true,
		true,
	]);
	launch(storage);
	expect(
		getString.mock.calls.filter(([key]) => /^(roundResults|history)/.test(key)),
	).toEqual([]);
});

test.each([
	["a device's name", "devices@", "Second", "Sec0nd"],
	["a finished round", "roundResults/", "UnknownSeen", "NotFound"],
	["a history entry", "history/", "batch", "round"],
	["the journal", "journal@", '"ip"', '"user"'],
	["the head", "head", "devices@", "devices@1"],
])(
	"damage to %s that still parses is mended from the other copy, never onto it",
	async (_what, start, from, to) => {
		for (const [bad, good] of [
			[0, 1],
			[1, 0],
		]) {
			const { storage, contents } = filledStorage();
			const { instances } = storage;
			const key = keyLike(instances[bad], start);
			const whole = instances[good].getString(key);
			expect(whole).toContain(from);
			instances[bad].set(key, whole.replace(from, to));
			const { ledger, stored } = launch(storage);
			expect(contentsOf(ledger)).toEqual(contents);
			add(ledger, "Later");
			expect(instances[good].getString(key)).toBe(whole);
			await stored.tend();
			expect(instances[bad].values).toEqual(instances[good].values);
			expect(instances[bad].getString(key)).toBe(whole);
		}
	},
);

test("a kind that no release knows is unreadable, and starting afresh sets it aside", async () => {
	const { storage } = filledStorage();
	for (const instance of storage.instances) {
		const key = keyLike(instance, "devices@");
		instance.set(
			key,
			instance.getString(key).replace(`"${DEVICES[0].type}"`, '"PX"'),
		);
	}
	const old = [...storage.instances[0].values.values()];
	const { ledger, stored, compact } = launch(storage);
	expect(stored.problem()).toMatch(/damaged/);
	stored.startAfresh();
	expect(add(ledger, "First").qrId).toBe("EQ-000006");
	compact();
	await stored.tend();

	const next = launch(storage);
	expect([
		next.ledger.store.count("devices"),
		next.stored.hasDataSetAside(),
	]).toEqual([1, true]);
	for (const { values } of storage.instances)
		expect([...values.values()]).toEqual(expect.arrayContaining(old));
	deleteAllData(next.ledger);
	expect(rawTextOf(next.stored)).not.toContain("PX");
});

test("with storage full, a write says so in one sentence and Delete all data still works", () => {
	const { storage } = filledStorage(1);
	add(launch(storage).ledger, "Raises the counter");
	const full = { ...storage, instances: [withRoom(storage.instances[0], 0)] };
	const { ledger } = launch(full);
	expect(() => add(ledger, "No room")).toThrow(/^Storage is full/);
	const settings = ledger.settings();
	deleteAllData(ledger);
	expect(contentsOf(launch(full).ledger)).toEqual({
		...tablesWith(),
		settings: [settings],
	});
});
