import { act, fireEvent, screen } from "@testing-library/react-native";
import * as haptics from "expo-haptics";
import { Platform } from "react-native";
import * as rows from "@/components/ui/ListRow";
import { ledger } from "@/config/ledger";
import { deleteDevice } from "@/services/ledger/devices";
import { add, contentsOf } from "@/tests/support/ledgers";
import { openApp, pressBack, scan, tap, type } from "@/tests/support/phoneApp";

const NAMES = ["Alpha", "Bravo", "Charlie"];
const openThree = () =>
	openApp((target) => {
		for (const name of NAMES) add(target, name, { user: "Kim" });
	});
const users = () => ledger.store.list("devices").map(({ user }) => user);
const heading = (name: string) => screen.findByRole("heading", { name });

async function hold(name: RegExp) {
	const row = await screen.findByRole("button", { name });
	await act(async () => fireEvent(row, "longPress"));
}

afterEach(() => jest.restoreAllMocks());

test("a selection survives a search, and a tap redraws one row", async () => {
	await openThree();
	await hold(/^Alpha/);
	const drawn = jest.spyOn(rows, "ListRow");
	await type("Search", "a");
	await screen.findByRole("button", { name: /^Bravo/ });
	drawn.mockClear();
	await tap(/^Bravo/);
	expect(drawn.mock.calls.map(([{ title }]) => title)).toEqual(["Bravo"]);
	expect(screen.getAllByRole("button", { selected: true })).toHaveLength(2);

	await type("Search", "charlie");
	await screen.findByText("2 hidden");
	await tap("Select all");
	await heading("3 selected");
});

test("a device deleted meanwhile is skipped and counted, and the selection stays", async () => {
	await openThree();
	await hold(/^Alpha/);
	await tap("Select all");
	await tap("User");
	act(() => deleteDevice(ledger, ledger.store.list("devices")[1].id));
	await tap("Nobody");
	await screen.findByText("2 devices taken back · 1 deleted meanwhile");
	expect(users()).toEqual([null, null]);
	await tap("User");
	await tap("Nobody");
	await screen.findByText("Nothing to change");
	await heading("2 selected");
});

test("a batch that fails changes nothing, and keeps the selection", async () => {
	await openThree();
	await hold(/^Alpha/);
	await tap("Select all");
	const before = contentsOf(ledger);
	const { put } = ledger.store;
	jest.spyOn(ledger.store, "put").mockImplementation((table, row: any) => {
		if (row.name === "Charlie") throw new Error("The disk failed");
		put(table, row);
	});
	await tap("User");
	await tap("Nobody");
	await screen.findByRole("button", { name: "OK" });
	expect(contentsOf(ledger)).toEqual(before);
	await heading("3 selected");
});

(Platform.OS === "android" ? test : test.skip)(
	"Back ends a selection",
	async () => {
		await openThree();
		await hold(/^Alpha/);
		await tap("Status");
		await pressBack();
		await heading("1 selected");
		await pressBack();
		await heading("Equipment");
	},
);

test("neither a search nor a selection outlives the last device", async () => {
	await openApp((target) => add(target, "Alpha"));
	await type("Search", "alpha");
	await hold(/^Alpha/);
	act(() => deleteDevice(ledger, ledger.store.list("devices")[0].id));
	act(() => void add(ledger, "Bravo"));
	await screen.findByRole("button", { name: /^Bravo/ });
	await heading("Equipment");
});

test("Scan several gathers each label once with a pulse, skips the unknown, and is off at each opening", async () => {
	const pulses = jest.spyOn(haptics, "notificationAsync");
	await openThree();
	await tap("Scan");
	await tap("Scan several", "switch");
	await scan("EQ-000001", "EQ-000002", "EQ-000001", "EQ-000003");
	await screen.findByText("3 scanned");
	expect(pulses.mock.calls).toEqual(NAMES.map(() => ["success"]));
	await scan("EQ-000777");
	await screen.findByText("Unknown code, skipped");

	await tap("Show list");
	await tap("Take out Bravo");
	await tap("Close");
	await tap("User");
	// A label that drifts into view does not join a list that is being answered for.
	await scan("eq-000002");
	await tap("Nobody");
	expect(users()).toEqual([null, "Kim", null]);

	await tap("Back");
	await tap("Scan");
	await screen.findByRole("switch", { name: "Scan several", checked: false });
});
