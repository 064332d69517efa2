import Barcode from "lucide-react-native/icons/barcode";
import ImageIcon from "lucide-react-native/icons/image";
import Keyboard from "lucide-react-native/icons/keyboard";
import Layers from "lucide-react-native/icons/layers";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { ScanControls } from "@/components/scan/useScanControls";
import { CaptionedButton } from "@/components/ui/CaptionedButton";
import { IconButton } from "@/components/ui/IconButton";
import { Panel } from "@/components/ui/Panel";
import { useScanHold } from "@/stores/scanHold";

export type ScanControlRowProps = {
	controls: ScanControls;
	/** Given, the row ends with the Scan several switch. */
	several?: { isOn: boolean; onToggle: () => void };
};

/** The other ways to give a code, and the camera's switches. */
export function ScanControlRow({
	controls,
	several,
	onUse,
}: ScanControlRowProps & { onUse?: () => void }) {
	const using = (control: () => void) => () => {
		onUse?.();
		control();
	};
	return (
		<View style={styles.row}>
			<CaptionedButton
				inRow
				label="From photo"
				icon={ImageIcon}
				isBusy={controls.isReadingPhoto}
				onPress={using(controls.onFromPhoto)}
			/>
			<CaptionedButton
				inRow
				label="Type the ID"
				icon={Keyboard}
				disabled={controls.isReadingPhoto}
				onPress={using(controls.onTypeId)}
			/>
			<CaptionedButton
				inRow
				label="Barcodes"
				icon={Barcode}
				isOn={controls.readsBarcodes}
				onPress={using(controls.onBarcodes)}
			/>
			{several && (
				<CaptionedButton
					inRow
					label="Scan several"
					icon={Layers}
					isOn={several.isOn}
					onPress={using(several.onToggle)}
				/>
			)}
		</View>
	);
}

/** The row behind a button, while something else has its place. */
export function ScanOptions(props: ScanControlRowProps) {
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<IconButton
				label="Scan options"
				icon={SlidersHorizontal}
				onPress={() => setOpen(true)}
			/>
			{isOpen && <OptionsPanel {...props} onClose={() => setOpen(false)} />}
		</>
	);
}

function OptionsPanel({
	onClose,
	...row
}: ScanControlRowProps & { onClose: () => void }) {
	useScanHold();
	return (
		<Panel title="Scan options" closeLabel="Close" onClose={onClose}>
			<ScanControlRow {...row} onUse={onClose} />
		</Panel>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: 2 },
});
