import { act, fireEvent, screen } from "@testing-library/react-native";
import { saveEdit } from "@/actions/saveDevice";
import { ledger } from "@/config/ledger";
import { readField } from "@/domain/device/fields";
import { editDevice } from "@/services/ledger/devices";
import { addOwnField } from "@/services/ledger/ownFields";
import { add } from "@/tests/support/ledgers";
import { openApp, tap, type } from "@/tests/support/phoneApp";

const stored = () => ledger.store.list("devices")[0];

async function addDeptInSettings() {
	await tap("More");
	await tap(/^Settings/);
	await tap("Add a field");
	await type("Field name", "Dept");
	await tap("Save");
	await tap("Back");
	await tap(/^Laptop/);
}

test("a device has no card of own fields until Settings adds one, which the form then fills", async () => {
	await openApp((target) => add(target, "Laptop"));
	await tap(/^Laptop/);
	await screen.findByRole("button", { name: "Delete" });
	expect(screen.queryByText("Your fields")).toBeNull();
	await tap("Back");
	await addDeptInSettings();
	await tap("Edit");
	await tap(/^More fields/);
	await type("Dept", " Sales ");
	await tap("Save");
	expect(readField(stored(), ledger.fields().own[0].id)).toBe("Sales");
	expect(
		await screen.findByRole("button", { name: "Dept, Sales" }),
	).toBeOnTheScreen();
});

test("a form still saves after an Undo has taken away a field that was typed in", async () => {
	await openApp((target) => add(target, "Laptop"));
	await addDeptInSettings();
	await tap("Edit");
	await tap(/^More fields/);
	await type("Dept", "Sales");
	await type("User", "Kim");
	await tap("Undo");
	await tap("Save");
	expect(stored()).toMatchObject({ user: "Kim", own: null });
});

test("a tap on a value offers the other devices' values, with nothing to erase first", async () => {
	await openApp((target) => {
		const { id } = addOwnField(target, "Dept");
		editDevice(target, add(target, "Laptop").id, { [id]: "Admin" });
		editDevice(target, add(target, "Phone").id, { [id]: "Sales" });
	});
	await tap(/^Laptop/);
	await tap("Dept, Admin");
	fireEvent(screen.getByDisplayValue("Admin"), "focus");
	expect(screen.queryByRole("button", { name: "Admin" })).toBeNull();
	await tap("Sales");
	await tap("Save");
	await screen.findByRole("button", { name: "Dept, Sales" });
});

test("Which field? opens a field that is filled already", async () => {
	await openApp((target) => {
		const [{ id }] = ["Dept", "Floor"].map((name) => addOwnField(target, name));
		editDevice(target, add(target, "Laptop").id, { [id]: "Admin" });
	});
	await tap(/^Laptop/);
	await tap("Fill or add a field");
	await type("Search", "dept");
	await tap("Dept, Filled");
	expect(screen.getByDisplayValue("Admin")).toBeOnTheScreen();
	expect(ledger.fields().own).toHaveLength(2);
});

test("a message names a date field with a noun", async () => {
	await openApp((target) => add(target, "Laptop"));
	await act(async () => saveEdit(stored().id, { warrantyEnds: "2028-03-01" }));
	await screen.findByText("Laptop: warranty end is now 1 Mar 2028");
});
