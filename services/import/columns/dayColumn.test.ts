import {
	type Answers,
	answerTo,
	choicesFor,
	withAnswer,
} from "@/services/import/choices";
import { surveySheet } from "@/services/import/importer";
import { memoryLedger } from "@/tests/support/ledgers";
import {
	importColumn,
	importFile,
	lines,
	openFile,
	rowXml,
	styled,
	workbookOf,
} from "@/tests/support/spreadsheets";

describe("dates", () => {
	test.each([
		"2024/4/1",
		"2024-04-01T23:30:00Z",
		"1 April 2024",
		"Monday, April 1st, 2024",
		"1-APR-24",
		"01-Apr-2024",
		"Apr 01, 24",
		"1 de abril de 2024",
		"20240401",
		"202404",
		"45383",
		"2024-04",
		"04/2024",
		"Apr 2024",
		"R6.4.1",
	])("%s is 1 April 2024", async (text) => {
		expect((await importColumn("Purchased", [text])).values).toEqual([
			"2024-04-01",
		]);
	});

	test("one date decides the order of its column", async () => {
		const { values } = await importColumn("Purchased", [
			"27/03/2024",
			"05/06/2024",
		]);
		expect(values).toEqual(["2024-03-27", "2024-06-05"]);
	});

	test("where none can, the user is asked and nothing is guessed", async () => {
		const { survey, values } = await importColumn("Purchased", ["05/06/2024"]);
		expect(survey.questions[0]).toMatchObject({
			text: "Which date is 05/06/2024, in “Purchased”?",
			options: [
				{ value: "DMY", label: "Day first: 5 Jun 2024" },
				{ value: "MDY", label: "Month first: 6 May 2024" },
			],
		});
		expect(values).toEqual([]);
		const answered = await importColumn("Purchased", ["05/06/2024"], {
			answers: [/^Month first/],
		});
		expect(answered.values).toEqual(["2024-05-06"]);
	});

	test("mixed orders are asked about, and the misfits are errors", async () => {
		const { survey, values } = await importColumn(
			"Purchased",
			["27/03/2024", "03/28/2024"],
			{ answers: [/^Day first/] },
		);
		expect(survey.questions[0].text).toMatch(/mixed orders/);
		expect(values).toEqual(["2024-03-27"]);
	});

	test.each([
		[["27/03/2024", "28/03/2024", "4/13/24"], []],
		[["27/03/24", "05/06/24", "4/13/24"], [/^Day first/]],
	])(
		"in %j, the date against the order is an error that names it",
		async (texts, answers) => {
			expect(
				(await importColumn("Purchased", texts, { answers })).errors,
			).toEqual([
				{
					row: 4,
					reason: expect.stringMatching(/“4\/13\/24”.*read day first/),
				},
			]);
		},
	);

	test.each([
		[
			["24-03-15", "23-11-20"],
			["2024-03-15", "2023-11-20"],
		],
		[["210305"], ["2021-03-05"]],
		[["99-03-15"], ["1999-03-15"]],
		[["24-Mar-15"], ["2024-03-15"]],
		[["99 Mar 15"], ["1999-03-15"]],
	])(
		"%j may have the year first, so it is asked about",
		async (texts, days) => {
			expect((await importColumn("Purchased", texts)).values).toEqual([]);
			const answers = [/^Year first/];
			expect(
				(await importColumn("Purchased", texts, { answers })).values,
			).toEqual(days);
		},
	);

	test.each([
		["Purchased", ["24/03/15", "30/03/15"], ["2015-03-24", "2015-03-30"]],
		["Purchased", ["24-Mar-15", "30-Mar-15"], ["2015-03-24", "2015-03-30"]],
		["Purchased", ["03/27/2024", "05-Apr-24"], ["2024-03-27", "2024-04-05"]],
		["Purchased (yy-mm-dd)", ["24-03-15"], ["2024-03-15"]],
		["購入日", ["24年3月15日"], ["2024-03-15"]],
		["購入日", ["99/03/15"], ["1999-03-15"]],
		["Purchased", ["201203", "202404"], ["2012-03-01", "2024-04-01"]],
	])("%s %j leaves no doubt", async (heading, texts, values) => {
		expect(await importColumn(heading, texts)).toMatchObject({
			questions: [],
			values,
		});
	});

	test("a named month leaves two choices, in any date column", async () => {
		const { survey } = await importColumn("Warranty", ["24-Mar-15"]);
		expect(survey.questions[0].options.map(({ label }) => label)).toEqual([
			"Day first: 24 Mar 2015",
			"Year first: 15 Mar 2024",
		]);
	});

	test("a remembered order is asked again only where a date contradicts it", async () => {
		async function ask(date: string, remembered: Answers) {
			const { table, choices } = await openFile(
				lines("Name,Bought", `A,${date}`),
			);
			const { questions } = await surveySheet(
				memoryLedger(),
				table,
				choices.mapping,
				undefined,
				remembered,
			);
			return questions.find((question) => !answerTo(question, remembered));
		}
		const answered = (question, answer) =>
			withAnswer(choicesFor({}), question, answer).answers;
		const dayFirst = answered(await ask("05/06/2024", {}), "DMY");
		expect(await ask("07/08/2024", dayFirst)).toBeUndefined();
		expect(await ask("27/08/2024", dayFirst)).toBeUndefined();
		const again = await ask("08/27/2024", dayFirst);
		expect(again.text).toMatch(/differs from the last.*08\/27\/2024/);
		expect(answered(again, "MDY")).toMatchObject({
			[Object.keys(dayFirst)[0]]: "MDY",
		});
	});

	test("under a Japanese heading, a short year may come first", async () => {
		const { survey } = await importColumn("購入日", ["24/03/27"]);
		expect(survey.questions[0].options[0].label).toBe(
			"Year first: 27 Mar 2024",
		);
	});

	test("what is no date is an error with its row, and a dash is blank", async () => {
		const bad = ["2025-02-30", "soon", "31/31/2024", "Mar-24", "1 Foo 2024"];
		const { errors, values } = await importColumn("Purchased", [
			"-",
			"N/A",
			...bad,
		]);
		expect(values).toEqual([null, null]);
		expect(errors).toEqual(
			bad.map((text, index) => ({
				row: index + 4,
				reason: `Purchase date “${text}”: Enter a real date from 1900 to 2199.`,
			})),
		);
	});

	test.each([
		"0000-00-00",
		"1900-01-00",
		"00.01.1900",
		"0001-01-01T00:00:00",
		"0",
		"TBD",
	])("%s is blank", async (text) => {
		expect((await importColumn("Purchased", [text])).values).toEqual([null]);
	});

	test("a year, or a year and month that has become a number, is an error that says why", async () => {
		const cells = [
			styled(1, 2021),
			2021,
			2024.1,
			"2024.10",
			2024.11,
			styled(1, 0),
		];
		const rows = cells.map((cell) => rowXml("A", cell));
		const { added, errors } = await importFile(
			await workbookOf([rowXml("Name", "Bought"), ...rows], ["d/m/yy"]),
		);
		expect(errors.map(({ reason }) => reason)).toEqual([
			expect.stringMatching(/year alone, typed into a date cell/),
			expect.stringMatching(/year alone is no date/),
			expect.stringMatching(/January or October/),
		]);
		expect(added.map(({ purchaseDate }) => purchaseDate)).toEqual([
			"2024-10-01",
			"2024-11-01",
			null,
		]);
	});
});

describe("the discard date", () => {
	const sheet = (...rows: string[]) =>
		lines("Name,Status,Bought,Disposal Date", ...rows);

	test("shares the evidence of a column that is written alike", async () => {
		expect(
			await importFile(sheet("A,Disposed,27/03/2020,05/06/2023")),
		).toMatchObject({
			questions: [],
			added: [{ purchaseDate: "2020-03-27", discardedOn: "2023-06-05" }],
		});
	});

	test("shares its answer", async () => {
		const text = sheet("A,Disposed,02/03/2020,05/06/2023");
		expect(await importFile(text, { answers: [/^Month first/] })).toMatchObject(
			{
				questions: [
					"Which date is 02/03/2020, in “Bought” and “Disposal Date”?",
				],
				added: [{ purchaseDate: "2020-02-03", discardedOn: "2023-05-06" }],
			},
		);
	});

	test("has its own order where it is written another way, or shows another", async () => {
		expect(
			(await importFile(sheet("A,Disposed,27.03.2020,05/06/2023"))).questions,
		).toEqual(["Which date is 05/06/2023, in “Disposal Date”?"]);
		expect(
			await importFile(sheet("A,Disposed,27/03/2020,05/26/2023")),
		).toMatchObject({
			questions: [],
			added: [{ purchaseDate: "2020-03-27", discardedOn: "2023-05-26" }],
		});
	});

	test("discards a device that has no status, and is a note beside another status", async () => {
		const { added } = await importFile(
			sheet(
				"A,Disposed,,2023-06-30",
				"B,,,2023-06-30",
				"C,In use,,2023-06-30",
				"D,,,2099-01-01",
				"E,Retired,,",
			),
		);
		expect(
			added.map(({ status, discardedOn, notes }) => [
				status,
				discardedOn,
				notes,
			]),
		).toEqual([
			["Discarded", "2023-06-30", null],
			["Discarded", "2023-06-30", null],
			["InOperation", null, "Discard date: 30 Jun 2023"],
			["InOperation", null, "Discard date: 1 Jan 2099"],
			["Discarded", null, null],
		]);
	});

	test("is a bad cell before the purchase", async () => {
		const text = sheet("A,Disposed,2024-01-01,2023-06-30");
		expect((await importFile(text)).errors[0].reason).toMatch(
			/^Discard date .*on or after the purchase, 1 Jan 2024/,
		);
		expect(
			(await importFile(text, { withBadCells: true })).added,
		).toMatchObject([
			{
				status: "Discarded",
				discardedOn: null,
				notes: "Discard date: 2023-06-30",
			},
		]);
	});
});
