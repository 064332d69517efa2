import { act, fireEvent, screen } from "@testing-library/react-native";
import { ledger } from "@/config/ledger";
import { pickDocument } from "@/services/platform/pickDocument";
import { shareFile } from "@/services/platform/share";
import { add } from "@/tests/support/ledgers";
import { openApp, tap } from "@/tests/support/phoneApp";
import { cellsOf, fileOf } from "@/tests/support/spreadsheets";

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
	await heading("Import finished");
	expect(ledger.store.count("devices")).toBe(2);
	expect(file.release).toHaveBeenCalled();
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
	expect(name).toMatch(/^Equipment-\d{4}-\d\d-\d\d\.xlsx$/);
	const { D2, D3 } = await cellsOf(bytes);
	expect([D2, D3]).toEqual(["Laser", undefined]);
});
