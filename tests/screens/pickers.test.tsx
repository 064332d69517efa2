import { act, fireEvent, screen } from "@testing-library/react-native";
import { ledger } from "@/config/ledger";
import { add } from "@/tests/support/ledgers";
import { openApp, tap, type } from "@/tests/support/phoneApp";

const alpha = () => ledger.store.list("devices")[0];

async function openAlpha(fields) {
	await openApp((target) => {
		add(target, "Alpha", fields);
		add(target, "Bravo", { user: "Bob Stone" });
	});
	await tap(/^Alpha/);
}

async function searchKey(text: string) {
	await type("Search", text);
	await act(async () =>
		fireEvent(screen.getAllByLabelText("Search").at(-1), "submitEditing"),
	);
}

test("the Search key takes a whole name or a new one, and never a fragment", async () => {
	await openAlpha({ user: "Kim" });
	await tap(/^User/);
	for (const unsure of ["Bob", "bob stone"]) {
		await searchKey(unsure);
		expect(alpha().user).toBe("Kim");
	}
	await searchKey("Bob Stone ");
	expect(alpha().user).toBe("Bob Stone");
	await tap(/^User/);
	await searchKey("Noor Haddad");
	expect(alpha().user).toBe("Noor Haddad");
	await tap(/^User/);
	await searchKey("nobody");
	expect(alpha().user).toBeNull();
});

test.each([
	["User", "user", "Jose Garcia", "José García"],
	["Location", "location", "server room", "Server Room"],
])("%s takes another spelling", async (label, key, known, typed) => {
	await openAlpha({ [key]: known });
	await tap(new RegExp(`^${label}`));
	await type("Search", typed);
	await tap(`${typed}, New spelling`);
	expect(alpha()[key]).toBe(typed);
	// It is still the same person.
	await tap(new RegExp(`^${label}`));
	expect(screen.queryByText(/^Before: /)).toBeNull();
});

test("a refused date shows its error, and no calendar over it", async () => {
	await openAlpha({
		status: "Discarded",
		purchaseDate: "2024-03-20",
		discardedOn: "2024-03-25",
	});
	await tap("Edit");
	await tap(/^Discard date/);
	await tap(/^10 Mar 2024/);
	await tap("Save");
	await screen.findByRole("alert");
	expect(screen.queryByRole("button", { name: "Previous month" })).toBeNull();
	expect(alpha().discardedOn).toBe("2024-03-25");
});

test("a slip off Discarded is put right by hand, alone or in a batch, and the message says so", async () => {
	const sold = { discardedOn: "2024-05-10", salePrice: 5000 };
	await openAlpha({ status: "Discarded", ...sold });
	await tap("Under Maintenance", "radio");
	await tap("Discarded", "radio");
	screen.getByText(/Discard date back to 10 May 2024, with its sale price/);
	expect(alpha()).toMatchObject(sold);

	for (const name of ["Back", "More", "Select", "Select all"]) await tap(name);
	for (const status of ["In Operation", "Discarded"]) {
		await tap("Status");
		await tap(status, "radio");
	}
	screen.getByText(/Former discard date and sale price back on 1 device/);
	expect(alpha()).toMatchObject(sold);
});

test("rooms are listed in natural order, however many devices each has", async () => {
	await openApp((target) => {
		for (const room of [10, 10, 9])
			add(target, `In ${room}`, { location: `Room ${room}` });
	});
	await tap(/^In 9/);
	await tap(/^Location/);
	expect(screen.getAllByRole("button", { name: /^Room \d/ })).toEqual(
		["Room 9, 1", "Room 10, 2"].map((name) =>
			screen.getByRole("button", { name }),
		),
	);
});
