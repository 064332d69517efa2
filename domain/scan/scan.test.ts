import { choicesAmong, lookUpCode, type Scan } from "@/domain/scan/scan";
import { deleteDevice, editDevice } from "@/services/ledger/devices";
import { add, memoryLedger } from "@/tests/support/ledgers";

function stocked() {
	const ledger = memoryLedger([]);
	add(ledger, "Laptop", { serial: "PF3K9Z2A", mac: "00:1E:C9:47:D4:9B" });
	add(ledger, "Short", { serial: "404785" });
	add(ledger, "Left", { serial: "TWIN-1" });
	add(ledger, "Right", { serial: "twin-1" });
	add(ledger, "Serial like an ID", { serial: "EQ-000001" });
	add(ledger, "Serial like a MAC", { serial: "AABBCCDDEEFF" });
	add(ledger, "Switch", { mac: "AA:BB:CC:DD:EE:FF" });
	add(ledger, "Zeros", { serial: "012345" });
	return ledger;
}

const said = (ledger, data: string) =>
	lookUpCode({ data }, ledger.index)
		.map((scan: any) =>
			scan.kind === "device"
				? `${scan.device.name} by ${scan.matchedBy ?? "ID"}`
				: scan.suggestion
					? `perhaps ${scan.suggestion.name}`
					: scan.kind,
		)
		.join(", ");

test.each([
	["EQ-000001", "Laptop by ID"],
	[" pf3k9z2a\n", "Laptop by serial"],
	["001EC947D49B", "Laptop by mac"],
	["00-1e-c9-47-d4-9b", "Laptop by mac"],
	["AABBCCDDEEFF", "Serial like a MAC by serial"],
	["TWIN-1", "Left by serial, Right by serial"],
	["1S20W0004PUSPF3K9Z2A", "perhaps Laptop"],
	["S404785", "unknown"],
	["S/N 404785", "unknown"],
	["https://maker.example/PF3K9Z2A", "unknown"],
	["12345", "unknown"],
	["WIFI:S:Office;P:PF3K9Z2A", "unusable"],
])("%j is looked up as: %s", (data, meaning) => {
	expect(said(stocked(), data)).toBe(meaning);
});

test("the look-up follows edits and deletes", () => {
	const ledger = stocked();
	const [left, right] = ledger.index.bySerial("TWIN-1");
	expect(said(ledger, "001122334455")).toBe("unknown");
	editDevice(ledger, left.id, { serial: "NEW", mac: "00:11:22:33:44:55" });
	deleteDevice(ledger, right.id);
	expect(
		["TWIN-1", "new", "001122334455"].map((code) => said(ledger, code)),
	).toEqual(["unknown", "Left by serial", "Left by mac"]);
});

test.each([
	["qr", false],
	[256, false],
	["code128", true],
	["org.iso.Code39", true],
	[16, true],
])("an unknown code of type %j is a barcode: %j", (type, isBarcode) => {
	expect(lookUpCode({ data: "X", type }, stocked().index)).toMatchObject([
		{ isBarcode },
	]);
});

const known = (id: string, matchedBy?) =>
	({ kind: "device", device: { id }, matchedBy }) as Scan;
const unknown = (code: string): Scan => ({ kind: "unknown", code });

test.each<[Scan[], Scan[]]>([
	[[], [{ kind: "unusable" }]],
	[[{ kind: "unusable" }, unknown("a"), unknown("A")], [unknown("a")]],
	[[unknown("maker"), known("1", "serial"), known("1")], [known("1")]],
	[
		[known("1"), known("2")],
		[known("1"), known("2")],
	],
])("view %# stands for its best codes, each once", (scans, choices) => {
	expect(choicesAmong(scans)).toEqual(choices);
});
