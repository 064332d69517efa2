import { type ReactNode, useState } from "react";
import { ValueRow } from "@/components/ui/ValueRow";

type SettingRowProps = {
	label: string;
	value: string;
	/** The panel that a tap opens. */
	editor: (close: () => void) => ReactNode;
};

export function SettingRow({ label, value, editor }: SettingRowProps) {
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<ValueRow label={label} value={value} onPress={() => setOpen(true)} />
			{isOpen && editor(() => setOpen(false))}
		</>
	);
}
