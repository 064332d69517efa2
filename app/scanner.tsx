import { LookUpCard } from "@/components/scan/LookUpCard";
import { ScanView } from "@/components/scan/ScanView";
import { useLookUp } from "@/components/scan/useLookUp";
import { useScanControls } from "@/components/scan/useScanControls";
import type { ScreenProps } from "@/constants/routes";

export default function ScannerScreen({ navigation }: ScreenProps<"Scanner">) {
	const lookUp = useLookUp();
	const controls = useScanControls(lookUp.onScan, lookUp.onSight);
	return (
		<ScanView
			title="Scan a label"
			controls={controls}
			onBack={navigation.goBack}
		>
			{lookUp.finding && (
				<LookUpCard finding={lookUp.finding} lookUp={lookUp} />
			)}
		</ScanView>
	);
}
