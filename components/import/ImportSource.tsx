import { useState } from "react";
import { View } from "react-native";
import { RememberedNote } from "@/components/import/RememberedNote";
import { AppText } from "@/components/ui/AppText";
import { ChoicePanel } from "@/components/ui/ChoicePanel";
import { ValueRow } from "@/components/ui/ValueRow";
import { colors } from "@/constants/theme";
import type { OpenImport } from "@/services/import/importer";
import { excerpt, rowExcerpt } from "@/services/import/words/words";
import { countOf, dotted } from "@/utils/text";

export type SourceActions = {
	onPickTab: (name: string) => void;
	/** Row 0 says that there are no headings. */
	onPickHeader: (row: number) => void;
};

const OFFERED_ROWS = 40;

/** Where the columns come from: the file, its sheet and its row of headings. */
export function ImportSource({
	opened: { file, sheet, table, remembered },
	onPickTab,
	onPickHeader,
}: SourceActions & { opened: OpenImport }) {
	const [asked, setAsked] = useState<"tab" | "header">();
	const onClose = () => setAsked(undefined);
	const otherTabs = sheet.tabs.filter((name) => name !== sheet.name);
	const headerRow = table.header.number;
	const above = table.otherRows.filter(({ role }) => role === "above");
	const change = { value: "Change", valueColor: colors.link };
	return (
		<View>
			<AppText variant="strong">{file.name}</AppText>
			<RememberedNote what="Matched" remembered={remembered} />
			{otherTabs.length > 0 && (
				<ValueRow
					{...change}
					label={`Sheet “${sheet.name}”`}
					caption={`Not read: ${excerpt(otherTabs.join(", "))}`}
					onPress={() => setAsked("tab")}
				/>
			)}
			{sheet.rows.length > 0 && (
				<ValueRow
					{...change}
					label={
						headerRow ? `Headings in row ${headerRow}` : "No row of headings"
					}
					caption={dotted(
						countOf(table.rows.length, "row") + (headerRow ? " below" : ""),
						above[0] &&
							`${countOf(above.length, "row")} above: ${rowExcerpt(above[0])}`,
					)}
					onPress={() => setAsked("header")}
				/>
			)}
			{asked === "tab" && (
				<ChoicePanel
					title="Which sheet holds the devices?"
					options={sheet.tabs.map((name) => ({ value: name, label: name }))}
					value={sheet.name}
					onChoose={(name) => name !== sheet.name && onPickTab(name)}
					onClose={onClose}
				/>
			)}
			{asked === "header" && (
				<ChoicePanel
					title="Which row holds the headings?"
					options={[
						{ value: 0, label: "None" },
						...sheet.rows.slice(0, OFFERED_ROWS).map((row) => ({
							value: row.number,
							label: `Row ${row.number}: ${rowExcerpt(row)}`,
						})),
					]}
					value={headerRow}
					onChoose={(row) => row !== headerRow && onPickHeader(row)}
					onClose={onClose}
				/>
			)}
		</View>
	);
}
