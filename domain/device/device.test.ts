import { anotherLike } from "@/domain/device/anotherLike";
import { BLANK_INPUT } from "@/domain/device/device";
import { seededDevices } from "@/tests/support/seededDevices";

test("another like this shares the purchase, and nothing that is true of one unit alone", () => {
	const [seeded, other] = seededDevices(2);
	const shared = {
		type: "Display",
		manufacturer: "Dell",
		model: "P2422H",
		os: null,
		location: "Office",
		purchaseDate: "2026-04-01",
		purchasePrice: 19_900,
		usefulLifeYears: 5,
	};
	const device = {
		...seeded,
		...shared,
		name: "LT-08",
		serial: "CN0123",
		notes: "Cracked bezel",
		dueBack: "2027-02-01",
		salePrice: 500,
	};
	expect(anotherLike(device, [device, { ...other, name: "LT-09" }])).toEqual({
		...BLANK_INPUT,
		...shared,
		name: "LT-10",
	});
});
