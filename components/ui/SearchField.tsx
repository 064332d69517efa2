import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GuardedInput } from "@/components/ui/GuardedInput";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { useOwnText } from "@/components/ui/useOwnText";
import {
	colors,
	RADIUS,
	space,
	TOUCH_SIZE,
	typeScale,
} from "@/constants/theme";

type SearchFieldProps = {
	value: string;
	onChange: (text: string) => void;
	placeholder: string;
	/** A panel has the field's own colour, so there it gets a line. */
	isOnPanel?: boolean;
	autoFocus?: boolean;
	autoCapitalize?: "none" | "words";
	onFocus?: () => void;
	/** The keyboard's own key. */
	onSubmit?: () => void;
};

export function SearchField({
	value,
	onChange,
	placeholder,
	isOnPanel,
	autoFocus,
	autoCapitalize = "none",
	onFocus,
	onSubmit,
}: SearchFieldProps) {
	const text = useOwnText(value, onChange);
	const [isFocused, setFocused] = useState(false);
	return (
		<View
			style={[
				styles.field,
				isOnPanel && styles.lined,
				isFocused && styles.focused,
			]}
		>
			<Icon of={Search} size="medium" color={colors.muted} />
			<GuardedInput
				role="searchbox"
				aria-label="Search"
				{...text}
				placeholder={placeholder}
				placeholderTextColor={colors.muted}
				selectionColor={colors.link}
				autoFocus={autoFocus}
				onFocus={() => {
					setFocused(true);
					onFocus?.();
				}}
				onBlur={() => setFocused(false)}
				onSubmitEditing={onSubmit}
				autoCapitalize={autoCapitalize}
				autoCorrect={false}
				enterKeyHint="search"
				keyboardAppearance="dark"
				style={styles.input}
			/>
			{value !== "" && (
				<IconButton
					label="Erase text"
					icon={X}
					onPress={() => text.onChangeText("")}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	field: {
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: space.medium,
		borderRadius: RADIUS,
		backgroundColor: colors.panel,
	},
	lined: { borderWidth: 1, borderColor: colors.inputLine },
	focused: {
		outlineStyle: "solid",
		outlineWidth: 1,
		outlineColor: colors.link,
	},
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: TOUCH_SIZE,
		paddingHorizontal: space.small,
		outlineStyle: "solid",
		outlineWidth: 0,
		color: colors.text,
		fontFamily: typeScale.body.fontFamily,
		fontSize: typeScale.body.fontSize,
	},
});
