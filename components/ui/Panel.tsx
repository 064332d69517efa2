import {
	Content,
	Description,
	Overlay,
	Portal,
	Root,
	Title,
} from "@rn-primitives/alert-dialog";
import { createContext, type ReactNode, use, useId } from "react";
import { Platform, ScrollView, StyleSheet, type ViewStyle } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { usePanelIsBehind } from "@/components/ui/openPanels";
import { TouchArea } from "@/components/ui/Touchable";
import { CONTENT_WIDTH, colors, RADIUS, space } from "@/constants/theme";

type PanelProps = {
	title: string;
	message?: string;
	closeLabel?: string;
	onClose: () => void;
	/** Only its own button closes it: not the dimmed area, Back or Escape. */
	isFirm?: boolean;
	/** The button beside Cancel. */
	action?: ReactNode;
	children?: ReactNode;
};

/** Whoever shows panels that it does not know can give each a warning, and tell its Cancel from its other ends. */
export const PanelHost = createContext<{
	warning?: string;
	cancel: (close: () => void) => void;
}>({ cancel: (close) => close() });

/** A panel from the bottom, open for as long as it is rendered. Its children lose the screen's context. */
export function Panel({
	title,
	message,
	closeLabel = "Cancel",
	onClose,
	isFirm,
	action,
	children,
}: PanelProps) {
	const insets = useSafeAreaInsets();
	const id = useId();
	const isBehind = usePanelIsBehind(id);
	const host = use(PanelHost);
	const cancel = () => host.cancel(onClose);
	const dismiss = () => {
		if (!isFirm) cancel();
	};
	return (
		<Root open onOpenChange={dismiss} style={styles.anchor}>
			<Portal>
				{/* Without a key, a panel that follows another inherits its dead Back handler. */}
				<Overlay
					key={id}
					aria-hidden={isBehind || undefined}
					style={styles.scrim}
				>
					<KeyboardAvoidingView
						behavior="padding"
						style={[styles.stack, { paddingTop: insets.top }]}
					>
						<TouchArea onPress={dismiss} style={styles.outside} />
						<Content
							style={StyleSheet.flatten([
								styles.panel,
								{ paddingBottom: insets.bottom + space.large },
							])}
						>
							<ScrollView
								focusable
								contentContainerStyle={styles.content}
								keyboardShouldPersistTaps="handled"
							>
								<Title asChild>
									<AppText role="heading" variant="title" numberOfLines={4}>
										{title}
									</AppText>
								</Title>
								<Description asChild>
									<AppText style={message ? undefined : styles.absent}>
										{message}
									</AppText>
								</Description>
								{host.warning ? (
									<AppText color={colors.caution}>{host.warning}</AppText>
								) : null}
								{children}
							</ScrollView>
							<ButtonRow>
								<Button tone="plain" label={closeLabel} onPress={cancel} />
								{action}
							</ButtonRow>
						</Content>
					</KeyboardAvoidingView>
				</Overlay>
			</Portal>
		</Root>
	);
}

const styles = StyleSheet.create({
	anchor: { position: "absolute" },
	scrim: {
		position: Platform.select({
			web: "fixed",
			default: "absolute",
		}) as ViewStyle["position"],
		inset: 0,
		backgroundColor: colors.scrim,
	},
	stack: { flex: 1 },
	outside: { flexGrow: 1, minHeight: space.large },
	panel: {
		flexShrink: 1,
		width: "100%",
		maxWidth: CONTENT_WIDTH,
		alignSelf: "center",
		gap: space.medium,
		padding: space.gutter,
		borderTopLeftRadius: RADIUS,
		borderTopRightRadius: RADIUS,
		backgroundColor: colors.panel,
	},
	content: { gap: space.medium },
	absent: { display: "none" },
});
