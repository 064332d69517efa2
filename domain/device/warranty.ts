import { type Day, formatDay } from "@/domain/days";

/** The last day is still covered. */
export const hasWarrantyEnded = (warrantyEnds: Day, today: Day) =>
	warrantyEnds < today;

export const describeWarranty = (warrantyEnds: Day, today: Day) =>
	`${hasWarrantyEnded(warrantyEnds, today) ? "Warranty ended" : "In warranty until"} ${formatDay(warrantyEnds)}`;
