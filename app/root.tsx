import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { PortalHost } from "@rn-primitives/portal";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { StatusBar, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { startHousekeeping } from "@/app/housekeeping";
import Navigator from "@/app/navigator";
import { JobPanel } from "@/components/ui/JobPanel";
import { BehindPanels } from "@/components/ui/openPanels";
import { ToastContext } from "@/components/ui/Toast";
import { colors } from "@/constants/theme";
import { useRunningJob } from "@/stores/job";
import { useToast } from "@/stores/toast";

function Toasts({ children }: { children: ReactNode }) {
	return <ToastContext value={useToast()}>{children}</ToastContext>;
}

function RunningJob() {
	const { job } = useRunningJob();
	return job && <JobPanel {...job} />;
}

export default function Root() {
	const [hasFonts, fontError] = useFonts({ Inter_400Regular, Inter_700Bold });
	const isReady = hasFonts || fontError !== null;

	useEffect(() => {
		if (!isReady) return;
		hideSplash();
		return startHousekeeping();
	}, [isReady]);

	return (
		<GestureHandlerRootView style={styles.root}>
			<StatusBar barStyle="light-content" />
			<SafeAreaProvider>
				<KeyboardProvider>
					<BehindPanels>
						<Toasts>{isReady && <Navigator />}</Toasts>
					</BehindPanels>
					<RunningJob />
					<PortalHost />
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({
	root: { flex: 1, backgroundColor: colors.screen },
});
