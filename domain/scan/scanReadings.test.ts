import {
	describeReading,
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
