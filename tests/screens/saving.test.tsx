import { act, screen, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { handOver } from "@/actions/handOver";
import { ledger } from "@/config/ledger";
import { checkBackup } from "@/services/backup/restoreBackup";
import { editDevice } from "@/services/ledger/devices";
import { updateSettings } from "@/services/ledger/settings";
import { pickFolder } from "@/services/platform/folder";
import { useBackupHabit } from "@/stores/backupHabit";
import { backupOf, quietly, sourceOf } from "@/tests/support/backups";
import { offerDocument } from "@/tests/support/fakeDocuments";
import { add, memoryLedger } from "@/tests/support/ledgers";
import { openApp, tap } from "@/tests/support/phoneApp";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const folder = new Directory(Paths.document, "Chosen");
const saved = () => folder.list() as File[];
const daysAgo = (days: number) => new Date(Date.now() - days * 864e5);
let picker: jest.SpyInstance;

beforeEach(() => {
	if (folder.exists) folder.delete();
	folder.create();
	picker = jest
		.spyOn(Directory, "pickDirectoryAsync")
		.mockResolvedValue(folder);
	useBackupHabit.setState({ hasChanged: true, folder: null, putOffAt: null });
});

afterEach(() => {
	jest.restoreAllMocks();
	jest.mocked(shareAsync).mockClear();
});

async function openSettings() {
	await openApp((target) => add(target, "Sales-01"));
	await tap("More");
	await tap("Settings");
}

const untilIdle = () =>
	waitFor(() =>
		expect(screen.getByRole("button", { name: "Create backup" })).toBeEnabled(),
	);

test("Save to folder counts as a backup, and never overwrites an earlier one", async () => {
	await openSettings();
	await tap("Save to folder");
	await screen.findByText(/^Backup saved as equipment-backup-[\d-]{10}\.zip$/);
	await tap("Save to folder");
	await screen.findByText(
		/^Backup saved as equipment-backup-[\d-]{10}-2\.zip$/,
	);

	const dates = [];
	for (const file of saved())
		dates.push(
			(await checkBackup(sourceOf(await file.bytes()), quietly)).createdAt,
		);
	expect(new Set(dates).size).toBe(2);
	expect(ledger.settings().lastBackupAt).toBe(dates.sort()[1]);
	expect(shareAsync).not.toHaveBeenCalled();
});

test.each([
	"The file picker was cancelled by the user",
	"File picking was cancelled by the user",
])("a picker that says %p saves nothing, and says nothing", async (words) => {
	picker.mockRejectedValue(new Error(words));
	await openSettings();
	await tap("Save to folder");
	await waitFor(() => expect(picker).toHaveBeenCalled());
	await untilIdle();
	expect(screen.queryByRole("alert")).toBeNull();
	expect(screen.queryByText(/did not work/)).toBeNull();
	expect([saved(), ledger.settings().lastBackupAt]).toEqual([[], null]);
});

test.each([
	["refuses", "Failed to create file", /did not take the file/],
	["fills up", "write failed: ENOSPC", /^Storage is full/],
])(
	"a folder that %s keeps only its own files, and it is no backup",
	async (_how, failure, message) => {
		new File(folder, "older.zip").write("An older backup");
		jest.spyOn(File.prototype, "copy").mockImplementation(async function () {
			if (!failure.includes("create")) new File(folder, this.name).write("PK");
			throw new Error(failure);
		});
		useBackupHabit.setState({ folder: folder.uri });
		await openSettings();
		await tap("Save to folder");
		await screen.findByText(message);
		expect(saved().map(({ name }) => name)).toEqual(["older.zip"]);
		expect(ledger.settings().lastBackupAt).toBeNull();
		expect(useBackupHabit.getState().folder).toBeNull();
	},
);

test.each([
	["late is a backup", 600, /^Backup saved as/],
	["never is kept, and the app says so", undefined, /has not confirmed/],
])(
	"a copy whose size a cloud folder reports %s",
	async (_how, lateMs, message) => {
		jest.spyOn(File.prototype, "copy").mockImplementation(async function () {
			const [copy, bytes] = [new File(folder, this.name), await this.bytes()];
			copy.create();
			if (lateMs) setTimeout(() => copy.write(bytes), lateMs);
		});
		await openSettings();
		await tap("Save to folder");
		await screen.findByText(message);
		expect(saved()).toHaveLength(1);
		expect(ledger.settings().lastBackupAt !== null).toBe(Boolean(lateMs));
	},
);

test("a folder from before the launch is open on Android alone, whose picker gets no start folder", async () => {
	const earlier = new Directory(Paths.document, "Earlier");
	earlier.create({ idempotent: true });
	useBackupHabit.setState({ folder: earlier.uri });
	await openApp((target) => [
		add(target, "Sales-01"),
		updateSettings(ledger, { lastBackupAt: daysAgo(20).toISOString() }),
	]);
	await tap("Back up");
	await screen.findByText(/^Backup saved as/);
	if (Platform.OS === "ios") {
		expect(picker.mock.calls).toEqual([[earlier.uri]]);
		return;
	}
	expect([picker.mock.calls, earlier.list().length]).toEqual([[], 1]);
	await tap("More");
	await tap("Settings");
	await tap("Save to folder");
	expect(picker.mock.calls).toEqual([[undefined]]);
});

test("a shared backup counts only after a yes, or once it is in a folder", async () => {
	await openSettings();
	await tap("Create backup");
	await screen.findByText("Did you save it?");
	await tap("No");
	expect(ledger.settings().lastBackupAt).toBeNull();

	await tap("Create backup");
	await tap("Save to folder instead");
	await screen.findByText(/^Backup saved as/);
	expect(saved()).toHaveLength(1);
	expect(ledger.settings().lastBackupAt).not.toBeNull();
});

test("an export opens the share sheet at once, and can then go to a folder", async () => {
	await openApp();
	const bytes = new Uint8Array([1, 2, 3]);
	await act(() =>
		handOver({ name: "labels.pdf", mimeType: "application/pdf", bytes }),
	);
	expect(shareAsync).toHaveBeenCalledTimes(1);
	await tap("Save to folder");
	await screen.findByText("Saved as labels.pdf");
	expect(await saved()[0].bytes()).toEqual(bytes);
});

test("the reminder backs up in a tap to the last folder, and asks for one that is closed", async () => {
	const age = () =>
		updateSettings(ledger, { lastBackupAt: daysAgo(20).toISOString() });
	useBackupHabit.setState({ folder: await pickFolder() });
	picker.mockClear();
	await openApp((target) => [add(target, "Sales-01"), age()]);
	await screen.findByText("No backup for 20 days");
	await tap("Back up");
	await screen.findByText(/^Backup saved as/);
	expect(picker).not.toHaveBeenCalled();
	expect(screen.queryByText(/^No backup/)).toBeNull();

	act(() => updateSettings(ledger, { sortKey: "ip" }));
	expect(useBackupHabit.getState().hasChanged).toBe(false);
	act(() => {
		editDevice(ledger, ledger.store.list("devices")[0].id, { user: "Kim" });
		age();
		useBackupHabit.setState({ folder: `${folder.uri}gone/` });
	});
	await tap("Back up");
	await waitFor(() => expect(saved()).toHaveLength(2));
	await screen.findByText(/-2\.zip$/);
	expect(picker).toHaveBeenCalledTimes(1);
});

test.each([
	["goes on 1,000 higher", false, "EQ-001003"],
	["goes straight on if that is declined", true, "EQ-000003"],
])("after a lost phone, the numbering %s", async (_how, declines, next) => {
	const lost = { ...memoryLedger(), now: () => daysAgo(3) };
	for (const name of ["First", "Second"]) add(lost, name);
	await openSettings();
	offerDocument("backup.zip", await backupOf(lost));
	await tap("Restore a backup");
	const name = /^Number new devices 1,000 higher/;
	expect(await screen.findByRole("checkbox", { name })).toBeChecked();
	if (declines) await tap(name, "checkbox");
	await tap("Replace all data");
	await screen.findByText(/^Restored 2 devices/);
	await act(async () => expect(add(ledger, "New").qrId).toBe(next));
	expect(useBackupHabit.getState().hasChanged).toBe(true);
});
