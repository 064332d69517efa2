import { readField } from "@/domain/device/fields";
import { checkLedger } from "@/services/ledger/checkLedger";
import { deleteDevice, editDevice } from "@/services/ledger/devices";
import {
	addOwnField,
	changeOwnField,
	removeOwnField,
} from "@/services/ledger/ownFields";
import { tablesOf } from "@/services/ledger/wholeLedger";
import { deviceSheet } from "@/services/reports/deviceSheet";
import { writeXlsx } from "@/services/xlsx/writeXlsx";
import { backupOf, keptBy, mapFiles, restore } from "@/tests/support/backups";
import {
	contentsOf,
	launch,
	mapStorage,
	memoryLedger,
	tablesWith,
	undoable,
} from "@/tests/support/ledgers";
import { seededDevices, seededRandom } from "@/tests/support/seededDevices";
import { importFile } from "@/tests/support/spreadsheets";
import { Refusal } from "@/utils/failure";

// Some are headings that an import would otherwise take for a built-in field, or leave out.
const NAMES = [
	"Dept",
	"dept",
	"部署",
	"Room",
	"Asset tag",
	"Cost",
	"Qty",
	"PIN",
	"Warranty end",
	"=SUM(A1)",
	"2025",
	"💻".repeat(40),
];
const VALUES = [
	null,
	"Sales",
	"sales",
	"00417",
	"1e5",
	"=1+1",
	"N/A",
	"-",
	'"',
	"〃",
	"'007",
	"2026-01-02",
	"a & <b>",
	"営業",
	"0001 0002",
	"x".repeat(500),
];
const SEEDS = Array.from({ length: 12 }, (_, seed) => seed + 1);

/** A stored ledger, and a function that does some act to it and gives the Undo. */
function play(seed: number) {
	const { pick, below } = seededRandom(seed);
	const storage = mapStorage(1);
	const { ledger } = launch(storage);
	ledger.store.replaceAll(tablesWith(seededDevices(12, seed)));
	const device = () => pick(ledger.store.list("devices")).id;
	const field = () => pick(ledger.fields().own).id;
	const addField = () => addOwnField(ledger, pick(NAMES));
	const fill = () =>
		editDevice(ledger, device(), {
			[field()]: pick(VALUES),
			[field()]: pick(VALUES),
		});
	const acts = [
		...[addField, addField, fill, fill, fill, fill, fill, fill],
		() => editDevice(ledger, device(), { [addField().id]: pick(VALUES) }),
		() => changeOwnField(ledger, field(), { name: pick(NAMES) }),
		() => changeOwnField(ledger, field(), { isInReports: below(2) === 0 }),
		() => removeOwnField(ledger, field()),
		() => ledger.store.count("devices") > 6 && deleteDevice(ledger, device()),
		() =>
			editDevice(ledger, device(), {
				warrantyEnds: `202${below(10)}-02-28`,
				dueBack: pick([null, "2027-03-01"]),
			}),
		() =>
			editDevice(ledger, device(), {
				status: "Discarded",
				salePrice: below(3) * 4999,
			}),
	];
	const act = () =>
		unlessRefused(() =>
			undoable(ledger, ledger.fields().own.length > 0 ? pick(acts) : addField),
		);
	return { ledger, storage, act, below };
}

function unlessRefused<Result>(work: () => Result) {
	try {
		return work();
	} catch (error) {
		if (!(error instanceof Refusal)) throw error;
		return undefined;
	}
}

function played(seed: number) {
	const game = play(seed);
	for (let turn = 0; turn < 60; turn++) game.act();
	return game;
}

/** Each device's filled fields. A field that no device fills is not made by an import. */
const byName = (ledger) =>
	Object.fromEntries(
		ledger.store.list("devices").map((device) => [
			device.qrId,
			Object.fromEntries(
				ledger
					.fields()
					.keys.map((key) => [
						ledger.fields().of(key).label,
						readField(device, key),
					])
					.filter(([, value]) => value !== null),
			),
		]),
	);

const exportOf = async (ledger) =>
	writeXlsx(
		await deviceSheet(
			ledger.store.list("devices"),
			2,
			"2027-01-06",
			ledger.fields().own,
		),
	);

describe.each(SEEDS)("a ledger with own fields, seed %i", (seed) => {
	test("is as it was once every act is undone, the last first", () => {
		const { ledger, act } = play(seed);
		const steps = Array.from({ length: 60 }, () => ({
			before: contentsOf(ledger),
			undo: act(),
		}));
		for (const { before, undo } of steps.reverse()) {
			undo?.();
			expect(contentsOf(ledger)).toEqual(before);
		}
	});

	test("can be backed up after Undos in any order", async () => {
		const { ledger, act, below } = play(seed);
		const undos = [];
		for (let turn = 0; turn < 120; turn++) {
			if (below(5) < 3) undos.push(act());
			else unlessRefused(() => undos.splice(below(undos.length), 1)[0]?.());
			await expect(checkLedger(tablesOf(ledger))).resolves.toBeDefined();
		}
	});

	test("is the same after a restart, and restored on another phone", async () => {
		const { ledger, storage } = played(seed);
		expect(contentsOf(launch(storage).ledger)).toEqual(contentsOf(ledger));
		const [other, files] = [memoryLedger(), mapFiles()];
		await restore(other, files, await backupOf(ledger));
		expect(keptBy(other, files)).toEqual(keptBy(ledger, files));
	});

	test("is unchanged by importing its export", async () => {
		const { ledger } = played(seed);
		const before = contentsOf(ledger);
		const { errors } = await importFile(await exportOf(ledger), { ledger });
		expect(errors).toEqual([]);
		expect(contentsOf(ledger)).toEqual(before);
	});

	test("is rebuilt by importing its export into an empty one", async () => {
		const { ledger } = played(seed);
		const { ledger: other, errors } = await importFile(await exportOf(ledger));
		expect(errors).toEqual([]);
		expect(byName(other)).toEqual(byName(ledger));
	});
});
