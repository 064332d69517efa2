import { useOpenList } from "@/components/value/useOpenList";
import { ValueLine } from "@/components/value/ValueLine";
import { colors } from "@/constants/theme";
import type { ValuedList } from "@/domain/value/valuedLists";
import { countOf } from "@/utils/text";

type LeftOutLineProps = { line: ValuedList; count: number };

export function LeftOutLine({ line, count }: LeftOutLineProps) {
	const opens = useOpenList();
	return (
		count > 0 && (
			<ValueLine
				label={`${countOf(count, "device")} left out`}
				caption="A price, a date or a life is missing"
				color={colors.caution}
				onPress={opens(line, count)}
			/>
		)
	);
}
