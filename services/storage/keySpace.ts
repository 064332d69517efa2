import attempt from "lodash/attempt";
import difference from "lodash/difference";
import pick from "lodash/pick";
import type { PartTexts } from "@/services/storage/compaction";
import { DamagedData } from "@/services/storage/copies";
import {
	DAMAGED,
	encodeHead,
	HEAD_KEY,
	type Head,
	type Instance,
	journalKey,
	keysOf,
	leftoversIn,
	partKey,
	sequenceIn,
	stagedKey,
} from "@/services/storage/instance";
import type { Journal, Loaded } from "@/services/storage/load";
import { createMirror } from "@/services/storage/mirror";
import { Refusal, StorageFull } from "@/utils/failure";

type Switch = {
	/** Replaces the ledger, of which only these parts stay. Without it, every part that is not rewritten does. */
	keeps?: string[];
	/** What is stored now cannot be read, and is to be left in place. */
	setsAside?: boolean;
	/** Parts whose stored value cannot be read, and is to be left in place. */
	damaged?: readonly string[];
	/** The keys of parts that have been written already. */
	adopts?: Head["parts"];
};

const emptyJournal = (sequence: number): Journal => ({
	sequence,
	characters: 0,
	touchedParts: new Set(),
});

const changedElsewhere = () =>
	new Refusal(
		"The ledger was changed in another window. Reload this one, then try again.",
	);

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

	/** The keys of a replacement that is under way. */
	let staged: Head["parts"] = {};

	function refuseIfWrittenElsewhere(): void {
		const instance = mirror.good();
		if (
			head &&
			(instance.getString(HEAD_KEY) !== headText ||
				instance.getString(journalKey(journal.sequence + 1)))
		)
			throw changedElsewhere();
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
		{ keeps, setsAside, damaged = [], adopts }: Switch,
	): Head {
		const sequence = journal.sequence + 1;
		const next: Head = keeps
			? {
					sequence,
					parts: { ...(pick(head?.parts, keeps) as Head["parts"]), ...adopts },
				}
			: {
					sequence,
					parts: { ...head?.parts },
					setAsideUpTo: head?.setAsideUpTo,
				};
		if (setsAside) next.setAsideUpTo = journal.sequence;
		for (const part of damaged) {
			const key = next.parts[part];
			if (key) next.parts[DAMAGED + part] = key;
		}
		for (const [part, text] of texts) {
			if (text === undefined) delete next.parts[part];
			else next.parts[part] = partKey(part, sequence);
		}
		return next;
	}

	function removeLeftovers(instance: Instance): void {
		const leftovers = head ? leftoversIn(instance, head, journal.sequence) : [];
		for (const key of difference(leftovers, Object.values(staged)))
			instance.remove(key);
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
			journal = emptyJournal(next.sequence);
		} finally {
			// Frees the old keys or, after a failure, the staged ones.
			mirror.tidy(removeLeftovers);
		}
	}

	/** Writes parts beside the ledger, one at a time. No head names them until `adopt`. */
	function stage() {
		refuseIfWrittenElsewhere();
		const sequence = highestSequence() + 1;
		staged = {};
		// What a restore left when the app died would take this one's room.
		mirror.tidy(removeLeftovers);
		return {
			write(part: string, text: string): void {
				const key = stagedKey(part, sequence);
				staged[part] = key;
				write((instance) => instance.set(key, text));
				// Every instance needs the part before the switch, or a crash then could leave none whole.
				if (!mirror.isWhole()) throw new StorageFull();
			},
			adopt(): void {
				const lacksKeys = (instance: Instance) =>
					difference(Object.values(staged), instance.getAllKeys()).length > 0;
				if (!mirror.isWhole()) throw new StorageFull();
				if (instances.some(lacksKeys)) throw changedElsewhere();
				switchTo(new Map(), { keeps: [], adopts: staged });
				staged = {};
			},
			discard(): void {
				const keys = Object.values(staged);
				staged = {};
				if (keys.length === 0) return;
				attempt(mirror.write, (instance: Instance) => {
					for (const key of keys) instance.remove(key);
				});
			},
		};
	}

	return {
		journal: () => journal,
		partNames: () =>
			Object.keys(head?.parts ?? {}).map((name) => name.replace(DAMAGED, "")),
		wasDamaged: (part: string) => head?.parts[DAMAGED + part] !== undefined,
		hasDataSetAside: () => head?.setAsideUpTo !== undefined,
		mirror,
		keysInUse: () => (head ? keysOf(head, journal.sequence) : []),
		/** Staged or set aside: keys that must stay, though no head names them. */
		hasOtherKeys: () =>
			Object.keys(staged).length > 0 || head?.setAsideUpTo !== undefined,
		refuseIfWrittenElsewhere,
		switchTo,
		stage,

		/** Undefined for a part that has no rows. */
		read(part: string): string | undefined {
			const key = head?.parts[part];
			if (key === undefined) return undefined;
			const value = mirror.read(key);
			if (value !== undefined) return value;
			refuseIfWrittenElsewhere();
			throw new DamagedData();
		},

		/** Writes the same head in today's format, so that an older app no longer takes the ledger for its own. */
		markAsCurrent(): void {
			if (!head) return;
			refuseIfWrittenElsewhere();
			const text = encodeHead(head);
			write((instance) => instance.set(HEAD_KEY, text));
			headText = text;
		},

		append(entry: string): void {
			refuseIfWrittenElsewhere();
			write((instance) =>
				instance.set(journalKey(journal.sequence + 1), entry),
			);
			journal.sequence++;
			journal.characters += entry.length;
		},
	};
}
