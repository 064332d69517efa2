import clamp from "lodash/clamp";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { SpokenText } from "@/components/ui/SpokenText";
import { FIRST_YEAR, formatMonth, LAST_YEAR, type Month } from "@/domain/days";

type MonthStepperProps = { month: Month; onChange: (month: Month) => void };

export function MonthStepper({ month, onChange }: MonthStepperProps) {
	const step = (months: number) => () =>
		onChange(clamp(month + months, FIRST_YEAR * 12, LAST_YEAR * 12 + 11));
	return (
		<View style={styles.stepper}>
			<IconButton
				label="Previous year"
				icon={ChevronsLeft}
				repeats
				onPress={step(-12)}
				style={styles.arrow}
			/>
			<IconButton
				label="Previous month"
				icon={ChevronLeft}
				repeats
				onPress={step(-1)}
				style={styles.arrow}
			/>
			<SpokenText variant="strong" centered style={styles.month}>
				{formatMonth(month)}
			</SpokenText>
			<IconButton
				label="Next month"
				icon={ChevronRight}
				repeats
				onPress={step(1)}
				style={styles.arrow}
			/>
			<IconButton
				label="Next year"
				icon={ChevronsRight}
				repeats
				onPress={step(12)}
				style={styles.arrow}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	stepper: { flexDirection: "row", alignItems: "center" },
	arrow: { width: 44 },
	month: { flex: 1 },
});
