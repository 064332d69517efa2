import { useForm, useStore } from "@tanstack/react-form";
import pickBy from "lodash/pickBy";
import { useCallback, useMemo, useRef, useState } from "react";
import { saveEdit } from "@/actions/saveDevice";
import { saveWithUndo } from "@/actions/undo";
import { ledger } from "@/config/ledger";
import type { Device, DeviceInput, FieldValues } from "@/domain/device/device";
import { type Draft, draftOf } from "@/domain/device/draft";
import type { FieldKey } from "@/domain/device/fields";
import type { Kind } from "@/domain/device/kinds";
import type { Sighting } from "@/domain/round/round";
import { useFields } from "@/hooks/useFields";
import { registerInRound } from "@/services/ledger/checks";
import { reviewDraft } from "@/services/ledger/deviceDraft";
import { addDevice } from "@/services/ledger/devices";

const NOTHING_TYPED: Partial<Draft> = {};

/** The form's text, what is wrong with it, and saving it. `editing` is undefined for a new device. */
export function useDeviceForm(
	start: DeviceInput,
	editing: Device | undefined,
	seenInRound?: Sighting,
) {
	// The form holds only what was typed. The rest follows `start`, which an Undo can change.
	const initial = useMemo(() => draftOf(start, ledger.settings()), [start]);
	const form = useForm({ defaultValues: NOTHING_TYPED });
	const typed = useStore(form.store, (state) => state.values);
	const fields = useFields();
	const draft = pickBy({ ...initial, ...typed }, (_, key) =>
		fields.has(key as FieldKey),
	) as Draft;
	const [showsProblems, setShowsProblems] = useState(false);
	const lifeFollowsKind = useRef(
		!editing &&
			start.usefulLifeYears === ledger.settings().defaultLife[start.type],
	);

	// An edit checks and writes only what was changed.
	const changed = pickBy(
		draft,
		(text, key) => text !== (initial[key as FieldKey] ?? ""),
	);
	const { input, preview, problems, notes } = reviewDraft(
		ledger,
		editing ? changed : draft,
		start,
		editing,
	);

	const change = useCallback(
		(key: FieldKey, text: string) => {
			if (key === "usefulLifeYears") lifeFollowsKind.current = false;
			if (key === "type" && lifeFollowsKind.current) {
				const life = ledger.settings().defaultLife[text as Kind];
				form.setFieldValue("usefulLifeYears", String(life));
			}
			form.setFieldValue(key, text);
		},
		[form],
	);

	const add = () =>
		seenInRound
			? registerInRound(ledger, preview, seenInRound)
			: addDevice(ledger, preview);

	return {
		draft,
		preview,
		notes,
		isDirty: Object.keys(changed).length > 0,
		problems: (showsProblems ? problems : {}) as Partial<Draft>,
		change,
		/** The fields that block saving. Once there has been one, problems show as the user types. */
		validate(): FieldKey[] {
			const refused = Object.keys(problems) as FieldKey[];
			if (refused.length > 0) setShowsProblems(true);
			return refused;
		},
		/** Saves and offers Undo, or throws. */
		write: (): Device =>
			editing
				? saveEdit(editing.id, input as FieldValues)
				: saveWithUndo(add, ({ name }) => `Added ${name}`),
	};
}
