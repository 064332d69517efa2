import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";

type ConfirmPanelProps = {
	title: string;
	message: string;
	/** Names the deed, such as "Delete". */
	confirmLabel: string;
	cancelLabel?: string;
	tone?: "danger" | "primary";
	onConfirm: () => void;
	/** Called on cancel, and just before `onConfirm`. */
	onClose: () => void;
	children?: ReactNode;
};

export function ConfirmPanel({
	confirmLabel,
	cancelLabel,
	tone = "danger",
	onConfirm,
	...panel
}: ConfirmPanelProps) {
	function confirm() {
		panel.onClose();
		onConfirm();
	}
	return (
		<Panel
			{...panel}
			closeLabel={cancelLabel}
			action={<Button tone={tone} label={confirmLabel} onPress={confirm} />}
		/>
	);
}
