import { isCurrencySign } from "@/domain/money/currencySigns";
import { scaleIn } from "@/services/import/words/priceUnits";
import { type SheetRow, textOf } from "@/services/xlsx/workbook";
import { looseKey } from "@/utils/text";

const BRACKETS = /^[([（]|[)\]）]$/g;
const NONE = /^[-–—]*$/;
const UNIT =
	/^(?:in |en )?(?:years?|yrs|months?|jahren?|monaten?|ans|annees|mois|anos|meses|年|ヶ?月|台|pcs|[kmgt]b|%|[dmytja]{1,4}(?:[./-][dmytja]{1,4}){2})$/;

const isUnit = (text: string) =>
	isCurrencySign(text) || UNIT.test(looseKey(text)) || scaleIn(text)?.isSure;

/** The units of a row that holds nothing else, by column, such as `k€` under `Cost`. */
export function unitsIn({ cells }: SheetRow): string[] | undefined {
	const units = Array.from(cells, (cell) =>
		textOf(cell).slice(0, 30).replace(BRACKETS, "").replace(NONE, ""),
	);
	// In the first column, such a word is likelier a device's tag or name.
	return !units[0] && units.every((unit) => !unit || isUnit(unit))
		? units
		: undefined;
}
