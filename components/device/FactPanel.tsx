import { saveEdit } from "@/actions/saveDevice";
import { FieldEditor } from "@/components/device/FieldEditor";
import { ValuePicker } from "@/components/device/ValuePicker";
import { ledger } from "@/config/ledger";
import { textOf } from "@/domain/device/draft";
import { type FieldKey, readField } from "@/domain/device/fields";
import { formerUserIn } from "@/domain/device/historyText";
import { useDevice } from "@/hooks/useLedger";
import { reviewDraft } from "@/services/ledger/deviceDraft";
import { historyOf } from "@/services/ledger/history";
import { tryOrReport } from "@/stores/toast";

type FactPanelProps = {
	deviceId: string;
	fieldKey: FieldKey;
	onClose: () => void;
};

/** Edits one field of a stored device, by the form's rules. What is picked saves at once. */
export function FactPanel({ deviceId, fieldKey, onClose }: FactPanelProps) {
	const device = useDevice(deviceId);
	if (!device) return null;

	if (fieldKey === "user" || fieldKey === "location") {
		const former =
			fieldKey === "user" && formerUserIn(historyOf(ledger, deviceId));
		return (
			<ValuePicker
				field={fieldKey}
				message={former ? `Before: ${former}` : undefined}
				value={device[fieldKey]}
				onPick={(value) =>
					tryOrReport(() => saveEdit(deviceId, { [fieldKey]: value }))
				}
				onClose={onClose}
			/>
		);
	}
	return (
		<FieldEditor
			fieldKey={fieldKey}
			title={device.name}
			initial={textOf(fieldKey, readField(device, fieldKey), ledger.settings())}
			review={(text) =>
				reviewDraft(ledger, { [fieldKey]: text }, device, device)
			}
			onSave={(values) => saveEdit(deviceId, values)}
			onClose={onClose}
		/>
	);
}
