import { useRef } from "react";
import { type Device, isActive } from "@/domain/device";
import { FIELD_KEYS } from "@/domain/fields";
import { useLedger } from "@/hooks/useLedger";

const readsTheSame = (one: Device, other: Device) =>
	one.id === other.id &&
	isActive(one) === isActive(other) &&
	FIELD_KEYS.every((key) => key === "status" || one[key] === other[key]);

/**
 * The device for the body of Detail, which a tap between In Operation and Under Maintenance must not redraw.
 * What shows that status, the history or `updatedAt` takes `useDevice` instead.
 */
export function useDeviceRecord(deviceId: string): Device | undefined {
	const shown = useRef<Device>(undefined);
	return useLedger(({ store }) => {
		const device = store.get("devices", deviceId);
		if (!device || !shown.current || !readsTheSame(shown.current, device))
			shown.current = device;
		return shown.current;
	});
}
