import { useState } from "react";
import { saveEdit } from "@/actions/saveDevice";
import { DeviceFieldInput } from "@/components/device/DeviceFieldInput";
import { KindPanel } from "@/components/device/KindField";
import { useDeviceForm } from "@/components/device/useDeviceForm";
import { ValuePicker } from "@/components/device/ValuePicker";
import { DayPicker } from "@/components/ui/DayPicker";
import { SavePanel } from "@/components/ui/SavePanel";
import { ledger } from "@/config/ledger";
import { type Day, localDay } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import { type FieldKey, readField } from "@/domain/device/fields";
import { formerUserIn } from "@/domain/device/historyText";
import { useDevice } from "@/hooks/useLedger";
import { reviewDraft } from "@/services/ledger/deviceDraft";
import { historyOf } from "@/services/ledger/history";
import { tryOrReport } from "@/stores/toast";
import { describeFailure } from "@/utils/failure";

type FactPanelProps = {
	deviceId: string;
	fieldKey: FieldKey;
	onClose: () => void;
};

/** Edits one field of a stored device, by the form's rules. What is picked saves at once. */
export function FactPanel({ deviceId, fieldKey, onClose }: FactPanelProps) {
	const device = useDevice(deviceId);
	if (!device) return null;
	const save = (value: string | null) =>
		tryOrReport(() => saveEdit(deviceId, { [fieldKey]: value }));

	if (fieldKey === "user" || fieldKey === "location") {
		const former =
			fieldKey === "user" && formerUserIn(historyOf(ledger, deviceId));
		return (
			<ValuePicker
				field={fieldKey}
				message={former ? `Before: ${former}` : undefined}
				value={device[fieldKey]}
				onPick={save}
				onClose={onClose}
			/>
		);
	}
	if (fieldKey === "type")
		return <KindPanel kind={device.type} onChoose={save} onClose={onClose} />;
	const { label, input } = ledger.fields().of(fieldKey);
	if (input === "day") {
		return (
			<DayPicker
				title={label}
				day={readField(device, fieldKey) as Day | null}
				today={localDay(ledger.now())}
				problemWith={(day) =>
					reviewDraft(ledger, { [fieldKey]: day }, device, device).problems[
						fieldKey
					]
				}
				onChoose={save}
				onClose={onClose}
			/>
		);
	}
	return <TypedFact device={device} fieldKey={fieldKey} onClose={onClose} />;
}

function TypedFact({
	device,
	fieldKey,
	onClose,
}: Omit<FactPanelProps, "deviceId"> & { device: Device }) {
	const form = useDeviceForm(device, device);
	const [failure, setFailure] = useState<string>();

	function save() {
		if (form.validate().length > 0) return;
		try {
			form.write();
			onClose();
		} catch (error) {
			setFailure(describeFailure(error));
		}
	}

	return (
		<SavePanel
			title={device.name}
			isChanged={form.isDirty}
			onSave={save}
			onClose={onClose}
		>
			<DeviceFieldInput
				autoFocus
				fieldKey={fieldKey}
				text={form.draft[fieldKey] ?? ""}
				problem={form.problems[fieldKey] ?? failure}
				note={form.notes[fieldKey]}
				onChange={form.change}
				onSubmitEditing={save}
			/>
		</SavePanel>
	);
}
