import { type Instance, repair } from "@/services/storage/instance";

type Write = (instance: Instance) => void;

/**
 * Keeps the same keys in every instance. A crash during a write can empty the instance being written,
 * so they are written one at a time, and only while each of the others is whole.
 * `keysInUse` is undefined while no instance can be read, and there is nothing to repair from.
 */
export function createMirror(
	instances: readonly Instance[],
	loadedFrom: Instance,
	keysInUse: () => string[] | undefined,
) {
	let good = loadedFrom;
	// Nothing is known of the others until they have been compared.
	const suspects = new Set(instances.filter((instance) => instance !== good));

	function repairSuspects(): void {
		for (const instance of suspects) {
			const keys = keysInUse();
			if (keys) repair(instance, good, keys);
			suspects.delete(instance);
		}
	}

	/** Throws only if the first instance did not take the write. Once it has, the write is committed. */
	function write(writeTo: Write): void {
		repairSuspects();
		const others = instances.filter((instance) => instance !== good);
		try {
			writeTo(good);
		} catch (error) {
			if (others[0]) {
				suspects.add(good);
				good = others[0];
			}
			throw error;
		}
		for (const other of others) {
			try {
				writeTo(other);
			} catch {
				suspects.add(other);
			}
		}
	}

	/** A write that can wait: it is skipped while an instance is in doubt, and may fail. */
	function tidy(writeTo: Write): void {
		try {
			if (suspects.size === 0) write(writeTo);
		} catch {
			// The next repair or compact removes what is left.
		}
	}

	return { good: () => good, repairSuspects, write, tidy };
}
