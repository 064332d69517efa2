import type { Page } from "@playwright/test";

export type Drawn = { commits: number; components: number; views: number };

const QUIET_MS = 600;

// React tells its developer tools of each commit. This stands in for them, and compares the tree with the last.
const COUNTER = `{
	const COMPONENT_TAGS = [0, 1, 11, 15];
	const HOST_TAG = 5;
	const DID_RENDER = 1;
	function visit(fiber, before) {
		if (COMPONENT_TAGS.includes(fiber.tag) && (!before || fiber.flags & DID_RENDER)) drawn.components++;
		if (fiber.tag === HOST_TAG && !before) drawn.views++;
		if (before && fiber.child === before.child) return;
		for (let child = fiber.child; child; child = child.sibling) visit(child, before && child.alternate);
	}
	// A toast's end and the housekeeping would fall into whichever count happened to be running.
	const { setTimeout: later } = window;
	window.setTimeout = (work, ms, ...rest) => later(work, ms >= 3000 ? 600000 : ms, ...rest);
	window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
		supportsFiber: true,
		inject: () => 1,
		onCommitFiberRoot(_id, { current }) {
			const wasStill = performance.now() - window.lastCommitAt > ${QUIET_MS};
			window.lastCommitAt = performance.now();
			if (window.drawn?.commits && wasStill) window.hasSettled = true;
			if (!window.drawn || window.hasSettled) return;
			drawn.commits++;
			visit(current, current.alternate);
		},
	};
}`;

export const installDrawCounter = (page: Page) => page.addInitScript(COUNTER);

async function untilQuiet(page: Page): Promise<void> {
	await page.evaluate("window.lastCommitAt = performance.now()");
	await page.waitForFunction(
		`performance.now() - lastCommitAt > ${QUIET_MS}`,
		null,
		{ polling: 50 },
	);
}

/** All that React does from the start of `act` until the screen is still. These counts carry over to a phone. */
export async function countDrawn(
	page: Page,
	act: () => Promise<unknown>,
): Promise<Drawn> {
	await untilQuiet(page);
	await page.evaluate(
		"window.hasSettled = false; window.drawn = { commits: 0, components: 0, views: 0 }",
	);
	await act();
	await untilQuiet(page);
	return page.evaluate("[drawn, (window.drawn = undefined)][0]");
}
