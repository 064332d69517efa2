import Check from "lucide-react-native/icons/check";
import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { ActionRow } from "@/components/ui/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { colors } from "@/constants/theme";

type CountedRowProps = ComponentProps<typeof ActionRow> & {
	count?: string;
	isChosen: boolean;
};

/** A choice in a panel, with how many it stands for. */
export function CountedRow({ count, isChosen, ...row }: CountedRowProps) {
	return (
		<ActionRow
			{...row}
			aria-label={count ? `${row.label}, ${count}` : row.label}
			accessibilityState={{ selected: isChosen }}
			trailing={
				<>
					{isChosen && <Icon of={Check} color={colors.link} />}
					<AppText
						variant="note"
						color={colors.onSelected}
						tabular
						style={styles.count}
					>
						{count}
					</AppText>
				</>
			}
		/>
	);
}

const styles = StyleSheet.create({
	count: { flexShrink: 0, maxWidth: "40%" },
});
