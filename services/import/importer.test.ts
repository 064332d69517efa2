import pick from "lodash/pick";
import { FIELD_KEYS } from "@/domain/fields";
import { applyImport } from "@/services/import/applyImport";
import { withField } from "@/services/import/choices";
import { openImport, planImport } from "@/services/import/importer";
import { countsOf, withoutRepeats } from "@/services/import/planCounts";
import { add, contentsOf, memoryLedger } from "@/tests/support/ledgers";
import {
	fileOf,
	importFile,
	rowXml,
	workbookParts,
	zipOf,
} from "@/tests/support/spreadsheets";

const lines = (...rows: string[]) => `${rows.join("\n")}\n`;
const planOf = async (ledger, text: string) =>
	planImport(ledger, await openImport(fileOf(text)));
const fieldsOf = ({ added }) => added.map((device) => pick(device, FIELD_KEYS));

/** Imports one column of values beside a name. */
async function column(heading: string, values: string[], answers = {}) {
	const rows = values.map((value, index) => `PC-${index},"${value}"`);
	const result = await importFile(
		lines(`Name,${heading}`, ...rows),
		undefined,
		() => answers,
	);
	const field = Object.keys(result.choices.mapping)[1];
	return { ...result, values: result.added.map((device) => device[field]) };
}

describe("files as people save them", () => {
	const CLEAN = lines(
		"Asset Tag,Name,Type,Purchase Date,Price",
		"004210,Köln-01,PC,2024-03-27,1299.90",
		"00731,Köln-02,Display,2024-06-05,849",
	);

	test("leading zeros, days and prices arrive as written", async () => {
		expect(fieldsOf(await importFile(CLEAN))).toMatchObject([
			{ qrId: "004210", purchaseDate: "2024-03-27", purchasePrice: 129_990 },
			{ qrId: "00731", type: "Display", purchasePrice: 84_900 },
		]);
	});

	test.each([
		[
			"semicolons, decimal commas and German",
			"Inventarnummer;Bezeichnung;Kategorie;Kaufdatum;Preis (EUR)\n004210;Köln-01;Notebook;27.03.24;1.299,90 €\n00731;Köln-02;Bildschirm;05.06.24;849,00\n",
		],
		[
			"a title, empty rows, a repeated header and a total",
			'\ufeffLedger, 2027\nOwner:,IT\n,,\n ASSET_TAG ,name,TYPE,purchase-date,Cost\n\n004210, Köln-01 ,laptops,3/27/2024 10:15 AM,"$1,299.90"\n ASSET_TAG ,name,TYPE,purchase-date,Cost\n00731,Köln-02,LCD Monitor,6/5/2024,849\n,Total,,,2148.90',
		],
		[
			"tabs and Japanese",
			"管理番号\tＰＣ名\t種別\t購入日\t取得価額\r004210\tKöln-01\tノートPC\t2024年3月27日\t１２９９．９０\r00731\tKöln-02\tモニター\t令和6年6月5日\t849円",
		],
	])("%s give the same devices", async (_kind, text) => {
		const [messy, clean] = [await importFile(text), await importFile(CLEAN)];
		expect(fieldsOf(messy)).toEqual(fieldsOf(clean));
		expect(messy.counts).toEqual(clean.counts);
	});

	test("a workbook's numbers are read as it shows them", async () => {
		const styled = (style: number, value: number) => ({
			xml: `<c s="${style}"><v>${value}</v></c>`,
		});
		const noisy = { xml: "<c><v>1299.9899999999998</v></c>" };
		const rows = [
			rowXml("Tag", "Name", "Serial", "Purchased", "Price", "Life"),
			rowXml(styled(1, 42), "A", styled(2, 731), 45383, noisy, styled(3, 4)),
			rowXml("B", "B", 1.2345678901234e21),
			rowXml("C", "C", "", 2021),
			rowXml("D", { xml: '<c t="e"><v>#REF!</v></c>' }),
			rowXml("E", "E", "", "", { xml: "<c><f>1+1</f><v></v></c>" }),
		];
		const formats = ['"EQ-"000000', "00000", '0" yr"'];
		const { added, plan } = await importFile(
			await zipOf(workbookParts(rows.join(""), formats)),
		);
		expect(added).toMatchObject([
			{
				qrId: "EQ-000042",
				serial: "00731",
				purchaseDate: "2024-04-01",
				purchasePrice: 129_999,
				usefulLifeYears: 4,
			},
		]);
		expect(plan.errors.map(({ reason }) => reason)).toEqual([
			expect.stringMatching(/^Serial number .*rounded/),
			expect.stringMatching(/^Purchase date “2021”/),
			expect.stringMatching(/^Name “#REF!”/),
			expect.stringMatching(/^Purchase price: .*no saved result/),
		]);
	});

	test("a separator inside an unquoted value is an error, not a shifted row", async () => {
		const { added, plan } = await importFile(
			lines("Name,Price,Notes", "A,1,299.00,", "B,5,", "C,6,"),
		);
		expect(added).toHaveLength(2);
		expect(plan.errors).toEqual([
			{ row: 2, reason: expect.stringMatching(/^This row has more cells/) },
		]);
	});
});

describe("headings", () => {
	test.each([
		["ID,Name,Item Name,Asset Tag", "7,Kim,PC,A7", { qrId: 3, name: 2 }],
		["Name,ID", "PC,A7", { qrId: 1, name: 0 }],
		["Name,ID", "PC,7", { name: 0 }],
		["Type,Category,Checked Out", "user,Laptop,Kim", { type: 1, user: 2 }],
		["HB.name,HB.serial_number,Sold Price", "a,b,1", { name: 0, serial: 1 }],
		["S/N,Asset #,Life (months),State", "a,b,48,Ohio", { serial: 0, qrId: 1 }],
		["N° d’inventaire,Désignation", "a,b", { qrId: 0, name: 1 }],
	])("%s", async (headings, row, mapping) => {
		const { choices } = await openImport(fileOf(lines(headings, row)));
		expect(choices.mapping).toEqual(mapping);
	});

	test("a sheet with no known heading says which row and sheet it read", async () => {
		const { survey } = await openImport(fileOf(lines("PC-1,Kim", "PC-2,Lee")));
		expect(survey.noNames.text).toMatch(/first sheet.*row 1 /);
	});

	test("a sheet with no names can use its tag for both", async () => {
		const text = lines("Asset Tag,Model", "A7,T14");
		const unaided = await importFile(text);
		expect(unaided.survey.noNames.standIns).toMatchObject([
			{ index: 0 },
			{ index: 1 },
		]);
		expect(unaided.counts.error).toBe(1);
		const { added } = await importFile(text, undefined, ({ choices }) =>
			withField(choices, "name", 0),
		);
		expect(added).toMatchObject([{ qrId: "A7", name: "A7" }]);
	});
});

describe("dates", () => {
	test.each([
		"2024/4/1",
		"2024-04-01T23:30:00Z",
		"1 April 2024",
		"Monday, April 1st, 2024",
		"01-APR-24",
		"1 de abril de 2024",
		"20240401",
		"45383",
		"2024-04",
		"04/2024",
		"Apr 2024",
		"R6.4.1",
	])("%s is 1 April 2024", async (text) => {
		expect((await column("Purchased", [text])).values).toEqual(["2024-04-01"]);
	});

	test("one date decides the order of its column", async () => {
		const { values } = await column("Purchased", ["27/03/2024", "05/06/2024"]);
		expect(values).toEqual(["2024-03-27", "2024-06-05"]);
	});

	test("where none can, the user is asked and nothing is guessed", async () => {
		const { survey, values } = await column("Purchased", ["05/06/2024"]);
		expect(survey.dayOrder.question).toEqual({
			text: "Which date is 05/06/2024?",
			options: [
				{ value: "DMY", label: "Day first: 5 Jun 2024" },
				{ value: "MDY", label: "Month first: 6 May 2024" },
			],
		});
		expect(values).toEqual([]);
		const answered = await column("Purchased", ["05/06/2024"], {
			dayOrder: "MDY",
		});
		expect(answered.values).toEqual(["2024-05-06"]);
	});

	test("mixed orders are asked about, and the misfits are errors", async () => {
		const { survey, values } = await column(
			"Purchased",
			["27/03/2024", "03/28/2024"],
			{ dayOrder: "DMY" },
		);
		expect(survey.dayOrder.question.text).toMatch(/mixed orders/);
		expect(values).toEqual(["2024-03-27"]);
	});

	test("under a Japanese heading, a short year may come first", async () => {
		const { survey } = await column("購入日", ["24/03/27"]);
		expect(survey.dayOrder.question.options[0].label).toBe(
			"Year first: 27 Mar 2024",
		);
	});

	test("what is no date is an error with its row, and a dash is blank", async () => {
		const bad = [
			"2025-02-30",
			"tbd",
			"2021",
			"31/31/2024",
			"Mar-24",
			"1 Foo 2024",
		];
		const { plan, values } = await column("Purchased", ["-", "N/A", ...bad]);
		expect(values).toEqual([null, null]);
		expect(plan.errors).toEqual(
			bad.map((text, index) => ({
				row: index + 4,
				reason: `Purchase date “${text}”: Enter a real date from 1900 to 2199.`,
			})),
		);
	});
});

describe("prices", () => {
	test.each([
		[
			["2,450.00", "1,200,000", "1,299"],
			[245_000, 120_000_000, 129_900],
		],
		[
			["849,90", "1.299"],
			[84_990, 129_900],
		],
		[
			["0", "", "-"],
			[0, null, null],
		],
	])("%j", async (texts, cents) => {
		expect((await column("Price", texts)).values).toEqual(cents);
	});

	test("1.500 alone is asked about", async () => {
		const { survey, values } = await column("Price", ["1.500"]);
		expect(survey.decimalMark.question.text).toBe("Which price is 1.500?");
		expect(values).toEqual([]);
		const answers = survey.decimalMark.question.options.map(({ value }) =>
			column("Price", ["1.500"], { decimalMark: value }),
		);
		expect((await Promise.all(answers)).map(({ values }) => values)).toEqual([
			[150_000],
			[150],
		]);
	});
});

test("a life may have its unit, and DHCP is no address", async () => {
	const lives = await column("Useful life", [
		"4 years",
		"5.0",
		"10年",
		"4.5",
		"years",
	]);
	expect(lives.values).toEqual([4, 5, 10]);
	const addresses = await column("IP", ["DHCP", "010.0.0.5", "10.0.0.1-9"]);
	expect(addresses.values).toEqual([null, "10.0.0.5"]);
});

test("left alone, an unknown kind is Other with a note, and an unknown status is an error", async () => {
	const text = lines(
		"Name,Type,Status",
		"A,Laptop bag,Retired",
		"B,Switch,Lost",
		"C,,LOST",
	);
	const unaided = await importFile(text);
	expect(unaided.survey.unknownWords).toMatchObject([
		{ field: "status", text: "Lost", rows: 2 },
		{ field: "type", text: "Laptop bag", rows: 1 },
	]);
	expect(unaided.added).toMatchObject([
		{ type: "Other", status: "Discarded", notes: "Type: Laptop bag" },
	]);
	const { added } = await importFile(text, undefined, () => ({
		kinds: new Map([["laptopbag", "Peripheral"]]),
		statuses: new Map([["lost", "Discarded"]]),
	}));
	expect(added).toMatchObject([
		{ type: "Peripheral", notes: null },
		{ type: "Network", status: "Discarded" },
		{ type: "Other", status: "Discarded" },
	]);
});

describe("against the ledger", () => {
	test("a blank neither erases nor inherits, and an ID keeps its stored spelling", async () => {
		const ledger = memoryLedger();
		add(ledger, "A", { user: "Lee" });
		add(ledger, "B", { user: "Kim", ip: "10.0.0.2" });
		const { plan, counts } = await importFile(
			lines("qrId,user,location", "EQ-000001,Lee,", "eq-000002,,Room 2"),
			ledger,
		);
		expect(counts).toEqual({ new: 0, update: 1, skip: 1, error: 0 });
		expect(plan.updates[0].changes).toEqual({ location: "Room 2" });
		expect(ledger.index.byQrId("EQ-000002")).toMatchObject({
			qrId: "EQ-000002",
			name: "B",
			user: "Kim",
			ip: "10.0.0.2",
			location: "Room 2",
		});
	});

	test("a column sent to notes joins the stored notes once", async () => {
		const ledger = memoryLedger();
		add(ledger, "A", { notes: "Dented" });
		const send = () =>
			importFile(lines("qrId,RAM", "EQ-000001,16 GB"), ledger, () => ({
				toNotes: [1],
			}));
		await send();
		expect((await send()).counts.skip).toBe(1);
		expect(ledger.index.byQrId("EQ-000001").notes).toBe("Dented\nRAM: 16 GB");
	});

	test("untagged rows get new IDs that none of the file's rows has", async () => {
		const ledger = memoryLedger();
		const { added } = await importFile(
			lines("qrId,name,ip", ",A,", ",B,", "EQ-000002,C,", "EQ-000003,D,bad"),
			ledger,
		);
		expect(added.map(({ qrId }) => qrId)).toEqual([
			"EQ-000004",
			"EQ-000005",
			"EQ-000002",
		]);
	});

	test("an imported ID raises the counter", async () => {
		const ledger = memoryLedger();
		add(ledger, "A");
		await importFile(lines("qrId,name", "EQ-000002,B"), ledger);
		expect(add(ledger, "C").qrId).toBe("EQ-000003");
	});

	test("rows that share an ID are all errors, and name each other", async () => {
		const { plan } = await importFile(
			lines("qrId,name", "X,A", "Y,B", " x ,C"),
		);
		expect(plan.errors).toEqual([
			{ row: 2, reason: "The same QR ID is in row 4." },
			{ row: 4, reason: "The same QR ID is in row 2." },
		]);
	});

	test("untagged rows that repeat stored devices are marked, and can be skipped", async () => {
		const ledger = memoryLedger();
		add(ledger, "A", { serial: "S1", user: "Lee" });
		add(ledger, "B", { mac: "AA:BB:CC:DD:EE:FF" });
		add(ledger, "Mouse", { user: "Kim", location: "Room 2" });
		const plan = await planOf(
			ledger,
			lines(
				"name,serial,mac,user",
				"A,s1,,Kim",
				"B,,aabbccddeeff,Kim",
				"Mouse,,,Kim",
				"Mouse,,,Lee",
				"Z,S1,,",
			),
		);
		expect(plan.additions.map(({ isRepeat }) => isRepeat)).toEqual([
			true,
			true,
			true,
			false,
			false,
		]);
		expect(countsOf(withoutRepeats(plan))).toMatchObject({ new: 2, skip: 3 });
	});

	test("an import that fails midway leaves nothing behind", async () => {
		const ledger = memoryLedger();
		add(ledger, "A");
		const plan = await planOf(
			ledger,
			lines("qrId,name", "EQ-000001,Renamed", ",B", "X,C"),
		);
		add(ledger, "Took X", { qrId: "X" });
		const before = contentsOf(ledger);
		expect(() => applyImport(ledger, plan)).toThrow(/already has this QR ID/);
		expect(contentsOf(ledger)).toEqual(before);
	});
});
