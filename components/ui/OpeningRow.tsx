import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ComponentProps } from "react";
import { ActionRow } from "@/components/ui/ActionRow";
import { Icon } from "@/components/ui/Icon";
import { colors } from "@/constants/theme";

/** A row that leads to further choices. */
export function OpeningRow(row: ComponentProps<typeof ActionRow>) {
	return (
		<ActionRow
			{...row}
			trailing={<Icon of={ChevronRight} color={colors.muted} />}
		/>
	);
}
