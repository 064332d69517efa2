import Check from "lucide-react-native/icons/check";
import type { ComponentProps } from "react";
import { Icon } from "@/components/ui/Icon";
import { ValueRow } from "@/components/ui/ValueRow";
import { colors } from "@/constants/theme";

type CountedRowProps = Omit<ComponentProps<typeof ValueRow>, "value"> & {
	count?: string;
	isChosen?: boolean;
};

/** A choice in a panel, with how many it stands for. */
export function CountedRow({ count, isChosen, ...row }: CountedRowProps) {
	return (
		<ValueRow
			{...row}
			value={count}
			isQuiet
			accessibilityState={{ selected: isChosen }}
			trailing={isChosen && <Icon of={Check} color={colors.link} />}
		/>
	);
}
