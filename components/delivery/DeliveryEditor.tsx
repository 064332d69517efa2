import ImageIcon from "lucide-react-native/icons/image";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { ReadingsPanel } from "@/components/camera/ReadingsPanel";
import { ArrivalPanel } from "@/components/delivery/ArrivalPanel";
import { SerialCamera } from "@/components/delivery/SerialCamera";
import { SharedFacts } from "@/components/delivery/SharedFacts";
import type { DeliveryState } from "@/components/delivery/useDelivery";
import { useSerialScans } from "@/components/delivery/useSerialScans";
import { KindIcon } from "@/components/device/KindIcon";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { EditPanel } from "@/components/ui/EditPanel";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { RowList } from "@/components/ui/RowList";
import { Screen } from "@/components/ui/Screen";
import {
	type Arrival,
	editUnit,
	parseCount,
	withCount,
	withoutUnit,
} from "@/domain/device/delivery";
import { dotted, groupDigits } from "@/utils/text";

const MOST_LEFT_OUT = 30;

type DeliveryEditorProps = {
	state: DeliveryState;
	/** A question stands in front of the camera. */
	isHeld: boolean;
	onBack: () => void;
};

/** The camera, and under it the devices so far, the latest first. */
export function DeliveryEditor({ state, isHeld, onBack }: DeliveryEditorProps) {
	const { delivery, arrivals, change } = state;
	const [panel, setPanel] = useState<Arrival | "count" | "leftOut">();
	const scans = useSerialScans(state, isHeld || panel !== undefined);
	const close = () => setPanel(undefined);

	function remove({ key, input }: Arrival) {
		change(withoutUnit(state.latest(), key));
		scans.takeOut(input.serial);
	}

	function correct(
		{ key, input }: Arrival,
		fields: Parameters<typeof editUnit>[2],
	) {
		change(editUnit(delivery, key, fields));
		if (fields.serial !== input.serial) scans.takeOut(input.serial);
	}

	const rowFor = ({ item }: { item: Arrival }) => {
		const { name, type, serial, qrId, ip, mac } = item.input;
		return (
			<ListRow
				title={name}
				caption={dotted(serial ?? "No serial", qrId, ip, mac)}
				icon={<KindIcon kind={type} />}
				onPress={() => setPanel(item)}
				action={
					<IconButton
						label={`Remove ${name}`}
						icon={X}
						onPress={() => remove(item)}
					/>
				}
			/>
		);
	};

	return (
		<Screen
			title="Add several"
			onBack={onBack}
			action={
				<IconButton
					label="From photo"
					icon={ImageIcon}
					disabled={scans.reader.isReadingPhoto}
					onPress={scans.reader.onFromPhoto}
				/>
			}
			footer={
				<ButtonRow>
					<Button
						tone="plain"
						label="Give a number"
						onPress={() => setPanel("count")}
					/>
					<Button
						label={
							arrivals.length > 1
								? `Save all ${groupDigits(arrivals.length)}`
								: "Save"
						}
						disabled={arrivals.length === 0}
						onPress={state.save}
					/>
				</ButtonRow>
			}
		>
			<RowList
				data={[...arrivals].reverse()}
				keyExtractor={({ key }) => String(key)}
				renderItem={rowFor}
				ListFooterComponent={<SharedFacts shared={delivery.shared} />}
				ListHeaderComponent={
					<SerialCamera scans={scans} onLeftOut={() => setPanel("leftOut")} />
				}
			/>
			{panel === "count" && (
				<EditPanel
					title="How many devices?"
					message="You can scan their serial numbers afterwards, or leave them blank."
					label="Number of devices"
					inputMode="numeric"
					initial=""
					parse={(typed) => parseCount(typed, delivery)}
					onSave={(count) => change(withCount(delivery, count))}
					onClose={close}
				/>
			)}
			{panel === "leftOut" && (
				<ReadingsPanel
					title="Codes left out"
					message="If one of them is a serial number, tap it to add its device."
					readings={scans.leftOut.slice(0, MOST_LEFT_OUT).flat()}
					onChoose={scans.choose}
					onClose={close}
				/>
			)}
			{typeof panel === "object" && (
				<ArrivalPanel
					arrival={panel}
					arrivals={arrivals}
					onSave={(fields) => correct(panel, fields)}
					onClose={close}
				/>
			)}
		</Screen>
	);
}
