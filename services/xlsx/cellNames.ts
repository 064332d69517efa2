/** Columns count from 0: `A`, `B`, … `AA`. */
export function columnName(column: number): string {
	const letter = String.fromCharCode(65 + (column % 26));
	return column < 26
		? letter
		: columnName(Math.floor(column / 26) - 1) + letter;
}

export function columnIndex(name: string): number {
	let column = 0;
	for (let index = 0; index < name.length; index++)
		column = column * 26 + (name.charCodeAt(index) & 31);
	return column - 1;
}
