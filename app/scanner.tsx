import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CircleX from "lucide-react-native/icons/circle-x";
import { useState } from "react";
import type { ScreenProps } from "@/app/routes";
import { ScanCard } from "@/components/ScanCard";
import { ScanView } from "@/components/ScanView";
import { Button } from "@/components/ui/Button";
import { colors } from "@/constants/theme";
import type { Scan } from "@/domain/scan";
import { useScanControls } from "@/hooks/useScanControls";

export default function ScannerScreen({ navigation }: ScreenProps<"Scanner">) {
	const [scan, setScan] = useState<Scan>();

	const controls = useScanControls((scanned) => {
		setScan(scanned);
		if (scanned.kind === "device")
			navigation.navigate("DeviceDetail", { deviceId: scanned.device.id });
	});

	function register(qrId: string) {
		setScan(undefined);
		navigation.navigate("DeviceForm", { qrId });
	}

	return (
		<ScanView
			title="Scan a label"
			controls={controls}
			onBack={navigation.goBack}
		>
			{scan?.kind === "unknown" && (
				<ScanCard
					icon={CircleQuestionMark}
					color={colors.link}
					verdict="Unknown code"
					subject={scan.code}
				>
					<Button
						label="Register new device with this ID"
						onPress={() => register(scan.code)}
					/>
				</ScanCard>
			)}
			{scan?.kind === "unusable" && (
				<ScanCard
					icon={CircleX}
					color={colors.error}
					verdict="Not an equipment code"
				/>
			)}
		</ScanView>
	);
}
