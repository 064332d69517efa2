import { StyleSheet, View } from "react-native";
import { KindIcon } from "@/components/device/KindIcon";
import { AppText } from "@/components/ui/AppText";
import { colors, space } from "@/constants/theme";
import type { Device } from "@/domain/device";

type DeviceHeadingProps = { device: Device };

/** Past this, a name at full size would push the status control below the fold. */
const LONG_NAME = 40;

export function DeviceHeading({ device }: DeviceHeadingProps) {
	return (
		<View style={styles.heading}>
			<View style={styles.disc}>
				<KindIcon kind={device.type} />
			</View>
			<View style={styles.text}>
				<AppText
					role="heading"
					variant={device.name.length > LONG_NAME ? "strong" : "title"}
					selectable
				>
					{device.name}
				</AppText>
				<AppText color={colors.muted} selectable>
					{device.qrId}
				</AppText>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	heading: { flexDirection: "row", alignItems: "center", gap: space.medium },
	disc: {
		padding: space.medium,
		borderRadius: space.huge,
		backgroundColor: colors.card,
	},
	text: { flex: 1 },
});
