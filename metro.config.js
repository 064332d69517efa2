const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The browser build serves its QR decoder and Skia itself, in place of a CDN.
config.resolver.assetExts.push("wasm");

module.exports = config;
