import type { OutgoingCell } from "@/services/xlsx/outgoingSheet";

/** Over a column of labels, and then columns of numbers. */
export const tableHeadings = (
	title: string,
	...overNumbers: string[]
): OutgoingCell[] => [
	{ heading: title },
	...overNumbers.map((heading) => ({ heading, isOverNumbers: true })),
];
