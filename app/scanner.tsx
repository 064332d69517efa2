import { LookUpCard } from "@/components/scan/LookUpCard";
import { ScanView } from "@/components/scan/ScanView";
import { useLookUp } from "@/components/scan/useLookUp";
import { useScanControls } from "@/components/scan/useScanControls";
import { ScannedGuard } from "@/components/selection/ScannedGuard";
import {
	ScannedActions,
	ScannedCard,
} from "@/components/selection/ScanSeveral";
import { useScanSeveral } from "@/components/selection/useScanSeveral";
import type { ScreenProps } from "@/constants/routes";
import { scanSelection } from "@/stores/selection";

export default function ScannerScreen({ navigation }: ScreenProps<"Scanner">) {
	const lookUp = useLookUp();
	const several = useScanSeveral();
	const hasScanned = scanSelection.use(({ ids }) => Boolean(ids?.size));
	const controls = useScanControls(
		several.isOn ? several.onScan : lookUp.onScan,
		several.isOn
			? { onBeside: several.onBeside, onPictured: several.onPictured }
			: { onSight: lookUp.onSight },
	);

	function toggleSeveral() {
		if (!several.isOn) controls.forgetSeen();
		lookUp.dismiss();
		several.toggle();
	}

	return (
		<>
			<ScanView
				title="Scan a label"
				controls={controls}
				onBack={navigation.goBack}
				several={{ isOn: several.isOn, onToggle: toggleSeveral }}
				actions={several.isOn && hasScanned && <ScannedActions />}
			>
				{several.isOn && <ScannedCard several={several} />}
				{!several.isOn && lookUp.finding && (
					<LookUpCard finding={lookUp.finding} lookUp={lookUp} />
				)}
			</ScanView>
			<ScannedGuard />
		</>
	);
}
