import { editDevice } from "@/services/ledger/devices";
import { deviceSheet } from "@/services/reports/deviceSheet";
import { writeXlsx } from "@/services/xlsx/writeXlsx";
import { add, contentsOf, memoryLedger } from "@/tests/support/ledgers";
import { importFile, lines } from "@/tests/support/spreadsheets";

const HOUR = 3_600_000;

/** `edit` changes the rows as a spreadsheet program would. */
async function exportOf(ledger, edit = (_rows: any[]) => {}) {
	const { headings, rows, name } = await deviceSheet(
		ledger.store.list("devices"),
		2,
		"2027-01-06",
	);
	const named = rows.map((row) =>
		Object.fromEntries(headings.map((heading, at) => [heading, row[at]])),
	);
	edit(named);
	return writeXlsx({
		name,
		headings,
		rows: named.map((row) => headings.map((heading) => row[heading])),
	});
}

function changeLater(ledger, id: string, ms: number) {
	const later = new Date(+ledger.now() + ms);
	editDevice({ ...ledger, now: () => later }, id, {
		status: "UnderMaintenance",
	});
}

test("all that an older release could store comes back unchanged", async () => {
	const ledger = memoryLedger();
	const oddities = [
		{ qrId: "WIFI:S:Office;;" },
		{ qrId: "N/A", serial: "N/A", user: "-", location: "none" },
		{ qrId: "AB-1" },
		{ qrId: "ＡＢ-１" },
		{ qrId: "AB-1\u200b", name: "\u200b" },
		{
			status: "Discarded",
			purchaseDate: "2026-05-01",
			discardedOn: "2025-01-01",
		},
		{ purchaseDate: "1905-07-13", usefulLifeYears: 36 },
	];
	for (const fields of oddities)
		ledger.store.put("devices", { ...add(ledger, "A"), ...(fields as object) });
	const before = contentsOf(ledger);
	const { counts } = await importFile(await exportOf(ledger), { ledger });
	expect(counts).toEqual({ new: 0, update: 0, skip: 7, error: 0 });
	expect(contentsOf(ledger)).toEqual(before);
});

test("a discard date that is edited to precede the purchase is a bad cell", async () => {
	const ledger = memoryLedger();
	add(ledger, "A", { status: "Discarded", purchaseDate: "2026-05-01" });
	const file = await exportOf(ledger, ([row]) => {
		row.discardedOn = { day: "2025-01-01" };
	});
	expect((await importFile(file, { ledger })).counts.error).toBe(1);
});

describe("a row that is older than its device", () => {
	test.each([20, HOUR])(
		"by %i ms is left out, unless the user says otherwise",
		async (ms) => {
			const ledger = memoryLedger();
			const { id } = add(ledger, "A");
			const file = await exportOf(ledger);
			changeLater(ledger, id, ms);
			const { plan, counts } = await importFile(file, { ledger });
			expect([plan.tally.outdated, counts.update]).toEqual([1, 0]);
			expect(ledger.store.get("devices", id).status).toBe("UnderMaintenance");
			await importFile(file, { ledger, outdated: "apply" });
			expect(ledger.store.get("devices", id).status).toBe("InOperation");
		},
	);

	test.each([-9, 9])("is told after a journey of %i hours", async (hours) => {
		const ledger = memoryLedger();
		const [changed] = [add(ledger, "A"), add(ledger, "B")];
		const file = await exportOf(ledger, (rows) => {
			for (const row of rows) {
				row.user = "Kim";
				for (const key of ["createdAt", "updatedAt"])
					row[key] = {
						moment: new Date(
							Date.parse(row[key].moment) + hours * HOUR,
						).toISOString(),
					};
			}
		});
		changeLater(ledger, changed.id, HOUR);
		const { checked } = await importFile(file, { ledger });
		expect(checked.rows.map(({ isOutdated }) => isOutdated)).toEqual([
			true,
			false,
		]);
	});

	test("is told in an export that was saved as CSV", async () => {
		const ledger = memoryLedger();
		const updatedAt = new Date(2026, 4, 6, 14, 30, 40).toISOString();
		const times = [
			"2026-05-06 14:30",
			"06.05.2026 14:30",
			"5/6/2026 2:30 PM",
			"2026-05-06 14:29",
			"?",
		];
		const rows = times.map((time) => {
			const device = { ...add(ledger, "A"), updatedAt };
			ledger.store.put("devices", device);
			return `${device.qrId},Kim,${time}`;
		});
		const { checked } = await importFile(
			lines("qrId,user,updatedAt", ...rows),
			{
				ledger,
			},
		);
		expect(checked.rows.map(({ isOutdated }) => isOutdated)).toEqual([
			false,
			false,
			false,
			true,
			true,
		]);
	});
});

describe("a row whose QR ID was changed", () => {
	const ids = (ledger) => ledger.store.list("devices").map(({ qrId }) => qrId);

	test.each([
		[undefined, ["EQ-000001", "NEW-1"]],
		["change", ["NEW-1"]],
	] as const)("with the answer %s leaves %j", async (changedIds, expected) => {
		const ledger = memoryLedger();
		add(ledger, "A");
		const file = await exportOf(ledger, ([row]) => {
			row.qrId = "NEW-1";
		});
		expect(
			(await importFile(file, { ledger, changedIds })).plan.tally.changedIds,
		).toBe(1);
		expect(ids(ledger)).toEqual(expected);
	});

	test("in the app, after the export, is left out", async () => {
		const ledger = memoryLedger();
		const { id } = add(ledger, "A");
		const file = await exportOf(ledger);
		editDevice(ledger, id, { qrId: "NEW-1" });
		expect((await importFile(file, { ledger })).plan.tally.outdated).toBe(1);
		expect(ids(ledger)).toEqual(["NEW-1"]);
	});

	test("is another device where its original is still in the sheet", async () => {
		const ledger = memoryLedger();
		add(ledger, "A");
		const file = await exportOf(ledger, (rows) =>
			rows.unshift({ ...rows[0], qrId: "NEW-1" }),
		);
		await importFile(file, { ledger, changedIds: "change" });
		expect(ids(ledger)).toEqual(["EQ-000001", "NEW-1"]);
	});
});
