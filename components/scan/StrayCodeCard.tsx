import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CircleX from "lucide-react-native/icons/circle-x";
import { type ComponentProps, useEffect, useState } from "react";
import { ReadingsPanel } from "@/components/camera/ReadingsPanel";
import { AssignCode } from "@/components/scan/AssignCode";
import { brief, ScanCard } from "@/components/scan/ScanCard";
import { Button } from "@/components/ui/Button";
import { colors } from "@/constants/theme";
import type { Device } from "@/domain/device/device";
import type { Scan } from "@/domain/scan/scan";
import { type Reading, serialsIn } from "@/domain/scan/scanReadings";
import { announce } from "@/services/platform/announce";
import { dotted } from "@/utils/text";

type StrayCodeCardProps = {
	scan: Exclude<Scan, { kind: "device" }>;
	/** What has been done with an unknown code already. */
	note?: string;
	/** What a tap does to a suggested device, such as "Open". */
	suggestionVerb: string;
	onSuggestion: (device: Device, code: string) => void;
	onRegister: (field: "qrId" | "serial", code: string) => void;
	onAssign: ComponentProps<typeof AssignCode>["onAssign"];
	onDismiss: () => void;
};

const UNUSABLE = "Not an equipment code";
const UNKNOWN = "Unknown code";

/** A code that stands for no device, and the ways to give it one. */
export function StrayCodeCard({
	scan,
	note,
	suggestionVerb,
	onSuggestion,
	onRegister,
	onAssign,
	onDismiss,
}: StrayCodeCardProps) {
	const [assigning, setAssigning] = useState<Scan & { kind: "unknown" }>();
	const [serials, setSerials] = useState<Reading[]>();
	useEffect(
		() =>
			announce(
				scan.kind === "unknown" ? dotted(UNKNOWN, scan.code, note) : UNUSABLE,
			),
		[scan, note],
	);
	if (scan.kind === "unusable") {
		return (
			<ScanCard
				verdict={UNUSABLE}
				icon={CircleX}
				color={colors.error}
				detail="No code with an ID or a serial in it was found. Try again, or type the ID."
				onDismiss={onDismiss}
			/>
		);
	}

	const { code, isBarcode, suggestion } = scan;

	function registerSerial() {
		const readings = serialsIn(code);
		if (readings.length > 1) setSerials(readings);
		else onRegister("serial", code);
	}

	return (
		<>
			<ScanCard
				verdict={UNKNOWN}
				icon={CircleQuestionMark}
				color={colors.caution}
				subject={code}
				detail={
					suggestion ? `It ends with the serial ${suggestion.serial}.` : note
				}
				onDismiss={onDismiss}
			>
				{suggestion && (
					<Button
						label={`${suggestionVerb} ${brief(suggestion.name)}`}
						onPress={() => onSuggestion(suggestion, code)}
					/>
				)}
				{isBarcode && !suggestion && (
					<Button label="Register with this serial" onPress={registerSerial} />
				)}
				<Button
					tone={isBarcode || suggestion ? "plain" : "primary"}
					label="Register new device with this ID"
					onPress={() => onRegister("qrId", code)}
				/>
				<Button
					tone="plain"
					label="Use for an existing device"
					onPress={() => setAssigning(scan)}
				/>
			</ScanCard>
			{serials && (
				<ReadingsPanel
					title="Which is the serial?"
					message="Tap it as it is printed on the device."
					readings={serials}
					onChoose={({ text }) => onRegister("serial", text)}
					onClose={() => setSerials(undefined)}
				/>
			)}
			{assigning && (
				<AssignCode
					{...assigning}
					onAssign={onAssign}
					onClose={() => setAssigning(undefined)}
				/>
			)}
		</>
	);
}
