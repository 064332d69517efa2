import { type ComponentProps, useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";
import { AppText } from "@/components/ui/AppText";

/** Speaks `text` through a phone's screen reader whenever it changes, and at first too if it `isNews`. */
export function useSpoken(text: string, isNews = false): void {
	const spoken = useRef(isNews ? "" : text);
	useEffect(() => {
		if (text && text !== spoken.current)
			AccessibilityInfo.announceForAccessibility(text);
		spoken.current = text;
	}, [text]);
}

type SpokenTextProps = Omit<ComponentProps<typeof AppText>, "children"> & {
	children: string;
	/** It has just appeared, so it is spoken at once. */
	isNews?: boolean;
};

/** Text that a screen reader reads out when it changes. `aria-live` alone does that only in a browser. */
export function SpokenText({ isNews, ...text }: SpokenTextProps) {
	useSpoken(text.children, isNews);
	return <AppText aria-live={text.role ? undefined : "polite"} {...text} />;
}
