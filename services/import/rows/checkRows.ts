import { localDay } from "@/domain/days";
import {
	type Device,
	LEDGER_IS_FULL,
	MAX_DEVICES,
} from "@/domain/device/device";
import { FIELD_KEYS } from "@/domain/device/fields";
import type { Currency } from "@/domain/money/money";
import type { Settings } from "@/domain/settings";
import { answerTo } from "@/services/import/choices";
import { unusedColumns } from "@/services/import/columns/ownColumns";
import { copiesOf, countIn } from "@/services/import/columns/quantity";
import type { MatchedSheet } from "@/services/import/columns/survey";
import {
	createRowReader,
	type RowReading,
} from "@/services/import/rows/readRow";
import { markRepeats } from "@/services/import/rows/repeats";
import {
	type Identity,
	identifyRows,
	sharedIdFault,
} from "@/services/import/rows/rowIdentity";
import { nameByDefault, settleDisposal } from "@/services/import/rows/rowRules";
import type { Column } from "@/services/import/sheet/headedSheet";
import { isExported, isOutdated } from "@/services/import/sheet/ownExport";
import type { SheetFields } from "@/services/import/sheetFields";
import { isPlaceholder } from "@/services/import/words/placeholders";
import type { Ledger } from "@/services/ledger/ledger";
import { type SheetRow, textOf } from "@/services/xlsx/workbook";
import { eachPaced, type OnProgress, restIfDue } from "@/utils/progress";

/** One device as the sheet gives it. A row with a quantity may give several. */
export type CheckedRow = RowReading &
	Pick<Identity, "device" | "former"> & {
		row: number;
		hasDefaultName: boolean;
		/** From an export that is older than the device. */
		isOutdated: boolean;
		isRepeat: boolean;
	};

/** Every row read and compared with the ledger. What the preview asks is still open. */
export type CheckedSheet = {
	rows: CheckedRow[];
	fields: SheetFields;
	/** Those with values that are not imported. */
	unused: Column[];
	/** It is the app's own export. */
	isExport: boolean;
	reserved: ReadonlySet<string>;
	/** The ledger's, once the file is in. */
	currency: Currency;
	defaultLife: Settings["defaultLife"];
	/** How many more devices the ledger can hold. */
	room: number;
};

/** Reads each row, and finds its device. Nothing is written. */
export async function checkRows(
	ledger: Ledger,
	matched: MatchedSheet,
	onProgress: OnProgress = restIfDue,
): Promise<CheckedSheet> {
	const { table, fields, choices, survey } = matched;
	const { mapping, answers } = choices;
	const { quantity } = survey;
	const { currencySymbol, currencyDecimals, defaultLife } = ledger.settings();
	const currency = survey.prices?.currency(answers) ?? {
		currencySymbol,
		currencyDecimals,
	};
	const today = localDay(ledger.now());
	const readRow = createRowReader(matched, currency);
	const copies = answerTo(quantity?.question, answers) ?? "one";
	const { byRow, reserved } = await identifyRows(
		ledger,
		table,
		mapping,
		onProgress,
	);

	function check(sheetRow: SheetRow, identity: Identity): CheckedRow {
		const { device, former, sharers = [] } = identity;
		const row = sheetRow.number;
		const own = isExported(table.own, sheetRow) ? table.own : undefined;
		const stored: Device | undefined = device ?? former;
		const reading = readRow(sheetRow, device);
		if (sharers.length > 1) reading.faults.push(sharedIdFault(row, sharers));
		settleDisposal(reading, device, {
			currency,
			today,
			isTrusted: Boolean(own && !device),
		});
		return {
			values: reading.values,
			noteLines: reading.noteLines,
			faults: reading.faults,
			leftOut: reading.leftOut,
			row,
			device,
			former,
			hasDefaultName: !device && nameByDefault(reading, currency),
			isOutdated: Boolean(own && stored && isOutdated(own, sheetRow, stored)),
			isRepeat: false,
		};
	}

	const rows: CheckedRow[] = [];
	function add(sheetRow: SheetRow, index: number) {
		const checked = check(sheetRow, byRow[index] as Identity);
		rows.push(checked);
		const text = quantity ? textOf(sheetRow.cells[quantity.column.index]) : "";
		if (!quantity || text === "1") return;
		const count = copies === "one" ? 1 : countIn(text);
		if (count === 1) {
			if (!isPlaceholder(undefined, text))
				checked.noteLines.push(`${quantity.column.heading}: ${text}`);
		} else if (rows.length + count > MAX_DEVICES + 1) {
			checked.faults.push({
				label: quantity.column.heading,
				text,
				problem: LEDGER_IS_FULL,
			});
		} else {
			const name = checked.values.name ?? checked.device?.name;
			const [first = {}, ...others] = copiesOf(
				{ ...checked.values, name },
				count,
				copies === "shared",
			);
			checked.values = first;
			for (const values of others)
				rows.push({ ...checked, values, device: undefined, former: undefined });
		}
	}
	await eachPaced(table.rows, add, onProgress);

	const mapped = FIELD_KEYS.filter((key) => mapping[key] !== undefined);
	await markRepeats(rows, ledger.store.list("devices"), mapped, onProgress);
	const room = MAX_DEVICES - ledger.store.count("devices");
	return {
		rows,
		fields,
		unused: unusedColumns(table, choices),
		isExport: table.own !== undefined,
		reserved,
		currency,
		defaultLife,
		room,
	};
}
