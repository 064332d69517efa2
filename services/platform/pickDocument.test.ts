import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { pickDocument } from "@/services/platform/pickDocument";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
const picker = jest.mocked(getDocumentAsync);

/** As on a phone, the picker hands over a renamed copy in the cache, and may not know its size. */
function offer(content: string): File {
	const copy = new File(Paths.cache, "5f0c.csv");
	copy.create({ overwrite: true });
	copy.write(content);
	picker.mockResolvedValue({
		canceled: false,
		assets: [{ uri: copy.uri, name: "Ledger 2027.csv", lastModified: 0 }],
	});
	return copy;
}

test("any file can be picked, shows its own name, and is read in parts", async () => {
	offer("name,user");
	const file = await pickDocument();
	expect(picker).toHaveBeenCalledWith({
		type: "*/*",
		copyToCacheDirectory: true,
	});
	expect(file).toMatchObject({ name: "Ledger 2027.csv", size: 9 });
	const parts = [await file.read(5, 100), await file.read(0, 4)];
	expect(parts.map((part) => Buffer.from(part).toString())).toEqual([
		"user",
		"name",
	]);
});

test("releasing removes the copy, also if the system has cleared it", async () => {
	const copy = offer("name");
	const file = await pickDocument();
	file.release();
	expect(copy.exists).toBe(false);
	expect(file.release).not.toThrow();
});

test("cancelling gives nothing", async () => {
	picker.mockResolvedValue({ canceled: true, assets: null });
	expect(await pickDocument()).toBeUndefined();
});

test("a copy that fails, as on a full disk, is not taken for a cancel", async () => {
	picker.mockRejectedValue(new Error("No space left on device"));
	await expect(pickDocument()).rejects.toThrow("No space left");
});
