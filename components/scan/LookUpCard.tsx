import truncate from "lodash/truncate";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CircleX from "lucide-react-native/icons/circle-x";
import ScanLine from "lucide-react-native/icons/scan-line";
import { useEffect, useState } from "react";
import { AssignCode } from "@/components/scan/AssignCode";
import { ScanCard, type ScanCardProps } from "@/components/scan/ScanCard";
import { ScanChoices } from "@/components/scan/ScanChoices";
import type { Finding, LookUp } from "@/components/scan/useLookUp";
import { Button } from "@/components/ui/Button";
import { colors } from "@/constants/theme";
import type { Scan } from "@/domain/scan/scan";
import { useDevice } from "@/hooks/useLedger";
import { announce } from "@/services/platform/announce";
import { countOf, dotted } from "@/utils/text";

type LookUpCardProps = { finding: Finding; lookUp: LookUp };

function wordsFor(finding: Finding): ScanCardProps {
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
		case "unknown":
			return {
				...plain,
				icon: CircleQuestionMark,
				verdict: "Unknown code",
				subject: finding.code,
				detail:
					finding.suggestion &&
					`It ends with the serial ${finding.suggestion.serial}.`,
			};
		case "unusable":
			return {
				icon: CircleX,
				color: colors.error,
				verdict: "Not an equipment code",
				detail:
					"No code with an ID or a serial in it was found. Try again, or type the ID.",
			};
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
	const [assigning, setAssigning] = useState<Scan & { kind: "unknown" }>();
	const device = useDevice("device" in finding ? finding.device.id : "");
	const words = wordsFor(finding);
	// biome-ignore lint/correctness/useExhaustiveDependencies: each finding is spoken once, even if it reads like the last
	useEffect(() => announce(dotted(words.verdict, words.subject)), [finding]);

	const isUndone =
		finding.kind === "assigned" &&
		device?.[finding.field] !== finding.device[finding.field];
	if (isUndone) return null;

	const unknown = finding.kind === "unknown" ? finding : undefined;
	const suggestion = unknown?.suggestion;
	const buttons = [
		device && (
			<Button
				key="open"
				tone={finding.kind === "assigned" ? "plain" : "primary"}
				label="Open device"
				onPress={() => lookUp.open(device)}
			/>
		),
		suggestion && (
			<Button
				key="suggested"
				label={`Open ${brief(suggestion.name)}`}
				onPress={() => lookUp.open(suggestion)}
			/>
		),
		unknown?.isBarcode && !suggestion && (
			<Button
				key="serial"
				label="Register with this serial"
				onPress={() => lookUp.register("serial", unknown.code)}
			/>
		),
		unknown && (
			<Button
				key="id"
				tone={unknown.isBarcode || suggestion ? "plain" : "primary"}
				label="Register new device with this ID"
				onPress={() => lookUp.register("qrId", unknown.code)}
			/>
		),
		unknown && (
			<Button
				key="assign"
				tone="plain"
				label="Use for an existing device"
				onPress={() => setAssigning(unknown)}
			/>
		),
	].filter(Boolean);

	return (
		<>
			<ScanCard
				{...words}
				onDismiss={lookUp.dismiss}
				rows={
					finding.kind === "several" && (
						<ScanChoices scans={finding.scans} onPick={lookUp.onScan} />
					)
				}
			>
				{buttons.length > 0 && buttons}
			</ScanCard>
			{assigning && (
				<AssignCode
					{...assigning}
					onAssign={lookUp.assign}
					onClose={() => setAssigning(undefined)}
				/>
			)}
		</>
	);
}

const brief = (name: string) => truncate(name, { length: 24, omission: "…" });
