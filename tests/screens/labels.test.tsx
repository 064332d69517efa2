/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import "@/tests/support/phoneSkia";
import { PDFDocument } from "@cantoo/pdf-lib";
import { screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Image } from "react-native";
import { devicesInUse } from "@/tests/support/devicesInUse";
import { add, tablesWith } from "@/tests/support/ledgers";
import { openApp, tap } from "@/tests/support/phoneApp";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
const share = jest.mocked(shareAsync);

async function openPrint(fill) {
	share.mockReset();
	await openApp(fill);
	await tap("More");
	await tap("Print labels");
	await previewsDrawn();
}

/** Pictures arrive in the background: one for each label of the first sheet, and the first again, enlarged. */
const previewsDrawn = () =>
	waitFor(() => {
		const [, labels = "0", medium] =
			/^(\d+) labels? on (.*)/.exec(
				screen.queryByText(/^\d+ labels? on /)?.props.children,
			) ?? [];
		const expected = medium?.includes("sheet")
			? Number(labels) + 1
			: Math.min(1, Number(labels));
		expect(screen.UNSAFE_queryAllByType(Image).length).toBe(expected);
	});

async function choose(option: string | RegExp) {
	await tap(option, "radio");
	await previewsDrawn();
}

const withDevices = (count: number) => (ledger) =>
	ledger.store.replaceAll(tablesWith(devicesInUse(count)));

async function sharedPageSizes() {
	await tap("Share PDF");
	await waitFor(() => expect(share).toHaveBeenCalled());
	const bytes = await new File(share.mock.calls[0][0]).bytes();
	const pdf = await PDFDocument.load(new Uint8Array(bytes));
	await waitFor(() =>
		expect(screen.getByRole("button", { name: "Share PDF" })).toBeEnabled(),
	);
	return pdf.getPages().map((page) => page.getSize());
}

test("a start position spills onto a second A4 sheet, which reaches the share sheet", async () => {
	await openPrint(withDevices(21));
	expect(screen.getByText("21 labels on 1 sheet")).toBeOnTheScreen();
	await tap("Start later");
	expect(screen.getByText("21 labels on 2 sheets")).toBeOnTheScreen();
	const sizes = await sharedPageSizes();
	const [uri, options] = share.mock.calls[0];
	expect(uri).toMatch(/labels-Avery-L7160\.pdf$/);
	expect(options).toEqual({ mimeType: "application/pdf" });
	const a4 = { width: expect.closeTo(595.28), height: expect.closeTo(841.89) };
	expect(sizes).toEqual([a4, a4]);
});

test("a roll takes a page for each label, and no start position", async () => {
	await openPrint(withDevices(3));
	await tap("Start later");
	await choose("Rolls and tapes");
	await choose(/^Brother DK-11209/);
	expect(screen.getByText("3 labels on a roll")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Start later" })).toBeNull();
	expect(screen.queryByRole("radio", { name: /^Avery/ })).toBeNull();
	const label = { width: expect.closeTo(175.75), height: expect.closeTo(82.2) };
	expect(await sharedPageSizes()).toEqual([label, label, label]);
	await choose("Sheets");
	expect(screen.getByText("3 labels on 1 sheet")).toBeOnTheScreen();
});

test("sheets and rolls each remember their stock, from one visit to the next", async () => {
	const chosen = (name) => screen.getByRole("radio", { name, checked: true });
	await openPrint(withDevices(1));
	await choose("Sheets");
	await choose(/^Avery L6009/);
	await choose("Rolls and tapes");
	await choose(/^Brother TZe/);
	await choose("Sheets");
	expect(chosen(/^Avery L6009/)).toBeOnTheScreen();
	await tap("Back");
	await tap("More");
	await tap("Print labels");
	await choose("Rolls and tapes");
	expect(chosen(/^Brother TZe/)).toBeOnTheScreen();
	await choose("Sheets");
	await choose(/^Avery L7160/);
});

test("an ID that format 1 stored with half a surrogate pair is pointed out, and fails no sheet", async () => {
	const [first, second] = devicesInUse(2);
	await openPrint((ledger) =>
		ledger.store.replaceAll(
			tablesWith([
				{
					...first,
					name: "NAS\ud83d",
					qrId: "EQ-\ud83d",
					status: "InOperation",
				},
				second,
			]),
		),
	);
	expect(screen.getByText(/holds a broken character/)).toBeOnTheScreen();
	expect(await sharedPageSizes()).toHaveLength(1);
});

test("a share that fails is shown, and can be tried again", async () => {
	await openPrint(withDevices(1));
	share.mockRejectedValue(new Error("No space left on device"));
	await tap("Share PDF");
	expect(await screen.findByText(/^Storage is full/)).toBeOnTheScreen();
	expect(
		await screen.findByRole("button", { name: "Share PDF" }),
	).toBeEnabled();
});

test("a long ID is pointed out only on stock too small for it", async () => {
	await openPrint((ledger) =>
		add(ledger, "NAS", { qrId: "https://it.example/hardware/42" }),
	);
	expect(screen.queryByText(/very fine/)).toBeNull();
	await choose(/^Avery L7651/);
	expect(screen.getByText(/very fine/)).toBeOnTheScreen();
});

test("an empty list has nothing to print, and a way back", async () => {
	await openPrint(withDevices(0));
	expect(screen.getByText("No labels to print")).toBeOnTheScreen();
	await tap("Back to the list");
	expect(screen.getByRole("heading", { name: "Equipment" })).toBeOnTheScreen();
});

test("Discarded devices are left out, and counted", async () => {
	await openPrint((ledger) => {
		add(ledger, "Kept");
		add(ledger, "Old 1", { status: "Discarded" });
		add(ledger, "Old 2", { status: "Discarded" });
	});
	expect(screen.getByText("1 label on 1 sheet")).toBeOnTheScreen();
	expect(screen.getByText("2 Discarded devices left out")).toBeOnTheScreen();
});
