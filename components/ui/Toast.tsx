import { useIsFocused } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { createContext, use } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { colors, RADIUS, space, TOUCH_SIZE } from "@/constants/theme";

type ToastProps = {
	message: string;
	isFailure?: boolean;
	action?: { label: string; onPress: () => void };
};

export const ToastContext = createContext<ToastProps | undefined>(undefined);

/** Shows the current toast at the bottom of its parent, on the screen that is in front. */
export function ToastSlot() {
	const toast = use(ToastContext);
	return useIsFocused() && toast ? <Toast {...toast} /> : null;
}

function Toast({ message, isFailure, action }: ToastProps) {
	return (
		<View
			role={isFailure ? "alert" : "status"}
			style={[styles.toast, isFailure && styles.failure]}
		>
			{isFailure && <Icon of={CircleAlert} size="medium" />}
			<AppText
				variant="note"
				numberOfLines={isFailure ? undefined : 4}
				style={styles.message}
			>
				{message}
			</AppText>
			{action && (
				<Touchable
					label={action.label}
					onPress={action.onPress}
					style={styles.action}
				>
					<AppText variant="strong">{action.label}</AppText>
				</Touchable>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	toast: {
		position: "absolute",
		left: space.medium,
		right: space.medium,
		bottom: space.small,
		flexDirection: "row",
		alignItems: "center",
		gap: space.small,
		paddingHorizontal: space.medium,
		borderRadius: RADIUS,
		backgroundColor: colors.selected,
	},
	failure: { backgroundColor: colors.danger },
	message: { flex: 1, marginVertical: 14 },
	action: {
		minHeight: TOUCH_SIZE,
		justifyContent: "center",
		paddingHorizontal: space.small,
	},
});
