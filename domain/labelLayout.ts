import type { Device } from "@/domain/device";
import type { Box, Size } from "@/domain/labelStock";
import { qrCodeOf } from "@/domain/qrCode";

export type Label = Pick<Device, "name" | "qrId">;

export type LabelLayout = {
	/** The code with its quiet zone. */
	code: Box;
	/** The name and the ID, centred between its top and bottom. */
	text: Box;
	/** The height of the name's em. */
	nameSize: number;
};

/** The label that Detail shares. */
export const SINGLE_LABEL: Size = { width: 60, height: 29 };

/** Printers feed a little askew, so no ink comes nearer to a label's edge. */
const DRIFT = 1.5;
const CODE_SHARE = 0.47;
/** The text is as large as lets a line hold about 15 characters. */
const EMS_PER_LINE = 8.6;
const SMALLEST_NAME = 2.3;
const SMALLEST_MODULE = 0.5;
const SHORT_ID = 10;

/** The one layout of a label, whether alone or on a sheet: the code on the left, its text on the right. */
export function labelLayout({ width, height }: Size): LabelLayout {
	const side = Math.min(height - 1, width * CODE_SHARE);
	const code = { x: 0.5, y: (height - side) / 2, width: side, height: side };
	const left = code.x + side;
	const text = {
		x: left,
		y: DRIFT,
		width: width - left - DRIFT,
		height: height - 2 * DRIFT,
	};
	const nameSize = Math.min(text.width / EMS_PER_LINE, text.height / 6);
	return { code, text, nameSize: Math.max(nameSize, SMALLEST_NAME) };
}

/** Whether an ID is so long that its code comes out too fine for a phone at this size. */
export const isTooFine = (qrId: string, size: Size) =>
	qrId.length > SHORT_ID &&
	labelLayout(size).code.width / qrCodeOf(qrId).size < SMALLEST_MODULE;
