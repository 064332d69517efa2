import { ChoicePanel } from "@/components/ui/ChoicePanel";
import { ValueRow } from "@/components/ui/ValueRow";
import { colors } from "@/constants/theme";
import { KINDS } from "@/domain/device/kinds";
import { STATUS_LABELS, STATUSES } from "@/domain/device/statuses";
import type { Choices } from "@/services/import/choices";
import type { UnknownWord } from "@/services/import/columns/survey";
import { excerpt } from "@/services/import/words/words";
import { countOf, dotted } from "@/utils/text";

type WordRowProps = {
	word: UnknownWord;
	choices: Choices;
	onPress: () => void;
};

export function WordRow({ word, choices, onPress }: WordRowProps) {
	const isKind = word.field === "type";
	const status = choices.statuses.get(word.key);
	const meaning = isKind
		? choices.kinds.get(word.key)
		: status && STATUS_LABELS[status];
	return (
		<ValueRow
			label={excerpt(word.text)}
			caption={dotted(isKind ? "Type" : "Status", countOf(word.rows, "row"))}
			value={meaning ?? (isKind ? "Other, word kept" : "Choose a status")}
			valueColor={
				meaning ? colors.link : isKind ? colors.muted : colors.caution
			}
			onPress={onPress}
		/>
	);
}

type WordPanelProps = {
	word: UnknownWord;
	choices: Choices;
	onChoose: (choices: Choices) => void;
	onClose: () => void;
};

export function WordPanel({
	word: { field, key, text },
	choices,
	onChoose,
	onClose,
}: WordPanelProps) {
	const { kinds, statuses } = choices;
	const title = `Which ${field} is “${excerpt(text)}”?`;
	return field === "type" ? (
		<ChoicePanel
			title={title}
			options={KINDS.map((value) => ({ value, label: value }))}
			value={kinds.get(key)}
			onChoose={(kind) =>
				onChoose({ ...choices, kinds: new Map(kinds).set(key, kind) })
			}
			onClose={onClose}
		/>
	) : (
		<ChoicePanel
			title={title}
			options={STATUSES.map((value) => ({
				value,
				label: STATUS_LABELS[value],
			}))}
			value={statuses.get(key)}
			onChoose={(status) =>
				onChoose({ ...choices, statuses: new Map(statuses).set(key, status) })
			}
			onClose={onClose}
		/>
	);
}
