import CalendarIcon from "lucide-react-native/icons/calendar";
import { type Ref, useImperativeHandle, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { DayPicker } from "@/components/ui/DayPicker";
import { FieldFrame, type FieldFrameProps } from "@/components/ui/FieldFrame";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { colors } from "@/constants/theme";
import { type Day, formatDay } from "@/domain/days";

type DayFieldProps = FieldFrameProps & {
	day: Day | null;
	today: Day;
	onChange: (day: Day | null) => void;
	/** Focusing it opens the picker. */
	ref?: Ref<{ focus(): void }>;
};

export function DayField({
	day,
	today,
	onChange,
	ref,
	...frame
}: DayFieldProps) {
	const [isPicking, setPicking] = useState(false);
	function openPicker() {
		Keyboard.dismiss();
		setPicking(true);
	}
	useImperativeHandle(ref, () => ({ focus: openPicker }));
	const shown = day ? formatDay(day) : "Choose a date";
	return (
		<FieldFrame {...frame}>
			<Touchable
				label={`${frame.label}, ${shown}`}
				onPress={openPicker}
				style={styles.button}
			>
				<AppText color={day ? colors.text : colors.muted}>{shown}</AppText>
				<Icon of={CalendarIcon} size="medium" color={colors.muted} />
			</Touchable>
			{isPicking && (
				<DayPicker
					title={frame.label}
					day={day}
					today={today}
					onChoose={onChange}
					onClose={() => setPicking(false)}
				/>
			)}
		</FieldFrame>
	);
}

const styles = StyleSheet.create({
	button: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		padding: 12,
	},
});
