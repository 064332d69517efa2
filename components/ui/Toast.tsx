import { useIsFocused } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { createContext, use, useRef } from "react";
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

export const ToastContext = createContext<{
	toast?: ToastProps;
	hasLapsed?: boolean;
}>({});

/** The room of the current toast, on the screen that is in front. It takes its height from the body above it. */
export function ToastSlot() {
	const { toast, hasLapsed } = use(ToastContext);
	const height = useRef(0);
	if (!useIsFocused() || !(toast || hasLapsed)) return null;
	return (
		<View
			testID="message-room"
			onLayout={({ nativeEvent }) => {
				height.current = nativeEvent.layout.height;
			}}
			style={{ height: toast ? "auto" : height.current }}
		>
			{toast && <Toast {...toast} />}
		</View>
	);
}

function Toast({ message, isFailure, action }: ToastProps) {
	return (
		<View
			testID="message"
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
		marginHorizontal: space.medium,
		marginVertical: space.hair,
		flexDirection: "row",
		alignItems: "center",
		gap: space.small,
		paddingHorizontal: space.medium,
		borderRadius: RADIUS,
		backgroundColor: colors.selected,
	},
	failure: { backgroundColor: colors.danger },
	message: { flex: 1, marginVertical: 12 },
	action: {
		minHeight: TOUCH_SIZE,
		justifyContent: "center",
		paddingHorizontal: space.small,
	},
});
