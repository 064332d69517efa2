import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type {
	CompositeScreenProps,
	NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { DeviceInput } from "@/domain/device/device";
import type { FieldKey } from "@/domain/device/fields";
import type { Kind } from "@/domain/device/kinds";
import type { Sighting } from "@/domain/round/round";
import type { ValuedList } from "@/domain/value/valuedLists";

export type TabRoutes = { List: undefined; Inventory: undefined };

export type StackRoutes = {
	Tabs: NavigatorScreenParams<TabRoutes> | undefined;
	Scanner: undefined;
	DeviceDetail: { deviceId: string };
	DeviceHistory: { deviceId: string };
	DeviceForm: {
		/** The device to edit. Without it, the form adds one. */
		deviceId?: string;
		focus?: FieldKey;
		/** A new device starts as another like this one. */
		likeDeviceId?: string;
		/** A new device starts as this kind. */
		kind?: Kind;
		/** A new device takes this scanned ID. */
		qrId?: string;
		/** A new device takes this scanned serial. */
		serial?: string;
		/** How the open round saw that ID. The new device then joins the round checked. */
		seenInRound?: Sighting;
	};
	AddSeveral: {
		/** The form's checked input. Its name starts the series. */
		first: DeviceInput;
	};
	RoundScanner: undefined;
	RoundResults: { roundId: string; isJustFinished?: boolean };
	PastRounds: undefined;
	BookValue: undefined;
	ValuedDevices: ValuedList;
	ImportExport: undefined;
	/** Without `deviceIds`, the devices that the list shows. */
	PrintLabels: { deviceIds?: string[] } | undefined;
	RecentChanges: undefined;
	Settings: undefined;
	PhotoCamera: { deviceId: string };
	PhotoViewer: { deviceId: string; photoId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> =
	NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
	BottomTabScreenProps<TabRoutes, Name>,
	NativeStackScreenProps<StackRoutes>
>;
