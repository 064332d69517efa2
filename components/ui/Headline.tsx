import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { colors } from "@/constants/theme";

type HeadlineProps = {
	label: string;
	value: string;
	caption: string;
	/** What the reader must not miss about the figure. */
	warning?: string | false;
};

/** The one figure that a card is about. */
export function Headline({ label, value, caption, warning }: HeadlineProps) {
	return (
		<View accessible>
			<AppText variant="note" color={colors.muted}>
				{label}
			</AppText>
			<AppText
				variant={value.length > 11 ? "title" : "figure"}
				tabular
				selectable
			>
				{value}
			</AppText>
			<AppText variant="note" color={colors.onSelected}>
				{caption}
			</AppText>
			{warning ? (
				<AppText variant="note" color={colors.caution}>
					{warning}
				</AppText>
			) : null}
		</View>
	);
}
