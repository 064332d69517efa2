import {
	importColumn,
	importFile,
	lines,
	openFile,
	ownOf,
} from "@/tests/support/spreadsheets";

describe("lives", () => {
	test.each([
		[
			"Useful life",
			["4 years", "5.0", "10年", "36 months", "4.5", "years", "30 months"],
			[4, 5, 10, 3],
		],
		["Useful life (months)", ["36", "5 years"], [3, 5]],
		["Useful life (years)", ["36"], [36]],
		["Nutzungsdauer in Monaten", ["48", "4 Jahre"], [4, 4]],
		["Durée de vie (mois)", ["60"], [5]],
		["Vida útil", ["24 meses", "3 años"], [2, 3]],
		["耐用月数", ["48", "36ヶ月"], [4, 3]],
	])("%s %j", async (heading, cells, years) => {
		expect(await importColumn(heading, cells)).toMatchObject({
			questions: [],
			values: years,
		});
	});

	test("36, 48 and 60 with no unit are asked about", async () => {
		const read = (...answers: string[]) =>
			importColumn("Useful Life", ["36", "48", "60"], { answers });
		expect(await read()).toMatchObject({
			questions: ["Is 36, in “Useful Life”, months or years?"],
			values: [],
		});
		expect((await read("36 months")).values).toEqual([3, 4, 5]);
	});

	test("the default fills a gap, unless it is unticked", async () => {
		const text = lines(
			"Name,Type,Price,Bought",
			"A,Laptop,5,2024-04-01",
			"B,Switch,5,2024-04-01",
			"PC-3,,,",
		);
		const lives = ({ added }) =>
			added.map(({ usefulLifeYears }) => usefulLifeYears);
		const unaided = await importFile(text, { withDefaultLives: false });
		expect([unaided.plan.tally.noLife, lives(unaided)]).toEqual([
			2,
			[null, null, null],
		]);
		expect(lives(await importFile(text))).toEqual([4, 10, null]);
	});
});

describe("addresses", () => {
	test.each([
		["IP", "10.0.0.6/24", "10.0.0.6", null],
		["IP", "010.0.0.6 (DHCP)", "10.0.0.6", null],
		["IP", "10.0.0.6 / DHCP", "10.0.0.6", null],
		["IP", "DHCP", null, null],
		["IP", "fe80::1/64", "fe80::1", null],
		["IP", "10.0.0.6; 10.0.0.7", "10.0.0.6", "IP address: 10.0.0.7"],
		["IP", "10.0.0.6/10.0.0.7 (VPN)", "10.0.0.6", "IP address: 10.0.0.7, VPN"],
		["IP", "{10.0.0.6, fe80::1}", "10.0.0.6", "IP address: fe80::1"],
		["IP", "{10.0.0.6, 10.0.0.7...}", "10.0.0.6", "IP address: 10.0.0.7"],
		["IP", "System.String[]", null, null],
		["MAC", "System.Object[]", null, null],
		["MAC", "20:41:53:59:4E:FF", null, null],
		["MAC", "020000000000", null, null],
		[
			"MAC",
			"{20:41:53:59:4E:FF, 00:11:22:33:44:77}",
			"00:11:22:33:44:77",
			null,
		],
		["MAC", "00 11 22 33 44 77", "00:11:22:33:44:77", null],
		["MAC", "0:11:2:33:4:77", "00:11:02:33:04:77", null],
		[
			"MAC",
			"0011.2233.4477\n00-11-22-33-44-78",
			"00:11:22:33:44:77",
			"MAC address: 00:11:22:33:44:78",
		],
	])("%s %s", async (heading, text, value, notes) => {
		expect(await importColumn(heading, [text])).toMatchObject({
			values: [value],
			added: [{ notes }],
		});
	});

	test.each([
		["IP", "10.0.0.1-9"],
		["IP", "was 10.0.0.1"],
		["MAC", "00:11:22:33:44:55:66:77"],
		["MAC", "12:34"],
	])("%s %s is an error", async (heading, text) => {
		expect((await importColumn(heading, [text])).counts.error).toBe(1);
	});

	test("of a wired and a wireless column, the first that is filled counts", async () => {
		const { added } = await importFile(
			lines(
				"Name,MAC (wired),Wireless MAC",
				"A,001122334455,001122334466",
				"B,-,001122334477",
			),
		);
		expect(added).toMatchObject([
			{ mac: "00:11:22:33:44:55", notes: "Wireless MAC: 001122334466" },
			{ mac: "00:11:22:33:44:77", notes: null },
		]);
	});
});

test.each([
	[
		"User",
		["-", "N/A", "TBD", "none", "なし", "k.A.", "aucun", "ninguno", "Na"],
		"Na",
	],
	[
		"Serial",
		[
			"To be filled by O.E.M.",
			"Default string",
			"0000000",
			"NA",
			"SystemSerialNumb",
			"123456789",
			"S-0",
		],
		"S-0",
	],
])("placeholders under %s are blank", async (heading, cells, last) => {
	expect((await importColumn(heading, cells)).values).toEqual([
		...cells.slice(1).fill(null),
		last,
	]);
});

test("a maker's filler is no tag, so rows do not share it", async () => {
	const tags = ["Asset-1234567890", "Asset-1234567890"];
	expect((await importColumn("Asset Tag", tags)).values).toEqual([
		"EQ-000001",
		"EQ-000002",
	]);
});

describe("IDs under another heading", () => {
	const text = lines("Sticker,Name", "EQ-000777,A", ",B");

	test("are offered as the QR ID", async () => {
		const { questions, added, ledger } = await importFile(text, {
			answers: ["Yes, use it"],
		});
		expect(questions).toEqual([
			expect.stringMatching(/^“Sticker” holds codes/),
		]);
		expect(added[0].qrId).toBe("EQ-000777");
		expect(ledger.fields().own).toEqual([]);
	});

	test("stay a field of their own otherwise", async () => {
		const { added, ledger } = await importFile(text, { answers: [/^No/] });
		expect(added[0].qrId).toBe("EQ-000001");
		expect(ownOf(ledger, added[0])).toEqual({ Sticker: "EQ-000777" });
	});

	test("are known by the stored devices too, but not beside a column of IDs", async () => {
		const { ledger } = await importFile("Tag,Name\nK-1,A");
		const asked = async (file) =>
			(await openFile(file, { ledger })).survey.questions.length;
		expect(await asked("Sticker,Name\nK-1,A")).toBe(1);
		expect(await asked("Tag,Name,Docked to\nK-2,B,K-1")).toBe(0);
	});
});

test("in the notes, a placeholder is text", async () => {
	expect((await importColumn("Notes", ["N/A"])).values).toEqual(["N/A"]);
});

test("a blank name falls back to make and model, then to the tag", async () => {
	const { added, errors, plan } = await importFile(
		lines(
			"Tag,Hostname,Make,Model,User",
			",,Dell,P2422H,",
			",-,HP,HP Q24,",
			"A7,,,,",
			",-,,,Kim",
		),
	);
	expect(added.map(({ name }) => name)).toEqual([
		"Dell P2422H",
		"HP Q24",
		"A7",
	]);
	expect(plan.tally.defaultNames).toBe(3);
	expect(errors).toEqual([
		{ row: 5, reason: "Name: A new device needs a name." },
	]);
});

test.each([
	["ID", "1001", "1002"],
	[
		"Device ID",
		"3f2b8c1e-9a4d-4c6f-8e21-7b5a0d9c4e13",
		"7c1d2e3f-0a1b-4c2d-9e3f-4a5b6c7d8e9f",
	],
])(
	"%s is offered as the QR ID, not assumed",
	async (heading, first, second) => {
		const text = lines(`${heading},Name`, `${first},A`, `${second},B`);
		const unaided = await importFile(text);
		expect(unaided.questions).toEqual([expect.stringContaining("row key")]);
		expect(unaided.added[0].qrId).toBe("EQ-000001");
		expect(
			(await importFile(text, { answers: ["Yes, use it"] })).added[0].qrId,
		).toBe(first);
	},
);

describe("a quantity", () => {
	test("is asked about: one device, or that many", async () => {
		const text = lines(
			"Item,Quantity,Unit Price,Serial",
			"USB dock,12,150.00,S1",
			"Cable,1,2,",
		);
		const one = await importFile(text, { answers: ["One device"] });
		expect(one.added.map(({ notes }) => notes)).toEqual(["Quantity: 12", null]);
		const { added } = await importFile(text, { answers: ["12 devices"] });
		expect(
			added.filter(({ purchasePrice }) => purchasePrice === 15_000),
		).toHaveLength(12);
		expect(added.filter(({ serial }) => serial)).toHaveLength(1);
	});

	test("may share a price, to the cent", async () => {
		const { added } = await importFile("Bezeichnung;Anzahl;Preis\nDock;3;100", {
			answers: [/share the price/],
		});
		expect(added.map(({ purchasePrice }) => purchasePrice)).toEqual([
			3334, 3333, 3333,
		]);
	});

	test("past the device limit is an error", async () => {
		const { counts } = await importFile("Name,Qty\nA,2\nB,999999999", {
			answers: ["2 devices"],
		});
		expect(counts).toMatchObject({ new: 2, error: 1 });
	});
});

test("left alone, an unknown kind is Other with its word kept, and an unknown status is an error", async () => {
	const text = lines(
		"Name,Type,Status",
		"A,Laptop bag,Retired",
		"B,Switch,Lost",
		"C,,LOST",
		"D,n/a,Spare",
	);
	const unaided = await importFile(text, { withBadCells: true });
	expect(unaided.survey.unknownWords).toMatchObject([
		{ field: "status", text: "Lost", rows: 2 },
		{ field: "type", text: "Laptop bag", rows: 1 },
	]);
	expect(unaided.added).toMatchObject([
		{
			type: "Other",
			status: "Discarded",
			own: expect.stringContaining("Laptop bag"),
		},
		{ type: "Other", status: "InOperation", notes: null },
	]);
	const { added } = await importFile(text, {
		choose: () => ({
			kinds: new Map([["laptopbag", "Peripheral"]]),
			statuses: new Map([["lost", "Discarded"]]),
		}),
	});
	expect(added.slice(0, 2)).toMatchObject([
		{ type: "Peripheral", notes: null },
		{ type: "Network", status: "Discarded", notes: null },
	]);
});

test("imported anyway, a bad cell goes to the notes, but a secret goes nowhere", async () => {
	const text = lines(
		"Tag,Name,IP,Notes",
		"A7,A,ask Kim,Dented",
		"WIFI:S:Office;P:secret;;,B,#REF!,",
	);
	expect(JSON.stringify((await importFile(text)).errors)).not.toContain(
		"secret",
	);
	expect((await importFile(text, { withBadCells: true })).added).toMatchObject([
		{ qrId: "A7", ip: null, notes: "Dented\nIP address: ask Kim" },
		{ qrId: "EQ-000001", notes: "IP address: #REF!" },
	]);
});
