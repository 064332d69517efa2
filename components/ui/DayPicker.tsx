import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Calendar from "react-native-calendars/src/calendar";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { MonthStepper } from "@/components/ui/MonthStepper";
import { Panel } from "@/components/ui/Panel";
import { SpokenText } from "@/components/ui/SpokenText";
import { Touchable } from "@/components/ui/Touchable";
import { colors, RADIUS } from "@/constants/theme";
import { type Day, firstDayOf, formatDay, monthOf } from "@/domain/days";

type DayPickerProps = {
	title: string;
	message?: string;
	day: Day | null;
	/** By default, only a day that is shown can be cleared. */
	canClear?: boolean;
	today: Day;
	/** Why a day cannot be chosen, if it cannot. The picker then says so, and stays open. */
	problemWith?: (day: Day) => string | undefined;
	onChoose: (day: Day | null) => void;
	onClose: () => void;
};

export function DayPicker({
	title,
	message,
	day,
	canClear = day !== null,
	today,
	problemWith,
	onChoose,
	onClose,
}: DayPickerProps) {
	const [month, setMonth] = useState(monthOf(day ?? today));
	const [problem, setProblem] = useState<string>();
	function choose(chosen: Day | null) {
		const refusal = chosen && problemWith?.(chosen);
		if (refusal) return setProblem(refusal);
		onClose();
		onChoose(chosen);
	}
	return (
		<Panel
			title={title}
			message={message}
			onClose={onClose}
			action={
				canClear && (
					<Button tone="plain" label="Clear" onPress={() => choose(null)} />
				)
			}
		>
			{problem !== undefined && (
				<SpokenText isNews role="alert" variant="note" color={colors.error}>
					{problem}
				</SpokenText>
			)}
			<MonthStepper month={month} onChange={setMonth} />
			<Calendar
				initialDate={firstDayOf(month)}
				firstDay={1}
				hideExtraDays
				theme={THEME}
				style={styles.calendar}
				customHeader={Weekdays}
				dayComponent={({ date }) =>
					date && (
						<Touchable
							label={formatDay(date.dateString)}
							onPress={() => choose(date.dateString)}
							style={[
								styles.day,
								date.dateString === today && styles.today,
								date.dateString === day && styles.chosen,
							]}
						>
							<AppText maxFontSizeMultiplier={1.4}>{date.day}</AppText>
						</Touchable>
					)
				}
			/>
		</Panel>
	);
}

function Weekdays() {
	return (
		<View aria-hidden style={styles.weekdays}>
			{["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"].map((name) => (
				<AppText
					key={name}
					variant="caption"
					color={colors.muted}
					centered
					style={styles.weekday}
				>
					{name}
				</AppText>
			))}
		</View>
	);
}

const THEME = { calendarBackground: colors.panel, weekVerticalMargin: 0 };

const styles = StyleSheet.create({
	// Six weeks tall in every month, so that the arrows stay under the finger.
	calendar: { minHeight: 6 * 44 + 24, paddingLeft: 0, paddingRight: 0 },
	weekdays: { flexDirection: "row" },
	weekday: { flex: 1 },
	day: {
		width: "100%",
		minHeight: 44,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS,
	},
	today: { borderWidth: 1, borderColor: colors.link },
	chosen: { backgroundColor: colors.primary },
});
