import sortBy from "lodash/sortBy";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useMemo } from "react";
import { KindIcon } from "@/components/device/KindIcon";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { RowList } from "@/components/ui/RowList";
import { Screen } from "@/components/ui/Screen";
import { DefaultLifeOffer } from "@/components/value/DefaultLifeOffer";
import { LIST_LOOKS } from "@/components/value/listLooks";
import type { ScreenProps } from "@/constants/routes";
import type { Device } from "@/domain/device/device";
import { tieKeyOf } from "@/domain/list/sort";
import { moneyAmong } from "@/domain/money/money";
import { lacksOnlyLife, missingForTotals } from "@/domain/value/disposal";
import { devicesBehind } from "@/domain/value/valuedLists";
import { useDevicesInFront, useSettings } from "@/hooks/useLedger";
import { useToday } from "@/hooks/useToday";
import { dotted } from "@/utils/text";

/** The devices behind one line of the Book value screen. */
export default function ValuedDevicesScreen({
	navigation,
	route: { params: line },
}: ScreenProps<"ValuedDevices">) {
	const look = LIST_LOOKS[line.list];
	const all = useDevicesInFront();
	const today = useToday();
	const settings = useSettings();
	const { devices, lifeless, money } = useMemo(() => {
		const behind = devicesBehind(line, all, today);
		const amounts = behind.map((device) => look.amountOf?.(device) ?? 0);
		return {
			devices: sortBy(behind, look.orderOf, tieKeyOf),
			lifeless: look.isToFill ? behind.filter(lacksOnlyLife) : [],
			money: moneyAmong(amounts, settings),
		};
	}, [line, look, all, today, settings]);

	function open(device: Device) {
		const [focus] = look.isToFill ? missingForTotals(device) : [];
		if (focus)
			navigation.navigate("DeviceForm", { deviceId: device.id, focus });
		else navigation.navigate("DeviceDetail", { deviceId: device.id });
	}

	function detailOf(device: Device) {
		const amount = look.amountOf?.(device);
		return dotted(
			look.say(device),
			typeof amount === "number" && money(amount),
		);
	}

	return (
		<Screen
			title={look.title}
			onBack={navigation.goBack}
			footer={lifeless.length > 0 && <DefaultLifeOffer devices={lifeless} />}
		>
			{devices.length === 0 ? (
				<EmptyState
					icon={CircleCheck}
					title="None left"
					message="Go back to see the new totals."
				/>
			) : (
				<RowList
					data={devices}
					keyExtractor={({ id }) => id}
					renderItem={({ item }) => (
						<ListRow
							title={item.name}
							caption={dotted(item.qrId, item.location)}
							detail={detailOf(item)}
							icon={<KindIcon kind={item.type} />}
							spoken={item.type}
							onPress={() => open(item)}
						/>
					)}
				/>
			)}
		</Screen>
	);
}
