import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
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
import {
	type Depreciation,
	depreciationOn,
	floorMonthOf,
	isAtFloor,
} from "@/domain/depreciation";
import type { Device } from "@/domain/device";
import { type FieldKey, missingPurchaseFields } from "@/domain/fields";
import { type Currency, formatAmount } from "@/domain/money";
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
	currency,
	today,
	onEnter,
}: DepreciationCardProps) {
	const depreciation = depreciationOn(device, today);
	const [firstMissing] = missingPurchaseFields(device);
	return (
		<Card title="Purchase and depreciation">
			{depreciation && (
				<Figures depreciation={depreciation} currency={currency} />
			)}
			<DeviceFacts section="Purchase" device={device} currency={currency} />
			{depreciation && (
				<Schedule depreciation={depreciation} currency={currency} />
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

type PartProps = { depreciation: Depreciation; currency: Currency };

function Figures({ depreciation, currency }: PartProps) {
	const { bookValue, monthly, annual, price, lastMonthOfLife } = depreciation;
	const floorMonth = floorMonthOf(depreciation);
	return (
		<>
			<Headline
				label="Book value"
				value={formatAmount(bookValue, currency)}
				caption={standingOf(depreciation)}
			/>
			{!isAtFloor(price) && (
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

function Schedule({ depreciation, currency }: PartProps) {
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
			{isOpen && (
				<DepreciationSchedule terms={depreciation} currency={currency} />
			)}
		</>
	);
}
