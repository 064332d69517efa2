import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { AccessibilityInfo } from "react-native";
import { ledger } from "@/config/ledger";
import { byScan, checkDevice } from "@/services/ledger/checks";
import { editDevice } from "@/services/ledger/devices";
import { finishRound, startRound } from "@/services/ledger/rounds";
import { add, contentsOf } from "@/tests/support/ledgers";
import { openApp, tap, type } from "@/tests/support/phoneApp";

jest.mock("expo-clipboard", () => ({
	setStringAsync: jest.fn(async () => true),
}));

const laptop = () =>
	ledger.store.list("devices").find(({ name }) => name !== "Other");

async function openLaptop(fields = {}, then = (_device) => {}) {
	await openApp((target) => {
		const device = add(target, "Laptop", fields);
		add(target, "Other", { user: "Lee", ip: "10.0.0.9" });
		then(device);
	});
	await tap(/^Laptop/);
}

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

test("a pick saves the user at once, the history names the former one, and Undo leaves no entry", async () => {
	await openLaptop({ user: "Kim" });
	const before = contentsOf(ledger);
	await tap("User, Kim");
	await tap(/^Lee/);
	expect(laptop().user).toBe("Lee");
	shows(/^Kim, until \d+ \w+ 20\d\d$/);
	shows("User: Kim → Lee");
	await tap("Undo");
	expect(contentsOf(ledger)).toEqual(before);
	shows("No changes recorded");
});

test("a typed fact follows the form's rules, and is not dropped unasked", async () => {
	await openLaptop({ ip: "10.0.0.1" });
	await tap("IP address, 10.0.0.1");
	await type("IP address", "10.0.0");
	await tap("Save");
	shows(/^Enter an IP address/);
	await tap("Cancel");
	await tap("Keep editing");
	expect(screen.getByLabelText("IP address")).toHaveDisplayValue("10.0.0");
	await type("IP address", "010.0.0.009");
	shows("Other has the same IP address.");
	await tap("Save");
	expect(laptop().ip).toBe("10.0.0.9");
	expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});

test("a fact's panel keeps its text when the save fails", async () => {
	await openLaptop({ notes: "Old" });
	await tap("Notes, Old");
	await type("Notes", "New");
	const writing = jest.spyOn(ledger.store, "add").mockImplementation(() => {
		throw new Error("ENOSPC");
	});
	await tap("Save");
	writing.mockRestore();
	shows(/^Storage is full/);
	await tap("Save");
	expect(laptop().notes).toBe("New");
});

test("a long press offers a fact for copying", async () => {
	await openLaptop({ serial: "5CG1234XYZ" });
	const fact = screen.getByRole("button", { name: /^Serial number/ });
	await act(async () => fireEvent(fact, "longPress"));
	await tap("Copy");
	expect(setStringAsync).toHaveBeenCalledWith("5CG1234XYZ");
	shows("Copied");
});

test("blanks shrink to one row, which opens the form on them even under More fields", async () => {
	await openLaptop();
	expect(screen.queryByText("–")).toBeNull();
	shows("Add IP, MAC, port");
	await tap("Add make, model, serial, OS");
	await type("Manufacturer", "Dell");
	await type("Model", "Latitude 5420");
	await tap("Save");
	shows("Dell Latitude 5420");
	await tap("Undo");
	expect(laptop().manufacturer).toBeNull();
});

test("an edit starts with the user and the location, and a new device's ID is under More fields", async () => {
	const fields = () =>
		screen.getAllByDisplayValue(/.*/).map(({ props }) => props["aria-label"]);
	await openLaptop();
	await tap("Edit");
	expect(fields().slice(0, 3)).toEqual(["User", "Location", "Name"]);
	await tap("Type, PC");
	await tap("Display", "radio");
	await tap("Save");
	expect(laptop().type).toBe("Display");
	await tap("Add another like this");
	expect(fields()).not.toContain("QR ID");
	await tap(/^More fields/);
	expect(fields()).toContain("QR ID");
});

test("undoing a new device leaves its Detail", async () => {
	await openApp();
	await tap("Add");
	await type("Name", "Mistake");
	await tap("Save");
	await tap("Undo");
	shows("No equipment yet");
});

test("Delete offers to discard, and the discard date can be corrected but not put before the purchase", async () => {
	await openLaptop({
		purchaseDate: "2025-03-10",
		purchasePrice: 120_000,
		usefulLifeYears: 1,
	});
	await tap("Delete");
	shows(/leaves past book values/);
	await tap(/^Discard instead/);
	expect(laptop().status).toBe("Discarded");
	act(() => {
		editDevice(ledger, laptop().id, { discardedOn: "2025-03-20" });
	});
	await tap("Discard date, 20 Mar 2025");
	await tap("9 Mar 2025");
	shows("Choose a day on or after the purchase, 10 Mar 2025.");
	await act(async () => fireEvent.press(screen.getByLabelText("10 Mar 2025")));
	expect(laptop().discardedOn).toBe("2025-03-10");
	expect(
		screen.getByRole("button", { name: "Written off, $1,100" }),
	).toBeOnTheScreen();
});

test("a device that a round missed says so until it is checked, and keeps that check once discarded", async () => {
	await openLaptop({}, () => {
		startRound(ledger, "Annual 2027");
		finishRound(ledger);
	});
	shows("Not found in Annual 2027");
	shows("Never");
	act(() => {
		startRound(ledger, "Second look");
		checkDevice(ledger, laptop().id, byScan(null));
	});
	expect(screen.queryByText(/^Not found in/)).toBeNull();
	await tap("Discarded", "radio");
	act(() => {
		finishRound(ledger);
	});
	expect(screen.queryByText("Never")).toBeNull();
	expect(screen.queryByText(/^Not found in/)).toBeNull();
});

test("a status from before history has no since until it changes", async () => {
	await openLaptop({}, (device) =>
		ledger.store.put("devices", { ...device, statusSince: null }),
	);
	expect(screen.queryByText(/ since /)).toBeNull();
	await tap("Under Maintenance", "radio");
	shows(/^Since \d+ \w+ 20\d\d$/);
	shows("Status: In Operation → Under Maintenance");
});

test("the card shows the latest changes, and opens to all", async () => {
	await openLaptop({}, ({ id }) => {
		for (const port of "1234") editDevice(ledger, id, { port }, "import");
	});
	shows("Port: 3 → 4");
	expect(screen.queryByText("Port: Blank → 1")).toBeNull();
	await tap("Show all history, 4 changes");
	expect(await screen.findByText("Port: Blank → 1")).toBeOnTheScreen();
});

test("history that was lost is said, and never shown as none", async () => {
	await openLaptop({}, (device) =>
		ledger.store.put("devices", { ...device, revision: 2 }),
	);
	shows(/^2 changes could not be read/);
	expect(screen.queryByText("No changes recorded")).toBeNull();
});

test("a stored ID with a lone surrogate opens, and its device can be edited", async () => {
	await openLaptop({}, (device) =>
		ledger.store.put("devices", { ...device, qrId: "EQ-\ud800" }),
	);
	expect(screen.getByLabelText(/^QR code for/)).toBeOnTheScreen();
	await tap("Edit");
	await type("User", "Kim");
	await tap("Save");
	expect(laptop()).toMatchObject({ user: "Kim", qrId: "EQ-\ud800" });
});

test("without a screen reader, a section mounts once it is in view, and all do on a scroll", async () => {
	jest
		.mocked(AccessibilityInfo.isScreenReaderEnabled)
		.mockResolvedValueOnce(false);
	await openLaptop({ serial: "5CG1234XYZ" });
	const waiting = () => screen.getByTestId("unmounted-sections");
	const layOut = (element, layout) =>
		fireEvent(element, "layout", { nativeEvent: { layout } });
	layOut(waiting().parent.parent, { height: 600 });
	layOut(waiting(), { y: 700 });
	expect(screen.queryByText("5CG1234XYZ")).toBeNull();
	layOut(waiting(), { y: 500 });
	shows("5CG1234XYZ");
	expect(screen.queryByText("Delete")).toBeNull();
	await act(async () => fireEvent.scroll(waiting()));
	shows("Delete");
});
