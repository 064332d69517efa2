import { act, fireEvent, screen } from "@testing-library/react-native";
import {
	getPendingResultAsync,
	launchImageLibraryAsync,
} from "expo-image-picker";
import { View } from "react-native";
import {
	keepPhoto,
	pickPhotoFor,
	startPhotoCare,
} from "@/components/photo/photoCare";
import { ledger } from "@/config/ledger";
import { photoFiles } from "@/services/platform/photoFiles";
import { phoneCamera } from "@/tests/support/fakeCamera";
import { cachedPicture } from "@/tests/support/fakePictures";
import { add } from "@/tests/support/ledgers";
import { openApp, tap, type } from "@/tests/support/phoneApp";

jest.mock("expo-image-manipulator", () =>
	require("@/tests/support/fakePictures"),
);
jest.mock("expo-image-picker", () => ({
	launchImageLibraryAsync: jest.fn(),
	getPendingResultAsync: jest.fn(),
}));

const picture = () => ({ uri: cachedPicture("4000x3000").uri });
const picked = () => ({ canceled: false, assets: [picture()] });
const photos = () => ledger.store.list("photos");

async function openDetail(photoCount = 0) {
	await openApp((target) => add(target, "Sales-01"));
	await tap(/^Sales-01/);
	const [{ id }] = ledger.store.list("devices");
	for (let count = 0; count < photoCount; count++)
		await act(() => keepPhoto(id, picture().uri));
	return id;
}

afterEach(phoneCamera.reset);

test("an early Take photo waits for the camera", async () => {
	const takePictureAsync = jest
		.fn(async () => picture())
		.mockRejectedValueOnce({ code: "ERR_CAMERA_NOT_READY" });
	Object.assign(View.prototype, { takePictureAsync });
	await openDetail();
	await tap("Add photo");
	await tap("Take a photo");
	const camera = await screen.findByTestId("photo-camera");
	fireEvent(camera, "mountError");
	await tap("Try again");
	await tap("Take photo");
	await screen.findByRole("button", { name: "Take photo", busy: true });
	await act(() => new Promise((resolve) => setTimeout(resolve, 250)));
	expect(takePictureAsync).not.toHaveBeenCalled();
	fireEvent(screen.getByTestId("photo-camera"), "cameraReady");
	await screen.findByRole("button", { name: "Photo 1" });
	expect(await photoFiles.list()).toEqual([photos()[0].filePath]);
});

test("with the camera denied, a saved picture can still be added", async () => {
	phoneCamera.permission = "denied";
	await openDetail();
	await tap("Add photo");
	await tap("Take a photo");
	await screen.findByRole("button", { name: "Open settings" });
	await tap("Back");
	for (const answer of [{ canceled: true, assets: null }, picked()]) {
		jest.mocked(launchImageLibraryAsync).mockResolvedValue(answer);
		await tap("Add photo");
		await tap("Choose a picture");
	}
	await screen.findByRole("button", { name: "Photo 1" });
	expect(photos()).toHaveLength(1);
});

test("a picture picked while Android had closed the app is added at the next launch", async () => {
	const deviceId = await openDetail();
	jest.mocked(launchImageLibraryAsync).mockReturnValue(new Promise(() => {}));
	void pickPhotoFor(deviceId);
	jest.mocked(getPendingResultAsync).mockResolvedValueOnce(picked());
	const stop = startPhotoCare();
	await screen.findByRole("button", { name: "Photo 1" });
	stop();
	expect(photos()).toMatchObject([{ deviceId }]);
});

test("the viewer captions and deletes the photo in view", async () => {
	await openDetail(2);
	const [first, second] = photos();
	await tap("Photo 1");
	await tap("Next photo");
	await tap("Edit caption");
	await type("Caption", "x".repeat(201));
	await tap("Save");
	expect(screen.getByText("Use at most 200 characters.")).toBeOnTheScreen();
	await type("Caption", " Serial plate ");
	await tap("Cancel");
	await tap("Keep editing");
	await tap("Save");
	expect(photos()).toEqual([first, { ...second, caption: "Serial plate" }]);

	await tap("Delete photo");
	await tap("Delete");
	await screen.findByRole("heading", { name: "Photo 1 of 1" });
	expect(screen.queryByRole("button", { name: "Next photo" })).toBeNull();
	expect(photos()).toEqual([first]);
	await tap("Delete photo");
	await tap("Delete");
	await screen.findByRole("heading", { name: "Sales-01" });
	expect(photos()).toEqual([]);
});

test("a missing file shows a placeholder", async () => {
	await openDetail(1);
	await photoFiles.remove(photos()[0].filePath);
	await tap("Photo 1");
	expect(await screen.findByText(/file is missing/)).toBeOnTheScreen();
});
