import { interpretScan } from "@/domain/scan";
import { deleteDevice, editDevice, setStatus } from "@/services/ledger/devices";
import { otherHolder, suggestValues } from "@/services/ledger/knownValues";
import { updateSettings } from "@/services/ledger/settings";
import { add, memoryLedger } from "@/tests/support/ledgers";

test("the counter follows a typed ID, and never goes down", () => {
	const ledger = memoryLedger();
	add(ledger, "A");
	add(ledger, "B", { qrId: "EQ-000002" });
	const third = add(ledger, "C");
	expect(third.qrId).toBe("EQ-000003");
	deleteDevice(ledger, third.id);
	updateSettings(ledger, { qrPrefix: "PC" });
	expect(add(ledger, "D").qrId).toBe("PC000004");
});

test("an ID far ahead leaves the counter alone, and is skipped when its turn comes", () => {
	const ledger = memoryLedger();
	add(ledger, "Stray", { qrId: "eq-020000" });
	expect(add(ledger, "A").qrId).toBe("EQ-000001");
	updateSettings(ledger, { lastQrSeq: 19_999 });
	expect(add(ledger, "B").qrId).toBe("EQ-020001");
});

test("a duplicate ID is refused whatever its case, and nothing is written", () => {
	const ledger = memoryLedger();
	add(ledger, "A");
	const other = add(ledger, "B");
	expect(() => add(ledger, "C", { qrId: "eq-000001" })).toThrow(
		"A already has this QR ID.",
	);
	expect(() => editDevice(ledger, other.id, { qrId: "EQ-000001" })).toThrow(
		"A already has",
	);
	expect(ledger.store.list("devices").map(({ qrId }) => qrId)).toEqual([
		"EQ-000001",
		"EQ-000002",
	]);
});

test.each([
	[{ data: " eq-000042\n" }, "device"],
	[{ data: "shortened", raw: "EQ-000042" }, "device"],
	[{ data: "EQ-000042", raw: "EQ-\ufffd" }, "device"],
	[{ data: "https://it.example/hardware/42" }, "unknown"],
	[{ data: "null" }, "unusable"],
	[{ data: "  " }, "unusable"],
	[{ data: "EQ\u0001" }, "unusable"],
	[{ data: "x".repeat(257) }, "unusable"],
	[{}, "unusable"],
])("the scan %j is %s", (decoded, kind) => {
	const ledger = memoryLedger();
	add(ledger, "A", { qrId: "EQ-000042" });
	expect(interpretScan(decoded, ledger.index.byQrId).kind).toBe(kind);
});

test("a status tap stamps the device, and Undo restores it exactly", () => {
	const ledger = memoryLedger();
	const device = add(ledger, "A");
	expect(setStatus(ledger, device.id, "InOperation")).toBeUndefined();
	const undo = setStatus(ledger, device.id, "Discarded");
	const { updatedAt, discardedAt } = ledger.store.get("devices", device.id);
	expect([updatedAt > device.updatedAt, discardedAt]).toEqual([
		true,
		updatedAt,
	]);
	undo();
	expect(ledger.store.get("devices", device.id)).toEqual(device);
});

test("Undo after another edit takes back the status alone", () => {
	const ledger = memoryLedger();
	const { id } = add(ledger, "A");
	const undo = setStatus(ledger, id, "Discarded");
	editDevice(ledger, id, { user: "Payroll" });
	undo();
	expect(ledger.store.get("devices", id)).toMatchObject({
		status: "InOperation",
		user: "Payroll",
		discardedAt: null,
	});
});

test("suggestions put the most used value first, and a repeated serial finds its holder", () => {
	const ledger = memoryLedger();
	const first = add(ledger, "A", { location: "Büro 2", serial: "abc" });
	for (const location of ["Büro 1", "Büro 1", "Lab"])
		add(ledger, "B", { location });
	expect(suggestValues(ledger, "location", "buro", 5)).toEqual([
		"Büro 1",
		"Büro 2",
	]);
	expect(otherHolder(ledger, "serial", "ABC")).toBe(first);
	expect(otherHolder(ledger, "serial", "ABC", first.id)).toBeUndefined();
});
