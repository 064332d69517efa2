import { type Device, isActive } from "@/domain/device";
import { type Outcome, type Round, resultRowOf } from "@/domain/round";
import { AFTER_A_CHECK } from "@/domain/roundResults";
import type { Ledger } from "@/services/ledger/ledger";

export function openRound(ledger: Ledger): Round | undefined {
	return ledger.store.list("rounds").find((round) => round.state === "Open");
}

/** `subject` is a device's ID, or the comparison key of an unknown code. */
export const noteId = (outcome: Outcome, subject: string): string =>
	`${outcome}:${subject}`;

/** A device that leaves the open round is listed as removed, so that discarding what is missing cannot hide it. */
export function followDeviceInRound(
	ledger: Ledger,
	before: Device | undefined,
	after: Device | undefined,
): void {
	if (!before || isActive(before) === isActive(after) || !openRound(ledger))
		return;
	const { store } = ledger;
	const id = noteId("Removed", before.id);

	if (isActive(before)) {
		const check = store.get("checks", before.id) ?? null;
		const row = resultRowOf(after ?? before, "Removed", {
			foundAt: check?.foundAt ?? null,
			reason: `${after ? "Discarded" : "Deleted"} ${check ? AFTER_A_CHECK : "without being checked"}`,
			at: ledger.now().toISOString(),
		});
		store.put("roundNotes", { id, row, check });
		store.delete("checks", before.id);
	} else {
		const check = store.get("roundNotes", id)?.check;
		if (check) store.put("checks", check);
		store.delete("roundNotes", id);
		store.delete("roundNotes", noteId("DiscardedSeen", before.id));
	}
}
