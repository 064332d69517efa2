import Plus from "lucide-react-native/icons/plus";
import { ActionRow } from "@/components/ui/ActionRow";
import { CountedRow } from "@/components/ui/CountedRow";
import { Panel } from "@/components/ui/Panel";
import { SearchedList, useOptionSearch } from "@/components/ui/SearchedList";
import { colors } from "@/constants/theme";
import type { Parsed } from "@/utils/parsed";

/** Null is the choice of none, such as "Nobody". */
export type Pickable = { value: string | null; label: string; count?: string };

type PickPanelProps = {
	title: string;
	message?: string;
	options: readonly Pickable[];
	value?: string | null;
	/** Given, typed text that is not among the options is offered as new. */
	parseNew?: (typed: string) => Parsed<string | null>;
	/** Called after `onClose`. */
	onPick: (value: string | null) => void;
	onClose: () => void;
};

/** One of many names, such as rooms or people: a list with a search, whole names and counts. */
export function PickPanel({
	options,
	value,
	parseNew,
	onPick,
	...panel
}: PickPanelProps) {
	const search = useOptionSearch(options);
	const { exact } = search;
	const fresh =
		search.isSearching && !exact ? parseNew?.(search.typed) : undefined;

	function pick(picked: string | null) {
		panel.onClose();
		onPick(picked);
	}
	const submitted = exact ? exact.value : (fresh?.value ?? undefined);

	return (
		<Panel {...panel}>
			<SearchedList
				search={search}
				field={{
					onSubmit: () => submitted !== undefined && pick(submitted),
					placeholder: parseNew ? "Search, or type a new one" : "Search",
					autoCapitalize: parseNew && "words",
				}}
				problem={fresh?.problem}
				firstRow={
					fresh?.value ? (
						<ActionRow
							label={fresh.value}
							caption="New"
							icon={Plus}
							color={colors.link}
							onPress={() => pick(fresh.value)}
						/>
					) : null
				}
				renderOption={({ value: own, label, count }) => (
					<CountedRow
						key={own ?? ""}
						label={label}
						count={count}
						isChosen={own === value}
						onPress={() => pick(own)}
					/>
				)}
			/>
		</Panel>
	);
}
