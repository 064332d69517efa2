import { screen } from "@testing-library/react-native";
import { impactAsync, notificationAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import { ledger } from "@/config/ledger";
import { openProgress, startRound } from "@/services/ledger/rounds";
import { add } from "@/tests/support/ledgers";
import { openApp, scan, tap, type } from "@/tests/support/phoneApp";

jest.mock("expo-haptics", () => ({
	...jest.requireActual("expo-haptics"),
	notificationAsync: jest.fn(async () => {}),
	// A phone with no motor refuses.
	impactAsync: jest.fn(async () => Promise.reject(new Error("unavailable"))),
}));

async function openRoundScanner() {
	await openApp((target) => {
		add(target, "Sales-01", { user: "Front desk", location: "Room 1" });
		add(target, "Sales-02");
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

test("a check that cannot be stored says so, and the count stays", async () => {
	await openRoundScanner();
	jest.spyOn(ledger.store, "put").mockImplementationOnce(() => {
		throw new Error("The disk is full.");
	});
	await scan("EQ-000001");
	expect(screen.getByText("Not saved")).toBeOnTheScreen();
	expect(screen.getByText("0 / 2")).toBeOnTheScreen();
	expect(notificationAsync.mock.calls).toEqual([["error"]]);
	await tap("Try again");
	expect(screen.getByText("1 / 2")).toBeOnTheScreen();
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
