import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useEffect } from "react";
import { Button } from "@/components/ui/Button";
import { Screen, ScrollingBody } from "@/components/ui/Screen";
import { DateValue } from "@/components/value/DateValue";
import { PeriodPicker } from "@/components/value/PeriodPicker";
import { shareShownDate } from "@/components/value/shareReport";
import { YearActions } from "@/components/value/YearActions";
import { YearValue } from "@/components/value/YearValue";
import type { ScreenProps } from "@/constants/routes";
import { useJob } from "@/hooks/useJob";
import { useToday } from "@/hooks/useToday";
import { resetValuePeriod, useValuePeriod } from "@/stores/valuePeriod";

export default function BookValueScreen({
	navigation,
}: ScreenProps<"BookValue">) {
	const isYear = useValuePeriod(({ segment }) => segment === "year");
	const today = useToday();
	const { isBusy, run } = useJob();
	useEffect(() => resetValuePeriod, []);

	return (
		<Screen
			title="Book value"
			onBack={navigation.goBack}
			footer={
				isYear ? (
					<YearActions today={today} />
				) : (
					<Button
						label="Export"
						icon={FileSpreadsheet}
						isBusy={isBusy}
						onPress={() => run(shareShownDate)}
					/>
				)
			}
		>
			<ScrollingBody>
				<PeriodPicker today={today} />
				{isYear ? <YearValue today={today} /> : <DateValue today={today} />}
			</ScrollingBody>
		</Screen>
	);
}
