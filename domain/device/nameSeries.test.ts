import { nameSeries } from "@/domain/device/nameSeries";

const after = (name, model = null, taken = []) =>
	nameSeries(
		{ name, model },
		taken.map((other) => ({ name: other })),
	);

test.each([
	["LT-08", null, "LT-09"],
	["PC-099", null, "PC-100"],
	["PC9", null, "PC10"],
	["Printer 2", null, "Printer 3"],
	["Sales PC01", null, "Sales PC02"],
	["7", null, "8"],
	["LT-14", "ThinkPad T14", "LT-15"],
	["PC-3", "Surface Go 3", "PC-4"],
	["PC-100", "M1000", "PC-101"],
	["ThinkPad T14 01", "ThinkPad T14", "ThinkPad T14 02"],
	["Sales PC12", "OptiPlex 7010", "Sales PC13"],
])("%s (%s) is followed by %s", (name, model, next) => {
	expect(after(name, model)()).toBe(next);
});

test.each([
	["ThinkPad T14", null],
	["ThinkPad T14", "ThinkPad T14"],
	["Sales-T14", "ThinkPad T14 Gen 2"],
	["Latitude 5420", null],
	["Dell 5420", "Latitude 5420"],
	["Surface Go 3", "Surface Go 3"],
	["AP-22", "Aruba AP22"],
	["NB-01 (2F)", null],
	["Front desk", null],
	["SN1234567890123456", null],
])("%s (%s) has no counter", (name, model) => {
	expect(after(name, model)()).toBe(name);
});

test("names in use are skipped, in any case, and none is given twice", () => {
	const next = after("LT-08", null, ["lt-09", "LT-11"]);
	expect([next(), next(), next()]).toEqual(["LT-10", "LT-12", "LT-13"]);
});
