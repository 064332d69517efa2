import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { View } from "react-native";
import {
	removeField,
	renameField,
	tickForReports,
} from "@/actions/changeFields";
import { ActionRow } from "@/components/ui/ActionRow";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { EditPanel } from "@/components/ui/EditPanel";
import { Panel } from "@/components/ui/Panel";
import { TickRow } from "@/components/ui/TickRow";
import { ledger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import { type OwnField, parseFieldName } from "@/domain/device/ownFields";
import { countOf } from "@/utils/text";

type FieldPanelProps = {
	field: OwnField;
	/** The devices that have a value in it. */
	count: number;
	onClose: () => void;
};

/** What Settings can do with one own field. */
export function FieldPanel({ field, count, onClose }: FieldPanelProps) {
	const [step, setStep] = useState<"rename" | "remove">();

	function tick(isTicked: boolean) {
		onClose();
		tickForReports(field, isTicked);
	}

	function remove() {
		if (count > 0) return setStep("remove");
		onClose();
		removeField(field);
	}

	if (step === "rename") {
		const others = ledger.fields().own.filter(({ id }) => id !== field.id);
		return (
			<EditPanel
				title={`Rename ${field.name}`}
				message="Its values stay, and exports use the new name."
				label="Field name"
				autoCapitalize="sentences"
				initial={field.name}
				parse={(typed) => parseFieldName(typed, others)}
				onSave={(name) => renameField(field, name)}
				onClose={onClose}
			/>
		);
	}
	if (step === "remove") {
		return (
			<ConfirmPanel
				title={`Remove ${field.name}?`}
				message={`Its value is cleared on ${countOf(count, "device")}. History keeps what it was.`}
				confirmLabel="Remove"
				onConfirm={() => removeField(field)}
				onClose={onClose}
			/>
		);
	}
	return (
		<Panel title={field.name} onClose={onClose}>
			<View>
				<TickRow
					label="Show in reports"
					caption="A column in the exports of book values and rounds"
					isTicked={field.isInReports}
					onChange={tick}
				/>
				<ActionRow
					label="Rename"
					icon={Pencil}
					onPress={() => setStep("rename")}
				/>
				<ActionRow
					label="Remove"
					icon={Trash2}
					color={colors.error}
					onPress={remove}
				/>
			</View>
		</Panel>
	);
}
