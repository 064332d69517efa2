import { expect, test } from "@/tests/support/browserTest";
import {
	accessFaults,
	DOUBLE_TEXT,
	layoutFaults,
} from "@/tests/support/pageFaults";
import { tour } from "@/tests/support/tour";

const VIEWS = [
	{ name: "at 320 px", width: 320, height: 568, runsAxe: true },
	{ name: "on a tablet", width: 1024, height: 768 },
	{
		name: "with text at 200%",
		width: 390,
		height: 844,
		doublesText: true,
		runsAxe: true,
	},
];

for (const { name, width, height, runsAxe, doublesText } of VIEWS) {
	test(`every screen and dialog is whole and accessible ${name}`, async ({
		app,
		page,
	}, info) => {
		test.slow();
		await page.setViewportSize({ width, height });
		const faults: string[] = [];
		let step = 0;
		await tour(app, async (place) => {
			if (doublesText) await page.evaluate(DOUBLE_TEXT);
			await page.waitForTimeout(300);
			await page.screenshot({
				path: info.outputPath(`${String(step++).padStart(2, "0")}.png`),
			});
			const found = [
				...(await layoutFaults(page)),
				...(runsAxe ? await accessFaults(page) : []),
			];
			faults.push(...found.map((fault) => `${place}: ${fault}`));
		});
		expect(faults).toEqual([]);
	});
}

test("the layout check sees text that is cut off or overlaps", async ({
	page,
}) => {
	await page.setContent(`
		<div style="width:40px;overflow:hidden;white-space:nowrap"><div dir="auto">Too long to fit</div></div>
		<div dir="auto">Under</div><div dir="auto" style="margin-top:-12px">Over</div>`);
	expect(await layoutFaults(page)).toEqual([
		"cut off at the side: Too long to fit",
		"overlap: Under and Over",
	]);
});
