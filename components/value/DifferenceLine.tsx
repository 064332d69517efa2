import sumBy from "lodash/sumBy";
import { AppText } from "@/components/ui/AppText";
import { useOpenList } from "@/components/value/useOpenList";
import { ValueLine } from "@/components/value/ValueLine";
import { ledger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import type { Month } from "@/domain/days";
import { moneyAmong, signed } from "@/domain/money/money";
import { formatYearShort } from "@/domain/value/financialYear";
import { closingChangeOf } from "@/domain/value/yearDifferences";
import { useTables } from "@/hooks/useLedger";
import { closedYearEnding } from "@/services/ledger/closedYears";
import {
	BOOK_TABLES,
	describeLost,
	differencesFromToday,
	type YearBook,
	yearBookOf,
} from "@/services/ledger/yearBooks";
import { countOf } from "@/utils/text";

/** By how much today's records differ from a closed year, if they do. */
export function DifferenceLine({ book }: { book: YearBook }) {
	const opens = useOpenList();
	const differences = useTables(
		["devices"],
		() => differencesFromToday(ledger, book),
		[book],
	);
	if (differences.length === 0) return null;
	const { lastMonth: yearEnd } = book.year;
	const change = sumBy(differences, closingChangeOf);
	const money = moneyAmong([change], book.currency);
	return (
		<ValueLine
			label={
				change === 0
					? "Today's records differ, but close the same"
					: `Today's records differ by ${signed(money, change)}`
			}
			caption={`${countOf(differences.length, "device")} changed since ${formatYearShort(yearEnd)} was closed`}
			color={colors.caution}
			onPress={opens({ list: "differing", yearEnd }, differences.length)}
		/>
	);
}

/** The same line for Month end, in a closed year's last month. */
export function ClosedMonthLine({ monthEnd }: { monthEnd: Month }) {
	const book = useTables(
		BOOK_TABLES,
		() => closedYearEnding(ledger, monthEnd) && yearBookOf(ledger, monthEnd),
		[monthEnd],
	);
	if (!book) return null;
	return "lost" in book ? (
		<AppText variant="note" color={colors.caution}>
			{describeLost(book)}
		</AppText>
	) : (
		<DifferenceLine book={book} />
	);
}
