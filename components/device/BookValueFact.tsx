import { FactButton } from "@/components/ui/Fact";
import type { Day } from "@/domain/days";
import { depreciationOn } from "@/domain/depreciation";
import type { Device } from "@/domain/device";
import {
	type FieldKey,
	missingPurchaseFields,
	shortLabels,
} from "@/domain/fields";
import { type Currency, formatAmount } from "@/domain/money";

type BookValueFactProps = {
	device: Device;
	currency: Currency;
	today: Day;
	onEnter: (field: FieldKey) => void;
};

/** A tap opens the figures that it comes from. */
export function BookValueFact({
	device,
	currency,
	today,
	onEnter,
}: BookValueFactProps) {
	const depreciation = depreciationOn(device, today);
	const missing = missingPurchaseFields(device);
	return (
		<FactButton
			label="Book value"
			value={
				depreciation ? formatAmount(depreciation.bookValue, currency) : null
			}
			invitation={`Add ${shortLabels(missing)}`}
			onPress={() => onEnter(missing[0] ?? "purchasePrice")}
		/>
	);
}
