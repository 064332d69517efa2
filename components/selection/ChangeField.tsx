import { useState } from "react";
import { View } from "react-native";
import { changeSelection } from "@/actions/changeSelection";
import { FieldEditor } from "@/components/device/FieldEditor";
import { FieldList } from "@/components/device/FieldList";
import { KindIcon } from "@/components/device/KindIcon";
import { Button } from "@/components/ui/Button";
import { ListRow } from "@/components/ui/ListRow";
import { Panel } from "@/components/ui/Panel";
import { ShortList } from "@/components/ui/ShortList";
import { ledger } from "@/config/ledger";
import { BLANK_INPUT } from "@/domain/device/device";
import { textOf } from "@/domain/device/draft";
import {
	type FieldKey,
	type FieldValue,
	hasField,
	labelInSentence,
	readField,
	ruleOf,
	showValue,
} from "@/domain/device/fields";
import { devicesWithIds } from "@/services/ledger/batch";
import { reviewDraft } from "@/services/ledger/deviceDraft";
import {
	batchFieldsOf,
	planFieldBatch,
	type Refused,
} from "@/services/ledger/fieldBatch";
import { countOf, groupDigits } from "@/utils/text";

type ChangeFieldProps = { deviceIds: string[]; onClose: () => void };

function describeChange(key: FieldKey, value: FieldValue): string {
	const name = labelInSentence(ledger.fields().of(key));
	if (value === null) return `${name} cleared`;
	return ruleOf(key).input === "paragraph"
		? `${name} replaced`
		: `${name} is now ${showValue(key, value, ledger.settings())}`;
}

/** Gives a selection one value in any field: which field, the value, and then any devices that refuse it. */
export function ChangeField({ deviceIds, onClose }: ChangeFieldProps) {
	const [key, setKey] = useState<FieldKey>();
	const [pending, setPending] = useState<{
		refused: Refused[];
		apply: () => void;
	}>();
	const devices = devicesWithIds(ledger, deviceIds);
	const forDevices = `For ${countOf(deviceIds.length, "device")}`;

	function save(chosen: FieldKey, value: FieldValue) {
		const { refused, change } = planFieldBatch(ledger, devices, chosen, value);
		function apply() {
			onClose();
			changeSelection(
				deviceIds,
				change,
				(changed) => `${changed}: ${describeChange(chosen, value)}`,
				refused.length,
			);
		}
		if (refused.length === 0) apply();
		else setPending({ refused, apply });
	}

	if (pending)
		return <Refusals {...pending} total={devices.length} onClose={onClose} />;
	if (!key) {
		return (
			<FieldList
				title="Change a field"
				message={forDevices}
				keys={batchFieldsOf(ledger, devices)}
				onChoose={setKey}
				onClose={onClose}
			/>
		);
	}

	const [shared = null, ...others] = new Set(
		devices
			.filter(({ status }) => hasField(status, key))
			.map((device) => readField(device, key)),
	);
	const isMixed = others.length > 0;
	return (
		<FieldEditor
			fieldKey={key}
			title="Change a field"
			message={
				isMixed
					? `${forDevices}. They differ now, and all will get this one.`
					: forDevices
			}
			initial={isMixed ? undefined : textOf(key, shared, ledger.settings())}
			review={(text) => reviewDraft(ledger, { [key]: text }, BLANK_INPUT)}
			onSave={(values) => save(key, values[key] ?? null)}
			onClose={() => setKey(undefined)}
		/>
	);
}

type RefusalsProps = {
	refused: Refused[];
	total: number;
	apply: () => void;
	onClose: () => void;
};

function Refusals({ refused, total, apply, onClose }: RefusalsProps) {
	const rest = total - refused.length;
	return (
		<Panel
			title={`${countOf(refused.length, "device")} cannot take this`}
			message="Nothing has been changed yet."
			onClose={onClose}
			action={
				rest > 0 && (
					<Button
						label={`Change the other ${groupDigits(rest)}`}
						onPress={apply}
					/>
				)
			}
		>
			<View>
				<ShortList
					items={refused}
					renderItem={({ device, problem }) => (
						<ListRow
							key={device.id}
							title={device.name}
							caption={device.qrId}
							detail={problem}
							icon={<KindIcon kind={device.type} />}
						/>
					)}
				/>
			</View>
		</Panel>
	);
}
