import { isIntact, isSealed, seal, unseal } from "@/services/storage/seal";
import { isInFormat, WHOLE_TABLES } from "@/services/storage/tables";
import { FORMAT_VERSION } from "@/services/storage/upgrades";
import { Refusal } from "@/utils/failure";

/** The part of an MMKV instance that the ledger uses. */
export type Instance = {
	getString(key: string): string | undefined;
	set(key: string, value: string): void;
	remove(key: string): unknown;
	getAllKeys(): string[];
	/** Unlike `remove`, it leaves nothing readable in the file. */
	clearAll(): void;
	/** Shrinks the file, which never happens by itself. */
	trim(): void;
	fileBytes(): number;
};

/** Names the keys that make up the ledger as of `sequence`. Journal entries carry on from there. */
export type Head = {
	sequence: number;
	/** The key of each part. One that is not named has no rows. */
	parts: Record<string, string>;
	/** Keys up to this sequence belong to a ledger that could not be read, and are left alone. */
	setAsideUpTo?: number;
};

export const HEAD_KEY = "head";

export const journalKey = (sequence: number): string => `journal@${sequence}`;

export const partKey = (part: string, sequence: number): string =>
	`${part}@${sequence}`;

/** No compaction writes such a key, so one may run while a restore is staging. */
export const stagedKey = (part: string, sequence: number): string =>
	`${partKey(part, sequence)}@staged`;

/** Under this in the head lies the last value of a part that was damaged in every copy, and has been begun anew. */
export const DAMAGED = "damaged/";

export const sequenceIn = (key: string): number =>
	Number(key.split("@")[1]) || 0;

export const encodeHead = (head: Head): string => seal([head]);

export class NewerFormat extends Refusal {}

function headIn(value: string): { head: Head; format: number } {
	if (isIntact(value)) {
		const { format, items } = unseal(value);
		return { format, head: items[0] as Head };
	}
	if (isSealed(value)) throw new Error("The head is damaged.");
	// Format 1 stored a bare head, which names its format.
	const head = JSON.parse(value);
	return { format: head.format, head };
}

export function decodeHead(value: string): { head: Head; format: number } {
	const { head, format } = headIn(value);
	if (format > FORMAT_VERSION) {
		throw new NewerFormat(
			"A newer version of this app saved it. Update the app to open it.",
		);
	}
	const isWholeFormat1 = () =>
		format === 1 &&
		Number.isInteger(head.sequence) &&
		WHOLE_TABLES.every((table) => !isInFormat(table, 1) || table in head.parts);
	if (!isSealed(value) && !isWholeFormat1())
		throw new Error("The head is damaged.");
	return { head, format };
}

/** An instance's head and the sequence number of its last journal entry. Throws unless every key is there. */
export function inspectInstance(instance: Instance) {
	const headText = instance.getString(HEAD_KEY) ?? "";
	const { head, format } = decodeHead(headText);
	const keys = new Set(instance.getAllKeys());
	let sequence = head.sequence;
	for (const key of keys) {
		if (key.startsWith("journal@"))
			sequence = Math.max(sequence, sequenceIn(key));
	}
	if (
		sequence - head.sequence > keys.size ||
		!keysOf(head, sequence).every((key) => keys.has(key))
	)
		throw new Error("A key is missing.");
	return { instance, head, headText, format, sequence };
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

/** The keys of an instance that are neither in use nor set aside. */
export function leftoversIn(
	instance: Instance,
	head: Head,
	sequence: number,
): string[] {
	const inUse = new Set(keysOf(head, sequence));
	const { setAsideUpTo = -1 } = head;
	return instance
		.getAllKeys()
		.filter((key) => !inUse.has(key) && sequenceIn(key) > setAsideUpTo);
}
