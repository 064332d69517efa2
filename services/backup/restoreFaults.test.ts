import { checkBackup, restoreBackup } from "@/services/backup/restoreBackup";
import { tendPhotoFiles } from "@/services/ledger/photoFiles";
import { addPhoto } from "@/services/ledger/photos";
import { updateSettings } from "@/services/ledger/settings";
import {
	backupOf,
	fillEveryTable,
	keptBy,
	mapFiles,
	quietly,
	restore,
	sourceOf,
} from "@/tests/support/backups";
import { add, launch, mapStorage, memoryLedger } from "@/tests/support/ledgers";

const settle = () => new Promise((resolve) => setTimeout(resolve, 5));

async function otherPhone() {
	const [ledger, files] = [memoryLedger(), mapFiles()];
	await fillEveryTable(ledger, files);
	return {
		archive: await backupOf(ledger, files),
		kept: keptBy(ledger, files),
	};
}

async function ownPhone() {
	const [storage, files] = [mapStorage(), mapFiles()];
	const { ledger } = launch(storage);
	const { id } = add(ledger, "Mine");
	updateSettings(ledger, { currencySymbol: "£" });
	for (const byte of [7, 8])
		await addPhoto(ledger, files, id, new Uint8Array(9).fill(byte));
	return { storage, files, kept: keptBy(ledger, files) };
}

/** Counts every read, write and progress step, and fails from the `first` for `length` steps. */
function faultAt(first: number, length: number) {
	let steps = 0;
	let isArmed = false;
	function step(leaveHalfDone?: () => void) {
		if (!isArmed) return;
		const place = steps++;
		if (place === first) leaveHalfDone?.();
		if (place >= first && place < first + length) throw new Error("No space");
	}
	const before =
		(work) =>
		async (...args) => {
			step();
			return work(...args);
		};
	return {
		before,
		arm: () => {
			isArmed = true;
		},
		wasReached: () => steps > first,
		files: (files) => ({
			...files,
			list: before(files.list),
			remove: before(files.remove),
			async write(path, bytes) {
				step(() => files.values.set(path, bytes.subarray(0, 3)));
				await files.write(path, bytes);
			},
		}),
		storage: ({ instances, marker }) => ({
			marker,
			instances: instances.map((instance) => ({
				...instance,
				set(key, value) {
					// MMKV can lose a whole instance to a kill in the middle of a write.
					step(() => length > 1 && instance.values.clear());
					instance.set(key, value);
				},
				remove(key) {
					step();
					instance.remove(key);
				},
			})),
		}),
	};
}

test.each([
	["fails", 1],
	["is the app's last", Number.POSITIVE_INFINITY],
])(
	"whichever step of a restore %s, the ledger is wholly old or wholly new",
	async (_how, length) => {
		const other = await otherPhone();
		const outcomes = { old: 0, new: 0 };
		for (let first = 0; ; first++) {
			const own = await ownPhone();
			const fault = faultAt(first, length);
			const files = fault.files(own.files);
			const { ledger } = launch(fault.storage(own.storage));
			await tendPhotoFiles(ledger, files, () => false).swept;
			const { size, read } = sourceOf(other.archive);
			const onProgress = fault.before(quietly);

			fault.arm();
			const outcome = await checkBackup(
				{ size, read: fault.before(read) },
				onProgress,
			)
				.then((checked) => restoreBackup(ledger, files, checked, onProgress))
				.then(
					() => "new",
					() => "old",
				);
			await settle();
			outcomes[outcome]++;
			const expected = outcome === "new" ? other.kept : own.kept;
			expect(keptBy(ledger, own.files)).toEqual(expected);
			if (length === 1 && outcome === "old") {
				expect(own.files.values.size).toBe(expected.photos.length);
				for (const instance of own.storage.instances)
					expect(instance.getAllKeys().join()).not.toContain("staged");
			}

			const relaunched = launch(own.storage);
			await tendPhotoFiles(relaunched.ledger, own.files, () => false).swept;
			expect(relaunched.stored.problem()).toBeUndefined();
			expect(keptBy(relaunched.ledger, own.files)).toEqual(expected);
			expect(own.files.values.size).toBe(expected.photos.length);
			if (!fault.wasReached()) break;
		}
		expect(outcomes.old).toBeGreaterThan(40);
		expect(outcomes.new).toBeGreaterThan(10);
	},
);

test("a listener that fails after the switch costs no photo", async () => {
	const other = await otherPhone();
	const [ledger, files] = [memoryLedger(), mapFiles()];
	ledger.store.subscribe(() => {
		throw new Error("A screen crashed");
	});
	await expect(restore(ledger, files, other.archive)).rejects.toThrow();
	expect(keptBy(ledger, files)).toEqual(other.kept);
});

test("staged photos that vanish stop the switch", async () => {
	const [other, own] = [await otherPhone(), await ownPhone()];
	const { ledger } = launch(own.storage);
	const losing = { ...own.files, write: async () => {} };
	await expect(restore(ledger, losing, other.archive)).rejects.toThrow(
		"other windows",
	);
	expect(keptBy(ledger, own.files)).toEqual(own.kept);
});

test("an unreadable ledger keeps its photos until a restore has replaced it", async () => {
	const [other, own] = [await otherPhone(), await ownPhone()];
	for (const { values } of own.storage.instances) values.set("head", "{");
	const { ledger, stored } = launch(own.storage);
	const paths = await own.files.list();
	await tendPhotoFiles(ledger, own.files, () => Boolean(stored.problem()))
		.swept;

	const full = { ...own.files, write: () => Promise.reject(new Error("Full")) };
	await expect(restore(ledger, full, other.archive)).rejects.toThrow("Full");
	expect(await own.files.list()).toEqual(paths);

	await restore(ledger, own.files, other.archive);
	await settle();
	expect(keptBy(launch(own.storage).ledger, own.files)).toEqual(other.kept);
	expect(own.files.values.size).toBe(3);
});
