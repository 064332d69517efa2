import {
	describeReading,
	judgeCode,
	likeliestFirst,
	readingsOf,
} from "@/domain/scan/scanReadings";

const read = (data: string, field: any = "serial") =>
	readingsOf({ data, type: "code128" }, field);

test.each([
	["serial", "CNK8181G2C", ["CNK8181G2C"]],
	["serial", "SPF3K9Z2A", ["SPF3K9Z2A", "PF3K9Z2A"]],
	["serial", "S/N: 5CD1234XYZ", ["S/N: 5CD1234XYZ", "5CD1234XYZ"]],
	["serial", "1S20W0004PUSPF3K9Z2A", ["1S20W0004PUSPF3K9Z2A", "PF3K9Z2A"]],
	["serial", "1PEF224A4", ["1PEF224A4", "EF224A4"]],
	["serial", "012345", ["012345"]],
	["serial", "WIFI:S:Office;P:secret;;", []],
	["qrId", "S1234567", ["S1234567"]],
	["mac", "001EC947D49B", ["00:1E:C9:47:D4:9B"]],
	["mac", "23S001EC947D49B", ["00:1E:C9:47:D4:9B"]],
	["mac", "CNK8181G2C", []],
])("for the %s, %s may be %j", (field, code, texts) => {
	expect(read(code, field).map(({ text }) => text)).toEqual(texts);
});

test("a reading says what it left out", () => {
	expect(read("1PEF224A4").map(describeReading)).toEqual([
		"As scanned",
		"Without the prefix 1P, which marks a product number",
	]);
});

test("a product number and a MAC are listed after the serial", () => {
	const box = ["1PEF224A4", "001EC947D49B", "FGGQ6D1"].flatMap((code) =>
		read(code),
	);
	expect(likeliestFirst(box).map(({ text }) => text)).toEqual([
		"FGGQ6D1",
		"001EC947D49B",
		"1PEF224A4",
		"EF224A4",
	]);
});

const judged = (choice, code: string) => {
	const judgement = judgeCode(choice, read(code));
	return judgement && `${judgement.verdict} ${judgement.reading.text}`;
};

test.each([
	["SPF4M1X7B", "serial PF4M1X7B"],
	["1P20W0004PUS", undefined],
	["001EC947D4A0", undefined],
	["XPF4M1X7B", "doubtful XPF4M1X7B"],
	["SPF4M1X7B99", "doubtful PF4M1X7B99"],
])("after a serial without its S was chosen, %s is: %s", (code, verdict) => {
	const choice = {
		taken: read("SPF3K9Z2A").slice(1),
		passed: [...read("1P20W0004PUS"), ...read("001EC947D49B")],
	};
	expect(judged(choice, code)).toBe(verdict);
});

test("a prefix that was kept once is never removed", () => {
	const choice = { taken: read("S4EVNX0R1").slice(0, 1), passed: [] };
	expect(judged(choice, "S4EVNX0R2")).toBe("serial S4EVNX0R2");
});

test("a passed-over code that is shaped like the serial is asked about, since it may be the next box's", () => {
	const choice = { taken: read("FGGQ6D1"), passed: read("7HJK2D1") };
	expect(["7HJK2D1", "B4TR9D1"].map((code) => judged(choice, code))).toEqual([
		"doubtful 7HJK2D1",
		"serial B4TR9D1",
	]);
});
