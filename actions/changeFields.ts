import { doWithUndo, offerUndo, saveWithUndo } from "@/actions/undo";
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
import { runReported, withProgress } from "@/stores/job";
import { countOf } from "@/utils/text";

export const addField = (name: string) =>
	saveWithUndo(
		() => addOwnField(ledger, name),
		(added) => `Added the field ${added.name}`,
	);

export const renameField = (field: OwnField, name: string) =>
	saveWithUndo(
		() => changeOwnField(ledger, field.id, { name }),
		(renamed) => `Renamed ${field.name} to ${renamed.name}`,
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
