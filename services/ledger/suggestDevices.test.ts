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
