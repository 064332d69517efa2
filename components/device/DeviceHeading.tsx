import { StyleSheet, View } from "react-native";
import { KindIcon } from "@/components/device/KindIcon";
import { useFactPanels } from "@/components/device/useFactPanels";
import { AppText } from "@/components/ui/AppText";
import { TouchArea } from "@/components/ui/Touchable";
import { colors, space } from "@/constants/theme";
import { type Device, makeAndModel } from "@/domain/device/device";

type DeviceHeadingProps = { device: Device };

/** Past this, a name at full size would push the status control below the fold. */
const LONG_NAME = 40;

/** With the name's own line, this makes a thumb's height. */
const NAME_REACH = { top: space.medium };

export function DeviceHeading({ device }: DeviceHeadingProps) {
	const { id, name, qrId, manufacturer, model } = device;
	const { edit, copy, panel } = useFactPanels(id, "name", name);
	return (
		<View style={styles.heading}>
			<View style={styles.disc}>
				<KindIcon kind={device.type} />
			</View>
			<View style={styles.text}>
				{/* Not a button, so that it stays the screen's heading. A screen reader renames through Edit. */}
				<TouchArea hitSlop={NAME_REACH} onPress={edit} onLongPress={copy}>
					<AppText
						role="heading"
						variant={name.length > LONG_NAME ? "strong" : "title"}
					>
						{name}
					</AppText>
				</TouchArea>
				<AppText color={colors.onSelected} selectable>
					{qrId}
				</AppText>
				{(manufacturer ?? model) !== null && (
					<AppText variant="note" color={colors.muted} numberOfLines={2}>
						{makeAndModel(device)}
					</AppText>
				)}
			</View>
			{panel}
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
