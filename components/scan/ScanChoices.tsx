import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import { DeviceRow } from "@/components/device/DeviceRow";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { colors } from "@/constants/theme";
import { type Scan, scanKey } from "@/domain/scan/scan";
import { dotted, groupDigits } from "@/utils/text";

export type ScanChoicesProps = { scans: Scan[]; onPick: (scan: Scan) => void };

const SHOWN = 30;

/** The devices or unknown codes that a scan may mean, as rows to tap. */
export function ScanChoices({ scans, onPick }: ScanChoicesProps) {
	return (
		<>
			{scans.slice(0, SHOWN).map((scan) => (
				<Choice key={scanKey(scan)} scan={scan} onPress={() => onPick(scan)} />
			))}
			{scans.length > SHOWN && (
				<AppText variant="note" color={colors.onSelected}>
					{`${groupDigits(scans.length - SHOWN)} more. Type the ID to find one of them.`}
				</AppText>
			)}
		</>
	);
}

function Choice({ scan, onPress }: { scan: Scan; onPress: () => void }) {
	if (scan.kind === "unusable") return null;
	if (scan.kind === "device") {
		const { qrId, user, location } = scan.device;
		return (
			<DeviceRow
				device={scan.device}
				caption={dotted(qrId, user, location)}
				onPress={onPress}
			/>
		);
	}
	return (
		<ListRow
			title={scan.code}
			caption={
				scan.suggestion ? `May be ${scan.suggestion.name}` : "Not in the ledger"
			}
			icon={<Icon of={CircleQuestionMark} color={colors.link} />}
			onPress={onPress}
		/>
	);
}
