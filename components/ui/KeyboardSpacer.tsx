import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

/** Ends a list, so that its last rows can be scrolled clear of the keyboard. Android no longer resizes the window. */
export function KeyboardSpacer() {
	const height = useKeyboardState((keyboard) =>
		keyboard.isVisible ? keyboard.height : 0,
	);
	return <View testID="keyboard-spacer" style={{ height }} />;
}
