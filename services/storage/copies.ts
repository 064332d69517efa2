import attempt from "lodash/attempt";
import uniq from "lodash/uniq";
import { decodeJournalEntry, decodeRows } from "@/services/storage/format";
import {
	decodeHead,
	HEAD_KEY,
	type Instance,
} from "@/services/storage/instance";
import { isIntact, isSealed } from "@/services/storage/seal";
import { specOf, tableOfPart } from "@/services/storage/tables";
import { Refusal } from "@/utils/failure";

export class DamagedData extends Refusal {
	constructor() {
		super("The data stored on this device is damaged or missing.");
	}
}

/** A value of format 1 has no checksum, so the most that can be said is that it reads as a valid one. */
function readsAsFormat1(key: string, value: string): boolean {
	const [name = ""] = key.split("@");
	const outcome = attempt(() => {
		if (name === HEAD_KEY) decodeHead(value);
		else if (name === "journal") decodeJournalEntry(value);
		else {
			const table = tableOfPart(name);
			for (const row of decodeRows(table, value).rows)
				specOf(table).schema.parse(row);
		}
	});
	return outcome === undefined;
}

/**
 * The copy of a value that is whole, if any is. Copies that agree vouch for each other, which spares a phone the
 * checksum at each launch, unless it `insists`. `isInDoubt` where they differ and nothing says which is right.
 */
export function wholeCopy(
	instances: readonly Instance[],
	key: string,
	insists = false,
): { value: string | undefined; agree: boolean; isInDoubt?: boolean } {
	const copies = instances.map((instance) => instance.getString(key));
	const agree = copies.every((copy) => copy === copies[0]);
	if (agree && copies.length > 1 && !insists)
		return { value: copies[0], agree };
	const present = uniq(copies.filter((copy) => copy !== undefined));
	const proven = present.find(isIntact);
	if (proven !== undefined) return { value: proven, agree };
	const readable = present.filter(
		(copy) => !isSealed(copy) && (agree || readsAsFormat1(key, copy)),
	);
	return { value: readable[0], agree, isInDoubt: readable.length > 1 };
}
