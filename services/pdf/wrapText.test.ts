import fc from "fast-check";
import { wrapText } from "@/services/pdf/wrapText";

const within = (limit: number) => (line: string) =>
	[...line.normalize("NFC")].length <= limit;

test("lines break after a space or a hyphen, and inside a word only when it is too long", () => {
	expect(wrapText("Front desk PC-12", within(10))).toEqual([
		"Front desk",
		"PC-12",
	]);
	expect(wrapText("CN-0F8KXD-74261", within(12))).toEqual([
		"CN-0F8KXD-",
		"74261",
	]);
	expect(wrapText("ABCDEFGHIJ", within(4))).toEqual(["ABCD", "EFGH", "IJ"]);
});

test("every line fits, and no letter is lost or parted from its accent", () => {
	const word = fc.string({
		unit: fc.constantFrom("a", "W", "-", "営", "😀", "e\u0301"),
		minLength: 1,
	});
	fc.assert(
		fc.property(
			fc.array(word, { minLength: 1 }),
			fc.integer({ min: 1, max: 20 }),
			(words, limit) => {
				const lines = wrapText(words.join(" "), within(limit));
				expect(lines.join("").replaceAll(" ", "")).toBe(words.join(""));
				expect(
					lines.filter(
						(line) => !within(limit)(line) || /^$|^ |^\p{M}|\p{Cs}/u.test(line),
					),
				).toEqual([]);
			},
		),
		{ seed: 17, numRuns: 300 },
	);
});
