import CameraOff from "lucide-react-native/icons/camera-off";
import { StyleSheet, View } from "react-native";
import type { CodeReader } from "@/components/camera/useCodeReader";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { space } from "@/constants/theme";

type NoCameraProps = { reader: CodeReader; isBrief: boolean };

/** Stands in the picture's place where the camera is denied or has failed. */
export function NoCamera({ reader, isBrief }: NoCameraProps) {
	const { camera, lens } = reader;
	const { action, onPress, ...words } =
		camera === "denied"
			? {
					title: "The camera is not allowed",
					message:
						"The camera reads the QR labels on your equipment. Allow it in system settings, or scan a saved picture, or type the ID.",
					action: "Open settings",
					onPress: reader.onOpenSettings,
				}
			: {
					title: "The camera did not start",
					message:
						"Another app may be using it. You can still scan a saved picture, or type the ID.",
					action: "Try again",
					onPress: reader.onRetry,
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
		<View style={styles.place}>
			{isBrief ? (
				<View style={styles.brief}>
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
	place: { flexGrow: 1, justifyContent: "center" },
	brief: {
		gap: space.small,
		paddingHorizontal: space.medium,
		paddingVertical: space.small,
	},
});
