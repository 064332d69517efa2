import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { memo } from "react";
import { View } from "react-native";
import { ActionRow } from "@/components/ui/ActionRow";
import { Card } from "@/components/ui/Card";
import { Headline } from "@/components/ui/Headline";
import { shareShownBudget } from "@/components/value/shareReport";
import { useOpenList } from "@/components/value/useOpenList";
import { ValueLine } from "@/components/value/ValueLine";
import { colors } from "@/constants/theme";
import { formatMonth, type Month } from "@/domain/days";
import { type Currency, moneyAmong } from "@/domain/money/money";
import type { Budget, ValuationDate } from "@/domain/value/valuation";
import { useJob } from "@/hooks/useJob";
import { countOf } from "@/utils/text";

type BudgetCardProps = {
	budget: Budget;
	date: ValuationDate;
	monthEnd: Month | undefined;
	currency: Currency;
};

export function BudgetCard({
	budget,
	date,
	monthEnd,
	currency,
}: BudgetCardProps) {
	const { ending, endingCost, pastLife, pastLifeCost, unpriced, undated } =
		budget;
	const opens = useOpenList();
	const money = moneyAmong([endingCost, pastLifeCost], currency);
	const due = ending.length + pastLife.length;
	return (
		<Card title="Replacement budget">
			<Headline
				label={`Due by the end of ${formatMonth(date.valuedInMonth + 11)}`}
				value={money(endingCost + pastLifeCost)}
				caption={`${countOf(due, "device")}, at purchase prices`}
			/>
			{due + unpriced.length + undated.length > 0 && (
				<View>
					<ValueLine
						label="Past their life"
						caption={countOf(pastLife.length, "device")}
						amount={money(pastLifeCost)}
						onPress={opens({ list: "pastLife", monthEnd }, pastLife.length)}
					/>
					<ValueLine
						label="Next 12 months"
						caption={countOf(ending.length, "device")}
						amount={money(endingCost)}
						onPress={opens({ list: "ending", monthEnd }, ending.length)}
					/>
					{unpriced.length > 0 && (
						<ValueLine
							label={`${countOf(unpriced.length, "device")} due, with no price`}
							color={colors.caution}
							onPress={opens({ list: "unpriced", monthEnd }, unpriced.length)}
						/>
					)}
					{undated.length > 0 && (
						<ValueLine
							label={`${countOf(undated.length, "device")} with no date or life`}
							caption="They may be due too"
							color={colors.caution}
							onPress={opens({ list: "undated", monthEnd }, undated.length)}
						/>
					)}
					<ExportBudget />
				</View>
			)}
		</Card>
	);
}

const ExportBudget = memo(function ExportBudget() {
	const { isBusy, run } = useJob();
	return (
		<ActionRow
			label="Export the budget"
			icon={FileSpreadsheet}
			color={colors.link}
			disabled={isBusy}
			onPress={() => run(shareShownBudget)}
		/>
	);
});
