import type { SortKey } from "@/domain/sort";
import { FORMAT_VERSION } from "@/services/storage/format";
import { Refusal } from "@/utils/failure";

/** The part of an MMKV instance that the ledger uses. */
export type Instance = {
	getString(key: string): string | undefined;
	set(key: string, value: string): void;
	remove(key: string): unknown;
	getAllKeys(): string[];
};

/** Names the keys that make up the ledger as of `sequence`. Journal entries carry on from there. */
export type Head = {
	format: number;
	sequence: number;
	/** The key of each table, and of each finished round's results. */
	parts: Record<string, string>;
	/** The sort in which the devices were written, if any. */
	sortKey: SortKey | null;
};

export const HEAD_KEY = "head";

export const journalKey = (sequence: number): string => `journal@${sequence}`;

export const partKey = (part: string, sequence: number): string =>
	`${part}@${sequence}`;

export const sequenceIn = (key: string): number =>
	Number(key.split("@")[1]) || 0;

export class NewerFormat extends Refusal {}

/** An instance's head and the sequence number of its last journal entry. Throws unless every key is there. */
export function inspectInstance(instance: Instance): {
	head: Head;
	sequence: number;
} {
	const head: Head = JSON.parse(readKey(instance, HEAD_KEY));
	if (head.format > FORMAT_VERSION) {
		throw new NewerFormat(
			"A newer version of this app saved it. Update the app to open it.",
		);
	}
	if (head.format !== FORMAT_VERSION || !Number.isInteger(head.sequence))
		throw new Error("The head is damaged.");
	const keys = new Set(instance.getAllKeys());
	let sequence = head.sequence;
	for (const key of keys) {
		if (key.startsWith("journal@"))
			sequence = Math.max(sequence, sequenceIn(key));
	}
	if (!keysOf(head, sequence).every((key) => keys.has(key)))
		throw new Error("A key is missing.");
	return { head, sequence };
}

export function readKey(instance: Instance, key: string): string {
	const text = instance.getString(key);
	if (text === undefined) throw new Error(`The key ${key} is missing.`);
	return text;
}

export function journalKeysOf(head: Head, sequence: number): string[] {
	return Array.from({ length: sequence - head.sequence }, (_, index) =>
		journalKey(head.sequence + 1 + index),
	);
}

/** Every key in use, the head last: the order in which to write them. */
export function keysOf(head: Head, sequence: number): string[] {
	return [
		...Object.values(head.parts),
		...journalKeysOf(head, sequence),
		HEAD_KEY,
	];
}

export function removeAllBut(
	instance: Instance,
	keys: readonly string[],
): void {
	const kept = new Set(keys);
	for (const key of instance.getAllKeys()) {
		if (!kept.has(key)) instance.remove(key);
	}
}

/** Makes `stale` the same as `good`. It has no head meanwhile, so half a repair never loads. */
export function repair(
	stale: Instance,
	good: Instance,
	keys: readonly string[],
): void {
	const differing = keys.filter(
		(key) => stale.getString(key) !== readKey(good, key),
	);
	const hasExtraKeys = stale.getAllKeys().length > keys.length;
	if (differing.length === 0 && !hasExtraKeys) return;
	stale.remove(HEAD_KEY);
	removeAllBut(stale, keys);
	for (const key of new Set([...differing, HEAD_KEY]))
		stale.set(key, readKey(good, key));
}
