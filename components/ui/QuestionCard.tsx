import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { type Option, Segments } from "@/components/ui/Segments";

type QuestionCardProps<Value> = {
	text: string;
	options: readonly Option<Value>[];
	value: Value | undefined;
	onChoose: (value: Value) => void;
};

export function QuestionCard<Value extends string>({
	text,
	...answers
}: QuestionCardProps<Value>) {
	return (
		<Card>
			<AppText>{text}</AppText>
			<Segments label={text} {...answers} />
		</Card>
	);
}
