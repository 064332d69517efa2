import { TextDecoder as PhoneDecoder } from "expo/src/winter/TextDecoder";
import { writeXlsx } from "@/services/xlsx/writeXlsx";
import { cellsOf } from "@/tests/support/spreadsheets";

const TEXT = "東京".repeat(15_000);
const SHEET = { name: "A", headings: ["a", "b"], rows: [[TEXT, `${TEXT}!`]] };

let clock: number;
let longestFreeze: number;

// As on Hermes: `setImmediate` is a microtask, and the decoder is Expo's. Each of jszip's steps takes 10 ms.
beforeEach(() => {
	let lastDraw = 0;
	clock = longestFreeze = 0;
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

test("on a phone, writing and reading both pause for the screen", async () => {
	const cells = await cellsOf(await writeXlsx(SHEET));
	expect(cells).toEqual({ A1: "a", B1: "b", A2: TEXT, B2: `${TEXT}!` });
	expect(clock).toBeGreaterThan(1000);
	expect(longestFreeze).toBeLessThan(200);
});
