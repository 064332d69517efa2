import { useMemo } from "react";
import { ledger } from "@/config/ledger";
import { type Device, isActive } from "@/domain/device/device";
import { SORT_ORDERS } from "@/domain/list/sort";
import { useSettings, useTables } from "@/hooks/useLedger";
import { useFilterWords, useListedDevices } from "@/hooks/useListedDevices";
import { devicesWithIds } from "@/services/ledger/batch";
import { countOf, dotted } from "@/utils/text";

export type LabelledDevices = {
	devices: readonly Device[];
	/** How many Discarded devices were left out. */
	discarded: number;
	/** Which devices these are, in the user's words. */
	caption: string | undefined;
};

export const leftOut = (discarded: number) =>
	`${countOf(discarded, "Discarded device")} left out`;

function inUse(all: readonly Device[], caption?: string): LabelledDevices {
	const devices = all.filter(isActive);
	return { devices, discarded: all.length - devices.length, caption };
}

/** The devices that the list shows, in its order. */
export function useListedForLabels(): LabelledDevices {
	const rows = useListedDevices();
	const filter = useFilterWords();
	const { sortKey } = useSettings();
	const caption = dotted(
		filter || "All devices",
		`Sorted by ${SORT_ORDERS[sortKey].label}`,
	);
	return useMemo(
		() =>
			inUse(
				rows.map(({ device }) => device),
				caption,
			),
		[rows, caption],
	);
}

/** These devices, in this order. Whoever picks only Discarded ones means them. */
export function useChosenForLabels(ids: readonly string[]): LabelledDevices {
	return useTables(["devices"], () => {
		const devices = devicesWithIds(ledger, ids);
		return devices.some(isActive)
			? inUse(devices)
			: { devices, discarded: 0, caption: undefined };
	}, [ids]);
}
