/** Adds to a grouping. Unlike in lodash's `groupBy`, a key may be null or an object. */
export function fileUnder<Key, Item>(
	groups: Map<Key, Item[]>,
	key: Key,
	item: Item,
): void {
	const group = groups.get(key);
	if (group) group.push(item);
	else groups.set(key, [item]);
}
