import xor from "lodash/xor";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useState } from "react";
import { View } from "react-native";
import { ActionRow } from "@/components/ui/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { CountedRow } from "@/components/ui/CountedRow";
import { Panel } from "@/components/ui/Panel";
import { SearchField } from "@/components/ui/SearchField";
import { SHORT_LIST, ShortList } from "@/components/ui/ShortList";
import { colors } from "@/constants/theme";
import { searchKey } from "@/utils/searchKey";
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
	const [typed, setTyped] = useState("");
	const wanted = searchKey(typed.trim());
	const matches = options.filter(({ label }) =>
		searchKey(label).includes(wanted),
	);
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
			{options.length > SHORT_LIST && (
				<SearchField
					isOnPanel
					value={typed}
					onChange={setTyped}
					placeholder="Search"
				/>
			)}
			<View>
				{matches.length === 0 && (
					<AppText color={colors.onSelected}>Nothing matches.</AppText>
				)}
				{wanted !== "" && unticked.length > 1 && (
					<ActionRow
						label={`Choose these ${groupDigits(matches.length)}`}
						color={colors.link}
						onPress={() =>
							setTicked([...ticked, ...unticked.map(({ value }) => value)])
						}
					/>
				)}
				<ShortList
					items={matches}
					renderItem={(option) => {
						const isTicked = picked.includes(option);
						return (
							<CountedRow
								key={option.value ?? ""}
								role="checkbox"
								aria-checked={isTicked}
								label={option.label}
								count={groupDigits(option.count)}
								isChosen={false}
								icon={isTicked ? SquareCheck : Square}
								color={isTicked ? colors.link : undefined}
								onPress={() => setTicked(xor(ticked, [option.value]))}
							/>
						);
					}}
				/>
			</View>
		</Panel>
	);
}
