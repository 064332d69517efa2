import fc from "fast-check";
import { BLANK_INPUT, type Device } from "@/domain/device/device";
import { KINDS } from "@/domain/device/kinds";
import { MAX_PRICE } from "@/domain/money/money";

export const days = fc
	.date({
		min: new Date("2015-01-01"),
		max: new Date("2035-12-31"),
		noInvalidDate: true,
	})
	.map((date) => date.toISOString().slice(0, 10));

export const purchases = fc.record({
	purchasePrice: fc.oneof(
		fc.nat(700),
		fc.nat(500_000),
		fc.integer({ min: 0, max: MAX_PRICE }),
	),
	usefulLifeYears: fc.oneof(
		fc.integer({ min: 1, max: 5 }),
		fc.integer({ min: 1, max: 50 }),
	),
	purchaseDate: days,
});

/** A PC of 120,000 minor units over four years, Discarded if it has a discard date. */
export const boughtOn = (name, purchaseDate, more: Partial<Device> = {}) =>
	({
		...BLANK_INPUT,
		id: name,
		qrId: name,
		name,
		purchaseDate,
		purchasePrice: 120_000,
		usefulLifeYears: 4,
		status: more.discardedOn ? "Discarded" : "InOperation",
		...more,
	}) as Device;

const GAPS = [
	{ purchasePrice: null },
	{ purchaseDate: null },
	{ usefulLifeYears: null },
	{ status: "Discarded", discardedOn: null },
];

/** Some are discarded, even on or before the day of purchase, and some lack a field. */
export const ownedDevices = fc
	.array(
		fc.tuple(
			purchases,
			fc.constantFrom(...KINDS),
			fc.oneof(fc.constant(null), days, fc.constant("when bought")),
			fc.nat(GAPS.length * 5),
		),
		{ maxLength: 40, size: "max" },
	)
	.map((drawn) =>
		drawn.map(([purchase, type, day, gap], index) =>
			boughtOn(`D-${index}`, null, {
				...purchase,
				type,
				discardedOn: day === "when bought" ? purchase.purchaseDate : day,
				...(GAPS[gap] as Partial<Device>),
			}),
		),
	);
