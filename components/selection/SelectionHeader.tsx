import { useFocusEffect } from "@react-navigation/native";
import X from "lucide-react-native/icons/x";
import {
	BackHandler,
	Keyboard,
	Platform,
	StyleSheet,
	View,
} from "react-native";
import { AppText } from "@/components/ui/AppText";
import { headerStyle } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { SpokenText } from "@/components/ui/SpokenText";
import { TextButton } from "@/components/ui/TextButton";
import { colors, space } from "@/constants/theme";
import { useListedDevices } from "@/hooks/useListedDevices";
import {
	endSelection,
	hiddenAmong,
	listSelection,
	useSelection,
} from "@/stores/selection";
import { groupDigits } from "@/utils/text";

function endOnBack() {
	if (Platform.OS !== "android") return undefined;
	const listener = BackHandler.addEventListener("hardwareBackPress", () => {
		endSelection();
		return true;
	});
	return () => listener.remove();
}

/** The list's header during a selection. */
export function SelectionHeader() {
	const rows = useListedDevices();
	const ids = useSelection((selection) => selection.ids);
	const count = ids?.size ?? 0;
	const hidden = hiddenAmong(ids, rows);
	useFocusEffect(endOnBack);

	function selectAll() {
		Keyboard.dismiss();
		listSelection.addAll(rows.map(({ device }) => device.id));
	}

	return (
		<View style={[headerStyle, styles.wraps]}>
			<IconButton label="End selection" icon={X} onPress={endSelection} />
			<View style={styles.count}>
				<SpokenText
					isNews
					role="heading"
					variant="subtitle"
					maxFontSizeMultiplier={1.4}
				>
					{`${groupDigits(count)} selected`}
				</SpokenText>
				{hidden > 0 && (
					<AppText
						variant="caption"
						color={colors.caution}
						maxFontSizeMultiplier={1.4}
					>
						{`${groupDigits(hidden)} hidden`}
					</AppText>
				)}
			</View>
			<TextButton
				label="Select all"
				disabled={rows.length === 0}
				onPress={selectAll}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	wraps: { flexWrap: "wrap", alignContent: "center" },
	count: { flexGrow: 1, paddingLeft: space.hair },
});
