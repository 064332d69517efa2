import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { copyText } from "@/services/platform/clipboard";
import { reportFailure, showToast } from "@/stores/toast";

type CopyPanelProps = { title: string; text: string; onClose: () => void };

/** Copies a fact whole, or lets the user select a part of it. */
export function CopyPanel({ title, text, onClose }: CopyPanelProps) {
	const copy = () =>
		copyText(text)
			.then(() => showToast("Copied"), reportFailure)
			.finally(onClose);
	return (
		<Panel
			title={title}
			onClose={onClose}
			action={<Button label="Copy" onPress={copy} />}
		>
			<AppText selectable>{text}</AppText>
		</Panel>
	);
}
