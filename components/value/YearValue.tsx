import { useMemo } from "react";
import { View } from "react-native";
import { YearEndSetting } from "@/components/settings/YearEndSetting";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Headline } from "@/components/ui/Headline";
import { DifferenceLine } from "@/components/value/DifferenceLine";
import { KindsCard } from "@/components/value/KindsCard";
import { LeftOutLine } from "@/components/value/LeftOutLine";
import { ReopenYear } from "@/components/value/ReopenYear";
import { useOpenList } from "@/components/value/useOpenList";
import { useShownYear } from "@/components/value/useShownYear";
import { ValueLine } from "@/components/value/ValueLine";
import { ledger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import { type Day, formatDay } from "@/domain/days";
import { moneyAmong, signed } from "@/domain/money/money";
import { describeGain } from "@/domain/value/disposal";
import { hasEnded } from "@/domain/value/financialYear";
import { countDevices, isSold, yearEndFigures } from "@/domain/value/yearEnd";
import { useTables } from "@/hooks/useLedger";
import { hasClosedYears } from "@/services/ledger/closedYears";
import {
	BOOK_TABLES,
	describeLost,
	obstacleToClosing,
	type YearBook,
	yearBookOf,
} from "@/services/ledger/yearBooks";
import { countOf, dotted, groupDigits } from "@/utils/text";

const FIGURES = [
	["Opening", "opening"],
	["± Corrections", "corrections"],
	["+ Additions", "additions"],
	["− Depreciation", "depreciation"],
	["− Disposals", "disposals"],
] as const;

const UNCORRECTED = FIGURES.filter(([, key]) => key !== "corrections");

export function YearValue({ today }: { today: Day }) {
	const yearEnd = useShownYear(today);
	const book = useTables(BOOK_TABLES, () => yearBookOf(ledger, yearEnd), [
		yearEnd,
	]);
	if (!("lost" in book)) return <YearSum book={book} today={today} />;
	return (
		<Card>
			<AppText color={colors.caution}>{describeLost(book)}</AppText>
			<ReopenYear lastMonth={book.lost.lastMonth} />
		</Card>
	);
}

function warningOn({ year: { lastMonth }, closed }: YearBook, today: Day) {
	if (closed) return undefined;
	return hasEnded(lastMonth, today)
		? obstacleToClosing(ledger, lastMonth)
		: "Forecast: this year has not ended";
}

/** A financial year's figures, as a sum. */
function YearSum({ book, today }: { book: YearBook; today: Day }) {
	const { year, closed, currency } = book;
	const yearEnd = year.lastMonth;
	const opens = useOpenList();
	const { all, byKind, additions, disposals, leftOut, corrected, soldLate } =
		useMemo(() => yearEndFigures(book.rows, book.year), [book]);
	const money = moneyAmong(
		[
			...FIGURES.map(([, key]) => all[key]),
			all.proceeds,
			all.gain,
			all.lateProceeds,
		],
		currency,
	);
	const sold = disposals.filter(isSold).length;

	return (
		<>
			<Card>
				<Headline
					label={`Book value on ${formatDay(year.lastDay)}`}
					value={money(all.closing)}
					caption={dotted(
						countOf(all.devices, "device"),
						closed && `closed on ${formatDay(closed.closedOn)}`,
					)}
					warning={warningOn(book, today)}
				/>
				<View>
					{closed && <DifferenceLine book={book} />}
					<ValueLine label="Opening" amount={money(all.opening)} />
					{corrected.length > 0 && (
						<ValueLine
							sign="±"
							label="Corrections"
							caption={countOf(countDevices(corrected), "device")}
							amount={signed(money, all.corrections)}
							onPress={opens({ list: "corrected", yearEnd }, corrected.length)}
						/>
					)}
					<ValueLine
						sign="+"
						label="Additions"
						caption={countOf(additions.length, "device")}
						amount={money(all.additions)}
						onPress={opens({ list: "additions", yearEnd }, additions.length)}
					/>
					<ValueLine
						sign="−"
						label="Depreciation"
						amount={money(all.depreciation)}
					/>
					<ValueLine
						sign="−"
						label="Disposals"
						caption={countOf(disposals.length, "device")}
						amount={money(all.disposals)}
						onPress={opens({ list: "disposals", yearEnd }, disposals.length)}
					/>
					<ValueLine sign="=" label="Closing" amount={money(all.closing)} />
					{sold > 0 && (
						<ValueLine
							label="Proceeds"
							caption={dotted(
								`${groupDigits(sold)} sold`,
								describeGain(money, all.gain),
							)}
							amount={money(all.proceeds)}
							onPress={opens({ list: "disposals", yearEnd }, sold)}
						/>
					)}
					{soldLate.length > 0 && (
						<ValueLine
							label="Late proceeds"
							caption={`${countOf(soldLate.length, "device")} of closed years`}
							amount={signed(money, all.lateProceeds)}
							onPress={opens({ list: "soldLate", yearEnd }, soldLate.length)}
						/>
					)}
					<LeftOutLine
						line={{ list: "leftOut", yearEnd }}
						count={leftOut.length}
					/>
					{hasClosedYears(ledger) ? (
						<ReopenYear lastMonth={yearEnd} />
					) : (
						<YearEndSetting />
					)}
				</View>
			</Card>
			<KindsCard
				byKind={byKind}
				main="closing"
				figures={corrected.length > 0 ? FIGURES : UNCORRECTED}
				currency={currency}
			/>
		</>
	);
}
