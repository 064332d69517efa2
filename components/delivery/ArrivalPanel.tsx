import { useState } from "react";
import { SavePanel } from "@/components/ui/SavePanel";
import { TextField } from "@/components/ui/TextField";
import { ledger } from "@/config/ledger";
import type { Arrival } from "@/domain/device/delivery";
import { parseField } from "@/domain/device/draft";
import { FIELDS } from "@/domain/device/fields";
import { holderOfSerial } from "@/services/ledger/delivery";

type ArrivalPanelProps = {
	arrival: Arrival;
	arrivals: Arrival[];
	/** `name` is left out where it did not change. */
	onSave: (fields: { name?: string; serial: string | null }) => void;
	onClose: () => void;
};

/** Corrects one device of a delivery before it is saved. */
export function ArrivalPanel({
	arrival,
	arrivals,
	onSave,
	onClose,
}: ArrivalPanelProps) {
	const { input } = arrival;
	const [typedName, setName] = useState(input.name);
	const [typedSerial, setSerial] = useState(input.serial ?? "");
	const name = parseField("name", typedName, ledger.settings());
	const serial = parseField("serial", typedSerial, ledger.settings());
	const others = arrivals.filter(({ key }) => key !== arrival.key);

	function save() {
		if (name.problem !== undefined || serial.problem !== undefined) return;
		onClose();
		onSave({
			name: name.value === input.name ? undefined : name.value,
			serial: serial.value,
		});
	}

	return (
		<SavePanel
			title="Correct this device"
			message={
				arrivals[0]?.key === arrival.key && others.length > 0
					? "The other names follow this one."
					: undefined
			}
			isChanged={
				typedName !== input.name || typedSerial !== (input.serial ?? "")
			}
			onSave={save}
			onClose={onClose}
		>
			<TextField
				label={FIELDS.name.label}
				value={typedName}
				problem={name.problem}
				onChangeText={setName}
				onSubmitEditing={save}
			/>
			<TextField
				label={FIELDS.serial.label}
				value={typedSerial}
				autoCapitalize="characters"
				problem={serial.problem}
				note={
					serial.value
						? holderOfSerial(ledger, others, [serial.value])
						: undefined
				}
				onChangeText={setSerial}
				onSubmitEditing={save}
			/>
		</SavePanel>
	);
}
