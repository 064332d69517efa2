import { PastRounds } from "@/app/parts/PastRounds";
import type { ScreenProps } from "@/app/routes";
import { Screen, ScrollingBody } from "@/components/ui/Screen";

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
