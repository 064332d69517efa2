import { View } from "react-native";
import { MonthStepper } from "@/components/ui/MonthStepper";
import { Segments } from "@/components/ui/Segments";
import type { Day } from "@/domain/days";
import { formatYear } from "@/domain/value/financialYear";
import { useSettings } from "@/hooks/useLedger";
import { monthEndIn, useValuePeriod, yearEndIn } from "@/stores/valuePeriod";

const SEGMENTS = [
	{ value: "today", label: "Today" },
	{ value: "monthEnd", label: "Month end" },
	{ value: "year", label: "Year" },
] as const;

const choose = useValuePeriod.setState;

export function PeriodPicker({ today }: { today: Day }) {
	const segment = useValuePeriod((period) => period.segment);
	return (
		<View>
			<Segments
				label="Period"
				options={SEGMENTS}
				value={segment}
				onChoose={(chosen) => choose({ segment: chosen })}
			/>
			<Stepper today={today} />
		</View>
	);
}

function Stepper({ today }: { today: Day }) {
	const period = useValuePeriod();
	const { yearEndMonth } = useSettings();
	if (period.segment === "year") {
		const month = yearEndIn(period, today, yearEndMonth);
		return (
			<MonthStepper
				month={month}
				yearName={formatYear(month)}
				onChange={(yearEnd) => choose({ yearEnd })}
			/>
		);
	}
	const month = monthEndIn(period, today);
	return (
		month !== undefined && (
			<MonthStepper
				month={month}
				onChange={(monthEnd) => choose({ monthEnd })}
			/>
		)
	);
}
