import { readDirectory } from "@/services/zip/zipDirectory";
import { directoryOf, placedAt } from "@/services/zip/zipLayout";
import { createZipWriter } from "@/services/zip/zipWriter";
import { quietly, sourceOf } from "@/tests/support/backups";

test.each([
	[3, 1000],
	[3, 2 ** 31],
	[3, 5e9],
	[70_000, 1000],
])(
	"a directory of %i entries at offset %i reads back",
	async (count, offset) => {
		const parts = [];
		const zip = createZipWriter(async (bytes) => void parts.push(bytes));
		await zip.add("a.jpg", [new Uint8Array(3), new Uint8Array(4)]);
		await zip.finish();
		const [{ record }] = await readDirectory(
			sourceOf(Buffer.concat(parts)),
			quietly,
		);

		const start = offset + 100;
		const directory = directoryOf(
			Array(count).fill(placedAt(record, offset)),
			start,
		);
		async function read(at: number, length: number) {
			const bytes = new Uint8Array(length);
			const from = Math.max(0, at - start);
			bytes.set(
				directory.subarray(from, at - start + length),
				Math.max(0, start - at),
			);
			return bytes;
		}
		const entries = await readDirectory(
			{ size: start + directory.length, read },
			quietly,
		);
		expect(entries).toHaveLength(count);
		expect(entries.pop()).toMatchObject({ name: "a.jpg", size: 7, offset });
	},
);
