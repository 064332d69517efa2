import { TextDecoder as PhoneDecoder } from "expo/src/winter/TextDecoder";
import JSZip from "jszip";
import { writeXlsx } from "@/services/xlsx/writeXlsx";
import { cellsOf } from "@/tests/support/spreadsheets";

const TEXT = "東京".repeat(15_000);
const SHEET = { name: "A", headings: ["a", "b"], rows: [[TEXT, `${TEXT}!`]] };

let clock: number;
let lastDraw: number;
let longestFreeze: number;

// As on Hermes: `setImmediate` is a microtask, and the decoder is Expo's. Each of jszip's steps takes 10 ms.
beforeEach(() => {
	clock = longestFreeze = lastDraw = 0;
	jest.spyOn(performance, "now").mockImplementation(() => clock);
	jest.spyOn(globalThis, "setImmediate").mockImplementation(((step) => {
		clock += 10;
		longestFreeze = Math.max(longestFreeze, clock - lastDraw);
		Promise.resolve().then(step);
	}) as any);
	jest
		.spyOn(globalThis, "TextDecoder")
		.mockImplementation((...options) => new PhoneDecoder(...options) as any);
	const { setTimeout } = globalThis;
	jest.spyOn(globalThis, "setTimeout").mockImplementation(((then) =>
		setTimeout(() => {
			lastDraw = clock;
			then();
		})) as any);
});

afterEach(() => jest.restoreAllMocks());

test("on a phone, reading a compressed workbook pauses for the screen", async () => {
	const zip = await JSZip.loadAsync(await writeXlsx(SHEET));
	const bytes = await zip.generateAsync({
		type: "uint8array",
		compression: "DEFLATE",
		compressionOptions: { level: 1 },
	});
	clock = longestFreeze = lastDraw = 0;
	expect(await cellsOf(bytes)).toEqual({
		A1: "a",
		B1: "b",
		A2: TEXT,
		B2: `${TEXT}!`,
	});
	expect(clock).toBeGreaterThan(300);
	expect(longestFreeze).toBeLessThan(200);
});
