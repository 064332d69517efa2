import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { ActionRow } from "@/components/ui/ActionRow";
import { Icon } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import type { Option } from "@/components/ui/Segments";
import { colors } from "@/constants/theme";

type ChoicePanelProps<Value> = {
	title: string;
	message?: string;
	options: readonly Option<Value>[];
	value: Value | undefined;
	onChoose: (value: Value) => void;
	onClose: () => void;
};

/** One of a list, chosen with one tap. */
export function ChoicePanel<Value extends string | number>({
	title,
	message,
	options,
	value,
	onChoose,
	onClose,
}: ChoicePanelProps<Value>) {
	return (
		<Panel title={title} message={message} onClose={onClose}>
			<View role="radiogroup" aria-label={title}>
				{options.map((option) => (
					<ActionRow
						key={option.value}
						role="radio"
						aria-checked={option.value === value}
						label={option.label}
						icon={option.icon}
						trailing={
							option.value === value && <Icon of={Check} color={colors.link} />
						}
						onPress={() => {
							onClose();
							onChoose(option.value);
						}}
					/>
				))}
			</View>
		</Panel>
	);
}
