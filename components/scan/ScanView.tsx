import CameraOff from "lucide-react-native/icons/camera-off";
import ImageIcon from "lucide-react-native/icons/image";
import Keyboard from "lucide-react-native/icons/keyboard";
import { Children, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
	DevicePicker,
	type DevicePickerProps,
} from "@/components/scan/DevicePicker";
import { LensControls } from "@/components/scan/LensControls";
import { ScanCamera, type ScanCameraProps } from "@/components/scan/ScanCamera";
import { Viewfinder } from "@/components/scan/Viewfinder";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { SpokenText } from "@/components/ui/SpokenText";
import { ToastSlot } from "@/components/ui/Toast";
import { CONTENT_WIDTH, colors, space } from "@/constants/theme";

export type ScanControls = ScanCameraProps & {
	camera: "off" | "on" | "denied" | "failed";
	isReadingPhoto: boolean;
	/** Present while the user types an ID. */
	typing: DevicePickerProps | undefined;
	onFromPhoto: () => void;
	onTypeId: () => void;
	onOpenSettings: () => void;
	onRetry: () => void;
};

type ScanViewProps = {
	title: string;
	controls: ScanControls;
	onBack: () => void;
	/** Stands under the title. */
	status?: ReactNode;
	/** What the last scan found. */
	children?: ReactNode;
};

/** The full-bleed camera and its controls, for looking up a device and for a round alike. */
export function ScanView({
	title,
	controls,
	onBack,
	status,
	children,
}: ScanViewProps) {
	const insets = useSafeAreaInsets();
	const { camera, lens, typing } = controls;
	const hasLens = camera === "on" || camera === "off";
	const hasCard = Children.toArray(children).length > 0;
	return (
		<View style={styles.screen}>
			{camera === "on" && <ScanCamera {...controls} />}
			<Band style={{ paddingTop: insets.top }} isFlush>
				<Header title={title} onBack={onBack} />
			</Band>
			<View style={styles.middle}>
				<ScrollView bounces={false} contentContainerStyle={styles.scrolling}>
					{status ? <Band>{status}</Band> : null}
					{hasLens ? (
						<Viewfinder lens={lens} />
					) : (
						<NoCamera controls={controls} isBrief={hasCard} />
					)}
					<Band>
						{children}
						{hasLens && !hasCard && (
							<SpokenText variant="note" centered>
								{controls.isReadingPhoto
									? "Looking for a label in the picture…"
									: "Point at a QR label.\nIf it is blurry, move back and zoom in."}
							</SpokenText>
						)}
						{hasLens && <LensControls lens={lens} />}
					</Band>
				</ScrollView>
				<ToastSlot />
			</View>
			<Band
				style={{
					paddingTop: space.small,
					paddingBottom: insets.bottom + space.medium,
				}}
			>
				<ButtonRow>
					<Button
						tone="plain"
						label="From photo"
						icon={ImageIcon}
						isBusy={controls.isReadingPhoto}
						onPress={controls.onFromPhoto}
						style={styles.wayIn}
					/>
					<Button
						tone="plain"
						label="Type the ID"
						icon={Keyboard}
						disabled={controls.isReadingPhoto}
						onPress={controls.onTypeId}
						style={styles.wayIn}
					/>
				</ButtonRow>
			</Band>
			{typing && <DevicePicker title="Type the ID" {...typing} />}
		</View>
	);
}

type BandProps = { style?: ViewStyle; isFlush?: boolean; children: ReactNode };

/** A strip of the mask, from edge to edge, with its content in a readable column. */
function Band({ style, isFlush, children }: BandProps) {
	return (
		<View style={[styles.band, style]}>
			<View style={[styles.column, !isFlush && styles.gutter]}>{children}</View>
		</View>
	);
}

type NoCameraProps = { controls: ScanControls; isBrief: boolean };

function NoCamera({ controls, isBrief }: NoCameraProps) {
	const { camera, lens } = controls;
	const { action, onPress, ...words } =
		camera === "denied"
			? {
					title: "The camera is not allowed",
					message:
						"The camera reads the QR labels on your equipment. Allow it in system settings, or scan a saved picture, or type the ID.",
					action: "Open settings",
					onPress: controls.onOpenSettings,
				}
			: {
					title: "The camera did not start",
					message:
						"Another app may be using it. You can still scan a saved picture, or type the ID.",
					action: "Try again",
					onPress: controls.onRetry,
				};
	const buttons = [
		<Button key="mend" label={action} onPress={onPress} />,
		camera === "failed" && (
			<Button
				key="flip"
				tone="plain"
				label={lens.isFront ? "Use back camera" : "Use front camera"}
				onPress={lens.onFlip}
			/>
		),
	];
	return (
		<View style={styles.noCamera}>
			{isBrief ? (
				<View style={[styles.column, styles.gutter, styles.aboveCard]}>
					<AppText centered>{words.title}</AppText>
					<ButtonRow>{buttons}</ButtonRow>
				</View>
			) : (
				<EmptyState icon={CameraOff} {...words}>
					{buttons}
				</EmptyState>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1, backgroundColor: colors.screen },
	middle: { flex: 1 },
	scrolling: { flexGrow: 1 },
	band: { backgroundColor: colors.scrim },
	column: {
		width: "100%",
		maxWidth: CONTENT_WIDTH,
		alignSelf: "center",
		gap: space.small,
	},
	gutter: { paddingHorizontal: space.medium },
	aboveCard: { paddingVertical: space.small },
	noCamera: { flexGrow: 1, justifyContent: "center" },
	wayIn: { paddingHorizontal: space.small },
});
