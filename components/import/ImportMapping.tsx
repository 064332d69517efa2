import { useState } from "react";
import { StyleSheet, View } from "react-native";
import {
	ColumnPanel,
	ColumnRow,
	NewColumnsTick,
} from "@/components/import/ImportColumn";
import {
	ImportSource,
	type SourceActions,
} from "@/components/import/ImportSource";
import { WordPanel, WordRow } from "@/components/import/ImportWord";
import type { StepProps } from "@/components/import/useSpreadsheets";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { QuestionCard } from "@/components/ui/QuestionCard";
import { RowList } from "@/components/ui/RowList";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { space } from "@/constants/theme";
import {
	answerTo,
	type Choices,
	type Question,
	withAnswer,
} from "@/services/import/choices";
import type { UnknownWord } from "@/services/import/columns/survey";
import type { OpenImport } from "@/services/import/importer";
import type { Column } from "@/services/import/sheet/headedSheet";
import { withOwnColumns } from "@/services/import/sheetFields";
import { groupDigits } from "@/utils/text";

type Choosing = { opened: OpenImport; onChoose: (choices: Choices) => void };

function Questions({ opened, onChoose }: Choosing) {
	const { survey, fields, choices } = opened;

	function answerWith(question: Question, answer: string) {
		const answered = withAnswer(choices, question, answer);
		const { qrId = -1 } = choices.mapping;
		// A column that is not the QR ID after all is a field of its own again.
		const isFreed =
			qrId >= 0 &&
			answered.mapping.qrId === undefined &&
			!fields.withheld.has(qrId);
		onChoose(
			isFreed
				? {
						...answered,
						mapping: withOwnColumns(fields, answered.mapping, [qrId]),
					}
				: answered,
		);
	}

	return (
		<>
			{survey.obstacle ? (
				<Card>
					<AppText>{survey.obstacle}</AppText>
				</Card>
			) : null}
			{survey.questions.map((question) => (
				<QuestionCard
					key={question.id}
					text={question.text}
					options={question.options}
					value={answerTo(question, choices.answers)}
					onChoose={(answer) => answerWith(question, answer)}
				/>
			))}
		</>
	);
}

type ImportMappingProps = StepProps &
	Choosing &
	SourceActions & { onPreview: () => void };

export function ImportMapping({
	opened,
	isBusy,
	onChoose,
	onPickTab,
	onPickHeader,
	onPreview,
	...step
}: ImportMappingProps) {
	const { table, choices, survey } = opened;
	const [tab, setTab] = useState<"columns" | "words">("columns");
	const [chosen, setChosen] = useState<Column | UnknownWord>();
	const words = survey.unknownWords;
	const isUnanswered = survey.questions.some(
		(question) => !answerTo(question, choices.answers),
	);
	const panel = { choices, onChoose, onClose: () => setChosen(undefined) };

	const top = (
		<View style={styles.top}>
			<ImportSource
				opened={opened}
				onPickTab={onPickTab}
				onPickHeader={onPickHeader}
			/>
			<Questions opened={opened} onChoose={onChoose} />
			<NewColumnsTick opened={opened} onChoose={onChoose} />
			{words.length > 0 && (
				<Segments
					label="What to match"
					role="tab"
					options={[
						{ value: "columns", label: "Columns" },
						{
							value: "words",
							label: `Unknown words (${groupDigits(words.length)})`,
						},
					]}
					value={tab}
					onChoose={setTab}
				/>
			)}
		</View>
	);

	return (
		<Screen
			title="Match columns"
			{...step}
			footer={
				<Button
					label={isUnanswered ? "Answer above to preview" : "Preview"}
					disabled={isUnanswered || table.rows.length === 0}
					isBusy={isBusy}
					onPress={onPreview}
				/>
			}
		>
			<RowList<Column | UnknownWord>
				data={tab === "words" && words.length > 0 ? words : table.columns}
				extraData={opened}
				resetKey={`${table.name}:${table.header.number}`}
				ListHeaderComponent={top}
				renderItem={({ item }) => {
					const row = { choices, onPress: () => setChosen(item) };
					return "field" in item ? (
						<WordRow word={item} {...row} />
					) : (
						<ColumnRow column={item} opened={opened} onPress={row.onPress} />
					);
				}}
			/>
			{chosen &&
				("field" in chosen ? (
					<WordPanel word={chosen} {...panel} />
				) : (
					<ColumnPanel
						column={chosen}
						opened={opened}
						onChoose={onChoose}
						onClose={panel.onClose}
					/>
				))}
		</Screen>
	);
}

const styles = StyleSheet.create({
	top: { gap: space.medium, paddingVertical: space.small },
});
