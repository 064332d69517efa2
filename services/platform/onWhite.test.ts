/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { Skia } from "@shopify/react-native-skia";
import { File, Paths } from "expo-file-system";
import { preparePhoto } from "@/services/platform/preparePhoto";
import { opened } from "@/tests/support/phoneSkia";

// As on Android: the library encodes what it holds, with no backdrop.
jest.mock("expo-image-manipulator", () => {
	const { File, Paths } = require("expo-file-system");
	const image = {
		width: 32,
		height: 32,
		release() {},
		async saveAsync({ format }) {
			const file = new File(Paths.cache, `saved.${format}`);
			file.write(mockEncode(format));
			return file;
		},
	};
	const context = {
		release() {},
		crop: () => context,
		resize: () => context,
		renderAsync: async () => image,
	};
	return {
		ImageManipulator: { manipulate: () => context },
		SaveFormat: { JPEG: "jpeg", PNG: "png" },
	};
});

/** Black on the left, and transparent on the right. */
function mockEncode(format: string) {
	const surface = Skia.Surface.Make(32, 32);
	surface.getCanvas().clear(Skia.Color("transparent"));
	surface
		.getCanvas()
		.drawRect({ x: 0, y: 0, width: 16, height: 32 }, Skia.Paint());
	return new Uint8Array(
		surface.makeImageSnapshot().encodeToBytes(format === "png" ? 4 : 3),
	);
}

test("what is transparent in a picture turns white, and no copy is left", async () => {
	const picked = new File(Paths.cache, "logo.png");
	picked.write(mockEncode("png"));
	const jpeg = await preparePhoto(picked.uri);
	expect([...jpeg.slice(0, 2)]).toEqual([0xff, 0xd8]);
	expect([opened(jpeg).at(4, 16) < 10, opened(jpeg).at(28, 16) > 245]).toEqual([
		true,
		true,
	]);
	expect(Paths.cache.list()).toEqual([]);
});
