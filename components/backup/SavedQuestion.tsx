import FolderDown from "lucide-react-native/icons/folder-down";
import type { useBackup } from "@/components/backup/useBackup";
import { ActionRow } from "@/components/ui/ActionRow";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Panel } from "@/components/ui/Panel";
import { colors } from "@/constants/theme";

/** Follows the share sheet. */
export function SavedQuestion({
	shared,
	answer,
	saveToFolder,
}: ReturnType<typeof useBackup>) {
	if (!shared) return null;
	const { lacks } = shared.result;
	return (
		<Panel
			title="Did you save it?"
			message="It counts as a backup only if you saved or sent the file."
			closeLabel="No"
			onClose={() => answer(false)}
			action={<Button label="Yes" onPress={() => answer(true)} />}
		>
			{lacks && (
				<AppText color={colors.caution}>
					{`It holds everything but ${lacks}.`}
				</AppText>
			)}
			<ActionRow
				label="Save to folder instead"
				icon={FolderDown}
				onPress={saveToFolder}
			/>
		</Panel>
	);
}
