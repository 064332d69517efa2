import CameraOff from "lucide-react-native/icons/camera-off";
import { StyleSheet, View } from "react-native";
import type { CodeReader } from "@/components/camera/useCodeReader";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { space } from "@/constants/theme";

type NoCameraProps = Pick<
	CodeReader,
	"camera" | "onOpenSettings" | "onRetry"
> & {
	/** Given, a camera that has failed offers the other one. */
	lens?: CodeReader["lens"];
	/** What can be done without it. */
	otherwise?: string;
	isBrief?: boolean;
};

/** Stands in the picture's place where the camera is denied or has failed. */
export function NoCamera({
	camera,
	lens,
	otherwise = "scan a saved picture, or type the ID",
	isBrief,
	onOpenSettings,
	onRetry,
}: NoCameraProps) {
	const { action, onPress, ...words } =
		camera === "denied"
			? {
					title: "The camera is not allowed",
					message: `The camera reads your equipment's labels and takes its photos. Allow it in system settings, or ${otherwise}.`,
					action: "Open settings",
					onPress: onOpenSettings,
				}
			: {
					title: "The camera did not start",
					message: `Another app may be using it. You can still ${otherwise}.`,
					action: "Try again",
					onPress: onRetry,
				};
	const buttons = [
		<Button key="mend" label={action} onPress={onPress} />,
		camera === "failed" && lens && (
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
