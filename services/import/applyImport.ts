import chunk from "lodash/chunk";
import isMatch from "lodash/isMatch";
import pick from "lodash/pick";
import sortBy from "lodash/sortBy";
import type { Device, DeviceInput } from "@/domain/device/device";
import { describeLoansEnded } from "@/domain/device/loan";
import { counterAfter, nextQrId, qrKey } from "@/domain/device/qrId";
import type { Currency } from "@/domain/money/money";
import { IMPORT_UNDO } from "@/services/import/importUndo";
import type { CheckedSheet } from "@/services/import/rows/checkRows";
import {
	type Addition,
	changesNothing,
	type ImportPlan,
	stillHolds,
} from "@/services/import/rows/plan";
import { planImport } from "@/services/import/rows/planImport";
import { remember } from "@/services/import/rows/rememberedFiles";
import { hasNoAmounts } from "@/services/ledger/closedYears";
import { addNote } from "@/services/ledger/datedNotes";
import {
	addDevice,
	editDevice,
	requireDevice,
} from "@/services/ledger/devices";
import { describeRegaining } from "@/services/ledger/formerDiscard";
import { keepUndo } from "@/services/ledger/keptUndo";
import type { Ledger } from "@/services/ledger/ledger";
import { addOwnFields } from "@/services/ledger/ownFields";
import { updateSettings } from "@/services/ledger/settings";
import { endUndos, recordAct, type Undo } from "@/services/ledger/undo";
import { Refusal } from "@/utils/failure";
import { letScreenDraw } from "@/utils/letScreenDraw";
import { eachPaced, type OnProgress, restIfDue } from "@/utils/progress";
import { dotted, groupDigits, naturalKey } from "@/utils/text";

const DEVICES_PER_TURN = 100;
const OUTDATED =
	"The ledger has changed since the preview. Choose the file again.";

type Counter = Parameters<typeof counterAfter>[0];

/** The counter past the file's own IDs, those of its refused rows included: their labels exist all the same. */
async function counterPast(
	counter: Counter,
	{ reserved }: ImportPlan,
	onProgress: OnProgress,
) {
	const raised = pick(counter, "qrPrefix", "lastQrSeq");
	// In order, so that a long run of IDs carries the counter along however the file is sorted.
	const ids = sortBy([...reserved], naturalKey);
	const raise = (qrId: string) => {
		raised.lastQrSeq = counterAfter(raised, qrId);
	};
	await eachPaced(ids, raise, onProgress);
	return raised;
}

/** For a file that has errors and nothing to confirm, so that its IDs are still free once it is mended. */
export async function keepIdsFree(ledger: Ledger, checked: CheckedSheet) {
	if (checked.rows.every(({ faults }) => faults.length === 0)) return;
	const plan = planImport(checked);
	if (!changesNothing(plan)) return;
	const { lastQrSeq } = await counterPast(ledger.settings(), plan, restIfDue);
	if (lastQrSeq > ledger.settings().lastQrSeq)
		updateSettings(ledger, { lastQrSeq });
}

/** The inputs with their QR IDs, and the counter after them. */
async function withQrIds(
	ledger: Ledger,
	plan: ImportPlan,
	onProgress: OnProgress,
) {
	const { additions, reserved } = plan;
	const counter = await counterPast(ledger.settings(), plan, onProgress);
	const isTaken = (qrId: string) =>
		reserved.has(qrKey(qrId)) || ledger.index.byQrId(qrId) !== undefined;
	const inputs: DeviceInput[] = [];
	function number({ input }: Addition) {
		if (input.qrId !== null) return inputs.push(input);
		const { qrId, sequence } = nextQrId(counter, isTaken);
		counter.lastQrSeq = sequence;
		return inputs.push({ ...input, qrId });
	}
	await eachPaced(additions, number, onProgress);
	// The new IDs may have brought the counter within reach of more of the file's own.
	const { lastQrSeq } = await counterPast(counter, plan, onProgress);
	return { inputs, lastQrSeq };
}

function makeWayFor(ledger: Ledger, currency: Currency): void {
	if (isMatch(ledger.settings(), currency)) return;
	if (!hasNoAmounts(ledger)) throw new Refusal(OUTDATED);
	// An earlier Undo would bring back a price in the old currency.
	endUndos(ledger);
}

/**
 * Applies the whole plan or none of it, and keeps its Undo. It is one transaction, worked out between redraws.
 * Returns the new devices, in the order of their rows.
 */
export async function applyImport(
	ledger: Ledger,
	plan: ImportPlan,
	fileName: string,
	onProgress: OnProgress = restIfDue,
): Promise<Device[]> {
	if (changesNothing(plan)) return [];
	if (!stillHolds(ledger, plan.basis)) throw new Refusal(OUTDATED);
	const { updates } = plan;
	const transaction = ledger.store.beginLong();
	const { inputs, lastQrSeq } = await withQrIds(ledger, plan, onProgress);
	const settings = { ...ledger.settings(), ...plan.currency, lastQrSeq };
	// A turn does not see what earlier ones wrote, so each is shown the settings and fields that they end with.
	const settled = {
		...ledger,
		settings: () => settings,
		fields: () => plan.fields,
	};

	const added: Device[] = [];
	function noted(device: Device, text: string | undefined): Device {
		if (text) addNote(settled, device.id, { text }, "import");
		return device;
	}
	const writes = [
		...updates.map(
			({ device, changes, statusNote }) =>
				() =>
					noted(editDevice(settled, device.id, changes, "import"), statusNote),
		),
		...inputs.map((input, index) => () => {
			const { statusNote } = plan.additions[index] as Addition;
			const { id } = noted(addDevice(settled, input, "import"), statusNote);
			added.push(requireDevice(settled, id));
		}),
	];
	const undos: (Undo | undefined)[] = [];
	const record = (act: () => unknown) =>
		undos.push(transaction.add(() => recordAct(ledger, act).undo));

	transaction.add(() => makeWayFor(ledger, plan.currency));
	record(() => ledger.store.put("settings", settings));
	record(() => addOwnFields(ledger, plan.newFields));
	record(() => remember(ledger, plan, fileName));
	const turns = chunk(writes, DEVICES_PER_TURN);
	for (const [index, turn] of turns.entries()) {
		record(() => turn.map((write) => write()));
		await onProgress(index + 1, turns.length);
	}

	const summary = dotted(
		fileName,
		inputs.length > 0 && `${groupDigits(inputs.length)} new`,
		updates.length > 0 && `${groupDigits(updates.length)} updated`,
		describeRegaining(ledger, updates),
		describeLoansEnded(
			updates.filter(({ changes }) => changes.dueBack === null).length,
		),
	);
	await letScreenDraw();
	const steps = undos.reverse().flatMap((undo) => undo?.steps ?? []);
	transaction.add(() => keepUndo(ledger, IMPORT_UNDO, steps, summary));
	await letScreenDraw();
	await onProgress(1, 1);
	await transaction.commit(letScreenDraw);
	return added;
}
