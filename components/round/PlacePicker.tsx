import uniqBy from "lodash/uniqBy";
import { useState } from "react";
import { type Pickable, PickPanel } from "@/components/ui/PickPanel";
import { ledger } from "@/config/ledger";
import { parseField } from "@/domain/device/draft";
import { roomsOf } from "@/domain/round/rooms";
import { openRooms } from "@/services/ledger/rounds";
import { useScanHold } from "@/stores/scanHold";
import { valueKey } from "@/utils/searchKey";
import { groupDigits } from "@/utils/text";

type PlacePickerProps = {
	place: string | null;
	onChoose: (place: string | null) => void;
	onClose: () => void;
};

/** The round's rooms, then the ledger's others, so that a move does not start a second spelling of one. */
function placesToOffer(place: string | null): Pickable[] {
	const inRound = openRooms(ledger).map(({ location, unchecked }) => ({
		location,
		count: `${groupDigits(unchecked.length)} left`,
	}));
	const others = roomsOf(ledger.store.list("devices")).map(({ location }) => ({
		location,
		count: "Not in this round",
	}));
	const rooms = uniqBy([...inRound, ...others], ({ location }) =>
		valueKey(location),
	).flatMap(({ location, count }) =>
		location === null ? [] : { value: location, label: location, count },
	);
	return place ? [{ value: null, label: "No room" }, ...rooms] : rooms;
}

export function PlacePicker({ place, onChoose, onClose }: PlacePickerProps) {
	useScanHold();
	const [options] = useState(() => placesToOffer(place));
	return (
		<PickPanel
			title="Where are you?"
			message="A device that is recorded somewhere else will be flagged."
			options={options}
			value={place}
			parseNew={(typed) => parseField("location", typed, ledger.settings())}
			onPick={onChoose}
			onClose={onClose}
		/>
	);
}
