import pick from "lodash/pick";
import {
	BLANK_INPUT,
	type Device,
	type DeviceInput,
} from "@/domain/device/device";
import { FIELD_KEYS, FIELDS } from "@/domain/device/fields";
import { nameSeries } from "@/domain/device/nameSeries";

const COPIED = FIELD_KEYS.filter((key) => FIELDS[key].isCopied);

/** The start of "Add another like this": what a batch shares, and nothing that identifies one unit. */
export function anotherLike(
	device: DeviceInput,
	devices: readonly Device[],
): DeviceInput {
	return {
		...BLANK_INPUT,
		...pick(device, COPIED),
		name: nameSeries(device, devices)(),
	};
}
