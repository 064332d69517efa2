import { useState } from "react";
import { View } from "react-native";
import { CheckByHand } from "@/components/round/CheckByHand";
import { RoundRow } from "@/components/round/RoundRow";
import { Panel } from "@/components/ui/Panel";
import { ShortList } from "@/components/ui/ShortList";
import { ledger } from "@/config/ledger";
import type { Device } from "@/domain/device/device";
import { openRooms } from "@/services/ledger/rounds";
import { useScanHold } from "@/stores/scanHold";
import { isSameValue } from "@/utils/searchKey";

type LeftInRoomProps = {
	place: string;
	/** Called after `onClose`. */
	onOpen: (deviceId: string) => void;
	onClose: () => void;
};

/** What is still to be checked where the user stands, without leaving the camera. */
export function LeftInRoom({ place, onOpen, onClose }: LeftInRoomProps) {
	useScanHold();
	const [left] = useState(
		() =>
			openRooms(ledger).find(({ location }) => isSameValue(location, place))
				?.unchecked ?? [],
	);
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
				<ShortList
					items={left}
					renderItem={(device) => (
						<RoundRow
							key={device.id}
							device={device}
							onOpen={open}
							onCheck={setChecking}
						/>
					)}
				/>
			</View>
		</Panel>
	);
}
