import { Segments } from "@/components/ui/Segments";
import { STATUS_LOOKS } from "@/constants/looks";
import { STATUS_LABELS, STATUSES, type Status } from "@/domain/device/statuses";

type StatusControlProps = {
	status: Status;
	onChoose: (status: Status) => void;
};

const OPTIONS = STATUSES.map((value) => ({
	value,
	label: STATUS_LABELS[value],
	...STATUS_LOOKS[value],
}));

export function StatusControl({ status, onChoose }: StatusControlProps) {
	return (
		<Segments
			label="Status"
			options={OPTIONS}
			value={status}
			onChoose={onChoose}
		/>
	);
}
