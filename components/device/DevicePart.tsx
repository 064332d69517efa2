import { type ReactNode, useRef } from "react";
import { type Device, isActive } from "@/domain/device/device";
import { type FieldKey, readField } from "@/domain/device/fields";
import { useLedger } from "@/hooks/useLedger";

type DevicePartProps = {
	deviceId: string;
	/** The fields that it reads. In the device that it is given, any other may be out of date. */
	reads: readonly FieldKey[];
	children: (device: Device) => ReactNode;
};

/** A part of Detail that is redrawn only when one of its own fields changes, or the device is discarded or brought back. */
export function DevicePart({ deviceId, reads, children }: DevicePartProps) {
	const shown = useRef<Device>(undefined);
	const device = useLedger(({ store }) => {
		const [before, now] = [shown.current, store.get("devices", deviceId)];
		const readsTheSame =
			before !== undefined &&
			before.id === now?.id &&
			isActive(before) === isActive(now) &&
			reads.every((key) => readField(before, key) === readField(now, key));
		if (!readsTheSame) shown.current = now;
		return shown.current;
	});
	return device && children(device);
}
