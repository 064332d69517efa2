import { type ReactNode, use, useState } from "react";
import { Button } from "@/components/ui/Button";
import { Panel, PanelHost } from "@/components/ui/Panel";

type SavePanelProps = {
	title: string;
	message?: string;
	isChanged: boolean;
	onSave: () => void;
	onClose: () => void;
	children: ReactNode;
};

/** A panel with Save, which asks before it drops what was typed. */
export function SavePanel({
	isChanged,
	onSave,
	onClose,
	...panel
}: SavePanelProps) {
	const [isLeaving, setLeaving] = useState(false);
	const { cancel } = use(PanelHost);
	const discard = () => cancel(onClose);
	if (isLeaving) {
		return (
			<Panel
				key="leaving"
				title="Discard your change?"
				message="What you typed has not been saved."
				closeLabel="Keep editing"
				onClose={() => setLeaving(false)}
				action={<Button tone="danger" label="Discard" onPress={discard} />}
			/>
		);
	}
	return (
		<Panel
			{...panel}
			onClose={isChanged ? () => setLeaving(true) : onClose}
			action={<Button label="Save" onPress={onSave} />}
		/>
	);
}
