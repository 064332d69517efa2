import { memo } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { colors } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import type { HistoryEntry } from "@/domain/device/history";
import { showChanges, WAY_LABELS } from "@/domain/device/historyText";
import type { Currency } from "@/domain/money/money";
import { useFields } from "@/hooks/useFields";
import { dotted } from "@/utils/text";

type HistoryRowProps = {
	entry: HistoryEntry;
	currency: Currency;
	/** Long text is cut to this many lines for each field. */
	lines?: number;
	style?: StyleProp<ViewStyle>;
};

export const HistoryRow = memo(function HistoryRow({
	entry,
	currency,
	lines,
	style,
}: HistoryRowProps) {
	const fields = useFields();
	return (
		<View accessible style={style}>
			{showChanges(entry, currency, fields).map(({ key, text }) => (
				<AppText key={key} variant="note" numberOfLines={lines}>
					{text}
				</AppText>
			))}
			<AppText variant="caption" color={colors.muted}>
				{dotted(formatMoment(entry.at), WAY_LABELS[entry.way])}
			</AppText>
		</View>
	);
});
