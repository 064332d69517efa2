import { byScan, checkDevice } from "@/services/ledger/checks";
import { deleteDevice, editDevice } from "@/services/ledger/devices";
import { roundThatMissed } from "@/services/ledger/lastSeen";
import {
	deleteFinishedRound,
	finishedRounds,
	finishRound,
	startRound,
} from "@/services/ledger/rounds";
import { updateSettings } from "@/services/ledger/settings";
import { deleteAllData } from "@/services/ledger/wholeLedger";
import { backupOf, mapFiles, restore } from "@/tests/support/backups";
import {
	add,
	launch,
	mapStorage,
	memoryLedger,
	setStatus,
} from "@/tests/support/ledgers";

/** Spring misses both devices, and Summer finds the first. */
function twoRounds(copies: number) {
	const storage = mapStorage(copies);
	const app = launch(storage);
	const { ledger } = app;
	const [found, lost] = ["Found", "Lost"].map((name) => add(ledger, name));
	startRound(ledger, "Spring");
	const spring = finishRound(ledger);
	ledger.now = () => new Date(2020, 0, 1);
	startRound(ledger, "Summer");
	checkDevice(ledger, found.id, byScan(null));
	finishRound(ledger);
	const missedBy = (target) =>
		[found, lost].map(({ id }) => roundThatMissed(target, id)?.name);
	return { ...app, storage, spring, missedBy };
}

test("a refused Delete round leaves the rounds in their order, also after a restore", async () => {
	const { ledger, storage, spring, missedBy } = twoRounds(1);
	jest.spyOn(storage.instances[0], "set").mockImplementationOnce(() => {
		throw new Error("quota");
	});
	expect(() => deleteFinishedRound(ledger, spring.id)).toThrow(
		"Storage is full",
	);
	const restored = memoryLedger();
	await restore(restored, mapFiles(), await backupOf(ledger));
	for (const each of [ledger, restored]) {
		const rounds = finishedRounds(each.store.list("rounds"));
		expect(rounds.map(({ name }) => name)).toEqual(["Summer", "Spring"]);
		expect(missedBy(each)).toEqual([undefined, "Summer"]);
	}
});

test("what the rounds say of a device is built anew where it is damaged in both copies", () => {
	const { storage, compact, missedBy } = twoRounds(2);
	compact();
	for (const { values } of storage.instances) {
		const keys = [...values.keys()].filter((key) =>
			key.startsWith("lastSeen/"),
		);
		expect(keys).not.toEqual([]);
		for (const key of keys) values.set(key, values.get(key).slice(0, -9));
	}
	expect(missedBy(launch(storage).ledger)).toEqual([undefined, "Summer"]);
});

test.each([
	["deleted", deleteDevice],
	["discarded", (ledger, id) => setStatus(ledger, id, "Discarded")],
])(
	"a device from an edited archive that is %s blocks no backup",
	async (_how, remove) => {
		const edited = memoryLedger();
		const device = add(edited, "Outside");
		editDevice(edited, device.id, { user: "Kim" });
		const round = startRound(edited, "");
		checkDevice(edited, device.id, byScan(null));
		// A check that the round does not count, history that the device does not know of, and a counter with no room.
		edited.store.put("rounds", {
			...round,
			scope: { locations: ["Lab"], kinds: [] },
		});
		edited.store.put("devices", device);
		updateSettings(edited, { lastQrSeq: 1e15 });

		const ledger = memoryLedger();
		await restore(ledger, mapFiles(), await backupOf(edited));
		remove(ledger, device.id);
		add(ledger, "Next");
		expect(ledger.store.count("checks")).toBe(0);
		const again = memoryLedger();
		await restore(again, mapFiles(), await backupOf(ledger));
		expect(again.store.list("devices")).toEqual(ledger.store.list("devices"));
	},
);

test("a second window does not back up what it remembers", async () => {
	const storage = mapStorage(1);
	const [first, second] = [launch(storage), launch(storage)];
	add(first.ledger, "Only in the first");
	await expect(backupOf(second.ledger)).rejects.toThrow("another window");
});

test("Delete all data forgets the last backup", () => {
	const ledger = memoryLedger();
	updateSettings(ledger, { lastBackupAt: ledger.now().toISOString() });
	deleteAllData(ledger);
	expect(ledger.settings().lastBackupAt).toBeNull();
});
