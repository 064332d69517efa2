import type { LucideIcon } from "lucide-react-native";
import Archive from "lucide-react-native/icons/archive";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Laptop from "lucide-react-native/icons/laptop";
import Monitor from "lucide-react-native/icons/monitor";
import Mouse from "lucide-react-native/icons/mouse";
import Network from "lucide-react-native/icons/network";
import Package from "lucide-react-native/icons/package";
import Printer from "lucide-react-native/icons/printer";
import Wrench from "lucide-react-native/icons/wrench";
import { colors } from "@/constants/theme";
import type { Kind } from "@/domain/device/kinds";
import type { Status } from "@/domain/device/statuses";

export const KIND_LOOKS: Record<Kind, { icon: LucideIcon; color: string }> = {
	PC: { icon: Laptop, color: "#51a2ff" },
	Display: { icon: Monitor, color: "#53eafd" },
	Printer: { icon: Printer, color: "#ff8904" },
	Network: { icon: Network, color: "#a684ff" },
	Peripheral: { icon: Mouse, color: "#fb64b6" },
	Other: { icon: Package, color: colors.text },
};

export const STATUS_LOOKS: Record<
	Status,
	{ icon: LucideIcon; color: string; fill: string }
> = {
	InOperation: { icon: CircleCheck, color: colors.good, fill: colors.goodFill },
	UnderMaintenance: {
		icon: Wrench,
		color: colors.caution,
		fill: colors.cautionFill,
	},
	Discarded: { icon: Archive, color: colors.onSelected, fill: colors.selected },
};
