import CircleCheck from "lucide-react-native/icons/circle-check";
import { DeliveryEditor } from "@/components/delivery/DeliveryEditor";
import { useDelivery } from "@/components/delivery/useDelivery";
import { useLeaveGuard } from "@/components/device/useLeaveGuard";
import { Button } from "@/components/ui/Button";
import { ConfirmPanel } from "@/components/ui/ConfirmPanel";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { ledger } from "@/config/ledger";
import type { ScreenProps } from "@/constants/routes";
import { devicesWithIds } from "@/services/ledger/batch";
import { countOf } from "@/utils/text";

export default function AddSeveralScreen({
	navigation,
	route: { params },
}: ScreenProps<"AddSeveral">) {
	const state = useDelivery(params.first);
	const { savedIds } = state;
	const isSaved = savedIds.length > 0;
	const guard = useLeaveGuard(!isSaved);

	if (isSaved) {
		const [first, ...rest] = devicesWithIds(ledger, savedIds);
		const ends = [first, ...rest.slice(-1)];
		return (
			<Screen title="Add several" onBack={navigation.goBack}>
				<EmptyState
					icon={CircleCheck}
					title={`${countOf(savedIds.length, "device")} added`}
					message={ends
						.map((end) => `${end?.name} (${end?.qrId})`)
						.join(" to ")}
				>
					<Button tone="plain" label="Done" onPress={navigation.goBack} />
					<Button
						label="Print labels"
						onPress={() =>
							navigation.replace("PrintLabels", { deviceIds: savedIds })
						}
					/>
				</EmptyState>
			</Screen>
		);
	}

	return (
		<>
			<DeliveryEditor
				state={state}
				isHeld={guard.isAsking}
				onBack={navigation.goBack}
			/>
			{guard.isAsking && (
				<ConfirmPanel
					title="Leave without saving?"
					message="None of these devices has been added yet."
					cancelLabel="Keep adding"
					confirmLabel="Leave"
					onConfirm={guard.discard}
					onClose={guard.stay}
				/>
			)}
		</>
	);
}
