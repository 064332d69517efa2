import { shortened } from "@/utils/shortened";

test.each([
	[
		"Main building, second floor, open office east",
		"Main building, second floor, open office west",
	],
	[
		"Main building, floor 2, the open office by the lifts",
		"Main building, floor 3, the open office by the lifts",
	],
	[
		`${"本社".repeat(16)}東${"室".repeat(12)}`,
		`${"本社".repeat(16)}西${"室".repeat(12)}`,
	],
])("long names of rooms differ in brief too: %s", (first, second) => {
	const brief = (room: string) => shortened(room, [first, second]);
	expect(brief(first)).not.toBe(brief(second));
	expect(brief(first).length).toBeLessThanOrEqual(22);
});
