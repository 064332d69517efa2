import { memo } from "react";
import { useFactPanels } from "@/components/device/useFactPanels";
import { FactButton } from "@/components/ui/Fact";
import { FIELDS, type FieldKey, labelInSentence } from "@/domain/device/fields";

type DeviceFactProps = {
	deviceId: string;
	fieldKey: FieldKey;
	/** As the user reads it. */
	value: string | null;
};

/** One field on Detail: a tap edits it, and a long press offers it for copying. */
export const DeviceFact = memo(function DeviceFact({
	deviceId,
	fieldKey,
	value,
}: DeviceFactProps) {
	const { edit, copy, panel } = useFactPanels(deviceId, fieldKey, value);
	const { label, input } = FIELDS[fieldKey];
	return (
		<>
			<FactButton
				label={label}
				value={value}
				invitation={`Add ${labelInSentence(fieldKey)}`}
				hidesLabel={input === "paragraph"}
				onPress={edit}
				onCopy={copy}
			/>
			{panel}
		</>
	);
});
