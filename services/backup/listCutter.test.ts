import fc from "fast-check";
import { createListCutter } from "@/services/backup/listCutter";

test("however the text is laid out and split, the items and the outline add up to the JSON", () => {
	const item = fc.oneof(
		fc.jsonValue({ maxDepth: 3 }),
		fc.string({ unit: fc.constantFrom(...'"\\,[]{}a') }),
	);
	fc.assert(
		fc.property(
			fc.array(fc.array(item), { maxLength: 4 }),
			fc.nat(2),
			fc.integer({ min: 1, max: 60 }),
			(lists, indent, step) => {
				const tablesOf = (all) =>
					Object.fromEntries(all.map((list, place) => [`t${place}`, list]));
				const json = { tables: tablesOf(lists), last: ["]"] };
				const text = JSON.stringify(json, null, indent);
				const cut = [];
				const cutter = createListCutter(() => {
					const items = [];
					cut.push(items);
					return (some) => items.push(...JSON.parse(`[${some}]`));
				});
				for (let at = 0; at < text.length; at += step)
					cutter.feed(text.slice(at, at + step));
				expect(JSON.stringify(cut)).toBe(JSON.stringify(lists));
				expect(JSON.parse(cutter.outline())).toEqual({
					tables: tablesOf(lists.map(() => [])),
					last: ["]"],
				});
			},
		),
		{ seed: 20, numRuns: 300 },
	);
});
