import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const executablePath = (process.env.PATH ?? "")
	.split(delimiter)
	.flatMap((folder: string) =>
		["chromium", "chromium-browser", "google-chrome"].map((name) =>
			join(folder, name),
		),
	)
	.find(existsSync);

if (!executablePath) throw new Error("Install Chromium and put it on PATH.");

export const LAUNCH_OPTIONS = {
	executablePath,
	args: ["--disable-gpu", "--disable-quic"],
};

export const PHONE = {
	viewport: { width: 390, height: 844 },
	hasTouch: true,
	locale: "en-US",
	timezoneId: "UTC",
};
