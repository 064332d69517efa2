import { View } from "react-native";
import { OpeningRow } from "@/components/ui/OpeningRow";
import { Panel } from "@/components/ui/Panel";
import { ledger } from "@/config/ledger";
import type { FieldKey } from "@/domain/device/fields";

type FieldListProps = {
	title: string;
	message?: string;
	keys: readonly FieldKey[];
	captionOf?: (key: FieldKey) => string | undefined;
	onChoose: (key: FieldKey) => void;
	onClose: () => void;
};

/** Asks which field is meant, built-in or own. */
export function FieldList({
	keys,
	captionOf,
	onChoose,
	...panel
}: FieldListProps) {
	return (
		<Panel {...panel}>
			<View>
				{keys.map((key) => (
					<OpeningRow
						key={key}
						label={ledger.fields().of(key).label}
						caption={captionOf?.(key)}
						onPress={() => onChoose(key)}
					/>
				))}
			</View>
		</Panel>
	);
}
