import { qrKey } from "@/domain/device/qrId";
import { codesIn, type Decoded, symbologyOf } from "@/domain/scan/scan";

/** A label unseen for this long has left the picture. Decoders miss frames, so it is not shorter. */
const OUT_OF_VIEW_MS = 1500;

type Showing = {
	decoded: Decoded;
	seenAt: number;
	counts: boolean;
	/** Read since the last `takeView`. */
	isJustRead: boolean;
	/** It has come to count since the last `takeView`. */
	isNew: boolean;
	isInView: boolean;
};

export type CodesInView = {
	/** The codes that are in the picture together, in the order in which they came. */
	codes: Decoded[];
	/** Codes that had counted before, and have not left for long enough to count again. */
	earlier: Decoded[];
};

const keyOf = (decoded: Decoded) => qrKey(codesIn(decoded)[0] ?? "");

/** Turns a camera's event per frame into one event per showing of a label. Each label has its own clock. */
export function createScanGate() {
	const showings = new Map<string, Showing>();
	let lastView = "";

	/** Call it when the camera stops, so that `resume` holds back only what was in view then. */
	function forgetPassed(nowMs: number): void {
		for (const [key, { seenAt }] of showings) {
			if (nowMs - seenAt > OUT_OF_VIEW_MS) showings.delete(key);
		}
	}

	const codesThat = (test: (showing: Showing) => boolean) =>
		[...showings.values()]
			.filter((showing) => showing.counts && test(showing))
			.map(({ decoded }) => decoded);

	return {
		forgetPassed,

		admits(decoded: Decoded, nowMs: number): boolean {
			forgetPassed(nowMs);
			const key = keyOf(decoded);
			const before = showings.get(key);
			// Code 39 has no check digit, so a single reading may be a misreading.
			const counts = before !== undefined || symbologyOf(decoded) !== "code39";
			const isAdmitted = counts && !before?.counts;
			showings.set(key, {
				decoded,
				seenAt: nowMs,
				counts,
				isJustRead: true,
				isNew: isAdmitted || before?.isNew === true,
				isInView: before?.isInView === true,
			});
			return isAdmitted;
		},

		/** Every code that counts, and has not left the picture. */
		remembered: () => codesThat(() => true),

		/**
		 * What is in view, if that is news. A new code starts the view afresh. An older one joins it by being read
		 * again, and drops out when it no longer is.
		 */
		takeView(): CodesInView | undefined {
			const hasNew = codesThat(({ isNew }) => isNew).length > 0;
			const earlier = codesThat(({ isNew }) => !isNew);
			for (const showing of showings.values()) {
				showing.isInView = showing.isJustRead || (showing.isInView && !hasNew);
				showing.isJustRead = showing.isNew = false;
			}
			const codes = codesThat(({ isInView }) => isInView);
			const view = JSON.stringify(codes.map(keyOf));
			if (codes.length === 0 || (!hasNew && view === lastView))
				return undefined;
			lastView = view;
			return { codes, earlier };
		},

		/** What is in view counts again. */
		forgetAll: () => showings.clear(),

		/** Makes the next view news, even if it is like the last. */
		forgetView(): void {
			lastView = "";
		},

		/** The camera was off, so the labels that it saw last may still be in front of it. */
		resume(nowMs: number): void {
			for (const showing of showings.values()) {
				showing.seenAt = nowMs;
				showing.isInView = showing.isJustRead = showing.isNew = false;
			}
		},
	};
}
