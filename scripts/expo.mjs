// Runs the Expo CLI with no account, no telemetry and no downloads of its own.
import { createRequire } from "node:module";

process.env.EXPO_OFFLINE ??= "1";
process.env.EXPO_NO_TELEMETRY ??= "1";
process.env.EXPO_UNSTABLE_HEADLESS ??= "1";
process.env.BROWSER ??= "none";

createRequire(import.meta.url)("expo/bin/cli");
