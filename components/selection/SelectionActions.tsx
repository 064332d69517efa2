import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import MapPin from "lucide-react-native/icons/map-pin";
import Tags from "lucide-react-native/icons/tags";
import User from "lucide-react-native/icons/user";
import { type ComponentType, memo, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import type { MoreAction } from "@/components/selection/moreActions";
import {
	LocationPanel,
	MorePanel,
	type SelectionPanelProps,
	StatusPanel,
	UserPanel,
} from "@/components/selection/SelectionPanels";
import { CaptionedButton } from "@/components/ui/CaptionedButton";
import { PanelHost } from "@/components/ui/Panel";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import { colors, RADIUS, space } from "@/constants/theme";
import { useJob } from "@/hooks/useJob";
import { devicesWithIds } from "@/services/ledger/batch";
import { useScanHold } from "@/stores/scanHold";
import type { Selection } from "@/stores/selection";

type SelectionActionsProps = {
	selection: Selection;
	/** Asked at each tap, so that a change of the selection redraws nothing here. It gives a new array each time. */
	getDeviceIds: () => string[];
	/** What every action's panel has to say about the devices. */
	getWarning: () => string | undefined;
};

type Question = {
	Panel: ComponentType<SelectionPanelProps> | "more";
	deviceIds: string[];
	warning: string | undefined;
};

/** What can be done with some devices at once: the footer of a selection, and of Scan several. Each action spends it. */
export const SelectionActions = memo(function SelectionActions({
	selection,
	getDeviceIds,
	getWarning,
}: SelectionActionsProps) {
	const navigation = useNavigation<ScreenProps<"Scanner">["navigation"]>();
	const isEmpty = selection.use(({ ids }) => !ids?.size);
	const [question, setQuestion] = useState<Question>();
	const job = useJob();
	const close = () => setQuestion(undefined);
	const ask = (Panel: Question["Panel"]) => () =>
		setQuestion({ Panel, deviceIds: getDeviceIds(), warning: getWarning() });

	function spend(): string[] {
		const deviceIds = getDeviceIds();
		selection.spend(deviceIds);
		return deviceIds;
	}

	function choose(action: MoreAction) {
		if ("Panel" in action) return ask(action.Panel)();
		close();
		const devices = devicesWithIds(ledger, spend());
		void job.run(() => action.job(devices));
	}

	const button = (label: string, icon: LucideIcon, onPress: () => void) => (
		<CaptionedButton
			icon={icon}
			label={label}
			disabled={isEmpty}
			onPress={() => {
				Keyboard.dismiss();
				onPress();
			}}
			inRow
		/>
	);

	return (
		<View style={styles.bar}>
			{button("User", User, ask(UserPanel))}
			{button("Location", MapPin, ask(LocationPanel))}
			{button("Status", CircleDot, ask(StatusPanel))}
			{button("Labels", Tags, () =>
				navigation.navigate("PrintLabels", { deviceIds: spend() }),
			)}
			{button("More", Ellipsis, ask("more"))}
			{question && (
				<OpenQuestion
					{...question}
					onChoose={choose}
					onRun={selection.spend}
					onClose={close}
				/>
			)}
		</View>
	);
});

type OpenQuestionProps = Question & {
	onChoose: (action: MoreAction) => void;
	onRun: (deviceIds: string[]) => void;
	onClose: () => void;
};

/** A panel that ends by anything but its Cancel has run its action, so no action can forget to say so. */
function OpenQuestion({
	Panel,
	deviceIds,
	warning,
	onChoose,
	onRun,
	onClose,
}: OpenQuestionProps) {
	useScanHold();
	const isCancelling = useRef(false);
	function cancel(close: () => void) {
		isCancelling.current = true;
		close();
		isCancelling.current = false;
	}
	function end() {
		if (!isCancelling.current) onRun(deviceIds);
		onClose();
	}
	return (
		<PanelHost value={{ warning, cancel }}>
			{Panel === "more" ? (
				<MorePanel
					deviceIds={deviceIds}
					onChoose={onChoose}
					onClose={onClose}
				/>
			) : (
				<Panel deviceIds={deviceIds} onClose={end} />
			)}
		</PanelHost>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		flexWrap: "wrap",
		paddingHorizontal: space.hair,
		borderRadius: RADIUS,
		backgroundColor: colors.panel,
	},
});
