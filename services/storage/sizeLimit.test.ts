import { byScan, checkDevice } from "@/services/ledger/checks";
import { deleteDevice, editDevice } from "@/services/ledger/devices";
import { addOwnField } from "@/services/ledger/ownFields";
import { startRound } from "@/services/ledger/rounds";
import { MAX_DEVICE_CHARACTERS } from "@/services/storage/sizeLimit";
import { add, launch, mapStorage, setStatus } from "@/tests/support/ledgers";

test("past the limit only more text is refused, and nothing of it is kept", () => {
	const storage = mapStorage(1);
	const first = launch(storage);
	const notes = "x".repeat(MAX_DEVICE_CHARACTERS - 1000);
	const long = add(first.ledger, "Long", { notes });
	const short = add(first.ledger, "Short");
	first.compact();

	const { ledger } = launch(storage);
	// Each of these is stored as six characters.
	for (const more of ["語".repeat(150), "&".repeat(150)]) {
		expect(() => editDevice(ledger, short.id, { notes: more })).toThrow(
			/at most 40 MB.*Shorten long notes/,
		);
	}
	const dept = addOwnField(ledger, "Dept").id;
	expect(() =>
		editDevice(ledger, short.id, { [dept]: "語".repeat(150) }),
	).toThrow(/at most 40 MB/);
	editDevice(ledger, short.id, { notes: "x".repeat(150) });
	expect(() => {
		for (;;)
			editDevice(ledger, short.id, {
				os: `${ledger.store.get("devices", short.id).os}xxxxxxxxxxxxxxxxxxxx`,
			});
	}).toThrow(/at most 40 MB/);
	expect(() => add(ledger, "One more")).toThrow(/at most 40 MB/);
	expect(ledger.store.count("devices")).toBe(2);

	startRound(ledger, "");
	checkDevice(ledger, short.id, byScan("A room with a long name"));
	setStatus(ledger, short.id, "UnderMaintenance");
	setStatus(ledger, short.id, "Discarded");
	deleteDevice(ledger, long.id);
	expect(add(ledger, "Room again").name).toBe("Room again");
});

test("a long job is refused in the turn that passes the limit", () => {
	const { ledger } = launch(mapStorage(1));
	const notes = "x".repeat(MAX_DEVICE_CHARACTERS / 2.5);
	const transaction = ledger.store.beginLong();
	const turn = (qrId) => () =>
		transaction.add(() => add(ledger, "Long", { qrId, notes }));
	turn("A")();
	turn("B")();
	expect(turn("C")).toThrow(/at most 40 MB/);
	expect(ledger.store.count("devices")).toBe(0);
});
