import { act, fireEvent, screen } from "@testing-library/react-native";
import { ledger } from "@/config/ledger";
import { pickImage } from "@/services/platform/pickImage";
import { readCodesIn } from "@/services/platform/readImage";
import { preferences } from "@/services/platform/storage";
import { cachedPicture } from "@/tests/support/fakePictures";
import { add } from "@/tests/support/ledgers";
import { openApp, scan, tap, type } from "@/tests/support/phoneApp";

jest.mock("@/services/platform/pickImage");
jest.mock("@/services/platform/readImage");
jest.mock("@/actions/handOver");

const [A, B, C, D, E] = [1, 2, 3, 4, 5].map((at) => `EQ-00000${at}`);
const open = () =>
	openApp((target) => {
		add(target, "Alpha", { user: "Kim", serial: "PF3K9Z2A" });
		add(target, "Bravo", { user: "Kim" });
		add(target, "Charlie", { location: "Hall" });
		add(target, "Delta", { location: "Hall" });
		add(target, "Echo", { status: "Discarded" });
	});
const all = (key: string) => ledger.store.list("devices").map((it) => it[key]);
const heading = (name: string) => screen.findByRole("heading", { name });
const bar = (data: string) => ({ type: "code128", data });

async function hold(name: RegExp) {
	const row = await screen.findByRole("button", { name });
	await act(async () => fireEvent(row, "longPress"));
}

async function give(action: string, value: string) {
	await tap(action);
	await type("Search", value);
	await tap(`${value}, New`);
}

async function selectTwo() {
	await open();
	await hold(/^Alpha/);
	await tap(/^Bravo/);
}

async function scanSeveral(...events) {
	await open();
	await tap("Scan");
	await tap("Scan several", "switch");
	await scan(...events);
}

let nowMs: number;
beforeEach(() => {
	preferences.clearAll();
	preferences.set("camera.barcodes", "true");
	nowMs = Date.now();
	jest.spyOn(Date, "now").mockImplementation(() => nowMs);
});
afterEach(() => jest.mocked(Date.now).mockRestore());

describe("on the list", () => {
	test("a leaver's devices take no part in the move of a room", async () => {
		await selectTwo();
		await tap("User");
		await tap("Nobody");
		await type("Search", "hall");
		await heading("Equipment");
		await hold(/^Charlie/);
		await tap("Select all");
		await screen.findByRole("button", { name: "Add to the last 2" });
		await give("Location", "Annex");
		expect(all("location")).toEqual([null, null, "Annex", "Annex", null]);
	});

	test("a spent selection serves again, and a row of it unticks and comes back", async () => {
		await selectTwo();
		await give("User", "Noor");
		await tap(/^Bravo/);
		await heading("1 selected");
		await tap(/^Bravo/);
		await give("Location", "Annex");
		expect(all("location")).toEqual(["Annex", "Annex", "Hall", "Hall", null]);
	});

	test.each([
		["a change", ["User", "Nobody"]],
		["a change of nothing", ["User", /^Kim/]],
		["labels", ["Labels", "Back"]],
		["an export", ["More", "Export"]],
	])("%s spends it, and the message joins the next to it", async (_, taps) => {
		await selectTwo();
		for (const name of taps) await tap(name);
		await tap(/^Charlie/);
		await heading("1 selected");
		await tap(/^Delta/);
		await tap("Add to the last 2");
		await heading("4 selected");
		await tap(/^Echo/);
		await heading("5 selected");
	});

	test.each([
		["Cancel", ["User", "Cancel", "More", "Start a round of these", "Cancel"]],
		["Undo", ["User", "Nobody", "Undo"]],
	])("%s leaves it unspent", async (_, taps) => {
		await selectTwo();
		for (const name of taps) await tap(name);
		await tap(/^Charlie/);
		await heading("3 selected");
	});

	test("Undo of a second action leaves it spent by the first", async () => {
		await selectTwo();
		await give("User", "Noor");
		await give("Location", "Annex");
		await tap("Undo");
		await tap(/^Charlie/);
		await heading("1 selected");
		await tap("End selection");
		expect(screen.queryByText("Add to the last 2")).toBeNull();
	});

	test("Select all starts a new one, without what the batch took off the list", async () => {
		await open();
		await type("Search", "kim");
		await hold(/^Alpha/);
		await tap("User");
		await tap("Nobody");
		await screen.findByText("1 hidden");
		await tap("Select all");
		await give("Location", "Annex");
		expect(all("location")).toEqual([null, "Annex", "Hall", "Hall", null]);
	});

	test("every panel says how many are hidden", async () => {
		const warning = "1 selected device is hidden by the search or a filter.";
		await selectTwo();
		await type("Search", "alpha");
		await screen.findByText("1 hidden");
		for (const action of ["User", "Location", "Status"]) {
			await tap(action);
			screen.getByText(warning);
			await tap("Cancel");
		}
		await tap("More");
		screen.getByText(warning);
		await tap("Start a round of these");
		expect(screen.getByText(warning)).toBeOnTheScreen();
	});
});

describe("in Scan several", () => {
	test("the second hire gets only what was scanned for them", async () => {
		await scanSeveral(A, B);
		await give("User", "Noor");
		await scan(C, D);
		await screen.findByRole("button", { name: "Add to the last 2" });
		await give("User", "Omar");
		expect(all("user")).toEqual(["Noor", "Noor", "Omar", "Omar", null]);
		await tap("Undo");
		await scan(E);
		await screen.findByText("3 scanned");
	});

	test.each([
		[[A, bar("1P20XW")], "Added"],
		[[bar("1P20XW"), A], "Added"],
		[[A, "https://maker.example/1"], "Added"],
		[[A, bar("SPF3K9Z2A")], "Added"],
		[[A, "MT:20XW SN:77"], "Added · other code skipped"],
		[[A, "EQ-000777"], "Unknown code, skipped"],
	])("%j, a code a frame, reads %s", async (frames, words) => {
		await scanSeveral();
		for (const frame of frames) await scan(frame);
		screen.getByText("1 scanned");
		expect(screen.getByText(words)).toBeOnTheScreen();
	});

	test("a Discarded device is named so, also after the next scan", async () => {
		await scanSeveral(E);
		screen.getByText("Added, but Discarded");
		await scan(A);
		screen.getByText("1 Discarded");
		await tap("User");
		expect(screen.getByText("1 scanned device is Discarded.")).toBeVisible();
	});

	test("a prefixed serial joins after a tap", async () => {
		await scanSeveral(B, bar("SPF3K9Z2A"));
		screen.getByText("1 scanned");
		await tap("Add Alpha");
		expect(screen.getByText("2 scanned")).toBeOnTheScreen();
	});

	test("labels that are in view when it is switched on join", async () => {
		await open();
		await tap("Scan");
		await scan(A, B);
		await tap("Scan several", "switch");
		await scan(A, B);
		expect(screen.getByText("2 scanned")).toBeOnTheScreen();
	});

	test("every label of a photo joins, by way of the options that the actions have displaced", async () => {
		jest
			.mocked(pickImage)
			.mockResolvedValue({ uri: cachedPicture("4000x3000") } as any);
		jest
			.mocked(readCodesIn)
			.mockResolvedValue([
				...[A, B, B, C, "STICKER-1"].map((data) => ({ data })),
				bar("1P20XW"),
			]);
		await scanSeveral(D);
		expect(screen.queryByText("From photo")).toBeNull();
		await tap("Scan options");
		await tap("From photo");
		await screen.findByText("4 scanned");
		screen.getByText("3 devices · 1 code skipped");
	});

	test("Back asks about an unused list, and not about a spent one", async () => {
		await scanSeveral(A, B);
		await tap("Back");
		await tap("Keep scanning");
		await tap("Back");
		await tap("Leave");
		await tap("Scan");
		await tap("Scan several", "switch");
		await scan(C);
		screen.getByText("1 scanned");
		await tap("More");
		await tap("Start a round of these");
		await tap("Start round");
		await screen.findByText("0 / 1");
		expect(screen.queryByText("Leave this list?")).toBeNull();
		expect(screen.queryByText("1 scanned", { hidden: true })).toBeNull();
	});
});
