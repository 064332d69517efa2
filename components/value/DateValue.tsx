import { useMemo } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Fact } from "@/components/ui/Fact";
import { Headline } from "@/components/ui/Headline";
import { BudgetCard } from "@/components/value/BudgetCard";
import { ClosedMonthLine } from "@/components/value/DifferenceLine";
import { KindsCard } from "@/components/value/KindsCard";
import { LeftOutLine } from "@/components/value/LeftOutLine";
import { useOpenList } from "@/components/value/useOpenList";
import { ValueLine } from "@/components/value/ValueLine";
import { type Day, formatDay, formatMonth } from "@/domain/days";
import { moneyAmong } from "@/domain/money/money";
import { hasEnded } from "@/domain/value/financialYear";
import {
	describeThrough,
	valuationDate,
	valuationOf,
} from "@/domain/value/valuation";
import { useDevicesInFront, useSettings } from "@/hooks/useLedger";
import { monthEndIn, useValuePeriod } from "@/stores/valuePeriod";
import { countOf, dotted } from "@/utils/text";

const FIGURES = [
	["Cost", "cost"],
	["Depreciated", "depreciated"],
	["Month's expense", "monthExpense"],
] as const;

/** The ledger's value today, or at the end of a month. */
export function DateValue({ today }: { today: Day }) {
	const monthEnd = useValuePeriod((period) => monthEndIn(period, today));
	const devices = useDevicesInFront();
	const settings = useSettings();
	const opens = useOpenList();
	const date = useMemo(() => valuationDate(today, monthEnd), [today, monthEnd]);
	const { all, byKind, budget, leftOut, boughtLater, discarded, newDevices } =
		useMemo(() => valuationOf(devices, date), [devices, date]);
	const money = moneyAmong(
		[all.cost, all.bookValue, all.monthExpense],
		settings,
	);
	const notOwned = [
		["discarded", discarded.length, "discarded by then"],
		["boughtLater", boughtLater.length, "bought later"],
	] as const;

	return (
		<>
			<Card>
				<Headline
					label={`Book value on ${formatDay(date.day)}`}
					value={money(all.bookValue)}
					caption={dotted(
						countOf(all.devices, "device"),
						describeThrough(date, newDevices),
					)}
					warning={
						!hasEnded(date.throughMonth, today) &&
						"Forecast: this month has not ended"
					}
				/>
				<Fact label="Cost" value={money(all.cost)} />
				<Fact label="Depreciation so far" value={money(all.depreciated)} />
				<Fact
					label={`Expense for ${formatMonth(date.month)}`}
					value={money(all.monthExpense)}
				/>
				{monthEnd !== undefined && <ClosedMonthLine monthEnd={monthEnd} />}
				<LeftOutLine
					line={{ list: "leftOut", monthEnd }}
					count={leftOut.length}
				/>
			</Card>
			<KindsCard
				byKind={byKind}
				main="bookValue"
				figures={FIGURES}
				barOf="cost"
				showsCount
				currency={settings}
			/>
			<BudgetCard
				budget={budget}
				date={date}
				monthEnd={monthEnd}
				currency={settings}
			/>
			{discarded.length + boughtLater.length > 0 && (
				<Card title="Not owned at this date">
					<View>
						{notOwned.map(
							([list, count, reason]) =>
								count > 0 && (
									<ValueLine
										key={list}
										label={`${countOf(count, "device")} ${reason}`}
										onPress={opens({ list, monthEnd }, count)}
									/>
								),
						)}
					</View>
				</Card>
			)}
		</>
	);
}
