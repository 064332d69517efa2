import { type Arrival, hasSerial } from "@/domain/device/delivery";
import type { Device } from "@/domain/device/device";
import { parseField } from "@/domain/device/draft";
import { addDevice } from "@/services/ledger/devices";
import type { Ledger } from "@/services/ledger/ledger";
import { Refusal } from "@/utils/failure";

/** Who already has a serial, under any of its spellings: a device in the ledger, or one of the arrivals. */
export function holderOfSerial(
	{ index }: Ledger,
	arrivals: Arrival[],
	spellings: string[],
): string | undefined {
	for (const serial of spellings) {
		const listed = arrivals.find((arrival) => hasSerial(arrival, serial));
		if (listed)
			return `${serial} is already in this list, as ${listed.input.name}.`;
		const [stored] = index.bySerial(serial);
		if (stored) return `${serial} is already in the ledger, as ${stored.name}.`;
	}
	return undefined;
}

/** Adds them all in one transaction, or none. */
export function addArrivals(ledger: Ledger, arrivals: Arrival[]): Device[] {
	return ledger.store.transaction(() =>
		arrivals.map(({ input }) => {
			// A counter that gains a digit can make a name too long.
			const { problem } = parseField("name", input.name, ledger.settings());
			if (problem)
				throw new Refusal(`Change the name ${input.name}. ${problem}`);
			return addDevice(ledger, input);
		}),
	);
}
