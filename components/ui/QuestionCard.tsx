import Circle from "lucide-react-native/icons/circle";
import CircleDot from "lucide-react-native/icons/circle-dot";
import { View } from "react-native";
import { ActionRow } from "@/components/ui/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { Option } from "@/components/ui/Segments";
import { colors } from "@/constants/theme";

type QuestionCardProps<Value> = {
	text: string;
	options: readonly Option<Value>[];
	value: Value | undefined;
	onChoose: (value: Value) => void;
};

export function QuestionCard<Value extends string>({
	text,
	options,
	value,
	onChoose,
}: QuestionCardProps<Value>) {
	return (
		<Card>
			<AppText>{text}</AppText>
			<View role="radiogroup" aria-label={text}>
				{options.map((option) => {
					const isChosen = option.value === value;
					return (
						<ActionRow
							key={option.value}
							role="radio"
							aria-checked={isChosen}
							label={option.label}
							icon={isChosen ? CircleDot : Circle}
							color={isChosen ? colors.link : undefined}
							onPress={() => onChoose(option.value)}
						/>
					);
				})}
			</View>
		</Card>
	);
}
