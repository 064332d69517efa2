import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import { useState } from "react";
import { CheckByHand, takeCheckBack } from "@/components/round/CheckByHand";
import { useCheck, useOpenRound } from "@/components/round/useRound";
import { ActionRow } from "@/components/ui/ActionRow";
import { Card } from "@/components/ui/Card";
import { Fact } from "@/components/ui/Fact";
import { colors } from "@/constants/theme";
import { formatMoment } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import { useLedger } from "@/hooks/useLedger";
import { lastCheckedAt } from "@/services/ledger/lastSeen";
import { isInRound } from "@/services/ledger/roundMembership";
import { dotted } from "@/utils/text";

type DeviceInRoundProps = { device: Device };

/** When the device was last checked and, while a round is open, a way to check it. */
export function DeviceInRound({ device }: DeviceInRoundProps) {
	const { id } = device;
	const hasRounds = useLedger(({ store }) => store.count("rounds") > 0);
	const round = useOpenRound();
	const check = useCheck(id);
	const isCounted = useLedger((ledger) => isInRound(ledger, device));
	const [isChecking, setChecking] = useState(false);
	const checkedAt = useLedger((ledger) => lastCheckedAt(ledger, id));
	if (!hasRounds) return null;

	return (
		<Card title="Inventory">
			<Fact
				label="Last checked"
				value={checkedAt ? formatMoment(checkedAt) : "Never"}
			/>
			{round && check && (
				<ActionRow
					label="Mark unchecked"
					caption={dotted(`Checked in ${round.name}`, check.reason)}
					icon={CircleCheck}
					color={colors.good}
					onPress={() => takeCheckBack(device)}
				/>
			)}
			{round && !check && isCounted && (
				<ActionRow
					label="Mark checked"
					caption={`Not yet checked in ${round.name}`}
					icon={CircleDashed}
					onPress={() => setChecking(true)}
				/>
			)}
			{isChecking && (
				<CheckByHand deviceIds={[id]} onClose={() => setChecking(false)} />
			)}
		</Card>
	);
}
