const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The browser build serves its QR decoder and Skia itself, in place of a CDN.
config.resolver.assetExts.push("wasm");
// Only the benchmark's own build has the empty screen and panel.
if (process.env.BENCH_EMPTIES)
	config.resolver.resolveRequest = require("./bench/empties/resolve");

module.exports = config;
