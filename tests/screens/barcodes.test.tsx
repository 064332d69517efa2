import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import * as scanView from "@/components/scan/ScanView";
import { ledger } from "@/config/ledger";
import { pickImage } from "@/services/platform/pickImage";
import { readCodesIn } from "@/services/platform/readImage";
import { preferences } from "@/services/platform/storage";
import { cachedPicture } from "@/tests/support/fakePictures";
import { add } from "@/tests/support/ledgers";
import { openApp, scan, tap, type } from "@/tests/support/phoneApp";

jest.mock("@/services/platform/pickImage");
jest.mock("@/services/platform/readImage");

const camera = () => screen.getByTestId("camera");
const formats = () => camera().props.barcodeScannerSettings.barcodeTypes;
const heading = (name: string) => screen.queryByRole("heading", { name });
const bar = (data: string) => ({ type: "code128", data });
const pressKey = () =>
	act(async () => fireEvent(screen.getByLabelText("Search"), "submitEditing"));

let nowMs: number;
async function later(ms: number, ...events) {
	nowMs += ms;
	await scan(...events);
}

async function openScanner(readsBarcodes = true) {
	if (readsBarcodes) preferences.set("camera.barcodes", "true");
	await openApp((target) => {
		add(target, "Sales-01", { serial: "PF3K9Z2A", mac: "00:1E:C9:47:D4:9B" });
		add(target, "Sales-02", { serial: "TWIN" });
		add(target, "Sales-03", { serial: "TWIN" });
		add(target, "Old", { qrId: "PC-10" });
	});
	await tap("Scan");
}

beforeEach(() => {
	preferences.clearAll();
	// The clock stands still but for `later`, so that a slow machine sees no label leave.
	nowMs = Date.now();
	jest.spyOn(Date, "now").mockImplementation(() => nowMs);
});
afterEach(() => jest.mocked(Date.now).mockRestore());

test("Barcodes starts off, restarts the camera with three more formats, and is remembered", async () => {
	await openScanner(false);
	const qrOnly = camera();
	expect(formats()).toEqual(["qr"]);
	await tap("Barcodes", "switch");
	expect(camera() === qrOnly).toBe(false);
	await tap("Back");
	await tap("Scan");
	expect(formats()).toEqual(["qr", "code128", "code39", "datamatrix"]);
});

test.each([["pf3k9z2a"], [bar("001EC947D49B")]])(
	"%j opens the device with that serial or MAC",
	async (event) => {
		await openScanner();
		await scan(event);
		expect(heading("Sales-01")).toBeOnTheScreen();
	},
);

test("a prefixed serial is suggested, and a shared one is asked about", async () => {
	await openScanner();
	await scan(bar("SPF3K9Z2A"));
	expect(heading("Sales-01")).toBeNull();
	await tap("Open Sales-01");
	expect(heading("Sales-01")).toBeOnTheScreen();
	await tap("Back");
	await later(2000, bar("TWIN"));
	await tap(/^Sales-03/);
	expect(heading("Sales-03")).toBeOnTheScreen();
});

test("an unknown barcode becomes a stored device's serial, with Undo, or a new one's", async () => {
	await openScanner();
	await scan(bar("CNK8181G2C"));
	await tap("Use for an existing device");
	await tap(/^Old/);
	await tap("As its serial");
	expect(ledger.index.bySerial("CNK8181G2C")).toMatchObject([
		{ name: "Old", qrId: "PC-10" },
	]);
	await tap("Undo");
	expect(screen.queryByText("Serial saved")).toBeNull();
	await later(2000, bar("CNK8181G2C"));
	await tap("Register with this serial");
	await type("Name", "Monitor");
	await tap("Save");
	expect(ledger.index.bySerial("CNK8181G2C")).toMatchObject([
		{ name: "Monitor", qrId: "EQ-000004" },
	]);
});

test("the card follows the sticker that stays in view, not the maker's code that passed", async () => {
	await openScanner();
	await scan("STICKER-9");
	await later(100, "https://maker.example/support");
	await later(100, "STICKER-9");
	expect(screen.getByText("Which of 2 codes?")).toBeOnTheScreen();
	await later(800, "STICKER-9");
	await later(800, "STICKER-9");
	await tap("Register new device with this ID");
	expect(screen.getByLabelText("QR ID")).toHaveDisplayValue("STICKER-9");
});

test("three labels in one frame are listed, and Back opens none of them", async () => {
	const labels = ["EQ-000001", "EQ-000002", "EQ-000003"];
	await openScanner();
	await scan(...labels);
	await tap(/^Sales-02/);
	expect(heading("Sales-02")).toBeOnTheScreen();
	nowMs += 60_000;
	await tap("Back");
	await later(300, "EQ-000003");
	await later(100, ...labels);
	expect(screen.getByText("Which of 3 devices?")).toBeOnTheScreen();
});

test("a label beside its maker's codes opens at once, and on return has a card", async () => {
	await openScanner();
	await scan(bar("1P20W0004PUS"), "EQ-000001");
	expect(heading("Sales-01")).toBeOnTheScreen();
	await tap("Back");
	await later(100, "EQ-000001");
	await later(100, bar("PF3K9Z2A"));
	expect(heading("Sales-01")).toBeNull();
	await tap("Open device");
	expect(heading("Sales-01")).toBeOnTheScreen();
});

test("back from Register, the label in view has its new device's card", async () => {
	await openScanner();
	await scan("STICKER-9");
	await tap("Register new device with this ID");
	await type("Name", "Found");
	await tap("Save");
	await tap("Back");
	await later(100, "STICKER-9");
	await tap("Open device");
	expect(heading("Found")).toBeOnTheScreen();
});

test("a dismissed card stays away until its code is shown again", async () => {
	await openScanner();
	await scan("STICKER-9");
	await tap("Dismiss");
	await later(300, "STICKER-9");
	expect(screen.queryByText("Unknown code")).toBeNull();
	await later(2000, "STICKER-9");
	expect(screen.getByText("Unknown code")).toBeOnTheScreen();
});

test("the Scanner does not redraw on the way to Detail", async () => {
	const draws = jest.spyOn(scanView, "ScanView");
	await openScanner();
	await screen.findByTestId("camera");
	expect(draws).toHaveBeenCalled();
	draws.mockClear();
	await scan("EQ-000001");
	expect(heading("Sales-01")).toBeOnTheScreen();
	expect(draws).not.toHaveBeenCalled();
	draws.mockRestore();
});

test("a typed ID can be continued with beside its matches, and the key opens only an exact one", async () => {
	await openScanner();
	await tap("Type the ID");
	await type("Search", "PC-1");
	await pressKey();
	expect(screen.getByRole("button", { name: /^Old/ })).toBeOnTheScreen();
	await tap("Continue with this ID");
	expect(screen.getByText("Unknown code")).toBeOnTheScreen();
	await tap("Type the ID");
	await type("Search", "pc-10");
	expect(screen.queryByText("Continue with this ID")).toBeNull();
	await type("Search", "EQ-2");
	await pressKey();
	expect(heading("Sales-02")).toBeOnTheScreen();
});

test("From photo lists a picture's labels, and says where it reads QR codes only", async () => {
	async function fromPhoto(...codes) {
		jest.mocked(pickImage).mockResolvedValue({ uri: cachedPicture("9x9").uri });
		jest.mocked(readCodesIn).mockResolvedValue(codes);
		await tap("From photo");
	}
	await openScanner();
	await fromPhoto();
	await screen.findByText("Not an equipment code");
	expect(screen.queryAllByText(/reads QR codes only/)).toHaveLength(
		Platform.OS === "ios" ? 1 : 0,
	);
	await fromPhoto({ data: "EQ-000001" }, { data: "EQ-000002" });
	await tap(/^Sales-02/);
	expect(heading("Sales-02")).toBeOnTheScreen();
});
