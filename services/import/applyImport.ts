import type { Device } from "@/domain/device";
import { counterAfter, nextQrId, qrKey } from "@/domain/qrId";
import type { ImportPlan } from "@/services/import/planImport";
import { addDevice, editDevice } from "@/services/ledger/devices";
import type { Ledger } from "@/services/ledger/ledger";
import { updateSettings } from "@/services/ledger/settings";

/** Applies the whole plan or none of it. Returns the new devices, in the order of their rows. */
export function applyImport(
	ledger: Ledger,
	{ additions, updates, reserved }: ImportPlan,
): Device[] {
	const { qrPrefix, lastQrSeq } = ledger.settings();
	const counter = { qrPrefix, lastQrSeq };
	// In order, so that a long run of IDs carries the counter along however the file is sorted.
	const ownIds = additions.flatMap(({ input }) => input.qrId ?? []).sort();
	for (const qrId of ownIds) counter.lastQrSeq = counterAfter(counter, qrId);

	const isTaken = (qrId: string) =>
		reserved.has(qrKey(qrId)) || ledger.index.byQrId(qrId) !== undefined;
	const inputs = additions.map(({ input }) => {
		if (input.qrId !== null) return input;
		const { qrId, sequence } = nextQrId(counter, isTaken);
		counter.lastQrSeq = sequence;
		return { ...input, qrId };
	});

	return ledger.store.transaction(() => {
		if (counter.lastQrSeq > lastQrSeq)
			updateSettings(ledger, { lastQrSeq: counter.lastQrSeq });
		for (const { device, changes } of updates)
			editDevice(ledger, device.id, changes, "import");
		return inputs.map((input) => addDevice(ledger, input, "import"));
	});
}
