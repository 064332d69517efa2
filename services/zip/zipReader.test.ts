import JSZip from "jszip";
import { readDirectory } from "@/services/zip/zipDirectory";
import { streamEntry } from "@/services/zip/zipReader";
import { joinBytes } from "@/utils/joinBytes";

test("a long stored entry comes whole, with a chance to rest every 32 KB", async () => {
	const content = Uint8Array.from({ length: 300_000 }, (_, at) => at % 251);
	const zip = await new JSZip()
		.file("ledger.json", content)
		.generateAsync({ type: "uint8array", compression: "STORE" });
	const source = {
		size: zip.length,
		read: async (offset, length) => zip.slice(offset, offset + length),
	};
	const [entry] = await readDirectory(source, () => {});
	const chunks = [];
	const bytesBetweenRests = [0];
	await streamEntry(
		source,
		entry,
		(chunk) => {
			chunks.push(chunk);
			bytesBetweenRests[0] += chunk.length;
		},
		() => bytesBetweenRests.unshift(0),
	);
	expect(joinBytes(chunks).join()).toBe(content.join());
	expect(Math.max(...bytesBetweenRests)).toBeLessThanOrEqual(32_768);
});
