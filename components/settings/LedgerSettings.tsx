import { View } from "react-native";
import { DecimalsSetting } from "@/components/settings/DecimalsSetting";
import { SettingRow } from "@/components/settings/SettingRow";
import { YearEndSetting } from "@/components/settings/YearEndSetting";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { EditPanel } from "@/components/ui/EditPanel";
import { ledger } from "@/config/ledger";
import { colors } from "@/constants/theme";
import { KINDS } from "@/domain/device/kinds";
import {
	parseCurrencySymbol,
	parseDefaultLife,
	parseQrPrefix,
} from "@/domain/settings";
import { useSettings } from "@/hooks/useLedger";
import { upcomingQrId } from "@/services/ledger/devices";
import { updateSettings } from "@/services/ledger/settings";
import { countOf } from "@/utils/text";

export function CurrencySettings() {
	const { currencySymbol } = useSettings();
	return (
		<Card title="Currency and year">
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
				<DecimalsSetting />
				<YearEndSetting />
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
