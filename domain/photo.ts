import type { Moment } from "@/domain/days";

export type Photo = {
	id: string;
	deviceId: string;
	/** Relative to the document directory, which moves between installs. */
	filePath: string;
	caption: string | null;
	takenAt: Moment;
};
