import type { Kind } from "@/domain/device/kinds";
import { STATUS_LABELS, type Status } from "@/domain/device/statuses";
import type { Search } from "@/domain/list/search";
import { dotted } from "@/utils/text";

/** What the Filter sets. Undefined asks nothing, and null asks for a blank. */
export type Facets = {
	status?: Status;
	/** Missed by the last round that covered it. */
	isNotFound?: true;
	location?: string | null;
	user?: string | null;
};

export type Facet = keyof Facets;

export type ListFilter = Facets & Search & { kind?: Kind };

export const NO_FILTER: ListFilter = { query: "" };

export const BLANK_LABELS = { location: "No location", user: "No user" };
export const NOT_FOUND = "Not found";

/** The facets in force, as the user reads them. */
export function facetsIn({ status, isNotFound, location, user }: Facets) {
	const labels: [Facet, string | undefined][] = [
		["status", status && STATUS_LABELS[status]],
		["isNotFound", isNotFound && NOT_FOUND],
		["location", location === null ? BLANK_LABELS.location : location],
		["user", user === null ? BLANK_LABELS.user : user],
	];
	return labels.flatMap(([facet, label]) => (label ? { facet, label } : []));
}

/** Such as `PC · Room 1 · “dell”`. Blank where the list shows every device. */
export function describeFilter(filter: ListFilter): string {
	const query = filter.query.trim();
	return dotted(
		filter.kind,
		...facetsIn(filter).map(({ label }) => label),
		query && `${filter.byWords ? "the words " : ""}“${query}”`,
	);
}
