import sumBy from "lodash/sumBy";
import { joinBytes } from "@/utils/joinBytes";

// A zip is its entries, then a directory with one record for each, then an end record.
// These are the places of the fields that joining or splitting zips needs, from the start of each part.

export const HEADER = {
	signature: 0x04034b50,
	length: 30,
	checksum: 14,
	storedSize: 18,
	size: 22,
	nameLength: 26,
	extraLength: 28,
};

export const RECORD = {
	signature: 0x02014b50,
	length: 46,
	versionNeeded: 6,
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

// Some tools use the zip64 extension at any size. A field that holds `marker` then has its value elsewhere.
export const ZIP64 = {
	version: 45,
	marker: 0xffffffff,
	extraId: 1,
	locator: { signature: 0x07064b50, length: 20, endOffset: 8, disks: 16 },
	end: {
		signature: 0x06064b50,
		length: 56,
		restLength: 4,
		versionMadeBy: 12,
		versionNeeded: 14,
		countOnDisk: 24,
		count: 32,
		directorySize: 40,
		directoryOffset: 48,
	},
};

/** Some readers take an offset for a signed number. */
const MAX_PLAIN_OFFSET = 2 ** 31 - 1;
const MAX_PLAIN_COUNT = 0xfffe;

/** Reads and writes the little-endian numbers in `bytes`. Throws past their end. */
export function numbersIn(bytes: Uint8Array) {
	const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
	const get32 = (at: number) => view.getUint32(at, true);
	const set32 = (at: number, value: number) => view.setUint32(at, value, true);
	return {
		get16: (at: number) => view.getUint16(at, true),
		get32,
		get64: (at: number) => get32(at) + get32(at + 4) * 2 ** 32,
		set16: (at: number, value: number) => view.setUint16(at, value, true),
		set32,
		set64(at: number, value: number) {
			set32(at, value % 2 ** 32);
			set32(at + 4, Math.floor(value / 2 ** 32));
		},
	};
}

/** A record with no comment, for its entry at `offset`. */
export function placedAt(record: Uint8Array, offset: number): Uint8Array {
	const isFar = offset > MAX_PLAIN_OFFSET;
	// An extra field is an ID, a length and its data.
	const extra = new Uint8Array(isFar ? 12 : 0);
	const placed = joinBytes([record, extra]);
	const { get16, set16, set32, set64 } = numbersIn(placed);
	set32(RECORD.offset, isFar ? ZIP64.marker : offset);
	if (isFar) {
		set16(RECORD.versionNeeded, ZIP64.version);
		set16(RECORD.extraLength, get16(RECORD.extraLength) + extra.length);
		set16(record.length, ZIP64.extraId);
		set16(record.length + 2, 8);
		set64(record.length + 4, offset);
	}
	return placed;
}

function wideEndOf(count: number, size: number, offset: number): Uint8Array {
	const { end, locator, version } = ZIP64;
	const bytes = new Uint8Array(end.length + locator.length);
	const { set16, set32, set64 } = numbersIn(bytes);
	set32(0, end.signature);
	set64(end.restLength, end.length - end.versionMadeBy);
	set16(end.versionMadeBy, version);
	set16(end.versionNeeded, version);
	set64(end.countOnDisk, count);
	set64(end.count, count);
	set64(end.directorySize, size);
	set64(end.directoryOffset, offset);
	set32(end.length, locator.signature);
	set64(end.length + locator.endOffset, offset + size);
	set32(end.length + locator.disks, 1);
	return bytes;
}

/** What follows the last entry, which ends at `offset`. It uses zip64 only where it must. */
export function directoryOf(
	records: readonly Uint8Array[],
	offset: number,
): Uint8Array {
	const size = sumBy(records, ({ length }) => length);
	const isWide = offset > MAX_PLAIN_OFFSET || records.length > MAX_PLAIN_COUNT;
	const count = Math.min(records.length, MAX_PLAIN_COUNT + 1);
	const end = new Uint8Array(END.length);
	const { set16, set32 } = numbersIn(end);
	set32(0, END.signature);
	set16(END.countOnDisk, count);
	set16(END.count, count);
	set32(END.directorySize, size);
	set32(END.directoryOffset, isWide ? ZIP64.marker : offset);
	const wideEnd = isWide ? [wideEndOf(records.length, size, offset)] : [];
	return joinBytes([...records, ...wideEnd, end]);
}
