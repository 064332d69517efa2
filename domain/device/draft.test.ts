import { draftOf, parseDraft, parseField } from "@/domain/device/draft";
import { DOLLARS } from "@/tests/support/ledgers";
import { seededDevices } from "@/tests/support/seededDevices";

test.each([
	["name", "  Sales-01 ", "Sales-01"],
	["name", "😀".repeat(100), "😀".repeat(100)],
	["location", "Floor 2\r\nRoom 4", "Floor 2 Room 4"],
	["notes", "one\r\ntwo", "one\ntwo"],
	["user", " ", null],
	["ip", "192.168.001.010", "192.168.1.10"],
	["ip", "１０．０．０．５", "10.0.0.5"],
	["ip", "FE80::1", "fe80::1"],
	["ip", "::ffff:10.0.0.5", "::ffff:10.0.0.5"],
	["mac", "aa-bb-cc-dd-ee-ff", "AA:BB:CC:DD:EE:FF"],
	["mac", "aabb.ccdd.eeff", "AA:BB:CC:DD:EE:FF"],
	["mac", "ａａｂｂccddeeff", "AA:BB:CC:DD:EE:FF"],
	["usefulLifeYears", "５０", 50],
	["purchaseDate", "2024-02-29", "2024-02-29"],
	["purchasePrice", "0", 0],
	["purchasePrice", "", null],
])("%s reads %j as %j", (key, text, value) => {
	expect(parseField(key, text, DOLLARS)).toEqual({ value });
});

test.each([
	["name", " ", /Enter a name/],
	["name", "x".repeat(101), /at most 100/],
	["ip", "10.0.0.256", /IP address/],
	["ip", "1::2::3", /IP address/],
	["ip", "1:2:3:4:5:6:7", /IP address/],
	["mac", "12:34", /12 hex digits/],
	["qrId", "A\nB", /one line/],
	["usefulLifeYears", "0", /1 to 50/],
	["usefulLifeYears", "51", /1 to 50/],
	["usefulLifeYears", "2.5", /1 to 50/],
	["purchaseDate", "2025-02-30", /real date/],
	["type", "Toaster", /six types/],
])("%s refuses %j", (key, text, problem) => {
	expect(parseField(key, text, DOLLARS).problem).toMatch(problem);
});

test("a device comes back from its own draft unchanged", () => {
	for (const device of seededDevices(200)) {
		const {
			id,
			createdAt,
			updatedAt,
			statusSince,
			revision,
			noteRevision,
			own,
			...fields
		} = device;
		expect(parseDraft(draftOf(device, DOLLARS), DOLLARS)).toEqual({
			input: fields,
			problems: {},
		});
	}
});
