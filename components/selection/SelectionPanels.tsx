import { View } from "react-native";
import { changeSelection } from "@/actions/changeSelection";
import { ValuePicker } from "@/components/device/ValuePicker";
import {
	MORE_ACTIONS,
	type MoreAction,
} from "@/components/selection/moreActions";
import { ActionRow } from "@/components/ui/ActionRow";
import { ChoicePanel } from "@/components/ui/ChoicePanel";
import { Panel } from "@/components/ui/Panel";
import { ledger } from "@/config/ledger";
import { STATUS_LOOKS } from "@/constants/looks";
import type { Device } from "@/domain/device/device";
import { STATUS_LABELS, STATUSES, type Status } from "@/domain/device/statuses";
import { devicesWithIds, editing } from "@/services/ledger/batch";
import { describeRegaining } from "@/services/ledger/formerDiscard";
import { countOf, dotted } from "@/utils/text";

export type SelectionPanelProps = { deviceIds: string[]; onClose: () => void };

const STATUS_OPTIONS = STATUSES.map((value) => ({
	value,
	label: STATUS_LABELS[value],
	icon: STATUS_LOOKS[value].icon,
}));

const OUTCOMES = {
	user: (devices: string, user: string | null) =>
		user ? `${devices} given to ${user}` : `${devices} taken back`,
	location: (devices: string, location: string | null) =>
		location
			? `${devices} moved to ${location}`
			: `${devices} with no location`,
};

const forDevices = (deviceIds: string[]) =>
	`For ${countOf(deviceIds.length, "device")}`;

/** The value that they all have, if they agree. */
function sharedValue<Key extends keyof Device>(deviceIds: string[], key: Key) {
	const [first, ...rest] = devicesWithIds(ledger, deviceIds);
	return rest.every((device) => device[key] === first?.[key])
		? first?.[key]
		: undefined;
}

const valuePanel =
	(field: keyof typeof OUTCOMES) =>
	({ deviceIds, onClose }: SelectionPanelProps) => (
		<ValuePicker
			field={field}
			message={forDevices(deviceIds)}
			value={sharedValue(deviceIds, field)}
			onPick={(value) =>
				changeSelection(
					deviceIds,
					editing(ledger, { [field]: value }),
					(devices) => OUTCOMES[field](devices, value),
				)
			}
			onClose={onClose}
		/>
	);

export const UserPanel = valuePanel("user");
export const LocationPanel = valuePanel("location");

export function StatusPanel({ deviceIds, onClose }: SelectionPanelProps) {
	function setStatus(status: Status) {
		const changes = { status };
		const regained = describeRegaining(
			ledger,
			devicesWithIds(ledger, deviceIds).map((device) => ({ device, changes })),
		);
		changeSelection(deviceIds, editing(ledger, changes), (devices) =>
			dotted(`${devices} now ${STATUS_LABELS[status]}`, regained),
		);
	}
	return (
		<ChoicePanel
			title="Status"
			message={forDevices(deviceIds)}
			options={STATUS_OPTIONS}
			value={sharedValue(deviceIds, "status")}
			onChoose={setStatus}
			onClose={onClose}
		/>
	);
}

type MorePanelProps = SelectionPanelProps & {
	onChoose: (action: MoreAction) => void;
};

export function MorePanel({ deviceIds, onChoose, onClose }: MorePanelProps) {
	const devices = devicesWithIds(ledger, deviceIds);
	const offered = MORE_ACTIONS.filter(
		({ isOffered }) => isOffered?.(devices) ?? true,
	);
	return (
		<Panel
			title="More"
			message={forDevices(deviceIds)}
			closeLabel="Close"
			onClose={onClose}
		>
			<View>
				{offered.map((action) => (
					<ActionRow
						key={action.label}
						label={action.label}
						icon={action.icon}
						onPress={() => onChoose(action)}
					/>
				))}
			</View>
		</Panel>
	);
}
