import { useState } from "react";
import { View } from "react-native";
import { CheckByHand } from "@/components/round/CheckByHand";
import { RoundRow } from "@/components/round/RoundRow";
import { ActionRow } from "@/components/ui/ActionRow";
import { Panel } from "@/components/ui/Panel";
import { ledger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import type { Device } from "@/domain/device";
import { isSamePlace } from "@/domain/rooms";
import { openRooms } from "@/services/ledger/rounds";
import { useScanHold } from "@/stores/scanHold";
import { groupDigits } from "@/utils/text";

type LeftInRoomProps = {
	place: string;
	/** Called after `onClose`. */
	onOpen: (deviceId: string) => void;
	onClose: () => void;
};

const SHOWN = 20;

/** What is still to be checked where the user stands, without leaving the camera. */
export function LeftInRoom({ place, onOpen, onClose }: LeftInRoomProps) {
	useScanHold();
	const [left] = useState(
		() =>
			openRooms(ledger).find(({ location }) => isSamePlace(location, place))
				?.unchecked ?? [],
	);
	const [limit, setLimit] = useState(SHOWN);
	const [checking, setChecking] = useState<Device>();
	if (checking)
		return <CheckByHand deviceIds={[checking.id]} onClose={onClose} />;

	function open(deviceId: string) {
		onClose();
		onOpen(deviceId);
	}
	return (
		<Panel title={`Left in ${place}`} closeLabel="Close" onClose={onClose}>
			<View>
				{left.slice(0, limit).map((device) => (
					<RoundRow
						key={device.id}
						device={device}
						onOpen={open}
						onCheck={setChecking}
					/>
				))}
				{left.length > limit && (
					<ActionRow
						label={`Show more (${groupDigits(left.length - limit)})`}
						color={colors.link}
						onPress={() => setLimit(limit * 4)}
					/>
				)}
			</View>
		</Panel>
	);
}
