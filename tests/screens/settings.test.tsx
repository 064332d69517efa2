import { act, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { ledger } from "@/config/ledger";
import { formatMoment } from "@/domain/days";
import { photoFiles } from "@/services/platform/photoFiles";
import { typeSearch } from "@/stores/listFilter";
import { fillEveryTable } from "@/tests/support/backups";
import { offerDocument } from "@/tests/support/fakeDocuments";
import { add, contentsOf } from "@/tests/support/ledgers";
import {
	openApp,
	press,
	tap,
	type,
	untilStill,
} from "@/tests/support/phoneApp";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

async function openSettings() {
	await tap("More");
	await tap("Settings");
}

async function createBackup() {
	await openApp();
	await act(() => fillEveryTable(ledger, photoFiles));
	await openSettings();
	await tap("Create backup");
	await tap("Yes");
	await screen.findByText("Backup saved");
	return new File(jest.mocked(shareAsync).mock.lastCall[0]).bytes();
}

async function pickToRestore(bytes: Uint8Array) {
	const copy = offerDocument("backup.zip", bytes);
	await tap("Restore a backup");
	return copy;
}

const photoBytes = () =>
	Promise.all(
		ledger.store.list("photos").map((it) => photoFiles.read(it.filePath)),
	);

afterEach(() => jest.restoreAllMocks());

test("back up, delete all data and restore, through the phone's files", async () => {
	const archive = await createBackup();
	const [{ devices }, bytes] = [contentsOf(ledger), await photoBytes()];
	expect(
		screen.getByText(formatMoment(ledger.settings().lastBackupAt)),
	).toBeOnTheScreen();

	await tap("Delete all data");
	await screen.findByText(
		/^3 devices, 3 photos, 2 rounds and 1 closed year are removed/,
	);
	await tap("Delete everything");
	await screen.findByText("No equipment yet");
	await waitFor(async () => expect(await photoFiles.list()).toEqual([]));

	await openSettings();
	act(() => typeSearch("a search of the old ledger"));
	const copy = await pickToRestore(archive);
	await tap("Replace all data");
	await screen.findByRole("button", { name: /^Printer-01/ });
	expect(contentsOf(ledger).devices).toEqual(devices);
	expect(await photoBytes()).toEqual(bytes);
	expect([copy.copies(), copy.original.exists]).toEqual([0, true]);
});

test("a restore that is refused, declined, cancelled or out of space changes nothing", async () => {
	const archive = await createBackup();
	const [before, paths] = [contentsOf(ledger), await photoFiles.list()];
	async function expectNoTrace(copy) {
		await waitFor(() =>
			expect([copy.copies(), copy.original.exists]).toEqual([0, true]),
		);
		expect(contentsOf(ledger)).toEqual(before);
		expect(await photoFiles.list()).toEqual(paths);
	}

	let copy = await pickToRestore(archive.subarray(0, 500));
	await screen.findByText(/This backup is cut short/);
	await expectNoTrace(copy);

	copy = await pickToRestore(archive);
	await screen.findByText("Restore this backup?");
	await tap("Cancel");
	await expectNoTrace(copy);

	let finishWrite;
	const write = jest.spyOn(photoFiles, "write").mockReturnValueOnce(
		new Promise((resolve) => {
			finishWrite = resolve;
		}),
	);
	copy = await pickToRestore(archive);
	await press("Replace all data");
	await screen.findByRole("progressbar", { name: "Restoring" });
	await waitFor(() => expect(write).toHaveBeenCalled());
	await press("Cancel");
	finishWrite();
	await untilStill();
	await screen.findByText("Restoring was cancelled");
	await expectNoTrace(copy);
	expect(write).toHaveBeenCalledTimes(1);

	write.mockRejectedValue(new Error("No space left on device"));
	copy = await pickToRestore(archive);
	await tap("Replace all data");
	await screen.findByText(/^Storage is full/);
	await expectNoTrace(copy);
});

test("each setting is refused beside its field, or saved", async () => {
	await openApp((target) => add(target, "Sales-01", { purchasePrice: 3140 }));
	await openSettings();
	for (const [row, field, bad, problem, good] of [
		[/^Currency symbol/, "Currency symbol", "1", /without digits/, "€"],
		[/^QR ID prefix/, "QR ID prefix", "X".repeat(21), /at most 20/, "IT-"],
		[/^Printer/, "Useful life", "0", /from 1 to 50/, "7"],
	] as const) {
		await tap(row);
		await type(field, bad);
		await tap("Save");
		expect(screen.getByText(problem)).toBeOnTheScreen();
		await type(field, good);
		await tap("Save");
	}
	await tap(/^Decimals/);
	await tap(/^0 decimals/, "radio");
	expect(screen.getByText(/Sales-01 costs €31.40/)).toBeOnTheScreen();
	await tap(/^Decimals/);
	await tap(/^1 decimal/, "radio");

	expect(screen.getByText(/gets IT-000002/)).toBeOnTheScreen();
	expect(ledger.settings()).toMatchObject({
		currencySymbol: "€",
		currencyDecimals: 1,
		defaultLife: { PC: 4, Printer: 7 },
	});
	expect(ledger.index.byQrId("EQ-000001").purchasePrice).toBe(314);
});
