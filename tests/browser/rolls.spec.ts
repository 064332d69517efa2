import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { expect, test } from "@/tests/support/browserTest";
import { add } from "@/tests/support/ledgers";

// Written out apart from the app's own table: the label and its printable middle in millimetres, dpi, dots to a module.
const PUBLISHED = {
	"Brother DK-11201": [90, 29, 83.9, 25.9, 300, 10],
	"Brother DK-11209": [62, 29, 58.9, 22.9, 300, 9],
	"Dymo 99010 / 30252": [89, 28, 81.5, 25.3, 300, 10],
	"Brother TZe 24": [54, 24, 48, 18.1, 180, 4],
};

const run = (command: string, ...rest: (string | number)[]) =>
	execFileSync(command, rest.map(String)).toString();

/** A page as a label printer gives it: each dot black or white. */
function printed(pdf: string, page: number, dpi: number) {
	const stem = test.info().outputPath(`page-${page}`);
	run(
		"pdftoppm",
		"-r",
		dpi,
		"-mono",
		"-f",
		page,
		"-l",
		page,
		"-singlefile",
		pdf,
		stem,
	);
	const file = readFileSync(`${stem}.pbm`);
	const [, width, height] = file
		.toString("latin1", 0, 20)
		.split(/\s/)
		.map(Number);
	const stride = Math.ceil(width / 8);
	const bits = file.subarray(-stride * height);
	const ink: [number, number][] = [];
	for (let y = 0; y < height; y++)
		for (let x = 0; x < width; x++)
			if (bits[y * stride + (x >> 3)] & (128 >> (x % 8))) ink.push([x, y]);
	const code = run(
		"zbarimg",
		"--quiet",
		"--raw",
		"--nodbus",
		"-Sdisable",
		"-Sqrcode.enable",
		`${stem}.pbm`,
	).trimEnd();
	return { code, ink };
}

for (const [
	name,
	[width, height, reachX, reachY, dpi, module],
] of Object.entries(PUBLISHED)) {
	test(`${name} gets a page of its size for each label, which reads at ${dpi} dpi`, async ({
		app,
	}) => {
		await app.open([], (ledger) => {
			add(ledger, "Dell P2422H", { serial: "CN-0F8KXD-74261-37A-1LWB" });
			add(ledger, "W".repeat(100), { qrId: "https://it.example/hardware/42" });
			add(ledger, "会議室のプロジェクター".repeat(9), { serial: "X1" });
		});
		await app.menu("Print labels");
		await app.radio("Rolls and tapes").click();
		await app.radio(new RegExp(`^${name},`)).click();
		const { path } = await app.download("Share PDF");

		const sizes = [
			...run("pdfinfo", "-l", 9, path).matchAll(
				/size: +([\d.]+) x ([\d.]+) pts/g,
			),
		].map(([, ...points]) => points.map((side) => (Number(side) * 25.4) / 72));
		expect(sizes).toEqual(
			Array(3).fill([expect.closeTo(width), expect.closeTo(height)]),
		);

		const pages = [1, 2, 3].map((page) => printed(path, page, dpi));
		expect(pages.map(({ code }) => code)).toEqual([
			"EQ-000001",
			"https://it.example/hardware/42",
			"EQ-000002",
		]);
		const mm = (dots: number) => ((dots + 0.5) * 25.4) / dpi;
		const outOfReach = pages
			.flatMap(({ ink }) => ink)
			.filter(
				([x, y]) =>
					Math.abs(mm(x) - width / 2) > reachX / 2 ||
					Math.abs(mm(y) - height / 2) > reachY / 2,
			);
		expect(outOfReach).toEqual([]);

		// The code's left edge: 21 modules tall, and it starts with a finder of 7.
		const left = Math.min(...pages[0].ink.map(([x]) => x));
		const edge = pages[0].ink.filter(([x]) => x === left).map(([, y]) => y);
		expect(edge.at(-1) - edge[0] + 1).toBe(21 * module);
		expect(edge.findIndex((y, at) => y !== edge[0] + at)).toBe(7 * module);
	});
}
