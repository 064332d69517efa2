import countBy from "lodash/countBy";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import MapPin from "lucide-react-native/icons/map-pin";
import Shapes from "lucide-react-native/icons/shapes";
import { useState } from "react";
import { View } from "react-native";
import { RoundNameField } from "@/components/round/RoundNameField";
import { ScopePanel } from "@/components/round/ScopePanel";
import { startWithUndo } from "@/components/round/useRound";
import { ActionRow } from "@/components/ui/ActionRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SpokenText } from "@/components/ui/SpokenText";
import { ledger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import { KINDS } from "@/domain/device/kinds";
import { NO_LOCATION, roomsOf } from "@/domain/round/rooms";
import {
	type AreaScope,
	areaScope,
	describeScope,
	NAMED_ON_SCREEN,
} from "@/domain/round/roundScope";
import { useTables } from "@/hooks/useLedger";
import { devicesInScope, startRound } from "@/services/ledger/rounds";
import { countOf } from "@/utils/text";

const EVERYTHING: AreaScope = { locations: [], kinds: [] };

const locationOptions = ({ kinds }: AreaScope) =>
	roomsOf(devicesInScope(ledger, { ...EVERYTHING, kinds })).map(
		({ location, items }) => ({
			value: location,
			label: location ?? NO_LOCATION,
			count: items.length,
		}),
	);

function kindOptions({ locations }: AreaScope) {
	const counts = countBy(
		devicesInScope(ledger, { ...EVERYTHING, locations }),
		({ type }) => type,
	);
	return KINDS.map((kind) => ({
		value: kind,
		label: kind,
		count: counts[kind] ?? 0,
	}));
}

function describeCount(count: number, isScoped: boolean): string {
	if (count > 0)
		return `There ${count === 1 ? "is" : "are"} ${countOf(count, "device")} to find. You can stop and carry on at any time.`;
	return isScoped
		? "No device is of those kinds and in those locations."
		: "There are no devices to check yet. Any that you add will join the round.";
}

/** Starts a round of everything in one tap, or of some locations and kinds. */
export function NewRound() {
	const [name, setName] = useState<string>();
	const [area, setArea] = useState(EVERYTHING);
	const [choosing, setChoosing] = useState<keyof AreaScope>();
	const scope = areaScope(area);
	const count = useTables(
		["devices"],
		() => devicesInScope(ledger, scope).length,
		[scope],
	);

	const side = (key: keyof AreaScope, label: string, icon: typeof MapPin) => (
		<ActionRow
			label={label}
			caption={
				area[key].length > 0
					? describeScope({ ...EVERYTHING, [key]: area[key] }, NAMED_ON_SCREEN)
					: "All"
			}
			icon={icon}
			trailing={<Icon of={ChevronRight} size="medium" color={colors.muted} />}
			onPress={() => setChoosing(key)}
		/>
	);
	const close = () => setChoosing(undefined);

	return (
		<Card title="New round">
			<RoundNameField name={name} onChange={setName} />
			<View>
				{side("locations", "Locations", MapPin)}
				{side("kinds", "Kinds", Shapes)}
			</View>
			<SpokenText color={colors.onSelected}>
				{describeCount(count, scope !== null)}
			</SpokenText>
			<Button
				label="Start round"
				disabled={scope !== null && count === 0}
				onPress={() =>
					startWithUndo(() => startRound(ledger, name ?? "", scope))
				}
			/>
			{choosing === "locations" && (
				<ScopePanel
					title="Which locations?"
					options={locationOptions(area)}
					chosen={area.locations}
					onChoose={(locations) => setArea({ ...area, locations })}
					onClose={close}
				/>
			)}
			{choosing === "kinds" && (
				<ScopePanel
					title="Which kinds?"
					options={kindOptions(area)}
					chosen={area.kinds}
					onChoose={(kinds) => setArea({ ...area, kinds })}
					onClose={close}
				/>
			)}
		</Card>
	);
}
