import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";
import { pickDocument } from "@/services/platform/pickDocument";
import { offerDocument } from "@/tests/support/fakeDocuments";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test("any file is read in parts under its own name, and releasing removes only the copy", async () => {
	const { original, copies } = offerDocument("Ledger 2027.csv", "name,user");
	const file = await pickDocument();
	expect(getDocumentAsync).toHaveBeenCalledWith({
		type: "*/*",
		copyToCacheDirectory: Platform.OS === "ios",
	});
	expect(file).toMatchObject({ name: "Ledger 2027.csv", size: 9 });
	await file.prepare?.(() => {});
	const parts = [await file.read(5, 100), await file.read(0, 4)];
	expect(parts.map((part) => Buffer.from(part).toString())).toEqual([
		"user",
		"name",
	]);
	expect(copies()).toBe(1);
	file.release();
	file.release();
	expect([copies(), original.exists]).toEqual([0, true]);
});

test("cancelling gives nothing", async () => {
	jest
		.mocked(getDocumentAsync)
		.mockResolvedValue({ canceled: true, assets: null });
	expect(await pickDocument()).toBeUndefined();
});

if (Platform.OS === "android") {
	test("a provider that streams is copied as empty, so it is read instead", async () => {
		offerDocument("backup.zip", "0123456789");
		jest
			.spyOn(File.prototype, "copy")
			.mockImplementation(async (copy: File) => copy.create());
		const file = await pickDocument();
		await file.prepare(() => {});
		expect(Buffer.from(await file.read(0, 20)).toString()).toBe("0123456789");
		file.release();

		jest.spyOn(File.prototype, "bytes").mockRejectedValue(new Error("OOM"));
		await expect((await pickDocument()).prepare(() => {})).rejects.toThrow(
			"Download it to this phone first",
		);
	});

	test("a slow copy reports its progress, and one that is cancelled is dropped when it ends", async () => {
		const { original, copies } = offerDocument("backup.zip", "0123456789");
		let finish: () => void;
		jest.spyOn(File.prototype, "copy").mockImplementation((copy: File) => {
			copy.write("0123");
			return new Promise((resolve) => {
				finish = resolve;
			});
		});
		const onProgress = jest.fn().mockRejectedValue(new Error("Cancelled"));
		await expect((await pickDocument()).prepare(onProgress)).rejects.toThrow(
			"Cancelled",
		);
		expect(onProgress).toHaveBeenCalledWith(4, 10);
		finish();
		await new Promise((resolve) => setTimeout(resolve));
		expect([copies(), original.exists]).toEqual([0, true]);
	});
}
