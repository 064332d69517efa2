import { useNavigation } from "@react-navigation/native";
import partition from "lodash/partition";
import { DeviceFact } from "@/components/device/DeviceFact";
import { FactButton } from "@/components/ui/Fact";
import type { ScreenProps } from "@/constants/routes";
import type { Device } from "@/domain/device/device";
import {
	type FieldKey,
	fieldsIn,
	type Section,
	shortLabels,
	showField,
} from "@/domain/device/fields";
import { hasDueBack } from "@/domain/device/loan";
import type { Currency } from "@/domain/money/money";

type DeviceFactsProps = {
	section: Section;
	device: Device;
	currency: Currency;
};

/** Detail gives each of these a place of its own. */
const SHOWN_APART: FieldKey[] = [
	"name",
	"qrId",
	"status",
	"discardedOn",
	"warrantyEnds",
	"dueBack",
	"salePrice",
];

/** A section's facts. Its blanks shrink to one row, but for the user, the location and Due back, which are a tap from being filled. */
export function DeviceFacts({ section, device, currency }: DeviceFactsProps) {
	const navigation = useNavigation<ScreenProps<"DeviceDetail">["navigation"]>();
	const keys = fieldsIn(section).flatMap((key) => {
		if (key === "user" && hasDueBack(device)) return [key, "dueBack" as const];
		return SHOWN_APART.includes(key) ? [] : key;
	});
	const [blanks, filled] = partition(keys, (key) => device[key] === null);
	const isShrunk = section !== "Assignment" && blanks.length > 1;
	// The depreciation card asks for its blanks in the spec's words.
	const isAskedElsewhere = section === "Purchase";
	return (
		<>
			{(isShrunk || isAskedElsewhere ? filled : keys).map((key) => (
				<DeviceFact
					key={key}
					deviceId={device.id}
					fieldKey={key}
					value={showField(device, key, currency)}
				/>
			))}
			{isShrunk && !isAskedElsewhere && (
				<FactButton
					value={null}
					invitation={`Add ${shortLabels(blanks)}`}
					onPress={() =>
						navigation.navigate("DeviceForm", {
							deviceId: device.id,
							focus: blanks[0],
						})
					}
				/>
			)}
		</>
	);
}
