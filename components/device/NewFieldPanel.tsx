import { addField } from "@/actions/changeFields";
import { EditPanel } from "@/components/ui/EditPanel";
import { ledger } from "@/config/ledger";
import { type OwnField, parseNewFieldName } from "@/domain/device/ownFields";

type NewFieldPanelProps = {
	onAdded?: (field: OwnField) => void;
	onClose: () => void;
};

export function NewFieldPanel({ onAdded, onClose }: NewFieldPanelProps) {
	function add(name: string) {
		const field = addField(name);
		onAdded?.(field);
	}
	return (
		<EditPanel
			title="New field"
			message="Every device gets it, for one line of text such as a department or a supplier."
			label="Field name"
			autoCapitalize="sentences"
			initial=""
			parse={(typed) => parseNewFieldName(typed, ledger.fields().own)}
			onSave={add}
			onClose={onClose}
		/>
	);
}
