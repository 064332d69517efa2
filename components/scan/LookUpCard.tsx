import CircleCheck from "lucide-react-native/icons/circle-check";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useEffect } from "react";
import { ScanCard, type ScanCardProps } from "@/components/scan/ScanCard";
import { ScanChoices } from "@/components/scan/ScanChoices";
import { StrayCodeCard } from "@/components/scan/StrayCodeCard";
import type { Finding, LookUp } from "@/components/scan/useLookUp";
import { Button } from "@/components/ui/Button";
import { colors } from "@/constants/theme";
import { useDevice } from "@/hooks/useLedger";
import { announce } from "@/services/platform/announce";
import { countOf, dotted } from "@/utils/text";

type LookUpCardProps = { finding: Finding; lookUp: LookUp };

type OfDevices = Exclude<Finding, { kind: "unknown" | "unusable" }>;

function wordsFor(finding: OfDevices): ScanCardProps {
	const plain = { icon: ScanLine, color: colors.link };
	switch (finding.kind) {
		case "device":
			return {
				...plain,
				verdict: "Still in view",
				subject: finding.device.name,
				detail: finding.device.qrId,
			};
		case "several": {
			const noun = finding.scans[0]?.kind === "device" ? "device" : "code";
			return {
				...plain,
				verdict: `Which of ${countOf(finding.scans.length, noun)}?`,
			};
		}
		case "assigned":
			return {
				icon: CircleCheck,
				color: colors.good,
				verdict: finding.field === "qrId" ? "Label replaced" : "Serial saved",
				subject: finding.device.name,
				detail: finding.device[finding.field] ?? undefined,
			};
	}
}

/** The Scanner's card: what it found, where that opened nothing by itself. */
export function LookUpCard({ finding, lookUp }: LookUpCardProps) {
	return finding.kind === "unknown" || finding.kind === "unusable" ? (
		<StrayCodeCard
			scan={finding}
			suggestionVerb="Open"
			onSuggestion={(device) => lookUp.open(device)}
			onRegister={lookUp.register}
			onAssign={lookUp.assign}
			onDismiss={lookUp.dismiss}
		/>
	) : (
		<DevicesCard finding={finding} lookUp={lookUp} />
	);
}

function DevicesCard({
	finding,
	lookUp,
}: LookUpCardProps & { finding: OfDevices }) {
	const device = useDevice("device" in finding ? finding.device.id : "");
	useEffect(() => {
		const { verdict, subject } = wordsFor(finding);
		announce(dotted(verdict, subject));
	}, [finding]);

	const isUndone =
		finding.kind === "assigned" &&
		device?.[finding.field] !== finding.device[finding.field];
	if (isUndone) return null;

	return (
		<ScanCard
			{...wordsFor(finding)}
			onDismiss={lookUp.dismiss}
			rows={
				finding.kind === "several" && (
					<ScanChoices scans={finding.scans} onPick={lookUp.onScan} />
				)
			}
		>
			{device && (
				<Button
					tone={finding.kind === "assigned" ? "plain" : "primary"}
					label="Open device"
					onPress={() => lookUp.open(device)}
				/>
			)}
		</ScanCard>
	);
}
