import { useForm, useStore } from "@tanstack/react-form";
import mapValues from "lodash/mapValues";
import pickBy from "lodash/pickBy";
import { useState } from "react";
import { ledger } from "@/config/ledger";
import type { Device, DeviceFields, DeviceInput } from "@/domain/device";
import { type Draft, draftOf, parseDraft, parseField } from "@/domain/draft";
import { FIELD_KEYS, FIELDS, type FieldKey } from "@/domain/fields";
import type { Kind } from "@/domain/kinds";
import { qrKey } from "@/domain/qrId";
import type { Sighting } from "@/domain/round";
import { registerInRound } from "@/services/ledger/checks";
import { addDevice, editDevice, qrIdConflict } from "@/services/ledger/devices";
import { otherHolder } from "@/services/ledger/knownValues";

/** The form's text, what is wrong with it, and saving it. `editing` is undefined for a new device. */
export function useDeviceForm(
	start: DeviceInput,
	editing: Device | undefined,
	seenInRound?: Sighting,
) {
	const [initial] = useState(() => draftOf(start, ledger.settings()));
	const form = useForm({ defaultValues: initial });
	const draft = useStore(form.store, (state) => state.values);
	const [hasTriedToSave, setHasTriedToSave] = useState(false);
	const [isLifeEdited, setLifeEdited] = useState(false);

	const settings = ledger.settings();
	// An edit checks and writes only what was changed.
	const changed = pickBy(
		draft,
		(text, key) => text !== initial[key as FieldKey],
	);
	const { input, problems } = parseDraft(editing ? changed : draft, settings);
	if (input.qrId) problems.qrId = qrIdConflict(ledger, input.qrId, editing?.id);
	if (editing && input.qrId === null) problems.qrId = "Enter a QR ID.";

	function change(key: FieldKey, text: string) {
		const lifeFollowsKind =
			!editing &&
			!isLifeEdited &&
			draft.usefulLifeYears ===
				String(settings.defaultLife[draft.type as Kind]);
		if (key === "type" && lifeFollowsKind) {
			form.setFieldValue(
				"usefulLifeYears",
				String(settings.defaultLife[text as Kind]),
			);
		}
		if (key === "usefulLifeYears") setLifeEdited(true);
		form.setFieldValue(key, text);
	}

	function noteOn(key: FieldKey): string | undefined {
		if (
			key === "qrId" &&
			editing &&
			qrKey(draft.qrId) !== qrKey(editing.qrId)
		) {
			return `The printed label ${editing.qrId} will stop working.`;
		}
		const value =
			FIELDS[key].identifies && parseField(key, draft[key], settings).value;
		const holder = value
			? otherHolder(ledger, key, String(value), editing?.id)
			: undefined;
		return (
			holder &&
			`${holder.name} has the same ${FIELDS[key].label.replace(/^[A-Z][a-z]/, (start) => start.toLowerCase())}.`
		);
	}

	return {
		draft,
		/** What the form would save so far. A field that does not read is blank. */
		preview: {
			...start,
			...mapValues(problems, () => null),
			...input,
		} as DeviceInput,
		isDirty: Object.keys(changed).length > 0,
		problems: (hasTriedToSave ? problems : {}) as Partial<Draft>,
		change,
		noteOn,
		/** The fields that block saving. From now on their problems show as the user types. */
		validate(): FieldKey[] {
			setHasTriedToSave(true);
			return FIELD_KEYS.filter((key) => problems[key] !== undefined);
		},
		write(): Device {
			if (editing)
				return editDevice(ledger, editing.id, input as Partial<DeviceFields>);
			return seenInRound
				? registerInRound(ledger, input as DeviceInput, seenInRound)
				: addDevice(ledger, input as DeviceInput);
		},
	};
}
