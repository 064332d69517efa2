import { execFileSync } from "node:child_process";
import { editDevice } from "@/services/ledger/devices";
import { batchFieldsOf, planFieldBatch } from "@/services/ledger/fieldBatch";
import { historyOf } from "@/services/ledger/history";
import { add, memoryLedger, undoable } from "@/tests/support/ledgers";

const LENT = { user: "José Núñez", dueBack: "2027-01-20" };

test.each([
	["another user", { user: "Kim" }, null],
	["nobody", { user: null }, null],
	["discarding", { status: "Discarded" }, null],
	[
		"another user with a date",
		{ user: "Kim", dueBack: "2027-02-01" },
		"2027-02-01",
	],
	["another user with the same date", { ...LENT, user: "Kim" }, LENT.dueBack],
	["another spelling of the user", { user: "jose nunez" }, LENT.dueBack],
	["a repair", { status: "UnderMaintenance" }, LENT.dueBack],
	["a move", { location: "Hall" }, LENT.dueBack],
])("Due back after %s", (_, fields, dueBack) => {
	const ledger = memoryLedger();
	const { id } = add(ledger, "Laptop", LENT);
	expect(editDevice(ledger, id, fields).dueBack).toBe(dueBack);
});

test("the history records a cleared Due back, and Undo brings it back", () => {
	const ledger = memoryLedger();
	const device = add(ledger, "Laptop", LENT);
	const undo = undoable(ledger, () =>
		editDevice(ledger, device.id, { user: null }),
	);
	expect(historyOf(ledger, device.id)[0].changes).toEqual([
		["user", LENT.user, null],
		["dueBack", LENT.dueBack, null],
	]);
	undo();
	expect(ledger.store.get("devices", device.id)).toEqual(device);
});

test("a selection's Due back goes only to devices that can be lent", () => {
	const ledger = memoryLedger();
	const held = add(ledger, "Held", { user: "Kim" });
	const others = [
		add(ledger, "Spare"),
		add(ledger, "Old", { user: "Kim", status: "Discarded" }),
	];
	expect(batchFieldsOf(ledger, others)).not.toContain("dueBack");
	const all = [held, ...others];
	expect(batchFieldsOf(ledger, all)).toContain("dueBack");
	const { refused, change } = planFieldBatch(
		ledger,
		all,
		"dueBack",
		"2027-01-20",
	);
	expect(refused.map(({ problem }) => problem)).toEqual([
		"It has no user.",
		"It is Discarded.",
	]);
	expect(all.filter(change)).toEqual([held]);
});

// In Santiago, 5 September 2027 starts at one o'clock.
test.each([
	["Pacific/Kiritimati", "2027-01-20", "2027-01-20T10:00:00Z"],
	["Asia/Kathmandu", "2027-01-20", "2027-01-20T18:15:00Z"],
	["Pacific/Pago_Pago", "2027-01-20", "2027-01-21T11:00:00Z"],
	["America/Santiago", "2027-09-04", "2027-09-05T04:00:00Z"],
])("in %s a loan due %s is overdue from %s", (TZ, dueBack, midnight) => {
	const output = execFileSync(
		process.execPath,
		["--import", "tsx", "tests/support/overdueInZone.ts", dueBack, midnight],
		{ env: { ...process.env, TZ } },
	);
	expect(JSON.parse(String(output))).toEqual([0, 1]);
});
