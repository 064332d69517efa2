import { useState } from "react";

/**
 * Shows a keystroke at once, and follows `value` when that changes. Inside a panel the new value arrives a
 * render late, and a phone would put the old text back meanwhile, moving the cursor and breaking composition.
 */
export function useOwnText(
	value: string | undefined,
	onChange: ((text: string) => void) | undefined,
) {
	const [{ given, text }, setState] = useState({ given: value, text: value });
	if (value !== given) setState({ given: value, text: value });
	return {
		value: text,
		onChangeText(typed: string) {
			setState({ given, text: typed });
			onChange?.(typed);
		},
	};
}
