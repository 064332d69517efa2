// Installs the dependencies when they are missing or older than the manifest.
import { spawnSync } from "node:child_process";
import { existsSync, statSync } from "node:fs";

const changedAt = (path) => (existsSync(path) ? statSync(path).mtimeMs : 0);
const installedAt = changedAt("node_modules/.package-lock.json");

if (installedAt === 0 || installedAt < changedAt("package-lock.json")) {
	// A packed tarball has no lock file.
	const fresh = installedAt === 0 && existsSync("package-lock.json");
	const { status } = spawnSync(
		`npm ${fresh ? "ci" : "install"} --include=dev --no-audit --no-fund`,
		{ stdio: "inherit", shell: true },
	);
	process.exit(status ?? 1);
}
