/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { AlphaType, ColorType, Skia } from "@shopify/react-native-skia";
import fc from "fast-check";
import { create } from "qrcode";
import { labelLayout } from "@/domain/label/labelLayout";
import { STOCKS } from "@/domain/label/labelStock";
import { drawLabel, loadLetterer } from "@/services/labels/drawLabel";
import { opened } from "@/tests/support/phoneSkia";

const LABEL = { name: "Sales-01", qrId: "EQ-000042", serial: null };

test("a label holds its ID's code in whole pixels, with a quiet zone", async () => {
	const { width, height, at } = opened(await drawLabel(LABEL));
	expect([width, height]).toEqual([1200, 580]);
	const { modules } = create(LABEL.qrId, { errorCorrectionLevel: "H" });
	const [module, corner] = [19, 91];
	let wrong = 0;
	for (let y = -4 * module; y < 25 * module; y++) {
		for (let x = -4 * module; x < 25 * module; x++) {
			const [row, column] = [y, x].map((pixel) => Math.floor(pixel / module));
			const isInside = [row, column].every((place) => place >= 0 && place < 21);
			const grey = isInside && modules.get(row, column) ? 0 : 255;
			if (at(corner + x, corner + y) !== grey) wrong++;
		}
	}
	expect(wrong).toBe(0);
});

test("any name, ID and serial stay inside their room on every stock, and no letter is cut through", async () => {
	const letter = await loadLetterer();
	const textOf = (maxLength: number) =>
		fc
			.string({
				unit: fc.constantFrom(..."WÅgj_ -Łź0"),
				maxLength: maxLength - 1,
				size: "max",
			})
			.map((text) => `j${text}`);
	const stocks = fc.constantFrom(...Object.values(STOCKS));
	fc.assert(
		fc.property(
			textOf(100),
			fc.oneof(textOf(12), textOf(256)),
			fc.option(textOf(40)),
			stocks,
			(name, qrId, serial, { label }) => {
				const layout = labelLayout(label);
				const { box, png } = letter({ name, qrId, serial }, layout);
				expect(box.width).toBeLessThanOrEqual(layout.text.width);
				expect(box.height).toBeLessThanOrEqual(layout.text.height);
				const { width, height, at } = opened(png);
				const rim = [
					...Array.from({ length: width }, (_, x) => [
						at(x, 0),
						at(x, height - 1),
					]),
					...Array.from({ length: height }, (_, y) => [
						at(0, y),
						at(width - 1, y),
					]),
				];
				expect(Math.min(...rim.flat())).toBe(255);
			},
		),
		{ seed: 5, numRuns: 60 },
	);
});

test.each(Object.values(STOCKS))(
	"on $name, serials that differ at their end print differently",
	async ({ label }) => {
		const letter = await loadLetterer();
		const inkOf = (serial: string) =>
			letter({ ...LABEL, name: "Dell P2422H", serial }, labelLayout(label)).png;
		expect(inkOf("CN-0F8KXD-74261-37A-1LWB")).not.toEqual(
			inkOf("CN-0F8KXD-74261-37A-1LWC"),
		);
	},
);

test("a serial that does not fit whole is left out", async () => {
	const letter = await loadLetterer();
	const layout = labelLayout(STOCKS.L7651.label);
	expect(letter({ ...LABEL, serial: "W".repeat(60) }, layout)).toEqual(
		letter(LABEL, layout),
	);
});

test("Skia is asked for opaque grey by its own numbers", async () => {
	const make = jest.spyOn(Skia.Image, "MakeImage");
	await drawLabel(LABEL);
	expect(make.mock.calls[0][0]).toMatchObject({
		colorType: ColorType.Gray_8,
		alphaType: AlphaType.Opaque,
	});
});

test("a phone out of memory says so", async () => {
	jest.spyOn(Skia.Surface, "Make").mockReturnValueOnce(null);
	await expect(drawLabel(LABEL)).rejects.toThrow("not enough memory");
});
