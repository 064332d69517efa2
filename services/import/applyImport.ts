import type { Device } from "@/domain/device";
import type { Currency } from "@/domain/money";
import { counterAfter, nextQrId, qrKey } from "@/domain/qrId";
import { IMPORT_UNDO } from "@/services/import/importUndo";
import type { ImportPlan } from "@/services/import/planImport";
import { addDevice, editDevice } from "@/services/ledger/devices";
import type { Ledger } from "@/services/ledger/ledger";
import { updateSettings } from "@/services/ledger/settings";
import { endUndos, recordKeptAct } from "@/services/ledger/undo";
import { Refusal } from "@/utils/failure";
import { dotted, groupDigits } from "@/utils/text";

/** The inputs with their QR IDs, and the counter after them. */
function withQrIds(ledger: Ledger, { additions, reserved }: ImportPlan) {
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
	return { inputs, lastQrSeq: counter.lastQrSeq };
}

function adoptCurrency(ledger: Ledger, currency: Currency): void {
	const settings = ledger.settings();
	if (
		settings.currencySymbol === currency.currencySymbol &&
		settings.currencyDecimals === currency.currencyDecimals
	)
		return;
	if (ledger.store.count("devices") > 0)
		throw new Refusal(
			"The ledger has changed since the preview. Choose the file again.",
		);
	// An earlier Undo would bring back a price in the old currency.
	endUndos(ledger);
	ledger.store.put("settings", { ...settings, ...currency });
}

/** Applies the whole plan or none of it, and keeps its Undo. Returns the new devices, in the order of their rows. */
export function applyImport(
	ledger: Ledger,
	plan: ImportPlan,
	fileName: string,
): Device[] {
	const { inputs, lastQrSeq } = withQrIds(ledger, plan);
	const updates = plan.updates.filter(({ isTaken }) => isTaken);
	function apply() {
		adoptCurrency(ledger, plan.currency);
		if (lastQrSeq > ledger.settings().lastQrSeq)
			updateSettings(ledger, { lastQrSeq });
		for (const { device, changes } of updates)
			editDevice(ledger, device.id, changes, "import");
		return inputs.map((input) => addDevice(ledger, input, "import"));
	}
	const summary = dotted(
		fileName,
		inputs.length > 0 && `${groupDigits(inputs.length)} new`,
		updates.length > 0 && `${groupDigits(updates.length)} updated`,
	);
	return recordKeptAct(ledger, IMPORT_UNDO, apply, () => summary);
}
