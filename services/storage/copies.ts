import attempt from "lodash/attempt";
import { decodeJournalEntry, decodeRows } from "@/services/storage/format";
import { HEAD_KEY, type Instance } from "@/services/storage/instance";
import { isIntact } from "@/services/storage/seal";
import { tableOfPart } from "@/services/storage/tables";
import { Refusal } from "@/utils/failure";

export class DamagedData extends Refusal {
	constructor() {
		super("The data stored on this device is damaged or missing.");
	}
}

/** A value of format 1 has no checksum, so it is whole if it reads. */
function reads(key: string, value: string): boolean {
	const [name = ""] = key.split("@");
	const outcome = attempt(() => {
		if (name === "journal") decodeJournalEntry(value);
		else if (name !== HEAD_KEY) decodeRows(tableOfPart(name), value);
	});
	return outcome === undefined;
}

/**
 * The first copy of a value that is whole, if any is. Copies that agree vouch for each other, which spares a
 * phone the checksum at each launch, unless it `insists`.
 */
export function wholeCopy(
	instances: readonly Instance[],
	key: string,
	insists = false,
) {
	const copies = instances.map((instance) => instance.getString(key));
	const agree = copies.every((copy) => copy === copies[0]);
	const value =
		agree && copies.length > 1 && !insists
			? copies[0]
			: copies.find(
					(copy) =>
						copy !== undefined &&
						(isIntact(copy) ?? (agree || reads(key, copy))),
				);
	return { value, agree };
}
