import attempt from "lodash/attempt";
import type { Instance } from "@/services/storage/instance";
import type { createKeySpace } from "@/services/storage/keySpace";

const WIPE_KEY = "wipe";
/** MMKV's own trim leaves up to twice the content. */
const ROOMY_TIMES = 4;
const ROOMY_BYTES = 1_000_000;

/** Keeps the instances' files whole, small, and free of a ledger that has been replaced. */
export function createUpkeep(
	instances: readonly Instance[],
	marker: Instance,
	{ mirror, keysInUse, hasOtherKeys }: ReturnType<typeof createKeySpace>,
) {
	/** In memory too, for when the marker has no room. */
	let wipesAsked = marker.getString(WIPE_KEY) === undefined ? 0 : 1;
	let running: Promise<unknown> = Promise.resolve();

	async function wipe(pause?: () => unknown): Promise<void> {
		const asked = wipesAsked;
		for (const instance of instances) {
			if (hasOtherKeys()) return;
			await mirror.rewrite(instance, pause);
		}
		wipesAsked -= asked;
		if (wipesAsked === 0) marker.remove(WIPE_KEY);
	}

	async function tend(pause?: () => unknown): Promise<void> {
		// It starts in the frame in which a restore switches, which is long already.
		if (pause) await pause();
		let characters = 0;
		let areAlike = true;
		for (const key of keysInUse()) {
			const mended = mirror.mend(key);
			characters += mended.characters;
			areAlike &&= mended.isSameEverywhere;
			if (pause) await pause();
		}
		// While one instance may hold the only good copy of a value, neither can be put at risk.
		if (characters === 0 || !areAlike) return;
		if (wipesAsked > 0) await wipe(pause);
		for (const instance of instances) {
			if (instance.fileBytes() > ROOMY_BYTES + characters * ROOMY_TIMES)
				mirror.trim(instance);
			if (pause) await pause();
		}
	}

	return {
		/** Call it before the ledger is replaced, so that a crash cannot leave the old one readable for good. */
		askForWipe(): void {
			wipesAsked++;
			attempt(() => marker.set(WIPE_KEY, "due"));
		},
		/** One run at a time. */
		tend(pause?: () => unknown): Promise<void> {
			const next = () => tend(pause);
			const run = running.then(next, next);
			running = run;
			return run;
		},
	};
}
