import { BLANK_INPUT } from "@/domain/device/device";
import { reviewDraft } from "@/services/ledger/deviceDraft";
import { add, memoryLedger } from "@/tests/support/ledgers";

function discarded(discardedOn: string) {
	const ledger = memoryLedger();
	const device = add(ledger, "Old PC", {
		status: "Discarded",
		purchaseDate: "2024-04-01",
		discardedOn,
	});
	return (typed) => reviewDraft(ledger, typed, device, device).problems;
}

test("a typed date that puts the discard before the purchase is refused, beside that date", () => {
	const problemsOf = discarded("2025-01-31");
	expect(problemsOf({ discardedOn: "2024-03-31" })).toEqual({
		discardedOn: "Choose a day on or after the purchase, 1 Apr 2024.",
	});
	expect(problemsOf({ purchaseDate: "2025-02-01" })).toEqual({
		purchaseDate: "Choose a day on or before the discard, 31 Jan 2025.",
	});
	expect(problemsOf({ discardedOn: "2024-04-01" })).toEqual({});
	expect(
		problemsOf({ purchaseDate: "2025-02-01", status: "InOperation" }),
	).toEqual({});
});

test("stored dates that are out of order block no other edit", () => {
	expect(discarded("2020-01-01")({ user: "Kim" })).toEqual({});
});

test.each([
	["EQ-000501", "EQ-000502"],
	["eq-000002", "EQ-000003"],
	["EQ-999999", undefined],
	["STICKER-501", undefined],
])("with the counter at 1, the ID %s makes the next one %s", (qrId, next) => {
	const ledger = memoryLedger();
	add(ledger, "First");
	const { notes } = reviewDraft(ledger, { qrId }, BLANK_INPUT);
	expect(notes.qrId?.match(/raises the counter.*(EQ-\d+)/)[1]).toBe(next);
});

test.each(["EQ-\u200b000001", "ＥＱ－０００００１"])(
	"%j is the twin of a stored ID",
	(qrId) => {
		const ledger = memoryLedger();
		add(ledger, "First");
		expect(
			reviewDraft(ledger, { qrId, name: "\u200b" }, BLANK_INPUT).problems,
		).toEqual({ qrId: "First already has this QR ID.", name: "Enter a name." });
	},
);
