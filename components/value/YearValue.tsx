import { useMemo } from "react";
import { View } from "react-native";
import { YearEndSetting } from "@/components/settings/YearEndSetting";
import { Card } from "@/components/ui/Card";
import { Headline } from "@/components/ui/Headline";
import { KindsCard } from "@/components/value/KindsCard";
import { LeftOutLine } from "@/components/value/LeftOutLine";
import { useOpenList } from "@/components/value/useOpenList";
import { ValueLine } from "@/components/value/ValueLine";
import { type Day, formatDay } from "@/domain/days";
import { moneyAmong } from "@/domain/money/money";
import { isStillToClose, yearEndingWith } from "@/domain/value/financialYear";
import { yearEndFigures } from "@/domain/value/yearEnd";
import { useDevicesInFront, useSettings } from "@/hooks/useLedger";
import { useValuePeriod, yearEndIn } from "@/stores/valuePeriod";
import { countOf } from "@/utils/text";

const FIGURES = [
	["Opening", "opening"],
	["+ Additions", "additions"],
	["− Depreciation", "depreciation"],
	["− Disposals", "disposals"],
] as const;

/** A financial year's five figures, as a sum. */
export function YearValue({ today }: { today: Day }) {
	const settings = useSettings();
	const yearEnd = useValuePeriod((period) =>
		yearEndIn(period, today, settings.yearEndMonth),
	);
	const devices = useDevicesInFront();
	const opens = useOpenList();
	const year = useMemo(() => yearEndingWith(yearEnd), [yearEnd]);
	const { all, byKind, additions, disposals, leftOut } = useMemo(
		() => yearEndFigures(devices, year),
		[devices, year],
	);
	const money = moneyAmong(
		FIGURES.map(([, key]) => all[key]),
		settings,
	);

	return (
		<>
			<Card>
				<Headline
					label={`Book value on ${formatDay(year.lastDay)}`}
					value={money(all.closing)}
					caption={countOf(all.devices - disposals.length, "device")}
					warning={
						isStillToClose(yearEnd, today) &&
						"Forecast: this year has not closed"
					}
				/>
				<View>
					<ValueLine label="Opening" amount={money(all.opening)} />
					<ValueLine
						sign="+"
						label="Additions"
						caption={countOf(additions.length, "device")}
						amount={money(all.additions)}
						onPress={opens({ list: "additions", yearEnd }, additions.length)}
					/>
					<ValueLine
						sign="−"
						label="Depreciation"
						amount={money(all.depreciation)}
					/>
					<ValueLine
						sign="−"
						label="Disposals"
						caption={countOf(disposals.length, "device")}
						amount={money(all.disposals)}
						onPress={opens({ list: "disposals", yearEnd }, disposals.length)}
					/>
					<ValueLine sign="=" label="Closing" amount={money(all.closing)} />
					<LeftOutLine
						line={{ list: "leftOut", yearEnd }}
						count={leftOut.length}
					/>
					<YearEndSetting />
				</View>
			</Card>
			<KindsCard
				byKind={byKind}
				main="closing"
				figures={FIGURES}
				currency={settings}
			/>
		</>
	);
}
