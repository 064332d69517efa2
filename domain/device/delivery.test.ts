import {
	arrivalsOf,
	editUnit,
	MAX_UNITS,
	parseCount,
	startDelivery,
	withCount,
	withoutSerial,
	withSerial,
} from "@/domain/device/delivery";
import { BLANK_INPUT } from "@/domain/device/device";

const start = (fields = {}) =>
	startDelivery({ ...BLANK_INPUT, name: "LT-08", ...fields });
const scanned = (delivery, ...serials: string[]) =>
	serials.reduce(withSerial, delivery);
const listed = (delivery, stored: string[] = []) =>
	arrivalsOf(delivery, stored.map((name) => ({ name })) as any).map(
		({ input }) => `${input.name} ${input.serial}`,
	);

test("names count up, past those that are taken", () => {
	expect(listed(scanned(start(), "A", "B", "C"), ["lt-09"])).toEqual([
		"LT-08 A",
		"LT-10 B",
		"LT-11 C",
	]);
});

test("what identifies the form's device stays with it, and the rest is shared", () => {
	const typed = {
		qrId: "TAG-1",
		ip: "10.0.0.5",
		user: "Kim",
		purchasePrice: 9,
	};
	const [first, second] = arrivalsOf(scanned(start(typed), "A", "B"), []);
	expect(first.input).toMatchObject({ ...typed, serial: "A" });
	expect(second.input).toEqual({
		...BLANK_INPUT,
		name: "LT-09",
		serial: "B",
		user: "Kim",
		purchasePrice: 9,
	});
});

test("scans fill a number's blanks, and a smaller number drops blanks alone", () => {
	const delivery = scanned(withCount(start(), 4), "A", "B");
	expect(listed(withCount(delivery, 3))).toEqual([
		"LT-08 A",
		"LT-09 B",
		"LT-10 null",
	]);
	expect(parseCount(" ２ ", delivery)).toEqual({ value: 2 });
	for (const typed of ["1", "1001", "2.5", ""])
		expect(parseCount(typed, delivery).problem).toBe(
			"Enter a number from 2 to 1,000.",
		);
});

test("the first name starts the series, and another changes itself alone", () => {
	const delivery = scanned(start(), "A", "B", "C");
	expect(listed(editUnit(delivery, 0, { name: "NB-1", serial: "A" }))).toEqual([
		"NB-1 A",
		"NB-2 B",
		"NB-3 C",
	]);
	expect(listed(editUnit(delivery, 1, { name: "Kim's", serial: "X" }))).toEqual(
		["LT-08 A", "Kim's X", "LT-10 C"],
	);
});

test("a full list takes no further serial", () => {
	const serials = Array.from({ length: MAX_UNITS }, (_, index) => `S${index}`);
	expect(withSerial(scanned(start(), ...serials), "More")).toBeUndefined();
});

test("a code that proves to be no serial leaves its place to the next", () => {
	const delivery = scanned(start({ qrId: "TAG-1" }), "PRODUCT", "A", "B");
	expect(withoutSerial(delivery, "PRODUCT").units).toMatchObject([
		{ qrId: "TAG-1", serial: "A" },
		{ qrId: null, serial: "B" },
	]);
	const counted = scanned(withCount(start(), 3), "PRODUCT", "A");
	expect(listed(withoutSerial(counted, "PRODUCT"))).toEqual([
		"LT-08 A",
		"LT-09 null",
		"LT-10 null",
	]);
});
