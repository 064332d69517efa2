import { wholeCopy } from "@/services/storage/copies";
import {
	HEAD_KEY,
	type Head,
	type Instance,
	keysOf,
	leftoversIn,
} from "@/services/storage/instance";
import { isBareList, sealBareList } from "@/services/storage/seal";

type WriteTo = (instance: Instance) => void;

/**
 * Keeps the same keys in every instance. A crash during a write can empty the instance being written,
 * so they are written one at a time, and only while each of the others is whole.
 * `inUse` is undefined while no instance can be read, and there is nothing to repair from.
 */
export function createMirror(
	instances: readonly Instance[],
	loaded: { instance: Instance; isSameEverywhere: boolean },
	inUse: () => { head: Head; sequence: number } | undefined,
) {
	let good = loaded.instance;
	const others = () => instances.filter((instance) => instance !== good);
	const suspects = new Set(loaded.isSameEverywhere ? [] : others());
	const copyOf = (key: string) => wholeCopy([good, ...others()], key);

	/** It has no head meanwhile, so half a repair never loads. */
	function catchUp(stale: Instance, head: Head, sequence: number): void {
		function wanted(key: string): string {
			const { value, isInDoubt } = copyOf(key);
			if (value !== undefined && (!isInDoubt || key === HEAD_KEY)) return value;
			// Where no copy is known to be whole, its own is no worse than another.
			return stale.getString(key) ?? good.getString(key) ?? "";
		}
		const headText = wanted(HEAD_KEY);
		const differing = keysOf(head, sequence).filter(
			(key) => stale.getString(key) !== wanted(key),
		);
		const leftovers = leftoversIn(stale, head, sequence);
		if (differing.length + leftovers.length === 0) return;
		for (const key of [HEAD_KEY, ...leftovers]) stale.remove(key);
		for (const key of differing) {
			if (key !== HEAD_KEY) stale.set(key, wanted(key));
		}
		stale.set(HEAD_KEY, headText);
	}

	function repairSuspects(): void {
		for (const instance of suspects) {
			const current = inUse();
			if (current) catchUp(instance, current.head, current.sequence);
			suspects.delete(instance);
		}
	}

	/** Throws only if the first instance did not take the write. Once it has, the write is committed. */
	function write(writeTo: WriteTo): void {
		repairSuspects();
		const rest = others();
		try {
			writeTo(good);
		} catch (error) {
			if (rest[0]) {
				suspects.add(good);
				good = rest[0];
			}
			throw error;
		}
		for (const other of rest) {
			try {
				writeTo(other);
			} catch {
				suspects.add(other);
			}
		}
	}

	/** A write that can wait: it is skipped while an instance is in doubt, and may fail. */
	function tidy(writeTo: WriteTo): void {
		try {
			if (suspects.size === 0) write(writeTo);
		} catch {
			// The next repair or compaction removes what is left.
		}
	}

	/** Replaces a damaged copy of a value with a whole one, never the other way round, and gives a bare list its checksum. */
	function mend(key: string): {
		characters: number;
		isSameEverywhere: boolean;
	} {
		repairSuspects();
		const { value, agree, isInDoubt } = copyOf(key);
		if (value === undefined || isInDoubt)
			return { characters: 0, isSameEverywhere: agree };
		const wanted = isBareList(value) ? sealBareList(value) : value;
		if (!agree || wanted !== value) {
			write((instance) => {
				if (instance.getString(key) !== wanted) instance.set(key, wanted);
			});
		}
		return { characters: wanted.length, isSameEverywhere: true };
	}

	/** Takes one instance out of use for work that a crash could empty it in. The next write repairs it if need be. */
	function setApart(instance: Instance): boolean {
		repairSuspects();
		const [other] = instances.filter((each) => each !== instance);
		if (!other) return false;
		good = other;
		suspects.add(instance);
		return true;
	}

	/** Empties an instance's file, and fills it again from the other. */
	async function rewrite(instance: Instance, pause?: () => unknown) {
		const current = inUse();
		if (!current || !setApart(instance)) return;
		instance.clearAll();
		for (const key of keysOf(current.head, current.sequence)) {
			instance.set(key, good.getString(key) ?? "");
			if (key === HEAD_KEY) suspects.delete(instance);
			else if (pause) await pause();
			// A write in the pause has had it repaired.
			if (!suspects.has(instance) || inUse()?.sequence !== current.sequence)
				return;
		}
	}

	function trim(instance: Instance): void {
		if (!setApart(instance)) return;
		instance.trim();
		suspects.delete(instance);
	}

	return {
		good: () => good,
		isWhole: () => suspects.size === 0,
		read: (key: string) => wholeCopy([good, ...others()], key, true).value,
		write,
		tidy,
		mend,
		rewrite,
		trim,
	};
}
