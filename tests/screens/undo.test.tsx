import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { changeSelection } from "@/actions/changeSelection";
import { saveEdit } from "@/actions/saveDevice";
import { ledger } from "@/config/ledger";
import { editing } from "@/services/ledger/batch";
import { addPhoto } from "@/services/ledger/photos";
import { openRound } from "@/services/ledger/roundMembership";
import { finishRound, startRound } from "@/services/ledger/rounds";
import { photoFiles } from "@/services/platform/photoFiles";
import { dismissToast } from "@/stores/toast";
import { useWhereabouts } from "@/stores/whereabouts";
import { add, contentsOf } from "@/tests/support/ledgers";
import { openApp, scan, tap, type, untilStill } from "@/tests/support/phoneApp";
import { importFile, lines } from "@/tests/support/spreadsheets";
import { StorageFull } from "@/utils/failure";

afterEach(() => jest.restoreAllMocks());

const idOf = (qrId: string) => ledger.index.byQrId(qrId).id;
const rename = (qrId: string, name: string) => saveEdit(idOf(qrId), { name });
const undos = () => screen.queryAllByRole("button", { name: /^Undo, / });

async function openRecentChanges() {
	act(dismissToast);
	await tap("More");
	await tap("Recent changes");
}

async function openRoundOfTwo() {
	await openApp((target) => {
		add(target, "Laptop", { location: "Office" });
		add(target, "Retired", { status: "Discarded" });
		startRound(target, "Annual");
	});
}

async function expectUndone(doIt: () => Promise<unknown>) {
	const before = contentsOf(ledger);
	await doIt();
	expect(contentsOf(ledger)).not.toEqual(before);
	await tap("Undo");
	expect(contentsOf(ledger)).toEqual(before);
}

test("on a round's card, Undo takes back the last act and no more", async () => {
	await openRoundOfTwo();
	act(() =>
		useWhereabouts.setState({ roundId: openRound(ledger).id, place: "Lab" }),
	);
	await tap("Inventory", "tab");
	await tap("Scan");
	await scan("EQ-000001");
	await expectUndone(() => tap(/^Move/));
	expect(ledger.store.count("checks")).toBe(1);

	await scan("EQ-000002");
	await expectUndone(() => tap("Return to operation"));

	await scan("STICKER-1");
	await tap("Use for an existing device");
	await tap(/^Laptop/);
	await expectUndone(() => tap("Replace label"));
});

test("a status tap in a round leaves no trace once undone, also from the screen before", async () => {
	await openRoundOfTwo();
	await tap(/^Retired/);
	await expectUndone(async () => {
		await tap("In Operation", "radio");
		await tap("Back");
	});
});

test("a deleted device returns with its photo, whose file stays for as long as its Undo", async () => {
	await openRoundOfTwo();
	const { id } = ledger.index.byQrId("EQ-000001");
	await act(() => addPhoto(ledger, photoFiles, id, new Uint8Array(3)));
	async function deleteLaptop() {
		await tap(/^Laptop/);
		await tap("Delete");
		await screen.findByText("Delete Laptop?");
		await act(async () =>
			fireEvent.press(screen.getAllByRole("button", { name: "Delete" }).at(-1)),
		);
	}
	await expectUndone(deleteLaptop);
	await deleteLaptop();
	const renames = (count: number) =>
		act(async () => {
			for (let n = 0; n < count; n++) rename("EQ-000002", `${count}-${n}`);
			await new Promise((resolve) => setTimeout(resolve, 100));
		});
	// The first delete leaves the list here, and must not take the file with it.
	await renames(19);
	expect(await photoFiles.list()).toHaveLength(1);
	await renames(1);
	await waitFor(async () => expect(await photoFiles.list()).toEqual([]));
});

describe("Recent changes", () => {
	test("undoes several acts in reverse order, and keeps one that had to wait", async () => {
		await openRoundOfTwo();
		const before = contentsOf(ledger);
		act(() => {
			rename("EQ-000001", "First");
			rename("EQ-000001", "Second");
		});
		await tap("Inventory", "tab");
		await tap("Scan");
		await scan("EQ-000001");
		await tap("Back");
		await tap("List", "tab");
		await openRecentChanges();
		await tap("Undo, Saved First");
		await screen.findByText("Not undone: it has changed since");
		for (const act of ["Second: checked", "Saved Second", "Saved First"])
			await tap(`Undo, ${act}`);
		expect(contentsOf(ledger)).toEqual(before);
		expect(undos()).toEqual([]);
	});

	test("lists the last 20, until a round is finished", async () => {
		await openRoundOfTwo();
		act(() => {
			for (let n = 1; n <= 21; n++) rename("EQ-000001", `N${n}`);
		});
		await openRecentChanges();
		expect(undos()).toHaveLength(20);
		expect(screen.queryByText("Saved N1")).toBeNull();
		act(() => void finishRound(ledger));
		await screen.findByText("Nothing to undo");
	});

	test("keeps an Undo that could not be stored", async () => {
		await openRoundOfTwo();
		act(() => void rename("EQ-000001", "First"));
		await openRecentChanges();
		const { transaction } = ledger.store;
		jest.spyOn(ledger.store, "transaction").mockImplementationOnce((work) =>
			transaction(() => {
				work();
				throw new StorageFull();
			}),
		);
		await tap("Undo, Saved First");
		await screen.findByRole("button", { name: "OK" });
		expect(ledger.index.byQrId("EQ-000001").name).toBe("First");
		await tap("Undo, Saved First");
		expect(ledger.index.byQrId("EQ-000001").name).toBe("Laptop");
	});

	test("undoes a long batch, and then the import before it", async () => {
		await openApp();
		const names = Array.from({ length: 320 }, (_, n) => `PC-${n}`);
		await act(() => importFile(lines("Name", ...names), { ledger }));
		const ids = ledger.store.list("devices").map(({ id }) => id);
		act(() =>
			changeSelection(
				ids,
				editing(ledger, { user: "Kim" }),
				(all) => `${all} given`,
			),
		);
		await untilStill();
		await openRecentChanges();
		await tap("Undo, 320 devices given");
		await tap(/^Undo, Imported .* 320 new/);
		await tap("Undo import");
		await waitFor(() => expect(ledger.store.count("devices")).toBe(0));
	});
});

test("a message that goes by itself keeps its room until the user acts", async () => {
	await openRoundOfTwo();
	jest.useFakeTimers();
	act(() => void rename("EQ-000001", "First"));
	const room = () => screen.queryByTestId("message-room");
	fireEvent(room(), "layout", { nativeEvent: { layout: { height: 52 } } });
	act(() => jest.advanceTimersByTime(6000));
	jest.useRealTimers();
	expect(screen.queryByText("Saved First")).toBeNull();
	expect(room()).toHaveStyle({ height: 52 });
	await tap(/^First/);
	expect(room()).toBeNull();
});

describe("an Undo that is tapped on another screen", () => {
	const shown = (label: string) => screen.getAllByLabelText(label).at(-1);

	async function openChanged(fields) {
		await openApp((target) => add(target, "Laptop", { model: "T14" }));
		await tap(/^Laptop/);
		act(() => void saveEdit(idOf("EQ-000001"), fields));
	}

	test("shows on the Edit form, which keeps what was typed and stores what it shows", async () => {
		await openChanged({ name: "Slip", ip: "10.0.0.9" });
		await tap("Edit");
		await type("IP address", "10.0.0.7");
		await tap("Undo");
		expect(shown("Name")).toHaveDisplayValue("Laptop");
		expect(shown("IP address")).toHaveDisplayValue("10.0.0.7");
		await type("Name", "Slip");
		await tap("Save");
		expect(ledger.index.byQrId("EQ-000001")).toMatchObject({
			name: "Slip",
			ip: "10.0.0.7",
		});
	});

	test("shows on the form of another like it", async () => {
		await openChanged({ model: "Slip" });
		await tap("Add another like this");
		await tap("Undo");
		await type("Name", "Second");
		await tap("Save");
		expect(ledger.index.byQrId("EQ-000002").model).toBe("T14");
	});

	async function addOne() {
		await openApp((target) => add(target, "Laptop"));
		await tap("Add");
		await type("Name", "Slip");
		await tap("Save");
	}

	test("closes the form and the screen of a device that it removes", async () => {
		await addOne();
		await tap("Edit");
		await type("Name", "Typed");
		await tap("Undo");
		await screen.findByRole("heading", { name: "Equipment" });
		expect(ledger.store.count("devices")).toBe(1);
	});

	test("takes that device out of a selection", async () => {
		await addOne();
		await tap("Back");
		await tap("More");
		await tap("Select");
		await tap("Select all");
		await screen.findByRole("heading", { name: "2 selected" });
		await tap("Undo");
		await screen.findByRole("heading", { name: "1 selected" });
	});
});
