import { writeBackup } from "@/services/backup/writeBackup";
import { deleteDevice, editDevice } from "@/services/ledger/devices";
import { historyOf } from "@/services/ledger/history";
import { deleteFinishedRound } from "@/services/ledger/rounds";
import {
	backupOf,
	fillEveryTable,
	keptBy,
	mapFiles,
	quietly,
	restore,
} from "@/tests/support/backups";
import { launch, mapStorage, memoryLedger } from "@/tests/support/ledgers";

const SPOILINGS = [
	["cut short", (value) => value.slice(0, -9)],
	["changed in one letter", (value) => value.replace(/Room|Post/, "Lost")],
] as const;

async function phoneWithDamaged(table: string, spoil) {
	const [storage, files] = [mapStorage(), mapFiles()];
	const first = launch(storage);
	await fillEveryTable(first.ledger, files);
	first.compact();
	const whole = keptBy(first.ledger, files);
	const { values } = storage.instances[0];
	const key = [...values.keys()].find((name) => name.startsWith(table));
	const spoiled = spoil(values.get(key));
	for (const instance of storage.instances) instance.set(key, spoiled);
	const lacksOf = async (ledger) =>
		(await writeBackup(ledger, files, async () => {}, quietly)).lacks;
	async function restoredFrom(ledger) {
		const [other, otherFiles] = [memoryLedger(), mapFiles()];
		await restore(other, otherFiles, await backupOf(ledger, files));
		return keptBy(other, otherFiles);
	}
	return { ...launch(storage), storage, whole, spoiled, lacksOf, restoredFrom };
}

describe.each(SPOILINGS)("with both copies %s", (_how, spoil) => {
	test("of a round, a backup has all the rest and says so, and the round can be deleted", async () => {
		const { ledger, compact, storage, whole, lacksOf, restoredFrom } =
			await phoneWithDamaged("roundResults", spoil);
		const [{ id }] = whole.roundResults;
		expect(await lacksOf(ledger)).toBe("the results of 1 damaged round");
		expect(await restoredFrom(ledger)).toEqual({
			...whole,
			roundResults: [{ id, rows: [] }],
			lastSeen: [],
		});

		deleteFinishedRound(ledger, id);
		compact();
		const next = launch(storage).ledger;
		expect(next.store.get("rounds", id)).toBeUndefined();
		expect(await lacksOf(next)).toBeUndefined();
	});

	test("of some history, its device is still edited and deleted, and the damaged value stays", async () => {
		const { ledger, compact, storage, whole, spoiled, lacksOf, restoredFrom } =
			await phoneWithDamaged("history", spoil);
		expect(await lacksOf(ledger)).toBe("some damaged history");
		expect(await restoredFrom(ledger)).toEqual({ ...whole, history: [] });

		const { id } = ledger.index.byQrId("EQ-000002");
		editDevice(ledger, id, { user: "Reception" });
		compact();
		const next = launch(storage);
		expect(historyOf(next.ledger, id)).toMatchObject([
			{ changes: [["user", "Post room", "Reception"]] },
		]);
		expect((await restoredFrom(next.ledger)).history).toHaveLength(1);

		deleteDevice(next.ledger, id);
		next.compact();
		expect(await lacksOf(launch(storage).ledger)).toBe("some damaged history");
		for (const { values } of storage.instances)
			expect([...values.values()]).toContain(spoiled);
	});
});
