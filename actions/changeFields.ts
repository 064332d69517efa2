import { doWithUndo, offerUndo } from "@/actions/undo";
import { ledger } from "@/config/ledger";
import type { OwnField } from "@/domain/device/ownFields";
import { MOST_AT_ONCE } from "@/services/ledger/longBatch";
import {
	addOwnField,
	changeOwnField,
	holdersOf,
	removeFieldInTurns,
	removeOwnField,
} from "@/services/ledger/ownFields";
import { recordAct } from "@/services/ledger/undo";
import { runReported, withProgress } from "@/stores/job";
import { countOf } from "@/utils/text";

/** It throws, so that a panel can show the failure beside the name that it keeps. */
function saveField(write: () => OwnField, describe: (name: string) => string) {
	const recorded = recordAct(ledger, write);
	offerUndo(describe(recorded.result.name), [recorded]);
	return recorded.result;
}

export const addField = (name: string) =>
	saveField(
		() => addOwnField(ledger, name),
		(added) => `Added the field ${added}`,
	);

export const renameField = (field: OwnField, name: string) =>
	saveField(
		() => changeOwnField(ledger, field.id, { name }),
		(renamed) => `Renamed ${field.name} to ${renamed}`,
	);

export const tickForReports = ({ id, name }: OwnField, isInReports: boolean) =>
	doWithUndo(
		() => changeOwnField(ledger, id, { isInReports }),
		() => `${name} is ${isInReports ? "now" : "no longer"} in reports`,
	);

export function removeField({ id, name }: OwnField): void {
	const count = holdersOf(ledger, id).length;
	const message = `Removed the field ${name}${count > 0 ? ` from ${countOf(count, "device")}` : ""}`;
	if (count <= MOST_AT_ONCE) {
		doWithUndo(
			() => removeOwnField(ledger, id),
			() => message,
		);
		return;
	}
	void runReported(async () => {
		const { turns } = await withProgress(`Removing ${name}`, (onProgress) =>
			removeFieldInTurns(ledger, id, onProgress),
		);
		offerUndo(message, turns);
	});
}
