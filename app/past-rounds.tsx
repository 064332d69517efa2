import { PastRounds } from "@/components/round/PastRounds";
import { Screen, ScrollingBody } from "@/components/ui/Screen";
import type { ScreenProps } from "@/constants/routes";

export default function PastRoundsScreen({
	navigation,
}: ScreenProps<"PastRounds">) {
	return (
		<Screen title="Past rounds" onBack={navigation.goBack}>
			<ScrollingBody>
				<PastRounds
					onOpen={(roundId) => navigation.navigate("RoundResults", { roundId })}
				/>
			</ScrollingBody>
		</Screen>
	);
}
