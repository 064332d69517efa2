import pick from "lodash/pick";
import type { SortKey } from "@/domain/sort";
import type { PartTexts } from "@/services/storage/compaction";
import { damagedData } from "@/services/storage/copies";
import {
	encodeHead,
	HEAD_KEY,
	type Head,
	type Instance,
	journalKey,
	keysOf,
	leftoversIn,
	partKey,
	sequenceIn,
} from "@/services/storage/instance";
import type { Journal, Loaded } from "@/services/storage/load";
import { createMirror } from "@/services/storage/mirror";
import { Refusal, StorageFull } from "@/utils/failure";

type Switch = {
	/** Replaces the ledger, of which only these parts stay. Without it, every part that is not rewritten does. */
	keeps?: string[];
	/** The new parts hold none of the journal's writes, so it stays. */
	keepsJournal?: boolean;
	/** What is stored now cannot be read, and is to be left in place. */
	setsAside?: boolean;
	sortKey?: SortKey;
};

const emptyJournal = (sequence: number): Journal => ({
	sequence,
	characters: 0,
	touchedParts: new Set(),
});

/** The keys that make up the stored ledger, and the two ways to change them: a journal entry, or a new head. */
export function createKeySpace(
	instances: readonly [Instance, ...Instance[]],
	loaded: Loaded | undefined,
	isFirstLaunch: boolean,
) {
	const highestSequence = () =>
		instances
			.flatMap((instance) => instance.getAllKeys())
			.reduce((highest, key) => Math.max(highest, sequenceIn(key)), 0);
	let head = loaded?.head;
	let headText = loaded?.headText;
	let journal =
		loaded?.journal ?? emptyJournal(isFirstLaunch ? 0 : highestSequence());
	const mirror = createMirror(
		instances,
		loaded ?? { instance: instances[0], isSameEverywhere: false },
		() => head && { head, sequence: journal.sequence },
	);

	function refuseIfWrittenElsewhere(): void {
		const instance = mirror.good();
		if (
			head &&
			(instance.getString(HEAD_KEY) !== headText ||
				instance.getString(journalKey(journal.sequence + 1)))
		) {
			throw new Refusal(
				"The ledger was changed in another window. Reload this one, then try again.",
			);
		}
	}

	function write(writeTo: (instance: Instance) => void): void {
		try {
			mirror.write(writeTo);
		} catch (cause) {
			// MMKV and a browser refuse a write for this one reason.
			throw new StorageFull({ cause });
		}
	}

	function headAfter(
		texts: PartTexts,
		{ keeps, keepsJournal, setsAside, sortKey }: Switch,
	): Head {
		const sequence =
			keepsJournal && head ? head.sequence : journal.sequence + 1;
		const next: Head = keeps
			? {
					sequence,
					parts: pick(head?.parts, keeps) as Head["parts"],
					sortKey: null,
				}
			: {
					sequence,
					parts: { ...head?.parts },
					sortKey: sortKey ?? head?.sortKey ?? null,
					setAsideUpTo: head?.setAsideUpTo,
				};
		if (setsAside) next.setAsideUpTo = journal.sequence;
		for (const [part, text] of texts) {
			if (text === undefined) delete next.parts[part];
			else next.parts[part] = partKey(part, sequence);
		}
		return next;
	}

	/** Stages `texts` under new keys, then switches to them by writing the head. */
	function switchTo(texts: PartTexts, how: Switch): void {
		refuseIfWrittenElsewhere();
		const next = headAfter(texts, how);
		const nextText = encodeHead(next);
		try {
			write((instance) => {
				const unreadable = how.setsAside && instance.getString(HEAD_KEY);
				if (unreadable)
					instance.set(partKey(HEAD_KEY, journal.sequence), unreadable);
				for (const [part, text] of texts) {
					if (text !== undefined)
						instance.set(partKey(part, next.sequence), text);
				}
				instance.set(HEAD_KEY, nextText);
			});
			[head, headText] = [next, nextText];
			if (!how.keepsJournal) journal = emptyJournal(next.sequence);
		} finally {
			// Frees the old keys or, after a failure, the staged ones.
			mirror.tidy((instance) => {
				for (const key of head
					? leftoversIn(instance, head, journal.sequence)
					: [])
					instance.remove(key);
			});
		}
	}

	return {
		journal: () => journal,
		sortKey: () => head?.sortKey,
		partNames: () => Object.keys(head?.parts ?? {}),
		hasDataSetAside: () => head?.setAsideUpTo !== undefined,
		switchTo,

		/** Undefined for a part that has no rows. */
		read(part: string): string | undefined {
			const key = head?.parts[part];
			if (key === undefined) return undefined;
			const value = mirror.read(key);
			if (value !== undefined) return value;
			refuseIfWrittenElsewhere();
			throw damagedData();
		},

		append(entry: string): void {
			refuseIfWrittenElsewhere();
			write((instance) =>
				instance.set(journalKey(journal.sequence + 1), entry),
			);
			journal.sequence++;
			journal.characters += entry.length;
		},

		async repair(pause?: () => unknown): Promise<void> {
			if (!head || instances.length === 1) return;
			for (const key of keysOf(head, journal.sequence)) {
				mirror.mend(key);
				if (pause) await pause();
			}
		},
	};
}
