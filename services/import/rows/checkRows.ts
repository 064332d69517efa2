import compact from "lodash/compact";
import difference from "lodash/difference";
import sortBy from "lodash/sortBy";
import { localDay } from "@/domain/days";
import { LEDGER_IS_FULL, MAX_DEVICES } from "@/domain/device/device";
import type { Settings } from "@/domain/settings";
import { answerTo } from "@/services/import/choices";
import { unusedColumns } from "@/services/import/columns/ownColumns";
import { copiesOf, countIn } from "@/services/import/columns/quantity";
import type { MatchedSheet } from "@/services/import/columns/survey";
import { type Match, matchRows } from "@/services/import/rows/matchRows";
import type { ImportPlan, PlanOptions } from "@/services/import/rows/plan";
import { type Range, rangesIn } from "@/services/import/rows/ranges";
import {
	createRowReader,
	type RowReading,
} from "@/services/import/rows/readRow";
import {
	headingsOf,
	type Remembered,
} from "@/services/import/rows/rememberedFiles";
import {
	type Identity,
	identifyRows,
	refuseSharedIds,
} from "@/services/import/rows/rowIdentity";
import {
	defaultNameFor,
	settleDisposal,
} from "@/services/import/rows/rowRules";
import { type TakenOut, takenOutOf } from "@/services/import/rows/usersWork";
import type { Column } from "@/services/import/sheet/headedSheet";
import { isExported, isOutdated } from "@/services/import/sheet/ownExport";
import type { SheetFields } from "@/services/import/sheetFields";
import { isPlaceholder } from "@/services/import/words/placeholders";
import { notesOf } from "@/services/ledger/datedNotes";
import type { Ledger } from "@/services/ledger/ledger";
import { partOf } from "@/services/storage/tables";
import { type SheetRow, textOf } from "@/services/xlsx/workbook";
import { eachPaced, type OnProgress, restIfDue } from "@/utils/progress";

/** One device as the sheet gives it. A row with a quantity may give several. */
export type CheckedRow = RowReading &
	Omit<Identity, "fault"> & {
		row: number;
		sheetRow: SheetRow;
		/** For a new device whose name is blank. */
		defaultName?: string;
		isExported: boolean;
		/** From an export that is older than the device. */
		isOutdated: boolean;
		match?: Match;
		/** Its device already holds its `statusNote`. */
		isNoted?: boolean;
	};

/** Every row read and compared with the ledger. What the preview asks is still open. */
export type CheckedSheet = Pick<
	ImportPlan,
	"source" | "basis" | "reserved" | "currency"
> & {
	rows: CheckedRow[];
	fields: SheetFields;
	/** Those with values that are not imported. */
	unused: Column[];
	ranges: Range[];
	/** By the ID of each row's device. */
	takenOut: ReadonlyMap<string, TakenOut[]>;
	firstOptions: PlanOptions;
	defaultLife: Settings["defaultLife"];
	/** How many more devices the ledger can hold. */
	room: number;
};

/** Adds a row's devices to `rows`: one, or as many as its quantity. */
function addCopies(
	rows: CheckedRow[],
	checked: CheckedRow,
	{ survey: { quantity }, choices }: MatchedSheet,
): void {
	rows.push(checked);
	if (!quantity) return;
	const { index, heading } = quantity.column;
	const text = textOf(checked.sheetRow.cells[index]);
	const copies = answerTo(quantity.question, choices.answers) ?? "one";
	const count = copies === "one" ? 1 : countIn(text);
	if (count === 1) {
		if (text !== "1" && !isPlaceholder(undefined, text))
			checked.noteLines.push(`${heading}: ${text}`);
	} else if (rows.length + count > MAX_DEVICES + 1) {
		checked.faults.push({ label: heading, text, problem: LEDGER_IS_FULL });
	} else {
		const [first = {}, ...others] = copiesOf(
			checked.values,
			count,
			copies === "shared",
		);
		checked.values = first;
		const copy = {
			...checked,
			defaultName: checked.device?.name ?? checked.defaultName,
			key: undefined,
			device: undefined,
			former: undefined,
			isIdentified: false,
		};
		for (const values of others) rows.push({ ...copy, values });
	}
}

const storedDeviceOf = (row: CheckedRow) =>
	row.device ?? row.former ?? row.match?.device;

/** Version 1.1.0 put a status word in Notes. The rows go by stored part, so that each is read once. */
function markNoted(ledger: Ledger, rows: CheckedRow[], onProgress: OnProgress) {
	const noting = rows.flatMap((row) => {
		const device = row.statusNote && storedDeviceOf(row);
		return device ? { row, device, part: partOf("datedNotes", device.id) } : [];
	});
	return eachPaced(
		sortBy(noting, "part"),
		({ row, device }) => {
			row.isNoted = [
				...(device.notes?.split("\n") ?? []),
				...notesOf(ledger, device.id).map(({ text }) => text),
			].includes(row.statusNote as string);
		},
		onProgress,
	);
}

/** Reads each row, and finds its device. Nothing is written. */
export async function checkRows(
	ledger: Ledger,
	matched: MatchedSheet & { remembered?: Remembered },
	onProgress: OnProgress = restIfDue,
): Promise<CheckedSheet> {
	const { table, fields, choices, survey, remembered } = matched;
	const { mapping, answers } = choices;
	const { currencySymbol, currencyDecimals, defaultLife } = ledger.settings();
	const currency = survey.prices?.currency(answers) ?? {
		currencySymbol,
		currencyDecimals,
	};
	const basis = {
		devices: ledger.store.list("devices"),
		fields: difference(fields.table.own, fields.fresh),
	};
	const today = localDay(ledger.now());
	const readRow = createRowReader(matched, currency);
	const identities = await identifyRows(ledger, table, mapping, onProgress);

	const rows: CheckedRow[] = [];
	function check(sheetRow: SheetRow, index: number) {
		const { device, former, key, isIdentified, fault } = identities[
			index
		] as Identity;
		const own = isExported(table.own, sheetRow) ? table.own : undefined;
		const stored = device ?? former;
		const reading = readRow(sheetRow, device);
		if (fault) reading.faults.push(fault);
		const isTrusted = Boolean(own && !device);
		settleDisposal(reading, device, { currency, today, isTrusted });
		const checked: CheckedRow = {
			values: reading.values,
			noteLines: reading.noteLines,
			statusNote: reading.statusNote,
			faults: reading.faults,
			leftOut: reading.leftOut,
			row: sheetRow.number,
			sheetRow,
			key,
			device,
			former,
			isIdentified,
			defaultName: device
				? undefined
				: defaultNameFor(reading.values, currency),
			isExported: own !== undefined,
			isOutdated: Boolean(own && stored && isOutdated(own, sheetRow, stored)),
			match: undefined,
		};
		addCopies(rows, checked, matched);
	}
	await eachPaced(table.rows, check, onProgress);
	refuseSharedIds(rows);

	const mapped = fields.table.keys.filter((key) => mapping[key] !== undefined);
	await matchRows(ledger, rows, mapped, onProgress);
	await markNoted(ledger, rows, onProgress);
	const stored = compact(rows.map(storedDeviceOf));
	// An export is matched by its own headings, and each is edited in another way.
	const isRemembered = !table.own && table.header.number > 0;
	return {
		rows,
		basis,
		fields,
		unused: unusedColumns(table, choices),
		ranges: rangesIn(rows, mapped),
		takenOut: await takenOutOf(ledger, stored, onProgress),
		// An export says what the ledger held, a blank life included.
		firstOptions: { withDefaultLives: !table.own, ...remembered?.options },
		source: isRemembered
			? { tab: table.name, headings: headingsOf(table.header), choices }
			: undefined,
		reserved: new Set(compact(identities.map(({ key }) => key))),
		currency,
		defaultLife,
		room: MAX_DEVICES - ledger.store.count("devices"),
	};
}
