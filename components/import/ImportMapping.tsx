import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ColumnPanel, ColumnRow } from "@/components/import/ImportColumn";
import { WordPanel, WordRow } from "@/components/import/ImportWord";
import type { StepProps } from "@/components/import/useSpreadsheets";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { QuestionCard } from "@/components/ui/QuestionCard";
import { RowList } from "@/components/ui/RowList";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { colors, space } from "@/constants/theme";
import { type Choices, withField } from "@/services/import/choices";
import type { Column } from "@/services/import/headedSheet";
import type { OpenImport } from "@/services/import/importer";
import type { UnknownWord } from "@/services/import/survey";
import { excerpt } from "@/services/import/words";
import { countOf, dotted, groupDigits } from "@/utils/text";

type Choosing = { opened: OpenImport; onChoose: (choices: Choices) => void };

function Questions({ opened: { survey, choices }, onChoose }: Choosing) {
	const { noNames, dayOrder, decimalMark } = survey;
	return (
		<>
			{noNames && (
				<Card>
					<AppText>
						{noNames.text}
						{noNames.standIns.length === 0 &&
							" Tap a column to use it as the name."}
					</AppText>
					{noNames.standIns.map(({ index, heading }) => (
						<Button
							key={index}
							tone="plain"
							label={`Use ${excerpt(heading)} as the name`}
							onPress={() => onChoose(withField(choices, "name", index))}
						/>
					))}
				</Card>
			)}
			{dayOrder.question && (
				<QuestionCard
					{...dayOrder.question}
					value={choices.dayOrder}
					onChoose={(value) => onChoose({ ...choices, dayOrder: value })}
				/>
			)}
			{decimalMark.question && (
				<QuestionCard
					{...decimalMark.question}
					value={choices.decimalMark}
					onChoose={(value) => onChoose({ ...choices, decimalMark: value })}
				/>
			)}
		</>
	);
}

type ImportMappingProps = StepProps & Choosing & { onPreview: () => void };

export function ImportMapping({
	opened,
	isBusy,
	onChoose,
	onPreview,
	...step
}: ImportMappingProps) {
	const { fileName, table, choices, survey } = opened;
	const [tab, setTab] = useState<"columns" | "words">("columns");
	const [chosen, setChosen] = useState<Column | UnknownWord>();
	const words = survey.unknownWords;
	const isUnanswered = Boolean(
		(survey.dayOrder.question && !choices.dayOrder) ||
			(survey.decimalMark.question && !choices.decimalMark),
	);
	const panel = { choices, onChoose, onClose: () => setChosen(undefined) };

	const top = (
		<View style={styles.top}>
			<View>
				<AppText variant="strong">{fileName}</AppText>
				<AppText variant="note" color={colors.muted}>
					{dotted(
						`Headings in row ${table.header.number}`,
						`${countOf(table.rows.length, "row")} below`,
					)}
				</AppText>
			</View>
			<Questions opened={opened} onChoose={onChoose} />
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
					disabled={isUnanswered}
					isBusy={isBusy}
					onPress={onPreview}
				/>
			}
		>
			<RowList<Column | UnknownWord>
				data={tab === "words" && words.length > 0 ? words : table.columns}
				extraData={choices}
				ListHeaderComponent={top}
				renderItem={({ item }) => {
					const row = { choices, onPress: () => setChosen(item) };
					return "field" in item ? (
						<WordRow word={item} {...row} />
					) : (
						<ColumnRow column={item} {...row} />
					);
				}}
			/>
			{chosen &&
				("field" in chosen ? (
					<WordPanel word={chosen} {...panel} />
				) : (
					<ColumnPanel column={chosen} columns={table.columns} {...panel} />
				))}
		</Screen>
	);
}

const styles = StyleSheet.create({
	top: { gap: space.medium, paddingVertical: space.small },
});
