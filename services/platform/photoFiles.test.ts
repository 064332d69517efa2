import { Directory, File } from "expo-file-system";
import { openPhoto, photoFiles } from "@/services/platform/photoFiles";

const PATH = "photos/a.jpg";
const JPEG = new Uint8Array([1, 2, 3]);

afterEach(async () => {
	jest.restoreAllMocks();
	await photoFiles.remove(PATH);
});

test("before the first photo, nothing is found and nothing fails", async () => {
	expect(await photoFiles.list()).toEqual([]);
	expect(await photoFiles.sizeOf(PATH)).toBeUndefined();
	expect(await openPhoto(PATH)).toBeUndefined();
	await expect(photoFiles.remove(PATH)).resolves.toBeUndefined();
});

test("a photo lies in the document directory, under a relative path", async () => {
	await photoFiles.write(PATH, JPEG);
	expect(await photoFiles.list()).toEqual([PATH]);
	expect(await photoFiles.sizeOf(PATH)).toBe(3);
	expect(await photoFiles.read(PATH)).toEqual(JPEG);
	expect((await openPhoto(PATH)).uri).toBe(`file:///mock/document/${PATH}`);
	await photoFiles.remove(PATH);
	expect(await photoFiles.list()).toEqual([]);
});

test("listing makes no object for each file", async () => {
	await photoFiles.write(PATH, JPEG);
	const list = jest.spyOn(Directory.prototype, "list");
	expect(await photoFiles.list()).toEqual([PATH]);
	expect(list).not.toHaveBeenCalled();
});

test("a file that already exists is never overwritten", async () => {
	await photoFiles.write(PATH, JPEG);
	await expect(photoFiles.write(PATH, new Uint8Array(9))).rejects.toThrow();
	expect(await photoFiles.read(PATH)).toEqual(JPEG);
});

test("a write that a full disk cuts short is an error", async () => {
	jest.spyOn(File.prototype, "write").mockImplementation(() => {});
	await expect(photoFiles.write(PATH, JPEG)).rejects.toThrow("Storage is full");
});
