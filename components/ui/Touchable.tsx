import { useState } from "react";
import {
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

export type TouchableProps = Omit<PressableProps, "style"> & {
	/** What a screen reader calls it. */
	label: string;
	style?: StyleProp<ViewStyle>;
};

/** Dims while pressed. For rows and other wide targets. */
export function Touchable({ label, style, disabled, ...rest }: TouchableProps) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			disabled={disabled}
			{...rest}
			style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
		/>
	);
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Shrinks while pressed, unless the phone asks for reduced motion. For buttons. */
export function SpringyTouchable({
	label,
	style,
	disabled,
	...rest
}: TouchableProps) {
	const [isPressed, setPressed] = useState(false);
	const staysStill = useReducedMotion();
	return (
		<AnimatedPressable
			role="button"
			aria-label={label}
			disabled={disabled}
			{...rest}
			onPressIn={() => setPressed(true)}
			onPressOut={() => setPressed(false)}
			style={[
				style,
				(isPressed || disabled) && styles.dimmed,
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
