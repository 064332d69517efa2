export const STATUSES = [
	"InOperation",
	"UnderMaintenance",
	"Discarded",
] as const;

export type Status = (typeof STATUSES)[number];

export const STATUS_LABELS: Record<Status, string> = {
	InOperation: "In Operation",
	UnderMaintenance: "Under Maintenance",
	Discarded: "Discarded",
};
