import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import MapPin from "lucide-react-native/icons/map-pin";
import Tags from "lucide-react-native/icons/tags";
import User from "lucide-react-native/icons/user";
import { type ComponentType, memo, useState } from "react";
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
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import { colors, RADIUS, space } from "@/constants/theme";
import { useJob } from "@/hooks/useJob";
import { devicesWithIds } from "@/services/ledger/batch";
import { useScanHold } from "@/stores/scanHold";

type SelectionActionsProps = {
	/** Asked at each tap, so that a change of the selection redraws nothing here. */
	getDeviceIds: () => string[];
	isEmpty: boolean;
};

type Question = {
	Panel: ComponentType<SelectionPanelProps> | "more";
	deviceIds: string[];
};

/** What can be done with some devices at once: the footer of a selection, and of Scan several. */
export const SelectionActions = memo(function SelectionActions({
	getDeviceIds,
	isEmpty,
}: SelectionActionsProps) {
	const navigation = useNavigation<ScreenProps<"Scanner">["navigation"]>();
	const [question, setQuestion] = useState<Question>();
	const job = useJob();
	const close = () => setQuestion(undefined);
	const ask = (Panel: Question["Panel"]) => () =>
		setQuestion({ Panel, deviceIds: getDeviceIds() });

	function choose(action: MoreAction) {
		if ("Panel" in action) return ask(action.Panel)();
		close();
		void job.run(() => action.job(devicesWithIds(ledger, getDeviceIds())));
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
				navigation.navigate("PrintLabels", { deviceIds: getDeviceIds() }),
			)}
			{button("More", Ellipsis, ask("more"))}
			{question && (
				<OpenQuestion {...question} onChoose={choose} onClose={close} />
			)}
		</View>
	);
});

type OpenQuestionProps = Question &
	SelectionPanelProps & { onChoose: (action: MoreAction) => void };

function OpenQuestion({ Panel, onChoose, ...props }: OpenQuestionProps) {
	useScanHold();
	return Panel === "more" ? (
		<MorePanel {...props} onChoose={onChoose} />
	) : (
		<Panel {...props} />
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
