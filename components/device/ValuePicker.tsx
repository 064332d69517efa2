import sortBy from "lodash/sortBy";
import { useState } from "react";
import { PickPanel } from "@/components/ui/PickPanel";
import { ledger } from "@/config/ledger";
import { parseField } from "@/domain/device/draft";
import { FIELDS } from "@/domain/device/fields";
import { textSortKey } from "@/domain/list/sort";
import { knownValues } from "@/services/ledger/knownValues";
import { groupDigits } from "@/utils/text";

const NONE = { user: "Nobody", location: "No location" };

type ValuePickerProps = {
	field: keyof typeof NONE;
	value?: string | null;
	message?: string;
	onPick: (value: string | null) => void;
	onClose: () => void;
};

/** A user or a location: one that the ledger has, a new one, or none. */
export function ValuePicker({ field, ...panel }: ValuePickerProps) {
	const [options] = useState(() => [
		{ value: null, label: NONE[field] },
		...sortBy(knownValues(ledger, field), ({ value }) =>
			textSortKey(value),
		).map(({ value, uses }) => ({
			value,
			label: value,
			count: groupDigits(uses),
		})),
	]);
	return (
		<PickPanel
			{...panel}
			title={FIELDS[field].label}
			options={options}
			takesNewSpelling
			parseNew={(typed) => parseField(field, typed, ledger.settings())}
		/>
	);
}
