import {
	act,
	configure,
	fireEvent,
	render,
	screen,
} from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import Root from "@/app/root";
import { ledger } from "@/config/ledger";
import type { Ledger } from "@/services/ledger/ledger";
import { useRunningJob } from "@/stores/job";
import { clearListFilter } from "@/stores/listFilter";
import { dismissToast } from "@/stores/toast";
import { tablesWith } from "@/tests/support/ledgers";

// The first screen of a run waits for Babel.
configure({ asyncUtilTimeout: 20_000 });

afterEach(() => act(dismissToast));

/** Starts the whole app under the phone's preset, on a ledger that `fill` prepares. */
export async function openApp(fill?: (ledger: Ledger) => void) {
	ledger.store.replaceAll(tablesWith());
	clearListFilter();
	fill?.(ledger);
	render(<Root />);
	await screen.findByRole("heading", { name: "Equipment" });
}

/** Lets what a tap set going end inside `act`: a job, and the 32 ms that follow a change of tab. */
export const untilStill = () =>
	act(async () => {
		do await new Promise((resolve) => setTimeout(resolve, 40));
		while (useRunningJob.getState().job);
	});

/** A tap during a job that the test holds up. */
export async function press(name: string | RegExp, role = "button") {
	const control = await screen.findByRole(role, { name });
	await act(async () => fireEvent.press(control));
}

export async function tap(name: string | RegExp, role = "button") {
	await press(name, role);
	await untilStill();
}

export async function type(label: string, text: string) {
	const inputs = await screen.findAllByLabelText(label);
	await act(async () => fireEvent.changeText(inputs[inputs.length - 1], text));
}

/** Android's own button. */
export const pressBack = () =>
	act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

/** Sends events as the phone's camera does. */
export async function scan(...events: (string | object)[]) {
	const { onBarcodeScanned } = (
		await screen.findByTestId("camera", { includeHiddenElements: true })
	).props;
	await act(async () => {
		for (const event of events)
			onBarcodeScanned(
				typeof event === "string" ? { type: "qr", data: event } : event,
			);
		// The Scanner waits this long at most for a frame's other codes.
		await new Promise((resolve) => setTimeout(resolve, 30));
	});
}
