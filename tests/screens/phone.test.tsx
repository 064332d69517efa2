import { readFileSync } from "node:fs";
import {
	act,
	fireEvent,
	render,
	screen,
	waitFor,
} from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { SpringyTouchable, Touchable } from "@/components/ui/Touchable";
import { ledger, storedLedger } from "@/config/ledger";
import { openLedgerStorage } from "@/services/platform/storage";
import { withProgress } from "@/stores/job";
import { backupOf } from "@/tests/support/backups";
import { setAppState } from "@/tests/support/fakeCamera";
import { offerDocument } from "@/tests/support/fakeDocuments";
import { add, contentsOf, launch, memoryLedger } from "@/tests/support/ledgers";
import {
	openApp,
	press,
	pressBack,
	scan,
	tap,
	type,
	untilStill,
} from "@/tests/support/phoneApp";

// What a browser cannot show. This phone's region is Japan.
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-localization", () => ({
	getLocales: () => [{ currencyCode: "JPY", currencySymbol: "¥" }],
}));

// The tap guard listens on iOS, whose reader acts through touches.
const followReader = jest
	.mocked(AccessibilityInfo.addEventListener)
	.mock.calls.find(([event]) => event === "screenReaderChanged")?.[1];
const firstSettings = ledger.settings();
const heading = (name: string) => screen.queryByRole("heading", { name });
const spoken = () =>
	jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
const withLaptop = (target) =>
	add(target, "Sales-01", {
		purchasePrice: 120_000,
		usefulLifeYears: 4,
		purchaseDate: "2026-01-15",
	});

test("a first launch takes the currency of the phone's region", async () => {
	await openApp((target) => {
		target.store.put("settings", firstSettings);
		withLaptop(target);
	});
	await tap(/^Sales-01/);
	expect(await screen.findAllByText("¥120,000")).not.toEqual([]);
});

test("a screen left open catches up on return after midnight", async () => {
	const now = jest
		.spyOn(ledger, "now")
		.mockReturnValue(new Date(2027, 0, 31, 23, 50));
	await openApp(withLaptop);
	await tap(/^Sales-01/);
	await screen.findAllByText("$900");
	now.mockReturnValue(new Date(2027, 1, 1, 8, 0));
	await act(async () => setAppState("active"));
	await screen.findAllByText("$875");
	expect(screen.queryAllByText("$900")).toEqual([]);
	now.mockRestore();
});

test("a swipe back meets the leave question", async () => {
	await openApp(withLaptop);
	await tap("Add");
	await type("Name", "Unsaved");
	// iOS holds the swipe only where the screen asks for it, and then reports that it did.
	const form = screen.UNSAFE_root.findAll(
		({ props }) => props.onNativeDismissCancelled,
	).at(-1);
	expect(form.props.preventNativeDismiss).toBe(true);
	await act(async () =>
		form.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }),
	);
	await tap("Discard");
	expect(heading("Equipment")).toBeOnTheScreen();
});

const androidTest = Platform.OS === "android" ? test : () => {};

androidTest(
	"Back closes whichever panel is in front, also one that replaced another",
	async () => {
		offerDocument("backup.zip", await backupOf(memoryLedger()));
		await openApp(withLaptop);
		await tap("More");
		await tap("Settings");
		await tap("Restore a backup");
		await screen.findByText("Restore this backup?");
		await pressBack();
		expect(heading("Restore this backup?")).toBeNull();

		await tap(/^QR ID prefix/);
		await type("QR ID prefix", "IT-");
		await pressBack();
		expect(heading("Discard your change?")).toBeOnTheScreen();
		await pressBack();
		expect(heading("Change the QR ID prefix")).toBeOnTheScreen();
	},
);

test("a screen reader cannot reach the screen under a panel", async () => {
	await openApp(withLaptop);
	await tap("More");
	const hidden = screen.UNSAFE_root.findAll(
		({ props }) => props["aria-hidden"],
	);
	expect(
		hidden.some((view) => view.findAllByProps({ label: "Scan" }).length > 0),
	).toBe(true);
});

test("a button that was disabled is told outright that it no longer is", async () => {
	const buttons = (disabled?: boolean) => (
		<>
			<Touchable label="Row" disabled={disabled} />
			<SpringyTouchable label="Button" disabled={disabled} />
		</>
	);
	render(buttons(true)).rerender(buttons(undefined));
	expect(
		screen
			.getAllByRole("button")
			.map(({ props }) => props.accessibilityState.disabled),
	).toEqual([false, false]);
});

test("the camera still reads after Barcodes and after a flip, and drops a type that was not asked for", async () => {
	await openApp(withLaptop);
	await tap("Scan");
	await screen.findByTestId("camera", { includeHiddenElements: true });
	await tap("Barcodes", "switch");
	await tap("Front camera", "switch");
	await scan({ type: "pdf417", data: "PARCEL-1" });
	await scan({ type: "org.iso.Codabar", data: "A123B" });
	expect(screen.queryByText("Unknown code")).toBeNull();
	await scan({ type: "code128", data: "SERIAL-1" });
	await screen.findByText("SERIAL-1");
	await tap("Front camera", "switch");
	await tap("Barcodes", "switch");
});

test("the sample ledger imports, a label scans, and its device is edited", async () => {
	offerDocument("sample-ledger.csv", readFileSync("docs/sample-ledger.csv"));
	await openApp();
	await tap("Import");
	await tap("Choose a file");
	await tap("Preview");
	await tap(/^Confirm/);
	await waitFor(() =>
		expect(ledger.store.count("devices")).toBeGreaterThan(20),
	);
	await tap("Back");
	const { id, qrId } = ledger.store.list("devices")[0];
	await tap("Scan");
	await scan(qrId);
	await tap("Edit");
	await type("Location", "Roof");
	await tap("Save");
	expect(ledger.store.get("devices", id).location).toBe("Roof");
});

test("Delete all data wipes the store's files at once", async () => {
	await openApp(withLaptop);
	const tend = jest.spyOn(storedLedger, "tend");
	await tap("More");
	await tap("Settings");
	await tap("Delete all data");
	await press("Delete everything");
	expect(tend).toHaveBeenCalledTimes(1);
	await untilStill();
});

test("a long job is cancelled by its Cancel, and not by Back", async () => {
	await openApp();
	let step: () => unknown;
	let finish: (value?: unknown) => void;
	await act(async () => {
		void withProgress("Working", (onProgress) => {
			step = () => onProgress(1, 2);
			return new Promise((resolve) => {
				finish = resolve;
			});
		});
		await new Promise((resolve) => setTimeout(resolve, 5));
	});
	await pressBack();
	await act(async () => step());
	await press("Cancel");
	expect(step).toThrow("Working");
	await act(async () => finish());
	expect(heading("Working")).toBeNull();
});

test.each([0, 1])(
	"a relaunch with copy %i emptied opens whole, and mends it",
	async (emptied) => {
		const storage = openLedgerStorage();
		const first = launch(storage).ledger;
		withLaptop(first);
		storage.instances[emptied].clearAll();
		const { ledger: next, stored } = launch(storage);
		expect(contentsOf(next)).toEqual(contentsOf(first));
		await stored.tend();
		const [a, b] = JSON.parse([...stored.rawData()].join(""));
		expect(a).toEqual(b);
	},
);

test("in a round, several codes in view are each checked once, as this platform reports them", async () => {
	await openApp((target) => {
		for (const name of ["A", "B", "C"]) add(target, name);
	});
	await tap("Inventory", "tab");
	await tap("Start round");
	await tap("Scan");
	const codes = ["EQ-000001", "EQ-000002", "EQ-000003"];
	// iOS reports every code of a frame. Android reports one, and not always the same.
	for (let frame = 0; frame < 6; frame++) {
		const code = codes[frame % 3];
		await scan(
			...(Platform.OS === "ios" ? codes : [{ data: code, raw: code }]),
		);
	}
	expect(ledger.store.count("checks")).toBe(3);
	expect(screen.queryByText("Already checked")).toBeNull();
});

test("a form's error, the list's count and a change of month are spoken", async () => {
	await openApp(withLaptop);
	await type("Search", "nothing");
	expect(spoken()).toContainEqual(expect.stringMatching(/^0 devices/));
	await tap("Add");
	await tap("Save");
	expect(spoken()).toContain("Enter a name.");
	await tap(/^Purchase date/);
	await tap("Previous year");
	expect(spoken().at(-1)).toMatch(
		new RegExp(` ${ledger.now().getFullYear() - 1}$`),
	);
});

test("the last rows of a list can be scrolled clear of the keyboard", async () => {
	const keyboard = jest.mocked(useKeyboardState);
	const closed = keyboard.getMockImplementation();
	keyboard.mockImplementation((select: any) =>
		select({ isVisible: true, height: 300 }),
	);
	await openApp(withLaptop);
	expect(screen.getByTestId("keyboard-spacer")).toHaveStyle({ height: 300 });
	keyboard.mockImplementation(closed);
});

test("the second touch of a double tap is ignored by its own time, but never a screen reader's act", async () => {
	followReader?.(false);
	await openApp(withLaptop);
	await tap(/^Sales-01/);
	async function touch(name: string, timestamp: number, pageX: number) {
		const control = screen.getByRole("radio", { name });
		control.props.onStartShouldSetResponderCapture({
			nativeEvent: { timestamp, pageX, pageY: 200 },
		});
		await act(async () => fireEvent.press(control));
		return ledger.store.list("devices")[0].status;
	}
	expect(await touch("Under Maintenance", 1000, 100)).toBe("UnderMaintenance");
	expect(await touch("Discarded", 1399, 124)).toBe("UnderMaintenance");
	expect(await touch("Discarded", 1400, 100)).toBe("Discarded");
	expect(await touch("In Operation", 1480, 125)).toBe("InOperation");
	await tap("Discarded", "radio");
	expect(ledger.store.list("devices")[0].status).toBe("Discarded");
});
