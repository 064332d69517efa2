import { editDevice } from "@/services/ledger/devices";
import { addOwnField } from "@/services/ledger/ownFields";
import { deviceSheet } from "@/services/reports/deviceSheet";
import { writeXlsx } from "@/services/xlsx/writeXlsx";
import { add, contentsOf, memoryLedger } from "@/tests/support/ledgers";
import { importFile, lines, ownOf } from "@/tests/support/spreadsheets";

const namesIn = (ledger) => ledger.fields().own.map(({ name }) => name);
const unused = ({ checked }) => checked.unused.map(({ heading }) => heading);

test("another column becomes a field, which the next file updates", async () => {
	const { ledger } = await importFile(
		"qrId,Name,Dept,Empty\nA,A,Sales,\nB,B,n/a,",
	);
	await importFile("qrId,DEPT\nA,Ops", { ledger });
	expect(namesIn(ledger)).toEqual(["Dept"]);
	expect(ledger.store.list("devices").map((one) => ownOf(ledger, one))).toEqual(
		[{ Dept: "Ops" }, {}],
	);
});

test("a column that is left out is named, and makes no field", async () => {
	const result = await importFile("Name,Dept\nA,Sales", {
		choose: () => ({ mapping: { name: 0 } }),
	});
	expect([namesIn(result.ledger), unused(result)]).toEqual([[], ["Dept"]]);
});

test("secrets and row keys are left out at first", async () => {
	const left = [
		"BIOS Password",
		"SIM PIN",
		"RecoveryKey",
		"パスワード",
		"Clé",
		"Wi-Fi",
		"ID",
		"Object",
	];
	const result = await importFile(
		lines(
			["Name", ...left, "Keyboard", "キーボード", "Shipping"].join(),
			"A,a,1,b,c,d,WIFI:S:x,7,3f2b8c1e-9a4d-4c6f-8e21-7b5a0d9c4e13,UK,JIS,5",
		),
	);
	expect(unused(result)).toEqual(left);
	expect(namesIn(result.ledger)).toEqual([
		"Keyboard",
		"キーボード",
		"Shipping",
	]);
});

test("columns past the limit are left out, and an unknown kind then goes to the notes", async () => {
	const ledger = memoryLedger();
	for (let count = 0; count < 39; count++) addOwnField(ledger, `F${count}`);
	const result = await importFile("Name,Type,Dept,Desk,F1\nA,Slate,a,b,c", {
		ledger,
	});
	expect(unused(result)).toEqual(["Desk"]);
	expect(ownOf(ledger, result.added[0])).toEqual({ F1: "c", Dept: "a" });
	expect(result.added[0].notes).toBe("Type: Slate");
});

test("a file that refreshes stored devices brings no new field unasked", async () => {
	const ledger = memoryLedger();
	addOwnField(ledger, "Dept");
	add(ledger, "A", { serial: "S1" });
	add(ledger, "B", { serial: "S2" });
	const result = await importFile(
		lines(
			"Name,Serial,Type,Dept,Compliance",
			"A,S1,,,ok",
			"B,S2,,,ok",
			"C,S3,Laptop,Ops,ok",
		),
		{ ledger, repeats: "skip" },
	);
	expect(unused(result)).toEqual(["Compliance"]);
	expect(ownOf(ledger, result.added[0])).toEqual({ Dept: "Ops" });
});

test("an odd heading or cell costs no row, and the same file finds its fields again", async () => {
	const long = "How the device reached us and who signed for it";
	const text = lines(
		`qrId,Item Name,Name,Room,Room,${long},,Story,Sum`,
		`A,A,Kim,1,2,"by\ncourier",x,${"y".repeat(20_000)},#REF!`,
	);
	const { ledger, added } = await importFile(text);
	expect(ownOf(ledger, added[0])).toEqual({
		"Name 2": "Kim",
		"Room 2": "2",
		[long.slice(0, 40).trim()]: "by courier",
		"Column G": "x",
	});
	expect(added[0].notes).toMatch(/^Story: y{9000,}…$/);
	expect((await importFile(text, { ledger })).counts.skip).toBe(1);
});

test("a field's exact name beats the heading's other meanings", async () => {
	const ledger = memoryLedger();
	for (const name of ["Site", "Qty"]) addOwnField(ledger, name);
	const { added, questions } = await importFile("Name,site,Qty\nA,Leeds,3", {
		ledger,
	});
	expect([questions, added[0].location]).toEqual([[], null]);
	expect(ownOf(ledger, added[0])).toEqual({ Site: "Leeds", Qty: "3" });
});

test("a word that says more than its kind is the Subtype, unless it is left out", async () => {
	const text = lines("Name,Type", "A,Laptop", "B,Computer", "C,Slate");
	const { ledger, added } = await importFile(text);
	expect(added.map((one) => [ownOf(ledger, one).Subtype, one.notes])).toEqual([
		["Laptop", null],
		[undefined, null],
		["Slate", null],
	]);
	const plain = await importFile(text, {
		choose: () => ({ keepsSubtype: false }),
	});
	expect(namesIn(plain.ledger)).toEqual([]);
	expect(plain.added.map(({ notes }) => notes)).toEqual([
		null,
		null,
		"Type: Slate",
	]);
});

test.each([
	"Warranty Expires,Expected Checkin,Sold for",
	"保証期限,返却予定日,売却価格",
	"Garantie bis,Rückgabetermin,Verkaufserlös",
	"Fin de garantie,Retour prévu,Prix de cession",
	"Fin de garantía,Devolución prevista,Precio de venta",
])(
	"%s are the warranty's end, Due back and the sale price",
	async (headings) => {
		const { added } = await importFile(
			lines(
				`Name,Status,${headings}`,
				"A,,2027-03-01,2027-01-20,5",
				"B,Retired,,,40",
			),
		);
		expect(added).toMatchObject([
			{
				warrantyEnds: "2027-03-01",
				dueBack: "2027-01-20",
				salePrice: null,
				notes: "Sale price: $5",
			},
			{ salePrice: 4000 },
		]);
	},
);

test("a sale price shares the purchase price's currency, and its question", async () => {
	const { added, questions } = await importFile(
		"Name,Status,Cost (¥),Sale price\nA,Retired,9000,400",
		{ answers: ["Use ¥ for the ledger"] },
	);
	expect(questions).toHaveLength(1);
	expect(added).toMatchObject([{ purchasePrice: 9000, salePrice: 400 }]);
});

test("a column that is mostly not dates is an own field", async () => {
	const { ledger, added } = await importFile(
		lines("Name,Warranty", "A,3 years", "B,36 months", "C,2027-03-01"),
	);
	expect(added.map((one) => ownOf(ledger, one).Warranty)).toEqual([
		"3 years",
		"36 months",
		"2027-03-01",
	]);
});

test("an export with awkwardly named fields changes nothing, and fills another ledger", async () => {
	const ledger = memoryLedger();
	const values = {
		Currency: "EUR",
		Quantity: "3",
		Room: "n/a",
		"Wireless MAC": "none",
		PIN: "0042",
		Subtype: "Laptop",
	};
	const own = Object.entries(values).map(([name, value]) => [
		addOwnField(ledger, name).id,
		value,
	]);
	editDevice(
		ledger,
		add(ledger, "A", { purchasePrice: 500 }).id,
		Object.fromEntries(own),
	);
	const file = await writeXlsx(
		await deviceSheet(
			ledger.store.list("devices"),
			2,
			"2027-01-06",
			ledger.fields().own,
		),
	);
	const before = contentsOf(ledger);
	expect(await importFile(file, { ledger })).toMatchObject({
		questions: [],
		counts: { skip: 1 },
	});
	expect(contentsOf(ledger)).toEqual(before);
	const other = await importFile(file);
	expect(ownOf(other.ledger, other.added[0])).toEqual(values);
	expect(other.added[0]).toMatchObject({
		purchasePrice: 500,
		usefulLifeYears: null,
	});
});
