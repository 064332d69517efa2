import {
	BLANK_INPUT,
	type Device,
	type DeviceFields,
	type DeviceInput,
} from "@/domain/device";
import { parseField } from "@/domain/draft";
import { FIELDS, type FieldKey } from "@/domain/fields";
import type { Currency } from "@/domain/money";
import { qrKey } from "@/domain/qrId";
import type { Choices } from "@/services/import/choices";
import type { HeadedSheet } from "@/services/import/headedSheet";
import { createRowReader, type RowReading } from "@/services/import/readRow";
import { createRepeatCheck } from "@/services/import/repeats";
import type { Survey } from "@/services/import/survey";
import type { Ledger } from "@/services/ledger/ledger";
import { textOf } from "@/services/xlsx/workbook";
import { eachPaced, type OnProgress } from "@/utils/progress";
import { groupDigits } from "@/utils/text";

export type Addition = { row: number; input: DeviceInput; isRepeat: boolean };
export type Update = {
	row: number;
	device: Device;
	changes: Partial<DeviceFields>;
};
export type RowError = { row: number; reason: string };

export type ImportPlan = {
	additions: Addition[];
	updates: Update[];
	/** Rows that would change nothing. */
	skipped: number;
	errors: RowError[];
	/** The comparison keys of the file's QR IDs, those of its bad rows included. None may be generated. */
	reserved: ReadonlySet<string>;
};

const NAMED_ROWS = 5;

function sharedIdProblem(row: number, sharers: number[]): string {
	const others = sharers
		.slice(0, NAMED_ROWS + 1)
		.filter((other) => other !== row)
		.slice(0, NAMED_ROWS);
	const unnamed = sharers.length - 1 - others.length;
	const rows = `${others.length > 1 ? "rows" : "row"} ${others.join(", ")}`;
	return `The same QR ID is in ${rows}${unnamed ? ` and ${groupDigits(unnamed)} more` : ""}.`;
}

/** Adds the extra lines to the row's notes or else the stored ones, unless an earlier import already did. */
function addExtraNotes(
	{ values, extraNotes, problems }: RowReading,
	stored: Device | undefined,
	currency: Currency,
): void {
	if (extraNotes.length === 0) return;
	const notes = values.notes ?? stored?.notes ?? "";
	const lines = extraNotes
		.map((line) => line.replace(/\r\n?/g, "\n"))
		.filter((line) => !`\n${notes}\n`.includes(`\n${line}\n`));
	const joined = parseField("notes", [notes, ...lines].join("\n"), currency);
	if (joined.problem === undefined) values.notes = joined.value;
	else problems.push(`${FIELDS.notes.label}: ${joined.problem}`);
}

function changesTo(device: Device, values: Partial<DeviceFields>) {
	const changes: Partial<Record<FieldKey, unknown>> = {};
	for (const key of Object.keys(values) as FieldKey[]) {
		// The stored spelling of an ID is the one on the label.
		if (key !== "qrId" && values[key] !== device[key])
			changes[key] = values[key];
	}
	return changes as Partial<DeviceFields>;
}

/** Works out what importing would do. Nothing is written. */
export async function planImport(
	ledger: Ledger,
	{
		table,
		choices,
		survey,
	}: { table: HeadedSheet; choices: Choices; survey: Survey },
	onProgress?: OnProgress,
): Promise<ImportPlan> {
	const currency = ledger.settings();
	const readRow = createRowReader(table, choices, survey, currency);
	const isRepeat = createRepeatCheck(ledger.store.list("devices"));
	const cellText = (cells: HeadedSheet["header"]["cells"], key: FieldKey) =>
		textOf(cells[choices.mapping[key] ?? -1]);

	const rowsById = new Map<string, number[]>();
	await eachPaced(table.rows, ({ number, cells }) => {
		const key = qrKey(cellText(cells, "qrId"));
		if (key && !rowsById.get(key)?.push(number)) rowsById.set(key, [number]);
	});

	const plan: ImportPlan = {
		additions: [],
		updates: [],
		skipped: 0,
		errors: [],
		reserved: new Set(rowsById.keys()),
	};

	await eachPaced(
		table.rows,
		(sheetRow) => {
			const row = sheetRow.number;
			const reading = readRow(sheetRow);
			const { values, problems } = reading;
			const device = values.qrId ? ledger.index.byQrId(values.qrId) : undefined;
			const sharers = values.qrId && rowsById.get(qrKey(values.qrId));
			if (sharers && sharers.length > 1)
				problems.push(sharedIdProblem(row, sharers));
			const isNameless = problems.length
				? !cellText(sheetRow.cells, "name")
				: !values.name;
			if (!device && isNameless)
				problems.unshift(`${FIELDS.name.label}: A new device needs a name.`);
			addExtraNotes(reading, device, currency);

			if (problems.length > 0) {
				plan.errors.push({ row, reason: problems.join(" ") });
			} else if (device) {
				const changes = changesTo(device, values);
				if (Object.keys(changes).length === 0) plan.skipped++;
				else plan.updates.push({ row, device, changes });
			} else {
				plan.additions.push({
					row,
					input: { ...BLANK_INPUT, type: "Other", ...values },
					isRepeat: !values.qrId && isRepeat(values),
				});
			}
		},
		onProgress,
	);
	return plan;
}
