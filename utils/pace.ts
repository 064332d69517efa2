import { letScreenDraw } from "@/utils/letScreenDraw";

/** A rest costs a frame on a phone, so a job works this long between two. */
const TURN_MS = 40;

/** Lets a long job share the thread with the screen. */
export function createPace() {
	let turnStart = performance.now();
	return {
		/** Whether the job has held the screen long enough. */
		isDue: () => performance.now() - turnStart > TURN_MS,
		async rest(): Promise<void> {
			await letScreenDraw();
			turnStart = performance.now();
		},
	};
}
