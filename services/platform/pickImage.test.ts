import {
	getPendingResultAsync,
	launchImageLibraryAsync,
} from "expo-image-picker";
import { interruptedPick, pickImage } from "@/services/platform/pickImage";

// It has no function to ask for a permission, since none may be asked for.
jest.mock("expo-image-picker", () => ({
	launchImageLibraryAsync: jest.fn(),
	getPendingResultAsync: jest.fn(),
}));

const image = { uri: "file:///cache/a.heic", width: 4, height: 3 };
const PICKED = { canceled: false, assets: [image] };
const CANCELLED = { canceled: true, assets: null };

test.each([
	[PICKED, image],
	[CANCELLED, undefined],
])("the picker's answer %j gives %j", async (answer, expected) => {
	jest.mocked(launchImageLibraryAsync).mockResolvedValue(answer);
	expect(await pickImage()).toEqual(expected);
});

test.each([
	[PICKED, image],
	[CANCELLED, undefined],
	[{ code: "ERR_FAILED_TO_WRITE_FILE", message: "No space" }, undefined],
	[null, undefined],
])("a pending answer %j gives %j", async (answer, expected) => {
	jest.mocked(getPendingResultAsync).mockResolvedValue(answer);
	expect(await interruptedPick()).toEqual(expected);
});
