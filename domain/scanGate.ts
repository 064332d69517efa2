import { qrKey } from "@/domain/qrId";
import { codesIn, type Decoded } from "@/domain/scan";

/** A label unseen for this long has left the picture. Decoders miss frames, so it is not shorter. */
const OUT_OF_VIEW_MS = 1500;

/** Turns a camera's event per frame into one event per showing of a label. Each label has its own clock. */
export function createScanGate() {
	const lastSeen = new Map<string, number>();

	/** Call it when the camera stops, so that `resume` holds back only what was in view then. */
	function forgetPassed(nowMs: number): void {
		for (const [key, seenAt] of lastSeen) {
			if (nowMs - seenAt > OUT_OF_VIEW_MS) lastSeen.delete(key);
		}
	}

	return {
		forgetPassed,

		admits(decoded: Decoded, nowMs: number): boolean {
			forgetPassed(nowMs);
			const key = qrKey(codesIn(decoded)[0] ?? "");
			const isNew = !lastSeen.has(key);
			lastSeen.set(key, nowMs);
			return isNew;
		},

		/** The camera was off, so the labels that it saw last may still be in front of it. */
		resume(nowMs: number): void {
			for (const key of lastSeen.keys()) lastSeen.set(key, nowMs);
		},
	};
}
