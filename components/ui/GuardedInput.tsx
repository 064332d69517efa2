import { type Ref, useImperativeHandle, useRef } from "react";
import {
	type GestureResponderEvent,
	StyleSheet,
	TextInput,
	type TextInputProps,
	View,
} from "react-native";
import { TouchArea } from "@/components/ui/Touchable";
import {
	acceptTouch,
	noteTouch,
	useIsJustTapped,
} from "@/components/ui/tapGuard";

/** The keyboard may bring a button under the finger. It `repeats`, so that a double tap still selects a word. */
function countAsTap(event: GestureResponderEvent): false {
	noteTouch(event);
	acceptTouch(event, true);
	return false;
}

/** A text input for which a double tap is one tap. It fills the rest of its row. */
export function GuardedInput({
	ref,
	...props
}: TextInputProps & { ref?: Ref<TextInput> }) {
	const input = useRef<TextInput>(null);
	useImperativeHandle(ref, () => input.current as TextInput, []);
	return (
		<View style={styles.rest}>
			<View style={styles.row} onStartShouldSetResponderCapture={countAsTap}>
				<TextInput ref={input} {...props} />
			</View>
			<Lid onPress={() => input.current?.focus()} />
		</View>
	);
}

/** The system moves the cursor before the app hears of a touch, so just after a tap this takes it instead. */
function Lid({ onPress }: { onPress: () => void }) {
	const isOn = useIsJustTapped();
	return (
		<TouchArea
			aria-hidden
			onPress={onPress}
			style={[StyleSheet.absoluteFill, !isOn && styles.lifted]}
		/>
	);
}

const styles = StyleSheet.create({
	rest: { flex: 1, minWidth: 0 },
	row: { flexDirection: "row" },
	lifted: { pointerEvents: "none" },
});
