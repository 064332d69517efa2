import { create } from "qrcode";
import { wellFormed } from "@/utils/wellFormed";

const QUIET_ZONE_MODULES = 4;

/** Dark modules side by side in one row, in modules from the corner of the quiet zone. */
type Run = { x: number; y: number; length: number };

/** `size` includes the quiet zone. */
type QrCode = { size: number; runs: Run[] };

/** Past this version, finer modules cost a small label more than error correction gives it. */
const LARGEST_STURDY_VERSION = 3;

/** The ID as plain text. An ID of usual length gets the highest error level, so that a scuffed label still reads. */
export function qrCodeOf(qrId: string): QrCode {
	const text = wellFormed(qrId);
	const sturdy = create(text, { errorCorrectionLevel: "H" });
	const { modules } =
		sturdy.version <= LARGEST_STURDY_VERSION
			? sturdy
			: create(text, { errorCorrectionLevel: "M" });
	const runs: Run[] = [];
	for (let row = 0; row < modules.size; row++) {
		let run: Run | undefined;
		for (let column = 0; column < modules.size; column++) {
			if (!modules.get(row, column)) run = undefined;
			else if (run) run.length++;
			else {
				run = {
					x: column + QUIET_ZONE_MODULES,
					y: row + QUIET_ZONE_MODULES,
					length: 1,
				};
				runs.push(run);
			}
		}
	}
	return { size: modules.size + 2 * QUIET_ZONE_MODULES, runs };
}
