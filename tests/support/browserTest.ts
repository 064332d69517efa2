import { test as base, expect, type Page } from "@playwright/test";
import { type BrowserApp, browserApp } from "@/tests/support/browserApp";

/** Collects what no test may do: a request outside the app's origin, or an error in the console. */
export function watchForFaults(page: Page, origin: string): string[] {
	const faults: string[] = [];
	page.on("request", (request) => {
		const url = request.url().replace(/^blob:/, "");
		if (!url.startsWith(`${origin}/`) && !url.startsWith("data:"))
			faults.push(`request to ${url}`);
	});
	page.on("console", (message) => {
		if (message.type() === "error")
			faults.push(`console: ${message.text()} ${message.location().url}`);
	});
	page.on("pageerror", (error) => faults.push(`uncaught: ${error.stack}`));
	return faults;
}

export const test = base.extend<{ app: BrowserApp }>({
	app: async ({ page, baseURL }, use) => {
		const faults = watchForFaults(page, String(baseURL));
		await use(browserApp(page));
		expect(faults).toEqual([]);
	},
});

export { expect };
