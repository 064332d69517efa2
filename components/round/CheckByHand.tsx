import uniq from "lodash/uniq";
import { useState } from "react";
import { changeSelection } from "@/actions/changeSelection";
import { doWithUndo } from "@/actions/undo";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ChipCloud } from "@/components/ui/ChipCloud";
import { Panel } from "@/components/ui/Panel";
import { TextField } from "@/components/ui/TextField";
import { ledger } from "@/config/ledger";
import type { Device } from "@/domain/device/device";
import { DEFAULT_REASON, USUAL_REASONS } from "@/domain/round/roundResults";
import { devicesWithIds } from "@/services/ledger/batch";
import { byHand, checkDevice, uncheckDevice } from "@/services/ledger/checks";
import { tickOf } from "@/services/ledger/roundMembership";
import { countOf, dotted } from "@/utils/text";

type CheckByHandProps = { deviceIds: string[]; onClose: () => void };

export const awaitsCheck = (device: Device) => tickOf(ledger, device) === false;

export function takeCheckBack(device: Device): void {
	doWithUndo(
		() => uncheckDevice(ledger, device.id),
		() => `${device.name} is unchecked`,
	);
}

/** Checks those of the devices that the open round is waiting for, all with one reason. */
export function CheckByHand({ deviceIds, onClose }: CheckByHandProps) {
	const [typed, setTyped] = useState("");
	const [[first, ...others]] = useState(() =>
		devicesWithIds(ledger, deviceIds).filter(awaitsCheck),
	);
	const isOne = first !== undefined && others.length === 0;
	const subject = isOne ? first.name : countOf(others.length + 1, "device");

	function check(usual?: string) {
		onClose();
		const sighting = byHand(dotted(...uniq([usual, typed.trim()])));
		changeSelection(
			deviceIds,
			(device) =>
				awaitsCheck(device) && checkDevice(ledger, device.id, sighting),
			() => `Checked ${subject}`,
		);
	}
	return (
		<Panel
			title={`Check ${subject} by hand`}
			message={`The results will show why ${isOne ? "it was" : "they were"} not scanned.`}
			onClose={onClose}
			action={<Button label="Mark checked" onPress={() => check()} />}
		>
			<ChipCloud>
				{USUAL_REASONS.map((reason) => (
					<Chip key={reason} label={reason} onPress={() => check(reason)} />
				))}
			</ChipCloud>
			<TextField
				label="Reason"
				value={typed}
				onChangeText={setTyped}
				placeholder={DEFAULT_REASON}
				maxLength={200}
				autoCorrect
			/>
		</Panel>
	);
}
