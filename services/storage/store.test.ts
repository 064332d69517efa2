import { openLedgerStorage } from "@/services/platform/storage";
import { createMemoryStore } from "@/services/storage/memoryStore";
import { launch, mapStorage, tablesWith } from "@/tests/support/ledgers";
import { seededDevices } from "@/tests/support/seededDevices";

const [first, second] = seededDevices(2);

describe.each([
	["in memory", () => createMemoryStore(tablesWith())],
	["on MMKV", () => launch(openLedgerStorage()).ledger.store],
	["on one instance", () => launch(mapStorage(1)).ledger.store],
])("the LedgerStore contract, %s", (_name, open) => {
	test("puts, replaces, lists and deletes", () => {
		const store = open();
		store.put("devices", first);
		store.put("devices", second);
		store.put("devices", { ...first, name: "Renamed" });
		store.delete("devices", second.id);
		expect(store.list("devices")).toEqual([{ ...first, name: "Renamed" }]);
		expect(store.get("devices", second.id)).toBeUndefined();
		expect(store.count("devices")).toBe(1);
	});

	test("a transaction reads its own writes, and is announced once", () => {
		const store = open();
		const listener = jest.fn();
		store.subscribe(listener);
		const seen = store.transaction(() => {
			store.put("devices", first);
			store.put("devices", second);
			expect(listener).not.toHaveBeenCalled();
			return store.list("devices").length;
		});
		expect(seen).toBe(2);
		expect(listener).toHaveBeenCalledTimes(1);
	});

	test("a transaction that throws leaves nothing, the ones inside it included", () => {
		const store = open();
		store.put("devices", first);
		const listener = jest.fn();
		store.subscribe(listener);
		expect(() =>
			store.transaction(() => {
				store.delete("devices", first.id);
				store.transaction(() => store.put("devices", second));
				throw new Error("stop");
			}),
		).toThrow("stop");
		expect(store.list("devices")).toEqual([first]);
		expect(listener).not.toHaveBeenCalled();
	});

	test("replaceAll swaps every table", () => {
		const store = open();
		store.put("devices", first);
		store.replaceAll(tablesWith([second]));
		expect(store.list("devices")).toEqual([second]);
	});
});
