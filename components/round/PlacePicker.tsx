import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ChipCloud } from "@/components/ui/ChipCloud";
import { Panel } from "@/components/ui/Panel";
import { TextField } from "@/components/ui/TextField";
import { ledger } from "@/config/ledger";
import { parseField } from "@/domain/draft";
import { isSamePlace } from "@/domain/rooms";
import { openRooms } from "@/services/ledger/rounds";
import { useScanHold } from "@/stores/scanHold";
import { looseKey } from "@/utils/text";

type PlacePickerProps = {
	place: string | null;
	onChoose: (place: string | null) => void;
	onClose: () => void;
};

const SHOWN_ROOMS = 24;

export function PlacePicker({ place, onChoose, onClose }: PlacePickerProps) {
	useScanHold();
	const [typed, setTyped] = useState("");
	const [rooms] = useState(() => openRooms(ledger));
	const { value, problem } = parseField("location", typed, ledger.settings());
	const offered = rooms.filter(
		({ location }) =>
			location !== null && looseKey(location).includes(looseKey(value ?? "")),
	);

	function choose(chosen: string | null) {
		onClose();
		// The ledger's own spelling, so that a move does not start a second name for the room.
		onChoose(
			chosen &&
				(rooms.find(({ location }) => location && isSamePlace(location, chosen))
					?.location ??
					chosen),
		);
	}

	return (
		<Panel
			title="Where are you?"
			message="A device that is recorded somewhere else will be flagged."
			onClose={onClose}
			action={
				value ? (
					<Button label="I am here" onPress={() => choose(value)} />
				) : (
					place && (
						<Button tone="plain" label="Clear" onPress={() => choose(null)} />
					)
				)
			}
		>
			<TextField
				label="Location"
				value={typed}
				onChangeText={setTyped}
				problem={problem}
				autoCapitalize="words"
			/>
			<ChipCloud>
				{offered.slice(0, SHOWN_ROOMS).map(({ location, unchecked }) => (
					<Chip
						key={location}
						label={String(location)}
						count={`${unchecked.length} left`}
						onPress={() => choose(location)}
					/>
				))}
			</ChipCloud>
		</Panel>
	);
}
