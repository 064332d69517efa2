import { changeSelection } from "@/actions/changeSelection";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ledger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import { KINDS } from "@/domain/device/kinds";
import type { BookedDevice } from "@/domain/value/yearEnd";
import { useSettings } from "@/hooks/useLedger";
import { givingDefaultLife } from "@/services/ledger/valueBatches";
import { countOf, dotted } from "@/utils/text";

/** For devices that lack only a life. It names the lives, since they decide what finance is told. */
export function DefaultLifeOffer({
	devices,
}: {
	devices: readonly BookedDevice[];
}) {
	const { defaultLife } = useSettings();
	const lives = KINDS.filter((kind) =>
		devices.some(({ type }) => type === kind),
	).map((kind) => `${kind} ${countOf(defaultLife[kind], "year")}`);
	return (
		<>
			<AppText variant="caption" color={colors.muted} centered>
				{dotted(...lives.map((life) => life.replaceAll(" ", "\u00a0")))}
			</AppText>
			<Button
				label={`Give ${countOf(devices.length, "device")} the default life`}
				onPress={() =>
					changeSelection(
						devices.map(({ id }) => id),
						givingDefaultLife(ledger),
						(changed) => `${changed} given the default life`,
					)
				}
			/>
		</>
	);
}
