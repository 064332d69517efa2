import { LookUpCard } from "@/components/scan/LookUpCard";
import { ScanView } from "@/components/scan/ScanView";
import { useLookUp } from "@/components/scan/useLookUp";
import { useScanControls } from "@/components/scan/useScanControls";
import {
	ScannedActions,
	ScannedCard,
	ScanSeveralSwitch,
} from "@/components/selection/ScanSeveral";
import { useScanSeveral } from "@/components/selection/useScanSeveral";
import type { ScreenProps } from "@/constants/routes";

export default function ScannerScreen({ navigation }: ScreenProps<"Scanner">) {
	const lookUp = useLookUp();
	const several = useScanSeveral();
	const controls = useScanControls(
		several.isOn ? several.onScan : lookUp.onScan,
		several.isOn ? undefined : lookUp.onSight,
	);
	return (
		<ScanView
			title="Scan a label"
			controls={controls}
			onBack={navigation.goBack}
			extraControl={<ScanSeveralSwitch several={several} />}
			footer={several.isOn && <ScannedActions several={several} />}
		>
			{several.isOn && <ScannedCard several={several} />}
			{!several.isOn && lookUp.finding && (
				<LookUpCard finding={lookUp.finding} lookUp={lookUp} />
			)}
		</ScanView>
	);
}
