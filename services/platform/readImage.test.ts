import { scanFromURLAsync } from "expo-camera";
import { withFullContrast } from "@/services/platform/contrast";
import { readCodesIn } from "@/services/platform/readImage";

// Like the library: a context renders later, objects need releasing, and each save is a new cache file.
const mockPhone = { unreleased: 0, copies: new Map<string, any>() };

jest.mock("@/services/platform/contrast");
jest.mock("expo-image-manipulator", () => {
	const { File, Paths } = require("expo-file-system");
	const shared = (object) => {
		mockPhone.unreleased++;
		return Object.assign(object, { release: () => mockPhone.unreleased-- });
	};
	const manipulate = (source) => {
		const steps: any = {};
		const step = (name) => (options) => {
			steps[name] = options;
			return context;
		};
		const context = shared({
			crop: step("crop"),
			resize: step("resize"),
			async renderAsync() {
				if (source === "file:///broken.jpg") throw new Error("Cannot decode");
				const {
					originX = 0,
					originY = 0,
					width = 0,
					height = 0,
				} = steps.crop ?? {};
				if (originX + width > 3000 || originY + height > 4000)
					throw new Error("Invalid crop options");
				return shared({
					width: 3000,
					height: 4000,
					async saveAsync() {
						const file = new File(Paths.cache, `${mockPhone.copies.size}.jpg`);
						file.create();
						mockPhone.copies.set(file.uri, { ...steps, file });
						return { uri: file.uri };
					},
				});
			},
		});
		return context;
	};
	return { ImageManipulator: { manipulate }, SaveFormat: {} };
});

const PHOTO = "file:///photo.heic";
const LABEL = { type: 256, data: "EQ-000001" };
const read = (uri = PHOTO) =>
	readCodesIn(uri, ({ data }) => data === LABEL.data);
const decoderSees = (codesIn: (copy) => object[]) =>
	(scanFromURLAsync as jest.Mock)
		.mockReset()
		.mockImplementation(async (uri) => codesIn(mockPhone.copies.get(uri)));

afterEach(() => {
	expect(mockPhone.unreleased).toBe(0);
	expect(
		[...mockPhone.copies.values()].filter(({ file }) => file.exists),
	).toEqual([]);
	mockPhone.copies.clear();
});

test("a plain photo takes one look, at a small copy", async () => {
	decoderSees((copy) => (copy?.resize.width === 960 ? [LABEL] : []));
	expect(await read()).toEqual([LABEL]);
	expect(scanFromURLAsync).toHaveBeenCalledTimes(1);
});

test("a maker's large code does not hide a small label", async () => {
	decoderSees((copy) => (copy ? [{ data: "maker" }] : [LABEL]));
	expect(await read()).toContainEqual(LABEL);
});

test.each([
	[0, 0],
	[1100, 1500],
	[2700, 3700],
])("a label at %d, %d that reads only enlarged is found", async (x, y) => {
	decoderSees((copy) => {
		if (!copy || copy.resize.width <= copy.crop.width) return [];
		const { originX, originY, width, height } = copy.crop;
		const holds = (at, start, length) =>
			at >= start && at + 300 <= start + length;
		return holds(x, originX, width) && holds(y, originY, height) ? [LABEL] : [];
	});
	expect(await read()).toEqual([LABEL]);
});

test("a dark photo is read once its contrast is raised", async () => {
	jest.mocked(withFullContrast).mockResolvedValueOnce("relit");
	(scanFromURLAsync as jest.Mock).mockImplementation(async (uri) =>
		uri === "relit" ? [LABEL] : [],
	);
	expect(await read()).toEqual([LABEL]);
});

test("no code, an unreadable file and a missing decoder are three different answers", async () => {
	decoderSees(() => []);
	expect(await read()).toEqual([]);
	await expect(read("file:///broken.jpg")).rejects.toThrow(
		"could not be opened",
	);
	decoderSees(() => {
		throw new Error("MLKit is not available");
	});
	await expect(read()).rejects.toThrow("could not search the picture");
});
