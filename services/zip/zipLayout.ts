import sumBy from "lodash/sumBy";
import { joinBytes } from "@/utils/joinBytes";

// A zip is its entries, then a directory with one record for each, then an end record.
// These are the places of the fields that joining or splitting zips needs, from the start of each part.

export const HEADER = {
	signature: 0x04034b50,
	length: 30,
	nameLength: 26,
	extraLength: 28,
};

export const RECORD = {
	signature: 0x02014b50,
	length: 46,
	flags: 8,
	method: 10,
	checksum: 16,
	storedSize: 20,
	size: 24,
	nameLength: 28,
	extraLength: 30,
	commentLength: 32,
	offset: 42,
};

export const END = {
	signature: 0x06054b50,
	length: 22,
	countOnDisk: 8,
	count: 10,
	directorySize: 12,
	directoryOffset: 16,
	commentLength: 20,
};

/** Reads and writes the little-endian numbers in `bytes`. Throws past their end. */
export function numbersIn(bytes: Uint8Array) {
	const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
	const get32 = (at: number) => view.getUint32(at, true);
	return {
		get16: (at: number) => view.getUint16(at, true),
		get32,
		get64: (at: number) => get32(at) + get32(at + 4) * 2 ** 32,
		set16: (at: number, value: number) => view.setUint16(at, value, true),
		set32: (at: number, value: number) => view.setUint32(at, value, true),
	};
}

/** What follows the last entry, which ends at `offset`. */
export function directoryOf(
	records: readonly Uint8Array[],
	offset: number,
): Uint8Array {
	const directory = joinBytes([...records, new Uint8Array(END.length)]);
	const size = directory.length - END.length;
	const end = numbersIn(directory.subarray(size));
	end.set32(0, END.signature);
	end.set16(END.countOnDisk, records.length);
	end.set16(END.count, records.length);
	end.set32(END.directorySize, size);
	end.set32(END.directoryOffset, offset);
	return directory;
}

/** The size of a zip that holds `entries` uncompressed, under ASCII names. */
export function sizeAsZip(
	entries: readonly { name: string; size: number }[],
): number {
	const overhead = HEADER.length + RECORD.length;
	return (
		sumBy(entries, ({ name, size }) => overhead + 2 * name.length + size) +
		END.length
	);
}
