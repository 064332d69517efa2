import { act, fireEvent, screen } from "@testing-library/react-native";
import { ledger } from "@/config/ledger";
import { deleteDevice, editDevice } from "@/services/ledger/devices";
import { pickDocument } from "@/services/platform/pickDocument";
import { shareFile } from "@/services/platform/share";
import { add, undoable } from "@/tests/support/ledgers";
import { openApp, tap, untilStill } from "@/tests/support/phoneApp";
import { cellsOf, fileOf, fixture } from "@/tests/support/spreadsheets";

jest.mock("@/services/platform/pickDocument");
jest.mock("@/services/platform/share");

const heading = (name: string) => screen.findByRole("heading", { name });

async function choose(content: string | Uint8Array) {
	const file = { ...fileOf(content, "ledger.csv"), release: jest.fn() };
	jest.mocked(pickDocument).mockResolvedValue(file);
	await tap("Choose a file");
	return file;
}

test("Confirm tapped twice imports once", async () => {
	await openApp();
	await tap("Import");
	const file = await choose("Name\nSales-01\nSales-02");
	await tap("Preview");
	const confirm = await screen.findByRole("button", { name: "Confirm" });
	await act(async () => {
		fireEvent.press(confirm);
		fireEvent.press(confirm);
	});
	await untilStill();
	await heading("Import finished");
	expect(ledger.store.count("devices")).toBe(2);
	expect(file.release).toHaveBeenCalled();
});

test("another sheet is picked, and its new devices are offered labels", async () => {
	await openApp();
	await tap("Import");
	await choose(fixture("three-tabs.xlsx"));
	await tap(/^Sheet “Read me”, Not read: In use, Disposed of/);
	await tap("In use", "radio");
	await screen.findByText("Sheet “In use”");
	await tap("Preview");
	await screen.findByText(
		"The sheet has 6 rows: 4 with devices, 1 that reads as no device, 1 of headings.",
	);
	await tap(/^Import 1 row with a bad cell anyway/, "checkbox");
	await tap("Confirm");
	await tap("Print 4 labels");
	await heading("Print labels");
});

test("another row of headings is picked, and the new IDs are given", async () => {
	await openApp();
	await tap("Import");
	await choose("Name,Type\nHostname,Price\nFront,5\nBack,6");
	await tap(/^Headings in row 1/);
	await tap("Row 2: Hostname, Price", "radio");
	await screen.findByText("2 rows below · 1 row above: Name, Type");
	await tap("Preview");
	await screen.findByText(/\$5 · 5 years/);
	await tap("Confirm");
	await screen.findByText("2 devices got new QR IDs: EQ-000001 to EQ-000002");
});

test("one update is left out with a tap", async () => {
	await openApp((target) => {
		add(target, "A");
		add(target, "B");
	});
	await tap("More");
	await tap("Import / Export");
	await choose("qrId,user\nEQ-000001,Kim\nEQ-000002,Lee");
	await tap("Preview");
	await tap(/^Row 2 · A/, "checkbox");
	await tap("Confirm");
	await heading("Import finished");
	expect(ledger.store.list("devices").map(({ user }) => user)).toEqual([
		null,
		"Lee",
	]);
});

test("the preview names the rows whose text the notes cannot hold, and stored notes are never cut", async () => {
	const notes = "x".repeat(10_000);
	await openApp((target) => add(target, "A", { notes }));
	await tap("More");
	await tap("Import / Export");
	await choose(
		`qrId,Name,Notes,Story\nEQ-000001,A2,More,\n,B,,Short\n,C,,${"y".repeat(10_000)}`,
	);
	await tap("Preview");
	await screen.findByText(/the rest is not imported from rows: 2, 4\.$/);
	await tap("Confirm");
	await heading("Import finished");
	expect(ledger.index.byQrId("EQ-000001")).toMatchObject({ name: "A2", notes });
});

test("the counts agree with the tabs, and a row that is unticked stays in view", async () => {
	await openApp((target) => add(target, "A", { user: "Lee" }));
	await tap("More");
	await tap("Import / Export");
	await choose(
		"A title\nqrId,Name,User,Price\nEQ-000001,,Kim,90\n,B,,1200\n,C,,soon",
	);
	await tap("Preview");
	await screen.findByText("Purchase price: $90 to $1,200");
	const tabs = () =>
		screen.getAllByRole("tab").map(({ props }) => props.accessibilityLabel);
	expect(tabs()).toEqual(["Errors", "Updates", "New"]);
	screen.getByRole("tab", { name: "Updates", selected: true });

	await tap("New", "tab");
	await tap(/^Row 4 · B/, "checkbox");
	screen.getByRole("checkbox", {
		name: /^Row 4 · B, Left out/,
		checked: false,
	});
	expect(tabs()).toEqual(["Errors", "Updates", "New", "Skipped"]);
	await tap(/^Fill blanks only/, "checkbox");
	await tap("Confirm");
	await heading("Import finished");
	expect(ledger.store.list("devices")).toMatchObject([
		{ user: "Lee", purchasePrice: 9000 },
	]);
});

test("an Undo under the preview has the file matched anew", async () => {
	let undo: () => unknown;
	await openApp((target) => {
		const { id } = add(target, "A", { serial: "S1" });
		undo = undoable(target, () => deleteDevice(target, id));
	});
	await tap("Import");
	await choose("Name,Serial\nA,S1");
	await tap("Preview");
	await heading("Preview");
	await act(async () => void undo());
	await untilStill();
	await heading("Match columns");
	await tap("Preview");
	await screen.findByText(/^1 row with no QR ID is already in the ledger/);
});

test("the preview says which discard dates a file without any gives", async () => {
	await openApp((target) => {
		add(target, "A");
		const { id } = add(target, "B", {
			status: "Discarded",
			discardedOn: "2025-03-01",
		});
		editDevice(target, id, { status: "InOperation" });
	});
	await tap("More");
	await tap("Import / Export");
	await choose("qrId,Status\nEQ-000001,Retired\nEQ-000002,Retired");
	await tap("Preview");
	await screen.findByText(
		/discards 2 devices with no date, .* Former discard date back on 1 device/,
	);
});

test("a file with nothing to confirm still keeps its refused row's ID free", async () => {
	await openApp();
	await tap("Import");
	await choose("qrId,Name,IP\nEQ-000001,A,bad");
	await tap("Preview");
	await screen.findByText("Nothing to import");
	expect(ledger.settings().lastQrSeq).toBe(1);
});

test("a file in another encoding is refused with the cause", async () => {
	await openApp();
	await tap("Import");
	const file = await choose(new Uint8Array([0x4b, 0xf6, 0x6c, 0x6e]));
	await screen.findByText(/^Could not read this file\. Its text encoding/);
	expect(ledger.store.count("devices")).toBe(0);
	expect(file.release).toHaveBeenCalled();
});

test("a failed save is shown, and the preview stays for another try", async () => {
	await openApp();
	await tap("Import");
	await choose("Name\nSales-01");
	await tap("Preview");
	await heading("Preview");
	jest.spyOn(ledger.store, "put").mockImplementationOnce(() => {
		throw new Error("disk full");
	});
	await tap("Confirm");
	await screen.findByText(/^Storage is full/);
	expect(ledger.store.count("devices")).toBe(0);
	await tap("Confirm");
	await heading("Import finished");
	expect(ledger.store.count("devices")).toBe(1);
});

test("the filtered list is exported alone", async () => {
	await openApp((target) => {
		add(target, "Sales-01");
		add(target, "Laser", { type: "Printer" });
	});
	const shared = new Promise<any>((resolve) =>
		jest.mocked(shareFile).mockImplementation(async (file) => resolve(file)),
	);
	await tap(/^Printer/, "radio");
	await tap("More");
	await tap("Import / Export");
	await tap("Export the filtered list");
	const { name, bytes } = await act(() => shared);
	expect(name).toMatch(/^Equipment-\d{4}-\d\d-\d\d-filtered-Printer\.xlsx$/);
	const { D2, D3 } = await cellsOf(bytes);
	expect([D2, D3]).toEqual(["Laser", undefined]);
});
