import { readFileSync } from "node:fs";
import { checkLedger } from "@/services/ledger/checkLedger";
import { tablesOf } from "@/services/ledger/wholeLedger";
import { keptBy, mapFiles, restore } from "@/tests/support/backups";
import { launch, mapInstance, memoryLedger } from "@/tests/support/ledgers";

// Users hold data like these files. Never rewrite one: a new format gets a folder of its own.
describe.each(["format-1"])("%s", (folder) => {
	const read = (name) =>
		readFileSync(`${__dirname}/fixtures/${folder}/${name}`);
	const contents = JSON.parse(read("contents.json").toString());

	test("has rows in every table", () => {
		for (const rows of Object.values(contents)) expect(rows).not.toEqual([]);
	});

	test("a stored ledger opens whole, journal included", async () => {
		const { keys, files } = JSON.parse(read("stored.json").toString());
		const { ledger, stored } = launch({
			instances: [mapInstance(new Map(Object.entries(keys)))],
			marker: mapInstance(),
		});
		const photos = mapFiles();
		for (const [path, hex] of Object.entries<string>(files))
			await photos.write(path, Buffer.from(hex, "hex"));
		expect(stored.problem()).toBeUndefined();
		expect(keptBy(ledger, photos)).toEqual(contents);
		await checkLedger(tablesOf(ledger));
	});

	test("a backup restores whole", async () => {
		const [ledger, files] = [memoryLedger(), mapFiles()];
		await restore(ledger, files, read("backup.zip"));
		expect(keptBy(ledger, files)).toEqual(contents);
	});
});
