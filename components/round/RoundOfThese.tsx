import { useState } from "react";
import { RoundNameField } from "@/components/round/RoundNameField";
import { startWithUndo, useShowRound } from "@/components/round/useRound";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { ledger } from "@/config/ledger";
import { chosenScope } from "@/domain/round/roundScope";
import { countable, startRound } from "@/services/ledger/rounds";
import { unspend } from "@/stores/selection";
import { countOf } from "@/utils/text";

type RoundOfTheseProps = { deviceIds: string[]; onClose: () => void };

/** Starts a round of the selected devices, once it has shown how many will count. */
export function RoundOfThese({ deviceIds, onClose }: RoundOfTheseProps) {
	const showRound = useShowRound();
	const [name, setName] = useState<string>();
	const [counted] = useState(() => countable(ledger, deviceIds));
	const leftOut = deviceIds.length - counted.length;
	const start = () => startRound(ledger, name ?? "", chosenScope(counted));
	return (
		<ConfirmPanel
			title={`Start a round of ${countOf(counted.length, "device")}?`}
			message={
				leftOut > 0
					? `${countOf(leftOut, "Discarded device is", "Discarded devices are")} left out.`
					: "No other device will count in it."
			}
			tone="primary"
			confirmLabel="Start round"
			onConfirm={() =>
				startWithUndo(start, { onUndone: () => unspend(deviceIds) }) &&
				showRound()
			}
			onClose={onClose}
		>
			<RoundNameField name={name} onChange={setName} />
		</ConfirmPanel>
	);
}
