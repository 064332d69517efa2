import sum from "lodash/sum";
import { memo } from "react";
import { Chip, ChipStrip } from "@/components/ui/Chip";
import { KIND_LOOKS } from "@/constants/looks";
import { KINDS, type Kind } from "@/domain/device/kinds";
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
		<ChipStrip label="Type filter" isInset showsFirst={!chosen}>
			{[undefined, ...KINDS].map((kind) => (
				<KindChip
					key={kind ?? "All"}
					kind={kind}
					count={kind ? counts[kind] : sum(Object.values(counts))}
					isChosen={kind === chosen}
					onChoose={onChoose}
				/>
			))}
		</ChipStrip>
	);
}

type KindChipProps = Omit<KindFilterProps, "counts"> & {
	count: number;
	isChosen: boolean;
};

const KindChip = memo(function KindChip({
	kind,
	count,
	isChosen,
	onChoose,
}: KindChipProps) {
	const look = kind && KIND_LOOKS[kind];
	return (
		<Chip
			label={kind ?? "All"}
			icon={look?.icon}
			iconColor={look?.color}
			count={groupDigits(count)}
			isChosen={isChosen}
			onPress={() => onChoose(kind)}
		/>
	);
});
