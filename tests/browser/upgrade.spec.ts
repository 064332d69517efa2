import { readFileSync } from "node:fs";
import mapValues from "lodash/mapValues";
import { resultRowOf } from "@/domain/round/round";
import { packRows } from "@/services/storage/format";
import { FORMAT_VERSION } from "@/services/storage/upgrades";
import { expect, test } from "@/tests/support/browserTest";
import { seededDevices } from "@/tests/support/seededDevices";

const fixture = (format: number, name: string) =>
	`tests/fixtures/format-${format}/${name}`;
const keysOf = (format: number) =>
	JSON.parse(readFileSync(fixture(format, "stored.json"), "utf8")).keys;
const keys = keysOf(1);

async function openStored(app, stored: Record<string, string>) {
	await app.open();
	await app.page.goto("/metadata.json");
	await app.page.evaluate((entries) => {
		localStorage.clear();
		for (const [key, value] of entries)
			localStorage.setItem(`ledger-a\\${key}`, value);
	}, Object.entries(stored));
	await app.open();
}

const storedFormat = ({ page }) =>
	page.evaluate(
		() => JSON.parse(localStorage.getItem("ledger-a\\head")).format,
	);

async function scanAndEdit(app, qrId: string) {
	await app.tap("Scan");
	await app.showCodes(qrId);
	await app.radio("Discarded").click();
	await app.tap("Edit");
	await app.fill({ Name: "Upgraded" });
	await app.tap("Save");
	await app.heading("Upgraded").waitFor();
	await app.page.reload();
	expect((await app.storedLedger()).index.byQrId(qrId)).toMatchObject({
		name: "Upgraded",
		status: "Discarded",
	});
	expect(await storedFormat(app)).toBe(FORMAT_VERSION);
}

for (let format = 1; format <= FORMAT_VERSION; format++) {
	test(`the core job runs on a ledger that format ${format} stored`, async ({
		app,
	}) => {
		await openStored(app, keysOf(format));
		await scanAndEdit(app, "EQ-000001");
	});

	test(`the core job runs on a backup of format ${format}`, async ({ app }) => {
		await app.open();
		await app.menu("Settings");
		await app.pickFile("Restore a backup", fixture(format, "backup.zip"));
		await app.tap("Replace all data");
		await scanAndEdit(app, "EQ-000002");
	});
}

test("a full browser ledger of format 1, with 4,000 devices and five rounds, upgrades", async ({
	app,
}) => {
	const at = "2026-06-01T09:00:00.000Z";
	const devices = seededDevices(4000);
	const active = devices.filter(({ status }) => status !== "Discarded");
	const results = active.map((device) =>
		resultRowOf(device, "Scanned", { foundAt: null, reason: null, at }),
	);
	const progress = { checked: active.length, total: active.length };
	const rounds = ["a", "b", "c", "d", "e"].map((id) => ({
		id,
		name: id,
		startedAt: at,
		finishedAt: at,
		state: "Finished",
		progress,
	}));
	const [{ rows }] = packRows("roundResults", [
		{ id: "", rows: results },
	]) as any;
	// Format 1 had the first 21 columns of a device, and the first 10 of a result.
	const tables = {
		settings: JSON.parse(keys["settings@16"]),
		devices: packRows("devices", devices).map((row: any) => [
			...row.slice(0, 20),
			row[20] && at,
		]),
		photos: [],
		rounds,
		checks: [],
		roundNotes: [],
		...Object.fromEntries(
			rounds.map(({ id }) => [
				`roundResults/${id}`,
				[{ id, rows: rows.map((row) => row.slice(0, 10)) }],
			]),
		),
	};
	const parts = mapValues(tables, (_rows, part) => `${part}@1`);
	await openStored(app, {
		head: JSON.stringify({ format: 1, sequence: 1, parts, sortKey: null }),
		...Object.fromEntries(
			Object.entries(tables).map(([part, all]) => [
				parts[part],
				JSON.stringify(all),
			]),
		),
	});
	await scanAndEdit(app, active[0].qrId);
	const { store } = await app.storedLedger();
	expect(
		(["devices", "roundResults", "lastSeen"] as const).map(store.count),
	).toEqual([4000, 5, active.length]);
});
