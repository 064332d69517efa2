import sumBy from "lodash/sumBy";
import zipObject from "lodash/zipObject";

const plain = (cell) =>
	cell?.minorUnits ??
	cell?.heading ??
	cell?.day ??
	cell?.remark ??
	cell?.atRight ??
	cell;

export const rowsIn = (sheet) => sheet.rows.map((row) => row.map(plain));

export const recordsIn = (sheet): any[] =>
	rowsIn(sheet).map((row) => zipObject(sheet.headings, row));

/** Each amount of the summary's tables is the sum of the column with its heading, over its group of devices. */
export function expectRowsToSum({ sheets: [summary, devices] }, groupHeading) {
	const records = recordsIn(devices);
	let headings;
	const [stated, summed] = [[], []];
	for (const row of summary.rows) {
		if (row[1]?.isOverNumbers) headings = row.map(plain);
		const label = plain(row[0]);
		const own = records.filter(
			(it) => label === "Total" || it[groupHeading] === label,
		);
		row.forEach((cell, index) => {
			if (cell?.minorUnits === undefined) return;
			const heading = headings[index];
			stated.push([label, heading, cell.minorUnits]);
			summed.push([
				label,
				devices.headings.find((it) => it === heading),
				sumBy(own, (it) => it[heading] ?? 0),
			]);
		});
	}
	expect(summed).toEqual(stated);
	expect(stated).not.toEqual([]);
}
