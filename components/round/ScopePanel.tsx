import xor from "lodash/xor";
import { useState } from "react";
import { ActionRow } from "@/components/ui/ActionRow";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { SearchedList, useOptionSearch } from "@/components/ui/SearchedList";
import { SHORT_LIST } from "@/components/ui/ShortList";
import { TickRow } from "@/components/ui/TickRow";
import { colors } from "@/constants/theme";
import { countOf, groupDigits } from "@/utils/text";

type ScopeOption<Value> = { value: Value; label: string; count: number };

type ScopePanelProps<Value> = {
	title: string;
	options: readonly ScopeOption<Value>[];
	/** None stands for all. */
	chosen: Value[];
	onChoose: (chosen: Value[]) => void;
	onClose: () => void;
};

/** Some of the locations or kinds, with how many devices they hold. */
export function ScopePanel<Value extends string | null>({
	title,
	options,
	chosen,
	onChoose,
	onClose,
}: ScopePanelProps<Value>) {
	const [ticked, setTicked] = useState(chosen);
	const search = useOptionSearch(options);
	const { matches } = search;
	const picked = options.filter(({ value }) => ticked.includes(value));
	const count = (picked.length > 0 ? picked : options).reduce(
		(sum, option) => sum + option.count,
		0,
	);
	const unticked = matches.filter((option) => !picked.includes(option));

	function finish() {
		onClose();
		onChoose(picked.map(({ value }) => value));
	}
	return (
		<Panel
			title={title}
			message={
				picked.length > 0
					? `${groupDigits(picked.length)} chosen, with ${countOf(count, "device")}`
					: `With none chosen, all count: ${countOf(count, "device")}`
			}
			onClose={onClose}
			action={<Button label="Done" onPress={finish} />}
		>
			<SearchedList
				search={search}
				field={
					options.length > SHORT_LIST ? { placeholder: "Search" } : undefined
				}
				firstRow={
					search.isSearching &&
					unticked.length > 1 && (
						<ActionRow
							label={`Choose these ${groupDigits(matches.length)}`}
							color={colors.link}
							onPress={() =>
								setTicked([...ticked, ...unticked.map(({ value }) => value)])
							}
						/>
					)
				}
				renderOption={(option) => (
					<TickRow
						key={option.value ?? ""}
						label={option.label}
						count={groupDigits(option.count)}
						isTicked={picked.includes(option)}
						onChange={() => setTicked(xor(ticked, [option.value]))}
					/>
				)}
			/>
		</Panel>
	);
}
