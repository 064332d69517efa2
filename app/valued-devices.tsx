import sortBy from "lodash/sortBy";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useMemo } from "react";
import { DeviceRow } from "@/components/device/DeviceRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { RowList } from "@/components/ui/RowList";
import { Screen } from "@/components/ui/Screen";
import { useValuation } from "@/components/value/useValuation";
import type { ScreenProps } from "@/constants/routes";
import { formatMonth } from "@/domain/days";
import { termsOf } from "@/domain/depreciation";
import type { Device } from "@/domain/device";
import { FIELDS, missingPurchaseFields } from "@/domain/fields";
import { type Currency, formatAmount } from "@/domain/money";
import { tieKeyOf } from "@/domain/sort";
import { useSettings } from "@/hooks/useLedger";
import { dotted } from "@/utils/text";

const TITLES = {
	ending: "End of life",
	pastLife: "Past their life",
	incomplete: "Left out",
	boughtLater: "Bought later",
};

function captionOf(device: Device, currency: Currency): string {
	const terms = termsOf(device);
	if (terms) {
		return dotted(
			`${formatMonth(terms.firstMonth)} to ${formatMonth(terms.lastMonthOfLife)}`,
			formatAmount(terms.price, currency),
		);
	}
	const missing = missingPurchaseFields(device);
	return `No ${missing.map((key) => FIELDS[key].label.toLowerCase()).join(", ")}`;
}

/** The devices behind one line of the Book value screen. */
export default function ValuedDevicesScreen({
	navigation,
	route,
}: ScreenProps<"ValuedDevices">) {
	const { list, monthEnd } = route.params;
	const { valuation } = useValuation(monthEnd);
	const settings = useSettings();
	const devices = useMemo(
		() =>
			sortBy(
				valuation[list],
				(device) => termsOf(device)?.lastMonthOfLife,
				tieKeyOf,
			),
		[valuation, list],
	);

	function open(device: Device) {
		const [focus] = missingPurchaseFields(device);
		if (focus)
			navigation.navigate("DeviceForm", { deviceId: device.id, focus });
		else navigation.navigate("DeviceDetail", { deviceId: device.id });
	}

	return (
		<Screen title={TITLES[list]} onBack={navigation.goBack}>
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
						<DeviceRow
							device={item}
							caption={captionOf(item, settings)}
							onPress={() => open(item)}
						/>
					)}
				/>
			)}
		</Screen>
	);
}
