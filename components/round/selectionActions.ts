import ClipboardCheck from "lucide-react-native/icons/clipboard-check";
import Hand from "lucide-react-native/icons/hand";
import { awaitsCheck, CheckByHand } from "@/components/round/CheckByHand";
import { RoundOfThese } from "@/components/round/RoundOfThese";
import { ledger } from "@/config/ledger";
import { type Device, isActive } from "@/domain/device/device";
import { openRound } from "@/services/ledger/roundMembership";

/** The rounds' entries under a selection's More. */
export const ROUND_ACTIONS = [
	{
		label: "Start a round of these",
		icon: ClipboardCheck,
		isOffered: (devices: readonly Device[]) =>
			!openRound(ledger) && devices.some(isActive),
		Panel: RoundOfThese,
	},
	{
		label: "Check by hand",
		icon: Hand,
		isOffered: (devices: readonly Device[]) => devices.some(awaitsCheck),
		Panel: CheckByHand,
	},
];
