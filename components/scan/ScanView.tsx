import { Children, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { NoCamera } from "@/components/camera/NoCamera";
import { ScanCamera } from "@/components/camera/ScanCamera";
import { useAim } from "@/components/camera/useAim";
import { Viewfinder } from "@/components/camera/Viewfinder";
import { DevicePicker } from "@/components/scan/DevicePicker";
import { ScanChoices } from "@/components/scan/ScanChoices";
import {
	ScanControlRow,
	type ScanControlRowProps,
	ScanOptions,
} from "@/components/scan/ScanControlRow";
import type { ScanControls } from "@/components/scan/useScanControls";
import { Header } from "@/components/ui/Header";
import { Panel } from "@/components/ui/Panel";
import { SpokenText } from "@/components/ui/SpokenText";
import { ToastSlot } from "@/components/ui/Toast";
import { CONTENT_WIDTH, colors, space } from "@/constants/theme";

type ScanViewProps = {
	title: string;
	controls: ScanControls;
	onBack: () => void;
	/** Stands under the title. */
	status?: ReactNode;
	several?: ScanControlRowProps["several"];
	/** They take the place of the row of controls, which the header then offers. */
	actions?: ReactNode;
	/** What the last scan found. It stands under the window, never over it. */
	children?: ReactNode;
};

/** The full-bleed camera and its controls, for looking up a device and for a round alike. */
export function ScanView({
	title,
	controls,
	onBack,
	status,
	several,
	actions,
	children,
}: ScanViewProps) {
	const insets = useSafeAreaInsets();
	const aim = useAim();
	const { camera, lens, typing, choosing, readsBarcodes } = controls;
	const hasLens = camera === "on" || camera === "off";
	const hasCard = Children.toArray(children).length > 0;
	return (
		<View style={styles.screen} onLayout={aim.onScreenLayout}>
			<Animated.View style={[StyleSheet.absoluteFill, aim.pictureStyle]}>
				{camera === "on" && <ScanCamera {...controls} />}
			</Animated.View>
			<Band style={{ paddingTop: insets.top }} isFlush>
				<Header
					title={title}
					onBack={onBack}
					action={
						actions && <ScanOptions controls={controls} several={several} />
					}
				/>
			</Band>
			<View style={styles.middle} onLayout={aim.onAreaLayout}>
				<ScrollView bounces={false} contentContainerStyle={styles.scrolling}>
					{status ? <Band style={styles.aboveWindow}>{status}</Band> : null}
					{hasLens ? (
						<Viewfinder
							lens={lens}
							isWide={readsBarcodes}
							onWindowMoved={aim.onWindowMoved}
						/>
					) : (
						<NoCamera {...controls} isBrief={hasCard} />
					)}
					<Band style={styles.belowWindow}>
						{children}
						{hasLens && !hasCard && (
							<SpokenText variant="note" centered>
								{controls.isReadingPhoto
									? "Looking for a code in the picture…"
									: `Point at a QR label${readsBarcodes ? " or a barcode" : ""}.\nIf it is blurry, move back and zoom in.`}
							</SpokenText>
						)}
					</Band>
				</ScrollView>
			</View>
			<Band isFlush>
				<ToastSlot />
			</Band>
			<Band
				style={{
					paddingTop: space.small,
					paddingBottom: insets.bottom + space.small,
				}}
			>
				{actions || <ScanControlRow controls={controls} several={several} />}
			</Band>
			{typing && <DevicePicker title="Type the ID" {...typing} />}
			{choosing && (
				<Panel title="Which one?" onClose={choosing.onClose}>
					<View>
						<ScanChoices {...choosing} />
					</View>
				</Panel>
			)}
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

const styles = StyleSheet.create({
	screen: { flex: 1, overflow: "hidden", backgroundColor: colors.screen },
	middle: { flex: 1 },
	scrolling: { flexGrow: 1 },
	band: { backgroundColor: colors.scrim },
	aboveWindow: { paddingBottom: space.small },
	belowWindow: { paddingTop: space.small },
	column: {
		width: "100%",
		maxWidth: CONTENT_WIDTH,
		alignSelf: "center",
		gap: space.small,
	},
	gutter: { paddingHorizontal: space.medium },
});
