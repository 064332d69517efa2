import { act, fireEvent, screen } from "@testing-library/react-native";
import { ledger } from "@/config/ledger";
import { startRound } from "@/services/ledger/rounds";
import { preferences } from "@/services/platform/storage";
import { add } from "@/tests/support/ledgers";
import { openApp, scan, tap, type } from "@/tests/support/phoneApp";

const show = (...codes: string[]) =>
	scan(...codes.map((data) => ({ type: "code128", data })));
const stored = () =>
	ledger.store
		.list("devices")
		.map(({ qrId, name, serial }) => `${qrId} ${name} ${serial}`)
		.sort();
const KNOWN = "EQ-000001 LT-02 PF000001";

async function openForm() {
	await openApp((target) => add(target, "LT-02", { serial: "PF000001" }));
	await tap("Add");
	await type("Name", "LT-01");
}

async function openList() {
	await openForm();
	await tap("Add several");
}

beforeEach(() => preferences.clearAll());

test("a field's scan button reads barcodes, leaves the switch alone, and removes a prefix only when asked", async () => {
	await openForm();
	await tap("More fields");
	await tap("Scan the serial number");
	await show("1P20W0004PUS", "SPF3K9Z2A", "EQ-000001");
	expect(
		screen.getByTestId("camera").props.barcodeScannerSettings.barcodeTypes,
	).toContain("code128");
	expect(screen.queryByRole("button", { name: /^EQ-000001/ })).toBeNull();
	await tap("PF3K9Z2A, Without the prefix S");
	expect(screen.getByLabelText("Serial number")).toHaveDisplayValue("PF3K9Z2A");
	expect(screen.queryByTestId("camera")).toBeNull();
	expect(preferences.getString("camera.barcodes")).toBeUndefined();
});

test("the MAC's button passes over other codes, and fills in a lone MAC with no tap", async () => {
	await openForm();
	await tap("Scan the MAC address");
	await show("CNK8181G2C");
	expect(screen.getByText(/That code is no MAC address/)).toBeOnTheScreen();
	await show("001EC947D49B");
	expect(
		await screen.findByDisplayValue("00:1E:C9:47:D4:9B"),
	).toBeOnTheScreen();
});

test("one choice serves every box, repeats are said, and Undo gives the list back", async () => {
	await openList();
	await show("1P20W0004PUS", "SPF3K9Z2A", "001EC947D49B");
	await tap(/^PF3K9Z2A,/);
	await show("001EC947D4A0", "SPF4M1X7B", "SPF5N2Y8C");
	await show("SPF000001");
	expect(screen.getByText(/already in the ledger, as LT-02/)).toBeOnTheScreen();
	await show("PF4M1X7B");
	expect(screen.getByText(/already in this list, as LT-03/)).toBeOnTheScreen();
	await tap("Save all 3");
	expect(stored()).toEqual([
		KNOWN,
		"EQ-000002 LT-01 PF3K9Z2A",
		"EQ-000003 LT-03 PF4M1X7B",
		"EQ-000004 LT-04 PF5N2Y8C",
	]);
	await tap("Undo");
	expect(stored()).toEqual([KNOWN]);
	await show("001EC947D4A1", "SPF6P3Z9D");
	await tap("Save all 4");
	expect(stored()).toHaveLength(5);
});

test("the last box's refusal goes when the next box raises a question", async () => {
	await openList();
	await show("PF000001");
	screen.getByText(/^Not added/);
	await show("1P20W0004PUS", "SPF3K9Z2A");
	await screen.findByText("No serial here");
	expect(screen.queryByText(/^Not added/)).toBeNull();
});

test("each kind of code unlike the first is asked about once, and the list can be corrected", async () => {
	await openList();
	await show("FGGQ6D1");
	await screen.findByText("Added FGGQ6D1");
	await show("33641872405");
	await tap("No serial here");
	await show("CNK8181G2C", "33641872999", "CNK8181G2D");
	await tap(/^CNK8181G2C,/);
	expect(screen.queryByText("No serial here")).toBeNull();
	await tap("Remove LT-03");
	await tap(/^LT-03/);
	await type("Name", "Spare");
	await tap("Save");
	await tap("Save all 2");
	expect(stored()).toEqual([
		KNOWN,
		"EQ-000002 LT-01 FGGQ6D1",
		"EQ-000003 Spare CNK8181G2D",
	]);
});

test("a product number that was removed stays out, and is listed", async () => {
	await openList();
	await show("20W0004PUS");
	await tap("Remove LT-01");
	for (const serial of ["5CG1234XYZ", "5CG1234XZA"]) {
		for (const code of [serial, "20W0004PUS"]) await show(code);
		await screen.findByText(`Added ${serial}`);
	}
	expect(screen.getByText("Save all 2")).toBeOnTheScreen();
	await tap("1 code left out, 20W0004PUS");
	await tap("20W0004PUS, As scanned");
	expect(screen.getByText("Save all 3")).toBeOnTheScreen();
});

test("a product number that got in is taken out aloud", async () => {
	await openList();
	await show("20W0004PUS");
	await screen.findByText("Added 20W0004PUS");
	await show("20W0004PUS", "5CG1234XYZ");
	await tap(/^5CG1234XYZ,/);
	await show("20W0004PUS", "5CG1234XZA");
	expect(screen.getByText(/^Took out 20W0004PUS/)).toBeOnTheScreen();
	await tap("Save all 2");
	expect(stored().slice(1)).toEqual([
		"EQ-000002 LT-01 5CG1234XYZ",
		"EQ-000003 LT-03 5CG1234XZA",
	]);
});

async function registerSticker() {
	await openApp();
	await tap("Scan");
	await scan("STICKER-9");
	await tap("Register new device with this ID");
	await type("Name", "LT-01");
}

test("a pre-printed sticker that is still in view is not its device's serial", async () => {
	await registerSticker();
	await tap("Add several");
	await scan("STICKER-9");
	await show("5CG1234XYZ");
	await screen.findByText("Added 5CG1234XYZ");
	await tap("Save");
	expect(stored()).toEqual(["STICKER-9 LT-01 5CG1234XYZ"]);
});

test("nor does the serial's own scan button take that sticker", async () => {
	await registerSticker();
	await tap("Scan the serial number");
	await scan("STICKER-9");
	await show("5CG1234XYZ");
	expect(await screen.findByDisplayValue("5CG1234XYZ")).toBeOnTheScreen();
});

async function scanPrefixed() {
	preferences.set("camera.barcodes", "true");
	await tap("Scan");
	await show("SPF3K9Z2A");
}

test("Register with this serial offers to remove a maker's prefix", async () => {
	await openApp();
	await scanPrefixed();
	await tap("Register with this serial");
	await tap("PF3K9Z2A, Without the prefix S");
	await type("Name", "Found");
	await tap("Save");
	expect(stored()).toEqual(["EQ-000001 Found PF3K9Z2A"]);
});

test.each([
	["Register with this serial", /^PF3K9Z2A,/, "Save"],
	["Use for an existing device", /^Old/, /^As the serial PF3K9Z2A,/],
])(
	"in a round, %s without the prefix checks the device, and leaves no unknown code",
	async (way, next, last) => {
		await openApp((target) => {
			add(target, "Old");
			startRound(target, "Spring");
		});
		await tap("Inventory", "tab");
		await scanPrefixed();
		await tap(way);
		await tap(next);
		if (last === "Save") await type("Name", "Found");
		await tap(last);
		const [device] = ledger.index.bySerial("PF3K9Z2A");
		expect(ledger.store.list("checks")).toMatchObject([
			{ deviceId: device.id, reason: "Matched by serial" },
		]);
		expect(ledger.store.count("roundNotes")).toBe(0);
		expect(screen.queryByText("Unknown code")).toBeNull();
	},
);

test("from a device, the way in is the form, which leads with the old purchase and has no notes", async () => {
	await openApp((target) =>
		add(target, "LT-01", {
			model: "T14",
			purchaseDate: "2023-03-10",
			purchasePrice: 120_000,
			notes: "Cracked bezel",
		}),
	);
	await tap(/^LT-01/);
	await screen.findByText("Add another like this");
	expect(screen.queryByText("Add several")).toBeNull();
	await tap("Add another like this");
	expect(
		screen.getAllByDisplayValue(/./).map(({ props }) => props["aria-label"]),
	).toEqual(["Name", "Purchase price", "Model"]);
	await type("Purchase price", "990");
	await tap("Add several");
	for (const fact of ["10 Mar 2023", /990/, "T14"])
		expect(screen.getByText(fact)).toBeOnTheScreen();
	await show("5CG1234XYZ");
	await screen.findByText("Added 5CG1234XYZ");
	await tap("Save");
	expect(ledger.index.bySerial("5CG1234XYZ")).toMatchObject([
		{ name: "LT-02", purchasePrice: 99_000, notes: null },
	]);
});

test("a number needs no camera, leaving asks first, and a failed save keeps the list", async () => {
	await openList();
	await tap("Give a number");
	await type("Number of devices", "3");
	await act(async () =>
		fireEvent(screen.getByLabelText("Number of devices"), "submitEditing"),
	);
	await tap("Back");
	await tap("Keep adding");
	const newId = jest
		.spyOn(ledger, "newId")
		.mockReturnValueOnce("first")
		.mockImplementationOnce(() => {
			throw new Error("No room");
		});
	await tap("Save all 3");
	newId.mockRestore();
	expect(stored()).toEqual([KNOWN]);
	await tap("Save all 3");
	expect(screen.getByText(/LT-01 \(EQ-000002\) to LT-04/)).toBeOnTheScreen();
	await tap("Done");
	expect(screen.getByRole("heading", { name: "Equipment" })).toBeOnTheScreen();
});
