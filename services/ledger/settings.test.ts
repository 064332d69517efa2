import { formatAmount, MAX_PRICE } from "@/domain/money/money";
import {
	parseCurrencySymbol,
	parseDefaultLife,
	parseQrPrefix,
} from "@/domain/settings";
import {
	changeDecimals,
	totalsWithDecimals,
	updateSettings,
} from "@/services/ledger/settings";
import { deleteAllData } from "@/services/ledger/wholeLedger";
import { fillEveryTable, mapFiles } from "@/tests/support/backups";
import {
	add,
	contentsOf,
	DOLLARS,
	memoryLedger,
	tablesWith,
} from "@/tests/support/ledgers";

function priced(...prices: (number | null)[]) {
	const ledger = memoryLedger();
	for (const [place, purchasePrice] of prices.entries())
		add(ledger, `PC-${place + 1}`, { purchasePrice });
	return ledger;
}

test("changing the decimals keeps every shown amount, and edits no device", () => {
	const ledger = priced(12_000_000, 0, null);
	const before = contentsOf(ledger);
	for (const [decimals, price] of [
		[0, 120_000],
		[3, 120_000_000],
		[2, 12_000_000],
	]) {
		changeDecimals(ledger, decimals);
		const prices = ledger.store.list("devices").map((it) => it.purchasePrice);
		expect(prices).toEqual([price, 0, null]);
		expect(formatAmount(price, ledger.settings())).toBe("$120,000");
	}
	expect(contentsOf(ledger)).toEqual(before);
});

test.each([
	[3140, 0, "PC-2 costs $31.40, which cannot be kept with 0 decimals."],
	[MAX_PRICE, 3, "PC-2 costs $999,999,999.99, which is too large"],
])("a price of %d refuses %d decimals", (price, decimals, cause) => {
	const ledger = priced(100, price);
	const before = contentsOf(ledger);
	expect(() => changeDecimals(ledger, decimals)).toThrow(cause);
	expect(() => totalsWithDecimals(ledger, decimals)).toThrow(cause);
	expect(contentsOf(ledger)).toEqual(before);
});

test("the totals that a change of decimals foretells are those that it gives", () => {
	const ledger = priced();
	add(ledger, "Switch", {
		purchasePrice: 100_000,
		usefulLifeYears: 10,
		purchaseDate: "2017-04-01",
	});
	const totals = totalsWithDecimals(ledger, 0);
	expect(totals).toEqual([
		{ day: "2027-01-06", before: 2539, after: 64 },
		{ day: "2026-12-31", before: 2539, after: 64 },
	]);
	changeDecimals(ledger, 0);
	expect(totalsWithDecimals(ledger, 2)[0]).toMatchObject({ before: 64 });
});

test("a new prefix affects new IDs only, and the counter carries on", () => {
	const ledger = priced(null);
	updateSettings(ledger, { qrPrefix: "IT-" });
	expect(add(ledger, "Next").qrId).toBe("IT-000002");
	expect(ledger.index.byQrId("EQ-000001").name).toBe("PC-1");
});

test("deleting all data empties every table, and no QR ID is given out again", async () => {
	const ledger = memoryLedger();
	await fillEveryTable(ledger, mapFiles());
	const settings = ledger.store.list("settings");
	deleteAllData(ledger);
	expect(contentsOf(ledger)).toEqual({ ...tablesWith(), settings });
	expect(add(ledger, "Next").qrId).toBe("EQ-000005");
});

const parseLife = (typed) => parseDefaultLife(typed, DOLLARS);

test.each([
	[parseCurrencySymbol, " CHF ", "CHF"],
	[parseCurrencySymbol, "", undefined],
	[parseCurrencySymbol, "R1", undefined],
	[parseCurrencySymbol, "Swiss francs", undefined],
	[parseQrPrefix, " 備品- ", "備品-"],
	[parseQrPrefix, "", ""],
	[parseQrPrefix, "WIFI-", "WIFI-"],
	[parseQrPrefix, " WIFI:", undefined],
	[parseQrPrefix, "ｏｔｐａｕｔｈ:", undefined],
	[parseQrPrefix, "A\tB", undefined],
	[parseQrPrefix, "X".repeat(21), undefined],
	[parseLife, "１０", 10],
	[parseLife, "", undefined],
	[parseLife, "51", undefined],
])("%p reads %p as %p", (parse, typed, value) => {
	expect(parse(typed)).toEqual(
		value === undefined ? { problem: expect.any(String) } : { value },
	);
});
