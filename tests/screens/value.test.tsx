import { act, screen } from "@testing-library/react-native";
import { changeSelection } from "@/actions/changeSelection";
import { ledger } from "@/config/ledger";
import { localDay } from "@/domain/days";
import { editing } from "@/services/ledger/batch";
import { closeYear } from "@/services/ledger/yearBooks";
import { december } from "@/tests/support/closedYears";
import { add } from "@/tests/support/ledgers";
import { openApp, tap, type } from "@/tests/support/phoneApp";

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

const THIS_YEAR = new Date().getFullYear();
const PC = {
	purchasePrice: 120_000,
	usefulLifeYears: 4,
	purchaseDate: `${THIS_YEAR - 2}-01-10`,
};
const GONE = {
	...PC,
	status: "Discarded",
	discardedOn: `${THIS_YEAR - 1}-07-15`,
} as const;
const REMARK = new RegExp(
	`${THIS_YEAR - 1} is closed: any difference goes into ${THIS_YEAR}$`,
);

const openWithClosedYear = () =>
	openApp((target) => {
		add(target, "Laptop", PC);
		add(target, "Old PC", GONE);
		closeYear(target, december(THIS_YEAR - 1));
	});

test("a sale price is typed on Detail, and its gain shows there and in the year", async () => {
	await openApp((target) => add(target, "Old PC", GONE));
	await tap(/^Old PC/);
	await tap("Sale price, Add sale price");
	await type("Sale price", "800");
	await tap("Save");
	expect(screen.getByText("Gain on the sale")).toBeOnTheScreen();
	await tap("Edit");
	expect(screen.getByText("Monthly depreciation")).toBeOnTheScreen();
	expect(screen.queryByText("Book value today")).toBeNull();
	await tap("Back");
	await tap("Back");
	await tap("Book value");
	await tap("Year", "radio");
	await tap("Proceeds, 1 sold · gain $50, $800");
	expect(
		screen.getByText(`${THIS_YEAR - 1} · 1 device · $750`),
	).toBeOnTheScreen();
	expect(
		await screen.findByText(/Sold for \$800 · gain \$50$/),
	).toBeOnTheScreen();
});

test("a delete that moves a closed year says so, and the year still lists the device", async () => {
	await openWithClosedYear();
	await tap(/^Laptop/);
	await tap(/^Delete/);
	screen.getByText(/Closed years keep it/);
	await tap("Delete");
	expect(screen.getByText(REMARK)).toBeOnTheScreen();
	await tap("Book value");
	await tap("Year", "radio");
	await tap(/^Today's records differ by −\u2060\$600/);
	expect(
		await screen.findByText("Book value: closed $600, now $0"),
	).toBeOnTheScreen();
	expect(screen.getByText("Deleted")).toBeOnTheScreen();
	await tap("Back");
	await tap("Previous year");
	expect(screen.getByText(/before the first closed year/)).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Close and export" })).toBeNull();
});

test("a batch that moves a closed year says so", async () => {
	await openWithClosedYear();
	const ids = ledger.store.list("devices").map(({ id }) => id);
	await act(async () =>
		changeSelection(
			ids,
			editing(ledger, { usefulLifeYears: 5 }),
			(changed) => changed,
		),
	);
	expect(screen.getByText(REMARK)).toBeOnTheScreen();
});

test("Settings says why the decimals and the year's last month are locked", async () => {
	await openWithClosedYear();
	await tap("More");
	await tap("Settings");
	for (const setting of [/^Decimals/, /^Year ends with/]) {
		await tap(setting);
		expect(
			screen.getByText(/cannot change while a year is closed/),
		).toBeOnTheScreen();
		await tap("OK");
	}
});

test("Today says that a new device is charged, and the budget counts those that it cannot date", async () => {
	await openApp((target) => {
		add(target, "New", { ...PC, purchaseDate: localDay(new Date()) });
		add(target, "Bare");
	});
	await tap("Book value");
	expect(
		screen.getByText(/through \w+ \d+, and \w+ \d+ for 1 new device$/),
	).toBeOnTheScreen();
	await tap(/^1 device with no date or life/);
	expect(await screen.findByText("Bare")).toBeOnTheScreen();
});
