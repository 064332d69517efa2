import { act, fireEvent, screen } from "@testing-library/react-native";
import { ledger } from "@/config/ledger";
import { editDevice } from "@/services/ledger/devices";
import { addOwnField, removeOwnField } from "@/services/ledger/ownFields";
import { startRound } from "@/services/ledger/rounds";
import { add, contentsOf } from "@/tests/support/ledgers";
import { openApp, tap, type } from "@/tests/support/phoneApp";

const NEAR = "Show 2 with all of these words";

function upgraded(target) {
	add(target, "Alpha", { os: "Windows 11", ip: "10.0.0.1", user: "Kim" });
	add(target, "Bravo", { os: "Windows 11", ip: "10.0.0.2", user: "Kim" });
	add(target, "Charlie", { os: "macOS" });
}

const row = (name: string) =>
	screen.queryByRole("button", { name: new RegExp(`^${name},`) });

async function selectAll(name: string) {
	await act(async () => fireEvent(row(name), "longPress"));
	await tap("Select all");
}

async function expectNearMatchesBehindATap() {
	await type("Search", "Windows 10");
	await screen.findByRole("button", { name: NEAR });
	expect(row("Alpha")).toBeNull();
	await tap(NEAR);
	expect(row("Alpha")).not.toBeNull();
	expect(row("Charlie")).toBeNull();
	// The tap was for that text alone.
	await type("Search", "Windows 10.0");
	await screen.findByRole("button", { name: NEAR });
}

describe("near matches wait for a tap", () => {
	test("on the list", async () => {
		await openApp(upgraded);
		await expectNearMatchesBehindATap();
		screen.getByText("No matches");
	});

	test("in a round", async () => {
		await openApp((target) => {
			upgraded(target);
			startRound(target, "Spring");
		});
		await tap("Inventory", "tab");
		await tap("Search the round");
		await expectNearMatchesBehindATap();
	});

	test("in Type the ID", async () => {
		await openApp(upgraded);
		await tap("Scan");
		await tap(/^Type/);
		await expectNearMatchesBehindATap();
	});
});

test("a batch that empties the list says that none are left", async () => {
	await openApp(upgraded);
	await type("Search", "kim");
	await selectAll("Alpha");
	await tap("User");
	await tap("Nobody");
	await screen.findByText("None left");
	await type("Search", "kimberly");
	await screen.findByText("No matches");
});

test("near matches that a filter then leaves out are not offered again", async () => {
	await openApp(upgraded);
	await type("Search", "Windows 10");
	await tap(NEAR);
	await tap("Filter");
	await tap(/^Discarded/);
	await screen.findByText("No matches");
	expect(screen.queryByText(/all of these words/)).toBeNull();
});

test("Shared serial is offered only while there is one", async () => {
	await openApp((target) => add(target, "Alpha", { serial: "SN1" }));
	await tap("Filter");
	expect(screen.queryByText("Shared serial")).toBeNull();
	await tap("Close");
	act(() => void add(ledger, "Bravo", { serial: "sn1" }));
	await tap("Filter");
	await tap("Shared serial, 2");
	await screen.findByText("Serial number: sn1");
});

test("a filter ends with its field", async () => {
	await openApp((target) => {
		upgraded(target);
		const { id } = addOwnField(target, "Dept");
		editDevice(target, add(target, "Delta").id, { [id]: "Sales" });
	});
	for (const name of ["Filter", "Other fields", "Dept", /^Sales/])
		await tap(name);
	expect(row("Alpha")).toBeNull();
	act(() => void removeOwnField(ledger, ledger.fields().own[0].id));
	await screen.findByRole("button", { name: /^Alpha,/ });
	expect(screen.queryByText(/Dept/)).toBeNull();
});

describe("Change a field", () => {
	const column = (key) => ledger.store.list("devices").map((it) => it[key]);

	async function change(fill, field: string) {
		await openApp(fill);
		await selectAll("Alpha");
		await tap("More");
		await tap("Change a field");
		await tap(field);
	}

	test("offers an own field, and none that names one device or that no device has", async () => {
		await change((target) => {
			upgraded(target);
			const { id } = addOwnField(target, "Dept");
			editDevice(target, column("id")[0], { [id]: "Sales" });
		}, "Dept");
		await tap("Cancel");
		for (const name of [
			"Name",
			"QR ID",
			"Serial number",
			"IP address",
			"MAC address",
			"Sale price",
		])
			expect(screen.queryByRole("button", { name })).toBeNull();
		await tap("Dept");
		const before = contentsOf(ledger);
		await type("Dept", "Sales");
		await tap("Save");
		await screen.findByText("2 devices: Dept is now Sales · 1 unchanged");
		await tap("Undo");
		expect(contentsOf(ledger)).toEqual(before);
	});

	test("clears values that differ only when told to", async () => {
		await change(upgraded, "OS");
		await tap("Save");
		await screen.findByText("Type a value, or tap Clear all.");
		expect(column("os")).not.toContain(null);
		await tap("Clear all");
		expect(column("os")).toEqual([null, null, null]);
	});

	test("reads what is typed by the field's rule", async () => {
		await change(upgraded, "Useful life");
		await type("Useful life", "51");
		await tap("Save");
		await screen.findByText("Enter whole years from 1 to 50.");
		await type("Useful life", "６");
		await tap("Save");
		expect(column("usefulLifeYears")).toEqual([6, 6, 6]);
	});

	test("names those that refuse, before it changes the others", async () => {
		const gone = { status: "Discarded", discardedOn: "2025-03-20" } as const;
		await change((target) => {
			add(target, "Alpha", gone);
			add(target, "Bravo", { ...gone, purchaseDate: "2025-03-10" });
			add(target, "Charlie");
		}, "Discard date");
		await tap("3 Mar 2025");
		await screen.findByRole("heading", { name: "2 devices cannot take this" });
		screen.getByText("Choose a day on or after the purchase, 10 Mar 2025.");
		screen.getByText("It is not Discarded.");
		expect(column("discardedOn")).toEqual(["2025-03-20", "2025-03-20", null]);
		await tap("Change the other 1");
		await screen.findByText(/^1 device: .* · 2 could not take it$/);
		expect(column("discardedOn")).toEqual(["2025-03-03", "2025-03-20", null]);
	});
});
