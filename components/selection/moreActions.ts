import type { LucideIcon } from "lucide-react-native";
import FileSignature from "lucide-react-native/icons/file-pen-line";
import MessageSquarePlus from "lucide-react-native/icons/message-square-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import type { ComponentType } from "react";
import { shareHandOverSheets } from "@/actions/shareReports";
import { shareDevices } from "@/actions/shareWorkbook";
import { ROUND_ACTIONS } from "@/components/round/selectionActions";
import { AddNote } from "@/components/selection/AddNote";
import { ChangeField } from "@/components/selection/ChangeField";
import type { Device } from "@/domain/device/device";

export type MoreAction = {
	label: string;
	icon: LucideIcon;
	/** Without it, the action is always offered. */
	isOffered?: (devices: readonly Device[]) => boolean;
} & (
	| { job: (devices: readonly Device[]) => Promise<unknown> }
	/**
	 * Mounted until it calls `onClose`, which spends the selection unless Cancel was the cause. It hands the very
	 * `deviceIds` that it got to `changeSelection`, so that Undo unspends it.
	 */
	| { Panel: ComponentType<{ deviceIds: string[]; onClose: () => void }> }
);

/** What a selection's More offers, on the list and on the Scanner. */
export const MORE_ACTIONS: readonly MoreAction[] = [
	{ label: "Change a field", icon: Pencil, Panel: ChangeField },
	{ label: "Add note", icon: MessageSquarePlus, Panel: AddNote },
	{ label: "Hand-over sheet", icon: FileSignature, job: shareHandOverSheets },
	{ label: "Export", icon: Share, job: shareDevices },
	...ROUND_ACTIONS,
];
