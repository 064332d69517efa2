import { bstr as crc32 } from "crc-32";
import { FORMAT_VERSION } from "@/services/storage/upgrades";

/** A stored value: a list, and the format that wrote it. */
type Unsealed = { format: number; items: unknown[] };

// A value is JSON, so that 1.0.0 can tell that a head is newer. The checksum covers the items.
const START = /^\{"format":(\d+),"crc":(-?\d+),"items":\[/;
const END = "]}";

const escapeUnit = (unit: string) =>
	`\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`;

/**
 * The items without their brackets. One non-ASCII character would make the engine hold them all at two bytes each.
 * With XML's signs escaped too, text is never much longer in an export than here, which the size limit relies on.
 */
export const textOf = (items: readonly unknown[]) =>
	JSON.stringify(items)
		.slice(1, -1)
		.replace(/[&<>\u0080-\uffff]/g, escapeUnit);

const startFor = (crc: number, format = FORMAT_VERSION) =>
	`{"format":${format},"crc":${crc},"items":[`;

const wrap = (crc: number, text: string) => startFor(crc) + text + END;

export function seal(items: readonly unknown[]): string {
	const text = textOf(items);
	return wrap(crc32(text, FORMAT_VERSION), text);
}

/** `seal` for a list that comes in runs. It holds their text, and none of the items. */
export function createSealer() {
	const texts: string[] = [];
	let crc = FORMAT_VERSION;
	let characters = 0;
	return {
		characters: () => characters,
		add(items: readonly unknown[]): void {
			if (items.length === 0) return;
			const run = `${texts.length > 0 ? "," : ""}${textOf(items)}`;
			// Escaped text stays at two bytes a character until it is parsed, and one such run would double the whole.
			const text = run.includes("\\u") ? JSON.parse(JSON.stringify(run)) : run;
			crc = crc32(text, crc);
			texts.push(text);
			characters += text.length;
		},
		/** Lets go of the runs. Undefined where there were no items. */
		finish: (): string | undefined =>
			texts.length > 0
				? [startFor(crc)].concat(texts.splice(0), END).join("")
				: undefined,
	};
}

function partsOf(sealed: string) {
	const [start, format, crc] = START.exec(sealed) ?? [];
	if (!start) return undefined;
	const text = sealed.slice(start.length, -END.length);
	return { format: Number(format), crc: Number(crc), text };
}

/** A whole value with more items, at the cost of those alone. Undefined where it is of another format. */
export function extend(
	sealed: string,
	items: readonly unknown[],
): string | undefined {
	const parts = partsOf(sealed);
	if (parts?.format !== FORMAT_VERSION) return undefined;
	const added = `,${textOf(items)}`;
	return wrap(crc32(added, parts.crc), parts.text + added);
}

/** Whether a value proves to be as it was written. One of format 1 cannot. */
export function isIntact(value: string): boolean {
	const parts = partsOf(value);
	return (
		parts !== undefined &&
		value.endsWith(END) &&
		crc32(parts.text, parts.format) === parts.crc
	);
}

export const isSealed = (value: string) => START.test(value);

/** Format 1 stored lists with no checksum. */
export const isBareList = (value: string) =>
	value.startsWith("[") && value.endsWith("]");

/** A list of format 1 with a checksum, its items as they are. */
export function sealBareList(value: string): string {
	const text = value.slice(1, -1);
	return startFor(crc32(text, 1), 1) + text + END;
}

export function unseal(value: string): Unsealed {
	if (isSealed(value)) return JSON.parse(value);
	if (isBareList(value)) return { format: 1, items: JSON.parse(value) };
	throw new Error("A value is damaged.");
}
