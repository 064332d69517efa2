import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { CountedRow } from "@/components/ui/CountedRow";
import { colors } from "@/constants/theme";

type TickRowProps = {
	label: string;
	caption?: string;
	count?: string;
	isTicked: boolean;
	onChange: (isTicked: boolean) => void;
};

/** A row that is on or off. */
export function TickRow({ isTicked, onChange, ...row }: TickRowProps) {
	return (
		<CountedRow
			{...row}
			role="checkbox"
			aria-checked={isTicked}
			icon={isTicked ? SquareCheck : Square}
			color={isTicked ? colors.link : undefined}
			onPress={() => onChange(!isTicked)}
		/>
	);
}
