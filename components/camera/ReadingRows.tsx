import Barcode from "lucide-react-native/icons/barcode";
import Scissors from "lucide-react-native/icons/scissors";
import { View } from "react-native";
import { readingKey } from "@/components/camera/useReadingChoice";
import { ActionRow } from "@/components/ui/ActionRow";
import {
	describeReading,
	likeliestFirst,
	type Reading,
} from "@/domain/scan/scanReadings";

type ReadingRowsProps = {
	readings: Reading[];
	onChoose: (reading: Reading) => void;
};

export function ReadingRows({ readings, onChoose }: ReadingRowsProps) {
	return (
		<View>
			{likeliestFirst(readings).map((reading) => (
				<ActionRow
					key={readingKey(reading)}
					label={reading.text}
					caption={describeReading(reading)}
					icon={reading.removed ? Scissors : Barcode}
					onPress={() => onChoose(reading)}
				/>
			))}
		</View>
	);
}
