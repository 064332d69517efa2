import { Button } from "@/components/ui/Button";
import { groupDigits } from "@/utils/text";

type NearMatchesProps = { count: number; onShow: () => void };

/** What a search that found nothing offers instead. They wait for a tap, so that nobody takes them for matches. */
export function NearMatches({ count, onShow }: NearMatchesProps) {
	return (
		<Button
			tone="plain"
			label={`Show ${groupDigits(count)} with all of these words`}
			onPress={onShow}
		/>
	);
}
