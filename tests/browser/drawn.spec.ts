import { drawnIn, WALKS } from "@/bench/actions/walks";
import LIMITS from "@/tests/browser/drawnLimits.json";
import { expect, test } from "@/tests/support/browserTest";

// Counts carry over to a phone, where times do not. Each limit leaves about a tenth of slack,
// except that opening Detail is held to half of the components that version 1.0.0 drew.
for (const [name, walk] of WALKS) {
	test(`${name}: no action draws more than its limit`, async ({ app }) => {
		const all = await drawnIn(app, walk, 4000);
		expect(Object.keys(all)).not.toEqual([]);
		for (const [job, drawn] of Object.entries(all)) {
			expect(drawn.commits, job).toBeGreaterThan(0);
			for (const [unit, count] of Object.entries(drawn))
				expect
					.soft(count, `${job}: ${unit}`)
					.toBeLessThanOrEqual(LIMITS[job][unit]);
		}
	});
}
