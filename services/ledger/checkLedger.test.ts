import fc from "fast-check";
import { BLANK_INPUT } from "@/domain/device/device";
import { parseDraft } from "@/domain/device/draft";
import { FIELD_KEYS } from "@/domain/device/fields";
import { STATUSES } from "@/domain/device/statuses";
import { parseQrPrefix } from "@/domain/settings";
import { checkLedger } from "@/services/ledger/checkLedger";
import {
	byHand,
	byScan,
	checkDevice,
	recordScan,
} from "@/services/ledger/checks";
import { addDevice, deleteDevice } from "@/services/ledger/devices";
import { addPhoto } from "@/services/ledger/photos";
import { finishRound, startRound } from "@/services/ledger/rounds";
import { updateSettings } from "@/services/ledger/settings";
import { tablesOf } from "@/services/ledger/wholeLedger";
import { createMemoryStore } from "@/services/storage/memoryStore";
import { fillEveryTable, mapFiles } from "@/tests/support/backups";
import {
	add,
	contentsOf,
	DOLLARS,
	memoryLedger,
	setStatus,
	undoable,
} from "@/tests/support/ledgers";
import { seededDevices, seededRandom } from "@/tests/support/seededDevices";
import { Refusal } from "@/utils/failure";

const set =
	(table, changes, place = 0) =>
	(tables) =>
		Object.assign(tables[table][place], changes);

test.each<[(tables: any) => unknown, string]>([
	[(it) => it.settings.pop(), "The settings are missing."],
	[(it) => delete it.checks, 'The table "checks" is missing.'],
	[(it) => it.photos.push(null), 'Row 4 of "photos" has an invalid shape.'],
	[(it) => it.devices.push(it.devices[0]), 'Row 4 of "devices" repeats an ID.'],
	[set("settings", { defaultLife: { PC: 4 } }), "invalid defaultLife.Display"],
	[set("settings", { lastQrSeq: 2 ** 53 - 1 }), "invalid lastQrSeq"],
	[set("settings", { qrPrefix: "A\nB" }), "invalid qrPrefix"],
	[set("devices", { purchasePrice: 1.5 }), "invalid purchasePrice"],
	[set("devices", { purchaseDate: "2025-02-30" }), "invalid purchaseDate"],
	[set("devices", { usefulLifeYears: 0 }), "invalid usefulLifeYears"],
	[set("devices", { ip: "10.0.0.256" }), "invalid ip"],
	[set("devices", { updatedAt: "today" }), "invalid updatedAt"],
	[set("devices", { qrId: "eq-000002" }), "Two devices have the QR ID"],
	[set("photos", { id: "../up" }), "invalid id"],
	[set("photos", { deviceId: "gone" }), '"photos" belongs to no device.'],
	[set("history", { id: "gone:1" }), '"history" belongs to no device.'],
	[set("rounds", { state: "Open" }), "Two rounds are open."],
	[set("checks", { roundId: "gone" }), "A check belongs to no open round."],
	[set("devices", { status: "Discarded" }), "no device in use"],
	[(it) => [it.rounds.pop(), it.checks.pop()], "note belongs to no open round"],
	[set("rounds", { progress: null }), "A finished round has no results."],
	[(it) => it.roundResults.pop(), "A finished round has no results."],
	[(it) => it.rounds.shift(), "results belong to no finished round"],
])("broken rule %# is named", async (spoil, cause) => {
	const ledger = memoryLedger();
	await fillEveryTable(ledger, mapFiles());
	const tables = JSON.parse(JSON.stringify(tablesOf(ledger)));
	expect(await checkLedger(tables)).toEqual(tables);
	spoil(tables);
	await expect(checkLedger(tables)).rejects.toThrow(cause);
});

test("whatever the form and Settings accept passes unchanged", async () => {
	const typed = fc.oneof(
		fc.string({ unit: "binary" }),
		fc.ipV4(),
		fc.ipV6(),
		fc.nat(60).map(String),
		fc.constantFrom(
			"aabb.ccdd.eeff",
			"000000000000",
			"1900-01-01",
			"Discarded",
		),
	);
	const draft = fc.record(
		Object.fromEntries(FIELD_KEYS.map((key) => [key, typed])),
	);
	await fc.assert(
		fc.asyncProperty(draft, typed, async (fields, prefix) => {
			const ledger = memoryLedger();
			const { input } = parseDraft(fields, DOLLARS);
			addDevice(ledger, { ...BLANK_INPUT, name: "Unnamed", ...input });
			updateSettings(ledger, { qrPrefix: parseQrPrefix(prefix).value ?? "" });
			add(ledger, "Numbered");
			expect(await checkLedger(tablesOf(ledger))).toEqual(tablesOf(ledger));
		}),
		{ seed: 7, numRuns: 300 },
	);
});

test("whatever rounds, statuses, photos and deletes leave behind passes", async () => {
	const ledger = memoryLedger(seededDevices(6));
	const { pick } = seededRandom(7);
	const actions = [
		() => startRound(ledger, ""),
		() => pick([true, false, false]) && finishRound(ledger),
		() => recordScan(ledger, { kind: "unknown", code: "a@b/c" }, byScan(null)),
		(device) => recordScan(ledger, { kind: "device", device }, byScan("Hall")),
		({ id }) => checkDevice(ledger, id, byHand("")),
		({ id }) => setStatus(ledger, id, pick(STATUSES)),
		({ id }) =>
			undoable(ledger, () => setStatus(ledger, id, pick(STATUSES)))?.(),
		({ id }) => addPhoto(ledger, mapFiles(), id, new Uint8Array(1)),
		({ id }) => [deleteDevice(ledger, id), add(ledger, "Replacement")],
	];
	for (let step = 0; step < 500; step++) {
		try {
			await pick(actions)(pick(ledger.store.list("devices")));
		} catch (error) {
			if (!(error instanceof Refusal)) throw error;
		}
		await checkLedger(tablesOf(ledger));
	}
	const restored = createMemoryStore(await checkLedger(tablesOf(ledger)));
	expect(contentsOf({ store: restored })).toEqual(contentsOf(ledger));
	expect(ledger.store.count("roundResults")).toBeGreaterThan(5);
});
