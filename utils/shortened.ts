const LONGEST = 22;
const HALF = LONGEST / 2;

/** A name that fits one line of a small phone. It keeps its end, or else the part in which it differs from `others`. */
export function shortened(
	name: string,
	others: readonly (string | null)[] = [],
): string {
	const letters = [...name];
	if (letters.length <= LONGEST) return name;
	const part = (from: number, to?: number) =>
		letters.slice(from, to).join("").trim();
	const [start, end] = [part(0, HALF - 1), part(-HALF)];
	const twin = others.find(
		(other) =>
			other !== name && other?.startsWith(start) && other.endsWith(end),
	);
	const twinLetters = [...(twin ?? "")];
	const differsAt = letters.findIndex((it, at) => it !== twinLetters[at]);
	if (!twin || differsAt < 0) return `${start}…${end}`;
	const from = Math.max(0, differsAt - HALF + 2);
	const to = from + LONGEST - 2;
	return `${from > 0 ? "…" : ""}${part(from, to)}${to < letters.length ? "…" : ""}`;
}
