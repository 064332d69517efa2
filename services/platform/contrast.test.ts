/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { Skia } from "@shopify/react-native-skia";
import { withFullContrast } from "@/services/platform/contrast";
import { opened, skiaFiles } from "@/tests/support/phoneSkia";

function photoOf(ground: string, mark: string): string {
	const surface = Skia.Surface.Make(200, 100);
	const paint = Skia.Paint();
	paint.setColor(Skia.Color(mark));
	surface.getCanvas().clear(Skia.Color(ground));
	surface.getCanvas().drawRect(Skia.XYWHRect(0, 0, 20, 20), paint);
	skiaFiles.set(
		"file:///copy.jpg",
		surface.makeImageSnapshot().encodeToBytes(),
	);
	return "file:///copy.jpg";
}

test.each([
	["#121212", "#040404"],
	["#f5f5f5", "#e1e1e1"],
])("%s with a mark of %s becomes white and black", async (ground, mark) => {
	const uri = await withFullContrast(photoOf(ground, mark));
	const { at } = opened(Buffer.from(uri.split(",")[1], "base64"));
	expect([at(100, 50), at(5, 5)]).toEqual([255, 0]);
});

test("a well-lit or blank picture is left alone", async () => {
	expect(await withFullContrast(photoOf("#eeeeee", "#111111"))).toBeUndefined();
	expect(await withFullContrast(photoOf("#808080", "#808080"))).toBeUndefined();
});
