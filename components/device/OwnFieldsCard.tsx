import partition from "lodash/partition";
import { useState } from "react";
import { addField } from "@/actions/changeFields";
import { DeviceFact } from "@/components/device/DeviceFact";
import { FactPanel } from "@/components/device/FactPanel";
import { NewFieldPanel } from "@/components/device/NewFieldPanel";
import { Card } from "@/components/ui/Card";
import { FactButton } from "@/components/ui/Fact";
import { PickPanel } from "@/components/ui/PickPanel";
import {
	fieldNamed,
	OWN_FIELDS_TITLE,
	parseNewFieldName,
} from "@/domain/device/ownFields";
import { type OwnKey, ownValueIn } from "@/domain/device/ownValues";
import { useFields } from "@/hooks/useFields";
import { useLedger } from "@/hooks/useLedger";
import { tryOrReport } from "@/stores/toast";

type OwnFieldsCardProps = { deviceId: string };

/** The own fields that have a value, and a row to fill another. A ledger without any has no such card. */
export function OwnFieldsCard({ deviceId }: OwnFieldsCardProps) {
	const fields = useFields().own;
	const values = useLedger(
		({ store }) => store.get("devices", deviceId)?.own ?? null,
	);
	const [isChoosing, setChoosing] = useState(false);
	const [filling, setFilling] = useState<OwnKey>();
	if (fields.length === 0) return null;

	const [blanks, filled] = partition(
		fields,
		({ id }) => ownValueIn(values, id) === null,
	);
	const stopChoosing = () => setChoosing(false);
	const fill = (name: string) =>
		tryOrReport(() =>
			setFilling((fieldNamed(fields, name) ?? addField(name)).id),
		);

	return (
		<Card title={OWN_FIELDS_TITLE}>
			{filled.map(({ id }) => (
				<DeviceFact
					key={id}
					deviceId={deviceId}
					fieldKey={id}
					value={ownValueIn(values, id)}
				/>
			))}
			<FactButton
				value={null}
				invitation={blanks.length > 0 ? "Fill or add a field" : "Add a field"}
				onPress={() => setChoosing(true)}
			/>
			{isChoosing &&
				(blanks.length > 0 ? (
					<PickPanel
						title="Which field?"
						options={[...blanks, ...filled].map(({ id, name }) => ({
							value: name,
							label: name,
							count: ownValueIn(values, id) === null ? undefined : "Filled",
						}))}
						parseNew={(typed) => parseNewFieldName(typed, fields)}
						onPick={(name) => name && fill(name)}
						onClose={stopChoosing}
					/>
				) : (
					<NewFieldPanel
						onAdded={({ id }) => setFilling(id)}
						onClose={stopChoosing}
					/>
				))}
			{filling && (
				<FactPanel
					deviceId={deviceId}
					fieldKey={filling}
					onClose={() => setFilling(undefined)}
				/>
			)}
		</Card>
	);
}
