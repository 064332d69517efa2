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
	/** An option in another case, or with other accents, is offered as new too. */
	takesNewSpelling?: boolean;
	/** Called after `onClose`. */
	onPick: (value: string | null) => void;
	onClose: () => void;
};

/** One of many names, such as rooms or people: a list with a search, whole names and counts. */
export function PickPanel({
	options,
	value,
	parseNew,
	takesNewSpelling,
	onPick,
	...panel
}: PickPanelProps) {
	const search = useOptionSearch(options);
	const { exact, matches } = search;
	const mayBeNew = exact
		? takesNewSpelling && exact.value !== null
		: search.isSearching;
	const parsed = mayBeNew ? parseNew?.(search.typed) : undefined;
	const fresh = parsed?.value === exact?.value ? undefined : parsed?.value;

	function pick(picked: string | null) {
		panel.onClose();
		onPick(picked);
	}

	/** The keyboard's key never chooses between the typed text and a name that it finds. */
	function submit() {
		if (exact && !fresh) pick(exact.value);
		else if (fresh && matches.length === 0) pick(fresh);
	}

	const rowForTyped = (caption: string) =>
		fresh ? (
			<ActionRow
				label={fresh}
				caption={caption}
				icon={Plus}
				color={colors.link}
				onPress={() => pick(fresh)}
			/>
		) : null;

	return (
		<Panel {...panel}>
			<SearchedList
				search={search}
				field={{
					onSubmit: submit,
					placeholder: parseNew ? "Search, or type a new one" : "Search",
					autoCapitalize: parseNew && "words",
				}}
				problem={parsed?.problem}
				firstRow={!exact && rowForTyped("New")}
				lastRow={exact && rowForTyped("New spelling")}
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
