import fc from "fast-check";
import { MAX_PRICE } from "@/domain/money";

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
