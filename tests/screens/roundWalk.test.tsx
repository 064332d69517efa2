import { act, fireEvent, render, screen } from "@testing-library/react-native";
import fc from "fast-check";
import RoundScannerScreen from "@/app/round-scanner";
import { PlacePicker } from "@/components/round/PlacePicker";
import { editDevice } from "@/services/ledger/devices";
import { openRound } from "@/services/ledger/roundMembership";
import { moveFound } from "@/services/ledger/roundSequel";
import { finishRound, resultRows, startRound } from "@/services/ledger/rounds";
import { useWhereabouts } from "@/stores/whereabouts";
import { add, contentsOf, launch, mapStorage } from "@/tests/support/ledgers";

// The round's own screen, card and storage, with no camera or panels around them.
let mockLedger;
let mockOnScan;
jest.mock("@/config/ledger", () => ({
	get ledger() {
		mockLedger ??= require("@/tests/support/ledgers").memoryLedger();
		return mockLedger;
	},
}));
jest.mock("@/hooks/useLeaveOnceGone", () => ({ useLeaveOnceGone() {} }));
jest.mock("@/components/round/PlacePicker", () => ({
	PlacePicker: () => null,
}));
jest.mock("@/components/scan/ScanView", () => ({
	ScanView: ({ status, children }) => (
		<>
			{status}
			{children}
		</>
	),
}));
jest.mock("@/components/scan/useScanControls", () => ({
	useScanControls: (onScan) => (mockOnScan = onScan),
}));

const ROOMS = ["Lab", "Office", "Store", null];
const SCOPES = [null, { locations: ["Lab"], kinds: [] }];
const ACTS = [
	"room",
	"room",
	"scan",
	"scan",
	"scan",
	"confirm",
	"move",
	"edit",
	"restart",
	"finish",
	"moveAll",
] as const;

const steps = fc.array(
	fc.record({ what: fc.constantFrom(...ACTS), n: fc.nat(11) }),
	{ maxLength: 50, size: "max" },
);

const press = (control) => fireEvent.press(control);
const button = (name: RegExp) => screen.queryByRole("button", { name });

function walk(all: { what: (typeof ACTS)[number]; n: number }[]) {
	const storage = mapStorage(1);
	let ticks = 0;
	let place = null;
	let onCard: string;
	function start() {
		mockLedger = launch(storage).ledger;
		mockLedger.now = () => new Date(Date.UTC(2027, 0, 6, 9, 0, ticks++));
		useWhereabouts.setState(useWhereabouts.getInitialState(), true);
	}
	function openCamera() {
		[place, onCard] = [null, undefined];
		render(<RoundScannerScreen {...({ navigation: {} } as any)} />);
	}
	start();
	const ids = ["Lab", "Office", null].map(
		(location) => add(mockLedger, "PC", { location }).id,
	);
	const device = (id: string) => mockLedger.store.get("devices", id);
	startRound(mockLedger, "");
	openCamera();

	let foundAt = new Map<string, string>();
	/** The last room that each device was seen in, in any round, unless it has been moved since. */
	const evidence = new Map<string, string>();
	function seen(id: string) {
		if (place !== null)
			for (const map of [foundAt, evidence]) map.set(id, place);
	}

	for (const { what, n } of all) {
		const before = ids.map((id) => device(id).location);
		if (what === "room") {
			const stored = contentsOf(mockLedger);
			place = ROOMS[n % 4];
			press(button(/^(Set where you are|In )/));
			act(() => screen.UNSAFE_getByType(PlacePicker).props.onChoose(place));
			expect(contentsOf(mockLedger)).toEqual(stored);
		} else if (what === "scan") {
			onCard = ids[n % 3];
			act(() =>
				mockOnScan({ kind: "device", device: device(onCard) }, "camera"),
			);
			seen(onCard);
		} else if (
			what === "confirm" &&
			onCard &&
			place &&
			foundAt.get(onCard) !== place
		) {
			press(button(new RegExp(`^It is in ${place}$`)));
			seen(onCard);
		} else if (what === "move" && button(/^Move to/)) {
			press(button(new RegExp(`^Move to ${evidence.get(onCard)}$`)));
			expect(device(onCard).location).toBe(evidence.get(onCard));
		} else if (what === "edit") {
			act(
				() =>
					void editDevice(mockLedger, ids[n % 3], { location: ROOMS[n % 4] }),
			);
		} else if (what === "restart" || what === "finish") {
			screen.unmount();
			if (what === "restart") start();
			else {
				finishRound(mockLedger);
				startRound(mockLedger, "", SCOPES[n % 2]);
				foundAt = new Map();
			}
			openCamera();
		} else if (what === "moveAll") {
			const rounds = mockLedger.store.list("rounds");
			const round = rounds[n % rounds.length];
			const rows = resultRows(mockLedger, round);
			act(() => void moveFound(mockLedger, round, rows));
			for (const [at, id] of ids.entries()) {
				const room = evidence.get(id);
				const row = rows.find(({ deviceId }) => deviceId === id);
				// It goes nowhere but by the latest evidence, and the open round's is always acted on.
				const isDue = room && !round.finishedAt && row?.foundAt === room;
				expect(isDue ? [room] : [before[at], room]).toContain(
					device(id).location,
				);
			}
		}

		for (const [at, id] of ids.entries())
			if (device(id).location !== before[at]) evidence.delete(id);
		const rows = resultRows(mockLedger, openRound(mockLedger));
		expect(
			new Map(
				rows
					.filter((row) => row.foundAt)
					.map((row) => [row.deviceId, row.foundAt]),
			),
		).toEqual(foundAt);
	}
	screen.unmount();
}

test("found at is the room of the latest scan or confirming tap, and Move never goes against later evidence", () => {
	fc.assert(fc.property(steps, walk), { seed: 28, numRuns: 40 });
});
