const shippedAsSource = [
	"react-native",
	"@react-native",
	"expo",
	"@expo",
	"@react-navigation",
	"standard-navigation",
	"@rn-primitives",
	"@shopify",
];

const project = (platform) => ({
	preset: `jest-expo/${platform}`,
	testMatch: ["**/*.test.ts?(x)"],
	modulePathIgnorePatterns: [
		"<rootDir>/bench/",
		"<rootDir>/dist/",
		"<rootDir>/tests/hermes/",
	],
	resolver: "react-native-worklets/jest/resolver.js",
	setupFiles: [
		"react-native-gesture-handler/jestSetup.js",
		"@shopify/react-native-skia/jestSetup.js",
		"./tests/support/nativeMocks.js",
	],
	moduleNameMapper: {
		"^@/(.*)$": "<rootDir>/$1",
		"^lucide-react-native/icons/(.*)$":
			"<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
	},
	transform: {
		"\\.[jt]sx?$": [
			"babel-jest",
			{
				caller: { name: "metro", bundler: "metro", platform },
				// Jest runs CommonJS, where import() needs to become require().
				plugins: ["@babel/plugin-transform-dynamic-import"],
			},
		],
	},
	transformIgnorePatterns: [
		`/node_modules/(?!(${shippedAsSource.join("|")}))`,
		"/node_modules/react-native-reanimated/plugin/",
		"/node_modules/@react-native/babel-preset/",
	],
});

module.exports = {
	projects: [project("ios"), project("android")],
	testTimeout: 120_000,
};
