import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { ChoicePanel } from "@/components/ui/ChoicePanel";
import { EditPanel } from "@/components/ui/EditPanel";
import { Touchable } from "@/components/ui/Touchable";
import { ledger } from "@/config/ledger";
import { colors, space, TOUCH_SIZE } from "@/constants/theme";
import { KINDS } from "@/domain/kinds";
import {
	DECIMAL_CHOICES,
	parseCurrencySymbol,
	parseDefaultLife,
	parseQrPrefix,
} from "@/domain/settings";
import { useSettings } from "@/hooks/useLedger";
import { upcomingQrId } from "@/services/ledger/devices";
import { changeDecimals, updateSettings } from "@/services/ledger/settings";
import { tryOrReport } from "@/stores/toast";
import { countOf } from "@/utils/text";

type SettingRowProps = {
	label: string;
	value: string;
	/** The panel that a tap opens. */
	editor: (close: () => void) => ReactNode;
};

function SettingRow({ label, value, editor }: SettingRowProps) {
	const [isOpen, setOpen] = useState(false);
	return (
		<>
			<Touchable
				label={`${label}, ${value}`}
				onPress={() => setOpen(true)}
				style={styles.row}
			>
				<AppText>{label}</AppText>
				<AppText variant="strong" style={styles.value}>
					{value}
				</AppText>
			</Touchable>
			{isOpen && editor(() => setOpen(false))}
		</>
	);
}

const DECIMAL_OPTIONS = DECIMAL_CHOICES.map((value) => ({
	value,
	label: `${countOf(value, "decimal")} (${value > 0 ? `1,299.${"9".repeat(value)}` : "1,299"})`,
}));

export function CurrencySettings() {
	const { currencySymbol, currencyDecimals } = useSettings();
	return (
		<Card title="Currency">
			<View>
				<SettingRow
					label="Currency symbol"
					value={currencySymbol}
					editor={(close) => (
						<EditPanel
							title="Change the currency symbol"
							message="No amount is converted."
							label="Currency symbol"
							autoCapitalize="none"
							initial={currencySymbol}
							parse={parseCurrencySymbol}
							onSave={(symbol) =>
								updateSettings(ledger, { currencySymbol: symbol })
							}
							onClose={close}
						/>
					)}
				/>
				<SettingRow
					label="Decimals"
					value={String(currencyDecimals)}
					editor={(close) => (
						<ChoicePanel
							title="Decimals"
							options={DECIMAL_OPTIONS}
							value={currencyDecimals}
							onChoose={(decimals) =>
								tryOrReport(() => changeDecimals(ledger, decimals))
							}
							onClose={close}
						/>
					)}
				/>
			</View>
		</Card>
	);
}

export function LifeSettings() {
	const { defaultLife } = useSettings();
	return (
		<Card title="Default useful life">
			<AppText variant="note" color={colors.muted}>
				A new device starts with its type's life. Saved devices keep theirs.
			</AppText>
			<View>
				{KINDS.map((kind) => (
					<SettingRow
						key={kind}
						label={kind}
						value={countOf(defaultLife[kind], "year")}
						editor={(close) => (
							<EditPanel
								title={`Default life: ${kind}`}
								label="Useful life"
								unit="years"
								inputMode="numeric"
								initial={String(defaultLife[kind])}
								parse={(typed) => parseDefaultLife(typed, ledger.settings())}
								onSave={(years) =>
									updateSettings(ledger, {
										defaultLife: { ...defaultLife, [kind]: years },
									})
								}
								onClose={close}
							/>
						)}
					/>
				))}
			</View>
		</Card>
	);
}

export function QrSettings() {
	const { qrPrefix } = useSettings();
	return (
		<Card title="Labels">
			<AppText variant="note" color={colors.muted}>
				The next device gets {upcomingQrId(ledger).qrId}.
			</AppText>
			<SettingRow
				label="QR ID prefix"
				value={qrPrefix || "None"}
				editor={(close) => (
					<EditPanel
						title="Change the QR ID prefix"
						message="It applies to new IDs only, so printed labels keep working."
						label="QR ID prefix"
						autoCapitalize="characters"
						initial={qrPrefix}
						parse={parseQrPrefix}
						onSave={(prefix) => updateSettings(ledger, { qrPrefix: prefix })}
						onClose={close}
					/>
				)}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	value: { maxWidth: "100%" },
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignContent: "center",
		justifyContent: "space-between",
		columnGap: space.medium,
		minHeight: TOUCH_SIZE,
		paddingVertical: space.small,
	},
});
