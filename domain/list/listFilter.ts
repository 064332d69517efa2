import type { Kind } from "@/domain/device/kinds";
import type { FieldTable } from "@/domain/device/ownFields";
import { type FacetKey, type FacetValue, facetOf } from "@/domain/list/facets";
import type { Search } from "@/domain/list/search";
import { dotted } from "@/utils/text";

/** What the Filter sets. Undefined asks nothing, and null asks for a blank. */
type Facets = Partial<Record<FacetKey, FacetValue>>;

export type ListFilter = Facets & Search & { kind?: Kind };

export const NO_FILTER: ListFilter = { query: "" };

/** The facets in force, each with the value that it asks for. */
export function facetsIn(
	{ query, byWords, kind, ...facets }: ListFilter,
	fields: FieldTable,
) {
	return (Object.keys(facets) as FacetKey[]).flatMap((key) => {
		const value = facets[key];
		return value === undefined
			? []
			: { key, facet: facetOf(key, fields), value };
	});
}

/** Such as `PC · Room 1 · “dell”`. Blank where the list shows every device. */
export function describeFilter(filter: ListFilter, fields: FieldTable): string {
	const query = filter.query.trim();
	return dotted(
		filter.kind,
		...facetsIn(filter, fields).map(({ facet, value }) =>
			facet.describe(value),
		),
		query && `${filter.byWords ? "the words " : ""}“${query}”`,
	);
}
