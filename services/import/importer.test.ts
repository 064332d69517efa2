import pick from "lodash/pick";
import { FIELD_KEYS } from "@/domain/device/fields";
import { depreciationOn } from "@/domain/value/depreciation";
import { checkRows, openImport } from "@/services/import/importer";
import { undoImport } from "@/services/import/importUndo";
import { memoryLedger } from "@/tests/support/ledgers";
import {
	fixture,
	importFile,
	lines,
	openFile,
	ownOf,
	rowXml,
	styled,
	workbookParts,
	zipOf,
} from "@/tests/support/spreadsheets";
import { Cancelled } from "@/utils/progress";

const fieldsOf = ({ added }) => added.map((device) => pick(device, FIELD_KEYS));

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
			"Inventarnummer;Bezeichnung;Kategorie;Kaufdatum;Preis (USD)\n004210;Köln-01;Notebook;27.03.2024;1.299,90 $\n00731;Köln-02;Bildschirm;05.06.2024;849,00\n",
		],
		[
			"a title, empty rows, a repeated header and a total",
			'\ufeffLedger, 2027\nOwner:,IT\n,,\n ASSET_TAG ,name,TYPE,purchase-date,Cost\n\n004210, Köln-01 ,laptops,3/27/2024 10:15 AM,"$1,299.90"\n ASSET_TAG ,name,TYPE,purchase-date,Cost\n00731,Köln-02,LCD Monitor,6/5/2024,849\n,Total,,,2148.90',
		],
		[
			"tabs and Japanese",
			"管理番号\tＰＣ名\t種別\t購入日\t取得価額\r004210\tKöln-01\tノートPC\t2024年3月27日\t１２９９．９０\r00731\tKöln-02\tモニター\t令和6年6月5日\t849",
		],
	])("%s give the same devices", async (_kind, text) => {
		const [messy, clean] = [await importFile(text), await importFile(CLEAN)];
		expect(fieldsOf(messy)).toEqual(fieldsOf(clean));
		expect(messy.errors).toEqual([]);
	});

	test("a workbook's numbers are read as it shows them", async () => {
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
		const { added, errors } = await importFile(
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
		expect(errors.map(({ reason }) => reason)).toEqual([
			expect.stringMatching(/^Serial number .*rounded/),
			expect.stringMatching(/^Purchase date “2021”/),
			expect.stringMatching(/^Name “#REF!”/),
			expect.stringMatching(/^Purchase price: .*no saved result/),
		]);
	});

	test("a separator inside an unquoted value is an error, not a shifted row", async () => {
		const { added, errors } = await importFile(
			lines("Name,Price,Notes", "A,1,299.00,", "B,5,", "C,6,"),
		);
		expect(added).toHaveLength(2);
		expect(errors).toEqual([
			{ row: 2, reason: expect.stringMatching(/^This row has more cells/) },
		]);
	});
});

describe("headings", () => {
	test.each([
		["ID,Name,Item Name,Asset Tag", "7,Kim,Front,A7", { qrId: 3, name: 2 }],
		["Name,ID", "Front,A7", { qrId: 1, name: 0 }],
		["Name,ID", "Front,7", { name: 0 }],
		["Name,Hostname", ",Front", { name: 1 }],
		["Type,Category,Checked Out", "user,Laptop,Kim", { type: 1, user: 2 }],
		[
			"HB.name,HB.serial_number,Sold Price",
			"a,b,1",
			{ name: 0, serial: 1, salePrice: 2 },
		],
		["Nom,Prix d’achat HT (€)", "a,1", { name: 0, purchasePrice: 1 }],
		["S/N,Asset #,State", "a,b,Ohio", { serial: 0, qrId: 1 }],
		[
			"Name,What,How is it",
			"a,Laptop,Retired",
			{ name: 0, type: 1, status: 2 },
		],
		["Name,Type,Was", "a,INDIVIDUAL,Drucker", { name: 0, type: 2 }],
		["Item,Dept,Warranty", "Monitor,Network,Active", { name: 0, type: 0 }],
		["N° d’inventaire,Désignation", "a,b", { qrId: 0, name: 1 }],
	])("%s", async (headings, row, mapping) => {
		const { choices } = await openFile(lines(headings, row));
		expect(pick(choices.mapping, FIELD_KEYS)).toEqual(mapping);
	});
});

describe("a workbook of three tabs", () => {
	const book = fixture("three-tabs.xlsx");

	test("opens on the first, and names the others", async () => {
		const { sheet, survey } = await openFile(book);
		expect(sheet).toMatchObject({
			name: "Read me",
			tabs: ["Read me", "In use", "Disposed of"],
		});
		expect(survey.obstacle).toMatch(/Check the sheet/);
		await expect(openFile(book, { tab: "Spare" })).rejects.toThrow(
			/no sheet called “Spare”/,
		);
	});

	test("a merged cell is in each of its rows, and the footer is no device", async () => {
		const { added } = await importFile(book, {
			tab: "In use",
			withBadCells: true,
		});
		expect(added).toMatchObject([
			{ name: "Switch A", location: "Rack 1", purchasePrice: 109_160 },
			{ name: "Switch B", location: "Rack 1" },
			{ name: "Switch C", location: "Rack 1", purchaseDate: null },
			{ name: "Printer A", location: "Hall" },
		]);
	});

	test("its disposals keep their day", async () => {
		const { added } = await importFile(book, { tab: "Disposed of" });
		expect(added).toMatchObject([
			{ status: "Discarded", discardedOn: "2023-06-30" },
		]);
	});
});

test("an untidy ledger goes in whole, and Undo import takes it out", async () => {
	const { ledger, added, counts } = await importFile(
		fixture("untidy-ledger.csv"),
		{
			answers: ["Use £ for the ledger"],
			choose: () => ({ statuses: new Map([["lost", "Discarded"]]) }),
			withBadCells: true,
		},
	);
	expect(counts).toEqual({ new: 429, update: 0, skip: 0, error: 0 });
	expect(added[1]).toMatchObject({
		qrId: "IT-01001",
		name: "Dell P2422H",
		type: "Display",
		warrantyEnds: "2025-02-05",
		notes: null,
	});
	expect(ownOf(ledger, added[1])).toEqual({
		Dept: "Admin",
		Floor: "1",
		Supplier: "CDW",
		"PO number": "PO-29774",
		"Owned/Leased": "Owned",
		Subtype: "Monitor",
	});
	expect(ownOf(ledger, added[3]).IMEI).toBe("358872341006061");
	expect(depreciationOn(added[1], "2023-02-01").bookValue).toBe(15_120);
	expect(ledger.settings().currencySymbol).toBe("£");

	expect(undoImport(ledger)).toEqual({ undone: 429, skipped: 0 });
	expect(ledger.store.count("devices")).toBe(0);
	expect(ledger.fields().own).toEqual([]);
	expect(ledger.settings().currencySymbol).toBe("$");
});

test("reading and checking stop at whichever step is cancelled", async () => {
	const ledger = memoryLedger();
	const file = { name: "a.xlsx", bytes: fixture("three-tabs.xlsx") };
	async function stepsUntil(last: number) {
		let steps = 0;
		const onProgress = () => {
			if (++steps === last) throw new Cancelled();
		};
		await checkRows(
			ledger,
			await openImport(ledger, file, "In use", onProgress),
			onProgress,
		);
		return steps;
	}
	const steps = await stepsUntil(0);
	expect(steps).toBeGreaterThan(10);
	for (let step = 1; step < steps; step++)
		await expect(stepsUntil(step)).rejects.toBeInstanceOf(Cancelled);
});
