import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import AddSeveralScreen from "@/app/add-several";
import BookValueScreen from "@/app/book-value";
import DeviceDetailScreen from "@/app/device-detail";
import DeviceFormScreen from "@/app/device-form";
import DeviceHistoryScreen from "@/app/device-history";
import DeviceListScreen from "@/app/device-list";
import ImportExportScreen from "@/app/import-export";
import InventoryScreen from "@/app/inventory";
import PastRoundsScreen from "@/app/past-rounds";
import PhotoCameraScreen from "@/app/photo-camera";
import PhotoViewerScreen from "@/app/photo-viewer";
import PrintLabelsScreen from "@/app/print-labels";
import RecentChangesScreen from "@/app/recent-changes";
import RoundResultsScreen from "@/app/round-results";
import RoundScannerScreen from "@/app/round-scanner";
import ScannerScreen from "@/app/scanner";
import SettingsScreen from "@/app/settings";
import UnreadableScreen from "@/app/unreadable";
import ValuedDevicesScreen from "@/app/valued-devices";
import { TabBar } from "@/components/list/TabBar";
import { ScreenFrame } from "@/components/ui/ScreenFrame";
import { storedLedger } from "@/config/ledger";
import type { StackRoutes, TabRoutes } from "@/constants/routes";
import { colors } from "@/constants/theme";
import { useLedger } from "@/hooks/useLedger";
import { dismissScreenToast } from "@/stores/toast";

const Stack = createNativeStackNavigator<
	StackRoutes & { Unreadable: undefined }
>();
const Tab = createBottomTabNavigator<TabRoutes>();

const THEME = {
	...DarkTheme,
	colors: { ...DarkTheme.colors, background: colors.screen },
};

const STACK_OPTIONS = {
	headerShown: false,
	contentStyle: { backgroundColor: colors.screen },
	// A browser takes the screen under a card out of the layout, which ScreenFrame must avoid.
	presentation: Platform.OS === "web" ? "transparentModal" : "card",
} as const;

const inFrame = ({ children }: { children: ReactNode }) => (
	<ScreenFrame>{children}</ScreenFrame>
);

function Tabs() {
	return (
		<Tab.Navigator
			detachInactiveScreens={Platform.OS !== "web"}
			screenLayout={inFrame}
			screenOptions={{ headerShown: false }}
			tabBar={(props) => <TabBar {...props} />}
		>
			<Tab.Screen name="List" component={DeviceListScreen} />
			<Tab.Screen name="Inventory" component={InventoryScreen} />
		</Tab.Navigator>
	);
}

export default function Navigator() {
	const isReadable = useLedger(() => storedLedger.problem() === undefined);
	return (
		<NavigationContainer
			onStateChange={dismissScreenToast}
			theme={THEME}
			documentTitle={{ enabled: false }}
		>
			<Stack.Navigator screenLayout={inFrame} screenOptions={STACK_OPTIONS}>
				{isReadable ? (
					<>
						<Stack.Screen name="Tabs" component={Tabs} />
						<Stack.Screen name="Scanner" component={ScannerScreen} />
						<Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
						<Stack.Screen
							name="DeviceHistory"
							component={DeviceHistoryScreen}
						/>
						<Stack.Screen name="DeviceForm" component={DeviceFormScreen} />
						<Stack.Screen name="AddSeveral" component={AddSeveralScreen} />
						<Stack.Screen name="RoundScanner" component={RoundScannerScreen} />
						<Stack.Screen name="RoundResults" component={RoundResultsScreen} />
						<Stack.Screen name="PastRounds" component={PastRoundsScreen} />
						<Stack.Screen name="BookValue" component={BookValueScreen} />
						<Stack.Screen
							name="ValuedDevices"
							component={ValuedDevicesScreen}
						/>
						<Stack.Screen name="ImportExport" component={ImportExportScreen} />
						<Stack.Screen name="PrintLabels" component={PrintLabelsScreen} />
						<Stack.Screen
							name="RecentChanges"
							component={RecentChangesScreen}
						/>
						<Stack.Screen name="Settings" component={SettingsScreen} />
						<Stack.Screen name="PhotoCamera" component={PhotoCameraScreen} />
						<Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
					</>
				) : (
					<Stack.Screen name="Unreadable" component={UnreadableScreen} />
				)}
			</Stack.Navigator>
		</NavigationContainer>
	);
}
