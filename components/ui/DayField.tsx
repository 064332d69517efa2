import CalendarIcon from "lucide-react-native/icons/calendar";
import {
	type ComponentProps,
	type Ref,
	useImperativeHandle,
	useState,
} from "react";
import { Keyboard } from "react-native";
import { DayPicker } from "@/components/ui/DayPicker";
import { FieldButton } from "@/components/ui/FieldButton";
import { FieldFrame, type FieldFrameProps } from "@/components/ui/FieldFrame";
import { type Day, formatDay } from "@/domain/days";

type DayFieldProps = FieldFrameProps &
	Pick<ComponentProps<typeof DayPicker>, "canClear" | "problemWith"> & {
		day: Day | null;
		today: Day;
		onChange: (day: Day | null) => void;
		/** Focusing it opens the picker, unless that would cover its error. */
		ref?: Ref<{ focus(): void }>;
	};

export function DayField({
	day,
	today,
	onChange,
	canClear,
	problemWith,
	ref,
	...frame
}: DayFieldProps) {
	const [isPicking, setPicking] = useState(false);
	function openPicker() {
		Keyboard.dismiss();
		setPicking(true);
	}
	useImperativeHandle(ref, () => ({
		focus: frame.problem === undefined ? openPicker : Keyboard.dismiss,
	}));
	return (
		<FieldFrame {...frame}>
			<FieldButton
				label={frame.label}
				value={day && formatDay(day)}
				placeholder="Choose a date"
				icon={CalendarIcon}
				onPress={openPicker}
			/>
			{isPicking && (
				<DayPicker
					title={frame.label}
					day={day}
					today={today}
					canClear={canClear}
					problemWith={problemWith}
					onChoose={onChange}
					onClose={() => setPicking(false)}
				/>
			)}
		</FieldFrame>
	);
}
