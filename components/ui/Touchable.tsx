import { useState } from "react";
import {
	type GestureResponderEvent,
	// biome-ignore lint/style/noRestrictedImports: this is the shared pressable
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { acceptTouch, noteTouch } from "@/components/ui/tapGuard";

type GuardedProps = PressableProps & {
	/** A stepper: quick taps on it all count. */
	repeats?: boolean;
};

export type TouchableProps = Omit<GuardedProps, "style"> & {
	/** What a screen reader calls it. */
	label: string;
	style?: StyleProp<ViewStyle>;
};

/** Every control's handlers pass through here, so that a double tap is one tap. */
function guarded<Props extends GuardedProps>({ repeats, ...props }: Props) {
	const once = (handler: PressableProps["onPress"]) =>
		handler &&
		((event: GestureResponderEvent) => {
			if (acceptTouch(event, repeats)) handler(event);
		});
	return {
		...props,
		// Android enables a view again only on `false`, and not on `undefined`.
		disabled: Boolean(props.disabled),
		onStartShouldSetResponderCapture: noteTouch,
		onPress: once(props.onPress),
		onLongPress: once(props.onLongPress),
	};
}

/** For a finger alone, such as a backdrop. A screen reader and a keyboard have another way to the same end. */
export function TouchArea(props: GuardedProps) {
	return <Pressable accessible={false} tabIndex={-1} {...guarded(props)} />;
}

/** Dims while pressed. For rows and other wide targets. */
export function Touchable({ label, style, ...rest }: TouchableProps) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			{...guarded(rest)}
			style={({ pressed }) => [
				style,
				(pressed || rest.disabled) && styles.dimmed,
			]}
		/>
	);
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Shrinks while pressed, unless the phone asks for reduced motion. For buttons. */
export function SpringyTouchable({ label, style, ...rest }: TouchableProps) {
	const [isPressed, setPressed] = useState(false);
	const staysStill = useReducedMotion();
	return (
		<AnimatedPressable
			role="button"
			aria-label={label}
			{...guarded(rest)}
			onPressIn={() => setPressed(true)}
			onPressOut={() => setPressed(false)}
			style={[
				style,
				(isPressed || rest.disabled) && styles.dimmed,
				{
					transform: [{ scale: isPressed && !staysStill ? 0.95 : 1 }],
					transitionProperty: "transform",
					transitionDuration: 100,
				},
			]}
		/>
	);
}

const styles = StyleSheet.create({
	dimmed: { opacity: 0.65 },
});
