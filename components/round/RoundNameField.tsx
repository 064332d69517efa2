import { TextField } from "@/components/ui/TextField";
import { formatDay } from "@/domain/days";
import { useToday } from "@/hooks/useToday";

type RoundNameFieldProps = {
	/** Undefined until the user has typed. */
	name: string | undefined;
	onChange: (name: string) => void;
};

export function RoundNameField({ name, onChange }: RoundNameFieldProps) {
	const today = useToday();
	return (
		<TextField
			label="Round name"
			value={name ?? formatDay(today)}
			onChangeText={onChange}
			maxLength={100}
			selectTextOnFocus
		/>
	);
}
