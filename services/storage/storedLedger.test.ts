import { deleteDevice, setStatus } from "@/services/ledger/devices";
import { updateSettings } from "@/services/ledger/settings";
import {
	add,
	contentsOf,
	launch,
	mapInstance,
	mapStorage,
	tablesWith,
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
	user: null,
	location: null,
	foundAt: null,
	outcome: "UnknownSeen",
	reason: null,
	at: null,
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
	({ compact }) => compact(),
	({ ledger }) => updateSettings(ledger, { sortKey: "ip" }),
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
	const state = { writes: 0, isDead: false, failures: 0 };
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
function survive(count, failing, damage, dies): number {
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
	for (const step of STEPS) {
		const before = contentsOf(app.ledger);
		const rehearsal = launch(copy());
		step(rehearsal);
		const after = contentsOf(rehearsal.ledger);
		let threw = false;
		try {
			step(app);
		} catch (error) {
			if (!/fault|dead/.test(error.message)) throw error;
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
	return state.writes;
}

describe.each([true, false])(
	"when a write fails (the app dies: %s)",
	(dies) => {
		test.each(Object.keys(DAMAGE))(
			"two instances survive one that %s, also during the repair",
			(name) => {
				const writes = survive(2, [], null, dies);
				expect(writes).toBeGreaterThan(50);
				for (let failing = 0; failing < writes; failing++) {
					survive(2, [failing], DAMAGE[name], dies);
					survive(
						2,
						[failing, failing + 1 + (failing % 9)],
						DAMAGE[name],
						dies,
					);
				}
			},
		);

		test("one instance survives a refused write", () => {
			const writes = survive(1, [], null, dies);
			expect(writes).toBeGreaterThan(25);
			for (let failing = 0; failing < writes; failing++)
				survive(1, [failing], DAMAGE["refuses the write"], dies);
		});
	},
);

function filledStorage(count = 2) {
	const storage = mapStorage(count);
	const app = launch(storage);
	for (const step of STEPS) step(app);
	return { storage, contents: contentsOf(app.ledger) };
}

const keyLike = (instance, start) =>
	instance.getAllKeys().find((key) => key.startsWith(start));

test("a damaged table loads from the other instance, and is repaired", () => {
	const { storage, contents } = filledStorage();
	const [first, second] = storage.instances;
	first.set(keyLike(first, "devices@"), "[[1]]");
	const { ledger, stored } = launch(storage);
	expect(contentsOf(ledger)).toEqual(contents);
	stored.repair();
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
		(instance) => instance.set("head", '{"format":2}'),
		/newer version/,
	],
])(
	"data that is %s is reported and left alone, until it is replaced",
	(_name, damage, problem) => {
		const { storage } = filledStorage();
		storage.instances.forEach(damage);
		const { ledger, stored, compact } = launch(storage);
		const raw = stored.rawData();
		expect(stored.problem()).toMatch(problem);
		expect(() => add(ledger, "New")).toThrow(problem);
		compact();
		stored.repair();
		expect(stored.rawData()).toBe(raw);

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

test("a write is as small as its change, and a launch reads no finished round", () => {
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
	expect(set.mock.calls.map(([, text]) => text.length < 500)).toEqual([
		true,
		true,
	]);
	launch(storage);
	expect(
		getString.mock.calls.filter(([key]) => key.startsWith("roundResults")),
	).toEqual([]);
});
