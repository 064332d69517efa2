import { readFileSync } from "node:fs";
import JSZip from "jszip";
import { checkBackup } from "@/services/backup/restoreBackup";
import { writeBackup } from "@/services/backup/writeBackup";
import { updateSettings } from "@/services/ledger/settings";
import { FORMAT_VERSION } from "@/services/storage/upgrades";
import { RECORD } from "@/services/zip/zipLayout";
import {
	backupOf,
	fillEveryTable,
	keptBy,
	mapFiles,
	quietly,
	restore,
	sourceOf,
} from "@/tests/support/backups";
import { add, memoryLedger } from "@/tests/support/ledgers";
import { seededDevices } from "@/tests/support/seededDevices";
import { Refusal } from "@/utils/failure";

const phone = (devices = []) => ({
	ledger: memoryLedger(devices),
	files: mapFiles(),
});

async function filledPhone() {
	const { ledger, files } = phone();
	await fillEveryTable(ledger, files);
	const archive = await backupOf(ledger, files);
	return { ledger, files, archive, kept: keptBy(ledger, files) };
}

async function restoredFrom(archive: Uint8Array) {
	const { ledger, files } = phone();
	await restore(ledger, files, archive);
	return keptBy(ledger, files);
}

async function rezipped(archive, edit: (zip: JSZip) => unknown, options = {}) {
	const zip = await JSZip.loadAsync(new Uint8Array(archive));
	await edit(zip);
	return Buffer.from(
		await zip.generateAsync({
			type: "uint8array",
			compression: "DEFLATE",
			...options,
		}),
	);
}

const withDump = (archive, edit: (dump: any) => unknown) =>
	rezipped(archive, async (zip) => {
		const dump = JSON.parse(await zip.file("ledger.json").async("string"));
		edit(dump);
		zip.file("ledger.json", JSON.stringify(dump));
	});

/** The archive with one field of ledger.json's directory record changed. */
function withRecord(archive: Buffer, field: number, value: number, bytes = 4) {
	const copy = Buffer.from(archive);
	const record = copy.lastIndexOf("ledger.json") - RECORD.length;
	copy.writeUIntLE(value, record + field, bytes);
	return copy;
}

test("every table and every photo's bytes reach another phone", async () => {
	const { archive, kept } = await filledPhone();
	expect(await restoredFrom(archive)).toEqual(kept);
});

test("a ledger of many steps, with text that straddles them, comes back the same", async () => {
	const { ledger, files } = phone(seededDevices(1001));
	add(ledger, "Wide", { notes: "語".repeat(70_000) });
	expect(await restoredFrom(await backupOf(ledger))).toEqual(
		keptBy(ledger, files),
	);
});

test("the QR counter takes the larger value, and the backup's date becomes the last", async () => {
	const { archive } = await filledPhone();
	const { createdAt } = await checkBackup(sourceOf(archive), quietly);
	for (const [own, expected] of [
		[900, 900],
		[1, 4],
	]) {
		const { ledger, files } = phone();
		updateSettings(ledger, { lastQrSeq: own });
		await restore(ledger, files, archive);
		expect(ledger.settings()).toMatchObject({
			lastQrSeq: expected,
			lastBackupAt: createdAt,
		});
	}
});

test.each([
	["a folder", (name) => `My backup/${name}`],
	["backslashes", (name) => `Büro\\${name.replace("/", "\\")}`],
])("it restores when zipped again with %s", async (_how, rename) => {
	const { archive, kept } = await filledPhone();
	const moved = await rezipped(
		archive,
		async (zip) => {
			for (const file of Object.values(zip.files)) {
				zip.file(rename(file.name), await file.async("uint8array"));
				zip.remove(file.name);
			}
			zip.file("__MACOSX/._ledger.json", "attributes");
		},
		{ streamFiles: true, comment: "A comment" },
	);
	expect(await restoredFrom(moved)).toEqual(kept);
});

test("a photo without its file keeps its row and caption, and is counted", async () => {
	const { ledger, files } = await filledPhone();
	files.values.delete(ledger.store.list("photos")[1].filePath);
	expect(
		await writeBackup(ledger, files, async () => {}, quietly),
	).toMatchObject({ lacks: "1 photo whose file is missing" });
	const archive = await backupOf(ledger, files);
	const checked = await checkBackup(sourceOf(archive), quietly);
	expect(checked.photoEntries.size).toBe(2);
	expect(await restoredFrom(archive)).toEqual(keptBy(ledger, files));
});

test("no name or path in an archive decides where a file goes", async () => {
	const { archive } = await filledPhone();
	const crafted = await rezipped(
		await withDump(archive, ({ tables }) => {
			for (const photo of tables.photos) photo.filePath = "../mmkv/ledger-a";
		}),
		(zip) => zip.file("../../mmkv/ledger-b", "x", { createFolders: false }),
	);
	const { ledger, files } = phone();
	await restore(ledger, files, crafted);
	const paths = ledger.store.list("photos").map(({ filePath }) => filePath);
	expect(await files.list()).toEqual(paths);
	for (const path of paths) expect(path).toMatch(/^photos\/[\w-]+\.jpg$/);
});

const setInDump = (key, value) => (archive) =>
	withDump(archive, (dump) => Object.assign(dump, { [key]: value }));
const dumpOf = (content) => (archive) =>
	rezipped(archive, (zip) => zip.file("ledger.json", content));

test.each<[string, (archive: Buffer) => any, RegExp]>([
	["an empty file", () => new Uint8Array(), /no zip archive/],
	["a CSV file", () => Buffer.from("name,ip\n".repeat(9)), /no zip archive/],
	["a truncated archive", (it) => it.subarray(0, -30), /cut short/],
	[
		"no JSON file",
		(it) => rezipped(it, (zip) => zip.remove("ledger.json")),
		/has no ledger\.json/,
	],
	[
		"two backups in one",
		(it) => rezipped(it, (zip) => zip.file("old/ledger.json", "{}")),
		/several backups/,
	],
	[
		"a newer version",
		setInDump("schemaVersion", FORMAT_VERSION + 1),
		/newer version/,
	],
	["another app's JSON", dumpOf("[]"), /no schemaVersion/],
	["broken JSON", dumpOf("{"), /not JSON/],
	["another encoding", dumpOf(new Uint8Array([34, 0xf6, 34])), /UTF-8/],
	["no date", setInDump("createdAt", "yesterday"), /no date/],
	["no tables", setInDump("tables", undefined), /"settings" is missing/],
	[
		"a broken reference",
		(it) => withDump(it, ({ tables }) => tables.devices.shift()),
		/damaged\. A row of "photos" belongs to no device/,
	],
	[
		"an altered photo",
		(it) => {
			const at = it.indexOf(Buffer.alloc(80, 2));
			return Buffer.from(it).fill(9, at, at + 1);
		},
		/photos\/.+\.jpg in it has been altered/,
	],
	["a password", (it) => withRecord(it, RECORD.flags, 1, 2), /password/],
	["bzip2", (it) => withRecord(it, RECORD.method, 12, 2), /compression/],
	[
		"a file that inflates past its declared size",
		async (it) =>
			withRecord(await dumpOf(" ".repeat(3e6))(it), RECORD.size, 10_000),
		/altered/,
	],
	[
		"a lost piece of history",
		(it) => rezipped(it, (zip) => zip.remove("history")),
		/It lacks history\/\d+\.json/,
	],
	[
		"no list of pieces",
		setInDump("pieces", undefined),
		/does not list its parts/,
	],
	["a round that no piece holds", setInDump("pieces", []), /has no results/],
	[
		"history in another piece's file",
		async (it) => {
			const [file] = (await JSZip.loadAsync(new Uint8Array(it))).file(
				/^history/,
			);
			const rows = await file.async("string");
			const listed = await withDump(it, ({ pieces }) =>
				pieces.push("history/x"),
			);
			return rezipped(listed, (zip) => zip.file("history/x.json", rows));
		},
		/another part's rows/,
	],
	[
		"one file too large for memory",
		(it) => withRecord(it, RECORD.size, 6e8),
		/at most 500 MB/,
	],
])("%s is refused with its cause", async (_fault, spoil, cause) => {
	const { ledger, files, archive, kept } = await filledPhone();
	const attempt = restore(ledger, files, await spoil(archive));
	await expect(attempt).rejects.toBeInstanceOf(Refusal);
	await expect(attempt).rejects.toThrow(cause);
	expect(keptBy(ledger, files)).toEqual(kept);
});

test("a change to any one byte is refused, or changes nothing that is restored", async () => {
	const { archive, kept } = await filledPhone();
	const [first, last] = [archive.indexOf("{"), archive.indexOf("]}\n")];
	let refusals = 0;
	for (
		let at = 0;
		at < archive.length;
		at += at > first && at < last - 97 ? 97 : 1
	) {
		const spoiled = Buffer.from(archive);
		spoiled[at] ^= 1 << (at % 8);
		const outcome = await restoredFrom(spoiled).catch((error) => error);
		if (outcome instanceof Refusal) refusals++;
		else expect(outcome).toEqual(kept);
	}
	expect(refusals).toBeGreaterThan(500);
});

test.each([
	["on one line", (dump) => JSON.stringify(dump)],
	["indented, with a BOM", (dump) => `\ufeff${JSON.stringify(dump, null, 2)}`],
	[
		"with its keys in another order",
		({ tables, ...heading }) =>
			JSON.stringify({
				tables: Object.fromEntries(Object.entries(tables).reverse()),
				...heading,
			}),
	],
])("a ledger.json that was saved again %s restores", async (_how, save) => {
	const format1 = readFileSync("tests/fixtures/format-1/backup.zip");
	for (const archive of [(await filledPhone()).archive, format1]) {
		const saved = await rezipped(archive, async (zip) => {
			const dump = JSON.parse(await zip.file("ledger.json").async("string"));
			zip.file("ledger.json", save(dump));
		});
		expect(await restoredFrom(saved)).toEqual(await restoredFrom(archive));
	}
});

test("a ledger that a restore would refuse is not written", async () => {
	const { ledger, files } = await filledPhone();
	const [first, second] = ledger.store.list("devices");
	ledger.store.put("devices", { ...second, qrId: first.qrId });
	await expect(backupOf(ledger, files)).rejects.toThrow(
		/cannot be backed up.*Two devices have the QR ID/,
	);
});
