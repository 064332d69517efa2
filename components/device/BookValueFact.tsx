import { useState } from "react";
import { CopyPanel } from "@/components/device/CopyPanel";
import { FactButton } from "@/components/ui/Fact";
import type { Day } from "@/domain/days";
import type { Device } from "@/domain/device/device";
import {
	type FieldKey,
	missingPurchaseFields,
	shortLabels,
} from "@/domain/device/fields";
import { type Currency, formatAmount } from "@/domain/money/money";
import { depreciationOn } from "@/domain/value/depreciation";
import { writtenOffBy } from "@/domain/value/disposal";

type BookValueFactProps = {
	device: Device;
	currency: Currency;
	today: Day;
	onEnter: (field: FieldKey) => void;
};

/** The book value or, once the device has left the books, what was written off. A tap opens the figures that it comes from. */
export function BookValueFact({
	device,
	currency,
	today,
	onEnter,
}: BookValueFactProps) {
	const [isCopying, setCopying] = useState(false);
	const missing = missingPurchaseFields(device);
	const writtenOff = writtenOffBy(device, today);
	const label = writtenOff === undefined ? "Book value" : "Written off";
	const amount = writtenOff ?? depreciationOn(device, today)?.bookValue;
	const value = amount === undefined ? null : formatAmount(amount, currency);
	return (
		<>
			<FactButton
				label={label}
				value={value}
				invitation={`Add ${shortLabels(missing)}`}
				onPress={() => onEnter(missing[0] ?? "purchasePrice")}
				onCopy={value === null ? undefined : () => setCopying(true)}
			/>
			{isCopying && value && (
				<CopyPanel
					title={label}
					text={value}
					onClose={() => setCopying(false)}
				/>
			)}
		</>
	);
}
