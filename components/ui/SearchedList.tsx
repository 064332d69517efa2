import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { SearchField } from "@/components/ui/SearchField";
import { ShortList } from "@/components/ui/ShortList";
import { SpokenText } from "@/components/ui/SpokenText";
import { colors } from "@/constants/theme";
import { searchKey } from "@/utils/searchKey";

/** The options whose label has the typed text, one that is that text first. */
export function useOptionSearch<Option extends { label: string }>(
	options: readonly Option[],
) {
	const [typed, setTyped] = useState("");
	const wanted = searchKey(typed.trim());
	const found = wanted
		? options.filter(({ label }) => searchKey(label).includes(wanted))
		: options;
	const exact = wanted
		? (found.find(({ label }) => label === typed.trim()) ??
			found.find(({ label }) => searchKey(label) === wanted))
		: undefined;
	const matches = exact
		? [exact, ...found.filter((option) => option !== exact)]
		: found;
	return { typed, setTyped, isSearching: wanted !== "", matches, exact };
}

type SearchedListProps<Option extends { label: string }> = {
	search: ReturnType<typeof useOptionSearch<Option>>;
	/** Without it, there is no search field. */
	field?: Pick<
		Parameters<typeof SearchField>[0],
		"placeholder" | "onSubmit" | "autoCapitalize"
	>;
	problem?: string;
	/** A row above the matches, which also stands in for "Nothing matches". */
	firstRow?: ReactNode;
	lastRow?: ReactNode;
	renderOption: (option: Option) => ReactElement;
};

/** A panel's choices under a search. */
export function SearchedList<Option extends { label: string }>({
	search: { typed, setTyped, matches },
	field,
	firstRow,
	lastRow,
	problem = matches.length === 0 && !firstRow ? "Nothing matches." : undefined,
	renderOption,
}: SearchedListProps<Option>) {
	return (
		<>
			{field && (
				<SearchField isOnPanel value={typed} onChange={setTyped} {...field} />
			)}
			{problem ? (
				<SpokenText isNews variant="note" color={colors.onSelected}>
					{problem}
				</SpokenText>
			) : null}
			<View>
				{firstRow}
				<ShortList items={matches} renderItem={renderOption} />
				{lastRow}
			</View>
		</>
	);
}
