import { undoImport } from "@/services/import/importUndo";
import { add, memoryLedger } from "@/tests/support/ledgers";
import {
	importColumn,
	importFile,
	lines,
	rowXml,
	styled,
	workbookOf,
} from "@/tests/support/spreadsheets";
import { PLAIN_REGION, setRegion } from "@/utils/region";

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
		["0", "", "-", "tbc"],
		[0, null, null, null],
	],
	[
		["1.29999E+03", "1091.59663865546", "$5", "USD 6"],
		[129_999, 109_160, 500, 600],
	],
])("%j", async (texts, cents) => {
	expect(await importColumn("Price", texts)).toMatchObject({
		questions: [],
		values: cents,
	});
});

test("a file reads the same in a region with a decimal comma", async () => {
	setRegion({ decimalMark: ",", groupMark: ".", currencyCode: "EUR" });
	try {
		expect(
			(await importColumn("Price", ["1,299", "31.40", "1.29999E+03"])).values,
		).toEqual([129_900, 3140, 129_999]);
		expect((await importColumn("Price", ["1.500"])).questions).toHaveLength(1);
	} finally {
		setRegion(PLAIN_REGION);
	}
});

test("1.500 alone is asked about", async () => {
	const read = (...answers: RegExp[]) =>
		importColumn("Price", ["1.500"], { answers });
	expect(await read()).toMatchObject({
		questions: ["Which price is 1.500?"],
		values: [],
	});
	expect((await read(/^Thousands/)).values).toEqual([150_000]);
	expect((await read(/^Decimals/)).values).toEqual([150]);
});

test.each([[["99,50", "1,200", "2,500"]], [["99.50", "1.200", "2.500"]]])(
	"one cell does not make decimals of the others in %j",
	async (texts) => {
		expect(await importColumn("Price", texts)).toMatchObject({
			questions: [`Which price is ${texts[1]}?`],
			values: [9950],
		});
		const answers = [/^Thousands/];
		expect((await importColumn("Price", texts, { answers })).values).toEqual([
			9950, 120_000, 250_000,
		]);
	},
);

test("an answer about one mark does not make decimals of the other", async () => {
	const texts = ["99.50", "1.200", "1,300"];
	const answers = [/^Thousands/];
	expect((await importColumn("Price", texts, { answers })).values).toEqual([
		9950, 120_000, 130_000,
	]);
});

test("three digits are decimals unasked in a currency that has three", async () => {
	const answers = [/for the ledger$/];
	expect(
		(await importColumn("Price (KWD)", ["99.5", "1.200"], { answers })).values,
	).toEqual([99_500, 1200]);
});

test("an invoice's closing dash is no part of an amount in yen, and an amount in words is named so", async () => {
	const { values, errors } = await importColumn(
		"Price",
		["¥120,000-", "￥９８，０００－", "12万円"],
		{ answers: [/for the ledger$/] },
	);
	expect(values).toEqual([120_000, 98_000]);
	expect(errors).toEqual([
		{ row: 4, reason: expect.stringMatching(/in words/) },
	]);
});

test.each([
	"120.00-",
	"1.5 MIO",
	"12 TSD",
	"12k€",
	"50¢",
	"1200²",
	"12万",
	"1.2345",
])("%s is an error", async (text) => {
	const { counts } = await importColumn("Price", [text, "5.00"]);
	expect(counts).toMatchObject({ new: 1, error: 1 });
});

test("a calculated price is rounded, and a typed one never", async () => {
	const cells = [
		styled(1, 1091.59663865546),
		styled(1, 10.005),
		1 / 3,
		1.299,
		styled(2, 1299.99),
	];
	const { added, errors } = await importFile(
		await workbookOf(
			[rowXml("Name", "Price"), ...cells.map((cell) => rowXml("A", cell))],
			["#,##0.00", "#,##0"],
		),
	);
	expect(added.map(({ purchasePrice }) => purchasePrice)).toEqual([
		109_160, 1001, 33, 129_999,
	]);
	expect(errors).toMatchObject([{ row: 5 }]);
});

describe("thousands", () => {
	test.each([
		["取得価額(千円)", "120", 120_000],
		["取得価額（万円）", "1.5", 15_000],
		["Cost in thousands", "1.25", 125_000],
		["Cost ($000)", "12", 1_200_000],
		["Anschaffungskosten in TEUR", "1,5", 150_000],
		["Prix (k€)", "2", 200_000],
		["Precio en miles de euros", "2", 200_000],
	])("%s %s", async (heading, text, minorUnits) => {
		const answers = /円|€|eur/i.test(heading) ? [/for the ledger$/] : [];
		expect((await importColumn(heading, [text], { answers })).values).toEqual([
			minorUnits,
		]);
	});

	test.each([
		["Cost (over $1000)", "1299", 129_900],
		["Price (min. 1,000)", "1299", 129_900],
		["Cost (> $5k)", "1299", 129_900],
		["取得価額(30万円未満)", "129900", 129_900],
		["取得価額(千円、10万円以上)", "120", 120_000],
		["Cost (x1000)", "2", 200_000],
		["Cost (in 1,000s)", "2", 200_000],
	])("a threshold is no unit: %s", async (heading, text, minorUnits) => {
		const answers = /円/.test(heading) ? [/for the ledger$/] : [];
		expect((await importColumn(heading, [text], { answers })).values).toEqual([
			minorUnits,
		]);
	});

	test.each([
		"Cost ($1000)",
		"Cost (1,000 club)",
		"Cost (in thousands from invoice)",
		"価格(千葉支店)",
	])("%s is asked about", async (heading) => {
		expect(await importColumn(heading, ["12"])).toMatchObject({
			questions: [expect.stringMatching(/What is a price of 120/)],
			values: [],
		});
	});

	test("a row of units is part of the headings", async () => {
		const { added, counts } = await importFile(
			lines(
				"Name,Cost,Life,Bought",
				",k$,(months),mm/dd/yyyy",
				"A,2,24,05/06/2024",
			),
		);
		expect(added).toMatchObject([
			{
				purchasePrice: 200_000,
				usefulLifeYears: 2,
				purchaseDate: "2024-05-06",
			},
		]);
		expect(counts.error).toBe(0);
	});

	test("a unit in the title is asked about", async () => {
		const text = lines("Amounts in thousands", "Name,Cost", "A,2");
		expect((await importFile(text)).counts.error).toBe(1);
		expect(
			(await importFile(text, { answers: ["120,000"] })).added[0].purchasePrice,
		).toBe(200_000);
	});
});

describe("another currency", () => {
	test.each([
		["Price", "¥120,000", "¥"],
		["Price", "€1200", "€"],
		["Cost (£)", "1200", "£"],
		["price_chf", "1200", "chf"],
	])(
		"%s %s is asked about once, and never taken unasked",
		async (heading, text, sign) => {
			const { questions, values } = await importColumn(heading, [text, text], {
				withBadCells: true,
			});
			expect(questions[0]).toContain(`are in ${sign}, and the ledger is in $`);
			expect(values).toEqual([]);
		},
	);

	test("it may show in a cell's format, or in a column of its own", async () => {
		const book = await workbookOf(
			[rowXml("Name", "Price"), rowXml("A", styled(1, 12))],
			["#,##0.00\\ [$€-407]"],
		);
		for (const file of [book, "Name,Price,Currency\nA,12,€"])
			expect((await importFile(file)).questions).toEqual([
				expect.stringContaining("are in €"),
			]);
	});

	test("an empty ledger takes it, decimals included, until the import is undone", async () => {
		const { ledger, values } = await importColumn("Price", ["120000円"], {
			answers: ["Use ¥ for the ledger"],
		});
		expect(values).toEqual([120_000]);
		expect(ledger.settings()).toMatchObject({
			currencySymbol: "¥",
			currencyDecimals: 0,
		});
		undoImport(ledger);
		expect(ledger.settings()).toMatchObject({
			currencySymbol: "$",
			currencyDecimals: 2,
		});
	});

	test("a ledger with devices keeps its own, and may keep the amounts in the notes", async () => {
		const ledger = memoryLedger();
		add(ledger, "A");
		const { survey, added } = await importColumn("Cost (£)", ["12"], {
			ledger,
			answers: ["Keep them in the notes"],
		});
		expect(survey.questions[0].options.map(({ value }) => value)).toEqual([
			"same",
			"notes",
		]);
		expect(added).toMatchObject([
			{ purchasePrice: null, notes: "Purchase price: 12 £" },
		]);
	});

	test("a row that differs from its column is an error", async () => {
		const euros = await importColumn("Price", ["€1", "2 EUR", "€3", "$4"], {
			answers: ["Take the numbers as $"],
		});
		expect(euros.values).toEqual([100, 200, 300]);
		expect(euros.errors[0].reason).toMatch(
			/This is in \$, and its column is in €/,
		);
		const dollars = await importColumn("Price", ["1", "2", "3", "€4"]);
		expect(dollars).toMatchObject({ questions: [], errors: [{ row: 5 }] });
	});
});
