import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SavedQuestion } from "@/components/backup/SavedQuestion";
import { useBackup } from "@/components/backup/useBackup";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { TextButton } from "@/components/ui/TextButton";
import { Touchable } from "@/components/ui/Touchable";
import { ledger } from "@/config/ledger";
import { colors, space } from "@/constants/theme";
import { daysSince, isAtRisk, isBackupDue } from "@/domain/backup/backupDue";
import { useJob } from "@/hooks/useJob";
import { useLedger } from "@/hooks/useLedger";
import { useToday } from "@/hooks/useToday";
import { updateBackupHabit, useBackupHabit } from "@/stores/backupHabit";
import { showToast } from "@/stores/toast";

type BackupReminderProps = {
	/** Just after a finish: it then shows however recent the last backup is. */
	afterRound?: boolean;
	/** Has the line while no backup is due. */
	otherwise?: ReactNode;
};

function putOff(): void {
	updateBackupHabit({ putOffAt: ledger.now().toISOString() });
	showToast("Reminder put off for a week");
}

/** One quiet line while a backup is due. */
export function BackupReminder({ afterRound, otherwise }: BackupReminderProps) {
	const habit = useBackupHabit();
	// Redraws when the app is back in front on another day.
	useToday();
	const line = useLedger(({ store, settings, now }) => {
		const { lastBackupAt } = settings();
		const facts = { ...habit, lastBackupAt, devices: store.list("devices") };
		if (afterRound) return isAtRisk(facts) && "This round is in no backup yet";
		if (!isBackupDue(facts, now())) return false;
		return lastBackupAt
			? `No backup for ${Math.floor(daysSince(lastBackupAt, now()))} days`
			: "No backup yet";
	});
	return line ? <BackupOffer line={line} isInline={afterRound} /> : otherwise;
}

type BackupOfferProps = {
	line: string;
	/** It is part of a screen: it cannot be put off, and leaves the gutter to its parent. */
	isInline?: boolean;
};

export function BackupOffer({ line, isInline }: BackupOfferProps) {
	const job = useJob();
	const backup = useBackup(job);
	return (
		<View style={[styles.line, !isInline && styles.inGutter]}>
			<AppText variant="note" color={colors.muted} style={styles.text}>
				{line}
			</AppText>
			<TextButton
				label="Back up"
				disabled={job.isBusy}
				onPress={backup.backUpAsLastTime}
			/>
			{!isInline && (
				<Touchable
					label="Remind me in a week"
					disabled={job.isBusy}
					onPress={putOff}
					style={styles.action}
				>
					<Icon of={X} size="medium" color={colors.muted} />
				</Touchable>
			)}
			<SavedQuestion {...backup} />
		</View>
	);
}

const TARGET = 44;

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "center" },
	inGutter: { paddingLeft: space.gutter, paddingRight: space.small },
	text: { flex: 1 },
	action: {
		minWidth: TARGET,
		minHeight: TARGET,
		alignItems: "center",
		justifyContent: "center",
	},
});
