import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { RowList } from "@/components/ui/RowList";
import { Touchable } from "@/components/ui/Touchable";
import { colors, space } from "@/constants/theme";

type Group<Item> = {
	title: string;
	/** Makes the heading stand out. */
	color?: string;
	/** A control beside the heading. */
	action?: ReactNode;
	count: string;
	items: readonly Item[];
	isOpen: boolean;
};

type GroupedListProps<Item> = {
	groups: readonly Group<Item>[];
	onToggle: (title: string) => void;
	renderItem: (item: Item) => ReactElement;
	/** Scrolls away with the list, so that large text still leaves room for the rows. */
	header: ReactElement;
	empty?: ReactElement;
};

type Line<Item> = { group: Group<Item>; item?: Item };

function linesOf<Item>(groups: readonly Group<Item>[]): Line<Item>[] {
	const lines: Line<Item>[] = [];
	for (const group of groups) {
		lines.push({ group });
		if (group.isOpen)
			for (const item of group.items) lines.push({ group, item });
	}
	return lines;
}

const typeOf = ({ item }: Line<unknown>) => (item ? "item" : "group");

/** A long list under headings that fold. */
export function GroupedList<Item extends object>({
	groups,
	onToggle,
	renderItem,
	header,
	empty,
}: GroupedListProps<Item>) {
	const lines = useMemo(() => linesOf(groups), [groups]);
	return (
		<RowList
			data={lines}
			getItemType={typeOf}
			ListHeaderComponent={header}
			ListEmptyComponent={empty}
			renderItem={({ item: { group, item } }) =>
				item ? renderItem(item) : <Heading group={group} onToggle={onToggle} />
			}
		/>
	);
}

type HeadingProps = {
	group: Group<unknown>;
	onToggle: (title: string) => void;
};

function Heading({ group, onToggle }: HeadingProps) {
	return (
		<View style={styles.line}>
			<Touchable
				label={`${group.title}, ${group.count}`}
				aria-expanded={group.isOpen}
				onPress={() => onToggle(group.title)}
				style={styles.heading}
			>
				<Icon
					of={group.isOpen ? ChevronDown : ChevronRight}
					size="medium"
					color={group.color ?? colors.link}
				/>
				<AppText
					variant="label"
					color={group.color}
					numberOfLines={2}
					style={styles.title}
				>
					{group.title}
				</AppText>
				<AppText
					style={styles.count}
					variant="note"
					color={group.color ?? colors.onSelected}
					tabular
				>
					{group.count}
				</AppText>
			</Touchable>
			{group.action}
		</View>
	);
}

const styles = StyleSheet.create({
	line: {
		flexDirection: "row",
		flexWrap: "wrap",
		gap: space.small,
		marginTop: space.small,
	},
	heading: {
		flexGrow: 1,
		flexBasis: "55%",
		flexDirection: "row",
		alignItems: "center",
		gap: space.small,
		minHeight: 44,
		paddingHorizontal: 12,
		borderRadius: 12,
		backgroundColor: colors.card,
	},
	title: { flex: 1 },
	count: { flexShrink: 0, maxWidth: "50%" },
});
