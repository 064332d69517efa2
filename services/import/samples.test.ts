import { FIELD_KEYS } from "@/domain/device/fields";
import { surveySheet } from "@/services/import/importer";
import { memoryLedger } from "@/tests/support/ledgers";
import {
	cellsOf,
	importFile,
	openFile,
	outsideSamples,
} from "@/tests/support/spreadsheets";

const workbooks = outsideSamples("xlsx");
const ledgers = outsideSamples("ledgers");
const isReadable = ([, { encoding = "utf-8" }]: any) =>
	encoding.startsWith("utf-8");

const SCORED_FIELDS = FIELD_KEYS.slice(0, FIELD_KEYS.indexOf("warrantyEnds"));

const comparable = (value) =>
	typeof value === "number"
		? Number(value.toPrecision(12))
		: typeof value === "string"
			? value.replaceAll("\r\n", "\n")
			: value;

if (workbooks.length === 0 || ledgers.length === 0) {
	console.warn("Skipped the outside samples: ../shared/samples is absent.");
	test.skip("the outside samples", () => {});
} else {
	test.each(workbooks)("%s", async (name, expected, bytes) => {
		if (expected.expect === "refuse") {
			await expect(cellsOf(bytes, name)).rejects.toThrow(
				/^Could not read this file\. It is (in the old \.xls|an OpenDocument|protected).* Save/,
			);
			return;
		}
		const scored = (cells) =>
			Object.fromEntries(
				Object.entries(cells)
					.filter(
						([cell, value]) =>
							value !== "" &&
							!expected.unscored.includes(cell) &&
							Number(cell.replace(/\D/g, "")) <= 50,
					)
					.map(([cell, value]) => [cell, comparable(value)]),
			);
		expect(scored(await cellsOf(bytes, name))).toEqual(scored(expected.cells));
	});

	test.each(ledgers.filter(isReadable))(
		"%s gives its spot-checked values",
		async (name, expected, bytes) => {
			const { table } = await openFile(bytes, { name });
			const mapping = Object.fromEntries(
				Object.entries(expected.mapping).map(([field, heading]) => [
					field,
					expected.headings.indexOf(heading),
				]),
			);
			const { unknownWords } = await surveySheet(
				memoryLedger(),
				table,
				mapping,
			);
			const { plan, added, errors } = await importFile(bytes, {
				choose: () => ({
					mapping,
					statuses: new Map(
						unknownWords.map(({ key }) => [key, "InOperation"]),
					),
				}),
			});
			expect(table.header.number).toBe(expected.headerRow);
			expect(added.length + errors.length).toBe(expected.dataRows);
			if (expected.rowsWithEmptyName === expected.dataRows) {
				expect(added).toMatchObject([{ name: added[0].qrId, type: "PC" }]);
				return;
			}
			for (const check of expected.spotChecks) {
				const index = plan.additions.findIndex(({ row }) => row === check.row);
				const isFiller =
					check.field === "serial" && check.value === "123456789";
				expect(added[index][check.field]).toBe(
					isFiller ? null : (check.minorUnitsIfTwoDecimals ?? check.value),
				);
			}
		},
	);

	test.each(ledgers.filter((ledger) => !isReadable(ledger)))(
		"%s is refused for its encoding",
		(name, _expected, bytes) =>
			expect(cellsOf(bytes, name)).rejects.toThrow(/encoding is not UTF-8/),
	);

	test("unaided, four fifths of the pairs are found, and none is wrong", async () => {
		const [found, missed, wrong] = [[], [], []];
		for (const [name, expected, bytes] of ledgers) {
			// The headings of a file in an old encoding still count.
			const content =
				expected.format === "csv" ? Buffer.from(bytes).toString() : bytes;
			const { table, choices } = await openFile(content, { name });
			for (const field of SCORED_FIELDS) {
				const heading = table.columns.find(
					({ index }) => index === choices.mapping[field],
				)?.heading;
				const pair = `${name}: ${field} from ${heading}`;
				if (heading === expected.mapping[field]) found.push(pair);
				else if (heading && !expected.alsoAcceptable[field]?.includes(heading))
					wrong.push(pair);
				else if (field in expected.mapping) missed.push(pair);
			}
		}
		expect(wrong).toEqual([]);
		expect(found.length / (found.length + missed.length)).toBeGreaterThan(0.8);
	});
}
