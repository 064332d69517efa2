import { useMemo, useRef, useState } from "react";
import { doWithUndo } from "@/actions/undo";
import { ledger } from "@/config/ledger";
import {
	arrivalsOf,
	type Delivery,
	startDelivery,
} from "@/domain/device/delivery";
import type { DeviceInput } from "@/domain/device/device";
import { createBoxSorter } from "@/domain/scan/boxSorter";
import { useLedger } from "@/hooks/useLedger";
import { addArrivals } from "@/services/ledger/delivery";
import { countOf } from "@/utils/text";

export type DeliveryState = ReturnType<typeof useDelivery>;

/** The list of devices that are about to be added, and saving it. After an Undo it is back as it was. */
export function useDelivery(first: DeviceInput) {
	const [delivery, setDelivery] = useState(() => startDelivery(first));
	// One frame can bring several serials before the next draw.
	const current = useRef(delivery);
	const [boxes] = useState(() => createBoxSorter(first.qrId));
	const [savedIds, setSavedIds] = useState<string[]>([]);
	const stored = useLedger(({ store }) => store.list("devices"));
	const arrivals = useMemo(
		() => arrivalsOf(delivery, stored),
		[delivery, stored],
	);

	return {
		delivery,
		arrivals,
		/** Which of a box's codes is the serial. It is kept here, so that it outlives a Save that is undone. */
		boxes,
		label: first.qrId,
		latest: () => current.current,
		change(next: Delivery) {
			current.current = next;
			setDelivery(next);
		},
		savedIds: savedIds.filter((id) => ledger.store.get("devices", id)),
		save() {
			const done = doWithUndo(
				() => addArrivals(ledger, arrivals),
				({ length }) => `Added ${countOf(length, "device")}`,
			);
			if (done) setSavedIds(done.result.map(({ id }) => id));
		},
	};
}
