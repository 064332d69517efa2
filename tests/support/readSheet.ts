import { readSheet } from "read-excel-file/node";

/** An exported file's rows by heading, through a reader that is not the app's own. */
export async function rowsOf(
	{
		bytes,
	}: {
		bytes: Buffer;
	},
	sheet: string | number = 1,
): Promise<Record<string, any>[]> {
	const [headings, ...rows] = await readSheet(bytes, sheet);
	return rows.map((row) =>
		Object.fromEntries(headings.map((heading, index) => [heading, row[index]])),
	);
}
