import { useFactPanels } from "@/components/device/useFactPanels";
import { FactButton } from "@/components/ui/Fact";
import { type Day, formatDay } from "@/domain/days";
import { describeWarranty } from "@/domain/device/warranty";

type WarrantyFactProps = { deviceId: string; ends: Day; today: Day };

export function WarrantyFact({ deviceId, ends, today }: WarrantyFactProps) {
	const { edit, copy, panel } = useFactPanels(
		deviceId,
		"warrantyEnds",
		formatDay(ends),
	);
	return (
		<>
			<FactButton
				value={describeWarranty(ends, today)}
				invitation="Add warranty"
				isQuiet
				onPress={edit}
				onCopy={copy}
			/>
			{panel}
		</>
	);
}
