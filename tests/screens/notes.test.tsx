import { act, fireEvent, screen } from "@testing-library/react-native";
import { ledger } from "@/config/ledger";
import { formatDay, localDay } from "@/domain/days";
import { addNote, notesOf } from "@/services/ledger/datedNotes";
import { updateSettings } from "@/services/ledger/settings";
import { add, contentsOf } from "@/tests/support/ledgers";
import { openApp, tap, type } from "@/tests/support/phoneApp";

const first = () => ledger.store.list("devices")[0];
const today = () => formatDay(localDay(ledger.now()));
const button = (name) => screen.queryByRole("button", { name });

async function openDevice(fields = {}, fill?) {
	await openApp((target) => {
		const device = add(target, "Laptop", fields);
		fill?.(device);
	});
	await tap(/^Laptop/);
}

async function selectAll() {
	const [row] = await screen.findAllByRole("button", { name: /^Laptop/ });
	await act(async () => fireEvent(row, "longPress"));
	await tap("Select all");
}

function failNotes() {
	const { add: store } = ledger.store;
	jest.spyOn(ledger.store, "add").mockImplementation((table, row: any) => {
		if (table === "datedNotes") throw new Error("The disk failed");
		store(table, row);
	});
}

afterEach(() => jest.restoreAllMocks());

test("a repair's note shows under the status, where it is corrected, deleted and brought back", async () => {
	await openDevice();
	await tap("Under Maintenance", "radio");
	await tap("Add note");
	await tap("Save");
	await screen.findByText("Say what happened.");
	await type("What happened", "Keyboard dead");
	await tap("Save");
	await tap(`Since ${today()} · Keyboard dead`);
	await type("What happened", "Keyboard dead,\nsent back");
	await tap("Save");
	await tap(`Since ${today()} · Keyboard dead, sent back`);
	await tap("Delete note");
	await screen.findByText("Laptop: note deleted");
	expect(notesOf(ledger, first().id)).toEqual([]);
	await tap("Undo");
	await screen.findByText(`Since ${today()} · Keyboard dead, sent back`);
});

test("an old note under a new status says its own day", async () => {
	await openDevice({}, ({ id }) =>
		addNote(ledger, id, { text: "New battery", day: "2020-03-03" }),
	);
	await tap("Under Maintenance", "radio");
	await screen.findByText(`Since ${today()} · 3 Mar 2020: New battery`);
});

test("a note that fails to be stored keeps its text, for one device and for several", async () => {
	await openDevice({ status: "Discarded" });
	const before = contentsOf(ledger);
	failNotes();
	async function tryToSave(reopen?) {
		await tap("Add note");
		await type("What happened", "Certificate 77");
		await tap("Save");
		await reopen?.();
		expect(screen.getByDisplayValue("Certificate 77")).toBeTruthy();
		expect(contentsOf(ledger)).toEqual(before);
		await tap("Cancel");
		await tap("Discard");
	}
	await tryToSave();
	await tap("Back");
	await selectAll();
	await tap("More");
	await tryToSave(async () => {
		await tap("OK");
		await tap("More");
		await tap("Add note");
	});
});

test("a note that is typed and then discarded leaves the selection unspent", async () => {
	await openApp((target) => {
		add(target, "Laptop");
		add(target, "Monitor");
	});
	const row = await screen.findByRole("button", { name: /^Laptop/ });
	await act(async () => fireEvent(row, "longPress"));
	await tap("More");
	await tap("Add note");
	await type("What happened", "Certificate 77");
	await tap("Cancel");
	await tap("Discard");
	await tap(/^Monitor/);
	await screen.findByText("2 selected");
});

test("Due back shows only with a user, and a new user's message says that it went", async () => {
	await openDevice({ user: "Kim", dueBack: "2020-03-03" });
	await screen.findByRole("button", { name: "Overdue: due 3 Mar 2020" });
	await tap("User, Kim");
	await tap("Nobody");
	await screen.findByText("Laptop: user cleared · Due back cleared");
	expect(button(/Overdue|^Due back/)).toBeNull();
	await tap("Undo");
	await tap("Discarded", "radio");
	await screen.findByText("Laptop is now Discarded · Due back cleared");
	expect(button(/Overdue|^Due back/)).toBeNull();
});

test("the list's line counts overdue loans unless a backup is due, and a tap lists them all", async () => {
	await openApp((target) => {
		add(target, "Laptop 1", { user: "Kim", dueBack: "2020-03-03" });
		add(target, "Laptop 2", { user: "Lee", dueBack: "2020-03-04" });
		add(target, "Laptop 3", { user: "Lee", dueBack: "2199-01-01" });
		add(target, "Laptop 4");
	});
	await type("Search", "kim");
	await tap("2 overdue");
	expect(screen.getAllByRole("button", { name: /^Laptop/ })).toHaveLength(2);
	expect(button("2 overdue")).toBeNull();
	await tap("Clear");
	await tap(/^Filter/);
	await tap(/^On loan/);
	expect(screen.getAllByRole("button", { name: /^Laptop/ })).toHaveLength(3);

	await screen.findByText("2 overdue");
	act(() => updateSettings(ledger, { lastBackupAt: "2020-01-01T00:00:00Z" }));
	await screen.findByText(/^No backup for/);
	expect(button("2 overdue")).toBeNull();

	await selectAll();
	await tap("User");
	await tap(/^Lee/);
	await screen.findByText(/given to Lee.* · Due back cleared$/);
	await tap("User");
	await tap("Nobody");
	await screen.findByText(/taken back · Due back cleared on 2 devices$/);
});
