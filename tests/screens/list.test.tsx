import { act, fireEvent, screen } from "@testing-library/react-native";
import { startRound } from "@/services/ledger/rounds";
import { add } from "@/tests/support/ledgers";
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
