import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CircleX from "lucide-react-native/icons/circle-x";
import { useState } from "react";
import { AssignCode } from "@/components/scan/AssignCode";
import { ScanCard } from "@/components/scan/ScanCard";
import { ScanView } from "@/components/scan/ScanView";
import { useScanControls } from "@/components/scan/useScanControls";
import { Button } from "@/components/ui/Button";
import type { ScreenProps } from "@/constants/routes";
import { colors } from "@/constants/theme";
import type { Device } from "@/domain/device";
import type { Scan } from "@/domain/scan";
import { useLedger } from "@/hooks/useLedger";
import { announce } from "@/services/platform/announce";
import { doWithUndo } from "@/stores/undo";

type Outcome =
	Exclude<Scan, { kind: "device" }> | { kind: "assigned"; device: Device };

const VERDICTS = {
	unknown: {
		icon: CircleQuestionMark,
		color: colors.link,
		verdict: "Unknown code",
	},
	unusable: {
		icon: CircleX,
		color: colors.error,
		verdict: "Not an equipment code",
	},
	assigned: {
		icon: CircleCheck,
		color: colors.good,
		verdict: "Label replaced",
	},
};

export default function ScannerScreen({ navigation }: ScreenProps<"Scanner">) {
	const [outcome, setOutcome] = useState<Outcome>();
	const [codeToAssign, setCodeToAssign] = useState<string>();
	const dismiss = () => setOutcome(undefined);

	function show(next: Outcome) {
		setOutcome(next);
		announce(VERDICTS[next.kind].verdict);
	}

	function open(device: Device) {
		dismiss();
		navigation.navigate("DeviceDetail", { deviceId: device.id });
	}

	function register(qrId: string) {
		dismiss();
		navigation.navigate("DeviceForm", { qrId });
	}

	function replaceLabel(assign: () => Device) {
		const done = doWithUndo(
			assign,
			({ name, qrId }) => `${name} is now ${qrId}`,
		);
		if (done) show({ kind: "assigned", device: done.result });
	}

	// After an Undo, the card would name a label that the device no longer has.
	const isStillAssigned = useLedger(
		({ index }) =>
			outcome?.kind === "assigned" &&
			index.byQrId(outcome.device.qrId) !== undefined,
	);

	const controls = useScanControls((scan) =>
		scan.kind === "device" ? open(scan.device) : show(scan),
	);

	return (
		<>
			<ScanView
				title="Scan a label"
				controls={controls}
				onBack={navigation.goBack}
			>
				{outcome?.kind === "unknown" && (
					<ScanCard
						{...VERDICTS.unknown}
						subject={outcome.code}
						onDismiss={dismiss}
					>
						<Button
							label="Register new device with this ID"
							onPress={() => register(outcome.code)}
						/>
						<Button
							tone="plain"
							label="Use for an existing device"
							onPress={() => setCodeToAssign(outcome.code)}
						/>
					</ScanCard>
				)}
				{outcome?.kind === "unusable" && (
					<ScanCard
						{...VERDICTS.unusable}
						detail="No QR code with an ID in it was found. Try again, or type the ID."
						onDismiss={dismiss}
					/>
				)}
				{outcome?.kind === "assigned" && isStillAssigned && (
					<ScanCard
						{...VERDICTS.assigned}
						subject={outcome.device.name}
						detail={outcome.device.qrId}
						onDismiss={dismiss}
					>
						<Button
							tone="plain"
							label="Open device"
							onPress={() => open(outcome.device)}
						/>
					</ScanCard>
				)}
			</ScanView>
			{codeToAssign !== undefined && (
				<AssignCode
					code={codeToAssign}
					onAssign={replaceLabel}
					onClose={() => setCodeToAssign(undefined)}
				/>
			)}
		</>
	);
}
