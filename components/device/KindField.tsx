import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { Keyboard } from "react-native";
import { ChoicePanel } from "@/components/ui/ChoicePanel";
import { FieldButton } from "@/components/ui/FieldButton";
import { FieldFrame } from "@/components/ui/FieldFrame";
import { KIND_LOOKS } from "@/constants/looks";
import { FIELDS } from "@/domain/device/fields";
import { KINDS, type Kind } from "@/domain/device/kinds";

type KindFieldProps = { kind: Kind; onChoose: (kind: Kind) => void };

const { label } = FIELDS.type;

const OPTIONS = KINDS.map((kind) => ({
	value: kind,
	label: kind,
	icon: KIND_LOOKS[kind].icon,
}));

type KindPanelProps = Pick<KindFieldProps, "onChoose"> & {
	kind: Kind | undefined;
	message?: string;
	onClose: () => void;
};

export function KindPanel({ kind, ...panel }: KindPanelProps) {
	return (
		<ChoicePanel {...panel} title={label} options={OPTIONS} value={kind} />
	);
}

/** The kind as one row, for a device that already has one. */
export function KindField(props: KindFieldProps) {
	const [isChoosing, setChoosing] = useState(false);
	function open() {
		Keyboard.dismiss();
		setChoosing(true);
	}
	return (
		<FieldFrame label={label}>
			<FieldButton
				label={label}
				value={props.kind}
				icon={ChevronDown}
				onPress={open}
			/>
			{isChoosing && (
				<KindPanel {...props} onClose={() => setChoosing(false)} />
			)}
		</FieldFrame>
	);
}
