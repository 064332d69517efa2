import { act, fireEvent, screen } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { Linking, Platform } from "react-native";
import {
	fireGestureHandler,
	getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { ledger } from "@/config/ledger";
import { pickImage } from "@/services/platform/pickImage";
import { readCodesIn } from "@/services/platform/readImage";
import { preferences } from "@/services/platform/storage";
import { Camera, phoneCamera, setAppState } from "@/tests/support/fakeCamera";
import { cachedPicture } from "@/tests/support/fakePictures";
import { add } from "@/tests/support/ledgers";
import { openApp, scan, tap, type } from "@/tests/support/phoneApp";

jest.mock("@/services/platform/pickImage");
jest.mock("@/services/platform/readImage");
jest.mock("expo-keep-awake");

const camera = () => screen.queryByTestId("camera");
const heading = (name: string) => screen.queryByRole("heading", { name });
const goTo = (state: string) => act(async () => setAppState(state));
const WIFI = "WIFI:S:Office;T:WPA;P:letmein;;";

async function openScanner() {
	await openApp((target) => {
		add(target, "Sales-01", { serial: "PF3K9Z" });
		add(target, "Sales-02");
		add(target, "Router", { qrId: WIFI });
		add(target, "Tokyo", { qrId: "営業-01" });
	});
	await tap("Scan");
}

beforeEach(() => {
	phoneCamera.reset();
	preferences.clearAll();
});

const BOX = { origin: { x: 0, y: 0 }, size: { width: 0, height: 0 } };

test.each([
	["iOS, with no raw", { data: " eq-000001\n", bounds: BOX }, "Sales-01"],
	["Android, shortened", { data: "Office letmein", raw: WIFI }, "Router"],
	["Android, raw garbled", { data: "営業-01", raw: "\ufffdc-01" }, "Tokyo"],
	["Android, raw missing", { data: "EQ-000002", raw: "null" }, "Sales-02"],
	[
		"a numeric type",
		{ type: 256, data: "EQ-000002", cornerPoints: [] },
		"Sales-02",
	],
])("an event from %s opens its device", async (_shape, event, name) => {
	await openScanner();
	await scan(event);
	expect(heading(name)).toBeOnTheScreen();
	expect(camera()).toBeNull();
});

test.each([
	[{ data: "null", raw: "null" }],
	[{ data: "\u0000\u0001" }],
	[{ data: "x".repeat(257) }],
	[{ type: "qr" }],
])("event %# holds no text, and is not an equipment code", async (event) => {
	await openScanner();
	await scan(event);
	expect(screen.getByText("Not an equipment code")).toBeOnTheScreen();
});

test("the camera waits for the answer to its question", async () => {
	let answer;
	phoneCamera.permission = "undetermined";
	phoneCamera.answer = new Promise((resolve) => {
		answer = resolve;
	});
	await openScanner();
	await goTo("background");
	await goTo("active");
	expect(camera()).toBeNull();
	expect(heading("The camera is not allowed")).toBeNull();
	await act(async () => answer("granted"));
	expect(camera()).toBeOnTheScreen();
	expect(useKeepAwake).toHaveBeenCalled();
});

test.each(["undetermined", "denied"])(
	"a camera refused from %s starts once it is allowed in settings",
	async (permission) => {
		Object.assign(phoneCamera, { permission, answer: "denied" });
		await openScanner();
		expect(camera()).toBeNull();
		Camera.requestCameraPermissionsAsync.mockClear();
		await tap("Open settings");
		expect(Linking.openSettings).toHaveBeenCalled();
		await goTo("background");
		await goTo("active");
		expect(heading("The camera is not allowed")).toBeOnTheScreen();
		await goTo("background");
		phoneCamera.permission = "granted";
		await goTo("active");
		expect(camera()).toBeOnTheScreen();
		expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
	},
);

test("the camera stops with the app, and a withdrawn permission keeps it off", async () => {
	await openScanner();
	await goTo("inactive");
	expect(camera()).toBeNull();
	phoneCamera.permission = "denied";
	await goTo("active");
	expect(camera()).toBeNull();
	expect(heading("The camera is not allowed")).toBeOnTheScreen();
});

test("a camera that fails leaves typing, and is tried again on return", async () => {
	await openScanner();
	await act(async () => camera().props.onMountError({ message: "In use" }));
	expect(heading("The camera did not start")).toBeOnTheScreen();
	await tap("Type the ID");
	await type("Search", "pf3k");
	await tap(/^Sales-01/);
	expect(heading("Sales-01")).toBeOnTheScreen();
	await tap("Back");
	expect(camera()).toBeOnTheScreen();
});

test("torch, zoom and side reach the camera, and are remembered", async () => {
	preferences.set("camera.zoom", "damaged");
	await openScanner();
	expect(camera().props).toMatchObject({ zoom: 0, enableTorch: false });
	await tap("Torch", "switch");
	fireEvent(screen.getByRole("adjustable"), "accessibilityAction", {
		nativeEvent: { actionName: "increment" },
	});
	await tap("Back");
	await tap("Scan");
	// iOS drops a torch that is asked for before its session runs.
	expect(camera().props.enableTorch).toBe(false);
	fireEvent(camera(), "cameraReady");
	expect(camera().props).toMatchObject({
		facing: "back",
		enableTorch: true,
		zoom: expect.closeTo(Platform.OS === "ios" ? 0.035 : 0.14, 3),
	});
	await tap("Front camera", "switch");
	await tap("Back");
	await tap("Scan");
	expect(camera().props).toMatchObject({ facing: "front", enableTorch: false });
});

test("after a flip and back, the torch waits for the new session", async () => {
	await openScanner();
	fireEvent(camera(), "cameraReady");
	await tap("Torch", "switch");
	expect(camera().props.enableTorch).toBe(true);
	await tap("Front camera", "switch");
	await tap("Front camera", "switch");
	expect(camera().props.enableTorch).toBe(false);
	fireEvent(camera(), "cameraReady");
	expect(camera().props.enableTorch).toBe(true);
});

test("a drag of the zoom is saved once, on release", async () => {
	await openScanner();
	const set = jest.spyOn(preferences, "set");
	fireEvent(screen.getByRole("adjustable"), "layout", {
		nativeEvent: { layout: { width: 124 } },
	});
	await act(async () =>
		fireGestureHandler(
			getByGestureTestId("Zoom"),
			[12, 22, 32, 42, 62].map((x) => ({ x })),
		),
	);
	expect(set.mock.calls).toEqual([["camera.zoom", "0.5"]]);
	set.mockRestore();
});

test("a camera that is already allowed is not asked for", async () => {
	Camera.requestCameraPermissionsAsync.mockClear();
	await openScanner();
	await screen.findByTestId("camera");
	expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("an unknown code goes to an existing device only once confirmed, on a camera that never stops", async () => {
	await openScanner();
	const mounted = camera();
	await scan("STICKER-9");
	await tap("Use for an existing device");
	await tap(/^Sales-02/);
	await tap("Cancel");
	expect(ledger.index.byQrId("STICKER-9")).toBeUndefined();

	await tap("Use for an existing device");
	await scan("EQ-000001");
	await tap(/^Sales-02/);
	await tap("Replace label");
	expect(ledger.index.byQrId("STICKER-9")?.name).toBe("Sales-02");
	expect(ledger.index.byQrId("EQ-000002")).toBeUndefined();
	await scan("STICKER-9");
	expect(screen.getByText("Label replaced")).toBeOnTheScreen();
	expect(camera() === mounted).toBe(true);
});

test("a typed ID that nothing matches can be registered", async () => {
	await openScanner();
	await tap("Type the ID");
	await type("Search", " OLD-77 ");
	await tap("Continue with this ID");
	await tap("Register new device with this ID");
	expect(screen.getByLabelText("QR ID")).toHaveDisplayValue("OLD-77");
});

test("From photo stops the camera, is silent on cancel, prefers a device's label, and keeps no copy", async () => {
	let choose;
	jest.mocked(pickImage).mockImplementation(
		() =>
			new Promise((resolve) => {
				choose = resolve;
			}),
	);
	jest
		.mocked(readCodesIn)
		.mockResolvedValue([
			{ data: "https://maker.example" },
			{ data: "EQ-000002" },
		]);
	async function fromPhoto(image) {
		await screen.findByTestId("camera", { includeHiddenElements: true });
		await tap("From photo");
		expect(camera()).toBeNull();
		await act(async () => choose(image));
	}
	await openScanner();
	await fromPhoto(undefined);
	expect(camera()).toBeOnTheScreen();
	expect(screen.queryByText("Not an equipment code")).toBeNull();
	const copy = cachedPicture("4000x3000");
	await fromPhoto({ uri: copy.uri });
	expect(copy.exists).toBe(false);
	expect(heading("Sales-02")).toBeOnTheScreen();
});
