import countBy from "lodash/countBy";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { View } from "react-native";
import { NewFieldPanel } from "@/components/device/NewFieldPanel";
import { FieldPanel } from "@/components/settings/FieldPanel";
import { ActionRow } from "@/components/ui/ActionRow";
import { Card } from "@/components/ui/Card";
import { ValueRow } from "@/components/ui/ValueRow";
import { ledger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import { OWN_FIELDS_TITLE } from "@/domain/device/ownFields";
import { type OwnKey, ownKeysIn } from "@/domain/device/ownValues";
import { useFields } from "@/hooks/useFields";
import { useTables } from "@/hooks/useLedger";
import { countOf } from "@/utils/text";

const countValues = () =>
	countBy(ledger.store.list("devices").flatMap(({ own }) => ownKeysIn(own)));

export function FieldSettings() {
	const fields = useFields().own;
	const counts = useTables(["devices"], countValues, []);
	const [open, setOpen] = useState<OwnKey | "new">();
	const close = () => setOpen(undefined);
	const opened = fields.find(({ id }) => id === open);
	return (
		<Card title={OWN_FIELDS_TITLE}>
			<View>
				{fields.map(({ id, name, isInReports }) => (
					<ValueRow
						key={id}
						label={name}
						caption={isInReports ? "In reports" : undefined}
						value={countOf(counts[id] ?? 0, "device")}
						onPress={() => setOpen(id)}
					/>
				))}
				<ActionRow
					label="Add a field"
					icon={Plus}
					color={colors.link}
					onPress={() => setOpen("new")}
				/>
			</View>
			{open === "new" && <NewFieldPanel onClose={close} />}
			{opened && (
				<FieldPanel
					field={opened}
					count={counts[opened.id] ?? 0}
					onClose={close}
				/>
			)}
		</Card>
	);
}
