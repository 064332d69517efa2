import sortBy from "lodash/sortBy";
import type { Moment } from "@/domain/days";
import type { Parsed } from "@/utils/parsed";

export type Photo = {
	id: string;
	deviceId: string;
	/** Relative to the document directory, which moves between installs. */
	filePath: string;
	caption: string | null;
	takenAt: Moment;
};

export const PHOTO_FOLDER = "photos";

/** On the longer side, in pixels. A serial plate can still be read at this size. */
const MAX_PHOTO_SIDE = 1600;
const MAX_CAPTION_LENGTH = 200;

export const photoPath = (name: string): string =>
	`${PHOTO_FOLDER}/${name}.jpg`;

type Size = { width: number; height: number };

/** A picture is shrunk to fit, and never enlarged. */
export function storedScaleOf({ width, height }: Size): number {
	return Math.min(1, MAX_PHOTO_SIDE / Math.max(width, height));
}

/** Oldest first. */
export function photosOf(photos: readonly Photo[], deviceId: string): Photo[] {
	return sortBy(
		photos.filter((photo) => photo.deviceId === deviceId),
		(photo) => photo.takenAt,
	);
}

export function parseCaption(typed: string): Parsed<string | null> {
	const text = typed.trim();
	return [...text].length > MAX_CAPTION_LENGTH
		? { problem: `Use at most ${MAX_CAPTION_LENGTH} characters.` }
		: { value: text || null };
}
