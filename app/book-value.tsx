import CalendarClock from "lucide-react-native/icons/calendar-clock";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { View } from "react-native";
import { ActionRow } from "@/components/ui/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Fact } from "@/components/ui/Fact";
import { Headline } from "@/components/ui/Headline";
import { Icon } from "@/components/ui/Icon";
import { MonthStepper } from "@/components/ui/MonthStepper";
import { Screen, ScrollingBody } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { useValuation } from "@/components/value/useValuation";
import { ValueBar } from "@/components/value/ValueBar";
import { ledger } from "@/config/ledger";
import { KIND_LOOKS, STATUS_LOOKS } from "@/constants/looks";
import type { ScreenProps, StackRoutes } from "@/constants/routes";
import { colors } from "@/constants/theme";
import { formatDay, formatMonth, type Month, monthOf } from "@/domain/days";
import { KINDS } from "@/domain/kinds";
import { formatAmount } from "@/domain/money";
import { shareSheet } from "@/hooks/shareSheet";
import { useJob } from "@/hooks/useJob";
import { useSettings } from "@/hooks/useLedger";
import { bookValueSheet } from "@/services/reports/bookValueSheet";
import { countOf, dotted, groupDigits } from "@/utils/text";

const WHEN = [
	{ value: "today", label: "Today" },
	{ value: "monthEnd", label: "Month end" },
];

export default function BookValueScreen({
	navigation,
}: ScreenProps<"BookValue">) {
	const [monthEnd, setMonthEnd] = useState<Month>();
	const { today, date, valuation } = useValuation(monthEnd);
	const { all, byKind, discarded, ending, pastLife, incomplete, boughtLater } =
		valuation;
	const settings = useSettings();
	const { isBusy, run } = useJob();

	const money = (amount: number) => formatAmount(amount, settings);
	const scale = Math.max(
		discarded.cost,
		...KINDS.map((kind) => byKind[kind].cost),
	);
	const opens = (list: StackRoutes["ValuedDevices"]["list"]) => ({
		trailing: <Icon of={ChevronRight} size="medium" color={colors.muted} />,
		onPress: () => navigation.navigate("ValuedDevices", { list, monthEnd }),
	});
	const share = () =>
		run(() =>
			shareSheet(`Book value ${date.day}`, () =>
				bookValueSheet(
					ledger.list.order().devices,
					date,
					settings.currencyDecimals,
				),
			),
		);

	return (
		<Screen
			title="Book value"
			onBack={navigation.goBack}
			footer={
				<Button
					label="Export"
					icon={FileSpreadsheet}
					isBusy={isBusy}
					onPress={share}
				/>
			}
		>
			<ScrollingBody>
				<View>
					<Segments
						label="Date"
						options={WHEN}
						value={monthEnd === undefined ? "today" : "monthEnd"}
						onChoose={(when) =>
							setMonthEnd(
								when === "today" ? undefined : (monthEnd ?? monthOf(today) - 1),
							)
						}
					/>
					{monthEnd !== undefined && (
						<MonthStepper month={monthEnd} onChange={setMonthEnd} />
					)}
				</View>
				<Card>
					<Headline
						label={`Book value on ${formatDay(date.day)}`}
						value={money(all.bookValue)}
						caption={dotted(
							countOf(all.devices, "device"),
							discarded.devices > 0 &&
								`${groupDigits(discarded.devices)} of them discarded`,
						)}
					/>
					<Fact label="Cost" value={money(all.cost)} />
					<Fact label="Depreciation so far" value={money(all.depreciated)} />
					<Fact
						label={`Expense for ${formatMonth(date.month)}`}
						value={money(all.monthExpense)}
					/>
					{incomplete.length > 0 && (
						<ActionRow
							label={`${countOf(incomplete.length, "device")} left out`}
							caption="Price, date or life is missing"
							icon={TriangleAlert}
							color={colors.caution}
							{...opens("incomplete")}
						/>
					)}
					{boughtLater.length > 0 && (
						<ActionRow
							label={`${countOf(boughtLater.length, "device")} bought later`}
							caption="Not counted at this date"
							icon={CalendarClock}
							{...opens("boughtLater")}
						/>
					)}
				</Card>
				<Card title="By type">
					{KINDS.filter((kind) => byKind[kind].devices > 0).map((kind) => (
						<ValueBar
							key={kind}
							label={kind}
							{...KIND_LOOKS[kind]}
							totals={byKind[kind]}
							scale={scale}
							currency={settings}
						/>
					))}
					{all.devices === discarded.devices && (
						<AppText color={colors.muted}>
							No device in use has a price, a date and a life at this date.
						</AppText>
					)}
				</Card>
				{discarded.devices > 0 && (
					<Card title="Shown apart">
						<ValueBar
							label="Discarded"
							{...STATUS_LOOKS.Discarded}
							totals={discarded}
							scale={scale}
							currency={settings}
						/>
					</Card>
				)}
				<Card title="Replacement budget">
					<Headline
						label="The next twelve months, at purchase prices"
						value={money(valuation.endingCost)}
						caption={`From ${formatMonth(date.valuedInMonth)}`}
					/>
					<ActionRow
						label={`${countOf(ending.length, "device reaches", "devices reach")} end of life`}
						disabled={ending.length === 0}
						{...opens("ending")}
					/>
					{pastLife.length > 0 && (
						<ActionRow
							label={`${groupDigits(pastLife.length)} already past it`}
							caption="Not in this budget"
							{...opens("pastLife")}
						/>
					)}
				</Card>
			</ScrollingBody>
		</Screen>
	);
}
