import CalendarX from "lucide-react-native/icons/calendar-x";
import { changeSelection } from "@/actions/changeSelection";
import { DayPicker } from "@/components/ui/DayPicker";
import { ledger } from "@/config/ledger";
import { formatDay, localDay } from "@/domain/days";
import { type Device, isActive } from "@/domain/device/device";
import { devicesWithIds } from "@/services/ledger/batch";
import { datingDiscard } from "@/services/ledger/valueBatches";
import { countOf } from "@/utils/text";

type DiscardDatePanelProps = { deviceIds: string[]; onClose: () => void };

function DiscardDatePanel({ deviceIds, onClose }: DiscardDatePanelProps) {
	const discarded = devicesWithIds(ledger, deviceIds).filter(
		(device) => !isActive(device),
	);
	const [day = null, ...otherDays] = new Set(
		discarded.map(({ discardedOn }) => discardedOn),
	);
	return (
		<DayPicker
			title={`Discard date for ${countOf(discarded.length, "device")}`}
			day={otherDays.length === 0 ? day : null}
			today={localDay(ledger.now())}
			onChoose={(chosen) =>
				changeSelection(deviceIds, datingDiscard(ledger, chosen), (devices) =>
					chosen
						? `${devices} discarded on ${formatDay(chosen)}`
						: `${devices} with no discard date`,
				)
			}
			onClose={onClose}
		/>
	);
}

export const DISCARD_DATE_ACTION = {
	label: "Discard date",
	icon: CalendarX,
	isOffered: (devices: readonly Device[]) => !devices.every(isActive),
	Panel: DiscardDatePanel,
};
