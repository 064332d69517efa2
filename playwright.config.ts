import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS, PHONE } from "./tests/support/chromium";

const port = Number(process.env.PORT ?? 4173);

export default defineConfig({
	testDir: "tests/browser",
	fullyParallel: true,
	workers: 2,
	timeout: 120_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	use: {
		...PHONE,
		baseURL: `http://127.0.0.1:${port}`,
		launchOptions: LAUNCH_OPTIONS,
		actionTimeout: 20_000,
	},
	webServer: {
		command: `npx sirv dist --host 127.0.0.1 --port ${port} --quiet`,
		port,
	},
});
