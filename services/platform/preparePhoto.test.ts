import { File, Paths } from "expo-file-system";
import { preparePhoto } from "@/services/platform/preparePhoto";
import { cachedPicture, unreleased } from "@/tests/support/fakePictures";

jest.mock("expo-image-manipulator", () =>
	require("@/tests/support/fakePictures"),
);

afterEach(() => {
	jest.restoreAllMocks();
	expect(unreleased.size).toBe(0);
	expect(Paths.cache.list()).toEqual([]);
});

test.each([
	["4000x3000", "1600x1200"],
	["3000x4000", "1200x1600"],
	["1600x1600", "1600x1600"],
	["640x480", "640x480"],
])("%s is encoded anew at %s", async (original, stored) => {
	const bytes = await preparePhoto(cachedPicture(original).uri);
	expect(new TextDecoder().decode(bytes)).toBe(`${stored} jpeg`);
});

test("a file that is no picture is refused", async () => {
	await expect(preparePhoto(cachedPicture("%PDF").uri)).rejects.toThrow(
		"This picture could not be read.",
	);
});

test("a full disk is passed on", async () => {
	const { uri } = cachedPicture("4000x3000");
	jest.spyOn(File.prototype, "write").mockImplementation(() => {
		throw new Error("No space left on device");
	});
	await expect(preparePhoto(uri)).rejects.toThrow("No space left");
});

test("a picture outside the cache is the user's, and stays", async () => {
	const original = cachedPicture("640x480", Paths.document);
	await preparePhoto(original.uri);
	expect(original.exists).toBe(true);
});
