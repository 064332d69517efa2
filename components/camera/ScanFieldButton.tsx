import ScanBarcode from "lucide-react-native/icons/scan-barcode";
import { createContext, use, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { CameraPane } from "@/components/camera/CameraPane";
import { ReadingRows } from "@/components/camera/ReadingRows";
import { useCodeReader } from "@/components/camera/useCodeReader";
import {
	readingsFor,
	useReadingChoice,
} from "@/components/camera/useReadingChoice";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Panel } from "@/components/ui/Panel";
import { SpokenText } from "@/components/ui/SpokenText";
import { colors, space } from "@/constants/theme";
import type { FieldKey } from "@/domain/device/fields";
import type { Decoded } from "@/domain/scan/scan";
import type { ScannedField } from "@/domain/scan/scanReadings";
import { pulse } from "@/services/platform/haptics";
import { PICTURE_LIMIT } from "@/services/platform/readImage";

type ScanFieldButtonProps = {
	fieldKey: FieldKey;
	/** Gets the text for the field, as if it had been typed. */
	onScan: (text: string) => void;
};

const NOUNS: Record<ScannedField, string> = {
	serial: "serial number",
	mac: "MAC address",
	qrId: "QR ID",
};

/** The QR ID that a form holds. Its sticker may still be in view, and is neither the serial nor the MAC. */
export const UnsavedId = createContext<string | null>(null);

const isScanned = (key: FieldKey): key is ScannedField => key in NOUNS;

/**
 * Stands at the end of a field's box, on a screen or in a panel, and brings its own camera.
 * It draws nothing for a field other than the serial, the MAC and the QR ID.
 */
export function ScanFieldButton({ fieldKey, onScan }: ScanFieldButtonProps) {
	const [isOpen, setOpen] = useState(false);
	if (!isScanned(fieldKey)) return null;
	return (
		<>
			<IconButton
				label={`Scan the ${NOUNS[fieldKey]}`}
				icon={ScanBarcode}
				onPress={() => {
					Keyboard.dismiss();
					setOpen(true);
				}}
			/>
			{isOpen && (
				<FieldScanner
					field={fieldKey}
					onScan={onScan}
					onClose={() => setOpen(false)}
				/>
			)}
		</>
	);
}

type FieldScannerProps = Pick<ScanFieldButtonProps, "onScan"> & {
	field: ScannedField;
	onClose: () => void;
};

function FieldScanner({ field, onScan, onClose }: FieldScannerProps) {
	const noun = NOUNS[field];
	const unsavedId = use(UnsavedId);
	const read = (code: Decoded) => readingsFor(code, field, unsavedId);
	const [miss, setMiss] = useState<string>();
	const choice = useReadingChoice(({ text }) => {
		pulse("success");
		onClose();
		onScan(text);
	});

	function take(codes: Decoded[], otherwise: string) {
		const readings = codes.flatMap(read);
		choice.add(readings);
		setMiss(readings.length > 0 ? undefined : otherwise);
	}

	const reader = useCodeReader({
		readsBarcodes: true,
		isPaused: false,
		onCode: (code) => take([code], `That code is no ${noun}. Try another.`),
		onPicture: (codes) =>
			take(codes, PICTURE_LIMIT ?? `The picture shows no ${noun}.`),
		isWanted: (code) => read(code).length > 0,
	});

	return (
		<Panel
			title={`Scan the ${noun}`}
			onClose={onClose}
			action={
				<Button
					tone="plain"
					label="From photo"
					isBusy={reader.isReadingPhoto}
					onPress={reader.onFromPhoto}
				/>
			}
		>
			<CameraPane reader={reader} />
			<View style={styles.found}>
				<SpokenText variant="note" color={colors.onSelected}>
					{choice.readings.length > 0
						? `Tap the ${noun}.`
						: (miss ?? "Point at the barcode or QR code.")}
				</SpokenText>
				<ReadingRows readings={choice.readings} onChoose={choice.choose} />
			</View>
		</Panel>
	);
}

const styles = StyleSheet.create({
	// As tall as a box's codes need, so that a row does not move under the finger when another arrives.
	found: { minHeight: 600, gap: space.hair },
});
