import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import {
	clearOutbox,
	shareFile,
	streamOutgoingFile,
} from "@/services/platform/share";

// Sharing and cancelling resolve alike.
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

const ZIP = { name: "a.zip", mimeType: "application/zip" };
const outgoing = () => new File(Paths.cache, "outbox", ZIP.name);
const bytes = (...values: number[]) => new Uint8Array(values);

afterEach(() => {
	jest.restoreAllMocks();
	jest.mocked(shareAsync).mockClear();
	clearOutbox();
});

test("a shared file replaces its namesake, and stays until the outbox is cleared", async () => {
	await shareFile({ ...ZIP, bytes: bytes(1, 2, 3) });
	await shareFile({ ...ZIP, bytes: bytes(4) });
	expect(shareAsync).toHaveBeenLastCalledWith(outgoing().uri, {
		mimeType: ZIP.mimeType,
	});
	expect(await outgoing().bytes()).toEqual(bytes(4));
	clearOutbox();
	expect(outgoing().exists).toBe(false);
});

test("a file that a full disk cut short is not shared", async () => {
	jest.spyOn(File.prototype, "write").mockImplementation(() => {});
	await expect(shareFile({ ...ZIP, bytes: bytes(1) })).rejects.toThrow(
		"Storage is full",
	);
	expect(shareAsync).not.toHaveBeenCalled();
});

test("a streamed file holds its parts in order, and nothing of its namesake", async () => {
	await shareFile({ ...ZIP, bytes: bytes(9, 9, 9, 9, 9) });
	const { result, share } = await streamOutgoingFile(ZIP, async (write) => {
		await write(bytes(1, 2));
		await write(bytes(3, 4).subarray(1));
		return "done";
	});
	await share();
	expect(result).toBe("done");
	expect(await outgoing().bytes()).toEqual(bytes(1, 2, 4));
	expect(shareAsync).toHaveBeenCalledTimes(2);
});

test.each([
	["throws", () => Promise.reject(new Error("No space")), "No space"],
	["drops the bytes", () => {}, "Storage is full"],
])(
	"a stream on a full disk that %s is closed and removed",
	async (_how, writeBytes, cause) => {
		const close = jest.fn();
		jest.spyOn(File.prototype, "open").mockReturnValue({ writeBytes, close });
		await expect(
			streamOutgoingFile(ZIP, (write) => write(bytes(1))),
		).rejects.toThrow(cause);
		expect(close).toHaveBeenCalledTimes(1);
		expect(outgoing().exists).toBe(false);
	},
);
