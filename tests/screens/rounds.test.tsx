import { act, fireEvent, screen } from "@testing-library/react-native";
import { impactAsync, notificationAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import { ledger } from "@/config/ledger";
import { byScan, checkDevice } from "@/services/ledger/checks";
import {
	finishRound,
	openProgress,
	startRound,
} from "@/services/ledger/rounds";
import { pickImage } from "@/services/platform/pickImage";
import { readCodesIn } from "@/services/platform/readImage";
import { add } from "@/tests/support/ledgers";
import { openApp, scan, tap, type } from "@/tests/support/phoneApp";

jest.mock("expo-haptics", () => ({
	...jest.requireActual("expo-haptics"),
	notificationAsync: jest.fn(async () => {}),
	// A phone with no motor refuses.
	impactAsync: jest.fn(async () => Promise.reject(new Error("unavailable"))),
}));

jest.mock("@/services/platform/pickImage");
jest.mock("@/services/platform/readImage");

async function openRoundScanner() {
	await openApp((target) => {
		add(target, "Sales-01", { user: "Front desk", location: "Room 1" });
		add(target, "Sales-02", { serial: "PF3K9Q2A" });
		add(target, "Old", { status: "Discarded" });
		startRound(target, "Spring");
	});
	await tap("Inventory", "tab");
	await tap("Scan");
	jest.clearAllMocks();
}

test("five events of one label give one check, one pulse and one announcement", async () => {
	await openRoundScanner();
	await scan(...Array(5).fill("EQ-000001"));
	expect(openProgress(ledger)).toEqual({ checked: 1, total: 2 });
	expect(notificationAsync.mock.calls).toEqual([["success"]]);
	expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
		["Checked · Sales-01 · 1 / 2 · Front desk · Room 1"],
	]);
	await tap("Undo");
	await scan("EQ-000001");
	expect(openProgress(ledger).checked).toBe(0);
});

test("a picture of several labels checks them all, with one Undo", async () => {
	await openRoundScanner();
	jest.mocked(pickImage).mockResolvedValue({ uri: "shelf.jpg" } as any);
	jest
		.mocked(readCodesIn)
		.mockResolvedValue(
			["EQ-000001", "PF3K9Q2A", "EQ-000003", "X-1"].map((data) => ({ data })),
		);
	await tap("Set where you are");
	await tap(/^Room 1/);
	await tap("From photo");
	await screen.findByText(
		"2 devices checked · 1 device seen, though Discarded · 1 found elsewhere · 1 code skipped",
	);
	expect(ledger.store.list("checks")).toMatchObject([
		{ method: "Scan", foundAt: "Room 1", reason: null },
		{ method: "Scan", foundAt: "Room 1", reason: "Matched by serial" },
	]);
	await tap("Undo");
	expect(openProgress(ledger).checked).toBe(0);
	expect(ledger.store.count("roundNotes")).toBe(0);
});

test("a check that cannot be stored names its device, and stays in view past the next label", async () => {
	await openRoundScanner();
	jest.spyOn(ledger.store, "put").mockImplementationOnce(() => {
		throw new Error("The disk is full.");
	});
	await scan("EQ-000001");
	expect(screen.getByText("Not saved")).toBeOnTheScreen();
	expect(screen.getByText("0 / 2")).toBeOnTheScreen();
	expect(notificationAsync.mock.calls).toEqual([["error"]]);
	expect(screen.getByText("Sales-01")).toBeOnTheScreen();
	await scan("EQ-000002");
	expect(screen.getByText("Not saved: Sales-01")).toBeOnTheScreen();
	await tap("Try again");
	expect(screen.getByText("2 / 2")).toBeOnTheScreen();
	expect(screen.queryByText(/Not saved/)).toBeNull();
});

test("a discarded device and an unknown code can each be brought into the round", async () => {
	await openRoundScanner();
	await scan("EQ-000003");
	expect(impactAsync.mock.calls).toEqual([["heavy"]]);
	await tap("Return to operation");
	expect(openProgress(ledger)).toEqual({ checked: 1, total: 3 });

	await scan("STICKER-7");
	await tap("Register new device with this ID");
	await type("Name", "Found");
	await tap("Save");
	expect(await screen.findByText("Checked")).toBeOnTheScreen();
	expect(openProgress(ledger)).toEqual({ checked: 2, total: 4 });
	expect(ledger.store.count("roundNotes")).toBe(0);
});

test("a round with no devices says so", async () => {
	await openApp();
	await tap("Inventory", "tab");
	await tap("Start round");
	expect(screen.getByText("0 / 0")).toBeOnTheScreen();
	expect(screen.getByText(/This round has no devices/)).toBeOnTheScreen();
	expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 0 });
});

async function setRoom(name: string) {
	await tap(/^(Set where you are|In )/);
	await type("Search", name);
	await tap(new RegExp(`^${name}, `));
}

const foundAt = (qrId: string) =>
	ledger.store.get("checks", ledger.index.byQrId(qrId).id).foundAt;

test("naming the next room leaves a finding where it was made, and Move names that room", async () => {
	await openRoundScanner();
	await setRoom("Sales");
	await scan("EQ-000001");
	await setRoom("Lab");
	await scan("EQ-000001");
	expect(foundAt("EQ-000001")).toBe("Sales");
	expect(
		screen.getByText("Seen in Sales · Recorded in Room 1"),
	).toBeOnTheScreen();
	await tap("Move to Sales");
	expect(ledger.index.byQrId("EQ-000001").location).toBe("Sales");
});

test("naming a device's own room does not erase its finding, but the tap on the card does", async () => {
	await openRoundScanner();
	await setRoom("Lab");
	await scan("EQ-000001");
	await setRoom("Room 1");
	expect(foundAt("EQ-000001")).toBe("Lab");
	await tap("It is in Room 1");
	expect(foundAt("EQ-000001")).toBe("Room 1");
	expect(screen.queryByText(/^Move to|^It is in/)).toBeNull();
	await tap("Undo");
	expect(foundAt("EQ-000001")).toBe("Lab");
	screen.getByText(/^Still checked · Seen in Lab · Recorded in Room 1/);
});

test("a label read with no room set gets one only by a tap", async () => {
	await openRoundScanner();
	await scan("EQ-000001");
	await setRoom("Lab");
	expect(foundAt("EQ-000001")).toBeNull();
	expect(screen.queryByText(/^Move to/)).toBeNull();
	await tap("It is in Lab");
	await tap("Move to Lab");
	expect(ledger.index.byQrId("EQ-000001").location).toBe("Lab");
});

test("a device with no location is flagged, and gets the room", async () => {
	await openRoundScanner();
	await setRoom("Lab");
	await scan("EQ-000002");
	expect(screen.getByText("Checked, but has no location")).toBeOnTheScreen();
	await tap("Move to Lab");
	expect(ledger.index.byQrId("EQ-000002").location).toBe("Lab");
});

test("under Checked, devices with one name show their IDs", async () => {
	await openApp((target) => {
		startRound(target, "Spring");
		for (const user of ["Desk 1", "Desk 2"])
			checkDevice(target, add(target, "Dock", { user }).id, byScan(null));
	});
	await tap("Inventory", "tab");
	await tap("Checked 2", "tab");
	expect(screen.getByText("EQ-000001 · Desk 1")).toBeOnTheScreen();
	expect(screen.getByText("EQ-000002 · Desk 2")).toBeOnTheScreen();
});

test("Found it ends a device's alarm, with Undo", async () => {
	await openApp((target) => {
		add(target, "A");
		startRound(target, "Spring");
		finishRound(target);
	});
	await tap(/^A, /);
	await tap("Found it");
	expect(screen.queryByText("Not found in Spring")).toBeNull();
	expect(screen.queryByText("Never")).toBeNull();
	await tap("Undo");
	expect(screen.getByText("Not found in Spring")).toBeOnTheScreen();
});

test("walking on to the next room does not flag the last device of this one", async () => {
	await openRoundScanner();
	await setRoom("Room 1");
	await scan("EQ-000001");
	expect(screen.getByText(/None left in this room/)).toBeOnTheScreen();
	await setRoom("Lab");
	expect(foundAt("EQ-000001")).toBe("Room 1");
});

test("with no room set, a flagged device is offered the room where it was found", async () => {
	await openRoundScanner();
	const { id } = ledger.index.byQrId("EQ-000001");
	await act(async () => checkDevice(ledger, id, byScan("Lab")));
	await scan("EQ-000001");
	await tap("Move to Lab");
	expect(ledger.index.byQrId("EQ-000001").location).toBe("Lab");
});

test("the card lists what is left in the room, and a check by hand keeps both reasons", async () => {
	await openRoundScanner();
	await setRoom("Room 1");
	await scan("EQ-000002");
	await tap("1 left in this room");
	await tap("Check Sales-01 by hand");
	await type("Reason", "ticket 42");
	await tap("In repair");
	const { id } = ledger.index.byQrId("EQ-000001");
	expect(ledger.store.get("checks", id).reason).toBe("In repair · ticket 42");
});

test("a code that ends with a serial counts only after a tap, and leaves no unknown code", async () => {
	await openRoundScanner();
	await scan("1SPF3K9Q2A");
	expect(openProgress(ledger).checked).toBe(0);
	await tap("Check Sales-02");
	expect(screen.getByText(/1 \/ 2 · Matched by serial/)).toBeOnTheScreen();
	expect(ledger.store.count("roundNotes")).toBe(0);
});

test("a selection starts a round of its own, and is then checked by hand with one reason", async () => {
	await openApp((target) => {
		for (const name of ["A", "B", "C"]) add(target, name);
	});
	const row = await screen.findByRole("button", { name: /^A, / });
	await act(async () => fireEvent(row, "longPress"));
	await tap(/^B, /);
	await tap("More");
	await tap("Start a round of these");
	expect(screen.getByText("Start a round of 2 devices?")).toBeOnTheScreen();
	await tap("Start round");
	expect(await screen.findByText(/2 chosen devices/)).toBeOnTheScreen();
	await tap("List", "tab");
	await tap("More");
	await tap("Check by hand");
	await tap("With remote user");
	expect(openProgress(ledger)).toEqual({ checked: 2, total: 2 });
});

test("undoing the start of a round closes its camera", async () => {
	await openApp((target) => add(target, "A"));
	await tap("Inventory", "tab");
	await tap("Start round");
	await tap("Scan");
	await tap("Undo");
	expect(await screen.findByText("New round")).toBeOnTheScreen();
	expect(ledger.store.count("rounds")).toBe(0);
});

test("a serial that two devices share checks the one that is picked", async () => {
	await openRoundScanner();
	await act(async () => add(ledger, "Twin", { serial: "PF3K9Q2A" }));
	await scan("PF3K9Q2A");
	expect(openProgress(ledger).checked).toBe(0);
	await tap(/^Twin/);
	expect(screen.getByText("1 / 3 · Matched by serial")).toBeOnTheScreen();
});

test("an unknown barcode that is registered as a serial has one row, checked", async () => {
	await openRoundScanner();
	await tap("Barcodes", "switch");
	await scan({ type: "code128", data: "CN0X12345" });
	await tap("Register with this serial");
	await type("Name", "Found");
	await tap("Save");
	expect(
		await screen.findByText("1 / 3 · Matched by serial"),
	).toBeOnTheScreen();
	expect(ledger.store.count("roundNotes")).toBe(0);
});

test("after the first check, the only Undo is the card's", async () => {
	await openApp((target) => add(target, "A"));
	await tap("Inventory", "tab");
	await tap("Start round");
	await tap("Scan");
	await scan("EQ-000001");
	expect(screen.getAllByRole("button", { name: "Undo" })).toHaveLength(1);
});
