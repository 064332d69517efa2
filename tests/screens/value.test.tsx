import { screen } from "@testing-library/react-native";
import { ledger } from "@/config/ledger";
import { add } from "@/tests/support/ledgers";
import { openApp, tap } from "@/tests/support/phoneApp";

test("a year steps back, opens its additions, and gives a left-out device its life", async () => {
	const lastYear = new Date().getFullYear() - 1;
	await openApp((target) => {
		const bought = {
			purchasePrice: 120_000,
			purchaseDate: `${lastYear - 1}-07-01`,
		};
		add(target, "Laptop", { ...bought, usefulLifeYears: 4 });
		add(target, "Switch", { ...bought, type: "Network" });
	});
	await tap("Book value");
	await tap("Year", "radio");
	expect(
		screen.getByText(`Book value on 31 Dec ${lastYear}`),
	).toBeOnTheScreen();
	await tap("Previous year");
	await tap(/^1 device left out/);
	await tap("Give 1 device the default life");
	expect(ledger.index.byQrId("EQ-000002").usefulLifeYears).toBe(10);
	await tap("Back");
	await tap("Additions, 2 devices, $2,400");
	expect(
		await screen.findAllByText(`Bought 1 Jul ${lastYear - 1} · $1,200`),
	).toHaveLength(2);
});
