import { changeDevices, editing } from "@/services/ledger/batch";
import { byScan, checkDevice } from "@/services/ledger/checks";
import { deleteDevice, editDevice } from "@/services/ledger/devices";
import { changeInTurns, undoInTurns } from "@/services/ledger/longBatch";
import { startRound } from "@/services/ledger/rounds";
import {
	contentsOf,
	launch,
	mapStorage,
	tablesWith,
	withRoom,
} from "@/tests/support/ledgers";
import { seededDevices } from "@/tests/support/seededDevices";
import { StorageFull } from "@/utils/failure";
import { Cancelled } from "@/utils/progress";

const DEVICES = seededDevices(250);
const IDS = DEVICES.map(({ id }) => id);
const ACTIVE = DEVICES.filter(({ status }) => status !== "Discarded");
const unwatched = () => {};
const undosOf = (turns) => turns.flatMap(({ undo }) => undo ?? []);

/** A stored ledger in the middle of a round. */
function opened() {
	const storage = mapStorage(1);
	const app = launch(storage);
	const { ledger } = app;
	ledger.store.replaceAll(tablesWith(DEVICES));
	ledger.now = () => new Date("2027-01-06T09:00:00Z");
	ledger.newId = () => "00000000-0000-4000-8000-000000000001";
	startRound(ledger, "Annual");
	checkDevice(ledger, ACTIVE[0].id, byScan(null));
	return {
		...app,
		storage,
		discard: editing(ledger, { status: "Discarded" }),
		stored: () => contentsOf(launch(storage).ledger),
	};
}

test("a batch in turns is one write, equal to one made at once, and is undone whole", async () => {
	const [atOnce, { ledger, discard, stored, compact }] = [opened(), opened()];
	for (const app of [atOnce.ledger, ledger]) deleteDevice(app, ACTIVE[1].id);
	const before = stored();
	const heard = jest.fn();
	ledger.store.subscribe(heard);

	const { batch, turns } = await changeInTurns(ledger, IDS, discard, () => {
		// Whatever runs between turns, a compaction above all, meets no half of it.
		compact();
		expect(contentsOf(ledger)).toEqual(before);
		expect(stored()).toEqual(before);
	});
	expect(batch).toEqual({
		changed: ACTIVE.length - 1,
		unchanged: 250 - ACTIVE.length,
		deleted: 1,
	});
	expect(changeDevices(atOnce.ledger, IDS, atOnce.discard)).toEqual(batch);
	expect(contentsOf(ledger)).toEqual(atOnce.stored());
	expect(stored()).toEqual(atOnce.stored());
	expect(ledger.index.activeCount()).toBe(0);
	expect(heard).toHaveBeenCalledTimes(1);

	compact();
	expect(await undoInTurns(ledger, undosOf(turns), unwatched)).toEqual({
		undone: batch.changed,
		skipped: 0,
	});
	expect(contentsOf(ledger)).toEqual(before);
	expect(stored()).toEqual(before);
});

test("its Undo skips a device that has changed since, and a cancelled one changes nothing", async () => {
	const { ledger, stored, compact } = opened();
	const { turns } = await changeInTurns(
		ledger,
		IDS,
		editing(ledger, { user: "Kim" }),
		unwatched,
	);
	compact();
	editDevice(ledger, IDS[120], { user: "Lee" });
	const before = stored();
	const cancel = () => Promise.reject(new Cancelled());
	await expect(undoInTurns(ledger, undosOf(turns), cancel)).rejects.toThrow(
		Cancelled,
	);
	compact();
	expect(stored()).toEqual(before);

	expect(await undoInTurns(ledger, undosOf(turns), unwatched)).toEqual({
		undone: 249,
		skipped: 1,
	});
	expect(ledger.store.get("devices", IDS[120]).user).toBe("Lee");
});

test("a batch that cannot be stored changes nothing", async () => {
	const { storage, stored } = opened();
	const { ledger } = launch({
		...storage,
		instances: [withRoom(storage.instances[0], 5000)],
	});
	const before = stored();
	await expect(
		changeInTurns(ledger, IDS, editing(ledger, { user: "Kim" }), unwatched),
	).rejects.toThrow(StorageFull);
	expect(contentsOf(ledger)).toEqual(before);
	expect(stored()).toEqual(before);
});

test("a write between two turns is kept, and refuses the batch", async () => {
	const { ledger, discard } = opened();
	const meddle = () => editDevice(ledger, IDS[0], { user: "Lee" });
	await expect(changeInTurns(ledger, IDS, discard, meddle)).rejects.toThrow(
		"changed meanwhile",
	);
	expect(ledger.store.get("devices", IDS[0]).user).toBe("Lee");
	expect(ledger.index.activeCount()).toBe(ACTIVE.length);
});
