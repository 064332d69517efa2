import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ChipCloud } from "@/components/ui/ChipCloud";
import { Panel } from "@/components/ui/Panel";
import { TextField } from "@/components/ui/TextField";
import { ledger } from "@/config/ledger";
import type { Device } from "@/domain/device";
import { DEFAULT_REASON, USUAL_REASONS } from "@/domain/roundResults";
import { byHand, checkDevice, uncheckDevice } from "@/services/ledger/checks";
import { doWithUndo } from "@/stores/undo";

type CheckByHandProps = { device: Device; onClose: () => void };

export function takeCheckBack(device: Device): void {
	doWithUndo(
		() => uncheckDevice(ledger, device.id),
		() => `${device.name} is unchecked`,
	);
}

export function CheckByHand({ device, onClose }: CheckByHandProps) {
	const [typed, setTyped] = useState("");
	function check(reason: string) {
		onClose();
		doWithUndo(
			() => checkDevice(ledger, device.id, byHand(reason)),
			() => `Checked ${device.name}`,
		);
	}
	return (
		<Panel
			title={`Check ${device.name} by hand`}
			message="The results will show why it was not scanned."
			onClose={onClose}
			action={<Button label="Mark checked" onPress={() => check(typed)} />}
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
