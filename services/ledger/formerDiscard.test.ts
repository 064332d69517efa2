import { editDevice } from "@/services/ledger/devices";
import {
	describeRegained,
	describeRegaining,
} from "@/services/ledger/formerDiscard";
import { changeDecimals } from "@/services/ledger/settings";
import { add, memoryLedger } from "@/tests/support/ledgers";
import { importFile } from "@/tests/support/spreadsheets";

const SOLD = { discardedOn: "2024-05-10", salePrice: 5000 };

/** A Discarded device that is set to Under Maintenance on 1 March 2026. */
function afterSlip(fields: object = SOLD) {
	let now = new Date(2026, 2, 1, 12);
	const ledger = { ...memoryLedger(), now: () => now };
	const { id } = add(ledger, "Old", { status: "Discarded" });
	editDevice(ledger, id, fields);
	editDevice(ledger, id, { status: "UnderMaintenance" });
	const edit = (day: number, changes: object, way?) => {
		now = new Date(2026, 2, day, 12);
		return editDevice(ledger, id, changes, way);
	};
	return { ledger, edit };
}
const DISCARD = { status: "Discarded" };

describe.each(["edit", "batch", "import"])("by %s", (way) => {
	test("within seven days it gets its date and sale price back", () => {
		const { edit } = afterSlip();
		edit(2, { status: "InOperation" });
		expect(edit(8, DISCARD, way)).toMatchObject(SOLD);
	});

	test("later it is discarded today, whatever its status did meanwhile", () => {
		const { edit } = afterSlip();
		edit(8, { status: "InOperation" });
		expect(edit(9, DISCARD, way)).toMatchObject({
			discardedOn: "2026-03-09",
			salePrice: null,
		});
	});
});

test("a date or a price that is given wins", () => {
	expect(
		afterSlip().edit(2, { ...DISCARD, discardedOn: "2026-02-01" }),
	).toMatchObject({ discardedOn: "2026-02-01", salePrice: null });
	expect(afterSlip().edit(2, { ...DISCARD, salePrice: 0 })).toMatchObject({
		...SOLD,
		salePrice: 0,
	});
});

test("a device that had no date gets none", () => {
	const { edit } = afterSlip({ discardedOn: null });
	expect(edit(2, DISCARD).discardedOn).toBeNull();
});

test("what comes back follows a later purchase date, and a change of decimals", () => {
	const { ledger, edit } = afterSlip();
	edit(2, { purchaseDate: "2025-01-15" });
	changeDecimals(ledger, ledger.settings().currencyDecimals + 1);
	expect(edit(3, DISCARD)).toMatchObject({
		discardedOn: "2025-01-15",
		salePrice: 50_000,
	});
});

test("a spreadsheet's row with no date counts as a tap", async () => {
	const { ledger } = afterSlip();
	await importFile("QR ID,Status\nEQ-000001,Discarded", { ledger });
	expect(ledger.store.list("devices")).toMatchObject([{ ...DISCARD, ...SOLD }]);
});

test("a sale price that fewer decimals cannot hold is left out and named, never rounded", () => {
	const { ledger, edit } = afterSlip({ ...SOLD, salePrice: 4550 });
	changeDecimals(ledger, 0);
	const [device] = ledger.store.list("devices");
	const changes = { status: "Discarded" } as const;
	expect(describeRegained(ledger, device, changes)).toMatch(
		/without its sale price: \$45\.50 does not fit/,
	);
	expect(describeRegaining(ledger, [{ device, changes }])).toMatch(
		/1 sale price does not fit/,
	);
	expect(edit(2, DISCARD)).toMatchObject({ ...SOLD, salePrice: null });
});
