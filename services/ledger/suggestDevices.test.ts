import { suggestDevices } from "@/services/ledger/suggestDevices";
import { add, memoryLedger } from "@/tests/support/ledgers";
import { seededDevices } from "@/tests/support/seededDevices";

const ledger = memoryLedger(seededDevices(400));
add(ledger, "Sales", { serial: "10" });

test.each([
	["42", "EQ-000042"],
	["０４２", "EQ-000042"],
	[" eq-000300 ", "EQ-000300"],
	["SALES", "EQ-000401"],
])("%s suggests %s first", (typed, qrId) => {
	expect(suggestDevices(ledger, typed).devices[0].qrId).toBe(qrId);
});

test("a whole serial comes before partial matches, and the rest are counted", () => {
	const { devices, more } = suggestDevices(ledger, "10");
	expect(devices.slice(0, 2).map(({ qrId }) => qrId)).toEqual([
		"EQ-000010",
		"EQ-000401",
	]);
	expect(devices.length + more).toBe(ledger.list.search("10").length);
});

test.each(["EQ-42", "EQ000042", "eq 42", "ＥＱ－４２", "eq-000042"])(
	"%s lists EQ-000042 first, as the exact match",
	(typed) => {
		const { devices, exact } = suggestDevices(ledger, typed);
		expect([devices[0].qrId, exact.qrId]).toEqual(["EQ-000042", "EQ-000042"]);
	},
);

test.each(["10", "EQ-0000", "XY-42"])("%s has no exact match", (typed) => {
	expect(suggestDevices(ledger, typed).exact).toBeUndefined();
});
