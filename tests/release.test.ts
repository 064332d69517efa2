import { execFileSync } from "node:child_process";
import {
	cpSync,
	mkdtempSync,
	readFileSync,
	rmSync,
	symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { Platform } from "react-native";
import appJson from "@/app.json";
import packageJson from "@/package.json";

const scratch = mkdtempSync(join(tmpdir(), "prebuild-"));
const generated = (path: string) =>
	readFileSync(join(scratch, Platform.OS, path), "utf8");

beforeAll(() => {
	for (const name of ["app.json", "package.json", "assets", "plugins"])
		cpSync(name, join(scratch, name), { recursive: true });
	symlinkSync(
		resolve("node_modules"),
		join(scratch, "node_modules"),
		"junction",
	);
	execFileSync(
		process.execPath,
		[
			resolve("scripts/expo.mjs"),
			"prebuild",
			"--no-install",
			"--platform",
			Platform.OS,
		],
		{ cwd: scratch, stdio: "pipe" },
	);
});

afterAll(() => rmSync(scratch, { recursive: true }));

test("the app and the package have one version", () => {
	expect(appJson.expo.version).toBe(packageJson.version);
});

test("the build number follows the version, so that an older app cannot install over newer data", () => {
	const [major, minor, patch] = packageJson.version.split(".").map(Number);
	const build = major * 10_000 + minor * 100 + patch;
	if (Platform.OS === "android")
		expect(generated("app/build.gradle")).toContain(`versionCode ${build}\n`);
	else
		expect(generated("ITInventory/Info.plist")).toMatch(
			new RegExp(`CFBundleVersion</key>\\s*<string>${build}<`),
		);
});

if (Platform.OS === "android") {
	test("the button bar is dark whatever the phone's theme", () => {
		expect(
			generated("app/src/main/java/app/itinventory/ledger/MainApplication.kt"),
		).toMatch(
			/super\.onCreate\(\)\n.*\n.*setDefaultNightMode\(.*MODE_NIGHT_YES\)/,
		);
	});

	test("the release has no network, microphone, gallery reading, cloud backup or updates", () => {
		const main = generated("app/src/main/AndroidManifest.xml");
		const declared = [
			...`${main}${generated("app/src/release/AndroidManifest.xml")}`.matchAll(
				/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g,
			),
		];
		const removed = declared
			.filter(([, , rest]) => rest.includes('tools:node="remove"'))
			.map(([, name]) => name);
		const granted = declared
			.map(([, name]) => name)
			.filter((name) => !removed.includes(name));
		expect(granted).toEqual(["CAMERA", "VIBRATE", "WRITE_EXTERNAL_STORAGE"]);
		// Libraries declare these in their own manifests, so leaving them out would not be enough.
		expect(removed).toEqual(
			expect.arrayContaining([
				"INTERNET",
				"RECORD_AUDIO",
				"READ_EXTERNAL_STORAGE",
				"READ_MEDIA_VISUAL_USER_SELECTED",
			]),
		);
		expect(main).toContain('android:allowBackup="false"');
		expect(main).toContain(
			'"expo.modules.updates.ENABLED" android:value="false"',
		);
		expect(generated("gradle.properties")).not.toContain(
			"enableMinifyInReleaseBuilds=true",
		);
	});
} else {
	test("the app adopts scenes, without which Xcode 27's build crashes at launch", () => {
		expect(generated("ITInventory/Info.plist")).toContain(
			"UIApplicationSceneManifest",
		);
		// The manifest alone gives a black screen: the scene must start React Native.
		const delegate = generated("ITInventory/AppDelegate.swift");
		expect(delegate).toContain("ExpoReactNativeFactoryProvider");
		expect(delegate).not.toContain("UIWindow(frame:");
	});

	test("each permission has its own sentence, and there is no microphone key and no updates", () => {
		const reasons = [
			...generated("ITInventory/Info.plist").matchAll(
				/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)<\/string>/g,
			),
		];
		expect(
			Object.fromEntries(reasons.map(([, name, reason]) => [name, reason])),
		).toEqual({
			Camera: expect.stringContaining("QR labels"),
			PhotoLibrary: expect.stringContaining("QR label"),
			PhotoLibraryAdd: expect.stringContaining("QR label"),
			// The development client's. A build phase strips it from a release.
			LocalNetwork: expect.stringContaining("Expo Dev Launcher"),
		});
		expect(generated("ITInventory.xcodeproj/project.pbxproj")).toContain(
			"Strip Local Network Keys for Release",
		);
		expect(generated("ITInventory/Supporting/Expo.plist")).toMatch(
			/EXUpdatesEnabled<\/key>\s*<false\/>/,
		);
	});
}
