import type { FieldKey } from "@/domain/device/fields";
import type { Kind } from "@/domain/device/kinds";
import type { Status } from "@/domain/device/statuses";

/** The column that feeds each field. One column may feed several. */
export type Mapping = Partial<Record<FieldKey, number>>;

/** Something that a column's heading and values leave open. Its `id` names the column, so no answer outlives a change of it. */
export type Question<Answer extends string = string> = {
	id: string;
	text: string;
	/** The question whose remembered answer this file contradicts. The new answer replaces that one. */
	revises?: string;
	options: { value: Answer; label: string; mapping?: Mapping }[];
};

export type Answers = Readonly<Record<string, string>>;

/** All that the user decides on the mapping screen. */
export type Choices = {
	mapping: Mapping;
	/** All the columns of a field, in reading order, where several feed it or the user chose them. `mapping` has the last. */
	joins: Partial<Record<FieldKey, readonly number[]>>;
	/** Columns added to the notes, each after its heading. */
	toNotes: readonly number[];
	/** A word that says more than its kind, such as Laptop, goes to the own field Subtype. */
	keepsSubtype: boolean;
	/** What unknown words mean, by their keys. */
	kinds: ReadonlyMap<string, Kind>;
	statuses: ReadonlyMap<string, Status>;
	answers: Answers;
};

export function choicesFor(mapping: Mapping): Choices {
	return {
		mapping,
		joins: {},
		toNotes: [],
		keepsSubtype: true,
		kinds: new Map(),
		statuses: new Map(),
		answers: {},
	};
}

type Feeds = Pick<Choices, "mapping" | "joins">;

export function columnsOf(
	{ mapping, joins }: Feeds,
	field: FieldKey,
): readonly number[] {
	const index = mapping[field];
	if (index === undefined) return [];
	return joins[field]?.includes(index) ? joins[field] : [index];
}

/** Gives `field` to these columns, or to none. */
export function withField<Chosen extends Feeds>(
	choices: Chosen,
	field: FieldKey,
	columns: readonly number[],
): Chosen {
	return {
		...choices,
		mapping: { ...choices.mapping, [field]: columns[columns.length - 1] },
		joins: {
			...choices.joins,
			[field]: columns,
		},
	};
}

export function withAnswer(
	choices: Choices,
	{ id, revises = id, options }: Question,
	answer: string,
): Choices {
	const change = options.find(({ value }) => value === answer)?.mapping;
	return {
		...choices,
		mapping: change ? { ...choices.mapping, ...change } : choices.mapping,
		answers: { ...choices.answers, [revises]: answer, [id]: answer },
	};
}

export function answerTo<Answer extends string>(
	question: Question<Answer> | undefined,
	answers: Answers,
): Answer | undefined {
	return question?.options.find(({ value }) => value === answers[question.id])
		?.value;
}
