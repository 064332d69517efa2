import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ledger } from "@/config/ledger";
import { addPhoto } from "@/services/ledger/photos";
import { openRound } from "@/services/ledger/roundMembership";
import { startRound } from "@/services/ledger/rounds";
import { photoFiles } from "@/services/platform/photoFiles";
import { dismissToast } from "@/stores/toast";
import { useWhereabouts } from "@/stores/whereabouts";
import { add, contentsOf } from "@/tests/support/ledgers";
import { openApp, scan, tap } from "@/tests/support/phoneApp";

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

test("a deleted device returns with its photo, whose file goes only once Undo has", async () => {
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
	expect(await photoFiles.list()).toHaveLength(1);
	act(dismissToast);
	await waitFor(async () => expect(await photoFiles.list()).toEqual([]));
});
