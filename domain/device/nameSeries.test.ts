import { nameSeries } from "@/domain/device/nameSeries";

const after = (name, model = null, taken = []) =>
	nameSeries(
		{ name, model },
		taken.map((other) => ({ name: other })),
	);

test.each([
	["LT-08", null, "LT-09"],
	["PC-099", null, "PC-100"],
	["Sales PC01", null, "Sales PC02"],
	["LT-14", "ThinkPad T14", "LT-15"],
	["PC-3", "Surface Go 3", "PC-4"],
	["PC-100", "M1000", "PC-101"],
	["ThinkPad T14 01", "ThinkPad T14", "ThinkPad T14 02"],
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
	["HP EliteBook 840 G8", null],
	["HP EliteBook 840 G8", "3C8B4EA"],
	["MacBook Pro 14", null],
	["MacBook Pro 14", "A2442"],
	["Printer 2", null],
	["Front desk", null],
	["SN1234567890123456", null],
])("%s (%s) has no counter", (name, model) => {
	expect(after(name, model)()).toBe(name);
});

test.each([
	["Printer 2", ["printer 1", "Printer 2"], "Printer 3"],
	["Printer 7", ["Printer 1"], "Printer 8"],
	["PC10", ["PC09"], "PC11"],
	["Sales PC12", ["Sales PC13"], "Sales PC14"],
	["MacBook Pro 14", ["MacBook Pro 14", "MacBook Pro 16"], "MacBook Pro 14"],
	["EliteBook 840 G8", ["EliteBook 840 G7"], "EliteBook 840 G8"],
	["iPhone 14", ["iPhone 13", "iPhone 14", "iPhone 14"], "iPhone 14"],
])("%s, in a ledger with %j, is followed by %s", (name, ledger, next) => {
	expect(after(name, null, ledger)()).toBe(next);
});

test("names in use are skipped, in any case, and none is given twice", () => {
	const next = after("LT-08", null, ["lt-09", "LT-11"]);
	expect([next(), next(), next()]).toEqual(["LT-10", "LT-12", "LT-13"]);
});
