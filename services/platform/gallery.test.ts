import { File } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { saveToGallery } from "@/services/platform/gallery";

const LABEL = {
	name: "label.png",
	mimeType: "image/png",
	bytes: Uint8Array.of(1, 2, 3),
};
const create = Asset.create as jest.Mock;
const answer = (granted: boolean) =>
	(requestPermissionsAsync as jest.Mock).mockResolvedValue({ granted });

beforeEach(() => create.mockReset());

test("it asks only to add, and a second save of one name hands over the new picture", async () => {
	answer(true);
	await saveToGallery(LABEL);
	await saveToGallery({ ...LABEL, bytes: Uint8Array.of(9) });
	expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
	const [uri] = create.mock.calls[1];
	expect(uri).toMatch(/^file:.*\.png$/);
	expect([...(await new File(uri).bytes())]).toEqual([9]);
});

test("a denial says what to do, and saves nothing", async () => {
	answer(false);
	await expect(saveToGallery(LABEL)).rejects.toThrow("system settings");
	expect(create).not.toHaveBeenCalled();
});
