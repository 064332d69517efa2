import type { Page } from "@playwright/test";

/**
 * Detail mounts its lower sections once it is scrolled, and Playwright scrolls only to what is there. So this
 * nudges it before each step, as a user who looks for something would, unless what React draws is being counted.
 */
export function scrollsByItself(page: Page): Promise<void> {
	const waiting = page
		.getByTestId("waiting-sections")
		.filter({ visible: true });
	return page.addLocatorHandler(
		waiting.first(),
		() =>
			waiting.evaluateAll((found) => {
				if ((window as any).drawn) return;
				for (const { parentElement } of found)
					parentElement?.parentElement?.dispatchEvent(new Event("scroll"));
			}),
		{ noWaitAfter: true },
	);
}
