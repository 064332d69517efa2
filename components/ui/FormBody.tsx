import { createContext, type ReactNode, useCallback, useRef } from "react";
import { View } from "react-native";
import {
	KeyboardAwareScrollView,
	type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { bodyContentStyle } from "@/components/ui/Screen";
import { space } from "@/constants/theme";

type FormBodyProps = { children: ReactNode };

/** Leaves room under the focused field for its error or suggestions, and for a Save button. */
const ROOM_BELOW_FIELD = 144;

/** Scrolls a field to the top of its form. Focus alone moves nothing where the field has it already. */
export const RevealInForm = createContext<(field: View) => void>(() => {});

/** The body of a screen with fields: it scrolls the focused one clear of the keyboard. */
export function FormBody({ children }: FormBodyProps) {
	const scroller = useRef<KeyboardAwareScrollViewRef>(null);
	const content = useRef<View>(null);
	const reveal = useCallback((field: View) => {
		if (!content.current) return;
		field.measureLayout(content.current, (_left, top) =>
			scroller.current?.scrollTo({ y: top - space.small, animated: false }),
		);
	}, []);
	return (
		<KeyboardAwareScrollView
			ref={scroller}
			bottomOffset={ROOM_BELOW_FIELD}
			keyboardShouldPersistTaps="handled"
		>
			<View ref={content} collapsable={false} style={bodyContentStyle}>
				<RevealInForm value={reveal}>{children}</RevealInForm>
			</View>
		</KeyboardAwareScrollView>
	);
}
