import { changeDevices } from "@/services/ledger/batch";
import {
	datingDiscard,
	givingDefaultLife,
} from "@/services/ledger/valueBatches";
import {
	add,
	contentsOf,
	memoryLedger,
	undoable,
} from "@/tests/support/ledgers";

const BOUGHT = { purchasePrice: 100, purchaseDate: "2022-01-10" };
const column = (ledger, key) =>
	ledger.store.list("devices").map((it) => it[key]);
const changeAll = (ledger, change) =>
	changeDevices(ledger, column(ledger, "id"), change);

test("only a device that lacks nothing else gets its kind's life, and Undo takes it back", () => {
	const ledger = memoryLedger();
	add(ledger, "PC", BOUGHT);
	add(ledger, "Switch", { ...BOUGHT, type: "Network" });
	add(ledger, "Has one", { ...BOUGHT, usefulLifeYears: 2 });
	add(ledger, "No price", { ...BOUGHT, purchasePrice: null });
	const before = contentsOf(ledger);
	const undo = undoable(ledger, () =>
		changeAll(ledger, givingDefaultLife(ledger)),
	);
	expect(column(ledger, "usefulLifeYears")).toEqual([4, 10, 2, null]);
	undo();
	expect(contentsOf(ledger)).toEqual(before);
});

test("a discard date goes to the Discarded ones, or to none if one was bought after it", () => {
	const ledger = memoryLedger();
	add(ledger, "Old", { ...BOUGHT, status: "Discarded" });
	add(ledger, "In use", { purchaseDate: "2026-01-01" });
	add(ledger, "Newer", { purchaseDate: "2023-06-30", status: "Discarded" });
	const before = contentsOf(ledger);
	expect(() => changeAll(ledger, datingDiscard(ledger, "2023-06-29"))).toThrow(
		"because of Newer. Choose a day on or after the purchase, 30 Jun 2023",
	);
	expect(contentsOf(ledger)).toEqual(before);
	expect(changeAll(ledger, datingDiscard(ledger, "2023-06-30"))).toMatchObject({
		changed: 2,
		unchanged: 1,
	});
	expect(column(ledger, "discardedOn")).toEqual([
		"2023-06-30",
		null,
		"2023-06-30",
	]);
});
