import mapValues from "lodash/mapValues";
import type {
	Device,
	DeviceInput,
	EnteredValues,
} from "@/domain/device/device";
import { datesOutOfOrder } from "@/domain/device/discardDate";
import { type Draft, parseDraft } from "@/domain/device/draft";
import {
	FIELD_KEYS,
	FIELDS,
	labelInSentence,
	withValues,
} from "@/domain/device/fields";
import { counterAfter, nextQrId, qrKey } from "@/domain/device/qrId";
import { qrIdConflict } from "@/services/ledger/devices";
import { otherHolder } from "@/services/ledger/knownValues";
import type { Ledger } from "@/services/ledger/ledger";

export type Reviewed = {
	/** The typed fields that read well. */
	input: EnteredValues;
	/** The device as it would be saved. A field that does not read is blank. */
	preview: DeviceInput;
	/** These block saving. */
	problems: Partial<Draft>;
	/** These do not. */
	notes: Partial<Draft>;
};

function noteOnQrId(ledger: Ledger, qrId: string, editing?: Device) {
	const settings = ledger.settings();
	const lastQrSeq = counterAfter(settings, qrId);
	const notes: string[] = [];
	if (editing && qrKey(qrId) !== qrKey(editing.qrId))
		notes.push(`The printed label ${editing.qrId} will stop working.`);
	if (lastQrSeq > settings.lastQrSeq) {
		const next = nextQrId(
			{ ...settings, lastQrSeq },
			(taken) => ledger.index.byQrId(taken) !== undefined,
		);
		notes.push(
			`This raises the counter: the next automatic ID will be ${next.qrId}. If that is on a printed sticker, change the prefix in Settings.`,
		);
	}
	return notes.join(" ") || undefined;
}

function notesOn(
	ledger: Ledger,
	input: EnteredValues,
	editing?: Device,
): Partial<Draft> {
	const notes: Partial<Draft> = {};
	if (input.qrId) notes.qrId = noteOnQrId(ledger, input.qrId, editing);
	for (const key of FIELD_KEYS) {
		const value = FIELDS[key].identifies && input[key];
		const holder =
			value && otherHolder(ledger, key, String(value), editing?.id);
		if (holder)
			notes[key] =
				`${holder.name} has the same ${labelInSentence(FIELDS[key])}.`;
	}
	return notes;
}

/** Holds what was typed, in the form or in one fact's panel, against the rules and the ledger. */
export function reviewDraft(
	ledger: Ledger,
	typed: Partial<Draft>,
	start: DeviceInput,
	editing?: Device,
): Reviewed {
	const { input, problems } = parseDraft(typed, ledger.settings());
	const preview = withValues(start, {
		...(mapValues(problems, () => null) as EnteredValues),
		...input,
	});
	const conflict = input.qrId && qrIdConflict(ledger, input.qrId, editing?.id);
	if (conflict) problems.qrId = conflict;
	if (editing && input.qrId === null) problems.qrId = "Enter a QR ID.";
	const late = datesOutOfOrder(input, preview);
	if (late) problems[late.key] = late.problem;
	return {
		input,
		preview,
		problems,
		notes: notesOn(ledger, input, editing),
	};
}
