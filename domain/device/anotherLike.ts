import pick from "lodash/pick";
import {
	BLANK_INPUT,
	type Device,
	type DeviceInput,
} from "@/domain/device/device";
import { FIELD_KEYS, FIELDS } from "@/domain/device/fields";
import { nameSeries } from "@/domain/device/nameSeries";
import {
	type OwnValues,
	ownEntriesIn,
	ownValueIn,
	packOwnValues,
} from "@/domain/device/ownValues";

const COPIED = FIELD_KEYS.filter((key) => FIELDS[key].isCopied);

/** The own values that a second device has too: a supplier, but not an IMEI. `devices` include the one that has `own`. */
function sharedValues(own: OwnValues, devices: readonly Device[]): OwnValues {
	return packOwnValues(
		ownEntriesIn(own).filter(
			([key, value]) =>
				devices.filter((other) => ownValueIn(other.own, key) === value).length >
				1,
		),
	);
}

/** The start of "Add another like this": what a batch shares, and nothing that identifies one unit. */
export function anotherLike(
	device: DeviceInput,
	devices: readonly Device[],
): DeviceInput {
	return {
		...BLANK_INPUT,
		...pick(device, COPIED),
		own: sharedValues(device.own, devices),
		name: nameSeries(device, devices)(),
	};
}
