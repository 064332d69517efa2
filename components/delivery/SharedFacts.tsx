import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Fact } from "@/components/ui/Fact";
import { space } from "@/constants/theme";
import type { DeviceInput } from "@/domain/device/device";
import { fieldsIn, showField } from "@/domain/device/fields";
import { useFields } from "@/hooks/useFields";
import { useSettings } from "@/hooks/useLedger";

/** Every value that the form passed on, the purchase first, so that none is stored unseen. */
export function SharedFacts({ shared }: { shared: DeviceInput }) {
	const fields = useFields();
	const currency = useSettings();
	const keys = new Set([...fieldsIn("Purchase"), ...fields.keys]);
	keys.delete("name");
	if (shared.status === "InOperation") keys.delete("status");
	return (
		<View style={styles.place}>
			<Card title="Each device gets">
				{[...keys].map((key) => {
					const value = showField(shared, key, currency);
					return (
						value && (
							<Fact key={key} label={fields.of(key).label} value={value} />
						)
					);
				})}
			</Card>
		</View>
	);
}

const styles = StyleSheet.create({ place: { paddingVertical: space.medium } });
