import type { Box } from "@/domain/label/paper";
import { joinBytes } from "@/utils/joinBytes";

/** Text as a greyscale PNG, and where it goes. */
export type Ink = { png: Uint8Array; box: Box };

const SIGNATURE_BYTES = 8;
const IDAT = 0x49444154;
/** A bit depth of 8, then the colour type 0. */
const EIGHT_BIT_GREY = 0x0800;

/**
 * A PDF takes a greyscale PNG's compressed rows as they are. The PDF library would
 * inflate and deflate each picture in JavaScript, which a phone is slow at.
 */
export function readGreyPng(png: Uint8Array) {
	const view = new DataView(png.buffer, png.byteOffset, png.byteLength);
	if (view.getUint16(24) !== EIGHT_BIT_GREY)
		throw new Error("text was not drawn in grey.");
	const parts: Uint8Array[] = [];
	// A chunk is its length, its type, its data and a checksum.
	for (let at = SIGNATURE_BYTES; at < png.length; ) {
		const end = at + 8 + view.getUint32(at);
		if (view.getUint32(at + 4) === IDAT) parts.push(png.subarray(at + 8, end));
		at = end + 4;
	}
	return {
		width: view.getUint32(16),
		height: view.getUint32(20),
		deflatedRows: joinBytes(parts),
	};
}
