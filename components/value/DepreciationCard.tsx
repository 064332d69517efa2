import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Pencil from "lucide-react-native/icons/pencil";
import { type ComponentProps, useState } from "react";
import { DeviceFact } from "@/components/device/DeviceFact";
import { DeviceFacts } from "@/components/device/DeviceFacts";
import { ActionRow } from "@/components/ui/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Fact } from "@/components/ui/Fact";
import { Headline } from "@/components/ui/Headline";
import { DepreciationSchedule } from "@/components/value/DepreciationSchedule";
import { ValueChart } from "@/components/value/ValueChart";
import { colors } from "@/constants/theme";
import { type Day, formatDay, formatMonth } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import {
	type FieldKey,
	missingPurchaseFields,
	showField,
} from "@/domain/device/fields";
import {
	type Currency,
	currencyAmong,
	formatAmount,
} from "@/domain/money/money";
import {
	type Depreciation,
	depreciationOn,
	floorMonthOf,
	isAtFloor,
} from "@/domain/value/depreciation";
import {
	gainOn,
	lacksDiscardDate,
	type WriteOff,
	writeOffOf,
} from "@/domain/value/disposal";
import { countOf } from "@/utils/text";

type DepreciationCardProps = {
	device: Device;
	currency: Currency;
	today: Day;
	onEnter: (field: FieldKey) => void;
};

function standingOf({
	monthsElapsed,
	purchaseDate,
	firstMonth,
}: Depreciation): string {
	if (monthsElapsed === 0)
		return `Depreciation starts on ${formatDay(purchaseDate)}`;
	return `${countOf(monthsElapsed, "month")}, through ${formatMonth(firstMonth + monthsElapsed - 1)}`;
}

export function DepreciationCard({
	device,
	currency: ledgerCurrency,
	today,
	onEnter,
}: DepreciationCardProps) {
	const depreciation = depreciationOn(device, today);
	const [firstMissing] = missingPurchaseFields(device);
	const writeOff = writeOffOf(device);
	const {
		bookValue = 0,
		monthly = 0,
		annual = 0,
		price = 0,
	} = depreciation ?? {};
	const currency = currencyAmong(
		[
			bookValue,
			monthly,
			annual,
			price,
			writeOff?.amount ?? 0,
			device.salePrice ?? 0,
		],
		ledgerCurrency,
	);
	return (
		<Card title="Purchase and depreciation">
			{writeOff && (
				<WrittenOff {...writeOff} today={today} currency={currency} />
			)}
			{device.status === "Discarded" && (
				<Sale device={device} writeOff={writeOff} currency={currency} />
			)}
			{lacksDiscardDate(device) && (
				<ActionRow
					label="Enter the discard date"
					caption="Until then it is left out of every total"
					icon={Pencil}
					color={colors.caution}
					onPress={() => onEnter("discardedOn")}
				/>
			)}
			{depreciation && (
				<Figures
					depreciation={depreciation}
					currency={currency}
					isGone={writeOff !== undefined && writeOff.day <= today}
				/>
			)}
			<DeviceFacts section="Purchase" device={device} currency={currency} />
			{depreciation && (
				<Schedule terms={depreciation} disposalDay={writeOff?.day} />
			)}
			{firstMissing && (
				<ActionRow
					label="Enter price, date and life"
					icon={Pencil}
					color={colors.link}
					onPress={() => onEnter(firstMissing)}
				/>
			)}
		</Card>
	);
}

type WrittenOffProps = WriteOff & { today: Day; currency: Currency };

function WrittenOff({ day, amount, today, currency }: WrittenOffProps) {
	return (
		<Headline
			label={`${day > today ? "To be written" : "Written"} off on ${formatDay(day)}`}
			value={formatAmount(amount, currency)}
			caption="In no total from that day"
		/>
	);
}

type SaleProps = {
	device: Device;
	writeOff: WriteOff | undefined;
	currency: Currency;
};

function Sale({ device, writeOff, currency }: SaleProps) {
	const gain = writeOff && gainOn(device, writeOff.amount);
	return (
		<>
			<DeviceFact
				deviceId={device.id}
				fieldKey="salePrice"
				value={showField(device, "salePrice", currency)}
			/>
			{gain !== undefined && (
				<Fact
					label={gain < 0 ? "Loss on the sale" : "Gain on the sale"}
					value={formatAmount(Math.abs(gain), currency)}
				/>
			)}
		</>
	);
}

type FiguresProps = {
	depreciation: Depreciation;
	currency: Currency;
	/** The formula runs on, but what was written off is the news. */
	isGone: boolean;
};

function Figures({ depreciation, currency, isGone }: FiguresProps) {
	const { bookValue, monthly, annual, price, lastMonthOfLife } = depreciation;
	const floorMonth = floorMonthOf(depreciation);
	return (
		<>
			{isGone ? (
				<Fact
					label="Book value, had it been kept"
					value={formatAmount(bookValue, currency)}
				/>
			) : (
				<Headline
					label="Book value"
					value={formatAmount(bookValue, currency)}
					caption={standingOf(depreciation)}
				/>
			)}
			{!isGone && !isAtFloor(price) && (
				<ValueChart depreciation={depreciation} currency={currency} />
			)}
			<Fact label="Monthly" value={formatAmount(monthly, currency)} />
			<Fact label="Annual" value={formatAmount(annual, currency)} />
			{floorMonth === undefined ? (
				<AppText variant="note" color={colors.caution}>
					The monthly amount rounds to 0, so the value does not fall. The
					schedule ends with the life, in {formatMonth(lastMonthOfLife)}.
				</AppText>
			) : (
				<Fact
					label={
						isAtFloor(bookValue)
							? "Fully depreciated"
							: `Reaches ${formatAmount(1, currency)}`
					}
					value={formatMonth(floorMonth)}
				/>
			)}
		</>
	);
}

function Schedule(props: ComponentProps<typeof DepreciationSchedule>) {
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<ActionRow
				label="Year by year"
				aria-expanded={isOpen}
				icon={isOpen ? ChevronUp : ChevronDown}
				color={colors.link}
				onPress={() => setOpen(!isOpen)}
			/>
			{isOpen && <DepreciationSchedule {...props} />}
		</>
	);
}
