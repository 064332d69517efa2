import type { ReactNode } from "react";
import { Card } from "@/components/ui/Card";
import { Fact } from "@/components/ui/Fact";
import type { Device } from "@/domain/device";
import { FIELDS, fieldsIn, type Section, showField } from "@/domain/fields";
import type { Currency } from "@/domain/money";

type DeviceSectionProps = {
	section: Section;
	title?: string;
	device: Device;
	currency: Currency;
	children?: ReactNode;
};

/** Detail shows these above the sections. */
const SHOWN_AT_TOP = ["name", "qrId", "status"];

export function DeviceSection({
	section,
	title = section,
	device,
	currency,
	children,
}: DeviceSectionProps) {
	return (
		<Card title={title}>
			{fieldsIn(section)
				.filter((key) => !SHOWN_AT_TOP.includes(key))
				.map((key) => (
					<Fact
						key={key}
						label={FIELDS[key].label}
						value={showField(device, key, currency)}
					/>
				))}
			{children}
		</Card>
	);
}
