import type { Device } from "@/domain/device/device";
import type { LabelSize } from "@/domain/label/labelStock";
import { type Box, MM_PER_INCH } from "@/domain/label/paper";
import { qrCodeOf } from "@/domain/label/qrCode";

export type Label = Pick<Device, "name" | "qrId" | "serial">;

export type LabelLayout = {
	/** The room for the code with its quiet zone. */
	code: Box;
	/** The name, the ID and the serial, centred between its top and bottom. */
	text: Box;
	/** The height of the name's em. */
	nameSize: number;
	/** Of a label printer, whose dots are coarse enough to matter. */
	dpi: number | undefined;
};

/** The label that Detail shares. */
export const SINGLE_LABEL: LabelSize = { width: 60, height: 29 };

/** Printers feed a little askew, so no ink comes nearer to a label's edge. */
const DRIFT = 1.5;
/** The code's quiet zone holds no ink, so it may. */
const QUIET_EDGE = 0.5;
const CODE_SHARE = 0.47;
/** The text is as large as lets a line hold about 15 characters. */
const EMS_PER_LINE = 8.6;
const SMALLEST_NAME = 2.3;
const LARGEST_NAME = 3.7;
const SMALLEST_MODULE = 0.5;
const SHORT_ID = 10;

/** The one layout of a label, whether alone, on a page or on a roll: the code on the left, its text on the right. */
export function labelLayout({ width, height, head }: LabelSize): LabelLayout {
	const blank = head && {
		x: (width - head.reach.width) / 2,
		y: (height - head.reach.height) / 2,
	};
	const codeEdge = blank ?? { x: QUIET_EDGE, y: QUIET_EDGE };
	const textEdge = blank ?? { x: DRIFT, y: DRIFT };
	const side = Math.min(height - 2 * codeEdge.y, width * CODE_SHARE);
	const left = codeEdge.x + side;
	const text = {
		x: left,
		y: textEdge.y,
		width: width - left - textEdge.x,
		height: height - 2 * textEdge.y,
	};
	const nameSize = Math.min(
		text.width / EMS_PER_LINE,
		text.height / 6,
		LARGEST_NAME,
	);
	return {
		code: { x: codeEdge.x, y: (height - side) / 2, width: side, height: side },
		text,
		nameSize: Math.max(nameSize, SMALLEST_NAME),
		dpi: head?.dpi,
	};
}

/** The corner and the module of a code, `modules` across. With `dpi`, each module is whole dots, so all print alike. */
export function placeCode(room: Box, modules: number, dpi?: number) {
	if (!dpi) return { x: room.x, y: room.y, module: room.width / modules };
	const dot = MM_PER_INCH / dpi;
	const module = dot * Math.max(1, Math.floor(room.width / modules / dot));
	const slack = (room.width - module * modules) / 2;
	const onDot = (mm: number) => dot * Math.round((mm + slack) / dot);
	return { x: onDot(room.x), y: onDot(room.y), module };
}

/** Whether an ID is so long that its code comes out too fine for a phone at this size. */
export function isTooFine(qrId: string, size: LabelSize): boolean {
	if (qrId.length <= SHORT_ID) return false;
	const { code, dpi } = labelLayout(size);
	return placeCode(code, qrCodeOf(qrId).size, dpi).module < SMALLEST_MODULE;
}
