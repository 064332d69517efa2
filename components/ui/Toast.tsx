import { useIsFocused } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { createContext, use, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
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
			style={[
				styles.toast,
				!action && styles.plain,
				isFailure && styles.failure,
			]}
		>
			{isFailure && <Icon of={CircleAlert} size="medium" />}
			<ScrollView
				tabIndex={0}
				style={[styles.message, !isFailure && styles.brief]}
			>
				<AppText variant="note">{message}</AppText>
			</ScrollView>
			{action && (
				<Touchable
					label={action.label}
					onPress={action.onPress}
					style={styles.action}
				>
					<AppText variant="label" centered>
						{action.label}
					</AppText>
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
		minHeight: TOUCH_SIZE,
		paddingLeft: space.medium,
		borderRadius: RADIUS,
		backgroundColor: colors.selected,
	},
	plain: { paddingRight: space.medium },
	failure: { gap: space.small, backgroundColor: colors.danger },
	message: { flex: 1, maxHeight: 200, marginVertical: 6 },
	// The rest scrolls, so that the screen keeps its own room at large text. Half a line shows that there is more.
	brief: { maxHeight: 70 },
	action: {
		minHeight: TOUCH_SIZE,
		maxWidth: "55%",
		justifyContent: "center",
		paddingHorizontal: space.medium,
	},
});
