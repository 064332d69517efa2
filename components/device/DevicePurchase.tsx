import { memo } from "react";
import { useDeviceRecord } from "@/components/device/useDeviceRecord";
import { DepreciationCard } from "@/components/value/DepreciationCard";
import { type FieldKey, fieldsIn } from "@/domain/fields";
import { useSettings } from "@/hooks/useLedger";
import { useToday } from "@/hooks/useToday";

type DevicePurchaseProps = {
	deviceId: string;
	onEnter: (field: FieldKey) => void;
};

const VALUED_FROM: FieldKey[] = [...fieldsIn("Purchase"), "discardedOn"];

/** The depreciation card with its chart, redrawn only by what its figures come from. */
export const DevicePurchase = memo(function DevicePurchase({
	deviceId,
	onEnter,
}: DevicePurchaseProps) {
	const device = useDeviceRecord(deviceId, VALUED_FROM);
	const currency = useSettings();
	const today = useToday();
	return (
		device && (
			<DepreciationCard
				device={device}
				currency={currency}
				today={today}
				onEnter={onEnter}
			/>
		)
	);
});
