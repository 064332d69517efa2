import { useRef } from "react";
import { type Device, isActive } from "@/domain/device";
import { FIELD_KEYS, type FieldKey } from "@/domain/fields";
import { useLedger } from "@/hooks/useLedger";

const ALL_BUT_STATUS = FIELD_KEYS.filter((key) => key !== "status");

/**
 * The device as of the last change to one of `keys`, or to whether it is discarded. A tap between the other two
 * statuses redraws nothing that uses it. What shows that status or `updatedAt` takes `useDevice` instead.
 */
export function useDeviceRecord(
	deviceId: string,
	keys: readonly FieldKey[] = ALL_BUT_STATUS,
): Device | undefined {
	const shown = useRef<Device>(undefined);
	return useLedger(({ store }) => {
		const [before, now] = [shown.current, store.get("devices", deviceId)];
		const readsTheSame =
			before?.id === now?.id &&
			isActive(before) === isActive(now) &&
			keys.every((key) => before?.[key] === now?.[key]);
		if (!readsTheSame) shown.current = now;
		return shown.current;
	});
}
