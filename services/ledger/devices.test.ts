import { interpretScan } from "@/domain/scan/scan";
import { deleteDevice, editDevice } from "@/services/ledger/devices";
import { otherHolder, suggestValues } from "@/services/ledger/knownValues";
import { updateSettings } from "@/services/ledger/settings";
import { add, memoryLedger, setStatus } from "@/tests/support/ledgers";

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
	[{ data: "ＥＱ－000042\u200b" }, "device"],
	[{ data: "Office letmein", raw: "WIFI:S:Office;P:letmein;;" }, "unusable"],
	[{ data: "otpauth://totp/a?secret=B" }, "unusable"],
	[{ data: "EQ\ud800" }, "unusable"],
	[{}, "unusable"],
])("the scan %j is %s", (decoded, kind) => {
	const ledger = memoryLedger();
	add(ledger, "A", { qrId: "EQ-000042" });
	expect(interpretScan(decoded, ledger.index.byQrId).kind).toBe(kind);
});

test("a tap on Discarded stores the later of today and the purchase, as does an import", () => {
	const ledger = memoryLedger();
	const discardDate = (fields, way?) =>
		editDevice(
			ledger,
			add(ledger, "A", fields).id,
			{ status: "Discarded" },
			way,
		).discardedOn;
	expect(discardDate({})).toBe("2027-01-06");
	expect(discardDate({ purchaseDate: "2027-03-01" })).toBe("2027-03-01");
	expect(discardDate({}, "import")).toBe("2027-01-06");
	const { id } = add(ledger, "B", {
		status: "Discarded",
		discardedOn: "2023-06-30",
	});
	expect(setStatus(ledger, id, "InOperation").discardedOn).toBeNull();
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
