import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { View } from "react-native";
import { ActionRow } from "@/components/ui/ActionRow";
import { CountedRow } from "@/components/ui/CountedRow";
import { Panel } from "@/components/ui/Panel";
import { SearchField } from "@/components/ui/SearchField";
import { ShortList } from "@/components/ui/ShortList";
import { SpokenText } from "@/components/ui/SpokenText";
import { colors } from "@/constants/theme";
import type { Parsed } from "@/utils/parsed";
import { searchKey } from "@/utils/searchKey";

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
	const [typed, setTyped] = useState("");
	const wanted = searchKey(typed.trim());
	const matches = wanted
		? options.filter(({ label }) => searchKey(label).includes(wanted))
		: options;
	const exact = wanted
		? matches.find(({ label }) => searchKey(label) === wanted)
		: undefined;
	const listed = exact
		? [exact, ...matches.filter((option) => option !== exact)]
		: matches;
	const fresh = wanted && !exact ? parseNew?.(typed) : undefined;
	const problem =
		fresh?.problem ?? (listed.length === 0 && !fresh && "Nothing matches.");

	function pick(picked: string | null) {
		panel.onClose();
		onPick(picked);
	}
	const submitted = exact ? exact.value : (fresh?.value ?? undefined);

	return (
		<Panel {...panel}>
			<SearchField
				isOnPanel
				value={typed}
				onChange={setTyped}
				onSubmit={() => submitted !== undefined && pick(submitted)}
				placeholder={parseNew ? "Search, or type a new one" : "Search"}
				autoCapitalize={parseNew && "words"}
			/>
			{problem ? (
				<SpokenText isNews variant="note" color={colors.onSelected}>
					{problem}
				</SpokenText>
			) : null}
			<View>
				{fresh?.value ? (
					<ActionRow
						label={fresh.value}
						caption="New"
						icon={Plus}
						color={colors.link}
						onPress={() => pick(fresh.value)}
					/>
				) : null}
				<ShortList
					items={listed}
					renderItem={({ value: own, label, count }) => (
						<CountedRow
							key={own ?? ""}
							label={label}
							count={count}
							isChosen={own === value}
							onPress={() => pick(own)}
						/>
					)}
				/>
			</View>
		</Panel>
	);
}
