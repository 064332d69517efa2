import { type ReactElement, useState } from "react";
import { ActionRow } from "@/components/ui/ActionRow";
import { colors } from "@/constants/theme";
import { groupDigits } from "@/utils/text";

type ShortListProps<Item> = {
	items: readonly Item[];
	/** Its element needs a key. */
	renderItem: (item: Item) => ReactElement;
};

export const SHORT_LIST = 12;

/** The first few rows, and more on request: a panel mounts every row that it is given. */
export function ShortList<Item>({ items, renderItem }: ShortListProps<Item>) {
	const [limit, setLimit] = useState(SHORT_LIST);
	return (
		<>
			{items.slice(0, limit).map((item) => renderItem(item))}
			{items.length > limit && (
				<ActionRow
					label={`Show more (${groupDigits(items.length - limit)})`}
					color={colors.link}
					onPress={() => setLimit(limit * 4)}
				/>
			)}
		</>
	);
}
