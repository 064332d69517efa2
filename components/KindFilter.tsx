import sum from "lodash/sum";
import { Chip, ChipStrip } from "@/components/ui/Chip";
import { KIND_LOOKS } from "@/constants/looks";
import { KINDS, type Kind } from "@/domain/kinds";
import { groupDigits } from "@/utils/text";

type KindFilterProps = {
	counts: Record<Kind, number>;
	/** Undefined is All. */
	kind: Kind | undefined;
	onChoose: (kind: Kind | undefined) => void;
};

export function KindFilter({
	counts,
	kind: chosen,
	onChoose,
}: KindFilterProps) {
	return (
		<ChipStrip label="Type filter" isInset>
			<Chip
				label="All"
				count={groupDigits(sum(Object.values(counts)))}
				isChosen={!chosen}
				onPress={() => onChoose(undefined)}
			/>
			{KINDS.map((kind) => (
				<Chip
					key={kind}
					label={kind}
					icon={KIND_LOOKS[kind].icon}
					iconColor={KIND_LOOKS[kind].color}
					count={groupDigits(counts[kind])}
					isChosen={kind === chosen}
					onPress={() => onChoose(kind)}
				/>
			))}
		</ChipStrip>
	);
}
