import type { Mapping } from "@/services/import/choices";
import type { HeadedSheet } from "@/services/import/headedSheet";
import { type HeadingMatch, matchHeading } from "@/services/import/headings";
import { knownStatus } from "@/services/import/knownWords";
import { textOf } from "@/services/xlsx/workbook";

const SAMPLE_ROWS = 50;

/** Headings that often mean something else count only where their values fit. */
const DOUBTFUL = new Map<string, (values: string[]) => boolean>([
	// 1, 2, 3 is a row count or a database key. As QR IDs, the next such file would overwrite this one's devices.
	["id", (values) => values.some((value) => !/^[1-9]\d{0,2}$/.test(value))],
	["state", (values) => values.some(knownStatus)],
]);

export function matchColumns({ columns, rows }: HeadedSheet): Mapping {
	const best = new Map<
		HeadingMatch["field"],
		{ index: number; rank: number }
	>();
	for (const { index, heading } of columns) {
		const match = matchHeading(heading);
		if (!match || match.rank >= (best.get(match.field)?.rank ?? Infinity))
			continue;
		const values = rows
			.slice(0, SAMPLE_ROWS)
			.map(({ cells }) => textOf(cells[index]))
			.filter(Boolean);
		if (DOUBTFUL.get(match.key)?.(values) !== false)
			best.set(match.field, { index, rank: match.rank });
	}
	return Object.fromEntries(
		[...best].map(([field, { index }]) => [field, index]),
	);
}
