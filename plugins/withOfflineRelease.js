const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

// Debug builds need both for Metro and the developer menu, so `blockedPermissions` cannot serve.
const DEBUG_ONLY = ["INTERNET", "SYSTEM_ALERT_WINDOW"];

const RELEASE_MANIFEST = [
	'<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">',
	...DEBUG_ONLY.map(
		(name) =>
			`\t<uses-permission android:name="android.permission.${name}" tools:node="remove"/>`,
	),
	"</manifest>\n",
].join("\n");

/** Takes the network away from Android's release build, so that not even the scanner's library can send its logs. */
module.exports = function withOfflineRelease(config) {
	async function addReleaseManifest(mod) {
		const folder = join(
			mod.modRequest.platformProjectRoot,
			"app",
			"src",
			"release",
		);
		await mkdir(folder, { recursive: true });
		await writeFile(join(folder, "AndroidManifest.xml"), RELEASE_MANIFEST);
		return mod;
	}
	return withDangerousMod(config, ["android", addReleaseManifest]);
};
