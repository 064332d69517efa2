import fc from "fast-check";
import pick from "lodash/pick";
import { readSheet } from "read-excel-file/node";
import { parseField } from "@/domain/device/draft";
import { FIELD_KEYS, type FieldKey } from "@/domain/device/fields";
import { KINDS } from "@/domain/device/kinds";
import { qrKey } from "@/domain/device/qrId";
import { STATUSES } from "@/domain/device/statuses";
import { MAX_PRICE } from "@/domain/money/money";
import { addDevice } from "@/services/ledger/devices";
import { deviceSheet } from "@/services/reports/deviceSheet";
import { writeXlsx } from "@/services/xlsx/writeXlsx";
import {
	add,
	contentsOf,
	DOLLARS,
	memoryLedger,
} from "@/tests/support/ledgers";
import { importFile } from "@/tests/support/spreadsheets";

const exportOf = async (ledger) =>
	writeXlsx(
		await deviceSheet(
			ledger.store.list("devices"),
			ledger.settings().currencyDecimals,
			"2027-01-06",
		),
	);

test("an export has a heading for each field, and the book value", async () => {
	const ledger = memoryLedger();
	add(ledger, "=2+3", {
		notes: "-spare",
		purchaseDate: "2026-01-15",
		purchasePrice: 12_000_000,
		usefulLifeYears: 4,
	});
	const [headings, row] = await readSheet(Buffer.from(await exportOf(ledger)));
	// A new column goes after those that were released.
	expect(headings.slice(0, 22).join(" ")).toBe(
		"id qrId type name manufacturer model serial os ip mac port user location status purchaseDate purchasePrice usefulLifeYears notes createdAt updatedAt bookValue discardedOn",
	);
	expect(headings).toEqual(expect.arrayContaining(FIELD_KEYS));
	expect(
		Object.fromEntries(headings.map((heading, index) => [heading, row[index]])),
	).toMatchObject({
		name: "=2+3",
		notes: "-spare",
		purchaseDate: new Date("2026-01-15"),
		purchasePrice: 120_000,
		bookValue: 90_000,
	});
});

const AWKWARD =
	"004210 =2+3 -spare - N/A Total 1.2E+15 TRUE #REF! _x000D_ _x0041 &amp; <t> ]]> <!-- \" ' 2024-04-01 name \n \t \u0001 \ud800 \ufeff \uffff 😀".split(
		" ",
	);
const anyText = fc
	.array(
		fc.oneof(
			fc.constantFrom(" ", ...AWKWARD),
			fc.string({ unit: "binary", maxLength: 4 }),
		),
		{ maxLength: 4 },
	)
	.map((parts) => parts.join(""));

/** What the form would store for the text. */
const stored = (key: FieldKey, text = anyText) =>
	text
		.map((typed) => parseField(key, typed, DOLLARS).value)
		.filter((value) => value !== undefined);

const anyInput = fc.record({
	...Object.fromEntries(FIELD_KEYS.map((key) => [key, stored(key)])),
	type: fc.constantFrom(...KINDS),
	status: fc.constantFrom(...STATUSES),
	ip: fc.option(stored("ip", fc.oneof(fc.ipV4(), fc.ipV6()))),
	mac: fc.option(stored("mac", fc.stringMatching(/^[0-9A-F]{12}$/))),
	purchaseDate: fc.option(
		fc
			.date({
				min: new Date("1900-01-01"),
				max: new Date("2199-12-31"),
				noInvalidDate: true,
			})
			.map((date) => date.toISOString().slice(0, 10)),
	),
	purchasePrice: fc.option(fc.integer({ min: 0, max: MAX_PRICE })),
	usefulLifeYears: fc.option(fc.integer({ min: 1, max: 50 })),
});

test("any ledger's export reproduces it in an empty one, and changes nothing over itself", () =>
	fc.assert(
		fc.asyncProperty(
			fc.uniqueArray(anyInput, {
				minLength: 1,
				maxLength: 12,
				selector: ({ qrId }: any) => qrKey(qrId ?? ""),
			}),
			fc.integer({ min: 0, max: 3 }),
			async (inputs: any[], currencyDecimals) => {
				const [ledger, empty] = [memoryLedger(), memoryLedger()];
				for (const { store, settings } of [ledger, empty])
					store.put("settings", { ...settings(), currencyDecimals });
				const devices = inputs.map((input) => addDevice(ledger, input));
				const file = await exportOf(ledger);

				const { added } = await importFile(file, { ledger: empty });
				const fields = (device) => pick(device, FIELD_KEYS);
				expect(added.map(fields)).toEqual(devices.map(fields));

				const before = contentsOf(ledger);
				const { counts } = await importFile(file, { ledger });
				expect(counts.skip).toBe(devices.length);
				expect(contentsOf(ledger)).toEqual(before);
			},
		),
		{ seed: 6, numRuns: 80 },
	));
