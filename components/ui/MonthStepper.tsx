import type { LucideIcon } from "lucide-react-native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import { memo, useCallback, useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/IconButton";
import { SpokenText } from "@/components/ui/SpokenText";
import { formatMonth, type Month, withinCalendar } from "@/domain/days";

type MonthStepperProps = {
	month: Month;
	onChange: (month: Month) => void;
	/** With the name of the year that ends with `month`, it steps by years alone. */
	yearName?: string;
};

export function MonthStepper({ month, onChange, yearName }: MonthStepperProps) {
	// The arrows keep one handler, so that a step redraws none of them.
	const latest = useRef({ month, onChange });
	useLayoutEffect(() => {
		latest.current = { month, onChange };
	});
	const step = useCallback((months: number) => {
		const { current } = latest;
		current.onChange(withinCalendar(current.month + months));
	}, []);
	const arrow = (label: string, icon: LucideIcon, months: number) => (
		<Arrow label={label} icon={icon} months={months} onStep={step} />
	);
	return (
		<View style={styles.stepper}>
			{arrow("Previous year", yearName ? ChevronLeft : ChevronsLeft, -12)}
			{!yearName && arrow("Previous month", ChevronLeft, -1)}
			<SpokenText variant="strong" centered style={styles.month}>
				{yearName ?? formatMonth(month)}
			</SpokenText>
			{!yearName && arrow("Next month", ChevronRight, 1)}
			{arrow("Next year", yearName ? ChevronRight : ChevronsRight, 12)}
		</View>
	);
}

type ArrowProps = {
	label: string;
	icon: LucideIcon;
	months: number;
	onStep: (months: number) => void;
};

const Arrow = memo(function Arrow({ months, onStep, ...button }: ArrowProps) {
	return (
		<IconButton
			{...button}
			repeats
			onPress={() => onStep(months)}
			style={styles.arrow}
		/>
	);
});

const styles = StyleSheet.create({
	stepper: { flexDirection: "row", alignItems: "center" },
	arrow: { width: 44 },
	month: { flex: 1 },
});
