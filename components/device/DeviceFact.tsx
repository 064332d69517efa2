import { memo } from "react";
import { useFactPanels } from "@/components/device/useFactPanels";
import { FactButton } from "@/components/ui/Fact";
import { type FieldKey, labelInSentence } from "@/domain/device/fields";
import { useFields } from "@/hooks/useFields";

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
	const field = useFields().of(fieldKey);
	return (
		<>
			<FactButton
				label={field.label}
				value={value}
				invitation={
					fieldKey === "dueBack"
						? "Lend until…"
						: `Add ${labelInSentence(field)}`
				}
				hidesLabel={field.input === "paragraph"}
				onPress={edit}
				onCopy={copy}
			/>
			{panel}
		</>
	);
});
