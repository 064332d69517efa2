import { Fact } from "@/components/ui/Fact";
import type { Device } from "@/domain/device";
import {
	FIELDS,
	fieldsIn,
	hasField,
	type Section,
	showField,
} from "@/domain/fields";
import type { Currency } from "@/domain/money";

type DeviceFactsProps = {
	section: Section;
	device: Device;
	currency: Currency;
};

/** Detail shows these above the sections. */
const SHOWN_AT_TOP = ["name", "qrId", "status"];

export function DeviceFacts({ section, device, currency }: DeviceFactsProps) {
	return fieldsIn(section)
		.filter(
			(key) => !SHOWN_AT_TOP.includes(key) && hasField(device.status, key),
		)
		.map((key) => (
			<Fact
				key={key}
				label={FIELDS[key].label}
				value={showField(device, key, currency)}
			/>
		));
}
