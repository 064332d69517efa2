import type { ReactNode } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { bodyContentStyle } from "@/components/ui/Screen";

type FormBodyProps = { children: ReactNode };

/** Leaves room under the focused field for its error or suggestions, and for a Save button. */
const ROOM_BELOW_FIELD = 144;

/** The body of a screen with fields: it scrolls the focused one clear of the keyboard. */
export function FormBody({ children }: FormBodyProps) {
	return (
		<KeyboardAwareScrollView
			bottomOffset={ROOM_BELOW_FIELD}
			contentContainerStyle={bodyContentStyle}
			keyboardShouldPersistTaps="handled"
		>
			{children}
		</KeyboardAwareScrollView>
	);
}
