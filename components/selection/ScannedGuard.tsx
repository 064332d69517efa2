import { useEffect } from "react";
import { useLeaveGuard } from "@/components/device/useLeaveGuard";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { useScanHold } from "@/stores/scanHold";
import { isSpent, scanSelection } from "@/stores/selection";
import { countOf } from "@/utils/text";

/** Asks before the Scanner closes on a list that nothing has been done with. */
export function ScannedGuard() {
	const unused = scanSelection.use((state) =>
		isSpent(state) ? 0 : (state.ids?.size ?? 0),
	);
	const guard = useLeaveGuard(unused > 0);
	// An action may leave the Scanner before the guard has heard of it.
	useEffect(() => {
		if (guard.isAsking && unused === 0) guard.discard();
	});
	return guard.isAsking && unused > 0 ? (
		<Question count={unused} onLeave={guard.discard} onStay={guard.stay} />
	) : null;
}

type QuestionProps = { count: number; onLeave: () => void; onStay: () => void };

function Question({ count, onLeave, onStay }: QuestionProps) {
	useScanHold();
	return (
		<ConfirmPanel
			title="Leave this list?"
			message={`Nothing has been done yet with the ${countOf(count, "device")} that you scanned.`}
			cancelLabel="Keep scanning"
			confirmLabel="Leave"
			onConfirm={onLeave}
			onClose={onStay}
		/>
	);
}
