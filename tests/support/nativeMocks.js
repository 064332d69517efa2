// Without its native half, MMKV falls back to its own in-memory form.
jest.mock("react-native-nitro-modules", () => ({ NitroModules: {} }));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({
	randomUUID: require("node:crypto").randomUUID,
}));
jest.mock("expo-localization", () => ({
	getLocales: jest.fn(() => [{ currencyCode: "USD", currencySymbol: "$" }]),
}));
jest.mock("expo-media-library", () => ({
	Asset: { create: jest.fn() },
	requestPermissionsAsync: jest.fn(),
}));
jest.mock("expo-camera", () => require("./fakeCamera"));

// Tests find things as a screen reader does, so a long screen mounts whole without being scrolled.
require("react-native").AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(
	true,
);

// Metro's own function, which jest lacks.
globalThis.__prefetchImport = () => {};
