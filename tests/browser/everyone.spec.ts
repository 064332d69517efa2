import { expect, test } from "@/tests/support/browserTest";
import {
	accessFaults,
	DOUBLE_TEXT,
	layoutFaults,
} from "@/tests/support/pageFaults";
import { guideFor } from "@/tests/tour/guide";
import { LEGS } from "@/tests/tour/legs";

const VIEWS = [
	{ name: "at 320 px", width: 320, height: 568, runsAxe: true },
	{ name: "at 390 px", width: 390, height: 844 },
	{ name: "on a tablet", width: 1024, height: 768 },
	{
		name: "with text at 200%",
		width: 360,
		height: 640,
		doublesText: true,
		runsAxe: true,
	},
];

for (const { name, width, height, runsAxe, doublesText } of VIEWS)
	for (const [feature, leg] of LEGS) {
		test(`${feature}: every screen and dialog is whole and accessible ${name}`, async ({
			app,
			page,
		}, info) => {
			test.slow();
			await page.setViewportSize({ width, height });
			const faults: string[] = [];
			let step = 0;
			const guide = await guideFor(app, async (place) => {
				if (doublesText) await page.evaluate(DOUBLE_TEXT);
				await page.waitForTimeout(300);
				await page.screenshot({
					path: info.outputPath(
						`${String(step++).padStart(2, "0")} ${place.replace(/\W+/g, " ").slice(0, 30)}.png`,
					),
				});
				const found = [
					...(await layoutFaults(page)),
					...(runsAxe ? await accessFaults(page) : []),
				];
				faults.push(...found.map((fault) => `${place}: ${fault}`));
			});
			await leg(guide);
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

test("the layout check sees a control under the message, but not one that is scrolled away", async ({
	page,
}) => {
	await page.setContent(`
		<div style="height:50px;overflow-y:auto"><div style="height:60px"></div><button>Scrolled</button></div>
		<button style="height:40px">Delete</button>
		<div data-testid="message" style="position:absolute;top:60px;width:200px;height:60px"><button>Undo</button></div>`);
	expect(await layoutFaults(page)).toEqual(["under the message: Delete"]);
});
