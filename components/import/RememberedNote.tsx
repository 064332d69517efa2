import { AppText } from "@/components/ui/AppText";
import { colors } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import type { Remembered } from "@/services/import/rows/rememberedFiles";

type RememberedNoteProps = { what: string; remembered: Remembered | undefined };

/** Says that a step starts as it ended for an earlier file. */
export function RememberedNote({ what, remembered }: RememberedNoteProps) {
	if (!remembered) return null;
	return (
		<AppText variant="note" color={colors.link}>
			{`${what} as for ${remembered.name}, on ${formatMoment(remembered.at)}.`}
		</AppText>
	);
}
