/** Pauses a long job. A timer, because promises and `setImmediate` do not yield on Hermes. */
export function letScreenDraw(): Promise<void> {
	return new Promise((resolve) => setTimeout(resolve, 0));
}
